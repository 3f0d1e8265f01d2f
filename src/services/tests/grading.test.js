import { localDate } from '@/rules/calendar';
import { secondsLeft } from '@/rules/testSession';

import { createStudentPhone } from '../../../test/support/testPhone';
import {
  MINUTE,
  activeQuestions,
  activeSession,
  answerTest,
  takeTest,
} from '../../../test/support/testTaking';

let phone;
let tests;

beforeEach(async () => {
  phone = await createStudentPhone();
  ({ tests } = phone.services);
});

const column = async (sql) => (await phone.rows(sql)).map((row) => Object.values(row)[0]);

test.each([
  ['miniTest', 1, 10, 12],
  ['miniTest', 1.5, 10, 18],
  ['module', 1, 22, 35],
  ['section', 2, 22, 70],
])(
  'a %s at %d times the time has %i questions in %d minutes',
  async (kind, timeFactor, size, minutes) => {
    const testId = await tests.start({ kind, timeFactor });

    expect(new Set(activeSession(phone).questionIds).size).toBe(size);
    expect(secondsLeft(activeSession(phone))).toBe(60 * minutes);
    await tests.submit();
    expect(await tests.result(testId)).toMatchObject({ kind, timeFactor, total: size });
  },
);

test('right answers pay 5 XP, wrong ones become mistakes, and a mini-test has no range', async () => {
  const testId = await tests.start({ kind: 'miniTest' });
  const questions = await answerTest(phone, { right: 9, wrong: 1 });
  await tests.submit();

  const result = await tests.result(testId);
  expect(result).toMatchObject({ correct: 9, total: 10, range: null });
  expect(result.skills[0].skillId).toBe(questions[9].skillId);
  expect(await column('SELECT xp FROM profile')).toEqual([45]);
  expect(await column('SELECT questionId FROM mistakes')).toEqual([questions[9].id]);
  expect(await column('SELECT DISTINCT context FROM attempts')).toEqual(['miniTest']);
  expect(await column('SELECT badgeId FROM badgeAwards')).toEqual(['first-mini-test']);
});

test('blank and invalid answers are skipped: no attempt, mistake or streak credit', async () => {
  const testId = await tests.start({ kind: 'module' });
  await tests.respond(
    activeQuestions(phone).find(({ type }) => type === 'gridIn'),
    '3/0',
  );
  await tests.submit();

  const { answers, range } = await tests.result(testId);
  expect(answers.map(({ outcome }) => outcome)).toEqual(Array(22).fill('skipped'));
  expect(range).toEqual({ low: 200, high: 280 });
  for (const table of ['attempts', 'mistakes', 'countedDays']) {
    expect(await phone.rows(`SELECT * FROM ${table}`)).toEqual([]);
  }
});

test('answers count on the day they were given, not the day they are graded', async () => {
  const dayAnswered = localDate(phone.time);
  await tests.start({ kind: 'miniTest' });
  await answerTest(phone, { right: 10 });

  phone.time += 3 * 24 * 60 * MINUTE;
  await (await phone.relaunch()).tests.tick();

  expect(await column('SELECT date FROM countedDays')).toEqual([dayAnswered]);
});

test('submit, zero, a relaunch and a study-time write together give one result and pay once', async () => {
  await tests.start({ kind: 'module' });
  await answerTest(phone, { right: 6, wrong: 2 });
  const relaunched = (await phone.relaunch()).tests;
  phone.time += 34 * MINUTE;
  const stopStudying = phone.services.studyClock.start();
  phone.time += MINUTE - 1;

  const submits = [relaunched.submit(), relaunched.submit()];
  phone.time += 1;
  await Promise.all([...submits, relaunched.tick(), stopStudying()]);
  await tests.tick();

  expect(await column('SELECT status FROM testSessions')).toEqual(['submitted']);
  expect(await column('SELECT count(*) FROM attempts')).toEqual([8]);
  expect(await column('SELECT xp FROM profile')).toEqual([30]);
  expect(await column('SELECT sum(seconds) FROM studyLog')).toEqual([60]);
});

describe('a full section', () => {
  test.each([
    [5, 'easier'],
    [19, 'harder'],
  ])(
    'with %i right goes on to the %s module, whose clock waits for the student',
    async (right, mix) => {
      const testId = await takeTest(phone, 'section', { right });
      phone.time += 90 * MINUTE;
      ({ tests } = await phone.relaunch());
      expect(await tests.history()).toMatchObject([{ id: testId, atBreak: true }]);

      await Promise.all([tests.beginSecondModule(testId), tests.beginSecondModule(testId)]);
      expect(secondsLeft(activeSession(phone))).toBe(35 * 60);
      await answerTest(phone, { right: 10 });
      await tests.submit();
      await tests.beginSecondModule(testId);

      const { answers, range, sectionScore } = await tests.result(testId);
      expect(await tests.history()).toMatchObject([
        { kind: 'section', atBreak: false, secondMix: mix, correct: right + 10, total: 44, range },
      ]);
      expect(new Set(answers.map(({ questionId }) => questionId)).size).toBe(44);
      expect(sectionScore).toBeGreaterThan(range.low);
      expect(sectionScore).toBeLessThan(range.high);
      expect(activeSession(phone)).toBeNull();
    },
  );

  test('stopped at the break counts as a module simulation', async () => {
    await tests.stopAtBreak(await takeTest(phone, 'section', { right: 22 }));

    expect(await tests.history()).toMatchObject([
      { kind: 'module', atBreak: false, range: { low: 720, high: 800 } },
    ]);
  });
});
