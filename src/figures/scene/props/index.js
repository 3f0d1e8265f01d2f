import { belongings } from './belongings.js';
import { containers } from './containers.js';
import { displays } from './displays.js';
import { food } from './food.js';
import { instruments } from './instruments.js';
import { nature } from './nature.js';
import { places } from './places.js';
import { popcornPacks } from './popcornPacks.js';
import { slopes } from './slopes.js';
import { sports } from './sports.js';
import { teen } from './teen.js';
import { transport } from './transport.js';

/**
 * Every prop, by name. Each is drawn facing right, from (0, 0) at the top left of its `size`.
 *
 * - `options`: what an author may set, with defaults. `draw` gets `color` as a `hue`.
 * - `shape(options)`: gives any of the fields here that depend on the options.
 * - Points: `foot` rests on the ground, `seat` carries another prop, `grip` goes in a hand, and
 *   `spot` is where arrows end.
 * - Boxes, as [x, y, width, height]: `face` takes text, and `bulk` lists what is not empty air,
 *   starting with the part that labels point at. Measuring arrows span `measured`.
 */
export const props = {
  teen,
  ...displays,
  ...transport,
  ...slopes,
  ...places,
  ...nature,
  ...sports,
  ...food,
  ...popcornPacks,
  ...containers,
  ...belongings,
  ...instruments,
};
