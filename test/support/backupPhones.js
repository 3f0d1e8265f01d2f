import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import { createApiLine, fetchOverHttp, openSession } from './apiLine';
import { forkApi } from './forkApi';
import { takeLesson } from './studying';
import { createTestPhone } from './testPhone';

export const MINUTE = 60_000;
const ACCOUNT_ROUTES = /\/(auth|snapshot|account)\b/;

/** In this file's tests, timers move only when told. */
export function holdTimers() {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
  );
  afterEach(() => jest.useRealTimers());
}

/** Runs the real API for this test file, and gives `newAccount()`. */
export function setUpBackupTests() {
  let api;
  beforeAll(async () => {
    api = await forkApi();
  });
  afterAll(() => api.close());
  holdTimers();
  return () => createAccount(api);
}

/** One Google account: its phones, and its backup as the server holds it. */
function createAccount(api) {
  const name = randomUUID();
  const signIn = () => api.idTokenFor(name);
  const call = (token, method, path, body) =>
    fetchOverHttp(api.url + path, { method, headers: { Authorization: `Bearer ${token}` }, body });

  const newToken = async () => (await openSession(api.url, await signIn())).token;

  const account = {
    signIn,
    newPhone: () => createPhone(api, signIn),
    revoke: (token) => call(token, 'DELETE', '/auth/session'),

    /** A phone with one lesson done, which has not signed in. */
    async studentPhone(lessonId = 'signed-numbers', options = undefined) {
      const phone = await account.newPhone();
      await phone.services.profile.create({ username: 'ana_22', language: 'en' });
      await phone.services.packs.download('en');
      await phone.study(lessonId, options);
      return phone;
    },

    async linkedPhone() {
      const phone = await account.studentPhone();
      await phone.connect();
      return phone;
    },

    async restoredPhone() {
      const phone = await account.newPhone();
      await phone.connect();
      await phone.services.backup.keepBackup();
      return phone;
    },

    /** `{ revision, schemaVersion, tables, xp }`, or null. */
    async backup() {
      const reply = await call(await newToken(), 'GET', '/snapshot');
      if (reply.status === 404) return null;
      const snapshot = JSON.parse(await reply.text());
      const revision = Number(reply.headers.get('X-Snapshot-Revision'));
      return { ...snapshot, revision, xp: snapshot.tables.profile?.[0]?.xp };
    },

    /** Stores the backup as `change` leaves it, as another app version might have. */
    async rewriteBackup(change) {
      const { revision, xp, ...snapshot } = await account.backup();
      change(snapshot);
      const path = `/snapshot?baseRevision=${revision}&uploadId=${randomUUID()}`;
      await call(await newToken(), 'PUT', path, gzipSync(JSON.stringify(snapshot)));
    },
  };
  return account;
}

async function createPhone(api, signIn) {
  const line = createApiLine(api.url);
  const fetch = (url, options) =>
    (ACCOUNT_ROUTES.test(url) ? line : phone.host).fetch(url, options);
  const phone = await createTestPhone({ fetch, signIn, network: line.network });
  const state = () => phone.services.backup.store.getState();

  /** Lets background work run until `isDone`, or by default until there is none. */
  async function settle(isDone = () => line.inFlight === 0 && !state().uploading) {
    do {
      if (line.inFlight === 0) jest.advanceTimersByTime(1);
      await nextTurn();
    } while (!isDone());
  }

  const thenSettle =
    (action) =>
    async (...values) => {
      try {
        return await action(...values);
      } finally {
        await settle();
      }
    };

  return Object.assign(phone, {
    line,
    state,
    settle,
    profile: () => phone.services.profile.find(),
    token: async () => JSON.parse(await phone.platform.tokens.get('session'))?.token,
    uploads: () => line.calls.filter((call) => call === 'PUT /snapshot').length,
    connect: thenSettle(() => phone.services.backup.connect()),
    keepPhone: thenSettle(() => phone.services.backup.keepPhone()),
    deleteEverything: thenSettle(() => phone.services.deletion.deleteEverything()),
    study: thenSettle((lessonId, options) => takeLesson(phone.services, lessonId, options)),
    reconnect: thenSettle(line.reconnect),
    wait: thenSettle((ms) => {
      phone.time += ms;
      jest.advanceTimersByTime(ms);
    }),
    killAndLaunch: thenSettle(() => {
      jest.clearAllTimers();
      line.dropListeners();
      return phone.relaunch();
    }),

    async tables() {
      const names = await phone.rows("SELECT name FROM sqlite_schema WHERE type = 'table'");
      const read = async ({ name }) => [
        name,
        await phone.rows(`SELECT * FROM ${name} ORDER BY rowid`),
      ];
      return Object.fromEntries(await Promise.all(names.map(read)));
    },
  });
}
