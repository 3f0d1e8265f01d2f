import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { SOURCE_LANGUAGE } from '../../src/course/format.js';
import { loadLessons } from '../builder/lessons.js';
import { courseOf } from '../builder/pack.js';
import { readableCourse } from '../builder/readable.js';

const USAGE =
  'npm run course:export -- --language en --out FILE [--blind] [--lessons a,b] [--variants N]';

const text = { type: 'string' };
const { values } = parseArgs({
  options: { language: text, out: text, lessons: text, variants: text, blind: { type: 'boolean' } },
});
const { data: options, error } = z
  .looseObject({
    language: z.enum([SOURCE_LANGUAGE]).default(SOURCE_LANGUAGE),
    out: z.string(),
    variants: z.coerce.number().int().positive().optional(),
  })
  .safeParse(values);
if (error) {
  console.error(`${z.prettifyError(error)}\n${USAGE}`);
  process.exit(1);
}

const { language, out, blind, variants = Infinity } = options;
const lessons = await loadLessons(options.lessons?.split(','));
const conceptual = lessons
  .flatMap((lesson) => lesson.templates)
  .filter((template) => template.conceptual);
const titlesFile = new URL(`../../src/i18n/locales/${language}/course.json`, import.meta.url);

const readable = readableCourse(courseOf(lessons, { language }), {
  blind,
  titles: JSON.parse(readFileSync(titlesFile, 'utf8')).lessons,
  // No check proves a conceptual template, so every variant of one must be read.
  variantsOf: (templateId) =>
    conceptual.some(({ id }) => id === templateId) ? Infinity : variants,
});

// One record a line: short enough to read through, and easy to search.
const linesOf = (records) => records.map((record) => JSON.stringify(record)).join(',\n');
writeFileSync(
  out,
  `{"lessons": [\n${linesOf(readable.lessons)}\n],\n"questions": [\n${linesOf(readable.questions)}\n]}\n`,
);
console.log(
  `Wrote ${out}. Lessons: ${readable.lessons.length}. Questions: ${readable.questions.length}.`,
);
