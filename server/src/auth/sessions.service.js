import { hash, randomBytes } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ACCOUNT_STORE, SNAPSHOT_STORE } from '../storage/stores.js';

const TOKEN_BYTES = 32;

// A token is random and long, so a fast unsalted hash is enough.
const hashOf = (token) => hash('sha256', token);

@Injectable()
@Dependencies(ACCOUNT_STORE, SNAPSHOT_STORE)
export class SessionsService {
  constructor(accounts, snapshots) {
    this.accounts = accounts;
    this.snapshots = snapshots;
  }

  async open(identity) {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    const accountId = await this.accounts.openSession({ ...identity, tokenHash: hashOf(token) });
    return { token, accountId, hasBackup: await this.snapshots.has(accountId) };
  }

  find(token) {
    return this.accounts.findSession(hashOf(token));
  }

  end(session) {
    return this.accounts.endSession(session);
  }
}
