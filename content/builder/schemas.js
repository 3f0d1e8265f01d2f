import { z } from 'zod';

import { isNumeric } from '../kit/numbers.js';
import { Formula, isPrintable } from '../kit/values.js';

const isText = (value) => [value].flat().every((part) => isPrintable(part) || isNumeric(part));
const oneOrMany = (schema) => z.union([schema, z.array(schema)]);

const text = z.custom(isText, 'expected t`…`, math`…`, a number, or a list of them');
const formulas = z.custom(
  (value) => [value].flat().every((part) => part instanceof Formula),
  'expected math`…`, or a list of them',
);
const code = z.custom((value) => typeof value === 'function', 'expected a function');
const figure = z.looseObject({ kind: z.string() });
const option = z.custom(
  (value) => isText(value) || value?.kind,
  'expected text, a number or a figure',
);
const mistakes = z.array(z.tuple([option, text], 'expected [wrong answer, t`why it is wrong`]'));
const premises = { where: oneOrMany(z.looseObject({})).optional(), given: formulas.optional() };

const draftWith = (fields) =>
  z.strictObject({
    prompt: text,
    figure: figure.nullish(),
    hints: z.array(text),
    steps: z.array(text),
    ...premises,
    ...fields,
  });

/** What `build` returns, for each type of question. */
export const draftSchemas = {
  mcq: draftWith({ answer: option, wrong: mistakes.min(3) }),
  numericChoice: draftWith({ answer: text, wrong: mistakes.min(3) }),
  gridIn: draftWith({ answer: text, wrong: mistakes.min(1) }),
  multiSelect: draftWith({ answer: z.array(option).min(1).max(4), wrong: mistakes.min(1).max(4) }),
  orderSteps: draftWith({ answer: z.array(text).min(3).max(5) }),
  matchPairs: draftWith({
    answer: z
      .array(z.tuple([option, option]))
      .min(3)
      .max(4),
  }),
};

const template = z.strictObject({
  type: z.enum(Object.keys(draftSchemas)),
  name: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a name like "find-the-slope"'),
  difficulty: z.literal([1, 2, 3]),
  story: z.boolean().optional(),
  conceptual: z.boolean().optional(),
  comparesForm: z.boolean().optional(),
  build: code,
  check: code.optional(),
});

const workedStep = z.strictObject({
  caption: text,
  math: formulas.optional(),
  figure: figure.nullish(),
  calculator: z.looseObject({}).optional(),
});

/** What a lesson file exports. */
export const lessonSchema = z.strictObject({
  needs: z.array(z.string()),
  story: z.strictObject({ text, picture: figure }),
  worked: z.strictObject({ steps: z.array(workedStep), ...premises }),
  review: z.strictObject({ points: z.array(text), trap: text }),
  templates: z.array(template),
});

export function requireShape(schema, data) {
  const { error } = schema.safeParse(data);
  if (!error) return data;
  const issues = error.issues.map(({ path, message }) =>
    `${z.core.toDotPath(path)} ${message}`.trim(),
  );
  throw new Error(issues.join('; '));
}
