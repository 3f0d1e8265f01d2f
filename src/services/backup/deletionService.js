import { findProfile } from '@/db/profile';
import { emptyAllTables, rebuildFile } from '@/db/wipe';
import { CodedError } from '@/utils/CodedError';

import { askForIdToken } from './askForIdToken';

export function createDeletionService(shared) {
  const { db, platform, packs, api, turns, link, pendingDeletes, progressReplaced, backup } =
    shared;

  // The tables go last, because Welcome appears as soon as the profile is gone.
  async function wipe() {
    await backup.forget();
    await platform.settings.clear();
    await packs.removeAll();
    await db.write(emptyAllTables);
    progressReplaced.emit();
    await db.read(rebuildFile);
    await pendingDeletes.noteWiped();
  }

  return {
    store: pendingDeletes.store,
    retry: pendingDeletes.send,

    /** Resolves once this phone is wiped. The server's part follows, and shows in the store. */
    deleteEverything: () =>
      turns.interruptWith(async () => {
        const profile = await db.read(findProfile);
        await pendingDeletes.add(profile?.id, await link.find());
        pendingDeletes.send();
        await wipe();
      }),

    /** At launch, before anything is shown. */
    async finishInterruptedWipe() {
      // A secure store that cannot be read must not keep a student from studying.
      const profileId = await pendingDeletes.profileToWipe().catch(() => null);
      if (!profileId) return;
      const profile = await db.read(findProfile);
      const isSomeoneNew = profile && profile.id !== profileId;
      await (isSomeoneNew ? pendingDeletes.noteWiped() : wipe());
    },

    /** For a pending delete whose token the server no longer takes. */
    async finishWithSignIn() {
      const idToken = await askForIdToken(platform);
      if (!idToken) return;
      await turns.take(async () => {
        const session = await api.auth.signIn(idToken);
        if (await pendingDeletes.finishFor(session)) return;
        await api.auth.signOut(session);
        throw new CodedError('otherAccount');
      });
    },
  };
}
