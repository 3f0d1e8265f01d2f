import { sampleQuestions } from '../../test/support/sampleQuestions.js';
import {
  emptyResponse,
  gradeResponse,
  questionTypes,
  reshuffleOptions,
  rightResponse,
} from './questionTypes.js';
import { seededRandom } from './random.js';

describe.each(Object.keys(questionTypes))('%s', (type) => {
  const question = sampleQuestions[type];

  test('starts empty', () => {
    expect(gradeResponse(question, emptyResponse(question))).toEqual({ verdict: 'empty' });
  });

  test('keeps its options and its right answer through a reshuffle', () => {
    const reshuffled = reshuffleOptions(question, seededRandom(type));
    expect(new Set(reshuffled.options)).toEqual(new Set(question.options));
    expect(gradeResponse(reshuffled, rightResponse(question))).toEqual({ verdict: 'correct' });
  });
});

test.each([
  ['mcq', ['a'], { verdict: 'wrong' }],
  ['mcq', ['a', 'b'], { verdict: 'wrong' }],
  ['multiSelect', ['c', 'b'], { verdict: 'correct' }],
  ['multiSelect', ['b'], { verdict: 'wrong' }],
  ['multiSelect', ['a', 'b', 'c'], { verdict: 'wrong' }],
  ['gridIn', '3/0', { verdict: 'invalid', code: 'zeroDenominator' }],
  ['orderSteps', ['c', 'a'], { verdict: 'invalid', code: 'unplacedSteps' }],
  ['orderSteps', ['a', 'c', 'b'], { verdict: 'wrong' }],
  ['matchPairs', ['r2', null, 'r1'], { verdict: 'invalid', code: 'unmatchedRows' }],
  ['matchPairs', ['r2', 'r1', 'r3'], { verdict: 'wrong' }],
])('%s answered %j gives %j', (type, response, grade) => {
  expect(gradeResponse(sampleQuestions[type], response)).toEqual(grade);
});

test.each(['orderSteps', 'matchPairs'])('a reshuffled %s is never already solved', (type) => {
  for (let seed = 0; seed < 60; seed += 1) {
    const { options, answer } = reshuffleOptions(sampleQuestions[type], seededRandom(seed));
    const movable = options.filter((option) => option.side !== 'left');
    expect(movable.map((option) => option.id)).not.toEqual(answer);
  }
});
