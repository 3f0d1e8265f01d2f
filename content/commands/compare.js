import { readFileSync } from 'node:fs';

import { lessonIdOf } from '../../src/course/format.js';
import { compareAnswers } from '../builder/compare.js';
import { findLessons, loadLesson } from '../builder/lessons.js';
import { courseOf } from '../builder/pack.js';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('npm run course:compare -- ANSWERS.json…');
  process.exit(1);
}

function describe({ id, question, answer, note, outcome }) {
  if (outcome === 'unknown') return `${id} is not in the course`;
  const lines = [`${id} ${outcome}: answered ${answer}, key ${question.answer}`];
  if (note) lines.push(`note: ${note}`);
  if (outcome === 'differs') {
    lines.push(
      ...question.prompt.split('\n'),
      ...question.options.map((option) => `${option.id}) ${option.text}`),
    );
  }
  return lines.join('\n  ');
}

const answers = Object.assign({}, ...files.map((file) => JSON.parse(readFileSync(file, 'utf8'))));
const lessonIds = Object.keys(answers).map(lessonIdOf);
const lessons = await Promise.all(
  findLessons()
    .filter(({ id }) => lessonIds.includes(id))
    .map(loadLesson),
);
const results = compareAnswers(courseOf(lessons), answers);
const agreeing = results.filter(({ outcome }) => outcome === 'agrees').length;

for (const result of results) {
  if (result.outcome !== 'agrees' || result.note) console.log(describe(result));
}
console.log(`${agreeing} of ${results.length} answers agree with the key.`);
process.exitCode = agreeing === results.length ? 0 : 1;
