import assert from 'node:assert/strict';
import { test } from 'node:test';

import { averageOver, fitAbility } from '../src/rules/abilityModel.js';
import { nextCheckQuestion } from '../src/rules/advice/levelCheck.js';
import { suggestStudy } from '../src/rules/advice/suggestions.js';
import { describeStudent, planToday } from '../src/rules/advice/today.js';
import { pickOne, seededRandom, shuffled } from '../src/rules/random.js';
import { scoreForAbility } from '../src/rules/scoreEstimate.js';
import { sumOf } from '../src/rules/sumOf.js';
import { course } from '../test/support/builtCourse.js';
import { answerAll, followTheCard } from '../test/support/cardFollower.js';
import { answersRight, standardNormal, trueScore } from '../test/support/simulatedStudents.js';

const { skills, lessons } = course.catalogue;
const templates = course.templates();

/** Gives `meanOf(field)` over what `simulate(ability, random)` gives for each student. */
function simulateStudents(count, simulate) {
  const outcomes = Array.from({ length: count }, (_, index) => {
    const random = seededRandom(`student ${index}`);
    return simulate(standardNormal(random), random);
  });
  return (field) => sumOf(outcomes, (outcome) => Number(outcome[field])) / count;
}

/** Takes every lesson whose needs are met, until none is left. Gives the ones never reached. */
function unreachable(waiting) {
  const isWaiting = (id) => waiting.some((lesson) => lesson.id === id);
  const blocked = waiting.filter(({ needs }) => needs.some(isWaiting));
  return blocked.length === waiting.length ? blocked.map(({ id }) => id) : unreachable(blocked);
}

test('the prerequisites have no cycles, and one would be noticed', () => {
  assert.deepEqual(unreachable(lessons), []);

  const [first, ...rest] = lessons;
  assert.ok(unreachable([{ ...first, needs: ['slope'] }, ...rest]).includes(first.id));
});

test('the level check errs at least 5% less than 16 random questions', (context) => {
  const inTests = templates.filter((template) => template.inTests);

  const meanOf = simulateStudents(2000, (ability, random) => {
    const isRight = (question) => answersRight(ability, question, random);
    const errorOf = (results) =>
      Math.abs(averageOver(fitAbility(results).posterior, scoreForAbility) - trueScore(ability));
    const drawn = shuffled(inTests, random).slice(0, 16);
    const atRandom = answerAll((results) => drawn[results.length]?.questionIds[0], isRight);
    const next = (results) => nextCheckQuestion({ templates, skills, results }, random);
    const checked = answerAll(next, isRight);
    assert.ok(checked.length <= 16);
    return { check: errorOf(checked), random: errorOf(atRandom) };
  });

  const [check, random] = ['check', 'random'].map(meanOf);
  context.diagnostic(`Mean error: ${check.toFixed(1)} points, and ${random.toFixed(1)} at random`);
  assert.ok(check <= 0.95 * random);
});

test('after 150 answers, a planted weak skill is in the top three for 80% of students', (context) => {
  const plantable = skills.filter(({ perTest }) => perTest >= 1.5);
  const skillOf = (task) => lessons.find(({ id }) => id === task.lessonId)?.skillId ?? task.skillId;

  const meanOf = simulateStudents(300, (ability, random) => {
    const weakId = pickOne(plantable, random).id;
    const isRight = (question) =>
      answersRight(question.skillId === weakId ? ability - 2 : ability, question, random);
    const facts = followTheCard({ isRight, answerCount: 150, random });
    const suggestions = suggestStudy(describeStudent(facts));
    const isForIt = ({ skillId }) => skillId === weakId;
    assert.equal(suggestions.length, 3);
    return {
      suggested: suggestions.some(isForIt),
      withoutPrerequisites: suggestions.map(skillOf).includes(weakId),
      onTheCard: planToday(facts).tasks.some(isForIt),
    };
  });

  for (const field of ['suggested', 'onTheCard', 'withoutPrerequisites']) {
    context.diagnostic(`${field}: ${(100 * meanOf(field)).toFixed(1)}%`);
  }
  assert.ok(meanOf('suggested') >= 0.8);
});
