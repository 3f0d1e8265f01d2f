import { z } from 'zod';

import { axis, color, eitherForm, flag, label, listOf, prose, range, step } from '../fields.js';

import * as equations from './equations.js';
import { graphFaults } from './faults.js';
import { layoutGraph } from './layout.js';
import { pointsOf } from './marks.js';
import { layoutScatter, scatterAsGraph } from './scatter.js';

const coordinate = z.union([z.number(), prose], 'a number, or an expression in the sliders');
const place = z.tuple([coordinate, coordinate]);
const dataPlace = z.tuple([z.number(), z.number()]);
const pointLook = { label, color, coordinates: flag, open: flag, highlight: flag, guides: flag };

const slider = z.strictObject({
  name: z.string().regex(/^[a-df-wz]$/, 'one small letter, other than e, x and y'),
  range,
  step,
  start: z.number(),
  label,
});

const sharedFields = {
  x: axis,
  y: axis,
  segments: listOf(
    z.strictObject({ from: place, to: place, label, color, dashed: flag, arrow: flag }),
  ),
  slopeTriangles: listOf(
    z.strictObject({ from: place, to: place, run: label, rise: label, hideValues: flag }),
  ),
  sliders: z.array(slider).min(1).max(3).optional(),
  readouts: listOf(z.strictObject({ label: prose, value: prose })),
  goal: z
    .strictObject({
      prompt: prose,
      found: prose,
      when: z.record(z.string(), z.union([z.number(), range], 'a number or [smallest, largest]')),
    })
    .optional(),
};

const curve = z.strictObject({
  equation: prose,
  domain: range.optional(),
  label,
  color,
  dashed: flag,
});

export const graph = {
  fields: {
    curves: z.array(eitherForm(prose, curve)).max(4).optional(),
    points: listOf(eitherForm(place, z.strictObject({ at: place, ...pointLook }))),
    ...sharedFields,
  },
  faults: graphFaults,
  layout: (figure, options) => layoutGraph(figure, { ...options, equations }),
};

const dataPoint = z.strictObject({ at: dataPlace, residual: flag, ...pointLook });

export const scatter = {
  fields: {
    points: z.array(eitherForm(dataPlace, dataPoint)).min(2),
    fit: label,
    joined: flag,
    ...sharedFields,
  },
  faults(figure, options) {
    if (!figure.fit && pointsOf(figure).some((point) => point.residual)) {
      return ['a residual needs a "fit" to be measured from'];
    }
    return graphFaults(scatterAsGraph(figure, { equations }), options);
  },
  layout: (figure, options) => layoutScatter(figure, { ...options, equations }),
};
