import { createHash, randomUUID } from 'node:crypto';

import { seededRandom } from '@/rules/random';
import { createServices } from '@/services/createServices';

import {
  createMemoryFiles,
  createMemoryOutbox,
  createMemorySettings,
  createMemoryTokens,
} from './memoryStores';
import { API_URL, createPackHost } from './packHost';
import { openSqlite } from './sqlite';

/** A phone with a fresh install: the real services on real SQLite, and a clock set by `time`. */
export async function createTestPhone(overrides) {
  const sqlite = await openSqlite();
  const host = createPackHost();
  const phone = {
    sqlite,
    host,
    time: Date.parse('2027-01-04T15:00:00Z'),
    rows: (sql, values) => sqlite.getAllAsync(sql, values),
    async relaunch() {
      phone.services = await createServices(phone.platform);
      return phone.services;
    },
    platform: {
      apiUrl: API_URL,
      appVersion: '1.2.3',
      trustsUrl: (url) => String(url).startsWith('https://'),
      fetch: host.fetch,
      files: createMemoryFiles(),
      settings: createMemorySettings(),
      languages: () => ['en-US'],
      tokens: createMemoryTokens(),
      outbox: createMemoryOutbox((...request) => phone.platform.fetch(...request)),
      network: { isOffline: async () => false, onReconnect: () => () => {} },
      signIn: async () => null,
      purchases: { storeUrl: 'https://store.test', check: async () => 'owned' },
      openDatabase: async () => sqlite,
      sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
      now: () => phone.time,
      newId: randomUUID,
      random: seededRandom('phone'),
      ...overrides,
    },
  };
  await phone.relaunch();
  return phone;
}

/** The same, after Welcome and the course download. */
export async function createStudentPhone(overrides) {
  const phone = await createTestPhone(overrides);
  await phone.services.profile.create({ username: 'ana_22', language: 'en' });
  await phone.services.packs.download('en');
  return phone;
}
