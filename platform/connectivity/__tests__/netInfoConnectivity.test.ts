import NetInfo from '@react-native-community/netinfo';

import { emitAppState } from '../../lifecycle/__tests__/emitAppState';
import { createNetInfoConnectivity } from '../netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(isConnected: boolean | null): void {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as never);
}

test('counts an unknown state as online', () => {
  const connectivity = createNetInfoConnectivity();

  emitState(null);

  expect(connectivity.isOnline()).toBe(true);
});

test('reports changes only', () => {
  const listener = jest.fn();
  createNetInfoConnectivity().subscribe(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reads the state again on foreground', () => {
  createNetInfoConnectivity();

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
