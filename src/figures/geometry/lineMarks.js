import { colors } from '../../theme/index.js';
import { DOTTED, arrowCorners } from '../shapes.js';
import { closed, inkFor, mark, penFor, squareCorner } from '../sketch/marks.js';
import { between, directionTo, distance, moved, quarterTurned, scaled } from '../sketch/vectors.js';

import { foot } from './construct.js';
import { partsOf } from './parts.js';

export const RIGHT_ANGLE_SIZE = 10;
export const TICK_REACH = 5;

const TICK_SPACING = 4.5;
const ARROW_SPACING = 7;

/** Whether a point of the sketch lies on a segment. */
export const liesOn = (point, [from, to]) =>
  distance(from, point) + distance(point, to) - distance(from, to) < 0.01;

/** Everything straight, with its `ends` in the sketch. A height runs from its top to its foot. */
export function straightsOf(figure, place) {
  const plain = ['lines', 'rays', 'segments']
    .flatMap((list) => partsOf(figure, list))
    .map((part) => ({ ...part, ends: part.points.map(place) }));
  const heights = partsOf(figure, 'heights').map((part) => {
    const [top, ...base] = part.points.map(place);
    return { dashed: true, ...part, ends: [top, foot(top, base)], base };
  });
  return [...plain, ...heights];
}

/** `count` points, `spacing` apart, around the point `share` of the way along a segment. */
function cluster(ends, share, count, spacing) {
  return Array.from({ length: count }, (_, index) =>
    moved(between(...ends, share), directionTo(...ends), (index - (count - 1) / 2) * spacing),
  );
}

function tickLines({ ends, ticks = 0 }) {
  const normal = quarterTurned(directionTo(...ends));
  return cluster(ends, 0.5, ticks, TICK_SPACING).map((middle) => [
    moved(middle, normal, -TICK_REACH),
    moved(middle, normal, TICK_REACH),
  ]);
}

function parallelArrows({ list, ends, ticks, arrows = 0 }) {
  const direction = directionTo(...ends);
  const normal = quarterTurned(direction);
  // The middle of a whole line is where others cross it, and a segment's may hold its ticks.
  const shareOfSegment = ticks ? 0.72 : 0.5;
  const share = list === 'segments' ? shareOfSegment : 0.93;
  return cluster(ends, share, arrows, ARROW_SPACING).map((middle) => {
    const tail = moved(middle, direction, -3.5);
    return [moved(tail, normal, 4.5), moved(middle, direction, 3.5), moved(tail, normal, -4.5)];
  });
}

/** The right angle at a height's foot, and the base carried on to meet it if it falls short. */
function footMarks({ key, ends: [top, bottom], base, highlight }) {
  const [near, far] = [...base].sort(
    (one, other) => distance(one, bottom) - distance(other, bottom),
  );
  const arms = [top, far].map((end) => scaled(directionTo(bottom, end), RIGHT_ANGLE_SIZE));
  const extension = liesOn(bottom, base) ? [] : [[near, bottom]];
  return [
    mark(`${key} extension`, extension, { stroke: colors.softInk, dash: DOTTED }),
    mark(`${key} foot`, [squareCorner(bottom, ...arms)], {
      stroke: inkFor(highlight),
      strokeWidth: 1.25,
    }),
  ];
}

export function drawStraights({ sketch, straights }) {
  for (const straight of straights) {
    const { key, list, ends, highlight } = straight;
    const stroke = inkFor(highlight);
    // A bracket measures between two points without joining them.
    if (!straight.bracket || highlight) sketch.draw(mark(key, [ends], penFor(straight)));
    sketch.draw(
      mark(`${key} ticks`, tickLines(straight), { stroke }),
      mark(`${key} arrows`, parallelArrows(straight), { stroke }),
    );
    if (list === 'heights') sketch.draw(...footMarks(straight));
    if (list === 'rays') {
      sketch.draw(mark(`${key} head`, [closed(arrowCorners(...ends))], { stroke, fill: stroke }));
    }
  }
}
