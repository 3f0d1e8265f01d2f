import { seededRandom, shuffled } from '../../src/rules/random.js';

/** Thrown to give up on one draw of a template's numbers. The builder then draws again. */
export class Redraw {
  constructor(reason) {
    this.message = reason;
  }
}

/** Drops floating-point dust: 0.1 + 0.2 gives 0.3. */
export const clean = (number) =>
  (Number.isInteger(number) ? number : Number(number.toPrecision(12))) + 0;

/** `from`, `from + step`, … up to and including `to`. */
export function range(from, to, step = 1) {
  const length = Math.floor(clean((to - from) / step)) + 1;
  return Array.from({ length }, (_, index) => clean(from + index * step));
}

/** What a template's `build` is handed. `picks` records its choices, which may be only of words. */
export function createDraw(seed) {
  const random = seededRandom(seed);
  const picks = [];

  function indexBelow(length) {
    if (!(length > 0)) throw new Redraw('there was nothing to draw from');
    return Math.floor(random() * length);
  }

  function int(from, to, step = 1) {
    return clean(from + step * indexBelow(Math.floor(clean((to - from) / step)) + 1));
  }

  function sample(items, count) {
    if (items.length < count) throw new Redraw('there were too few items to draw from');
    const indexes = shuffled([...items.keys()], random).slice(0, count);
    picks.push(...indexes);
    return indexes.map((index) => items[index]);
  }

  const pick = (items) => sample(items, 1)[0];

  const draw = {
    int,
    pick,
    sample,
    signed: (from, to, step) => pick([-1, 1]) * int(from, to, step),
    distinct: (count, from, to, step) => sample(range(from, to, step), count),
    shuffle: (items) => sample(items, items.length),
    require(condition) {
      if (!condition) throw new Redraw('draw.require refused it');
    },
  };
  return { draw, picks };
}
