import { shiftDate } from '../calendar';
import { assessMastery, weakSkillIds } from './mastery';

const today = '2027-06-01';

/** Answers from marks such as '++-', newest first. */
function answers(marks, { daysAgo = 0, lessonId = 'slope', ...fields } = {}) {
  return [...marks].map((mark) => ({
    questionId: `${lessonId}/any#1`,
    skillId: 'A2',
    type: 'gridIn',
    difficulty: 2,
    correct: mark === '+',
    date: shiftDate(today, -daysAgo),
    ...fields,
  }));
}
const skillAfter = (...lists) => assessMastery(lists.flat(), today).ofSkill('A2');

test.each([
  ['', {}, 'unknown'],
  ['+++', {}, 'unknown'],
  ['++++++++', { daysAgo: 200 }, 'unknown'],
  ['+-+-+-', { difficulty: 1 }, 'needsWork'],
  ['+-+-+-', {}, 'growing'],
  ['-+-+-+', { difficulty: 3 }, 'solid'],
  ['++++', { difficulty: 3 }, 'strong'],
])('%j with %j is rated %s', (marks, fields, rating) => {
  expect(skillAfter(answers(marks, fields)).rating).toBe(rating);
});

test('recent answers outweigh old ones', () => {
  const improved = skillAfter(answers('++++++'), answers('------', { daysAgo: 90 }));
  const slipped = skillAfter(answers('------'), answers('++++++', { daysAgo: 90 }));
  expect([improved.rating, slipped.rating]).toEqual(['solid', 'needsWork']);
});

test('a clock set back gives no answer extra weight', () => {
  expect(skillAfter(answers('+-+', { daysAgo: -400 }))).toEqual(skillAfter(answers('+-+')));
});

test('lessons of one skill are rated apart', () => {
  const known = [...answers('------'), ...answers('++++++', { lessonId: 'linear-models' })];
  const { ofLesson } = assessMastery(known, today);
  const ratings = ['slope', 'linear-models', 'function-notation'].map(
    (id) => ofLesson({ id, skillId: 'A2' }).rating,
  );
  expect(ratings).toEqual(['needsWork', 'solid', 'unknown']);
});

test('a skill is called weak only on enough answers, the weakest first', () => {
  const marks = { A1: '+-+-', A2: '----', A3: '-', A4: '++++' };
  const known = Object.entries(marks).flatMap(([skillId, own]) => answers(own, { skillId }));
  const skills = Object.keys(marks).map((id) => ({ id }));
  expect(weakSkillIds(skills, assessMastery(known, today))).toEqual(['A2', 'A1']);
});
