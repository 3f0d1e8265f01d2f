import { openSqlite } from '../../test/support/sqlite';
import { openDatabase } from './database';
import { DERIVED_TABLES, DEVICE_ONLY_TABLES, SNAPSHOT_TABLES } from './snapshotTables';
import { listTables } from './wipe';

let db;
beforeAll(async () => {
  db = await openDatabase(await openSqlite());
});

test('every table is in the snapshot, derived or device-only', async () => {
  const declared = [...Object.keys(SNAPSHOT_TABLES), ...DERIVED_TABLES, ...DEVICE_ONLY_TABLES];
  expect(declared.sort()).toEqual((await db.read(listTables)).sort());
});

test.each(Object.entries(SNAPSHOT_TABLES))(
  'every column of %s is in the snapshot or device-only, and may be null as it may in SQL',
  async (table, { columns, deviceOnly = [] }) => {
    const stored = await db.read((sql) => sql.all(`PRAGMA table_info(${table})`));
    const inSql = stored
      .filter(({ name }) => !deviceOnly.includes(name))
      .map(({ name, notnull, pk }) => [name, !notnull && !pk]);
    const declared = Object.entries(columns).map(([name, kind]) => [name, kind.endsWith('?')]);
    expect(Object.fromEntries(declared)).toEqual(Object.fromEntries(inSql));
  },
);
