import { openDatabase } from '@/db/database';
import { replaceProgress } from '@/db/snapshot';
import { SCHEMA_VERSION } from '@/db/snapshotTables';

import { openSqlite } from '../../../test/support/sqlite';
import { checkedTables } from './checkSnapshot';

// As it will be after the next release's migration.
jest.mock('@/db/migrations', () => ({
  migrations: [...jest.requireActual('@/db/migrations').migrations, 'SELECT 1'],
}));

const profile = {
  id: 'a',
  username: 'ana_22',
  createdAt: '2027-01-04T15:00:00.000Z',
  language: 'en',
};
const tables = { profile: [profile] };

test("an older app's backup restores, with defaults for what it lacks", async () => {
  const db = await openDatabase(await openSqlite());
  const checked = checkedTables({ schemaVersion: SCHEMA_VERSION - 1, tables });
  await db.write((tx) => replaceProgress(tx, checked));
  expect(await db.read((sql) => sql.all('SELECT * FROM profile'))).toMatchObject([
    { ...profile, xp: 0 },
  ]);
});

test.each([[{ schemaVersion: SCHEMA_VERSION, tables }], [null], ['<html>']])(
  '%j is damaged',
  (snapshot) => {
    expect(checkedTables(snapshot)).toBeNull();
  },
);
