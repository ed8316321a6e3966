import { Platform } from 'react-native';

import { convertMeteringToLevel } from '../metering';

test.each([
  [-160, 0],
  [20, 1],
  [NaN, 0],
  [undefined, 0],
])('converts metering of %s dB to level %s', (meteringDb, expectedLevel) => {
  expect(convertMeteringToLevel(meteringDb)).toBe(expectedLevel);
});

test('gives the same level for the average on iOS and the peak on Android', () => {
  const meteringDb = Platform.OS === 'ios' ? -27.5 : -15.5;

  expect(convertMeteringToLevel(meteringDb)).toBe(0.5);
});
