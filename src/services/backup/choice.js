import { replaceProgress } from '@/db/snapshot';

// Such rows mean a damaged backup, where a full disk does not.
const brokeTableRules = (error) => /constraint failed/.test(error.message);

/**
 * A fetched backup, held until the student says which progress to keep. Meanwhile the store's
 * `choice` is `{ backup, isLinked }`, where `backup` is its summary, or null if it is damaged.
 */
export function createChoice({ api, store, link, progressReplaced }) {
  let offer = null;

  function present(next) {
    offer = next;
    store.setState({ choice: next && { backup: next.backup.summary, isLinked: next.isLinked } });
  }

  return {
    present,

    dismiss() {
      if (offer && !offer.isLinked) api.auth.signOut(offer.session);
      present(null);
    },

    async keepPhone() {
      await link.make(offer.session, { revision: offer.backup.revision });
      present(null);
    },

    /** Resolves to false if the backup turns out to be damaged, and presents it as such. */
    async keepBackup() {
      const { session, backup } = offer;
      try {
        await link.make(session, backup, (tx) => replaceProgress(tx, backup.tables));
        progressReplaced.emit();
        present(null);
        return true;
      } catch (error) {
        if (!brokeTableRules(error)) throw error;
        present({ ...offer, backup: { revision: backup.revision, summary: null } });
        return false;
      }
    },
  };
}
