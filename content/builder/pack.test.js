import assert from 'node:assert/strict';
import { test } from 'node:test';

import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  MAX_ENTRY_BYTES,
  MAX_PACK_BYTES,
  openPack,
  openStarter,
} from '../../src/course/openPack.js';
import { rightResponse } from '../../src/rules/questionTypes.js';
import { gridIn, math, money, slip, t, verbatim } from '../kit/index.js';
import * as source from '../lessons/algebra/signed-numbers.js';
import { compareAnswers } from './compare.js';
import { draftLesson, findLessons, loadLessons } from './lessons.js';
import { courseOf, packSections } from './pack.js';
import { readableCourse } from './readable.js';
import { zipSections } from './sections.js';

const IDS = ['signed-numbers', 'slope'];
const lessons = await loadLessons(IDS);
const course = courseOf(lessons);

function onlyQuestion(prompt, options) {
  const template = gridIn('cost', {
    difficulty: 1,
    build: () => ({
      prompt,
      answer: 2,
      wrong: [[3, slip.oneSideOnly]],
      hints: [t`Start from ${1500}.`],
      steps: [],
    }),
  });
  const [entry] = findLessons(['slope']);
  const oneLesson = courseOf([draftLesson(entry, { ...source, templates: [template] })], options);
  const [question] = oneLesson.variants('slope/cost');
  return { ...question, english: oneLesson.english.question(question.id) };
}

function packWith(change) {
  const { sections } = packSections(lessons);
  change(sections);
  return zipSections(sections);
}

test('the same sources give the same bytes, and other sources another version', async () => {
  const again = packSections(await loadLessons(IDS));
  assert.deepEqual(zipSections(again.sections), zipSections(packSections(lessons).sections));
  assert.notEqual(packSections(lessons.slice(1)).version, again.version);
});

test('every listed question can be read, and no other', () => {
  assert.deepEqual(
    course.catalogue.lessons.map(({ id }) => id),
    IDS,
  );
  for (const { id, questionIds } of course.templates()) {
    assert.deepEqual(questionIds.map(course.question), course.variants(id));
    assert.equal(new Set(questionIds).size, questionIds.length);
  }
  for (const id of [`${course.templates()[0].id}#gone`, 'slope/gone#1', 'gone/gone#1', '']) {
    assert.equal(course.question(id), undefined);
  }
});

test('the starter lists every lesson and holds only its own', () => {
  const { sections } = packSections(lessons, { onlyIds: ['signed-numbers'] });
  const starter = openStarter(JSON.parse(JSON.stringify(sections)));
  assert.deepEqual(starter.catalogue, course.catalogue);
  assert.deepEqual(IDS.map(starter.hasLesson), [true, false]);
  assert.deepEqual(starter.lesson('signed-numbers'), course.lesson('signed-numbers'));
});

test('a lesson opens without touching another', () => {
  const sections = unzipSync(zipSections(packSections(lessons).sections));
  const partlyDamaged = openPack(zipSync({ ...sections, 'lessons/slope.zip': strToU8('?') }));
  assert.deepEqual(partlyDamaged.lesson('signed-numbers'), course.lesson('signed-numbers'));
  assert.throws(() => partlyDamaged.lesson('slope'), { code: 'damaged' });
});

test('a pack that is damaged, newer or too large is refused by name', () => {
  const whole = zipSections(packSections(lessons).sections);
  const refusals = [
    ['damaged', new Uint8Array()],
    ['damaged', whole.slice(0, whole.length / 2)],
    ['damaged', zipSync({ 'notes.txt': strToU8('hello') })],
    ['newerFormat', packWith((sections) => (sections['course.zip']['manifest.json'].format += 1))],
    ['tooLarge', new Uint8Array(MAX_PACK_BYTES + 1)],
    [
      'tooLarge',
      packWith(
        (sections) => (sections['course.zip']['catalogue.json'] = ' '.repeat(MAX_ENTRY_BYTES)),
      ),
    ],
  ];
  for (const [code, bytes] of refusals) assert.throws(() => openPack(bytes), { code });
});

test('a translation keeps ids, groups with thin spaces, and falls back to English', () => {
  const prompt = t`Pay ${money(1200)} for ${math`2500x`}.`;
  const translations = new Map([['Pay {money} for {math}.', 'Für {math} zahle {money}.']]);
  const german = onlyQuestion(prompt, { language: 'de', translations });
  assert.equal(german.prompt, 'Für \\(2\\,500x\\) zahle $1\u202f200.');
  assert.deepEqual(german.hints, ['Start from 1\u202f500.']);
  assert.equal(german.english.prompt, 'Pay $1,200 for \\(2{,}500x\\).');
  assert.equal(german.id, onlyQuestion(prompt).id);
});

test('something to type keeps its comma in every language', () => {
  const prompt = t`Type ${verbatim('1,870')} for ${money(1870)}.`;
  const german = onlyQuestion(prompt, { language: 'de', translations: new Map() });
  assert.equal(german.prompt, 'Type 1,870 for $1\u202f870.');
});

test('an id changes with the mathematics and not with the words', () => {
  const { id } = onlyQuestion(t`Solve \(2x = 4\).`);
  assert.equal(onlyQuestion(t`Find the solution of \(2x = 4\).`).id, id);
  assert.notEqual(onlyQuestion(t`Solve \(3x = 6\).`).id, id);
});

test('the blind export holds nothing that tells the answer', () => {
  const options = { titles: {}, variantsOf: () => 2 };
  const telling = /"(answer|whyWrong|traps|hints|solutionSteps|worked)"/;
  const blind = readableCourse(course, { ...options, blind: true });
  assert.equal(blind.questions.length, 2 * course.templates().length);
  assert.doesNotMatch(JSON.stringify(blind), telling);
  assert.match(JSON.stringify(readableCourse(course, options)), telling);
});

test('blind answers are graded against the keys', () => {
  const questions = course.templates().map(({ id }) => course.variants(id)[0]);
  const outcomesOf = (answerTo) => {
    const answers = Object.fromEntries(
      questions.map((question) => [question.id, answerTo(question)]),
    );
    return new Set(compareAnswers(course, answers).map(({ outcome }) => outcome));
  };
  assert.deepEqual(outcomesOf(rightResponse), new Set(['agrees']));
  assert.deepEqual(
    outcomesOf(() => ({ answer: '999', note: 'unclear' })),
    new Set(['differs']),
  );
  assert.equal(compareAnswers(course, { 'slope/gone#1': 'a' })[0].outcome, 'unknown');
});
