import { hues } from '../../../theme/index.js';
import { times } from '../parts.js';

/** `{ red: 2, blue: 1 }` as a list of three paints. */
export const colorsOf = (mix) =>
  Object.entries(mix).flatMap(([color, count]) => times(count, () => hues[color].main));
