import { colors } from '../../theme/index.js';
import { LABEL_SIZE } from '../labels.js';
import { cornersOf } from '../shapes.js';
import { SKETCH_LABEL_SIZE, createSketch } from '../sketch/createSketch.js';
import { drawingOf, fitSketch } from '../sketch/fitSketch.js';
import { labelText } from '../sketch/marks.js';
import { add, boxAround } from '../sketch/vectors.js';

import { drawEdges, drawSurfaces } from './bodyMarks.js';
import { drawDimensions, labelDimension } from './dimensionMarks.js';
import { placeSolids, stageOf } from './stage.js';
import { RESTING_VIEW } from './view.js';

const MARGIN = 14;
const GAP = 18;
const TALLEST = { still: 0.6, turning: 0.72, points: 230 };

function labelCaptions(sketch, solids, frame) {
  const top = Math.max(...[frame, ...sketch.labels].map(({ y, height }) => y + height)) + 6;
  for (const { key, solid, origin } of solids.filter(({ solid }) => solid.caption)) {
    const request = { key, text: solid.caption, size: LABEL_SIZE, color: colors.softInk };
    sketch.label(request, ({ height }) =>
      [0.5, 1.7].map((rows) => [origin[0], top + rows * height]),
    );
  }
}

function sketchSolids(figure, stage, { measure, lit, bounds, ...placing }) {
  const { solids, frame } = placeSolids(figure, stage, placing);
  const sketch = createSketch(measure, bounds);
  if (!lit) solids.forEach((placed) => drawSurfaces(sketch, placed));
  solids.forEach((placed) => drawEdges(sketch, placed));
  const dimensions = solids.flatMap((placed) => drawDimensions(sketch, placed));
  dimensions.forEach((dimension) => labelDimension(sketch, dimension));
  labelCaptions(sketch, solids, frame);
  return { ...sketch, solids, frame };
}

/** Neighbours stand far enough apart for the labels that go between them. */
function gapBetween({ solids }, measure) {
  const roomFor = (label) =>
    label === undefined ? 0 : MARGIN + measure(labelText(label), SKETCH_LABEL_SIZE).width;
  const needs = solids.slice(1).map((next, index) => {
    const { height, slant } = solids[index].labels ?? {};
    return roomFor(height ?? slant) + roomFor(next.labels?.level);
  });
  return GAP + Math.max(0, ...needs);
}

/** Chooses the scale and the place of the solids. Unless `still`, they have room to turn. */
export function fitSolids(figure, { width, measure, compact }) {
  const still = figure.still || compact;
  const stage = stageOf(figure, { still });
  const gap = gapBetween(figure, measure);
  const unitsAcross = stage.reduce((sum, { box }) => sum + box.width, 0);
  const unitsUp = boxAround(stage.flatMap(({ box }) => cornersOf(box))).height;
  const scale = Math.min(
    (width - 2 * MARGIN - gap * (stage.length - 1)) / unitsAcross,
    Math.min(TALLEST.points, width * (still ? TALLEST.still : TALLEST.turning)) / unitsUp,
  );
  const sketchOf = (options) => sketchSolids(figure, stage, { measure, gap, ...options });
  const sketchAt = (tried) => sketchOf({ view: RESTING_VIEW, scale: tried });
  return { ...fitSketch(sketchAt, { width, scale }), sketchOf };
}

/** The solids at rest as a flat Drawing, with hidden edges dashed. */
export function layoutSolid(figure, options) {
  const fitted = fitSolids(figure, options);
  return drawingOf(fitted.sketch, fitted);
}

/** Fitted solids in any view, with the `origins` of their bases. When `lit`, only lines and labels. */
export function turnedDrawing(fitted, view, { lit }) {
  const { width, height, offset, scale } = fitted;
  const bounds = { x: -offset[0], y: -offset[1], width, height };
  const sketch = fitted.sketchOf({ view, scale, lit, bounds });
  const drawing = drawingOf(sketch, fitted);
  const keptInside = (label) => ({
    ...label,
    x: Math.max(0, Math.min(width - label.width, label.x)),
    y: Math.max(0, Math.min(height - label.height, label.y)),
  });
  return {
    ...drawing,
    labels: drawing.labels.map(keptInside),
    origins: sketch.solids.map(({ origin }) => add(origin, offset)),
  };
}
