import { typeset } from '../../typeset/typeset';
import { figureFaults } from '../checkFigure';
import { createMeasure } from '../measure';

import { angleTex, coordinatesTex } from './exactValues';

const measure = createMeasure(typeset);
const faultsOf = (fields) =>
  figureFaults({ kind: 'unitCircle', description: 'A figure.', ...fields }, { measure });
const goal = (when) => ({ prompt: 'Find it.', found: 'Found.', when });

test.each([
  [0, '0'],
  [180, '\\pi'],
  [360, '2\\pi'],
  [150, '\\frac{5\\pi}{6}'],
  [-45, '-\\frac{\\pi}{4}'],
])('%d° is %s radians', (degrees, tex) => {
  expect(angleTex(degrees, 'radians')).toBe(tex);
});

test.each([
  [270, ['0', '-1']],
  [120, ['-\\frac{1}{2}', '\\frac{\\sqrt{3}}{2}']],
  [15, ['0.97', '0.26']],
])('the point at %d° is %j', (degrees, coordinates) => {
  expect(coordinatesTex(degrees)).toEqual(coordinates);
});

test.each(['degrees', 'radians'])('every stop of the slider can be labelled in %s', (unit) => {
  expect(faultsOf({ angle: 30, unit, point: true, triangle: true, slider: true })).toEqual([]);
});

test.each([
  ['is labelled', { angle: 30, angleLabel: '\\(\\frac{\\pi}{3}\\)' }],
  ['needs a slider', { angle: 30, goal: goal(90) }],
  ['never stops at 100°', { angle: 30, slider: true, goal: goal([90, 100]) }],
  ['already met', { angle: 30, slider: true, goal: goal(30) }],
])('finds the fault: %s', (words, fields) => {
  expect(faultsOf(fields)).toEqual([expect.stringContaining(words)]);
});
