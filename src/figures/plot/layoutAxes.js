import { bottomOf, withoutOverlaps } from '../boxes.js';
import { SIDES, fixedLabel, spreadAcross } from '../labels.js';
import { NUMBER_STYLE, TITLE_STYLE, marksOf, roomAcross, thinned } from '../scale.js';

import { createFrame } from './frame.js';
import { axisShapes, clearing, gridShapes } from './grid.js';
import {
  ARROW_REACH,
  NUMBER_OFFSET,
  TITLE_GAP,
  breakLength,
  crossingOn,
  marginsFor,
} from './margins.js';

// Where the axes cross inside the grid, the first numbers need this much room to miss each other.
const CROSSING_ROOM = 26;
const STACKED_ROOM = 16;
const ZIGZAG = [
  [0, 0],
  [3, 0],
  [5.5, -4],
  [10.5, 4],
  [13, 0],
];

function axisLines(x, y, { edges }, [crossX, crossY]) {
  const start = (axis) => (breakLength(axis) > 0 ? ZIGZAG : [[0, 0]]);
  const reach = (axis) => (axis.hasArrow ? ARROW_REACH : 0);
  const [left, bottom] = [Math.min(crossX, edges.left), Math.max(crossY, edges.bottom)];
  const across = start(x).map(([along, off]) => [left + along, crossY + off]);
  const up = start(y).map(([along, off]) => [crossX + off, bottom - along]);
  return [
    { hasArrow: x.hasArrow, points: [...across, [edges.right + reach(x), crossY]] },
    { hasArrow: y.hasArrow, points: [...up, [crossX, edges.top - reach(y)]] },
  ];
}

/** The grid runs on past a zigzag, so that each line meets its number. */
const reachingAxes = (box, x, y) => ({
  x: box.x - breakLength(x),
  y: box.y,
  width: box.width + breakLength(x),
  height: box.height + breakLength(y),
});

function numberLabels({ x, y, isSquare }, frame, [crossX, crossY], measure) {
  const [xCrossed, yCrossed] = [y, x].map((axis) => crossingOn(axis) > axis.range[0]);
  const leastRoom = xCrossed && yCrossed ? CROSSING_ROOM : STACKED_ROOM;
  const xRoom = Math.max(leastRoom, roomAcross(x.marks, measure));
  const numbered = (axis, length, room, isCrossed) =>
    (axis.isCategories ? axis.marks : thinned(axis.marks, axis, length, room))
      .filter(({ value }) => !(value === 0 && isCrossed))
      .map((mark) => ({ ...NUMBER_STYLE, gap: NUMBER_OFFSET, maxWidth: axis.maxWidth, ...mark }));

  const across = numbered(x, frame.box.width, xRoom, xCrossed).map((mark) => ({
    ...mark,
    key: `x${mark.value}`,
    anchor: [frame.screenX(mark.value), crossY - 2],
    toward: SIDES.below,
  }));
  const up = numbered(y, frame.box.height, isSquare ? xRoom : leastRoom, yCrossed).map((mark) => ({
    ...mark,
    key: `y${mark.value}`,
    anchor: [crossX, frame.screenY(mark.value)],
    toward: SIDES.left,
    align: 'right',
  }));
  const origin = { key: 'origin', text: '0', anchor: [crossX, crossY], toward: [-1, 1], gap: 4 };
  const labels = [...across, ...up, ...(xCrossed && yCrossed ? [origin] : [])].map((request) =>
    fixedLabel({ ...NUMBER_STYLE, ...request }, measure),
  );
  // A number can be spared, but a category's name that collides must be reported.
  return x.isCategories || y.isCategories ? labels : withoutOverlaps(labels);
}

function nameLabels(x, y, { edges }, [crossX, crossY], measure) {
  return [
    { key: 'x-name', name: x.name, anchor: [edges.right + 9, crossY - 3], toward: SIDES.above },
    { key: 'y-name', name: y.name, anchor: [crossX + 2, edges.top - 8], toward: SIDES.right },
  ]
    .filter((request) => request.name)
    .map((request) => fixedLabel({ ...request, text: `\\(${request.name}\\)` }, measure));
}

/** The y title sits level above its axis: a phone has no width to spare, and it reads better. */
function titleLabels(x, y, { box }, bottom, { width, measure }) {
  return [
    { key: 'x-title', text: x.title, anchor: [box.x + box.width / 2, bottom], gap: TITLE_GAP },
    { key: 'y-title', text: y.title, anchor: [0, 0], gap: 0, align: 'left' },
  ]
    .filter((request) => request.text)
    .map((request) => ({ ...request, ...TITLE_STYLE, toward: SIDES.below, maxWidth: width }))
    .flatMap((request) => spreadAcross([fixedLabel(request, measure)], width));
}

/**
 * The grid, axes, numbers and titles of a printed graph or chart, with the `frame` to draw in.
 *
 * An axis is `{ range, step, title, name, hasArrow }`. One that `isCategories` or `isBins` has no
 * grid lines and brings its own `marks`. `gridSize(availableWidth)` gives the grid's size.
 * The result's `gridAround(labels)` gives the grid, rubbed out behind the caller's labels too.
 */
export function layoutAxes({ gridSize, ...given }, options) {
  const { width, measure } = options;
  const [x, y] = [given.x, given.y].map((axis) => ({
    ...axis,
    marks: axis.marks ?? marksOf(axis),
  }));
  const margins = marginsFor({ ...given, x, y }, options);
  const available = width - margins.left - margins.right;
  const size = gridSize(available);
  const corner = { x: margins.left + (available - size.width) / 2, y: margins.top };
  const frame = createFrame([...x.range, ...y.range], { ...corner, ...size });
  const crossing = [
    frame.screenX(crossingOn(x)) - breakLength(x),
    frame.screenY(crossingOn(y)) + breakLength(y),
  ];

  const numbers = numberLabels({ ...given, x, y }, frame, crossing, measure);
  const titles = [
    ...titleLabels(x, y, frame, bottomOf([frame.box, ...numbers]), options),
    ...nameLabels(x, y, frame, crossing, measure),
  ];
  const labels = [...numbers, ...titles];
  const ruled = (axis) => (axis.isCategories || axis.isBins ? [] : axis.marks);
  const [xValues, yValues] = [x, y].map((axis) => ruled(axis).map((mark) => mark.value));
  const paper = { ...frame, box: reachingAxes(frame.box, x, y) };
  return {
    frame,
    crossing,
    numbers,
    titles,
    labels,
    height: Math.max(frame.edges.bottom + 6, bottomOf(labels)),
    gridAround: (others) => [
      ...gridShapes(paper, xValues, yValues, numbers),
      ...others.map((label) => clearing(`${label.key}-clearing`, [label], paper.box)),
    ],
    axes: axisShapes(axisLines(x, y, frame, crossing)),
  };
}
