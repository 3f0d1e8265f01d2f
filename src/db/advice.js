import { insertNewRow } from './insertRow';

// Older answers would weigh next to nothing.
const ANSWERS_PER_SKILL = 100;
// Right answers on this many different days pass every review.
const DATES_PER_TEMPLATE = 35;
const TEMPLATE_ID = "substr(questionId, 1, instr(questionId, '#') - 1)";

export const insertSkip = (tx, skip) => insertNewRow(tx, 'skippedQuestions', skip);

export const saveStudyPlan = (tx, { testDate, minutesPerDay }) =>
  tx.run('UPDATE profile SET testDate = ?, minutesPerDay = ?', [testDate, minutesPerDay]);

export const markLevelChecked = (tx, at) => tx.run('UPDATE profile SET levelCheckedAt = ?', [at]);

/**
 * Each skill's latest answers, and every skip, newest first. Answers in mistakes mode are left out,
 * because they can be remembered. One JSON value crosses from SQLite much faster than many rows.
 */
export async function listEvidence(sql) {
  const { json } = await sql.first(
    `SELECT json_group_array(json_object('questionId', questionId, 'skillId', skillId, 'type', type,
       'difficulty', difficulty, 'date', date, 'correct', correct, 'skipped', skipped,
       'secondsSpent', secondsSpent)) AS json
     FROM (
       SELECT questionId, attempts.skillId, type, difficulty, date, correct, 0 AS skipped,
         secondsSpent, at, attempts.rowid AS place
       FROM (SELECT DISTINCT skillId FROM answerTotals) AS met
       JOIN attempts ON attempts.rowid IN (
         SELECT rowid FROM attempts WHERE skillId = met.skillId AND context != 'mistakes'
         ORDER BY at DESC, rowid DESC LIMIT ?)
       UNION ALL
       SELECT questionId, skillId, type, difficulty, date, 0, 1, 0, at, 0 FROM skippedQuestions
       ORDER BY at DESC, place DESC)`,
    [ANSWERS_PER_SKILL],
  );
  return JSON.parse(json);
}

/** The templates whose mistakes are all cleared, with the dates of right answers to them since. */
export async function listClearedTemplates(sql) {
  const { json } = await sql.first(
    `SELECT json_group_array(json_object('templateId', templateId, 'clearedAt', clearedAt,
       'rightDates', json((SELECT json_group_array(date) FROM (
         SELECT DISTINCT date FROM attempts
         WHERE ${TEMPLATE_ID} = templateId AND correct AND context != 'mistakes'
           AND date > date(clearedAt)
         ORDER BY date LIMIT ?))))) AS json
     FROM (SELECT ${TEMPLATE_ID} AS templateId, max(lastClearedAt) AS clearedAt FROM mistakes
       GROUP BY templateId HAVING total(status = 'open') = 0 AND clearedAt IS NOT NULL)`,
    [DATES_PER_TEMPLATE],
  );
  return JSON.parse(json);
}

/** The template id of each open mistake. */
export async function listOpenMistakeTemplates(sql) {
  const { json } = await sql.first(
    `SELECT json_group_array(${TEMPLATE_ID}) AS json FROM mistakes WHERE status = 'open'`,
  );
  return JSON.parse(json);
}

export const readDayFacts = (sql, date) =>
  sql.first(
    `SELECT
       (SELECT total(seconds) FROM studyLog WHERE date = day) AS seconds,
       EXISTS (SELECT 1 FROM attempts WHERE date = day AND context = 'mistakes') AS practisedMistakes,
       (SELECT max(finishedAt) FROM finishedDrills) AS lastDrillAt,
       (SELECT max(startedAt) FROM testSessions WHERE kind = 'module') AS lastModuleAt
     FROM (SELECT ? AS day)`,
    [date],
  );

/** Those of these questions that are not open mistakes, each with when it was last answered. */
export const listSpareVariants = (sql, questionIds) =>
  sql.all(
    `SELECT value AS id, (SELECT max(rowid) FROM attempts WHERE questionId = value) AS lastMet
     FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM mistakes WHERE questionId = value AND status = 'open')
     ORDER BY lastMet`,
    [JSON.stringify(questionIds)],
  );
