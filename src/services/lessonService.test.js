import { answerTo, takeLesson } from '../../test/support/studying';
import { createStudentPhone } from '../../test/support/testPhone';

const LESSON = 'signed-numbers';
let phone;
let lessons;

const xp = async () => (await phone.services.profile.find()).xp;

beforeEach(async () => {
  phone = await createStudentPhone();
  ({ lessons } = phone.services);
});

test('a perfect lesson pays 30 plus 10 a question, counts the day and earns its badges', async () => {
  const { total, rewards } = await takeLesson(phone.services, LESSON);

  expect(await xp()).toBe(30 + 10 * total);
  expect(rewards.newStreak).toBe(1);
  expect(rewards.badgeIds).toEqual(expect.arrayContaining(['first-lesson', 'perfect-lesson']));
  expect(await lessons.history()).toMatchObject([{ lessonId: LESSON, status: 'done', paused: 0 }]);
});

test('a double tap on Check or Finish counts once', async () => {
  const { run } = await lessons.open(LESSON);
  const check = () => lessons.answer(run, answerTo(run.questionIds[0]));

  await Promise.all([check(), check()]);
  await Promise.allSettled([lessons.finish(run), lessons.finish(run)]);

  expect(await phone.rows('SELECT id FROM attempts')).toHaveLength(1);
  expect(await xp()).toBe(40);
});

test('a wrong answer opens a mistake, and a second check of it pays nothing', async () => {
  const { run } = await lessons.open(LESSON);
  const [questionId] = run.questionIds;

  await lessons.answer(run, answerTo(questionId, false));
  await lessons.answer(run, answerTo(questionId, true));

  expect(await phone.services.practice.openMistakes()).toMatchObject([{ questionId }]);
  expect(await xp()).toBe(0);
});

test('a run resumes after a relaunch with its place, questions and answers', async () => {
  const { run } = await lessons.open(LESSON);
  const moved = { ...run, stepIndex: 2, workedIndex: 3, questionIndex: 1 };
  await lessons.savePlace(moved);
  await lessons.answer(moved, { ...answerTo(run.questionIds[1]), response: '1/2' });

  const resumed = await (await phone.relaunch()).lessons.open(LESSON);

  expect(resumed.run).toEqual(moved);
  expect(resumed.attempts).toMatchObject([{ response: '1/2', correct: true }]);
});

test('a replay pays again, draws fresh variants and stays done', async () => {
  const first = await takeLesson(phone.services, LESSON);
  await lessons.open(LESSON);
  expect(await lessons.history()).toMatchObject([{ status: 'done', paused: 1 }]);

  const second = await takeLesson(phone.services, LESSON);

  expect(second.run.questionIds.filter((id) => first.run.questionIds.includes(id))).toEqual([]);
  expect(second.rewards.badgeIds).toEqual([]);
  expect(await xp()).toBe(60 + 10 * (first.total + second.total));
});

test('a paused lesson whose questions have left the pack draws new ones', async () => {
  const { run } = await lessons.open(LESSON);
  const questionIds = [`${LESSON}/gone#0`, ...run.questionIds];
  await lessons.savePlace({ ...run, questionIds, stepIndex: 2, questionIndex: 3 });

  const reopened = await lessons.open(LESSON);

  expect(reopened.run).toMatchObject({ stepIndex: 2, questionIndex: 0 });
  expect(reopened.run.questionIds).not.toContain(questionIds[0]);
});

test('an answer that fails half way stores none of itself, and can be saved again', async () => {
  const { run } = await lessons.open(LESSON);
  await lessons.answer(run, answerTo(run.questionIds[0]));
  const answer = answerTo(run.questionIds[1]);

  phone.sqlite.failWhen = (sql) => sql.startsWith('UPDATE profile');
  await expect(lessons.answer(run, answer)).rejects.toThrow('disk is full');
  expect(await phone.rows('SELECT id FROM attempts')).toHaveLength(1);

  phone.sqlite.failWhen = () => false;
  await lessons.answer(run, answer);
  expect(await xp()).toBe(20);
});
