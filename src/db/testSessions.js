import { insertRow } from './insertRow';

const JSON_COLUMNS = ['questionIds', 'flagged', 'items', 'timesMs'];

function convertJson(record, convert) {
  const converted = JSON_COLUMNS.map((column) => [column, convert(record[column])]);
  return { ...record, ...Object.fromEntries(converted) };
}
const toRow = (session) => convertJson(session, JSON.stringify);
const fromRow = (row) => row && convertJson(row, JSON.parse);

export const insertSession = (tx, session) => insertRow(tx, 'testSessions', toRow(session));

/** Resolves to false, and changes nothing, once the session has been graded or removed. */
export async function updateActiveSession(tx, session) {
  const { id, ...columns } = toRow(session);
  const assignments = Object.keys(columns).map((column) => `${column} = ?`);
  const { changes } = await tx.run(
    `UPDATE testSessions SET ${assignments} WHERE id = ? AND status = 'active'`,
    [...Object.values(columns), id],
  );
  return changes > 0;
}

export const deleteActiveSession = (tx) =>
  tx.run("DELETE FROM testSessions WHERE status = 'active'");

/** Makes a first module stand alone, unless its second has begun. */
export const detachFirstModule = (tx, id) =>
  tx.run(
    `UPDATE testSessions SET sectionId = NULL
     WHERE id = ? AND (SELECT count(*) FROM testSessions WHERE sectionId = ?) = 1`,
    [id, id],
  );

export async function findActiveSession(sql) {
  return fromRow(await sql.first("SELECT * FROM testSessions WHERE status = 'active'"));
}

export async function listGradedSessions(sql, testId) {
  const rows = await sql.all(
    "SELECT * FROM testSessions WHERE coalesce(sectionId, id) = ? AND status != 'active'",
    [testId],
  );
  return rows.map(fromRow);
}

/** Newest first, without their questions. */
export const listSessionHeadlines = (sql) =>
  sql.all(
    `SELECT id, kind, sectionId, mix, timeFactor, startedAt, status,
       rawCorrect, rangeLow, rangeHigh, sectionScore
     FROM testSessions WHERE status != 'active' ORDER BY startedAt DESC, rowid DESC`,
  );

/** A question left blank in a test has no attempt, but it has been seen. */
export async function listSeenQuestionIds(sql) {
  const { ids } = await sql.first(`SELECT json_group_array(questionId) AS ids FROM (
    SELECT DISTINCT questionId FROM attempts
    UNION ALL SELECT DISTINCT value FROM testSessions, json_each(questionIds))`);
  return JSON.parse(ids);
}
