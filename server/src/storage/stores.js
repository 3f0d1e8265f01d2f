/**
 * openSession({ provider, subject, tokenHash }) gives the account's id, making the account if new.
 * findSession(tokenHash) gives { tokenHash, accountId } or null; accountId is null once deleted.
 * endSession(session) revokes the token, and drops an account left with no token and no snapshot.
 * deleteAccount(accountId) removes the account and its snapshot.
 * ping() rejects when the storage cannot be reached.
 */
export const ACCOUNT_STORE = Symbol('account store');

/**
 * A snapshot is { accountId, revision, uploadId, schemaVersion, gzip, updatedAt }.
 * find(accountId) gives it, or null; has(accountId) says whether there is one.
 * save(snapshot) gives 'saved', 'staleRevision', 'newerSchema' or 'noAccount', in one atomic step.
 * It saves when the snapshot is the stored one's next revision, or a retry of the stored one.
 */
export const SNAPSHOT_STORE = Symbol('snapshot store');
