import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStore } from './KeyValueStore';

/** Keeps encryption keys out of backups, so that a backup holds only ciphertext. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** expo-secure-store accepts only letters, digits, ".", "-" and "_" in a key. */
function escapeKey(key: string): string {
  return key.replace(/[^a-z0-9.-]/gi, (character) => `_${character.charCodeAt(0)}_`);
}

export const expoSecureStore: SecureStore = {
  getItem: (key) => getItemAsync(escapeKey(key), OPTIONS),
  setItem: (key, value) => setItemAsync(escapeKey(key), value, OPTIONS),
  removeItem: (key) => deleteItemAsync(escapeKey(key), OPTIONS),
};
