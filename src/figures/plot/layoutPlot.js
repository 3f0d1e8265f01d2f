import { colors } from '../../theme/index.js';
import { containsBox, containsPoint, withoutOverlaps } from '../boxes.js';
import { SIDES, fixedLabel, placeLabels } from '../labels.js';
import { NUMBER_STYLE, marksOf, roomAcross } from '../scale.js';
import { dot } from '../shapes.js';
import { niceStep, ticksBetween, withoutNoise } from '../ticks.js';

import { curveShapes } from './curves.js';
import { createFrame } from './frame.js';
import { axisShapes, gridShapes } from './grid.js';

const SMALLEST_CELL = 13;
const SUBDIVISIONS = [5, 4, 2];
const NUMBER_ROOM = 30;
// Rounding a step up can stretch it 2.5 times, and two numbers must still show.
const FEWEST_ROOMS = 6;
const EDGE_GAP = 3;

const clamp = (value, min, max) => Math.max(min, Math.min(max, value));

/** The room for each number, judged by the longest: those at the ends of the range. */
function numberRoom([min, max], length, measure) {
  const step = niceStep(((max - min) * NUMBER_ROOM) / length);
  const marks = marksOf({ range: [min, max], step });
  return roomAcross([...marks.slice(0, 2), ...marks.slice(-2)], measure);
}

/** The marks to number, and the grid lines that divide the gaps between them evenly. */
function divide(range, length, room) {
  const unit = length / (range[1] - range[0]);
  const step = niceStep(clamp(room, NUMBER_ROOM, length / FEWEST_ROOMS) / unit);
  const cell = SUBDIVISIONS.map((parts) => withoutNoise(step / parts)).find(
    (size) => size * unit >= SMALLEST_CELL && niceStep(size) === size,
  );
  return { marks: marksOf({ range, step }), lines: ticksBetween(...range, cell ?? step) };
}

/** Numbers follow their axis, and stay at the edge once it has left the window. */
function numberLabels({ box, screenX, screenY }, xMarks, yMarks, measure) {
  const number = (key, text, anchor, toward) =>
    fixedLabel({ key, text, anchor, toward, gap: 4, ...NUMBER_STYLE }, measure);
  const across = xMarks.map(({ value, text }) => {
    const label = number(`x${value}`, text, [screenX(value), screenY(0)], SIDES.below);
    return { ...label, y: clamp(label.y, EDGE_GAP, box.height - label.height - EDGE_GAP) };
  });
  const up = yMarks.map(({ value, text }) => {
    const label = number(`y${value}`, text, [screenX(0), screenY(value)], SIDES.left);
    return { ...label, x: clamp(label.x, EDGE_GAP, box.width - label.width - EDGE_GAP) };
  });
  return withoutOverlaps(
    [...across, ...up].filter((label) => label.text !== '0' && containsBox(box, label)),
    EDGE_GAP,
  );
}

function visibleAxes({ box, toScreen }) {
  const [x, y] = toScreen([0, 0]);
  const xAxis = [
    [0, y],
    [box.width - 1, y],
  ];
  const yAxis = [
    [x, box.height],
    [x, 1],
  ];
  return [xAxis, yAxis]
    .filter(([start]) => containsPoint(box, start))
    .map((points) => ({ points, hasArrow: true }));
}

/**
 * A plane that fills its box and suits any `window`, for panning and zooming.
 * A point is `{ key, at, color, open, radius, label }`.
 */
export function layoutPlot({ window, curves = [], points = [] }, { width, height, measure }) {
  const frame = createFrame(window, { x: 0, y: 0, width, height });
  const [xRange, yRange] = [window.slice(0, 2), window.slice(2)];
  // The same room both ways keeps the cells square.
  const room = numberRoom(xRange, width, measure);
  const x = divide(xRange, width, room);
  const y = divide(yRange, height, room);
  const numbers = numberLabels(frame, x.marks, y.marks, measure);

  const shown = points
    .map((point) => ({ ...point, at: frame.toScreen(point.at) }))
    .filter((point) => containsPoint(frame.box, point.at));
  const dots = shown.map((point) => dot(point.key, point.at, point));
  const requests = shown
    .filter((point) => point.label)
    .map(({ key, label, at }) => ({ key, text: label, anchor: at, gap: 12 }))
    .map((request) => ({ ...request, bold: true, backdrop: colors.cream2 }));

  return {
    width,
    height,
    shapes: [
      ...gridShapes(frame, x.lines, y.lines, numbers),
      ...axisShapes(visibleAxes(frame)),
      ...curveShapes(curves, frame),
      ...dots,
    ],
    // A traced point's label keeps clear of little, so that it does not jump about under a finger.
    labels: [...numbers, ...placeLabels(requests, { width, height, measure })],
  };
}
