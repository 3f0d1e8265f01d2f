import { templateIdOf } from '@/course';
import { openDatabase } from '@/db/database';
import { migrations } from '@/db/migrations';
import { resultOf } from '@/rules/advice/mastery';

import { course } from '../../../test/support/builtCourse';
import { openSqlite } from '../../../test/support/sqlite';
import { answerTo, takeLesson } from '../../../test/support/studying';
import { createStudentPhone } from '../../../test/support/testPhone';

const DAY = 24 * 60 * 60 * 1000;
const { id: templateId, questionIds } = course
  .templates()
  .find((template) => template.questionIds.length === 10);
const [missedId] = questionIds;

let phone, advice, extras, practice;
beforeEach(async () => {
  phone = await createStudentPhone();
  ({ advice, extras, practice } = phone.services);
});

const tasks = async () => (await advice.today()).tasks;
const kinds = async () => (await tasks()).map(({ kind }) => kind);

async function clear(mistakeId) {
  await practice.answerMistake({ sessionId: 's', mistakeId }, answerTo(mistakeId));
  await practice.answerMistake({ sessionId: 's', mistakeId }, answerTo(mistakeId));
}

/** Moves the clock on until a review is due. Gives the days that took, or null after a season. */
async function waitForReview() {
  for (let days = 0; days < 90; days += 1) {
    if ((await extras.reviews()).dueTemplateIds.length > 0) return days;
    phone.time += DAY;
  }
  return null;
}

async function review(correct) {
  const set = await extras.startReview();
  const { questionId } = set.turnAfter([]);
  await extras.answer(answerTo(questionId, correct), set);
  return questionId;
}

async function takeLevelCheck({ correct, skipped }) {
  const check = extras.startLevelCheck();
  let turn = check.turnAfter([]);
  while (turn.questionId) {
    const answer = { ...answerTo(turn.questionId, correct), skipped };
    turn = check.turnAfter([...turn.results, resultOf(answer.question, correct)]);
    await extras.answerLevelCheck(answer, check, { isLast: !turn.questionId });
  }
  return turn.results;
}

describe('fresh numbers', () => {
  beforeEach(() => extras.answer(answerTo(missedId, false)));

  test('a cleared mistake returns as other variants after 3, 7 and 21 days', async () => {
    await clear(missedId);
    const waits = [];
    const askedIds = [];
    while (askedIds.length < 3) {
      waits.push(await waitForReview());
      expect(await kinds()).toContain('review');
      askedIds.push(await review(true));
    }

    expect([...waits, await waitForReview()]).toEqual([3, 7, 21, null]);
    expect(askedIds.map(templateIdOf)).toEqual(Array(3).fill(templateId));
    expect(new Set([missedId, ...askedIds]).size).toBe(4);
    expect(await phone.rows('SELECT xp FROM profile')).toEqual([{ xp: 15 }]);
  });

  test('a missed review is a new mistake, and the waits restart once it is cleared', async () => {
    await clear(missedId);
    await waitForReview();
    await review(true);
    await waitForReview();
    const missedAgainId = await review(false);

    expect(await waitForReview()).toBeNull();
    await clear(missedAgainId);
    expect(await waitForReview()).toBe(3);
  });

  test('one like it is never an open mistake, and there may be none left', async () => {
    const lastId = questionIds.at(-1);
    for (const id of questionIds.slice(1, -1)) await extras.answer(answerTo(id, false));

    expect(await extras.freshVariant(templateId, missedId)).toBe(lastId);
    expect(await extras.freshVariant(templateId, lastId)).toBeNull();
  });

  test('answers that could be remembered do not raise mastery', async () => {
    const before = (await advice.mastery()).overall.mean;
    await clear(missedId);
    expect((await advice.mastery()).overall.mean).toBe(before);
  });
});

describe('the level check', () => {
  test('records unpaid drill attempts in 16 skills, and is not offered again', async () => {
    expect(await kinds()).toEqual(['lesson', 'levelCheck', 'lesson']);
    await takeLevelCheck({ correct: true });

    expect(
      await phone.rows(
        'SELECT context, count(DISTINCT skillId) AS skills FROM attempts GROUP BY 1',
      ),
    ).toEqual([{ context: 'drill', skills: 16 }]);
    expect(await phone.rows('SELECT xp FROM profile')).toEqual([{ xp: 0 }]);
    expect(await kinds()).not.toContain('levelCheck');
    expect(await advice.firstLessons()).toHaveLength(3);
  });

  test('stops after six skips, which open no mistakes and lead to the foundations', async () => {
    expect(await takeLevelCheck({ correct: false, skipped: true })).toHaveLength(6);

    expect(await phone.rows('SELECT 1 FROM attempts UNION SELECT 1 FROM mistakes')).toEqual([]);
    expect((await tasks()).map(({ lessonId }) => lessonId)).toEqual([
      'signed-numbers',
      'order-of-operations',
      'equivalent-fractions',
    ]);
  });
});

test('misses on slope lead back through what it needs, and then to slope again', async () => {
  await takeLesson(phone.services, 'slope', { misses: 6 });
  expect((await tasks()).find(({ leadsTo }) => leadsTo === 'slope').lessonId).toBe(
    'signed-numbers',
  );

  for (const lessonId of course.lesson('slope').needs) await takeLesson(phone.services, lessonId);
  phone.time += 3 * DAY;
  expect((await tasks())[0]).toMatchObject({ lessonId: 'slope', leadsTo: undefined });
});

test('an unfinished lesson leads the card, and is not listed twice', async () => {
  await phone.services.lessons.open('signed-numbers');
  expect(await tasks()).toMatchObject([
    { lessonId: 'signed-numbers', paused: true },
    { kind: 'levelCheck' },
    { lessonId: 'order-of-operations' },
  ]);
});

test('mistakes are listed until some have been practised that day', async () => {
  const { run } = await takeLesson(phone.services, 'signed-numbers', { misses: 4 });
  expect(await kinds()).toContain('mistakes');
  await clear(run.questionIds[0]);
  expect(await kinds()).not.toContain('mistakes');
  phone.time += DAY;
  expect(await kinds()).toContain('mistakes');
});

test('mistakes and reviews whose template has left the pack stay off the card', async () => {
  await phone.rows(`INSERT INTO mistakes VALUES
    ('slope/gone#1', '', 0, 'open', 0, NULL), ('slope/gone#2', '', 0, 'open', 0, NULL),
    ('gone/any#1', '', 0, 'open', 0, NULL),
    ('slope/old#1', '', 2, 'cleared', 2, '2026-12-01T12:00:00.000Z')`);
  expect(await kinds()).toEqual(['lesson', 'levelCheck', 'lesson']);
});

test('a database from before study plans keeps its profile', async () => {
  const sqlite = await openSqlite();
  await sqlite.execAsync(`${migrations[0]}; PRAGMA user_version = 1;
    INSERT INTO profile (id, username, createdAt, language, xp) VALUES ('a', 'ana_22', '', 'en', 70)`);
  await openDatabase(sqlite);

  expect(await sqlite.getAllAsync('SELECT xp, testDate, minutesPerDay FROM profile')).toEqual([
    { xp: 70, testDate: null, minutesPerDay: null },
  ]);
});
