import { signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { IdentityProvider } from './IdentityProvider';

function isCancellation(error: unknown): boolean {
  return (error as { code?: string } | null)?.code === 'ERR_REQUEST_CANCELED';
}

export const appleIdentity: IdentityProvider = {
  provider: 'apple',

  async signIn() {
    // Apple puts the hash in the token; the server checks it against the raw nonce.
    const nonce = randomUUID();
    const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
    try {
      // No scope is requested: the app needs neither a name nor an email address.
      const { identityToken, authorizationCode } = await signInAsync({ nonce: nonceHash });
      if (!identityToken) throw new Error('Apple credential has identityToken=null');
      return {
        provider: 'apple',
        identityToken,
        nonce,
        authorizationCode: authorizationCode ?? undefined,
      };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },

  // Apple keeps no session in the app, and its `signOutAsync` shows a sign-in dialog.
  async signOut() {},
};
