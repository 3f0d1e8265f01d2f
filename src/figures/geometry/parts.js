import { closed, curvePoints } from '../sketch/marks.js';
import { distance, headingTo } from '../sketch/vectors.js';

export const POINT_NAME = "[A-Z][0-9']*";

const FULL_TURN = 2 * Math.PI;

/** 'ABC' names three points, and so does "A'B1C". */
export const namesIn = (text = '') => text.match(new RegExp(POINT_NAME, 'g')) ?? [];

export function pointsOf({ points }, names) {
  return namesIn(names).map((name) => {
    if (!points[name]) throw new Error(`"${names}" uses ${name}, which is not in points`);
    return points[name];
  });
}

/** One of a figure's lists, where 'AB' is short for `{ of: 'AB' }`, with each part's `points`. */
export function partsOf(figure, list) {
  return (figure[list] ?? []).map((entry) => {
    const part = typeof entry === 'string' ? { of: entry } : entry;
    return { ...part, list, key: `${list} ${part.of}`, points: pointsOf(figure, part.of) };
  });
}

/** The turn about the middle point from the first to the last, from 0 to 2π. */
export function sweepOf([start, center, end]) {
  const from = headingTo(center, start);
  const sweep = (headingTo(center, end) - from + FULL_TURN) % FULL_TURN;
  return { center, radius: distance(center, start), from, sweep };
}

/** The turn between an angle's arms: the smaller one, unless it is `reflex`. */
export function openingOf(points, reflex = false) {
  const turn = sweepOf(points);
  const isReflex = turn.sweep > Math.PI + 1e-9;
  return isReflex === reflex ? turn : sweepOf([...points].reverse());
}

function arcOutline(points) {
  const { center, radius, from, sweep } = sweepOf(points);
  return curvePoints(center, radius, from, from + sweep);
}

/** From a part's points to the line that traces it, for each list of shapes. */
export const OUTLINES = {
  polygons: closed,
  circles: ([center, rim]) => curvePoints(center, distance(center, rim), 0, FULL_TURN),
  sectors: (points) => closed([points[1], ...arcOutline(points)]),
  arcs: arcOutline,
};

/** The outline of a region or of a hole in it: 'ABC', `{ circle: 'OA' }` or `{ sector: 'AOB' }`. */
export function boundaryOf(figure, boundary) {
  if (boundary.circle) return OUTLINES.circles(pointsOf(figure, boundary.circle));
  if (boundary.sector) return OUTLINES.sectors(pointsOf(figure, boundary.sector));
  return OUTLINES.polygons(pointsOf(figure, boundary));
}
