import { answersRight, standardNormal, trueScore } from '../../test/support/simulatedStudents.js';
import { fitAbility } from './abilityModel.js';
import { seededRandom, shuffled } from './random.js';
import { estimateModuleScore, estimateSectionScore, secondModuleMix } from './scoreEstimate.js';

const LEVELS = { first: [6, 10, 6], easier: [14, 6, 2], harder: [2, 6, 14] };

const upTo = (last) => Array.from({ length: last + 1 }, (_, index) => index);
const mean = (values) => values.reduce((total, value) => total + value, 0) / values.length;

/** A module with this many right at each level. Every fourth question is a grid-in. */
function moduleWith(mix, rightByLevel) {
  return LEVELS[mix]
    .flatMap((size, level) =>
      upTo(size - 1).map((index) => ({
        difficulty: level + 1,
        correct: index < rightByLevel[level],
      })),
    )
    .map((answer, index) => ({ ...answer, type: index % 4 === 1 ? 'gridIn' : 'mcq' }));
}

function sitSection(ability, random) {
  const sit = (mix) =>
    moduleWith(mix, []).map((question) => ({
      ...question,
      correct: answersRight(ability, question, random),
    }));
  const first = sit('first');
  return [...first, ...sit(secondModuleMix(first))];
}

describe('a module', () => {
  test.each([
    [[0, 0, 0], 200, 280],
    [[6, 10, 6], 720, 800],
    [[3, 5, 3], 460, 540],
    [[6, 0, 0], 300, 380],
    [[0, 0, 6], 350, 430],
  ])('with %j right is %i to %i', (right, low, high) => {
    expect(estimateModuleScore(moduleWith('first', right))).toEqual({ low, high });
  });

  test('is 80 wide, in tens and within 200 to 800 for every possible result', () => {
    const results = upTo(6).flatMap((easy) =>
      upTo(10).flatMap((medium) => upTo(6).map((hard) => [easy, medium, hard])),
    );
    const strays = results
      .map((right) => estimateModuleScore(moduleWith('first', right)))
      .filter(
        ({ low, high }) => !(high - low === 80 && low >= 200 && high <= 800 && low % 10 === 0),
      );

    expect(results).toHaveLength(539);
    expect(strays).toEqual([]);
  });
});

describe('a full section', () => {
  const random = seededRandom('students');
  const students = upTo(1999).map(() => {
    const ability = standardNormal(random);
    const answers = sitSection(ability, random);
    return { answers, truth: trueScore(ability), ...estimateSectionScore(answers) };
  });

  test('is within 35 points of simulated students on average', () => {
    expect(mean(students.map(({ score, truth }) => Math.abs(score - truth)))).toBeLessThanOrEqual(
      35,
    );
  });

  test('has a range that holds the true score for eight or nine students in ten', () => {
    const held = mean(
      students.map(({ low, high, truth }) => Number(low <= truth && truth <= high)),
    );
    expect(held).toBeGreaterThan(0.8);
    expect(held).toBeLessThan(0.9);
    const strays = students.filter(
      ({ low, score, high }) => low < 200 || score < low || high < score || high > 800,
    );
    expect(strays).toEqual([]);
  });

  test('never falls with one more right answer', () => {
    for (const { answers } of students.slice(0, 40)) {
      const climbing = shuffled(answers, random).map((answer) => ({ ...answer, correct: false }));
      let before = estimateSectionScore(climbing);
      for (const answer of climbing) {
        answer.correct = true;
        const after = estimateSectionScore(climbing);
        expect(Object.keys(after).filter((figure) => after[figure] < before[figure])).toEqual([]);
        before = after;
      }
    }
  });

  test('does not reward being sent to the easier module', () => {
    const first = moduleWith('first', [5, 6, 2]);
    const easier = estimateSectionScore([...first, ...moduleWith('easier', [11, 3, 0])]);
    const harder = estimateSectionScore([...first, ...moduleWith('harder', [2, 5, 7])]);
    expect(harder.score - easier.score).toBeGreaterThan(50);
  });

  test('reaches both ends of the scale', () => {
    const blank = [...moduleWith('first', []), ...moduleWith('easier', [])];
    const perfect = [...moduleWith('first', LEVELS.first), ...moduleWith('harder', LEVELS.harder)];
    expect(estimateSectionScore(blank).low).toBe(200);
    expect(estimateSectionScore(perfect).high).toBe(800);
  });

  test.each([
    [[4, 4, 2], 'easier'],
    [[6, 7, 2], 'harder'],
  ])('with %j right in the first module goes on to the %s one', (right, mix) => {
    expect(secondModuleMix(moduleWith('first', right))).toBe(mix);
  });
});

test('ability starts at the prior, and a weight of two counts as two answers', () => {
  const answer = { difficulty: 3, type: 'gridIn', correct: true };

  expect(fitAbility([], { mean: -1, sd: 0.5 })).toMatchObject({
    mean: expect.closeTo(-1),
    sd: expect.closeTo(0.5),
  });
  expect(fitAbility([{ ...answer, weight: 2 }]).mean).toBeCloseTo(
    fitAbility([answer, answer]).mean,
  );
  expect(fitAbility([answer, answer]).mean).toBeGreaterThan(fitAbility([answer]).mean);
});
