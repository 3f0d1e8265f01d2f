import { colors } from '../../theme/index.js';
import { clipSegment, containsBox, crossesBox, overlapArea, padded } from '../boxes.js';
import { fixedLabel } from '../labels.js';

import { dotMark, mark } from './marks.js';
import { boxAround, directionAt, headingTo, moved } from './vectors.js';

export const SKETCH_LABEL_SIZE = 16;

const GAP = 3;
const AIR_BETWEEN_LABELS = 2;
const LEADER_LENGTHS = [16, 26, 38, 52, 70, 95];
const TURNS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7, 8];

/** Sixteen directions, starting with `toward` and swinging further from it. */
export const directionsNear = (toward) =>
  TURNS.map((turn) => directionAt(headingTo([0, 0], toward) + (turn * Math.PI) / 8));

/** How far a box reaches from its centre, measured along a direction. */
export const reachOf = ({ width, height }, [across, down]) =>
  (Math.abs(across) * width + Math.abs(down) * height) / 2;

/** The centre for a box that stays `gap` clear of the line through `anchor` with this normal. */
export const besideLine = (size, anchor, normal, gap = GAP) =>
  moved(anchor, normal, gap + reachOf(size, normal));

/** The centre for a box whose edge is `gap` from `anchor` in this direction. */
export function besidePoint({ width, height }, anchor, direction, gap) {
  const [across, down] = direction.map((part) => Math.abs(part) + Number.EPSILON);
  const toEdge = Math.min(width / across, height / down) / 2;
  return moved(anchor, direction, gap + toEdge);
}

const centeredOn = (label, [x, y]) => ({
  ...label,
  x: x - label.width / 2,
  y: y - label.height / 2,
});

/** Collects marks, and puts each label in the first of its places that is clear, and within any `bounds`. */
export function createSketch(measure, bounds) {
  const marks = [];
  const labels = [];
  const faults = [];
  const obstacles = [];

  const sized = (request) =>
    fixedLabel({ size: SKETCH_LABEL_SIZE, ...request, anchor: [0, 0] }, measure);

  function draw(...added) {
    marks.push(...added.filter(({ at, polylines }) => at || polylines.length > 0));
    for (const { at, polylines = [], style } of added.filter(({ style }) => !style?.faint)) {
      if (at) obstacles.push({ box: padded(boxAround([at]), style.radius) });
      for (const points of polylines) obstacles.push({ box: padded(boxAround(points), 1), points });
    }
  }

  function isClear(label) {
    if (bounds && !containsBox(bounds, label)) return false;
    const touches = ({ box, points }) =>
      overlapArea(box, label) > 0 && (!points || crossesBox(points, padded(label, 0.5)));
    const withAir = padded(label, AIR_BETWEEN_LABELS);
    return !labels.some((other) => overlapArea(withAir, other) > 0) && !obstacles.some(touches);
  }

  const crossesLabel = (points) => labels.some((label) => crossesBox(points, padded(label, 2)));

  /** `centersFor(size)` lists the places, best first. Gives false when none is clear. */
  function tryLabel(request, centersFor, { air = 0 } = {}) {
    const label = sized(request);
    const center = centersFor(label).find((place) =>
      isClear(padded(centeredOn(label, place), air)),
    );
    if (center) labels.push(centeredOn(label, center));
    return Boolean(center);
  }

  function crowdLabel(request, center) {
    labels.push(centeredOn(sized(request), center));
    faults.push(`there is no clear place for the label "${request.text}"`);
  }

  function label(request, centersFor) {
    if (!tryLabel(request, centersFor)) crowdLabel(request, centersFor(sized(request))[0]);
  }

  /** For a label with no room by what it names: it stands further off, joined by a thin line. */
  function labelWithLeader(request, target, toward) {
    const size = sized(request);
    for (const length of LEADER_LENGTHS) {
      for (const direction of directionsNear(toward)) {
        const center = besidePoint(size, target, direction, length);
        const placed = centeredOn(size, center);
        if (!isClear(padded(placed, 3))) continue;
        const leader = [target, clipSegment(target, center, padded(placed, 2))[0]];
        if (crossesLabel(leader)) continue;
        const key = `leader ${request.key}`;
        draw(mark(key, [leader], { stroke: colors.softInk, strokeWidth: 0.9 }));
        draw(dotMark(`${key} end`, target, { color: colors.softInk, radius: 1.1 }));
        labels.push(placed);
        return;
      }
    }
    crowdLabel(request, target);
  }

  return { marks, labels, faults, sized, draw, label, tryLabel, labelWithLeader, crossesLabel };
}
