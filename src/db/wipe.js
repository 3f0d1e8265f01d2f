export async function listTables(sql) {
  const rows = await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return rows.map((row) => row.name);
}

export async function emptyAllTables(tx) {
  for (const table of await listTables(tx)) await tx.run(`DELETE FROM ${table}`);
}

/** Deleted rows stay readable in the file until it is rebuilt. Cannot run in a transaction. */
export const rebuildFile = (sql) => sql.exec('VACUUM');
