import { Gzip, strToU8 } from 'fflate';

import { findLastRowId, measureProgress, readRowsAsJson } from '@/db/snapshot';
import { SCHEMA_VERSION, SNAPSHOT_TABLES } from '@/db/snapshotTables';

// Each slice is a few milliseconds' work, so a tap never waits long for the thread or the database.
const ROWS_PER_READ = 250;
const BYTES_PER_SLICE = 16_384;
const GZIP_LEVEL = 3;

const letTapsThrough = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Fixes the moment the snapshot shows: tables that change are read now, and logs are marked. */
async function freezeTables(sql) {
  const tables = [];
  for (const [name, { appendOnly }] of Object.entries(SNAPSHOT_TABLES)) {
    const lastRowId = await findLastRowId(sql, name);
    const readUpTo = appendOnly ? Math.min(lastRowId, ROWS_PER_READ) : lastRowId;
    const json = await readRowsAsJson(sql, name, { after: 0, upTo: readUpTo });
    tables.push({ name, json, readUpTo, lastRowId });
  }
  return { tables, progress: await measureProgress(sql) };
}

async function writeSnapshot(db, tables, write) {
  await write(`{"schemaVersion":${SCHEMA_VERSION},"tables":{`);
  for (const [index, { name, json, readUpTo, lastRowId }] of tables.entries()) {
    await write(`${index > 0 ? ',' : ''}"${name}":[${json}`);
    for (let after = readUpTo; after < lastRowId; after += ROWS_PER_READ) {
      const upTo = Math.min(after + ROWS_PER_READ, lastRowId);
      await write(`,${await db.read((sql) => readRowsAsJson(sql, name, { after, upTo }))}`);
    }
    await write(']');
  }
  await write('}}');
}

/**
 * Fills the outbox with all progress as it stood at the call, however much is studied meanwhile.
 * Resolves to the measure of that progress.
 */
export async function gzipSnapshot(db, outbox, signal) {
  const compressed = [];
  const gzip = new Gzip({ level: GZIP_LEVEL, mtime: 0 }, (chunk) => compressed.push(chunk));

  async function compress(bytes, isLast) {
    await letTapsThrough();
    if (signal.aborted) throw new Error('The upload was stopped.');
    gzip.push(bytes, isLast);
    for (const chunk of compressed.splice(0)) await outbox.append(chunk);
  }

  await outbox.clear();
  const { tables, progress } = await db.read(freezeTables);
  await writeSnapshot(db, tables, async (text) => {
    const bytes = strToU8(text);
    for (let start = 0; start < bytes.length; start += BYTES_PER_SLICE) {
      await compress(bytes.subarray(start, start + BYTES_PER_SLICE));
    }
  });
  await compress(new Uint8Array(), true);
  return progress;
}
