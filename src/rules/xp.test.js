import { levelAt, levelProgress, xpForAnswer } from './xp';

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [299, 2],
  [300, 3],
  [4499, 9],
  [4500, 10],
])('%i XP is level %i', (xp, level) => {
  expect(levelAt(xp)).toBe(level);
});

test('the level bar measures from the start of the level', () => {
  expect(levelProgress(150)).toEqual({ level: 2, xpToNext: 150, share: 0.25 });
});

test.each([
  ['lesson', 10],
  ['miniTest', 5],
  ['module', 5],
  ['drill', 0],
  ['mistakes', 0],
])('a right %s answer pays %i and a wrong one nothing', (context, xp) => {
  expect(xpForAnswer({ context, correct: true })).toBe(xp);
  expect(xpForAnswer({ context, correct: false })).toBe(0);
});
