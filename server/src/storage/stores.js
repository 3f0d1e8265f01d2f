/**
 * openSession({ provider, subject, tokenHash }) gives the account's id, making the account if new.
 * findSession(tokenHash) gives { tokenHash, accountId } or null; accountId is null once deleted.
 * endSession(session) revokes the token, and drops an account left with no token and no snapshot.
 * deleteAccount(accountId) removes the account and its snapshot.
 * ping() rejects when the storage cannot be reached.
 */
export const ACCOUNT_STORE = Symbol('account store');

/**
 * A snapshot is { accountId, revision, uploadId, progress, schemaVersion, gzip, updatedAt }.
 * find(accountId) gives it, or null; has(accountId) says whether there is one.
 * save(upload) takes a snapshot with `baseRevision` in place of `revision`. In one atomic step it
 * gives { revision }, or { refusal }: 'staleRevision', 'newerSchema' or 'noAccount'.
 *
 * It saves an upload that builds on the stored revision, or that retries it with no less progress
 * (so a first try that arrives late undoes nothing). A retry with new bytes is a new revision,
 * because another phone may have fetched the earlier ones.
 */
export const SNAPSHOT_STORE = Symbol('snapshot store');
