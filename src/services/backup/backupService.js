import { createStore } from 'zustand';

import { measureProgress, summarizeProgress } from '@/db/snapshot';
import { CodedError } from '@/utils/CodedError';

import { askForIdToken } from './askForIdToken';
import { createChoice } from './choice';
import { createDueMarker } from './dueMarker';
import { fetchBackup } from './fetchBackup';
import { createUploader } from './uploader';

export function createBackupService(shared) {
  const { db, platform, api, turns, link, pendingDeletes } = shared;
  const store = createStore(() => ({ due: false, uploading: false, problem: null, choice: null }));
  const marker = createDueMarker({ platform, store });
  const choice = createChoice({ ...shared, store });
  const uploader = createUploader({ ...shared, store, marker, onConflict: presentConflict });
  const summarizePhone = () => db.read(summarizeProgress);

  async function presentConflict(session, signal) {
    const backup = await fetchBackup(api.snapshot, session, signal);
    if (!backup) throw new CodedError('server');
    choice.present({ session, backup, isLinked: true });
  }

  /** What the student asks for does not wait out the five-minute limit. */
  async function uploadNext() {
    uploader.release();
    await marker.markDueNow();
    uploader.flush();
  }

  async function openSession(idToken) {
    const session = await api.auth.signIn(idToken);
    const wasDeleted = await pendingDeletes.finishFor(session);
    return wasDeleted ? api.auth.signIn(idToken) : session;
  }

  async function linkOrAsk(session, signal) {
    const backup = await fetchBackup(api.snapshot, session, signal);
    const phone = await summarizePhone();
    if (!phone && !backup) throw new CodedError('noBackup');
    // A backup may hold the very profile whose wipe was never noted as finished.
    if (!phone) await pendingDeletes.noteWiped();

    const nothingToLose = !backup || backup.summary?.hasProgress === false;
    if (!phone || !nothingToLose) return choice.present({ session, backup, isLinked: false });
    await link.make(session, { revision: backup?.revision ?? 0 });
    await uploadNext();
  }

  async function forgetQueue(backedUp) {
    uploader.release();
    await marker.clear(backedUp);
  }

  return {
    store,
    summarizePhone,
    dismissChoice: choice.dismiss,
    backUpNow: () => turns.take(uploadNext),

    /** Signs in, then links the account or presents a choice. Nothing is sent before that. */
    async connect() {
      const idToken = await askForIdToken(platform);
      if (!idToken) return;
      await turns.take(async (signal) => {
        const session = await openSession(idToken);
        await linkOrAsk(session, signal).catch((error) => {
          api.auth.signOut(session);
          throw error;
        });
      });
    },

    /** Presents again the choice that the student put off. */
    compare: () =>
      turns.take((signal) =>
        link.whileAccepted(async () => presentConflict(await link.find(), signal)),
      ),

    keepPhone: () => turns.take(() => choice.keepPhone().then(uploadNext)),

    keepBackup: () =>
      turns.take(async () => {
        if (await choice.keepBackup()) await forgetQueue(await db.read(measureProgress));
      }),

    markDue: () => marker.markDue().then(uploader.flush),

    /** At launch. */
    async resume() {
      await turns.take(() =>
        Promise.allSettled([link.discardIfHalf(), db.read(measureProgress).then(marker.load)]),
      );
      await uploader.flush();
    },

    /** For a wipe, which already holds the turn. */
    async forget() {
      choice.dismiss();
      await forgetQueue();
      await platform.outbox.clear();
      await link.forgetToken();
    },
  };
}
