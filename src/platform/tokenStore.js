import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// Readable while the screen is locked, and never copied to another phone by a device backup.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Secrets, in the iOS keychain or behind the Android keystore. */
export function createPhoneTokens() {
  return {
    get: (key) => getItemAsync(key, options),
    set: (key, text) => setItemAsync(key, text, options),
    remove: (key) => deleteItemAsync(key, options),
  };
}
