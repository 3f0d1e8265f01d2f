import { secondsLeft } from '@/rules/testSession';

import { createStudentPhone } from '../../../test/support/testPhone';
import {
  MINUTE,
  activeQuestions,
  activeSession,
  answerTest,
} from '../../../test/support/testTaking';

let phone;
let tests;
let testId;

beforeEach(async () => {
  phone = await createStudentPhone();
  ({ tests } = phone.services);
  testId = await tests.start({ kind: 'module' });
});

const minutesLeft = () => secondsLeft(activeSession(phone)) / 60;

async function wait(ms) {
  phone.time += ms;
  await phone.services.tests.tick();
}

test('a relaunch resumes with every answer, flag and cross-out, the place and the right time', async () => {
  const choice = activeQuestions(phone).findLast(({ type }) => type !== 'gridIn');
  await answerTest(phone, { right: 2, wrong: 1 });
  await tests.toggleFlag(choice.id);
  await tests.toggleCrossOut(choice.id, choice.options[0].id);
  await tests.goTo(7);
  const { items } = activeSession(phone);

  phone.time += 10 * MINUTE;
  await phone.relaunch();

  expect(activeSession(phone)).toMatchObject({ items, flagged: [choice.id], position: 7 });
  expect(items.flatMap(({ crossedOut }) => crossedOut)).toEqual([choice.options[0].id]);
  expect(minutesLeft()).toBe(25);
});

test('nothing is recorded, paid or listed until the test ends', async () => {
  await answerTest(phone, { right: 5, wrong: 5 });

  expect(await phone.rows('SELECT xp FROM profile')).toEqual([{ xp: 0 }]);
  expect(await phone.rows('SELECT * FROM attempts')).toEqual([]);
  expect(await tests.history()).toEqual([]);
});

test('starting another test opens the one under way', async () => {
  expect(await tests.start({ kind: 'miniTest' })).toBe(testId);
  expect(await phone.rows('SELECT kind FROM testSessions')).toEqual([{ kind: 'module' }]);
});

test('an option is never both picked and crossed out', async () => {
  const index = activeQuestions(phone).findIndex(({ type }) => type !== 'gridIn');
  const question = activeQuestions(phone)[index];
  const [{ id }] = question.options;

  await tests.respond(question, [id]);
  await tests.toggleCrossOut(question.id, id);
  expect(activeSession(phone).items[index]).toMatchObject({ response: [], answeredAt: null });

  await tests.respond(question, [id]);
  expect(activeSession(phone).items[index]).toMatchObject({ response: [id], crossedOut: [] });
});

test('when the wall clock jumps 40 minutes between two ticks, it expires and is graded once', async () => {
  await answerTest(phone, { right: 3 });

  await wait(40 * MINUTE);
  await wait(1000);

  expect(await phone.rows('SELECT status, rawCorrect FROM testSessions')).toEqual([
    { status: 'expired', rawCorrect: 3 },
  ]);
  expect(await phone.rows('SELECT xp FROM profile')).toEqual([{ xp: 15 }]);
});

test('an answer that comes after zero does not count', async () => {
  phone.time += 35 * MINUTE;
  await answerTest(phone, { right: 1 });

  expect(await tests.result(testId)).toMatchObject({ ranOutOfTime: true, correct: 0 });
});

test('a clock set back gives no time, and the countdown runs on, also after a relaunch', async () => {
  await wait(10 * MINUTE);
  await wait(-60 * MINUTE);
  expect(minutesLeft()).toBe(25);
  await wait(5 * MINUTE);
  expect(minutesLeft()).toBe(20);

  phone.time -= 60 * MINUTE;
  await phone.relaunch();
  await wait(2 * MINUTE);
  expect(minutesLeft()).toBe(18);
});

test('time goes to the question on screen, and not while the phone sleeps', async () => {
  const stopReading = tests.startReading();
  await wait(3000);
  await tests.goTo(1);
  await wait(2000);
  await wait(10 * MINUTE);
  stopReading();
  await wait(1000);
  await tests.submit();

  const { answers, pacing } = await tests.result(testId);
  expect(answers.slice(0, 3).map(({ seconds }) => seconds)).toEqual([3, 2, 0]);
  expect(pacing).toMatchObject({ usedSeconds: 606, evenSeconds: 95 });
});

test('a failed save or submit is shown, and a retry loses nothing', async () => {
  phone.sqlite.failWhen = (sql) => sql.includes('UPDATE testSessions');
  await answerTest(phone, { right: 4 });
  expect(tests.store.getState().saveFailed).toBe(true);

  phone.sqlite.failWhen = (sql) => sql.includes('UPDATE profile');
  await tests.submit();
  expect(await phone.rows('SELECT status FROM testSessions')).toEqual([{ status: 'active' }]);
  expect(await phone.rows('SELECT * FROM attempts')).toEqual([]);

  phone.sqlite.failWhen = () => false;
  await tests.submit();
  expect(await tests.result(testId)).toMatchObject({ correct: 4 });
  expect(tests.store.getState()).toEqual({ session: null, saveFailed: false });
});

test('a discarded test leaves no result', async () => {
  await tests.discard();
  await wait(40 * MINUTE);

  expect(await phone.rows('SELECT * FROM testSessions')).toEqual([]);
});

test('the course stays under an active test, and a result outlives the course', async () => {
  await answerTest(phone, { right: 9, wrong: 4 });
  await expect(phone.services.packs.remove('en')).rejects.toMatchObject({ code: 'testActive' });
  await tests.submit();
  const result = await tests.result(testId);

  await phone.services.packs.remove('en');

  expect(await tests.result(testId)).toEqual({ ...result, correct: 9 });
});
