import { Artwork } from './Artwork';
import { slopeBanner } from './brandPictures';

/** Hills for the foot of the brand gradient. A sheet may cover the lowest fifth. */
export function SlopeBanner() {
  return <Artwork parts={slopeBanner()} canvas={[390, 140]} width="100%" />;
}
