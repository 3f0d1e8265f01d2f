import { dropBackupLink, findBackupLink, saveBackupLink } from '@/db/backupLink';

const SESSION_KEY = 'session';

/** The tie between this phone's profile and an account: a database row and a secret token. */
export function createLink({ db, platform }) {
  const { tokens } = platform;
  const forgetToken = () => tokens.remove(SESSION_KEY);

  // The upload id changes only with the revision, so a retry after a lost reply repeats it.
  const saveRevision = (tx, { accountId }, { revision, updatedAt }) =>
    saveBackupLink(tx, { accountId, revision, updatedAt, uploadId: platform.newId() });

  /** Gives `{ accountId, token, revision, uploadId }`, or null. */
  async function find() {
    const link = await db.read(findBackupLink);
    const session = link && JSON.parse(await tokens.get(SESSION_KEY));
    return session && session.accountId === link.accountId ? { ...link, ...session } : null;
  }

  async function drop() {
    if (await db.read(findBackupLink)) await db.write(dropBackupLink);
    await forgetToken();
  }

  return {
    find,
    drop,
    forgetToken,
    advance: (link, receipt) => db.write((tx) => saveRevision(tx, link, receipt)),

    /** `prepare` runs in the same transaction as the linking. */
    async make({ token, accountId }, receipt, prepare) {
      await tokens.set(SESSION_KEY, JSON.stringify({ token, accountId }));
      await db.write(async (tx) => {
        await prepare?.(tx);
        await saveRevision(tx, { accountId }, receipt);
      });
    },

    /** Runs calls that use the link's token, and drops the link if the server refuses it. */
    async whileAccepted(calls) {
      try {
        await calls();
      } catch (error) {
        if (error.code === 'signedOut') await drop();
        throw error;
      }
    },

    /** The iOS keychain outlives an uninstall, and a copied phone gets the database alone. */
    async discardIfHalf() {
      if (!(await find())) await drop();
    },
  };
}
