import { createSignal } from '@/utils/signal';

import { createAccountApi } from '../api/accountApi';
import { createAuthApi } from '../api/authApi';
import { createSnapshotApi } from '../api/snapshotApi';
import { createBackupService } from './backupService';
import { createDeletionService } from './deletionService';
import { createLink } from './link';
import { createPendingDeletes } from './pendingDeletes';
import { createTurns } from './turns';

// Drills and mistakes are often left partway, so each of their answers counts.
const makesBackupDue = ({ lessonFinished, testFinished, answers }) =>
  lessonFinished || testFinished || answers.some(({ context }) => context !== 'lesson');

/** Wires backup and deletion, and picks up whatever the last run left unfinished. */
export async function openAccountServices({ db, platform, client, packs, ledger }) {
  const api = {
    auth: createAuthApi(client),
    snapshot: createSnapshotApi(client, platform),
    account: createAccountApi(client),
  };
  const turns = createTurns();
  const link = createLink({ db, platform });
  const pendingDeletes = createPendingDeletes({ platform, api, turns });
  const progressReplaced = createSignal();
  const shared = { db, platform, api, turns, link, pendingDeletes, progressReplaced };
  const backup = createBackupService(shared);
  const deletion = createDeletionService({ ...shared, packs, backup });

  await deletion.finishInterruptedWipe();
  ledger.onRecorded((record) => makesBackupDue(record) && backup.markDue());
  // These use the network, so the launch does not wait for them.
  backup.resume();
  deletion.retry();
  return { backup, deletion, onProgressReplaced: progressReplaced.subscribe };
}
