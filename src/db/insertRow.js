/** Table and column names come from our own code; values are always bound. */
export function insertRow(tx, table, row, onConflict = '') {
  const columns = Object.keys(row);
  const slots = columns.map(() => '?');
  return tx.run(
    `INSERT INTO ${table} (${columns}) VALUES (${slots}) ${onConflict}`,
    Object.values(row),
  );
}

/** Resolves to false when the row was already there. */
export async function insertNewRow(tx, table, row) {
  const { changes } = await insertRow(tx, table, row, 'ON CONFLICT DO NOTHING');
  return changes > 0;
}

export function upsertRow(tx, table, row) {
  const updates = Object.keys(row).map((column) => `${column} = excluded.${column}`);
  return insertRow(tx, table, row, `ON CONFLICT DO UPDATE SET ${updates}`);
}
