import { z } from 'zod';

import { prose, range, step } from '../fields.js';
import { label } from '../sketch/fields.js';
import { scaleFaults } from '../sketch/scaleFaults.js';

import { layoutUnitCircle } from './layout.js';
import { goalAngles, sliderOf } from './slider.js';

const flagOr = (schema) => z.union([z.boolean(), schema]).optional();

const fields = {
  angle: z.number().min(-1080).max(1080),
  unit: z.enum(['degrees', 'radians']).optional(),
  angleLabel: flagOr(prose),
  point: flagOr(prose),
  triangle: flagOr(z.strictObject({ x: label, y: label, radius: label }).partial()),
  slider: flagOr(z.strictObject({ range: range.optional(), step })),
  goal: z
    .strictObject({
      prompt: prose,
      found: prose,
      when: z.union([z.number(), z.array(z.number()).min(1)]),
    })
    .optional(),
};

function sliderFaults(figure, options) {
  const {
    range: [min, max],
    step: size,
  } = sliderOf(figure);
  const stops = Array.from(
    { length: Math.floor((max - min) / size) + 1 },
    (_, index) => min + index * size,
  );
  const goals = figure.goal ? goalAngles(figure) : [];
  return [
    ...[figure.angle, ...goals]
      .filter((angle) => !stops.includes(angle))
      .map((angle) => `the slider never stops at ${angle}°`),
    ...(goals.includes(figure.angle) ? ['the goal is already met at the start'] : []),
    ...stops.flatMap((angle) =>
      layoutUnitCircle({ ...figure, angle }, options).faults.map(
        (fault) => `at ${angle}°, ${fault}`,
      ),
    ),
  ];
}

function faults(figure, options) {
  const { angle, angleLabel, slider, goal } = figure;
  if (slider) return sliderFaults(figure, options);
  if (goal) return ['a goal needs a slider'];
  if (typeof angleLabel !== 'string') return [];
  return scaleFaults([{ name: 'the angle', label: angleLabel, kind: 'angle', drawn: angle }]);
}

export const unitCircle = { fields, faults, layout: layoutUnitCircle };
