import { insertRow, upsertRow } from './insertRow';

/** The most recently opened comes first. */
export const listLessonProgress = (sql) =>
  sql.all(
    `SELECT lessonProgress.*, lessonRuns.id IS NOT NULL AS paused
     FROM lessonProgress LEFT JOIN lessonRuns USING (lessonId) ORDER BY openedAt DESC`,
  );

export async function findRun(sql, lessonId) {
  const row = await sql.first(
    `SELECT lessonRuns.*, stepIndex FROM lessonRuns JOIN lessonProgress USING (lessonId)
     WHERE lessonId = ?`,
    [lessonId],
  );
  return row && { ...row, questionIds: JSON.parse(row.questionIds) };
}

/** A lesson that is done stays done while it is replayed. */
export async function saveRun(tx, run, openedAt) {
  const { lessonId, id, stepIndex, workedIndex, questionIndex } = run;
  const questionIds = JSON.stringify(run.questionIds);
  await upsertRow(tx, 'lessonRuns', { lessonId, id, questionIds, workedIndex, questionIndex });
  await insertRow(
    tx,
    'lessonProgress',
    { lessonId, status: 'inProgress', stepIndex, openedAt },
    'ON CONFLICT DO UPDATE SET stepIndex = excluded.stepIndex, openedAt = excluded.openedAt',
  );
}

export async function completeRun(tx, { lessonId, perfect, completedAt }) {
  await tx.run('DELETE FROM lessonRuns WHERE lessonId = ?', [lessonId]);
  await tx.run(
    `UPDATE lessonProgress
     SET status = 'done', completedAt = coalesce(completedAt, ?), everPerfect = max(everPerfect, ?)
     WHERE lessonId = ?`,
    [completedAt, Number(perfect), lessonId],
  );
}
