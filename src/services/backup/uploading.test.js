import { replyWith } from '../../../test/support/apiLine';
import { MINUTE, setUpBackupTests } from '../../../test/support/backupPhones';
import { answerInDrill, answerTo, takeLesson } from '../../../test/support/studying';

const newAccount = setUpBackupTests();
let account;
let phone;

beforeEach(async () => {
  account = newAccount();
  phone = await account.studentPhone('signed-numbers', { misses: 1 });
  await phone.connect();
});

async function expectBackedUp() {
  const { attempts, profile } = await phone.tables();
  const backup = await account.backup();
  expect([backup.xp, backup.tables.attempts.length]).toEqual([profile[0].xp, attempts.length]);
  expect(phone.state()).toMatchObject({ due: false, problem: null });
}

const addAttempts = (count) =>
  phone.rows(`
    WITH RECURSIVE copies(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM copies WHERE n < ${count})
    INSERT INTO attempts
      (id, questionId, skillId, type, difficulty, context, response, correct, secondsSpent, at, date)
    SELECT n, questionId, skillId, type, difficulty, 'drill', response, 1, 20, at, date
    FROM copies, (SELECT * FROM attempts LIMIT 1)`);

test('linking looks for a backup, then uploads and notes the time', async () => {
  expect(phone.line.calls).toEqual(['POST /auth/google', 'GET /snapshot', 'PUT /snapshot']);
  expect(Date.parse((await phone.profile()).lastBackupAt)).not.toBeNaN();
  await expectBackedUp();
});

test('linking needs a network, and does not open sign-in without one', async () => {
  const other = await account.studentPhone();
  other.line.offline = true;
  other.platform.signIn = jest.fn();
  await expect(other.connect()).rejects.toMatchObject({ code: 'offline' });
  expect(other.platform.signIn).not.toHaveBeenCalled();
});

test('the five-minute limit defers uploads into one, also across a relaunch', async () => {
  await phone.study('exponent-rules');
  await phone.wait(2 * MINUTE);
  await phone.study('signed-numbers');
  await phone.killAndLaunch();
  await phone.reconnect();
  await phone.wait(2.9 * MINUTE);
  expect(phone.uploads()).toBe(1);

  await phone.wait(0.2 * MINUTE);
  await expectBackedUp();
  await phone.wait(30 * MINUTE);
  expect(phone.uploads()).toBe(2);
});

test('a clock set back a year holds an upload for five minutes at most', async () => {
  phone.time -= 365 * 24 * 60 * MINUTE;
  await phone.study('exponent-rules');
  await phone.wait(5 * MINUTE);
  await expectBackedUp();
});

test('submitting a test makes a backup due, even a blank one', async () => {
  await phone.services.tests.start({ kind: 'miniTest' });
  await phone.services.tests.submit();
  await phone.wait(5 * MINUTE);
  expect((await account.backup()).tables.testSessions).toHaveLength(1);
});

test('drills and cleared mistakes make a backup due', async () => {
  await answerInDrill(phone.services, 10);
  await phone.wait(5 * MINUTE);
  await expectBackedUp();

  const { practice } = phone.services;
  const [{ questionId }] = await practice.openMistakes();
  for (const sessionId of ['first', 'second']) {
    await practice.answerMistake({ sessionId, mistakeId: questionId }, answerTo(questionId));
  }
  await phone.wait(5 * MINUTE);
  expect((await account.backup()).tables.mistakes).toMatchObject([{ status: 'cleared' }]);
});

describe('once the limit has passed', () => {
  beforeEach(() => phone.wait(5 * MINUTE));

  test('an upload queued offline runs on reconnect', async () => {
    phone.line.offline = true;
    await phone.study('exponent-rules');
    expect(phone.state()).toMatchObject({ due: true, problem: 'offline' });
    await phone.reconnect();
    await expectBackedUp();
  });

  test('with 12,000 attempts the queue entry is tiny, and the upload runs at launch', async () => {
    await addAttempts(12_000);
    phone.line.offline = true;
    await phone.study('exponent-rules');
    expect((await phone.platform.settings.getItem('backupQueue')).length).toBeLessThan(100);
    phone.line.offline = false;
    await phone.killAndLaunch();
    await expectBackedUp();
  });

  test('a failing server is tried again later, not at every answer', async () => {
    phone.line.tamper = () => replyWith(500);
    await answerInDrill(phone.services, 5);
    await phone.settle();
    expect([phone.uploads(), phone.state().problem]).toEqual([2, 'server']);
    phone.line.tamper = (_call, send) => send();
    await phone.wait(5 * MINUTE);
    await expectBackedUp();
  });

  test('a lost reply is not taken for a conflict, even after a relaunch and more study', async () => {
    phone.line.tamper = (_call, send) => send().then(() => Promise.reject(new TypeError('Lost')));
    await phone.study('exponent-rules');
    await phone.killAndLaunch();
    await phone.study('signed-numbers');
    await phone.reconnect();
    await expectBackedUp();
  });

  test('a phone that fetched an upload is asked before it replaces the retry', async () => {
    phone.line.tamper = (_call, send) => send().then(() => Promise.reject(new TypeError('Lost')));
    await phone.study('exponent-rules');
    const other = await account.restoredPhone();
    await phone.study('signed-numbers');
    await phone.reconnect();

    await other.study('signed-numbers');
    expect(other.state().problem).toBe('conflict');
    await expectBackedUp();
  });

  test('a lesson whose mark was never stored is backed up at launch', async () => {
    phone.line.offline = true;
    jest.spyOn(phone.platform.settings, 'setItem').mockRejectedValueOnce(new Error('Full'));
    await phone.study('exponent-rules');
    phone.line.offline = false;
    await phone.killAndLaunch();
    await expectBackedUp();
    expect(phone.platform.outbox.chunks).toEqual([]);
  });

  test('study during an upload is saved at once, and left whole for the next upload', async () => {
    await addAttempts(2000);
    await takeLesson(phone.services, 'exponent-rules');
    const { attempts, profile } = await phone.tables();
    await phone.settle(() => phone.state().uploading);
    await takeLesson(phone.services, 'signed-numbers');
    expect(phone.uploads()).toBe(1);

    await phone.settle();
    expect(await account.backup()).toMatchObject({ xp: profile[0].xp, tables: { attempts } });
    await phone.wait(5 * MINUTE);
    await expectBackedUp();
  });

  test('after another phone uploads, this one is asked and that revision is intact', async () => {
    const other = await account.restoredPhone();
    await other.study('exponent-rules');
    const theirs = await account.backup();

    await phone.study('signed-numbers', { misses: 3 });
    expect(phone.state().choice).toMatchObject({ isLinked: true, backup: { xp: theirs.xp } });
    phone.services.backup.dismissChoice();
    await phone.study('signed-numbers');
    await phone.wait(10 * MINUTE);
    expect(phone.state()).toMatchObject({ choice: null, problem: 'conflict' });
    await phone.killAndLaunch();
    expect(phone.state().choice).not.toBeNull();
    expect(await account.backup()).toEqual(theirs);

    phone.services.backup.dismissChoice();
    await phone.services.backup.compare();
    await phone.keepPhone();
    await expectBackedUp();
  });

  test("a newer app's backup is never overwritten", async () => {
    await account.rewriteBackup((snapshot) => (snapshot.schemaVersion = 99));
    await phone.study('exponent-rules');
    expect(phone.state()).toMatchObject({ choice: null, problem: 'newerBackup' });
    expect((await account.backup()).schemaVersion).toBe(99);
  });

  test('a 401 drops the link and keeps the progress', async () => {
    await account.revoke(await phone.token());
    await phone.study('exponent-rules');
    await phone.killAndLaunch();
    expect(await phone.profile()).toMatchObject({ remoteUserId: null, signedOut: 1 });
    expect(await phone.token()).toBeUndefined();
    expect(await phone.services.lessons.history()).toHaveLength(2);
  });
});

test('a token found beside an empty database is discarded', async () => {
  const reinstalled = await account.newPhone();
  reinstalled.platform.tokens = phone.platform.tokens;
  await reinstalled.killAndLaunch();
  expect([await reinstalled.token(), reinstalled.line.calls]).toEqual([undefined, []]);
});

test('a database copied to a phone without the token asks for sign-in', async () => {
  await phone.platform.tokens.remove('session');
  await phone.killAndLaunch();
  expect(await phone.profile()).toMatchObject({ remoteUserId: null, signedOut: 1 });
});
