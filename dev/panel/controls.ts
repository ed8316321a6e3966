import { SAMPLE_NAMES } from '../samples/sampleData';
import type { DevSettings } from '../settings';

export type Control = {
  [Key in keyof DevSettings]: { key: Key; label: string; options: readonly DevSettings[Key][] };
}[keyof DevSettings];

export const ACCOUNT_CONTROLS: Control[] = [
  {
    key: 'testLogin',
    label: 'Test login (next sign-in)',
    options: ['asha', 'ben', 'chitra', 'dev'],
  },
  { key: 'signInOutcome', label: 'Sign-in outcome', options: ['complete', 'cancel', 'fail'] },
  {
    key: 'billingOutcome',
    label: 'Billing outcome',
    options: ['complete', 'cancel', 'fail', 'pending', 'restore'],
  },
];

/** A phone uses its real adapters, which these settings do not affect. */
export const BROWSER_CONTROLS: Control[] = [
  { key: 'audioSource', label: 'Audio source', options: [...SAMPLE_NAMES, 'microphone'] },
  { key: 'replaySpeed', label: 'Replay speed', options: [1, 4, 10, 30] },
  { key: 'isOnline', label: 'Online', options: [true, false] },
  {
    key: 'microphonePermission',
    label: 'Microphone permission',
    options: ['granted', 'undetermined', 'denied'],
  },
  {
    key: 'speechModelStatus',
    label: 'Speech model',
    options: ['ready', 'downloadable', 'unavailable'],
  },
  {
    key: 'recorderFault',
    label: 'Recorder fault',
    options: ['none', 'interruption', 'failure', 'emptyFile'],
  },
  { key: 'isDiskFull', label: 'Disk full', options: [false, true] },
  { key: 'isNotificationAllowed', label: 'Notifications allowed', options: [true, false] },
  { key: 'clockOffsetDays', label: 'Clock offset in days', options: [-7, -1, 0, 1, 7, 31] },
];
