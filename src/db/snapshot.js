import { DERIVED_TABLES, SNAPSHOT_TABLES } from './snapshotTables';

const ROWS_PER_INSERT = 2000;

export async function findLastRowId(sql, table) {
  const row = await sql.first(`SELECT coalesce(max(rowid), 0) AS id FROM ${table}`);
  return row.id;
}

/** A number that grows with every answer, finished lesson and graded test. */
export async function measureProgress(sql) {
  const row = await sql.first(`SELECT (SELECT coalesce(max(rowid), 0) FROM attempts)
    + (SELECT total(xp) FROM profile)
    + (SELECT count(*) FROM testSessions WHERE status != 'active') AS progress`);
  return row.progress;
}

/** Rows as JSON objects joined by commas. SQLite writes them, off the thread that handles taps. */
export async function readRowsAsJson(sql, table, { after, upTo }) {
  const { columns, where = 'true' } = SNAPSHOT_TABLES[table];
  const fields = Object.keys(columns).map((column) => `'${column}', ${column}`);
  const row = await sql.first(
    `SELECT group_concat(json_object(${fields})) AS json
     FROM (SELECT * FROM ${table} WHERE (${where}) AND rowid > ? AND rowid <= ? ORDER BY rowid)`,
    [after, upTo],
  );
  return row.json ?? '';
}

async function insertRows(tx, table, rows) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    // An older backup lacks the newer columns, which then take their defaults.
    const columns = Object.keys(SNAPSHOT_TABLES[table].columns).filter((name) => name in rows[0]);
    // Without its column names a row is much less text for SQLite to read.
    const lists = rows
      .slice(start, start + ROWS_PER_INSERT)
      .map((row) => columns.map((column) => row[column]));
    const values = columns.map((_column, index) => `value ->> ${index}`);
    await tx.run(`INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each(?)`, [
      JSON.stringify(lists),
    ]);
  }
}

export async function replaceProgress(tx, tables) {
  const names = Object.keys(SNAPSHOT_TABLES);
  for (const table of [...names, ...DERIVED_TABLES]) await tx.run(`DELETE FROM ${table}`);
  for (const table of names) await insertRows(tx, table, tables[table] ?? []);
}

/** What the student compares with a backup. Null before there is a profile. */
export const summarizeProgress = (sql) =>
  sql.first(`SELECT username, xp, lastActiveDate,
    (SELECT count(*) FROM lessonProgress WHERE status = 'done') AS lessonsDone,
    EXISTS (SELECT 1 FROM attempts) OR EXISTS (SELECT 1 FROM lessonProgress)
      OR EXISTS (SELECT 1 FROM testSessions) AS hasProgress
    FROM profile`);
