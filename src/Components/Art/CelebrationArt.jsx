import { Artwork } from './Artwork';
import { celebration } from './brandPictures';

export function CelebrationArt({ size = 120 }) {
  return <Artwork parts={celebration()} canvas={[120, 120]} width={size} />;
}
