import { colors } from '../../theme/index.js';
import { besideLine, besidePoint, directionsNear } from '../sketch/createSketch.js';
import { bracketLines, inkFor, labelText, mark } from '../sketch/marks.js';
import {
  add,
  between,
  centerOf,
  directionTo,
  distance,
  normalAwayFrom,
  quarterTurned,
  scaled,
  sidesOf,
  signedArea,
} from '../sketch/vectors.js';

import { TICK_REACH, liesOn } from './lineMarks.js';

const SHARES = [0.5, 0.58, 0.42, 0.66, 0.34, 0.75];
const BRACKET_OFFSETS = [12, 18, 24, 30, 36, 44, 52, 60, 70, 80];

/** Out of the one polygon that a segment borders, or else away from the middle of the figure. */
function outwardFrom({ ends, base }, { shapes, place, middle }) {
  if (base) {
    const away = normalAwayFrom(ends, centerOf(base));
    return liesOn(ends[1], base) ? scaled(away, -1) : away;
  }
  const outward = shapes
    .filter(({ list }) => list === 'polygons')
    .map(({ points }) => points.map(place))
    .flatMap((corners) =>
      sidesOf(corners)
        .filter((side) => ends.every((end) => liesOn(end, side)))
        .map((side) =>
          scaled(quarterTurned(directionTo(...side)), -Math.sign(signedArea(corners))),
        ),
    );
  // The nudge settles ties, such as a radius, in favour of above and to the right.
  return outward[0] ?? normalAwayFrom(ends, add(middle, [-0.1, 0.5]));
}

const requestFor = ({ key, label, highlight }) => ({
  key,
  text: labelText(label),
  color: inkFor(highlight),
});

function labelSide(straight, scene) {
  const { ends, ticks, arrows } = straight;
  const outward = outwardFrom(straight, scene);
  const gap = ticks || arrows ? TICK_REACH + 3 : 4;
  const places = (size) =>
    [outward, scaled(outward, -1)].flatMap((normal) =>
      SHARES.map((share) => besideLine(size, between(...ends, share), normal, gap)),
    );
  if (!scene.sketch.tryLabel(requestFor(straight), places)) {
    scene.sketch.labelWithLeader(requestFor(straight), between(...ends), outward);
  }
}

function labelEnd(straight, { sketch }) {
  const { ends } = straight;
  sketch.label(requestFor(straight), (size) =>
    directionsNear(directionTo(...ends)).map((way) => besidePoint(size, ends[1], way, 5)),
  );
}

export function labelStraights(scene) {
  for (const straight of scene.straights) {
    if (straight.label === undefined || straight.bracket) continue;
    if (['lines', 'rays'].includes(straight.list)) labelEnd(straight, scene);
    else labelSide(straight, scene);
  }
}

/** Brackets come last, shortest first, so that each can stand outside the labels it spans. */
export function drawBrackets(scene) {
  const { sketch, straights } = scene;
  const bracketed = straights
    .filter(({ bracket }) => bracket)
    .sort((first, second) => distance(...first.ends) - distance(...second.ends));
  for (const straight of bracketed) {
    const outward = outwardFrom(straight, scene);
    const choices = BRACKET_OFFSETS.map((offset) => bracketLines(straight.ends, outward, offset));
    const lines = choices.find((choice) => !choice.some(sketch.crossesLabel)) ?? choices[0];
    sketch.draw(mark(`${straight.key} bracket`, lines, { stroke: colors.softInk, strokeWidth: 1 }));
    sketch.label({ ...requestFor(straight), key: `${straight.key} bracket` }, (size) =>
      SHARES.map((share) => besideLine(size, between(...lines[0], share), outward)),
    );
  }
}
