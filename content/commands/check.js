import { explain, findLessons, loadLesson } from '../builder/lessons.js';
import { isOneOfFour } from '../builder/options.js';
import { hasFigure, questionsOf } from '../builder/pack.js';
import { outline } from '../outline.js';
import { bankRows, isMet } from '../proofs/bank.js';
import { lessonFaults } from '../proofs/index.js';
import { cycleFaults } from '../proofs/shape.js';

function templateLine(template) {
  const { name, type, difficulty, story, conceptual } = template;
  const questions = questionsOf(template);
  const keys = questions.map(({ answer }) => answer[0]).sort();
  const notes = [
    `${questions.length} variants`,
    isOneOfFour(template) && `keys ${keys.join('')}`,
    story && 'story',
    questions.some(hasFigure) && 'figure',
    conceptual && 'conceptual',
  ];
  return `  ${difficulty} ${type.padEnd(14)}${name.padEnd(32)} ${notes.filter(Boolean).join(', ')}`;
}

function bankLine(row) {
  const { name, value, least, most, unit } = row;
  const target = most === Infinity ? `at least ${least}` : `${least} to ${most}${unit}`;
  const hasTarget = least > 0 || most < Infinity;
  const verdict = hasTarget ? `  ${isMet(row) ? 'met   ' : 'missed'}  ${target}` : '';
  return `${name.padEnd(36)}${`${Number(value.toFixed(1))}${unit}`.padStart(7)}${verdict}`;
}

const ids = process.argv.slice(2);
const lessons = [];
const faults = [];

for (const entry of findLessons(ids)) {
  try {
    const lesson = await loadLesson(entry);
    lessons.push(lesson);
    faults.push(...lessonFaults(lesson));
  } catch (error) {
    faults.push(`${entry.id} does not build: ${explain(error)}`);
  }
}
faults.push(...cycleFaults(lessons));

if (ids.length > 0) {
  for (const { id, templates } of lessons)
    console.log([id, ...templates.map(templateLine)].join('\n'));
} else {
  const rows = bankRows(lessons);
  console.log(rows.map(bankLine).join('\n'));
  const missed = lessons.length === outline.length ? rows.filter((row) => !isMet(row)) : [];
  faults.push(...missed.map(({ name }) => `the bank misses its target: ${name.trim()}`));
}

console.log(
  ['', ...faults, faults.length === 0 ? 'Every proof passed.' : `Faults: ${faults.length}`].join(
    '\n',
  ),
);
process.exitCode = faults.length === 0 ? 0 : 1;
