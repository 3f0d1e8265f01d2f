import { replyWith } from '../../../test/support/apiLine';
import { MINUTE, setUpBackupTests } from '../../../test/support/backupPhones';

const newAccount = setUpBackupTests();
let account;
let phone;

beforeEach(async () => {
  account = newAccount();
  phone = await account.linkedPhone();
});

const status = () => phone.services.deletion.store.getState().status;

async function expectWiped() {
  const { files, settings } = phone.platform;
  expect(Object.values(await phone.tables()).flat()).toEqual([]);
  expect([await files.list(), await settings.getAllKeys()]).toEqual([[], []]);
  expect(await phone.token()).toBeUndefined();
}

async function expectAllDeleted() {
  await expectWiped();
  expect(await phone.platform.tokens.get('pendingDelete')).toBeNull();
  expect(await account.backup()).toBeNull();
}

async function deleteOffline() {
  phone.line.offline = true;
  await phone.deleteEverything();
  phone.line.offline = false;
}

test('deleting online leaves nothing on the server, or even in the database file', async () => {
  await phone.deleteEverything();
  await expectAllDeleted();
  expect(status()).toBe('confirmed');
  expect(Buffer.from(await phone.sqlite.serializeAsync()).includes('ana_22')).toBe(false);
});

test('a phone that never linked is wiped without the network', async () => {
  phone = await newAccount().studentPhone();
  await phone.deleteEverything();
  await expectWiped();
  expect([status(), phone.line.calls]).toEqual([null, []]);
});

test('deleting offline wipes the phone, and stays pending until the connection is back', async () => {
  phone.line.offline = true;
  await phone.deleteEverything();
  await phone.killAndLaunch();
  await expectWiped();
  expect(status()).toBe('pending');
  await phone.reconnect();
  await expectAllDeleted();
});

test.each([500, 404, 200])('a %i is not a confirmation', async (code) => {
  phone.line.tamper = () => replyWith(code);
  await phone.deleteEverything();
  expect(status()).toBe('pending');
});

test("a pending delete's token outlives a reinstall", async () => {
  await deleteOffline();
  const { tokens } = phone.platform;
  phone = await account.newPhone();
  phone.platform.tokens = tokens;
  await phone.killAndLaunch();
  await expectAllDeleted();
});

test('after a 401 it asks for sign-in, and deletes only the same account', async () => {
  const sibling = newAccount();
  await sibling.linkedPhone();
  await account.revoke(await phone.token());
  await phone.deleteEverything();
  expect(status()).toBe('needsSignIn');

  const { finishWithSignIn } = phone.services.deletion;
  phone.platform.signIn = sibling.signIn;
  await expect(finishWithSignIn()).rejects.toMatchObject({ code: 'otherAccount' });
  expect(await sibling.backup()).not.toBeNull();
  phone.platform.signIn = account.signIn;
  await finishWithSignIn();
  await expectAllDeleted();
});

test('linking the same account again finishes its delete first', async () => {
  const { remoteUserId } = await phone.profile();
  await deleteOffline();
  await phone.services.profile.create({ username: 'fresh', language: 'en' });
  await phone.connect();
  expect(phone.state().choice).toBeNull();
  expect((await phone.profile()).remoteUserId).not.toBe(remoteUserId);

  await phone.killAndLaunch();
  expect((await account.backup()).tables.profile).toMatchObject([{ username: 'fresh', xp: 0 }]);
});

test('a second account deleted while the first is pending does not displace it', async () => {
  const second = newAccount();
  await deleteOffline();
  await phone.services.profile.create({ username: 'fresh', language: 'en' });
  phone.platform.signIn = second.signIn;
  await phone.connect();
  await deleteOffline();
  await phone.reconnect();
  await expectAllDeleted();
  expect(await second.backup()).toBeNull();
});

test('an upload under way is stopped, and none follows', async () => {
  const untilAborted = (signal) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  phone.line.tamper = (call, send, { signal }) =>
    call === 'PUT /snapshot' ? untilAborted(signal) : send();
  await phone.services.backup.backUpNow();
  await phone.settle(() => phone.uploads() === 2);
  await phone.deleteEverything();
  await phone.wait(10 * MINUTE);
  await expectAllDeleted();
  expect(phone.uploads()).toBe(2);
});

test('a course download under way is stopped and leaves nothing', async () => {
  const { packs } = phone.services;
  await packs.remove('en');
  const { files } = phone.platform;
  const { append } = files;
  let deleting;
  files.append = async (...chunk) => {
    deleting ??= phone.deleteEverything();
    await phone.settle();
    await append(...chunk);
  };
  await expect(packs.download('en')).rejects.toMatchObject({ code: 'stopped' });
  await deleting;
  await expectAllDeleted();
});

test.each(['DELETE FROM contentPacks', 'DELETE FROM mistakes', 'VACUUM'])(
  'a wipe interrupted at %s finishes at launch',
  async (statement) => {
    phone.sqlite.failWhen = (sql) => sql === statement;
    await expect(deleteOffline()).rejects.toThrow();
    phone.sqlite.failWhen = () => false;
    phone.line.offline = false;
    await phone.killAndLaunch();
    await expectAllDeleted();
  },
);

test("an unfinished delete never wipes the next student's progress", async () => {
  phone.sqlite.failWhen = (sql) => sql === 'VACUUM';
  await expect(phone.deleteEverything()).rejects.toThrow();
  await phone.services.profile.create({ username: 'fresh', language: 'en' });
  await phone.killAndLaunch();
  expect(await phone.profile()).toMatchObject({ username: 'fresh' });
});

test('an unfinished delete never wipes the same profile once it is restored', async () => {
  const other = await account.restoredPhone();
  phone.sqlite.failWhen = (sql) => sql === 'VACUUM';
  await expect(phone.deleteEverything()).rejects.toThrow();
  phone.sqlite.failWhen = () => false;
  await other.connect();

  await phone.connect();
  await phone.services.backup.keepBackup();
  await phone.killAndLaunch();
  expect(await phone.profile()).toMatchObject({ username: 'ana_22' });
});

test('study time that could not be saved does not pass to the next student', async () => {
  const { studyClock, profile } = phone.services;
  const stop = studyClock.start();
  phone.time += MINUTE;
  phone.sqlite.failWhen = (sql) => sql.includes('INSERT INTO studyLog');
  await stop();
  phone.sqlite.failWhen = () => false;

  await phone.deleteEverything();
  await profile.create({ username: 'fresh', language: 'en' });
  await studyClock.start()();
  expect(await phone.rows('SELECT * FROM studyLog')).toEqual([]);
});

test('nothing is wiped if the pending record cannot be stored', async () => {
  const before = await phone.tables();
  phone.platform.tokens.set = () => Promise.reject(new Error('The keychain is locked.'));
  await expect(phone.deleteEverything()).rejects.toThrow('locked');
  expect(await phone.tables()).toEqual(before);
});

test('another phone unlinks, keeps its progress and does not bring the backup back', async () => {
  const other = await account.restoredPhone();
  await phone.deleteEverything();
  await other.study('exponent-rules');
  expect(await other.profile()).toMatchObject({ remoteUserId: null, signedOut: 1 });
  expect(await other.services.lessons.history()).toHaveLength(2);
  expect(await account.backup()).toBeNull();
});
