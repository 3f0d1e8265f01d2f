import { typeset } from '../typeset/typeset.js';

import { crossesBox } from './boxes.js';
import { drawingFaults } from './drawingFaults.js';
import { SIDES, fixedLabel, placeLabels, spreadAcross } from './labels.js';
import { createMeasure } from './measure.js';
import { line } from './shapes.js';

const measure = createMeasure(typeset);
const canvas = { width: 200, height: 100, shapes: [], measure };
const request = (key, anchor) => ({ key, text: 'label', anchor, toward: SIDES.above });

test('words wrap to a maximum width, and a formula is never split', () => {
  const { width, lines } = measure('the area is \\(x + y\\) square feet', 14, { maxWidth: 70 });
  expect(width).toBeLessThanOrEqual(70);
  expect(lines.length).toBeGreaterThan(2);
  expect(lines.flatMap(({ runs }) => runs).filter((run) => run.formula)).toHaveLength(1);
});

test('a label goes where it asks when there is room', () => {
  const [placed] = placeLabels([request('a', [100, 50])], canvas);
  expect(placed.x + placed.width / 2).toBeCloseTo(100);
  expect(placed.y + placed.height).toBeLessThan(50);
});

test('labels move off a stroke, the edge and each other', () => {
  const stroke = line('upright', [100, 0], [100, 100]);
  const requests = [request('a', [100, 50]), request('b', [100, 50]), request('c', [2, 2])];
  const fixed = requests.map((each) => fixedLabel(each, measure));
  expect(drawingFaults({ ...canvas, labels: fixed })).toHaveLength(2);

  const labels = placeLabels(requests, { ...canvas, shapes: [stroke] });

  expect(drawingFaults({ ...canvas, labels })).toEqual([]);
  expect(labels.filter((label) => crossesBox(stroke.outline[0], label))).toEqual([]);
});

test('a row of labels spreads out and keeps its order', () => {
  const row = [195, 180, 190].map((x) => fixedLabel(request(`at ${x}`, [x, 50]), measure));
  const labels = spreadAcross(row, canvas.width);
  expect(drawingFaults({ ...canvas, labels })).toEqual([]);
  expect(labels.map((label) => label.key)).toEqual(['at 180', 'at 190', 'at 195']);
});
