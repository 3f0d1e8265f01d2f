import { indoors } from './indoors.js';
import { outdoors } from './outdoors.js';

/**
 * Every backdrop, by name. Beside `draw`, one may set the y of its `ground`, a `personScale`, and a
 * `counter` that is painted in front of people and behind everything else.
 */
export const backdrops = { ...outdoors, ...indoors };
