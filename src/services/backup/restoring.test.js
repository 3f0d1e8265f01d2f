import { SNAPSHOT_TABLES } from '@/db/snapshotTables';
import { useTranslation } from '@/i18n';

import { replyWith, streamOf } from '../../../test/support/apiLine';
import { MINUTE, setUpBackupTests } from '../../../test/support/backupPhones';
import { answerInDrill, answerTo } from '../../../test/support/studying';

const newAccount = setUpBackupTests();
const REVISION_2 = { 'X-Snapshot-Revision': '2' };

async function progressOf(phone) {
  const { contentPacks, profile, ...tables } = await phone.tables();
  return { ...tables, profile: profile.map(({ nextUploadId, ...row }) => row) };
}

test('a restore rebuilds every row, and a paused lesson carries on', async () => {
  const account = newAccount();
  const first = await account.studentPhone('signed-numbers', { misses: 2 });
  await answerInDrill(first.services, 10);
  await first.services.tests.start({ kind: 'miniTest', timeFactor: 1.5 });
  await first.services.tests.submit();
  const { run } = await first.services.lessons.open('exponent-rules');
  const oddText = `"李'); DROP TABLE attempts;--\\\u0000😀`;
  await first.services.lessons.answer(run, { ...answerTo(run.questionIds[0]), response: oddText });
  await first.rows("INSERT INTO studyLog VALUES ('2027-01-04', 600)");
  await first.rows("UPDATE profile SET username = '007'");
  await first.connect();

  const second = await account.restoredPhone();
  expect(await progressOf(second)).toEqual(await progressOf(first));
  const resumed = await second.services.lessons.open('exponent-rules');
  expect(resumed.attempts).toMatchObject([{ response: oddText }]);
  expect(second.uploads()).toBe(0);
});

test('a new phone changes nothing until the restore is confirmed', async () => {
  const account = newAccount();
  const { xp } = await (await account.linkedPhone()).profile();
  const phone = await account.newPhone();
  await phone.connect();
  expect(phone.state().choice.backup).toMatchObject({ username: 'ana_22', xp, lessonsDone: 1 });

  phone.services.backup.dismissChoice();
  await phone.settle();
  expect([await phone.profile(), await phone.token()]).toEqual([null, undefined]);
  expect(phone.line.calls.at(-1)).toBe('DELETE /auth/session');
});

test('restoring an account with no backup says so', async () => {
  const phone = await newAccount().newPhone();
  await expect(phone.connect()).rejects.toMatchObject({ code: 'noBackup' });
  expect(await phone.token()).toBeUndefined();
});

describe('a phone with 70 XP links to a backup with 900', () => {
  let account;
  let phone;
  beforeEach(async () => {
    account = newAccount();
    await account.linkedPhone();
    await account.rewriteBackup(({ tables }) => (tables.profile[0].xp = 900));
    phone = await account.studentPhone('exponent-rules');
    await phone.rows('UPDATE profile SET xp = 70');
  });

  test('both are shown, and nothing is sent until the student keeps the phone', async () => {
    await phone.connect();
    const shown = { lessonsDone: 1, lastActiveDate: expect.stringMatching(/^2027-01/) };
    expect(phone.state().choice.backup).toMatchObject({ ...shown, xp: 900 });
    expect(await phone.services.backup.summarizePhone()).toMatchObject({ ...shown, xp: 70 });
    await answerInDrill(phone.services, 1);
    await phone.wait(10 * MINUTE);
    expect(phone.line.calls).toEqual(['POST /auth/google', 'GET /snapshot']);

    await phone.keepPhone();
    expect((await account.backup()).xp).toBe(70);
  });

  test('keeping the backup replaces the progress and keeps the course', async () => {
    await phone.services.tests.start({ kind: 'miniTest' });
    await phone.connect();
    await phone.services.backup.keepBackup();
    expect(await phone.tables()).toMatchObject({
      profile: [{ xp: 900 }],
      lessonProgress: [{ lessonId: 'signed-numbers' }],
      contentPacks: [{ status: 'ready' }],
    });
    expect(phone.services.tests.store.getState().session).toBeNull();
  });

  test('a kill before the choice leaves both sides as they were', async () => {
    await phone.connect();
    await phone.killAndLaunch();
    expect(await phone.profile()).toMatchObject({ xp: 70, remoteUserId: null });
    expect(phone.uploads()).toBe(0);
  });

  test.each([
    ["a proxy's 404", () => replyWith(404, '<h1>Not found</h1>')],
    ['a login page', () => replyWith(200, '<h1>School Wi-Fi</h1>')],
    ['a 500', () => replyWith(500)],
    ['half a backup', () => replyWith(200, '{"schemaVersion":1,"tables":{"pro', REVISION_2)],
  ])('%s is not taken for "no backup"', async (_name, reply) => {
    phone.line.tamper = (call, send) => (call === 'GET /snapshot' ? reply() : send());
    await expect(phone.connect()).rejects.toMatchObject({ code: 'server' });
    expect([phone.uploads(), (await phone.profile()).remoteUserId]).toEqual([0, null]);
  });

  test('schemaVersion 99 asks for an update, changes nothing and sends nothing', async () => {
    await account.rewriteBackup((snapshot) => (snapshot.schemaVersion = 99));
    const before = await phone.tables();
    await expect(phone.connect()).rejects.toMatchObject({ code: 'newerBackup' });
    expect(await phone.tables()).toEqual(before);
    await phone.study('signed-numbers');
    expect(phone.uploads()).toBe(0);
  });

  test.each([
    ['no profile', (tables) => (tables.profile = [])],
    ['a missing table', (tables) => delete tables.attempts],
    ['words for a number', (tables) => (tables.profile[0].xp = 'lots')],
    ['an impossible date', (tables) => (tables.countedDays[0].date = '2027-02-30')],
    ['broken JSON in a row', (tables) => (tables.attempts[0].response = '{')],
    ['a repeated row', (tables) => tables.badgeAwards.push(tables.badgeAwards[0])],
    ['an unknown status', (tables) => (tables.lessonProgress[0].status = 'locked')],
  ])('a backup with %s is called damaged and changes nothing', async (_name, damage) => {
    await account.rewriteBackup(({ tables }) => damage(tables));
    const before = await phone.tables();
    await phone.connect();
    if (phone.state().choice.backup) await phone.services.backup.keepBackup();
    expect(phone.state().choice.backup).toBeNull();
    expect(await phone.tables()).toEqual(before);
    expect(phone.uploads()).toBe(0);
  });

  test.each([
    ['spaces', ' ', 41],
    ['empty objects', '{},', 3],
  ])(
    'a backup that inflates to endless %s is cut off and called damaged',
    async (_name, fill, most) => {
      const megabyte = Buffer.alloc(2 ** 20, fill);
      let megabytesRead = 0;
      let request;
      function* endless() {
        for (megabytesRead = 1; ; megabytesRead += 1) yield megabyte;
      }
      phone.line.tamper = (call, send, options) => {
        request = options;
        return call === 'GET /snapshot'
          ? { ...replyWith(200, '', REVISION_2), body: streamOf(endless()) }
          : send();
      };
      const before = await phone.tables();
      await phone.connect();
      expect(phone.state().choice.backup).toBeNull();
      expect([megabytesRead, request.signal.aborted]).toEqual([most, true]);
      expect(await phone.tables()).toEqual(before);
    },
  );

  test('a disk that fills during the restore keeps the old progress, and a retry works', async () => {
    const before = await phone.tables();
    await phone.connect();
    phone.sqlite.failWhen = (sql) => sql.startsWith('INSERT INTO badgeAwards');
    await expect(phone.services.backup.keepBackup()).rejects.toThrow('disk is full');
    expect(await phone.tables()).toEqual(before);

    phone.sqlite.failWhen = () => false;
    await phone.services.backup.keepBackup();
    expect((await phone.profile()).xp).toBe(900);
  });
});

test("a backup holds neither an active test nor the phone's link", async () => {
  const account = newAccount();
  const phone = await account.studentPhone();
  const { tests } = phone.services;
  await tests.start({ kind: 'miniTest' });
  await tests.submit();
  await tests.start({ kind: 'miniTest' });
  await phone.connect();
  const { tables } = await account.backup();
  expect(tables.testSessions).toMatchObject([{ status: 'submitted' }]);
  expect(Object.keys(tables.profile[0])).toEqual(Object.keys(SNAPSHOT_TABLES.profile.columns));
});

test('the language travels in the backup', async () => {
  const account = newAccount();
  const first = await account.studentPhone();
  await first.services.language.choose('uk');
  await first.connect();
  const second = await account.newPhone();
  await second.connect();
  expect(useTranslation.getState().language).toBe('en');

  const switched = new Promise((resolve) => useTranslation.subscribe(resolve));
  await second.services.backup.keepBackup();

  expect((await switched).language).toBe('uk');
});
