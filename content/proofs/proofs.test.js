import assert from 'node:assert/strict';
import { test } from 'node:test';

import { draftLesson, findLessons } from '../builder/lessons.js';
import { questionsOf } from '../builder/pack.js';
import {
  ask,
  asWritten,
  definition,
  equivalent,
  frac,
  holds,
  math,
  move,
  slip,
  t,
  untrue,
  valueOf,
} from '../kit/index.js';
import * as soundLesson from '../lessons/algebra/signed-numbers.js';
import { bankRows, biasRows, isMet } from './bank.js';
import { lessonFaults, templateFaults } from './index.js';
import { cycleFaults } from './shape.js';

const [foundation, slope] = findLessons(['signed-numbers', 'slope']);
const why = slip.oneSideOnly;
const wrong = (...options) => options.map((option) => [option, why]);

const soundDraft = {
  prompt: [math`2x + 3 = 17`, ask.solution],
  answer: 7,
  wrong: wrong(10, 14, 28),
  hints: [move.subtract(3)],
  steps: [math`2x = 14`, math`x = \frac{14}{2} = 7`],
};
const withStep = (step) => ({ steps: [step, ...soundDraft.steps] });

function templateWith(draft, design) {
  const { wrong: mistakes, ...rest } = { ...soundDraft, ...draft };
  const isArrangement = ['orderSteps', 'matchPairs'].includes(design?.type);
  const template = {
    type: 'numericChoice',
    name: 'sample',
    difficulty: 1,
    build: () => (isArrangement ? rest : { ...rest, wrong: mistakes }),
    check: (x, { equations }) => holds(equations, { x }),
    ...design,
  };
  return draftLesson(slope, { ...soundLesson, templates: [template] }).templates[0];
}

function faultsOf(find) {
  try {
    return find().join('\n');
  } catch (error) {
    return error.message;
  }
}

const gridIn = { type: 'gridIn' };
const conceptual = { type: 'mcq', conceptual: true, check: undefined };
const doubling = { type: 'mcq', check: (option) => equivalent(option, '2x') };
const ordering = (check) => ({ type: 'orderSteps', check: (items) => check(items.map(valueOf)) });
const matching = {
  type: 'matchPairs',
  check: (left, right) => valueOf(left) ** 2 === valueOf(right) ** 2,
};
const numberLine = { kind: 'numberLine', description: t`A number line.`, range: [0, 5] };

const SOUND = [
  ['a solved equation', {}],
  ['the same as a grid-in', {}, gridIn],
  ['an identity', withStep(math`2(a + b) = 2a + 2b`)],
  ['a declared value', { ...withStep(math`k + x = 9`), where: { k: 2, x: 7 } }],
  ['two declared roots', { ...withStep(math`n = \pm 3`), where: { n: [3, -3] } }],
  ['a rearranged premise', { ...withStep(math`n < -2`), given: math`-3n > 6` }],
  ['a function of a premise', { ...withStep(math`f(2) = 5`), given: math`f(n) = n^2 + 1` }],
  ['a number being tried', withStep(t`Try \(x = 2\): \(2x + 3 = 7\).`.where({ x: 2 }))],
  ['a marked falsehood', withStep(untrue`3 = 5`)],
  ['a definition', withStep(definition`y = mx + b`)],
  ['deliberate untidiness', withStep(asWritten`1x = x^1`)],
];
for (const [name, draft, design] of SOUND) {
  test(`passes ${name}`, () => assert.deepEqual(templateFaults(templateWith(draft, design)), []));
}

const BROKEN_TEMPLATES = [
  [/fails the key/, { answer: 8 }],
  [/passes the wrong option/, {}, { check: () => true }],
  [/instead of true or false/, {}, { check: () => 7 }],
  [/give it a check/, {}, { check: undefined }],
  [/fails the key 8/, { answer: 8 }, gridIn],
  [/also passes 10/, {}, { ...gridIn, check: (x) => x >= 7 }],
  [/also passes 7.1/, {}, { ...gridIn, check: (x) => Math.round(x) === 7 }],
  [/also passes -2/, { prompt: [math`(x - 7)(x + 2) = 0`, ask.solution] }, gridIn],
  [/does not fit the answer field/, { answer: frac(1000, 301) }, gridIn],
  [/grader accepts the trap/, { answer: frac(2, 3), wrong: wrong(0.667) }, gridIn],
  [/fails the right order/, { answer: [2, 1, 3] }, ordering(([a, b, c]) => a < b && b < c)],
  [/passes 2 orders/, { answer: [1, 2, 3] }, ordering(([first]) => first === 1)],
  [/passes the wrong pair/, { answer: [1, -1, 3].map((n) => [n, n]) }, matching],
  [/(fails the|passes the wrong) pair/, { answer: [1, 2, 3].map((n) => [n, 4 - n]) }, matching],
  [
    /equal in value/,
    { answer: math`2x`, wrong: wrong(math`x + 1`, math`1 + x`, math`x`) },
    doubling,
  ],
  [/a wrong answer equalled the right one/, { wrong: wrong(frac(14, 2), 1, 2) }],
  [
    /always much the longest/,
    { answer: t`It is the cost of each mile`, wrong: wrong(t`Fee`, t`Total`, t`Miles`) },
    conceptual,
  ],
  [/wrong\[0\]/, { wrong: [[10], [14, why], [28, why]] }],
  [/17 - 3 = 15\\\) is false/, withStep(math`17 - 3 = 15`)],
  [/2x = 20\\\) is false where x = 7/, { ...withStep(math`2x = 20`), where: { x: 7 } }],
  [/needs a value for k/, withStep(math`k = 2`)],
  [/n > -2\\\) is false/, { ...withStep(math`n > -2`), given: math`-3n > 6` }],
  [/pm 3\\\) is false/, { ...withStep(math`n = \pm 3`), where: { n: 3 } }],
  [/a \+ a = 3a\\\) is false/, withStep([math`a + a`, math`= 3a`])],
  [/2 \+ 2 = 5\\\) is false/, { hints: [t`Use \(2 + 2 = 5\).`] }],
  [/17 \+ 3 = 21\\\) is false/, { wrong: [[10, t`That uses \(17 + 3 = 21\).`], ...wrong(1, 2)] }],
  [/marked untrue, but it is true/, withStep(untrue`2 + 2 = 4`)],
  [/cannot be a definition/, withStep(definition`x = 8`)],
  [/y = 8x\\\) is false/, withStep(definition`y = ${8}x`)],
  [/never arrive at the answer/, { steps: [move.subtract(3), math`2x = 14`] }],
  [/does not typeset/, withStep(math`\nosuchcommand{2}`)],
  [/too wide/, withStep(math`\sqrt{a + b + c + d + e + f + g + h + i + j + k + l}`)],
  [/keep words out of TeX/, withStep(math`\frac{rise}{2}`)],
  [/"0x".*textbook/, withStep(math`${0}x + 2`)],
  [/"\+ -".*textbook/, withStep(math`x + -3`)],
  [/"x \+ 0".*textbook/, { prompt: [math`2x + ${0} = 14`, ask.solution] }],
  [/not reduced/, { wrong: wrong(math`\frac{2}{4}`, 1, 2) }],
  [/"Simply"/, { hints: [t`Simply undo it.`] }],
  [/put math inside/, { hints: [t`Look at x^2.`] }],
  [/"1 miles"/, { hints: [t`You ride ${1} miles.`] }],
  [/takes "an"/, { hints: [t`Take a ${80}% share.`] }],
  [/not a whole sentence/, { hints: [t`Undo it`] }],
  [/expected t`…`/, { hints: ['Undo it.'] }],
  [/hints: 1, but it needs 2/, {}, { difficulty: 3 }],
  [/Unrecognized key: "hint"/, { hint: why }],
  [/outside the range/, { figure: { ...numberLine, points: [9] } }],
  [/must be written t`…`/, { figure: { ...numberLine, title: 'miles' } }],
];
for (const [fault, draft, design] of BROKEN_TEMPLATES) {
  test(`a template fails with ${fault}`, () =>
    assert.match(
      faultsOf(() => templateFaults(templateWith(draft, design))),
      fault,
    ));
}

const { story, worked, review, templates } = soundLesson;
const BROKEN_LESSONS = [
  [/words in the story: 3/, { story: { ...story, text: t`It is cold.` } }],
  [/must be a scene/, { story: { ...story, picture: numberLine } }],
  [/worked steps: 3/, { worked: { steps: worked.steps.slice(0, 3) } }],
  [
    /worked: .* is false/,
    { worked: { steps: [...worked.steps, { caption: why, math: math`1 = 2` }] } },
  ],
  [/review points, with the trap: 2/, { review: { ...review, points: [why] } }],
  [/review\.trap/, { review: { points: review.points } }],
  [/review: .* is false/, { review: { ...review, trap: t`So \(-3 - 5 = 8\).` } }],
  [/templates: 2.*\n.*question types: 2/, { templates: templates.slice(0, 2) }],
  [/the same name/, { templates: [...templates, templates[0]] }],
  [/needs "no-such-lesson"/, { needs: ['no-such-lesson'] }],
  [/lead back to the foundations/, { needs: ['discriminant'] }, slope],
];
for (const [fault, changes, entry = foundation] of BROKEN_LESSONS) {
  test(`a lesson fails with ${fault}`, () =>
    assert.match(
      faultsOf(() => lessonFaults(draftLesson(entry, { ...soundLesson, ...changes }))),
      fault,
    ));
}

test('needs may not go round in a circle', () => {
  const lessons = Object.entries({ a: ['b'], b: ['c'], c: ['b'] }).map(([id, needs]) => ({
    id,
    needs,
  }));
  assert.deepEqual(
    cycleFaults(lessons).map((fault) => fault[0]),
    ['b', 'c'],
  );
});

const missedIn = (rows) => rows.filter((row) => !isMet(row)).map((row) => row.name);

test('a key that is always last and longest is a bias', () => {
  const missed = missedIn(biasRows(questionsOf(templateWith({ answer: 700 }))));
  assert.ok(missed.includes('key in position d') && missed.includes('key is the longest'));
  assert.ok(!missed.includes('key is the shortest'));
});

test('one lesson misses the size of a whole course', () => {
  const missed = missedIn(bankRows([draftLesson(foundation, { ...soundLesson })]));
  assert.deepEqual(missed.slice(0, 3), ['lessons', 'templates', 'questions']);
});
