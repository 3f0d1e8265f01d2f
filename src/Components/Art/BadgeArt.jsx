import { Artwork } from './Artwork';
import { badgePictures } from './badgePictures';

export function BadgeArt({ id, size = 44 }) {
  return <Artwork parts={badgePictures[id]()} canvas={[48, 48]} width={size} />;
}
