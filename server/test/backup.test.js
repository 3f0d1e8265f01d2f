import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { clientFor, refusal, signIn, snapshotWith } from './support/client.js';
import { apiForSuite, STORAGES } from './support/suites.js';

const signedOut = refusal(401, 'signedOut');

for (const storage of STORAGES) {
  describe(`backups in ${storage}`, () => {
    const api = apiForSuite(storage);

    async function phoneWithBackup(xp) {
      const phone = await signIn(api);
      await phone.upload(snapshotWith(xp)).expect(200);
      return phone;
    }

    it('says in its own words that a new account has no backup', async () => {
      const phone = await signIn(api);
      assert.equal(phone.hasBackup, false);
      await phone.download().expect(refusal(404, 'noSnapshot'));
    });

    it('gives a second phone what the first uploaded, whatever its text holds', async () => {
      const snapshot = { schemaVersion: 1, tables: { profile: [{ name: "李\u0000'; --\ud800" }] } };
      const first = await signIn(api);
      const { body: receipt } = await first.upload(snapshot).expect(200);

      const second = await signIn(api, first.subject);
      assert.deepEqual([second.accountId, second.hasBackup], [first.accountId, true]);
      await second
        .download()
        .expect('X-Snapshot-Revision', '1')
        .expect('X-Snapshot-Updated-At', receipt.updatedAt)
        .expect('Cache-Control', 'no-store')
        .expect(200, snapshot);
    });

    it('refuses an upload that builds on any revision but the latest', async () => {
      const phone = await phoneWithBackup(10);
      await phone.upload(snapshotWith(20), { baseRevision: 1 }).expect(200);
      for (const baseRevision of [0, 1, 3]) {
        await phone.upload(snapshotWith(5), { baseRevision }).expect(refusal(409, 'staleRevision'));
      }
      await phone.download().expect('X-Snapshot-Revision', '2').expect(200, snapshotWith(20));
    });

    it('lets a retry replace its own revision, until another upload follows it', async () => {
      const phone = await signIn(api);
      const retried = { baseRevision: 0, uploadId: randomUUID() };
      for (const xp of [10, 20, 20]) await phone.upload(snapshotWith(xp), retried).expect(200);
      await phone.download().expect('X-Snapshot-Revision', '2').expect(200, snapshotWith(20));

      const stale = refusal(409, 'staleRevision');
      await phone.upload(snapshotWith(30), { baseRevision: 1 }).expect(stale);
      await phone.upload(snapshotWith(30), { baseRevision: 2 }).expect(200);
      await phone.upload(snapshotWith(25), retried).expect(stale);
    });

    it('does not let a first try that arrives late undo its retry', async () => {
      const phone = await signIn(api);
      const uploadId = randomUUID();
      await phone.upload(snapshotWith(20), { uploadId, progress: 20 }).expect(200);
      await phone.upload(snapshotWith(10), { uploadId, progress: 10 }).expect(409);
      await phone.download().expect(200, snapshotWith(20));
    });

    it('never lets an older app overwrite a newer one', async () => {
      const phone = await signIn(api);
      await phone.upload(snapshotWith(900, 99)).expect(200);
      await phone.upload(snapshotWith(70), { baseRevision: 1 }).expect(refusal(409, 'newerSchema'));
      await phone.download().expect(200, snapshotWith(900, 99));
    });

    it("keeps one account from reading, overwriting or deleting another's", async () => {
      const ana = await phoneWithBackup(900);
      const ben = await signIn(api);
      const asAna = { accountId: ana.accountId };
      await ben.download().query(asAna).expect(refusal(404, 'noSnapshot'));
      await ben.upload(snapshotWith(1), { ...asAna, baseRevision: 1 }).expect(200);
      await ben.deleteAccount().query(asAna).expect(204);
      await ana.download().expect(200, snapshotWith(900));
    });

    it('refuses every backup route to an unknown token', async () => {
      const stranger = clientFor(api.url, 'not-a-token');
      await stranger.download().expect(signedOut);
      await stranger.upload(snapshotWith(1)).expect(signedOut);
      await stranger.deleteAccount().expect(signedOut);
      await stranger.signOut().expect(signedOut);
    });

    it("ends every phone's token on delete, and lets each repeat the delete", async () => {
      const first = await phoneWithBackup(900);
      const second = await signIn(api, first.subject);
      await first.deleteAccount().expect(204);
      for (const phone of [first, second]) {
        await phone.download().expect(signedOut);
        await phone.upload(snapshotWith(910)).expect(signedOut);
        await phone.deleteAccount().expect(204);
      }
    });

    it('starts a returning student afresh, out of reach of the old tokens', async () => {
      const before = await phoneWithBackup(900);
      await before.deleteAccount().expect(204);

      const after = await signIn(api, before.subject);
      assert.notEqual(after.accountId, before.accountId);
      await after.download().expect(refusal(404, 'noSnapshot'));
      await after.upload(snapshotWith(10)).expect(200);
      await before.deleteAccount().expect(204);
      await after.download().expect(200, snapshotWith(10));
    });

    it('revokes one token and keeps the backup', async () => {
      const phone = await phoneWithBackup(900);
      await phone.signOut().expect(204);
      await phone.download().expect(signedOut);
      await phone.deleteAccount().expect(signedOut);
      const again = await signIn(api, phone.subject);
      await again.download().expect(200, snapshotWith(900));
    });

    it('forgets an account that never backed up once its last phone signs out', async () => {
      const first = await signIn(api);
      const second = await signIn(api, first.subject);
      await first.signOut().expect(204);
      await second.download().expect(refusal(404, 'noSnapshot'));
      await second.signOut().expect(204);
      assert.notEqual((await signIn(api, first.subject)).accountId, first.accountId);
    });
  });
}
