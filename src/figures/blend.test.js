import { blendDrawings } from './blend.js';
import { dot, line } from './shapes.js';

const drawingAt = (x, ...added) => ({
  height: 50,
  shapes: [dot('point', [x, 10]), line('stem', [x, 0], [x, 10]), ...added],
  labels: [{ key: 'name', x, y: 0, width: 10, height: 10 }],
});

test('halfway between two steps, moved parts are halfway there and new ones are half seen', () => {
  const { shapes, labels } = blendDrawings(drawingAt(0), drawingAt(40, dot('new', [5, 5])), 0.5);
  expect(shapes).toMatchObject([
    { at: [20, 10] },
    { d: 'M20.00 0.00L20.00 10.00' },
    { at: [5, 5], opacity: 0.5 },
  ]);
  expect(labels[0].x).toBe(20);
});
