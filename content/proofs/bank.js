import { isOneOfFour } from '../builder/options.js';
import { hasFigure, questionsOf } from '../builder/pack.js';
import { outline, testSkills } from '../outline.js';
import { optionLengths } from './options.js';
import { formulasIn, messagesIn } from './walk.js';

const FIGURE_LEEWAY = 20;

const count = (name, value, least = 0, most = Infinity) => ({ name, value, least, most, unit: '' });

function share(name, items, isCounted, least, most = 100) {
  const value = (100 * items.filter(isCounted).length) / Math.max(1, items.length);
  return { name, value, least, most, unit: '%' };
}

function sizeRows(lessons, templates) {
  const inTests = templates.filter((template) => template.inTests);
  const coversLevels = ({ id }) =>
    [1, 2, 3].every((level) =>
      inTests.some(({ skillId, difficulty }) => skillId === id && difficulty === level),
    );
  return [
    count('lessons', lessons.length, outline.length),
    count('templates', templates.length, 650),
    count('questions', templates.flatMap(questionsOf).length, 5000),
    count(
      'hard test-format templates',
      inTests.filter(({ difficulty }) => difficulty === 3).length,
      180,
    ),
    count(
      'skills tested at all three levels',
      testSkills.filter(coversLevels).length,
      testSkills.length,
    ),
    ...['multiSelect', 'orderSteps', 'matchPairs'].map((type) =>
      count(`${type} templates`, templates.filter((template) => template.type === type).length, 35),
    ),
    share('conceptual templates', templates, (template) => template.conceptual, 0, 9.9),
  ];
}

function mixRows(templates) {
  const questions = templates
    .filter((template) => template.inTests)
    .flatMap((template) =>
      questionsOf(template).map((question) => ({ ...question, story: template.story })),
    );
  const figuresIn = ({ id, figurePercent }) =>
    share(
      `  in ${id}`,
      questions.filter(({ skillId }) => skillId === id),
      hasFigure,
      Math.max(0, figurePercent - FIGURE_LEEWAY),
      Math.min(100, figurePercent + FIGURE_LEEWAY),
    );
  return [
    share('test-format grid-ins', questions, ({ type }) => type === 'gridIn', 20, 32),
    share('test-format stories', questions, ({ story }) => story, 24, 38),
    share('test-format with a figure', questions, hasFigure, 22),
    ...testSkills.map(figuresIn),
  ];
}

/** Guessing by position or by length must do little better than chance, which is 25%. */
export function biasRows(questions) {
  const choices = questions.filter(isOneOfFour);
  const lengths = choices.map(optionLengths);
  return [
    ...[...'abcd'].map((id) =>
      share(`key in position ${id}`, choices, ({ answer }) => answer[0] === id, 18, 32),
    ),
    share('key is the longest', lengths, ({ key, others }) => key > Math.max(...others), 0, 30),
    share('key is the shortest', lengths, ({ key, others }) => key < Math.min(...others), 0, 30),
  ];
}

function textRows(lessons) {
  const messages = [...new Set(messagesIn(lessons))];
  const definitions = formulasIn(lessons).filter(({ formula }) =>
    formula.marks.includes('definition'),
  );
  return [
    count('unproved definitions', new Set(definitions.map(({ formula }) => formula.tex)).size),
    count('messages to translate', messages.length),
    count('words to translate', messages.join(' ').split(' ').length),
  ];
}

export const isMet = ({ value, least, most }) => value >= least && value <= most;

/** The bank's counts and shares, each with the range that a complete course must be in. */
export function bankRows(lessons) {
  const templates = lessons.flatMap((lesson) => lesson.templates);
  return [
    ...sizeRows(lessons, templates),
    ...mixRows(templates),
    ...biasRows(templates.flatMap(questionsOf)),
    ...textRows(lessons),
  ];
}
