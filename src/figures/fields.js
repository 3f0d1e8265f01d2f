import { z } from 'zod';

import { INKS } from './palette.js';

const MOST_STEPS = 50;

/** A field with a short and a long form. Unlike a union, it reports on the form that was used. */
export const eitherForm = (short, long) =>
  z.unknown().superRefine((value, context) => {
    const isLong = typeof value === 'object' && !Array.isArray(value);
    (isLong ? long : short)
      .safeParse(value)
      .error?.issues.forEach((each) => context.addIssue(each));
  });

export const prose = z.string().trim().min(1);
export const label = prose.optional();
export const flag = z.boolean().optional();
export const color = z.enum(Object.keys(INKS)).optional();
export const step = z.number().positive().optional();
export const listOf = (item) => z.array(item).optional();

export const range = z
  .tuple([z.number(), z.number()])
  .refine(([min, max]) => min < max, 'write [smallest, largest]');

export const axis = eitherForm(
  range,
  z.strictObject({ range: range.optional(), step, title: label, name: label }),
).optional();

export const markers = listOf(z.strictObject({ at: z.number(), label: prose, color }));

export const stepFaults = (name, { range: [min, max], step: size }) =>
  (max - min) / size > MOST_STEPS
    ? [`${name} has over ${MOST_STEPS} steps; use a larger step`]
    : [];

export const outsideFaults = (what, values, [min, max]) =>
  values
    .filter((value) => value < min - 1e-9 || value > max + 1e-9)
    .map((value) => `${what} ${value} is outside the range ${min} to ${max}`);
