import { expoSecureStore } from '../expoSecureStore';

const mockGetValue = jest.fn();
const mockSetValue = jest.fn();

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getValueWithKeyAsync: (...parameters: unknown[]) => mockGetValue(...parameters),
  setValueWithKeyAsync: (...parameters: unknown[]) => mockSetValue(...parameters),
}));

test('keeps values out of backups', async () => {
  await expoSecureStore.setItem('session', 'token');

  expect(mockSetValue).toHaveBeenLastCalledWith('token', 'session', {
    keychainAccessible: 'this-device-only',
  });
});

test('stores keys that differ only in refused characters separately', async () => {
  await expoSecureStore.setItem('users/1', 'first');
  await expoSecureStore.setItem('users:1', 'second');

  const [[, firstKey], [, secondKey]] = mockSetValue.mock.calls.slice(-2);
  expect(firstKey).not.toBe(secondKey);
});

test('rejects a failed read instead of reporting the key as absent', async () => {
  mockGetValue.mockRejectedValue(new Error('Keychain is locked'));

  await expect(expoSecureStore.getItem('key')).rejects.toThrow('locked');
});
