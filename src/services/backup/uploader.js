import { CodedError } from '@/utils/CodedError';

import { gzipSnapshot } from './gzipSnapshot';
import { createRetry } from './retry';

// Trying again cannot help with these: the student must choose, or update the app.
const BLOCKING = ['conflict', 'newerBackup'];

/** Sends the backup whenever it is due, allowed and possible. */
export function createUploader({ db, platform, api, store, turns, link, marker, onConflict }) {
  const retry = createRetry(platform.network, flush);

  async function upload(linked, signal) {
    if (await platform.network.isOffline()) throw new CodedError('offline');
    try {
      const progress = await gzipSnapshot(db, platform.outbox, signal);
      await link.advance(linked, await api.snapshot.upload({ ...linked, progress }, signal));
      return progress;
    } catch (error) {
      if (error.code === 'conflict') await onConflict(linked, signal);
      throw error;
    } finally {
      await platform.outbox.clear();
    }
  }

  async function uploadIfDue(signal) {
    const isHeld = retry.isWaiting() || BLOCKING.includes(store.getState().problem);
    const linked = marker.isDue() && !isHeld && (await link.find());
    if (!linked) return;
    const waitMs = marker.waitMs();
    if (waitMs > 0) return retry.schedule(waitMs);

    store.setState({ uploading: true, problem: null });
    await link.whileAccepted(() => marker.settleWith(() => upload(linked, signal)));
  }

  function noteFailure(error) {
    if (error.code === 'signedOut') return;
    const problem = error instanceof CodedError ? error.code : 'unexpected';
    store.setState({ problem });
    if (!BLOCKING.includes(problem)) retry.schedule();
  }

  /** Never rejects: a failure becomes the store's `problem`. */
  function flush() {
    return turns.take(async (signal) => {
      await uploadIfDue(signal).catch(noteFailure);
      store.setState({ uploading: false });
    });
  }

  return {
    flush,
    /** Forgets any wait or problem that holds the next upload back. */
    release() {
      retry.cancel();
      store.setState({ problem: null });
    },
  };
}
