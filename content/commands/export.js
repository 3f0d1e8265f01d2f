import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { SOURCE_LANGUAGE } from '../../src/course/format.js';
import { loadLessons } from '../builder/lessons.js';
import { courseOf } from '../builder/pack.js';
import { readableCourse, sampleWordProblems } from '../builder/readable.js';
import { readTranslations, startedLanguages } from '../translating/poFiles.js';

const USAGE =
  'npm run course:export -- --language en --out FILE [--blind] [--lessons a,b] [--variants N] ' +
  '[--sample N] [--seed TEXT]';

const count = z.coerce.number().int().positive().optional();
const text = { type: 'string' };
const { values } = parseArgs({
  options: {
    language: text,
    out: text,
    lessons: text,
    variants: text,
    sample: text,
    seed: text,
    blind: { type: 'boolean' },
  },
});
const { data: options, error } = z
  .looseObject({
    language: z.enum([SOURCE_LANGUAGE, ...startedLanguages()]).default(SOURCE_LANGUAGE),
    out: z.string(),
    variants: count,
    sample: count,
  })
  .safeParse(values);
if (error) {
  console.error(`${z.prettifyError(error)}\n${USAGE}`);
  process.exit(1);
}

const { language, out, blind, sample, seed = language, variants = Infinity } = options;
const lessons = await loadLessons(options.lessons?.split(','));
const conceptual = lessons
  .flatMap((lesson) => lesson.templates)
  .filter((template) => template.conceptual);
const course = courseOf(lessons, { language, translations: readTranslations(language) });
const sampledIds = sample && sampleWordProblems(course, sample, seed);

function variantsOf(templateId) {
  if (sampledIds) return sampledIds.includes(templateId) ? 1 : 0;
  // No check proves a conceptual template, so every variant of one must be read.
  return conceptual.some(({ id }) => id === templateId) ? Infinity : variants;
}

const localeFile = new URL(`../../src/i18n/locales/${language}.json`, import.meta.url);
const titles = JSON.parse(readFileSync(localeFile)).course.lessons;
const readable = readableCourse(course, { blind, titles, variantsOf, seed: sample && seed });

// One record a line: short enough to read through, and easy to search.
const linesOf = (records) => records.map((record) => JSON.stringify(record)).join(',\n');
writeFileSync(
  out,
  `{"lessons": [\n${linesOf(readable.lessons)}\n],\n"questions": [\n${linesOf(readable.questions)}\n]}\n`,
);
console.log(
  `Wrote ${out}. Lessons: ${readable.lessons.length}. Questions: ${readable.questions.length}.`,
);
