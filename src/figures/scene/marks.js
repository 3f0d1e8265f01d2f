import { paint } from '../../theme/index.js';
import { clipSegment, containsBox, overlapArea, padded } from '../boxes.js';
import { SIDES } from '../labels.js';
import { arcPoints, arrowCorners, pathData } from '../shapes.js';

import { CANVAS, STEP, centerOf } from './canvas.js';
import { faded, ink, partWay, through, times } from './parts.js';

/* A mark is `{ parts, outline, text, anchors }`: a line, and where its label would like to be. */

const CLEARANCE = 9;
const UNDERFOOT = 17;
const LABEL_STRIP = 36;
const ARC_POINTS = 24;
const ANGLE_RADIUS = 26;

export const ARROW_STYLES = {
  arrow: { heads: 1 },
  measure: { heads: 2 },
  dotted: { heads: 0, dash: [0.1, 6] },
  arc: { heads: 1, dash: [0.1, 6] },
  string: { heads: 0, weight: 1.2, color: paint.outline },
};

function drawLine(points, { heads = 0, dash, weight = dash ? 3 : 2, color = paint.rust }) {
  const ends = [points.slice(-2), [points[1], points[0]]].slice(0, heads);
  const tips = ends.map(([from, tip]) => `${through(...arrowCorners(from, tip))}Z`).join('');
  const d = pathData([points]);
  return {
    halo: faded({ ...ink(d + tips, weight + 2.4, paint.paper), dash }, 0.8),
    line: { ...ink(d, weight, color), dash },
    tips: { ...ink(tips, 1.5, color), fill: color },
  };
}

/** Above or below the middle of a line, and failing that nearer its ends. */
function besideLine(from, to) {
  const [across, down] = [to[0] - from[0], to[1] - from[1]];
  const upward = across > 0 ? [down, -across] : [-down, across];
  const sides = [upward, upward.map((part) => -part)];
  return [0.5, 0.3, 0.7].flatMap((share) =>
    sides.map((toward) => ({ anchor: partWay(from, to, share), toward })),
  );
}

function straightMark(from, to, style, text) {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const isUpright = Math.abs(to[1] - from[1]) > Math.abs(to[0] - from[0]);
  return {
    parts: drawLine([from, to], ARROW_STYLES[style]),
    outline: [[from, to]],
    text,
    anchors: besideLine(from, to),
    // A measurement is written on its line when that leaves both arrowheads in view.
    inline: style === 'measure' && { anchor: partWay(from, to, 0.5), room: length - 30, isUpright },
  };
}

function arcMark(from, to, { peak, label }, ground) {
  const [higher, distance] = [Math.min(from[1], to[1]), Math.abs(to[0] - from[0])];
  const top = Math.min(
    higher,
    peak === undefined ? Math.max(12, higher - distance / 4) : ground - peak * STEP,
  );
  // On a parabola, the square root of the drop from the top changes at a steady rate.
  const [start, end] = [
    [from[0], -Math.sqrt(from[1] - top)],
    [to[0], Math.sqrt(to[1] - top)],
  ];
  const points = times(ARC_POINTS + 1, (index) => {
    const [x, root] = partWay(start, end, index / ARC_POINTS);
    return [x, top + root ** 2];
  });
  const anchor = points.reduce((best, point) => (point[1] < best[1] ? point : best));
  return {
    parts: drawLine(points, ARROW_STYLES.arc),
    outline: [points],
    text: label,
    anchors: [SIDES.above, SIDES.below].map((toward) => ({ anchor, toward })),
  };
}

/** The angle at `corner` between the horizontal and the line to `far`. */
function angleMark(corner, far, text) {
  const direction = Math.sign(far[0] - corner[0]) || 1;
  const level = direction > 0 ? 0 : Math.PI;
  const tilt = Math.atan((far[1] - corner[1]) / (far[0] - corner[0]));
  const curve = arcPoints(corner, ANGLE_RADIUS, level, level + tilt);
  const baseline = [corner, [corner[0] + direction * 1.6 * ANGLE_RADIUS, corner[1]]];
  return {
    parts: [drawLine(curve, {}), drawLine(baseline, { weight: 1.4 })],
    outline: [curve],
    text,
    anchors: [
      { anchor: partWay(curve[0], curve.at(-1), 0.6), toward: [direction, 0] },
      { anchor: curve[0], toward: SIDES.below },
      { anchor: corner, toward: [-direction, -1] },
    ],
  };
}

function heightMark(actor, actors) {
  const { box, measured, slope, request } = actor;
  const [left, right] = [box.x - CLEARANCE, box.x + box.width + CLEARANCE];
  const clutter = (x) => {
    const strip = { ...box, x, width: LABEL_STRIP };
    if (!containsBox(CANVAS, strip)) return Infinity;
    return actors.reduce((total, other) => total + overlapArea(strip, other.box), 0);
  };
  const reachesRight = measured.x + measured.width > box.x + 0.85 * box.width;
  const isClearerRight = reachesRight && clutter(right) <= clutter(left - LABEL_STRIP);
  const goesRight = slope ? slope[1][0] > slope[0][0] : isClearerRight;
  const x = goesRight ? right : left;
  return straightMark(
    [x, measured.y + measured.height],
    [x, measured.y],
    'measure',
    request.height,
  );
}

export function propMarks(actor, actors) {
  const { measured: box, slope, request } = actor;
  const under = box.y + box.height + (box.width > 80 ? UNDERFOOT : CLEARANCE - 2);
  return [
    request.height !== undefined && heightMark(actor, actors),
    request.width !== undefined &&
      straightMark([box.x, under], [box.x + box.width, under], 'measure', request.width),
    request.angle !== undefined && angleMark(...slope, request.angle),
  ].filter(Boolean);
}

export const placeOf = ([at, up], ground) => [at * STEP, ground - up * STEP];

/** Where an arrow aims, and the `box` it stops short of, unless it has an exact point to reach. */
function endOf(end, style, { find, ground }) {
  if (Array.isArray(end)) return { point: placeOf(end, ground) };
  const { shape, pointAt, bulk, box } = find(end);
  const foot = [shape.person ? pointAt(shape.foot)[0] : centerOf(box)[0], pointAt(shape.foot)[1]];
  const exact = ['string', 'arc'].includes(style) ? (shape.hand ?? shape.spot) : shape.spot;
  if (exact) return { point: pointAt(exact), foot };
  return { point: centerOf(bulk[0]), box: padded(bulk[0], style === 'string' ? -2 : 4), foot };
}

export function arrowMarks(arrow, setting) {
  const { style = 'arrow', label, angle } = arrow;
  const [start, end] = [arrow.from, arrow.to].map((place) => endOf(place, style, setting));
  if (style === 'measure' && start.foot && start.foot[1] === end.foot?.[1]) {
    const [from, to] = [start, end].map(({ foot: [x, y] }) => [x, y + UNDERFOOT]);
    return [straightMark(from, to, style, label)];
  }
  const stop = (near, far) =>
    (near.box && clipSegment(near.point, far.point, near.box)?.[1]) ?? near.point;
  const [from, to] = [stop(start, end), stop(end, start)];
  const line =
    style === 'arc'
      ? arcMark(from, to, arrow, setting.ground)
      : straightMark(from, to, style, label);
  return angle === undefined ? [line] : [line, angleMark(from, to, angle)];
}

export function ringMarks({ around, radius, label }, setting) {
  const { point } = endOf(around, 'dotted', setting);
  const rim = arcPoints(point, radius * STEP, -Math.PI, Math.PI);
  const ring = { parts: drawLine(rim, ARROW_STYLES.dotted), outline: [rim] };
  return label === undefined ? [ring] : [ring, straightMark(point, rim[0], 'arrow', label)];
}
