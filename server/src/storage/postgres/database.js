import { DataSource } from 'typeorm';
import { Account, Session, Snapshot } from './entities.js';
import { CreateBackupTables1799280000000 } from './migrations/1799280000000-CreateBackupTables.js';
import { AddSnapshotProgress1799360000000 } from './migrations/1799360000000-AddSnapshotProgress.js';

const MIGRATION_LOCK = 1;

export const databaseOptions = (url) => ({
  type: 'postgres',
  url,
  connectTimeoutMS: 10_000,
  installExtensions: false,
  entities: [Account, Session, Snapshot],
  migrations: [CreateBackupTables1799280000000, AddSnapshotProgress1799360000000],
});

/** Connects and migrates. The lock makes instances that start together take turns. */
export async function openDatabase(options) {
  const database = await new DataSource(options).initialize().catch((error) => {
    throw new Error(
      `The database at DATABASE_URL cannot be opened: ${error.message || error.code}`,
    );
  });
  await database.transaction(async (lockHolder) => {
    await lockHolder.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await database.runMigrations();
  });
  return database;
}
