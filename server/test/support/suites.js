import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before } from 'node:test';
import { startApi } from '../../../dev/api/startApi.js';
import { createTestDatabase } from './testDatabase.js';

export const STORAGES = ['PostgreSQL', 'memory'];

/** Runs an API for the enclosing suite. The object is filled in before the suite's first test. */
export function apiForSuite(storage, options) {
  const api = {};
  before(async () => {
    api.database = storage === 'PostgreSQL' ? await createTestDatabase() : undefined;
    Object.assign(api, await startApi({ databaseUrl: api.database?.url, ...options }));
  });
  after(async () => {
    await api.close?.();
    await api.database?.drop();
  });
  return api;
}

export async function directoryForTest(test) {
  const directory = await mkdtemp(join(tmpdir(), 'gentle-slope-'));
  test.after(() => rm(directory, { recursive: true }));
  return directory;
}
