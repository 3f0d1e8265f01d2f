import { z } from 'zod';

import * as field from '../fields.js';

import { layoutNumberLine } from './layout.js';
import { partsOf } from './marks.js';
import { axisOf } from './numbers.js';

const { color, flag, label, listOf } = field;
const end = z.number().optional();
const tick = z.strictObject({ at: z.number(), label: field.prose });

const fields = {
  range: field.range,
  step: field.step,
  denominator: z.int().min(2).optional(),
  numbered: listOf(z.number()),
  ticks: listOf(tick),
  title: label,
  points: listOf(
    field.eitherForm(z.number(), z.strictObject({ at: z.number(), label, open: flag, color })),
  ),
  jumps: listOf(
    z
      .strictObject({ from: z.number(), to: z.number(), label, color })
      .refine(({ from, to }) => from !== to, 'a jump must end somewhere else'),
  ),
  intervals: listOf(
    z
      .strictObject({ from: end, to: end, openFrom: flag, openTo: flag, label, color })
      .refine(({ from = -Infinity, to = Infinity }) => from < to, '"from" must be less than "to"'),
  ),
  secondLine: z.strictObject({ ticks: z.array(tick).min(2), title: label }).optional(),
};

function faults(figure) {
  const { points, jumps, intervals } = partsOf(figure);
  const placed = [...points, ...(figure.ticks ?? []), ...(figure.secondLine?.ticks ?? [])];
  const values = [
    ...placed.map((part) => part.at),
    ...[...jumps, ...intervals].flatMap(({ from, to }) => [from, to]),
  ];
  return [
    ...field.stepFaults('the line', axisOf(figure)),
    ...field.outsideFaults('the value', values, figure.range),
  ];
}

export const numberLine = { fields, faults, layout: layoutNumberLine };
