import { Dependencies, HttpStatus, Injectable } from '@nestjs/common';
import { signedOut } from '../auth/session.guard.js';
import { Refusal } from '../common/refusal.js';
import { SNAPSHOT_STORE } from '../storage/stores.js';

const CONFLICTS = {
  staleRevision: 'The backup has changed since the revision this upload builds on.',
  newerSchema: 'The backup was made by a newer app.',
};

@Injectable()
@Dependencies(SNAPSHOT_STORE)
export class SnapshotService {
  constructor(snapshots) {
    this.snapshots = snapshots;
  }

  async find(accountId) {
    const snapshot = await this.snapshots.find(accountId);
    if (snapshot) return snapshot;
    throw new Refusal(HttpStatus.NOT_FOUND, 'noSnapshot', 'This account has no backup.');
  }

  async save(upload) {
    const updatedAt = new Date();
    const { revision, refusal } = await this.snapshots.save({ ...upload, updatedAt });
    if (!refusal) return { revision, updatedAt };
    if (refusal === 'noAccount') throw signedOut();
    throw new Refusal(HttpStatus.CONFLICT, refusal, CONFLICTS[refusal]);
  }
}
