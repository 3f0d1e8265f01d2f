import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { templateIdOf } from '../src/course/format.js';
import { seededRandom } from '../src/rules/random.js';
import { assembleTest } from '../src/rules/testAssembly.js';
import { MIXES } from '../src/rules/testMixes.js';
import { course } from '../test/support/builtCourse.js';
import { generatedBank } from '../test/support/generatedBank.js';
import { skills } from './outline.js';

const BANKS = { 'a generated bank': generatedBank('bank'), 'the course': course.templates() };

// The least and most of: easy, medium, hard, algebra, advanced, data, geometry, grid-in.
const WANTED = {
  first: { size: 22, least: [6, 10, 6, 7, 8, 3, 3, 5], most: [6, 10, 6, 7, 8, 4, 4, 6] },
  easier: { size: 22, least: [14, 6, 2, 9, 6, 4, 3, 5], most: [14, 6, 2, 9, 6, 4, 3, 6] },
  harder: { size: 22, least: [2, 6, 14, 8, 6, 4, 4, 5], most: [2, 6, 14, 8, 6, 4, 4, 6] },
  mini: { size: 10, least: [2, 4, 2, 3, 3, 1, 1, 2], most: [3, 5, 3, 4, 4, 2, 2, 3] },
};

const count = (list, matches) => list.filter(matches).length;
const seeds = (length) => Array.from({ length }, (_, seed) => seed);

/** Gives `assemble(mix, seed, history)`, whose questions each carry their template's fields. */
function assemblerFor(templates) {
  const byId = new Map(templates.map((template) => [template.id, template]));
  return (mix, seed, { seen = new Set(), taken } = {}) =>
    assembleTest({
      mix: MIXES[mix],
      templates,
      skills,
      seen,
      taken,
      random: seededRandom(seed),
    }).map((questionId) => ({ ...byId.get(templateIdOf(questionId)), questionId }));
}

function assertMeets(questions, { size, least, most }) {
  const counts = [
    ...[1, 2, 3].map((level) => count(questions, ({ difficulty }) => difficulty === level)),
    ...[...'ABCD'].map((domain) => count(questions, ({ skillId }) => skillId[0] === domain)),
    count(questions, ({ type }) => type === 'gridIn'),
  ];
  const levels = questions.map(({ difficulty }) => difficulty);

  assert.ok(
    counts.every((found, at) => found >= least[at] && found <= most[at]),
    `The mix is ${counts}`,
  );
  assert.equal(new Set(questions.map(({ id }) => id)).size, size);
  assert.ok(questions.every(({ inTests }) => inTests));
  assert.deepEqual(levels, levels.toSorted());
}

function sitSection(assemble, secondMix, seed, seen) {
  const taken = new Set();
  for (const mix of ['first', secondMix]) {
    const questions = assemble(mix, [seed, mix], { seen, taken });
    assertMeets(questions, WANTED[mix]);
    for (const { questionId } of questions) {
      seen.add(questionId);
      taken.add(questionId);
    }
  }
  assert.equal(new Set([...taken].map(templateIdOf)).size, 44);
}

for (const [name, templates] of Object.entries(BANKS)) {
  describe(`tests assembled from ${name}`, () => {
    const assemble = assemblerFor(templates);

    for (const [mix, wanted] of Object.entries(WANTED)) {
      test(`meet the ${mix} mix over 1,000 seeds`, () => {
        for (const seed of seeds(1000)) assertMeets(assemble(mix, seed), wanted);
      });
    }

    for (const secondMix of ['easier', 'harder']) {
      test(`repeat no question in eight sections with ${secondMix} second modules`, () => {
        for (const student of seeds(20)) {
          const seen = new Set();
          for (const section of seeds(8)) sitSection(assemble, secondMix, [student, section], seen);
          assert.equal(seen.size, 8 * 44);
        }
      });
    }

    test('ask each skill, and stories, about as often as the real test', () => {
      const questions = seeds(400).flatMap((seed) => assemble('first', seed));
      const per44 = (matches) => (44 * count(questions, matches)) / questions.length;

      for (const { id, perTest } of skills) {
        const found = per44(({ skillId }) => skillId === id);
        assert.ok(Math.abs(found - perTest) <= 0.1 + 0.2 * perTest, `${id}: ${found} in 44`);
      }
      const stories = per44(({ story }) => story);
      assert.ok(stories > 11 && stories < 15.4, `${stories} stories in 44`);
    });

    test('pass over a seen template for an unseen one of the same sort', () => {
      const twins = templates.map((template) => ({
        ...template,
        id: `seen-${template.id}`,
        questionIds: [1, 2].map((variant) => `seen-${template.id}#${variant}`),
      }));
      const seen = new Set(twins.map(({ questionIds }) => questionIds[0]));
      const assembleWithTwins = assemblerFor([...twins, ...templates]);
      const questions = seeds(50).flatMap((seed) => assembleWithTwins('first', seed, { seen }));

      // A rare skill can still run out of unseen templates at the level that the mix needs.
      assert.ok(count(questions, ({ id }) => id.startsWith('seen-')) < 0.01 * questions.length);
    });
  });
}

test('five templates still fill a module, evenly and with no question twice', () => {
  const usable = generatedBank('small').filter((one) => one.inTests && one.questionIds.length > 5);
  const templates = usable.slice(0, 5);

  const questions = assemblerFor(templates)('first', 1);

  assert.equal(new Set(questions.map(({ questionId }) => questionId)).size, 22);
  const uses = templates.map((template) => count(questions, ({ id }) => id === template.id));
  assert.deepEqual(uses.toSorted(), [4, 4, 4, 5, 5]);
});
