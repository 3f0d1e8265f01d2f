import { upsertRow } from './insertRow';

/** A language with no row is absent. It has at most one ready row and one unfinished row. */
export const listPacks = (sql) => sql.all('SELECT * FROM contentPacks ORDER BY language');

export function savePack(tx, { sha256, language, version, sizeBytes, status, downloadedBytes }) {
  const row = { sha256, language, version, sizeBytes, status, downloadedBytes };
  return upsertRow(tx, 'contentPacks', row);
}

export const deleteAllPacks = (tx) => tx.run('DELETE FROM contentPacks');

export const deletePack = (tx, sha256) =>
  tx.run('DELETE FROM contentPacks WHERE sha256 = ?', [sha256]);

export const deletePacks = (tx, language) =>
  tx.run('DELETE FROM contentPacks WHERE language = ?', [language]);

export const deleteUnfinishedPacks = (tx, language) =>
  tx.run("DELETE FROM contentPacks WHERE language = ? AND status != 'ready'", [language]);

export const isTestActive = async (sql) =>
  Boolean(await sql.first("SELECT 1 AS found FROM testSessions WHERE status = 'active'"));
