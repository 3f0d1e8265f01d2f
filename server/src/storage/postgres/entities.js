import { EntitySchema } from 'typeorm';

export const Account = new EntitySchema({
  name: 'Account',
  tableName: 'accounts',
  columns: {
    id: { type: 'uuid', primary: true },
    provider: { type: 'text' },
    subject: { type: 'text' },
  },
  uniques: [{ name: 'accounts_identity', columns: ['provider', 'subject'] }],
});

const belongsToAccount = (name, onDelete) => ({
  name,
  target: 'Account',
  columnNames: ['accountId'],
  referencedColumnNames: ['id'],
  onDelete,
});

export const Session = new EntitySchema({
  name: 'Session',
  tableName: 'sessions',
  columns: {
    tokenHash: { name: 'token_hash', type: 'text', primary: true },
    accountId: { name: 'account_id', type: 'uuid', nullable: true },
  },
  indices: [{ name: 'sessions_by_account', columns: ['accountId'] }],
  // The hash outlives its account, tied to nobody, so that a repeated delete can succeed.
  foreignKeys: [belongsToAccount('sessions_account', 'SET NULL')],
});

export const Snapshot = new EntitySchema({
  name: 'Snapshot',
  tableName: 'snapshots',
  columns: {
    accountId: { name: 'account_id', type: 'uuid', primary: true },
    revision: { type: 'integer' },
    uploadId: { name: 'upload_id', type: 'uuid' },
    progress: { type: 'integer', default: 0 },
    schemaVersion: { name: 'schema_version', type: 'integer' },
    gzip: { type: 'bytea' },
    updatedAt: { name: 'updated_at', type: 'timestamptz' },
  },
  foreignKeys: [belongsToAccount('snapshots_account', 'CASCADE')],
});
