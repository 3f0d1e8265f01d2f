import { CodedError } from '@/utils/CodedError';

import { migrations } from './migrations';

export async function migrate(db) {
  const { user_version: applied } = await db.read((sql) => sql.first('PRAGMA user_version'));
  if (applied > migrations.length) throw new CodedError('newerDatabase');
  if (applied === migrations.length) return;

  await db.write(async (tx) => {
    for (const migration of migrations.slice(applied)) await tx.exec(migration);
    await tx.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
