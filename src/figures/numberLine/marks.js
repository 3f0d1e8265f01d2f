import { SIDES } from '../labels.js';
import { INKS } from '../palette.js';
import { arcPoints, arrowHead, dot, line, polyline } from '../shapes.js';

const DOT_RADIUS = 5.5;
const JUMP_LIFT = 8;
const LANE_HEIGHT = 24;

const sortedEnds = ({ from, to }) => [Math.min(from, to), Math.max(from, to)];
const spanOf = ({ from, to }) => Math.abs(to - from);
const inked = (parts = [], usual) =>
  parts.map((part) => ({ ...part, color: INKS[part.color ?? usual] }));

/** The figure's points, jumps and intervals, each in its long form and with its ink. */
export const partsOf = ({ points, jumps, intervals }) => ({
  points: inked(
    points?.map((point) => (typeof point === 'number' ? { at: point } : point)),
    'blue',
  ),
  jumps: inked(jumps, 'rust'),
  intervals: inked(intervals, 'blue'),
});

/** The values worth a number. A labelled point is left out, as its value may be the question. */
export function stopsOf({ points, jumps, intervals }) {
  const ends = [...intervals, ...jumps].flatMap(({ from, to, color }) =>
    [from, to].map((value) => ({ value, color })),
  );
  const plainPoints = points.filter((point) => !point.label);
  return [...plainPoints.map(({ at, color }) => ({ value: at, color })), ...ends].filter(
    ({ value }) => value !== undefined,
  );
}

export const pointShapes = (points, { screenX, y }) =>
  points.map((point, index) =>
    dot(`point-${index}`, [screenX(point.at), y], { ...point, radius: DOT_RADIUS }),
  );

export const intervalShapes = (intervals, { screenX, y, ends }) =>
  intervals.flatMap(({ from, to, openFrom, openTo, color }, index) => {
    const key = `interval-${index}`;
    const values = [from, to];
    const tips = values.map((value, end) => [value === undefined ? ends[end] : screenX(value), y]);
    const caps = values.map((value, end) =>
      value === undefined
        ? arrowHead(`${key}-arrow-${end}`, tips[1 - end], tips[end], { color, length: 14 })
        : dot(`${key}-end-${end}`, tips[end], {
            color,
            open: [openFrom, openTo][end],
            radius: DOT_RADIUS,
          }),
    );
    // The thick line stops short of an arrow's tip, which it would blunt.
    const start = [Math.max(tips[0][0], ends[0] + 9), y];
    const end = [Math.min(tips[1][0], ends[1] - 9), y];
    return [line(key, start, end, { stroke: color, strokeWidth: 4.5 }), ...caps];
  });

/** A jump arches over every shorter one it overlaps, with room for that one's label. */
function jumpHeights(jumps, screenX) {
  const heights = new Map();
  for (const jump of [...jumps].sort((first, second) => spanOf(first) - spanOf(second))) {
    const [low, high] = sortedEnds(jump);
    const cleared = [...heights]
      .filter(([other]) => sortedEnds(other)[0] < high && sortedEnds(other)[1] > low)
      .map(([other, height]) => height + (other.label ? LANE_HEIGHT + 4 : LANE_HEIGHT / 2));
    const own = Math.min(LANE_HEIGHT, 8 + (screenX(high) - screenX(low)) / 6);
    heights.set(jump, Math.max(own, ...cleared));
  }
  return heights;
}

/** The arched arrows, and a request for the label over each. */
export function jumpParts(jumps, { screenX, y }) {
  const heights = jumpHeights(jumps, screenX);
  const arches = jumps.map((jump) => {
    const [start, end] = [screenX(jump.from), screenX(jump.to)];
    return arcPoints([0, 0], 1, Math.PI, 2 * Math.PI).map(([across, down]) => [
      (start + end + across * (end - start)) / 2,
      y - JUMP_LIFT + down * heights.get(jump),
    ]);
  });
  const shapes = jumps.flatMap(({ color }, index) => [
    polyline(`jump-${index}`, arches[index], { stroke: color, strokeWidth: 2 }),
    arrowHead(`jump-${index}-arrow`, arches[index].at(-4), arches[index].at(-1), { color }),
  ]);
  const requests = jumps.map(({ label, color }, index) => {
    const top = (arches[index].length - 1) / 2;
    const anchors = [0, 1, -1, 2, -2].map((shift) => arches[index][Math.round(top) + shift]);
    const place = { anchors, toward: SIDES.above, gap: 3, maxTurn: 0 };
    return { key: `jump-${index}`, text: label, color, bold: true, ...place };
  });
  return { shapes, requests: requests.filter((request) => request.text) };
}
