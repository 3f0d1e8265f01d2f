import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Account, Session, Snapshot } from './entities.js';

@Injectable()
@Dependencies(DataSource)
export class PostgresAccountStore {
  constructor(database) {
    this.database = database;
  }

  openSession({ provider, subject, tokenHash }) {
    return this.database.transaction(async (manager) => {
      // Rewriting the subject changes nothing, but it locks a known account and gives its id.
      const { raw } = await manager
        .createQueryBuilder()
        .insert()
        .into(Account)
        .values({ id: randomUUID(), provider, subject })
        .orUpdate(['subject'], ['provider', 'subject'])
        .returning('id')
        .execute();
      const accountId = raw[0].id;
      await manager.insert(Session, { tokenHash, accountId });
      return accountId;
    });
  }

  /** Runs on every signed-in call, so it skips the query builder. */
  async findSession(tokenHash) {
    const [row] = await this.database.sql`
      SELECT account_id FROM sessions WHERE token_hash = ${tokenHash}`;
    return row ? { tokenHash, accountId: row.account_id } : null;
  }

  endSession({ tokenHash, accountId }) {
    return this.database.transaction(async (manager) => {
      const lock = { mode: 'pessimistic_write' };
      await manager.findOne(Account, { where: { id: accountId }, lock });
      await manager.delete(Session, { tokenHash });
      const isInUse =
        (await manager.existsBy(Session, { accountId })) ||
        (await manager.existsBy(Snapshot, { accountId }));
      if (!isInUse) await manager.delete(Account, { id: accountId });
    });
  }

  async deleteAccount(accountId) {
    await this.database.manager.delete(Account, { id: accountId });
  }

  async ping() {
    await this.database.query('SELECT 1');
  }
}
