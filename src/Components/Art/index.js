export { BadgeArt } from './BadgeArt';
export { BrandMark } from './BrandMark';
export { CelebrationArt } from './CelebrationArt';
export { SlopeBanner } from './SlopeBanner';
