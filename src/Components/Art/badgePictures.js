import { learningBadges } from './learningBadges';
import { practiceBadges } from './practiceBadges';

/** Each badge's drawing, on a canvas 48 square. */
export const badgePictures = { ...learningBadges, ...practiceBadges };
