export const findBackupLink = (sql) =>
  sql.first(
    `SELECT remoteUserId AS accountId, backupRevision AS revision, nextUploadId AS uploadId
     FROM profile WHERE remoteUserId IS NOT NULL`,
  );

export const saveBackupLink = (tx, { accountId, revision, uploadId, updatedAt = null }) =>
  tx.run(
    `UPDATE profile
     SET remoteUserId = ?, backupRevision = ?, nextUploadId = ?, lastBackupAt = ?, signedOut = 0`,
    [accountId, revision, uploadId, updatedAt],
  );

export const dropBackupLink = (tx) =>
  tx.run(
    `UPDATE profile SET remoteUserId = NULL, backupRevision = NULL, nextUploadId = NULL,
       lastBackupAt = NULL, signedOut = 1`,
  );
