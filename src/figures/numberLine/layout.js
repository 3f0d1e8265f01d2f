import { bottomOf } from '../boxes.js';
import { SIDES, fixedLabel, placeLabels, spreadAcross } from '../labels.js';
import { TICK_REACH, TITLE_STYLE, scaleAcross, tickShape, widestNumber } from '../scale.js';
import { arrowHead, line } from '../shapes.js';

import { intervalShapes, jumpParts, partsOf, pointShapes, stopsOf } from './marks.js';
import { endMarks, namedMarks, numberLabels, numberRow, tickMarks } from './numbers.js';

const LEAST_INSET = 19;
const AMPLE_HEADROOM = 200;
const NUMBER_DROP = TICK_REACH + 3;
const SECOND_LINE_DROP = 16;

function ruler(key, marks, numbers, track) {
  const [start, end] = track.ends.map((x) => [x, track.y]);
  return [
    line(key, start, end),
    arrowHead(`${key}-start`, end, start),
    arrowHead(`${key}-end`, start, end),
    tickShape(`${key}-ticks`, marks, numbers, track),
  ];
}

/** The labels of points and intervals, as one row whose anchors are at height `y`. */
function captionRow({ points, intervals }, { screenX, ends }, y, toward, { width, measure }) {
  const middleOf = ({ from, to }) =>
    ((from === undefined ? ends[0] : screenX(from)) + (to === undefined ? ends[1] : screenX(to))) /
    2;
  const labels = [
    ...points.map((point, index) => ({ ...point, key: `point-${index}`, x: screenX(point.at) })),
    ...intervals.map((span, index) => ({ ...span, key: `interval-${index}`, x: middleOf(span) })),
  ]
    .filter((part) => part.label)
    .map(({ key, label, color, x }) =>
      fixedLabel({ key, text: label, color, bold: true, anchor: [x, y], toward, gap: 2 }, measure),
    );
  return spreadAcross(labels, width);
}

function layoutAt(y, figure, options) {
  const { width, measure } = options;
  const parts = partsOf(figure);
  const ticks = [...tickMarks(figure), ...namedMarks(figure.ticks)];
  const secondTicks = namedMarks(figure.secondLine?.ticks);
  const widest = widestNumber([...ticks, ...secondTicks, ...endMarks(figure)], measure);
  // More than half of it, since a number may be set larger and bold.
  const inset = Math.max(LEAST_INSET, 0.65 * widest);
  const track = { ...scaleAcross(figure.range, width, inset), y, ends: [1, width - 1] };

  const jumps = jumpParts(parts.jumps, track);
  const labels = numberLabels(figure, stopsOf(parts), track, y + NUMBER_DROP, measure);
  const shapes = [
    ...ruler('line', ticks, labels, track),
    ...intervalShapes(parts.intervals, track),
    ...jumps.shapes,
    ...pointShapes(parts.points, track),
  ];
  const bottom = () => Math.max(y + NUMBER_DROP, bottomOf(labels));
  const addTitle = (key, text) => {
    const place = { anchor: [width / 2, bottom()], toward: SIDES.below, gap: 2, maxWidth: width };
    if (text) labels.push(fixedLabel({ key, text, ...TITLE_STYLE, ...place }, measure));
  };

  // Jumps take the air above the line, so then the other labels go under the numbers.
  const [rowY, toward] =
    parts.jumps.length > 0 ? [bottom(), SIDES.below] : [y - NUMBER_DROP, SIDES.above];
  labels.push(...captionRow(parts, track, rowY, toward, options));
  labels.push(...placeLabels(jumps.requests, { width, height: y, shapes, labels, measure }));
  addTitle('title', figure.title);

  if (figure.secondLine) {
    const secondY = bottom() + SECOND_LINE_DROP;
    const numbers = numberRow('second', secondTicks, track.screenX, secondY + NUMBER_DROP, measure);
    shapes.push(...ruler('second-line', secondTicks, numbers, { ...track, y: secondY }));
    labels.push(...numbers);
    addTitle('second-title', figure.secondLine.title);
  }
  return { width, height: bottom(), shapes, labels };
}

/** Lays the line out once to learn how much stands above it, then again with just that room. */
export function layoutNumberLine(figure, options) {
  const trial = layoutAt(AMPLE_HEADROOM, figure, options);
  const corners = trial.shapes.flatMap((shape) => shape.outline.flat());
  const top = Math.min(...trial.labels.map((label) => label.y), ...corners.map(([, y]) => y));
  return layoutAt(Math.ceil(AMPLE_HEADROOM - top) + 2, figure, options);
}
