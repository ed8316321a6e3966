import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { appleIdentity } from '../appleIdentity';
import { createGoogleIdentity } from '../googleIdentity';
import { platformIdentity } from '../platformIdentity';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm: string, value: string) => `${algorithm}(${value})`,
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn() },
}));

test('each platform uses its own provider', () => {
  expect(platformIdentity.provider).toBe(Platform.OS === 'ios' ? 'apple' : 'google');
});

describe('Apple', () => {
  test('gets the hash of the nonce, and the server gets the raw nonce', async () => {
    jest
      .mocked(signInAsync)
      .mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code' } as never);

    const credential = await appleIdentity.signIn();

    expect(signInAsync).toHaveBeenLastCalledWith({ nonce: 'SHA-256(raw-nonce)' });
    expect(credential).toEqual({
      provider: 'apple',
      identityToken: 'jwt',
      nonce: 'raw-nonce',
      authorizationCode: 'code',
    });
  });

  test('resolves to null when the user cancels', async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await appleIdentity.signIn()).toBeNull();
  });

  test('rejects on other failures', async () => {
    jest.mocked(signInAsync).mockRejectedValue(new Error('ERR_REQUEST_UNKNOWN'));

    await expect(appleIdentity.signIn()).rejects.toThrow('ERR_REQUEST_UNKNOWN');
  });
});

describe('Google', () => {
  test('returns a token issued for the web client', async () => {
    jest
      .mocked(GoogleSignin.signIn)
      .mockResolvedValue({ type: 'success', data: { idToken: 'jwt' } } as never);

    const credential = await createGoogleIdentity('client-id').signIn();

    expect(GoogleSignin.configure).toHaveBeenLastCalledWith({ webClientId: 'client-id' });
    expect(credential).toEqual({ provider: 'google', identityToken: 'jwt' });
  });

  test('resolves to null when the user cancels', async () => {
    jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'cancelled', data: null });

    expect(await createGoogleIdentity('client-id').signIn()).toBeNull();
  });

  test('names the missing setting when there is no client id', async () => {
    await expect(createGoogleIdentity(undefined).signIn()).rejects.toThrow(
      'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
    );
  });
});
