import { Artwork } from './Artwork';
import { brandMark } from './brandPictures';

export function BrandMark({ size = 64 }) {
  return <Artwork parts={brandMark()} canvas={[64, 64]} width={size} />;
}
