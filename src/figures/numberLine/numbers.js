import { overlapArea, padded } from '../boxes.js';
import { LABEL_SIZE, SIDES, fixedLabel } from '../labels.js';
import { NUMBER_STYLE, defaultStep, marksOf, roomAcross, thinned } from '../scale.js';
import { formatTick, isMultiple } from '../ticks.js';

const MOST_UNIT_STEPS = 24;
const NUMBER_AIR = 3;
const ROW_NUDGE = 2;

const findAt = (value, marks) => marks.find((mark) => Math.abs(mark.value - value) < 1e-9);
const touchesAny = (label, others) =>
  others.some((other) => overlapArea(padded(label, NUMBER_AIR), other) > 0);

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

const markOf = (value, figure) => ({ value, text: numberText(value, figure) });

export const tickMarks = (figure) =>
  marksOf(axisOf(figure)).map(({ value }) => markOf(value, figure));

export const endMarks = (figure) => figure.range.map((value) => markOf(value, figure));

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

/** A label that would touch an earlier one drops to a row below it. */
function staggered(labels) {
  const placed = [];
  for (let label of labels) {
    while (touchesAny(label, placed)) label = { ...label, y: label.y + ROW_NUDGE };
    placed.push(label);
  }
  return placed;
}

/** The numbers under the line. Regular ones give way to the author's ticks and to the `stops`. */
export function numberLabels(figure, stops, { screenX, length }, top, measure) {
  const ticks = tickMarks(figure);
  const room = roomAcross(ticks, measure);
  const regular = figure.numbered ? [] : thinned(ticks, axisOf(figure), length, room);
  const size = regular.length * room * 1.2 <= length ? LABEL_SIZE : NUMBER_STYLE.size;

  const isPrintable = ({ value }) => isMultiple(value, 0.001) || findAt(value, ticks);
  const wanted = figure.numbered ?? stops.filter(isPrintable).map((stop) => stop.value);
  const chosen = [...namedMarks(figure.ticks), ...wanted.map((value) => markOf(value, figure))];

  function row(marks) {
    const styled = marks.map((mark) => {
      const stop = findAt(mark.value, stops);
      return { ...mark, size, ...(stop && { bold: true, color: stop.color }) };
    });
    return numberRow('number', styled, screenX, top, measure);
  }

  const distinct = chosen.filter((mark) => findAt(mark.value, chosen) === mark);
  const labels = row([...distinct, ...regular]);
  const kept = staggered(labels.slice(0, distinct.length));
  return [...kept, ...labels.slice(distinct.length).filter((label) => !touchesAny(label, kept))];
}
