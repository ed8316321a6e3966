import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { IdentityProvider } from './IdentityProvider';

/** `webClientId` becomes the audience of the identity token, which the server checks. */
export function createGoogleIdentity(webClientId: string | undefined): IdentityProvider {
  GoogleSignin.configure({ webClientId });

  return {
    provider: 'google',

    async signIn() {
      if (!webClientId) throw new Error('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is not set');
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken) throw new Error('Google credential has idToken=null');
      return { provider: 'google', identityToken: response.data.idToken };
    },

    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}
