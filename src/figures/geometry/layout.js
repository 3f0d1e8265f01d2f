import { createSketch } from '../sketch/createSketch.js';
import { drawingOf, fitSketch } from '../sketch/fitSketch.js';
import { inkFor } from '../sketch/marks.js';
import { boxAround, centerOf, sidesOf } from '../sketch/vectors.js';

import { anglesOf, drawAngles, labelAnglesInside, labelAnglesOutside } from './angles.js';
import { drawBrackets, labelStraights } from './lineLabels.js';
import { drawStraights, straightsOf } from './lineMarks.js';
import { drawDots, labelPoints } from './pointMarks.js';
import { drawFills, drawOutlines, labelShapes, placesNear, shapesOf } from './shapeMarks.js';

// Room kept for ordinary labels, whether or not this step of a worked example has them yet.
const MARGIN = { across: 22, down: 24 };
const TALLEST = { share: 0.68, points: 220 };
const WIDEST = 340;

function labelNotes({ figure, sketch, place }) {
  figure.notes?.forEach(({ at, text, highlight }, index) => {
    const request = { key: `note ${index}`, text, color: inkFor(highlight) };
    sketch.label(request, () => placesNear(place(at)));
  });
}

function sketchFigure(figure, { shapes, bounds, scale, measure }) {
  const place = ([x, y]) => [(x - bounds.x) * scale, (bounds.y + bounds.height - y) * scale];
  const straights = straightsOf(figure, place);
  const polygons = shapes.filter(({ list }) => list === 'polygons');
  const edges = [
    ...polygons.flatMap(({ points }) => sidesOf(points.map(place))),
    ...straights.filter(({ bracket }) => !bracket).map(({ ends }) => ends),
  ];
  const middle = place(centerOf(Object.values(figure.points)));
  const scene = { figure, sketch: createSketch(measure), place, shapes, straights, edges, middle };
  const angles = anglesOf(scene);

  drawFills(scene);
  drawAngles(scene, angles);
  drawOutlines(scene);
  drawStraights(scene);
  drawDots(scene);

  const tightAngles = labelAnglesInside(scene, angles);
  labelPoints(scene, angles);
  labelStraights(scene);
  labelAnglesOutside(scene, tightAngles);
  labelShapes(scene);
  labelNotes(scene);
  drawBrackets(scene);

  const height = bounds.height * scale + 2 * MARGIN.down;
  return { ...scene.sketch, frame: { x: 0, y: -MARGIN.down, width: bounds.width * scale, height } };
}

/** The figure fitted to a width. Its `scale` is the points drawn for one unit. */
export function fitGeometry(figure, { width, measure }) {
  const shapes = shapesOf(figure);
  const bounds = boxAround([
    ...Object.values(figure.points),
    ...shapes.flatMap(({ outline }) => outline),
  ]);
  const scale = Math.min(
    Math.min(WIDEST, width - 2 * MARGIN.across) / bounds.width,
    Math.min(TALLEST.points, TALLEST.share * width) / bounds.height,
  );
  const sketchAt = (tried) => sketchFigure(figure, { shapes, bounds, scale: tried, measure });
  return fitSketch(sketchAt, { width, scale });
}

export function layoutGeometry(figure, options) {
  const fitted = fitGeometry(figure, options);
  return drawingOf(fitted.sketch, fitted);
}
