import { colors } from '../../theme/index.js';
import { LABEL_SIZE, SMALL_LABEL_SIZE } from '../labels.js';
import { arrowCorners } from '../shapes.js';
import { arcRadius, labelInsideAngle, labelOutsideAngle } from '../sketch/angleMarks.js';
import { besideLine, besidePoint, createSketch, directionsNear } from '../sketch/createSketch.js';
import { drawingOf } from '../sketch/fitSketch.js';
import {
  closed,
  curvePoints,
  dotMark,
  fillMark,
  labelText,
  mark,
  squareCorner,
} from '../sketch/marks.js';
import {
  between,
  centerOf,
  directionAt,
  directionTo,
  evenSteps,
  normalAwayFrom,
  scaled,
  toRadians,
} from '../sketch/vectors.js';

import { angleTex, coordinatesTex } from './exactValues.js';

const CENTER = [0, 0];
const LARGEST_RADIUS = 104;
const MARGIN = { across: 50, down: 36 };
const AXIS_OVERHANG = 16;
const SPIRAL_GAP = 6;
const CORNER_SIZE = 7;
const SHARES = [0.5, 0.6, 0.4, 0.7, 0.3];

const inMath = (tex) => `\\(${tex}\\)`;

function drawAxes(sketch, radius) {
  const reach = radius + AXIS_OVERHANG;
  const tips = [
    [reach, 0],
    [0, -reach],
  ];
  const pen = { stroke: colors.softInk, strokeWidth: 1 };
  sketch.draw(
    mark(
      'axes',
      tips.map((tip) => [scaled(tip, -1), tip]),
      pen,
    ),
    mark(
      'axis heads',
      tips.map((tip) => closed(arrowCorners(CENTER, tip, 7))),
      { ...pen, fill: pen.stroke },
    ),
    mark('circle', [curvePoints(CENTER, radius, 0, 2 * Math.PI)]),
  );
}

/** These give way to any label that needs their place. */
function labelAxes(sketch, radius) {
  const [past, end] = [radius + 8, radius + AXIS_OVERHANG + 8];
  const labels = [
    ['x', [end, 0], LABEL_SIZE],
    ['y', [0, -end], LABEL_SIZE],
    ['1', [past - 2, 12], SMALL_LABEL_SIZE],
    ['1', [-9, -past - 1], SMALL_LABEL_SIZE],
  ];
  labels.forEach(([tex, center, size], index) => {
    sketch.tryLabel(
      { key: `axis ${index}`, text: inMath(tex), size, color: colors.softInk },
      () => [center],
    );
  });
}

/** An arc with an arrowhead. Past a full turn it spirals outward. Gives its radius. */
function drawTurn(sketch, sweep, room) {
  const start = arcRadius({ sweep, room });
  const growth = Math.abs(sweep) >= 2 * Math.PI ? SPIRAL_GAP / (2 * Math.PI) : 0;
  const radiusAt = (heading) => start + growth * Math.abs(heading);
  const pointAt = (heading) => scaled(directionAt(heading), radiusAt(heading));
  const head = arrowCorners(pointAt(sweep - (5 * Math.sign(sweep)) / start), pointAt(sweep), 6);
  const steps = evenSteps(0, sweep, 2 + Math.ceil(8 * Math.abs(sweep)));
  sketch.draw(
    mark('turn', [steps.map(pointAt)], { stroke: colors.rust }),
    mark('turn head', [closed(head)], { stroke: colors.rust, strokeWidth: 1, fill: colors.rust }),
  );
  return radiusAt(sweep);
}

/** Gives the triangle's sides, to be labelled. */
function drawTriangle(sketch, tip) {
  const corner = [tip[0], 0];
  const arms = [CENTER, tip].map((end) => scaled(directionTo(corner, end), CORNER_SIZE));
  const legs = [
    { key: 'x', ends: [CENTER, corner], color: colors.blue },
    { key: 'y', ends: [corner, tip], color: colors.green },
  ];
  sketch.draw(
    fillMark('triangle', [[CENTER, corner, tip]], colors.blueTint, 0.7),
    mark('corner', [squareCorner(corner, ...arms)], { strokeWidth: 1 }),
    ...legs.map(({ key, ends, color }) => mark(key, [ends], { stroke: color, strokeWidth: 2.5 })),
  );
  const middle = centerOf([CENTER, corner, tip]);
  const sides = [...legs, { key: 'radius', ends: [CENTER, tip], color: colors.rust }];
  return sides.map((side) => ({ ...side, outward: normalAwayFrom(side.ends, middle) }));
}

function labelSide(sketch, { key, ends, color, outward }, label) {
  const request = { key, text: labelText(label), color, size: LABEL_SIZE };
  const places = (size) =>
    [4, 12, 18].flatMap((gap) =>
      SHARES.map((share) => besideLine(size, between(...ends, share), outward, gap)),
    );
  if (!sketch.tryLabel(request, places)) sketch.labelWithLeader(request, between(...ends), outward);
}

function labelPoint(sketch, { angle, point }, tip) {
  const text = point === true ? inMath(`\\left(${coordinatesTex(angle).join(',')}\\right)`) : point;
  const ways = directionsNear(directionTo(CENTER, tip));
  const request = { key: 'point', text, size: LABEL_SIZE };
  const places = (size) =>
    [7, 11, 15, 20, 26, 32].flatMap((gap) => ways.map((way) => besidePoint(size, tip, way, gap)));
  if (!sketch.tryLabel(request, places)) sketch.labelWithLeader(request, tip, ways[0]);
}

/** A wide angle is labelled in its first quarter, clear of the axes. */
function labelTurn(sketch, text, { sweep, radius, room }) {
  const firstQuarter = Math.max(-Math.PI / 2, Math.min(Math.PI / 2, sweep));
  const turn = { opening: { center: CENTER, from: 0, sweep: firstQuarter, room }, radius };
  const request = { key: 'angle', text, color: colors.rust };
  if (!labelInsideAngle(sketch, request, turn)) labelOutsideAngle(sketch, request, turn);
}

/** The circle keeps its size and place whatever the angle, so it holds still under a slider. */
export function layoutUnitCircle(figure, { width, measure }) {
  const { angle, unit, angleLabel = true, point, triangle } = figure;
  const radius = Math.min(LARGEST_RADIUS, width / 2 - MARGIN.across);
  const height = 2 * (radius + MARGIN.down);
  const sketch = createSketch(measure, { x: -width / 2, y: -height / 2, width, height });
  const sweep = -toRadians(angle);
  const tip = scaled(directionAt(sweep), radius);

  drawAxes(sketch, radius);
  const sides = triangle && angle % 90 !== 0 ? drawTriangle(sketch, tip) : [];
  const turnRadius = angle !== 0 && drawTurn(sketch, sweep, radius);
  sketch.draw(
    mark('ray', [[CENTER, tip]], { stroke: colors.rust, strokeWidth: 2.5 }),
    dotMark('point', tip, { color: colors.rust, radius: 4.5 }),
  );

  if (point) labelPoint(sketch, figure, tip);
  for (const side of sides.filter(({ key }) => triangle[key] !== undefined)) {
    labelSide(sketch, side, triangle[side.key]);
  }
  if (turnRadius && angleLabel) {
    const text = angleLabel === true ? inMath(angleTex(angle, unit)) : angleLabel;
    // Beyond the triangle's upright side, the label would read as that side's length.
    const isInTriangle = sides.length > 0 && tip[0] > 0 && tip[1] * sweep > 0;
    labelTurn(sketch, text, { sweep, radius: turnRadius, room: isInTriangle ? tip[0] : radius });
  }
  labelAxes(sketch, radius);
  return drawingOf(sketch, { width, height, offset: [width / 2, height / 2] });
}
