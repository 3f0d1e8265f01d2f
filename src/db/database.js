import { createQueue } from '@/utils/queue';
import { createSignal } from '@/utils/signal';

import { migrate } from './migrate';

// With SQLite's usual 2 MB, a long history reads and writes the same index pages over and over.
const MOST_CACHE_KILOBYTES = 32_000;

/**
 * All database work goes through one queue: expo-sqlite lets the statements of overlapping
 * transactions mix on its single connection.
 */
export async function openDatabase(connection) {
  const commits = createSignal();
  const statements = {
    exec: (sql) => connection.execAsync(sql),
    run: (sql, values = []) => connection.runAsync(sql, values),
    all: (sql, values = []) => connection.getAllAsync(sql, values),
    first: (sql, values = []) => connection.getFirstAsync(sql, values),
  };

  const enqueue = createQueue();

  async function transact(work) {
    const followUps = [];
    let result;
    await statements.exec('BEGIN IMMEDIATE');
    try {
      result = await work({ ...statements, afterCommit: (task) => followUps.push(task) });
      await statements.exec('COMMIT');
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await statements.exec('ROLLBACK').catch(() => {});
      throw error;
    }
    followUps.forEach((task) => task());
    commits.emit();
    return result;
  }

  const db = {
    read: (work) => enqueue(() => work(statements)),
    /** Runs `work` as one transaction. */
    write: (work) => enqueue(() => transact(work)),
    onCommit: commits.subscribe,
  };
  await statements.exec(`PRAGMA cache_size = -${MOST_CACHE_KILOBYTES}; PRAGMA temp_store = MEMORY`);
  await migrate(db);
  return db;
}
