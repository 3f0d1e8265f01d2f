import { colors } from '../theme/index.js';

import { SMALL_LABEL_SIZE } from './labels.js';
import { strokes } from './shapes.js';
import { formatTick, isMultiple, labelStride, niceStep, ticksBetween } from './ticks.js';

export const NUMBER_STYLE = { size: SMALL_LABEL_SIZE, color: colors.softInk };
export const TITLE_STYLE = { size: SMALL_LABEL_SIZE, bold: true };
export const TICK_REACH = 6;

const USUAL_STEPS = 12;
const MINOR_TICK_REACH = 3.5;

/** Steps never depend on the screen, so every student reads the same grid. */
export function defaultStep([min, max], mostUnitSteps = 14) {
  const span = max - min;
  return span >= 3 && span <= mostUnitSteps ? 1 : niceStep(span / USUAL_STEPS);
}

/** An author's axis, which may be only its range, as an object. */
export const axisFields = (axis) => (Array.isArray(axis) ? { range: axis } : { ...axis });

/**
 * An author's axis with its range and step filled in to cover `values`.
 * `beyond` keeps the extremes off its ends, except at zero.
 */
export function axisCovering(axis, values, { beyond = false } = {}) {
  const given = axisFields(axis);
  if (given.range) return { ...given, step: given.step ?? defaultStep(given.range) };

  const [low, high] = [Math.min(...values), Math.max(...values)];
  const smallest = values.every(Number.isInteger) ? 1 : 0;
  const step = given.step ?? (low === high ? 1 : Math.max(smallest, defaultStep([low, high], 12)));
  const slack = beyond || low === high ? 0.25 : -1e-9;
  const min = low === 0 ? 0 : Math.floor(low / step - slack) * step;
  const max = Math.ceil(high / step + slack) * step;
  return { ...given, step, range: [low > 0 ? Math.max(0, min) : min, max] };
}

export const widthOfNumber = (text, measure) => measure(text, NUMBER_STYLE.size).width;

export const widestNumber = (marks, measure) =>
  Math.max(0, ...marks.map(({ text }) => widthOfNumber(text, measure)));

/** Every tick of an axis, as `{ value, text }`. */
export function marksOf({ range: [min, max], step }) {
  const largest = Math.max(-min, max);
  return ticksBetween(min, max, step).map((value) => ({ value, text: formatTick(value, largest) }));
}

/** The marks to number on an axis `length` long, when each number needs `room`. */
export function thinned(marks, { range: [min, max], step, isBins }, length, room) {
  const stride = labelStride(step, (room * (max - min)) / (length * step));
  const origin = isBins ? marks[0].value : 0;
  return marks.filter(({ value }) => isMultiple(value - origin, stride * step));
}

/** Long numbers need more air between them than short ones to read as separate. */
export const roomAcross = (marks, measure) => 1.15 * widestNumber(marks, measure) + 2.5;

/** Maps a range onto the drawing's width, less an inset at each end. */
export function scaleAcross([min, max], width, inset) {
  const length = width - 2 * inset;
  return { length, screenX: (value) => inset + ((value - min) / (max - min)) * length };
}

/** Short uprights across a level line at height `y`, taller where one of the `numbers` stands. */
export function tickShape(key, marks, numbers, { screenX, y }) {
  const uprights = marks.map(({ value }) => {
    const x = screenX(value);
    const isNumbered = numbers.some((label) => Math.abs(label.x + label.width / 2 - x) < 0.5);
    const reach = isNumbered ? TICK_REACH : MINOR_TICK_REACH;
    return [-reach, reach].map((off) => [x, y + off]);
  });
  return strokes(key, uprights, { strokeWidth: 1.25 });
}
