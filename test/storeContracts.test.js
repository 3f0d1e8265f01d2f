import { Blob } from 'node:buffer';

import 'fake-indexeddb/auto';

import { createPhoneFiles } from '@/platform/files';
import { createPhoneTokens } from '@/platform/tokenStore';

import { createBrowserFiles } from '../dev/platform/browserFiles';
import { createBrowserTokens } from '../dev/platform/browserTokens';
import { createMemoryFiles, createMemoryTokens } from './support/memoryStores';

// The phone's stores run Expo's own JavaScript. Beneath it are Expo's in-memory file system and,
// since expo-secure-store ships no such thing, this keychain.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map();
  return {
    getValueWithKeyAsync: async (key) => items.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => items.set(key, value),
    deleteValueWithKeyAsync: async (key) => items.delete(key),
  };
});

// What the browser's stores use, and React Native's preset replaces. They hold only immutable values.
Object.assign(global, { Blob, structuredClone: (value) => value });
global.navigator = { storage: { estimate: async () => ({ quota: 1000, usage: 10 }) } };

describe.each([
  ['phone', createPhoneFiles],
  ['browser', createBrowserFiles],
  ['test', createMemoryFiles],
])('the %s file store', (_name, createFiles) => {
  const files = createFiles();
  afterEach(async () => Promise.all((await files.list()).map(files.remove)));

  test('starts empty, and treats a missing file as having no bytes to read', async () => {
    expect([await files.list(), await files.size('none.zip')]).toEqual([[], 0]);
    await expect(files.read('none.zip')).rejects.toThrow();
    await expect(files.remove('none.zip')).resolves.toBeUndefined();
  });

  test('appends in order, taking only the part of a buffer that it is given', async () => {
    await files.append('a.zip', Uint8Array.of(0, 255));
    await files.append('a.zip', Uint8Array.of(9, 1, 2, 9).subarray(1, 3));
    expect([...(await files.read('a.zip'))]).toEqual([0, 255, 1, 2]);
    expect(await files.size('a.zip')).toBe(4);
  });

  test('removes one file, which can then start over', async () => {
    await files.append('a.zip', Uint8Array.of(1));
    await files.append('b.zip', Uint8Array.of(2));
    await files.remove('a.zip');
    expect(await files.list()).toEqual(['b.zip']);
    await files.append('a.zip', Uint8Array.of(3));
    expect([...(await files.read('a.zip'))]).toEqual([3]);
  });

  test('knows the free space', async () => {
    expect(await files.freeBytes()).toBeGreaterThan(0);
  });
});

describe.each([
  ['phone', createPhoneTokens],
  ['browser', createBrowserTokens],
  ['test', createMemoryTokens],
])('the %s token store', (_name, createTokens) => {
  const tokens = createTokens();

  test('gives null for a missing key, which can be removed all the same', async () => {
    await tokens.remove('missing');
    expect(await tokens.get('missing')).toBeNull();
  });

  test('keeps the latest text under each key, until that key is removed', async () => {
    await tokens.set('session', 'old');
    await tokens.set('session', '{"token":"é-_"}');
    await tokens.set('pendingDelete', 'copy');
    expect(await tokens.get('session')).toBe('{"token":"é-_"}');
    await tokens.remove('session');
    expect([await tokens.get('session'), await tokens.get('pendingDelete')]).toEqual([
      null,
      'copy',
    ]);
  });
});
