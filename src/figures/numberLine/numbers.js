import { padded, withoutOverlaps } from '../boxes.js';
import { LABEL_SIZE, SIDES, fixedLabel } from '../labels.js';
import { NUMBER_STYLE, defaultStep, marksOf, roomAcross, thinned } from '../scale.js';
import { formatTick, isMultiple } from '../ticks.js';

const MOST_UNIT_STEPS = 24;
const NUMBER_AIR = 1.5;

const isSame = (first, second) => Math.abs(first - second) < 1e-9;

export const axisOf = ({ range, step, denominator }) => ({
  range,
  step: step ?? (denominator ? 1 / denominator : defaultStep(range, MOST_UNIT_STEPS)),
});

function numberText(value, { denominator, range }) {
  if (!denominator || isMultiple(value, 1) || !isMultiple(value, 1 / denominator)) {
    return formatTick(value, Math.max(-range[0], range[1]));
  }
  const parts = Math.round(Math.abs(value) * denominator);
  return `\\(${value < 0 ? '-' : ''}\\dfrac{${parts}}{${denominator}}\\)`;
}

export const tickMarks = (figure) =>
  marksOf(axisOf(figure)).map(({ value }) => ({ value, text: numberText(value, figure) }));

export const namedMarks = (ticks = []) =>
  ticks.map(({ at, label }) => ({ value: at, text: label }));

/** Marks as one row of labels under a line, centred on the tallest of them. */
export function numberRow(name, marks, screenX, top, measure) {
  const labels = marks.map(({ value, ...mark }) => {
    const place = { anchor: [screenX(value), top], toward: SIDES.below, gap: 0 };
    return fixedLabel({ key: `${name}${value}`, ...NUMBER_STYLE, ...place, ...mark }, measure);
  });
  const tallest = Math.max(...labels.map((label) => label.height));
  return labels.map((label) => ({ ...label, y: top + (tallest - label.height) / 2 }));
}

/**
 * The numbers under the line. The author's own are all kept. Otherwise the `stops` (points and
 * the ends of jumps and intervals) come first, and a regular number gives way to them.
 */
export function numberLabels(figure, stops, { screenX, length }, top, measure) {
  const textOf = (value) => ({ value, text: numberText(value, figure) });
  const all = tickMarks(figure);
  const room = roomAcross(all, measure);
  const regular = figure.numbered?.map(textOf) ?? thinned(all, axisOf(figure), length, room);
  const isRoomy = regular.length * room * 1.2 <= length;

  const extra = figure.numbered ? [] : stops.filter(({ value }) => isMultiple(value, 0.001));
  const onTicks = figure.numbered ? [] : all.filter((mark) => stopAt(mark));
  function stopAt({ value }) {
    return stops.find((stop) => isSame(stop.value, value));
  }
  const named = namedMarks(figure.ticks);
  const marks = [...named, ...onTicks, ...extra.map(({ value }) => textOf(value)), ...regular]
    .filter(
      (mark, index, list) => list.findIndex(({ value }) => isSame(value, mark.value)) === index,
    )
    .map((mark) => ({
      ...mark,
      ...(isRoomy && { size: LABEL_SIZE }),
      ...(stopAt(mark) && { bold: true, color: stopAt(mark).color }),
    }));

  const labels = numberRow('number', marks, screenX, top, measure);
  if (figure.numbered) return labels;
  const roomy = withoutOverlaps(labels.map((label) => ({ ...padded(label, NUMBER_AIR), label })));
  return labels.filter(
    (label, index) => index < named.length || roomy.some((box) => box.label === label),
  );
}
