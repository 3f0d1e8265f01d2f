import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { fetch } from 'expo/fetch';

import { speech } from './speech';

async function sha256(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The parts of the platform that need no stand-in. */
export const device = {
  appVersion: Constants.expoConfig.version,
  openDatabase: () => openDatabaseAsync('gentle-slope.db'),
  settings: AsyncStorage,
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  fetch,
  sha256,
  speech,
  now: () => Date.now(),
  newId: randomUUID,
  random: Math.random,
};
