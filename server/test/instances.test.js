import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { forkApi } from '../../test/support/forkApi.js';
import { databaseOptions, openDatabase } from '../src/storage/postgres/database.js';
import { clientFor, signIn, snapshotWith } from './support/client.js';
import { createTestDatabase } from './support/testDatabase.js';

const ROUNDS = 15;

describe('two server processes started together on one PostgreSQL', () => {
  let database;
  let instances = [];
  before(async () => {
    database = await createTestDatabase();
    instances = await Promise.all([1, 2].map(() => forkApi({ databaseUrl: database.url })));
  });
  after(async () => {
    await Promise.all(instances.map((instance) => instance.close()));
    await database?.drop();
  });

  async function signInToBoth() {
    const { token, accountId } = await signIn(instances[0]);
    return { accountId, clients: instances.map(({ url }) => clientFor(url, token)) };
  }

  it('migrate once, to the tables that the entities describe', async (test) => {
    assert.equal(
      (await database.query('SELECT * FROM migrations')).length,
      databaseOptions().migrations.length,
    );
    const connection = await openDatabase(databaseOptions(database.url));
    test.after(() => connection.destroy());
    const { upQueries } = await connection.driver.createSchemaBuilder().log();
    assert.deepEqual(upQueries, []);
  });

  it('let exactly one of several racing uploads win', async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const { clients } = await signInToBoth();
      for (const baseRevision of [0, 1]) {
        const replies = await Promise.all(
          [0, 1, 2, 3].map((xp) => clients[xp % 2].upload(snapshotWith(xp), { baseRevision })),
        );
        const statuses = replies.map((reply) => reply.status);
        assert.deepEqual(statuses.toSorted(), [200, 409, 409, 409]);
        await clients[1].download().expect(200, snapshotWith(statuses.indexOf(200)));
      }
    }
  });

  it('leave nothing when an upload races a delete', async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const { accountId, clients } = await signInToBoth();
      const baseRevision = round % 2;
      if (baseRevision === 1) await clients[0].upload(snapshotWith(1)).expect(200);
      const [upload] = await Promise.all([
        clients[0].upload(snapshotWith(2), { baseRevision }),
        sleep(round / 3).then(() => clients[1].deleteAccount().expect(204)),
      ]);
      assert.ok([200, 401].includes(upload.status), `The upload got ${upload.status}`);
      const leftovers = await database.query(
        `SELECT id FROM accounts WHERE id = $1
         UNION SELECT account_id FROM sessions WHERE account_id = $1
         UNION SELECT account_id FROM snapshots WHERE account_id = $1`,
        [accountId],
      );
      assert.deepEqual(leftovers, []);
    }
  });

  it('send the stored bytes without reading them', async () => {
    const phone = await signIn(instances[0]);
    await phone.upload(snapshotWith(1)).expect(200);
    const unreadable = Buffer.from('neither gzip nor JSON');
    await database.query('UPDATE snapshots SET gzip = $1 WHERE account_id = $2', [
      unreadable,
      phone.accountId,
    ]);
    const headers = { Authorization: `Bearer ${phone.token}` };
    const [response] = await once(
      http.get(`${instances[1].url}/snapshot`, { headers }),
      'response',
    );
    assert.deepEqual(await buffer(response), unreadable);
  });
});
