import { upsertRow } from './insertRow';

export const findMistake = (sql, questionId) =>
  sql.first('SELECT * FROM mistakes WHERE questionId = ?', [questionId]);

export const saveMistake = (tx, mistake) => upsertRow(tx, 'mistakes', mistake);

/** The half-cleared ones come first, then the oldest. */
export const listOpenMistakes = (sql) =>
  sql.all(
    `SELECT questionId, resolvedCorrectCount, timesPractised FROM mistakes WHERE status = 'open'
     ORDER BY resolvedCorrectCount DESC, firstMissedAt`,
  );
