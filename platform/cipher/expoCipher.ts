import {
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  getRandomValues,
} from 'expo-crypto';
import { v4 as uuidV4 } from 'uuid';

import type { Cipher } from './Cipher';

const UUID_BYTE_COUNT = 16;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const expoCipher: Cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded('base64');
  },

  async encrypt(plaintext, key) {
    const sealed = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key, 'base64'));
    return sealed.combined();
  },

  async decrypt(sealed, key) {
    const encryptionKey = await AESEncryptionKey.import(key, 'base64');
    const output = await aesDecryptAsync(AESSealedData.fromCombined(sealed), encryptionKey);
    // Android returns a buffer of `Cipher.getOutputSize` bytes, which is only an upper bound.
    return output.slice(0, sealed.length - NONCE_BYTE_COUNT - TAG_BYTE_COUNT);
  },

  // Hermes has no global `crypto`, which `uuid` uses by default.
  generateUuid: () => uuidV4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
};
