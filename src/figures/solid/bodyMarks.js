import { colors } from '../../theme/index.js';
import { SHORT_DASHES, closed, fillMark, mark } from '../sketch/marks.js';

import { facesSeenThrough, filledTo, highlightedFaces } from './bodies.js';
import { cutLinesOf, edgesOf, facetsOf, normalOf } from './surface.js';
import { amountAlong } from './view.js';
import { outlineOf, splitByVisibility, uncovered } from './visibility.js';

const PENS = {
  seen: { stroke: colors.rustDark, strokeWidth: 1.75 },
  hidden: { stroke: colors.rust, strokeWidth: 1, dash: SHORT_DASHES, opacity: 0.7 },
  cut: { stroke: colors.rust, strokeWidth: 0.9, faint: true },
  water: { stroke: colors.blue, strokeWidth: 1.25 },
};

/** Flat colour for the still picture. The lit picture paints these surfaces itself. */
export function drawSurfaces(sketch, placed) {
  const { key, solid, body, axes, project, outline } = placed;
  sketch.draw(fillMark(`${key} body`, [outline], colors.rustTint));
  if (solid.level) {
    const water = outlineOf(filledTo(body, solid.level), placed);
    sketch.draw(fillMark(`${key} water`, [water], colors.blueTint));
  }
  const seenThrough = facesSeenThrough(solid, body);
  for (const face of highlightedFaces(solid, body)) {
    const isShown = ({ name, corners }) =>
      name === face &&
      (seenThrough.includes(name) || amountAlong(axes.toViewer, normalOf(corners)) > 0);
    const rings = facetsOf(body)
      .filter(isShown)
      .map(({ corners }) => corners.map(project));
    sketch.draw(fillMark(`${key} ${face} face`, rings, colors.blueTint));
  }
}

export function drawEdges(sketch, placed) {
  const { key, solid, body, project, outline } = placed;
  const edges = splitByVisibility(edgesOf(body), placed);
  const cuts = splitByVisibility(cutLinesOf(solid, body), placed);
  // Dashes would muddle a grid of cubes, unless they frame a highlighted face.
  const showsHidden = !solid.cubes || solid.highlight?.length > 0;
  const waterline = solid.level ? [closed(body.sliceAt(solid.level).map(project))] : [];
  sketch.draw(
    mark(`${key} hidden edges`, showsHidden ? edges.hidden : [], PENS.hidden),
    mark(`${key} cuts`, cuts.seen, PENS.cut),
    mark(`${key} waterline`, waterline, PENS.water),
    mark(`${key} edges`, [...edges.seen, ...uncovered(closed(outline), placed)], PENS.seen),
  );
}
