import type { IdentityProvider } from '@/platform/identity/IdentityProvider';

import type { DevSettingsStore } from '../settings';

/** Issues the identity tokens that the dev server's verifier accepts. */
export function createFakeIdentity(settings: DevSettingsStore): IdentityProvider {
  return {
    get provider() {
      return settings.getState().identityProvider;
    },
    async signIn() {
      const { identityProvider, signInOutcome, testLogin } = settings.getState();
      if (signInOutcome === 'fail') throw new Error('signInOutcome=fail');
      if (signInOutcome === 'cancel') return null;
      return { provider: identityProvider, identityToken: `test-login:${testLogin}` };
    },
    async signOut() {},
  };
}
