import { Platform } from 'react-native';

import { createTestDatabase } from '../../server/test/support/testDatabase';
import { holdTimers } from '../support/backupPhones';
import { forkApi } from '../support/forkApi';
import { playHistory } from './playHistory';

const QUICK_SHARE = 40;
const HISTORIES = Number(process.env.FAULT_HISTORIES ?? QUICK_SHARE);
// Days of use pass in a second here.
const RATES = { perAddress: 1e6, perToken: 1e6 };

let database;
let api;

beforeAll(async () => {
  database = await createTestDatabase();
  api = await forkApi({ databaseUrl: database.url, rates: RATES });
});
afterAll(async () => {
  await api?.close();
  await database?.drop();
});
holdTimers();

// The iOS and Android presets play half each, from different seeds.
const numbers = Array.from({ length: HISTORIES / 2 }, (_, index) => index + 1);

test.each(numbers)('history %i keeps the four invariants', async (number) => {
  expect(await playHistory(api, `${Platform.OS} ${number}`)).toEqual([]);
});
