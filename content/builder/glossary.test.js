import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openStarter } from '../../src/course/index.js';
import { glossary } from '../glossary.js';
import { messageFaults, sentenceFaults } from '../proofs/wording.js';
import { keyOf } from '../translating/keys.js';
import { termsIn } from './glossary.js';
import { loadLessons } from './lessons.js';
import { courseOf, packSections } from './pack.js';

const CASES = [
  ['You can spend at most $9. Give it in terms of \\(x\\).', ['at most', 'in terms of']],
  ['Both radii exceeded 3 inches.', ['radius', 'exceed', 'inch']],
  ['What is the \\(y\\)-intercept in the \\(xy\\)-plane?', ['y-intercept', 'xy-plane']],
  ['What is the mean of the list?', ['mean']],
  ['What does 5 mean? It means five.', []],
  ['A right triangle is \\(x\\) feet tall.', ['right triangle', 'foot']],
  ['She got 3 right, and moved 2 units right.', []],
  ['A person in summer stands at the foot of an arch in the yard.', []],
  ['Prices range from $2 to $5 for this product.', []],
  ['A sample starts at 80 grams. How much of the sample is left?', []],
  ['A random sample of 80 students was asked.', ['at random', 'sample']],
  ['Find \\(\\sum x\\).', []],
];

for (const [prose, terms] of CASES) {
  test(`the terms in "${prose}"`, () => assert.deepEqual(termsIn(prose), terms));
}

test('each term stands once, and its meaning is worded like a lesson', () => {
  assert.equal(new Set(glossary.map(({ term }) => term)).size, glossary.length);
  for (const { meaning } of glossary) {
    assert.deepEqual([...messageFaults(meaning), ...sentenceFaults(meaning)], []);
  }
});

test('a question offers its terms in the starter, and translated in a pack', async () => {
  const lessons = await loadLessons(['slope']);
  const starter = openStarter(packSections(lessons).sections);
  const questions = starter.lesson('slope').templateIds.flatMap(starter.variants);
  const { id } = questions.find(({ prompt }) => prompt.includes('slope'));
  const slopeIn = (course) => course.glossaryFor(id).find(({ term }) => term === 'slope');

  const english = slopeIn(starter);
  const translations = new Map([
    [keyOf({ english: 'slope', context: 'glossary' }), 'pendiente'],
    [english.meaning, 'Cuánto sube.'],
  ]);
  const spanish = courseOf(lessons, { language: 'es', translations });

  assert.deepEqual(slopeIn(spanish), {
    term: 'slope',
    translation: 'pendiente',
    meaning: 'Cuánto sube.',
  });
  assert.deepEqual(slopeIn(spanish.english), english);
  assert.deepEqual(starter.glossaryFor('gone/gone#1'), []);
});
