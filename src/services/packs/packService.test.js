import { strToU8, unzipSync, zipSync } from 'fflate';

import { asPack, smallPack } from '../../../test/support/smallPack';
import { createTestPhone } from '../../../test/support/testPhone';
import { claimingTenBytes } from '../../../test/support/zipBomb';

let phone;
let host;

const download = () => phone.services.packs.download('en');
const state = () => phone.services.packs.store.getState();
const failsWith = (code) => expect(download()).rejects.toMatchObject({ code });

function publish(changedEntries = { 'note.txt': strToU8('new') }) {
  const bytes = zipSync({ ...unzipSync(host.pack.bytes), ...changedEntries }, { level: 0 });
  host.pack = { ...asPack(bytes), version: 'next' };
}

async function loseConnectionPartWay() {
  host.cutAfterBytes = host.pack.sizeBytes * 0.4;
  await failsWith('offline');
  delete host.cutAfterBytes;
  return state().packs.at(-1).downloadedBytes;
}

beforeEach(async () => {
  phone = await createTestPhone();
  ({ host } = phone);
});

test('the shipped lessons open before a download, and all of them offline after it', async () => {
  expect(['signed-numbers', 'slope'].map(state().course.hasLesson)).toEqual([true, false]);

  await download();
  host.offline = true;
  await phone.relaunch();

  expect(state().course.lesson('slope').id).toBe('slope');
  expect(host.requests.map(({ headers }) => headers.get('X-App-Version'))).toEqual([
    '1.2.3',
    '1.2.3',
  ]);
});

test('after a kill at 40%, Retry asks only for the remaining bytes', async () => {
  const downloadedBytes = await loseConnectionPartWay();
  await phone.rows("UPDATE contentPacks SET status = 'downloading', downloadedBytes = 0");

  await phone.relaunch();
  expect(state().packs).toMatchObject([{ downloadedBytes }]);
  await download();

  expect(downloadedBytes / host.pack.sizeBytes).toBeCloseTo(0.4);
  expect(host.requests.at(-1).headers.get('Range')).toBe(`bytes=${downloadedBytes}-`);
  expect(state().packs).toMatchObject([{ status: 'ready', sha256: host.pack.sha256 }]);
});

test('a server that ignores Range makes the download start over', async () => {
  await loseConnectionPartWay();
  host.ignoresRange = true;
  await download();

  expect(state().complete).toBe(true);
});

test('a partial file is not continued with a newer version', async () => {
  await loseConnectionPartWay();
  publish();
  await download();

  expect(host.requests.at(-1).headers.get('Range')).toBeNull();
  expect(await phone.platform.files.list()).toEqual([`${host.pack.sha256}.zip`]);
});

test('fifteen seconds without progress is a failure', async () => {
  jest.useFakeTimers();
  host.stallAfterBytes = 1;
  const outcome = jest.fn();
  download().catch(outcome);

  await jest.advanceTimersByTimeAsync(14_900);
  expect(outcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(200);
  expect(outcome).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
  jest.useRealTimers();
});

test('a pack damaged on the disk falls back to the shipped lessons and downloads again', async () => {
  await download();
  const { files } = phone.platform;
  const [name] = await files.list();
  await files.remove(name);
  await files.append(name, new Uint8Array(host.pack.sizeBytes));

  await phone.relaunch();
  expect(state().complete).toBe(false);
  await download();
  expect(state().complete).toBe(true);
});

test('a test started as an update lands is drawn from the new course', async () => {
  await download();
  host.pack = smallPack(['slope', 'exponent-rules']);
  let started;
  phone.sqlite.failWhen = (sql) => {
    const isSwapping = sql === 'DELETE FROM contentPacks WHERE language = ?';
    if (isSwapping) started = phone.services.tests.start({ kind: 'miniTest' });
  };
  await download();
  await started;
  const { questionIds } = phone.services.tests.store.getState().session;
  expect(questionIds.filter(state().course.question)).toHaveLength(10);
});

test('removing the pack frees its file and keeps the shipped lessons', async () => {
  await download();
  await phone.services.packs.remove('en');

  expect(await phone.platform.files.list()).toEqual([]);
  expect(['signed-numbers', 'slope'].map(state().course.hasLesson)).toEqual([true, false]);
});

const newerFormat = { 'course.zip': zipSync({ 'manifest.json': strToU8('{"format":99}') }) };
const bomb = zipSync({ 'manifest.json': new Uint8Array(20_000_000) });

const activeTest = `INSERT INTO testSessions (id, kind, questionIds, startedAt, durationSec, status)
  VALUES ('t', 'miniTest', '[]', '2027-01-04T15:00:00Z', 720, 'active')`;

test.each([
  ['a 404', 'server', () => (host.fileResponse = { status: 404 })],
  ['a page of HTML', 'damaged', () => (host.fileResponse = { body: strToU8('<html>') })],
  ['more bytes than promised', 'damaged', () => (host.pack.sizeBytes = 1000)],
  ['an address that is not https', 'server', () => (host.pack.url = 'http://api.test/en.zip')],
  ['a size past the limit', 'tooLarge', () => (host.pack.sizeBytes = 1e9)],
  ['a newer format', 'newerFormat', () => publish(newerFormat)],
  [
    'a body that ends early',
    'damaged',
    () => (host.fileResponse = { body: host.pack.bytes.slice(0, 9000) }),
  ],
  [
    'a pack published in part',
    'damaged',
    () => (host.pack = asPack(host.pack.bytes.slice(0, 9000))),
  ],
  ['a compression bomb', 'tooLarge', () => (host.pack = asPack(bomb))],
  ['a bomb inside a section', 'tooLarge', () => publish({ 'course.zip': bomb })],
  [
    'a bomb that hides its size',
    'damaged',
    () => publish({ 'course.zip': claimingTenBytes(bomb) }),
  ],
  ['low storage', 'lowStorage', () => (phone.platform.files.freeBytes = async () => 1000)],
  ['an active test', 'testActive', () => phone.rows(activeTest)],
])('an update that meets %s fails as %s and keeps the old pack', async (_case, code, arrange) => {
  await download();
  const { sha256 } = host.pack;
  publish();
  await arrange();

  await failsWith(code);
  await phone.relaunch();

  expect(state().complete).toBe(true);
  expect(state().packs.filter(({ status }) => status === 'ready')).toMatchObject([{ sha256 }]);
  expect(state().packs.map(({ status }) => status)).not.toContain('downloading');
});
