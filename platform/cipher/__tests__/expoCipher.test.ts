import { createDecipheriv } from 'node:crypto';

import { validate } from 'uuid';

import { expoCipher as cipher } from '../expoCipher';

// expo-crypto's WebCrypto module has the native module's interface and does real AES.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

const PLAINTEXT = Uint8Array.from(Buffer.from('my own words'));

test('decrypts what it encrypted', async () => {
  const key = await cipher.generateKey();

  expect(await cipher.decrypt(await cipher.encrypt(PLAINTEXT, key), key)).toEqual(PLAINTEXT);
});

test('produces AES-256-GCM as nonce, ciphertext and tag', async () => {
  const key = await cipher.generateKey();
  const sealed = await cipher.encrypt(PLAINTEXT, key);

  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), sealed.slice(0, 12));
  decipher.setAuthTag(sealed.slice(-16));

  expect(`${decipher.update(sealed.slice(12, -16))}${decipher.final()}`).toBe('my own words');
});

test('drops the unused end of an oversized output buffer', async () => {
  const key = await cipher.generateKey();
  const sealed = await cipher.encrypt(PLAINTEXT, key);
  jest
    .spyOn(jest.requireMock('expo-crypto/build/aes/ExpoCryptoAES').default, 'decryptAsync')
    .mockResolvedValueOnce(Uint8Array.of(...PLAINTEXT, ...new Uint8Array(16)));

  expect(await cipher.decrypt(sealed, key)).toEqual(PLAINTEXT);
});

test('rejects a wrong key', async () => {
  const sealed = await cipher.encrypt(PLAINTEXT, await cipher.generateKey());

  await expect(cipher.decrypt(sealed, await cipher.generateKey())).rejects.toBeDefined();
});

test('rejects altered bytes', async () => {
  const key = await cipher.generateKey();
  const sealed = await cipher.encrypt(PLAINTEXT, key);
  sealed[14] ^= 1;

  await expect(cipher.decrypt(sealed, key)).rejects.toBeDefined();
});

test('generates a UUID without a global crypto, as on Hermes', () => {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto')!;
  Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });
  try {
    expect(validate(cipher.generateUuid())).toBe(true);
  } finally {
    Object.defineProperty(globalThis, 'crypto', descriptor);
  }
});
