import { newStudentFacts } from '../../../test/support/cardFollower';
import { forecast, moduleDates } from './pace';
import { planToday } from './today';

const today = '2027-01-04';
const dates = { today, startedOn: today, lastModuleOn: null, testDate: '2027-03-13' };
const work = { ...dates, lessonsNeeded: 100, lessonMinutes: 6 };
const planFor = (changes) => planToday({ ...newStudentFacts(today), ...changes });

test.each([
  ['every second week, then weekly', {}, ['01-18', '02-01', '02-15', '02-22', '03-01', '03-08']],
  ['once before a test next week', { testDate: '2027-01-10' }, ['01-07']],
  ['today when overdue', { testDate: '2027-01-10', lastModuleOn: '2026-11-01' }, ['01-04']],
  ['not straight after another', { testDate: '2027-01-10', lastModuleOn: today }, []],
  ['never in the last two days', { testDate: '2027-01-06' }, []],
])('a module simulation is scheduled %s', (_name, changes, days) => {
  expect(moduleDates({ ...dates, ...changes })).toEqual(days.map((day) => `2027-${day}`));
});

test('the forecast admits what will not fit, and the minutes it asks for are enough', () => {
  const tight = forecast({ ...work, minutesPerDay: 10 });
  expect(tight).toMatchObject({ daysLeft: 68, lessonsThatFit: 62, minutesToFitAll: 20 });
  expect(forecast({ ...work, minutesPerDay: tight.minutesToFitAll }).lessonsThatFit).toBe(100);
});

test.each([null, '2027-01-03'])('there is no forecast for the date %s', (testDate) => {
  expect(forecast({ ...work, testDate })).toBeNull();
});

test.each([
  [null, 50, [false, false, false]],
  [20, 0, [false, false, true]],
  [20, 12, [false, true, true]],
  [20, 20, [true, true, true]],
])('with a goal of %s and %s minutes done, the extras are %j', (goal, minutesToday, extras) => {
  const { tasks } = planFor({ minutesPerDay: goal, minutesToday });
  expect(tasks.map(({ isExtra }) => isExtra)).toEqual(extras);
});

test('a module that is due leads the card, however short the goal', () => {
  const { tasks } = planFor({ ...dates, startedOn: '2026-12-01', minutesPerDay: 10 });
  expect(tasks[0]).toEqual({ kind: 'module', minutes: 35, isExtra: false });
});
