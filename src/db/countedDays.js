import { insertNewRow } from './insertRow';

/** Resolves to false when the date had already counted. */
export const countDay = (tx, date) => insertNewRow(tx, 'countedDays', { date });

export async function listCountedDates(sql) {
  const rows = await sql.all('SELECT date FROM countedDays');
  return rows.map((row) => row.date);
}
