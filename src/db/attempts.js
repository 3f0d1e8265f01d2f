import { insertNewRow } from './insertRow';

const RECENT_LIMIT = 400;

/** Resolves to false when an attempt with this id is already stored. */
export function insertAttempt(tx, attempt) {
  return insertNewRow(tx, 'attempts', {
    ...attempt,
    response: JSON.stringify(attempt.response),
    correct: Number(attempt.correct),
  });
}

export async function listSessionAttempts(sql, sessionId) {
  const rows = await sql.all('SELECT * FROM attempts WHERE sessionId = ? ORDER BY rowid', [
    sessionId,
  ]);
  return rows.map((row) => ({
    ...row,
    response: JSON.parse(row.response),
    correct: Boolean(row.correct),
  }));
}

/** Newest first. */
export async function listRecentQuestionIds(sql, skillId) {
  const rows = await sql.all(
    'SELECT questionId FROM attempts WHERE skillId = ? ORDER BY at DESC, rowid DESC LIMIT ?',
    [skillId, RECENT_LIMIT],
  );
  return rows.map((row) => row.questionId);
}

export async function countAnswersOn(sql, date) {
  const row = await sql.first('SELECT count(*) AS count FROM attempts WHERE date = ?', [date]);
  return row.count;
}

export const listSkillTotals = (sql) =>
  sql.all(
    `SELECT skillId, sum(answered) AS answered, sum(correct) AS correct
     FROM answerTotals GROUP BY skillId`,
  );
