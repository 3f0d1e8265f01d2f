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

  async save(upload) {
    try {
      return (await this.upsert(upload)) ?? { refusal: await this.whyRefused(upload) };
    } catch (error) {
      if (error.code === FOREIGN_KEY_VIOLATION) return { refusal: 'noAccount' };
      throw error;
    }
  }

  /** One statement, so PostgreSQL settles races between instances. */
  async upsert({ accountId, baseRevision, uploadId, progress, schemaVersion, gzip, updatedAt }) {
    const [written] = await this.snapshots.sql`
      INSERT INTO snapshots AS stored
        (account_id, revision, upload_id, progress, schema_version, gzip, updated_at)
      VALUES (${accountId}, ${baseRevision + 1}, ${uploadId}, ${progress}, ${schemaVersion},
        ${gzip}, ${updatedAt})
      ON CONFLICT (account_id) DO UPDATE SET
        revision = CASE WHEN stored.upload_id = excluded.upload_id AND stored.gzip = excluded.gzip
          THEN stored.revision ELSE stored.revision + 1 END,
        upload_id = excluded.upload_id,
        progress = excluded.progress,
        schema_version = excluded.schema_version,
        gzip = excluded.gzip,
        updated_at = excluded.updated_at
      WHERE stored.schema_version <= excluded.schema_version
        AND CASE WHEN stored.upload_id = excluded.upload_id
          THEN stored.progress <= excluded.progress ELSE stored.revision = ${baseRevision} END
      RETURNING revision`;
    return written;
  }

  async whyRefused({ accountId, schemaVersion }) {
    const select = { accountId: true, schemaVersion: true };
    const stored = await this.snapshots.findOne({ where: { accountId }, select });
    if (!stored) return 'noAccount';
    return stored.schemaVersion > schemaVersion ? 'newerSchema' : 'staleRevision';
  }
}
