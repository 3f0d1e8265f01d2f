import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Snapshot } from './entities.js';

const FOREIGN_KEY_VIOLATION = '23503';

@Injectable()
@Dependencies(DataSource)
export class PostgresSnapshotStore {
  constructor(database) {
    this.snapshots = database.getRepository(Snapshot);
  }

  find(accountId) {
    return this.snapshots.findOneBy({ accountId });
  }

  has(accountId) {
    return this.snapshots.existsBy({ accountId });
  }

  async save(snapshot) {
    try {
      return (await this.upsert(snapshot)) ? 'saved' : await this.whyRefused(snapshot);
    } catch (error) {
      if (error.code === FOREIGN_KEY_VIOLATION) return 'noAccount';
      throw error;
    }
  }

  /** One statement, so PostgreSQL settles races between instances. */
  async upsert({ accountId, revision, uploadId, schemaVersion, gzip, updatedAt }) {
    const written = await this.snapshots.sql`
      INSERT INTO snapshots AS stored
        (account_id, revision, upload_id, schema_version, gzip, updated_at)
      VALUES (${accountId}, ${revision}, ${uploadId}, ${schemaVersion}, ${gzip}, ${updatedAt})
      ON CONFLICT (account_id) DO UPDATE SET
        revision = excluded.revision,
        upload_id = excluded.upload_id,
        schema_version = excluded.schema_version,
        gzip = excluded.gzip,
        updated_at = excluded.updated_at
      WHERE stored.schema_version <= excluded.schema_version
        AND (stored.revision + 1 = excluded.revision
          OR (stored.revision, stored.upload_id) = (excluded.revision, excluded.upload_id))
      RETURNING revision`;
    return written.length === 1;
  }

  async whyRefused({ accountId, schemaVersion }) {
    const select = { accountId: true, schemaVersion: true };
    const stored = await this.snapshots.findOne({ where: { accountId }, select });
    if (!stored) return 'noAccount';
    return stored.schemaVersion > schemaVersion ? 'newerSchema' : 'staleRevision';
  }
}
