import { Platform } from 'react-native';

/** Average power at or below this is level 0. */
const FLOOR_DB = -55;
/** Android meters the peak of each interval, which for speech is about this far above its average. */
const CREST_FACTOR_DB = 12;
/** What expo-audio reports on Android when every sample is 0. */
const DIGITAL_SILENCE_DB = -160;

/** Converts expo-audio's `metering` to a level in 0..1, on the same scale for both systems. */
export function convertMeteringToLevel(meteringDb = FLOOR_DB): number {
  const averageDb = Platform.OS === 'android' ? meteringDb - CREST_FACTOR_DB : meteringDb;
  const level = 1 - averageDb / FLOOR_DB;
  return Number.isFinite(level) ? Math.min(1, Math.max(0, level)) : 0;
}

/** During a call, Android keeps the recorder running and replaces its input with zeros. */
export function isInputMuted(meteringDb?: number): boolean {
  return Platform.OS === 'android' && meteringDb === DIGITAL_SILENCE_DB;
}
