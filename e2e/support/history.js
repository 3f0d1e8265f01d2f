import { expect } from '@playwright/test';

import { course } from '../../test/support/builtCourse.js';

const ANSWERS_PER_DAY = 60;

/** Fills the database with past drills over the whole course, a quarter of them wrong. */
export async function seedHistory(student, attemptCount) {
  const questions = course
    .templates()
    .flatMap(({ questionIds, skillId, type, difficulty }) =>
      questionIds.map((id) => [id, skillId, type, difficulty]),
    );

  await student.sql('CREATE TABLE bank (n INTEGER PRIMARY KEY, id, skillId, type, difficulty)');
  await student.sql(
    `INSERT INTO bank SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3
     FROM json_each(?)`,
    [JSON.stringify(questions)],
  );
  await student.sql(`
    WITH RECURSIVE past(i) AS (SELECT ${attemptCount} UNION ALL SELECT i - 1 FROM past WHERE i > 1),
    timed AS (SELECT i, julianday('now') - 1 - i / ${ANSWERS_PER_DAY}.0 AS moment FROM past)
    INSERT INTO attempts
      (id, questionId, skillId, type, difficulty, context, sessionId, response, correct,
       secondsSpent, at, date)
    SELECT lower(hex(randomblob(18))), bank.id, skillId, type, difficulty, 'drill',
      'drill-' || (i / 10), '["a"]', (i * 7919) % 101 > 24, 20 + i % 70,
      strftime('%Y-%m-%dT%H:%M:%fZ', moment), date(moment)
    FROM timed JOIN bank ON n = (i * 104729) % ${questions.length}`);
  await student.sql('DROP TABLE bank');
  await student.sql(`
    INSERT INTO mistakes
      (questionId, firstMissedAt, resolvedCorrectCount, status, timesPractised, lastClearedAt)
    SELECT questionId, min(at), iif(min(rowid) % 5, 2, 0), iif(min(rowid) % 5, 'cleared', 'open'),
      2, iif(min(rowid) % 5, max(at), NULL)
    FROM attempts WHERE NOT correct GROUP BY questionId`);
  await student.sql('INSERT INTO countedDays SELECT DISTINCT date FROM attempts');
  await student.sql('INSERT INTO studyLog SELECT date, sum(secondsSpent) FROM attempts GROUP BY 1');
  await student.sql('UPDATE profile SET xp = ?', [attemptCount * 3]);

  await student.launch();
  await expect(student.text('Hi, ana_22')).toBeVisible();
}
