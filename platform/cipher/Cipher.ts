/** AES-256-GCM with base64 keys, and random identifiers. */
export interface Cipher {
  generateKey(): Promise<string>;
  /** Returns the nonce, ciphertext and tag, concatenated. */
  encrypt(plaintext: Uint8Array, key: string): Promise<Uint8Array>;
  /** Rejects when `key` is wrong or the bytes were altered. */
  decrypt(sealed: Uint8Array, key: string): Promise<Uint8Array>;
  generateUuid(): string;
}
