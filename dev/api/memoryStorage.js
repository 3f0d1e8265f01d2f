import { randomUUID } from 'node:crypto';
import { ACCOUNT_STORE, SNAPSHOT_STORE } from '../../server/index.js';

function createAccountStore({ identities, sessions, snapshots }) {
  const sessionsOf = (accountId) =>
    [...sessions.values()].filter((session) => session.accountId === accountId);

  return {
    async openSession({ provider, subject, tokenHash }) {
      const identity = `${provider} ${subject}`;
      const known = [...identities.keys()].find((id) => identities.get(id) === identity);
      const accountId = known ?? randomUUID();
      identities.set(accountId, identity);
      sessions.set(tokenHash, { tokenHash, accountId });
      return accountId;
    },
    findSession: async (tokenHash) => sessions.get(tokenHash) ?? null,
    async endSession({ tokenHash, accountId }) {
      sessions.delete(tokenHash);
      const isInUse = sessionsOf(accountId).length > 0 || snapshots.has(accountId);
      if (!isInUse) identities.delete(accountId);
    },
    async deleteAccount(accountId) {
      identities.delete(accountId);
      snapshots.delete(accountId);
      for (const { tokenHash } of sessionsOf(accountId)) {
        sessions.set(tokenHash, { tokenHash, accountId: null });
      }
    },
    async ping() {},
  };
}

function outcomeOf(upload, stored) {
  if (!stored) return { revision: upload.baseRevision + 1 };
  if (stored.schemaVersion > upload.schemaVersion) return { refusal: 'newerSchema' };
  const isRetry = upload.uploadId === stored.uploadId;
  const follows = isRetry
    ? upload.progress >= stored.progress
    : upload.baseRevision === stored.revision;
  if (!follows) return { refusal: 'staleRevision' };
  const isRepeat = isRetry && upload.gzip.equals(stored.gzip);
  return { revision: stored.revision + (isRepeat ? 0 : 1) };
}

function createSnapshotStore({ identities, snapshots }) {
  return {
    find: async (accountId) => snapshots.get(accountId) ?? null,
    has: async (accountId) => snapshots.has(accountId),
    async save(upload) {
      if (!identities.has(upload.accountId)) return { refusal: 'noAccount' };
      const outcome = outcomeOf(upload, snapshots.get(upload.accountId));
      if (!outcome.refusal) snapshots.set(upload.accountId, { ...upload, ...outcome });
      return outcome;
    },
  };
}

/** Stands in for the server's PostgreSQL module. Backups last until the process stops. */
export function createMemoryStorage() {
  const tables = { identities: new Map(), sessions: new Map(), snapshots: new Map() };
  return {
    module: class MemoryStorageModule {},
    global: true,
    providers: [
      { provide: ACCOUNT_STORE, useValue: createAccountStore(tables) },
      { provide: SNAPSHOT_STORE, useValue: createSnapshotStore(tables) },
    ],
    exports: [ACCOUNT_STORE, SNAPSHOT_STORE],
  };
}
