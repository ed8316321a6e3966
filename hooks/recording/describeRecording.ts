import { MAX_TAKE_DURATION_SEC, MIN_TAKE_DURATION_SEC } from '@/constants/limits';

import type { RecordingPhase, RecordingState } from './RecordingController';

const WRAP_UP_DURATION_SEC = 15;

const PHASE_ANNOUNCEMENTS: Partial<Record<RecordingPhase, string>> = {
  countdown: 'Recording starts in a few seconds',
  recording: 'Recording',
  paused: 'Recording paused',
  stopped: 'Recording stopped',
};

export function getRecordingAnnouncement(phase: RecordingPhase): string | null {
  return PHASE_ANNOUNCEMENTS[phase] ?? null;
}

export function getRecordingHint({ phase, wholeSeconds, isInputSilent }: RecordingState): string {
  const secondsToMinimum = MIN_TAKE_DURATION_SEC - wholeSeconds;
  const isLongEnough = secondsToMinimum <= 0;
  if (phase === 'paused') {
    return isLongEnough
      ? 'Paused. Carry on, or save it now.'
      : 'Paused. Carry on when you’re ready.';
  }
  if (phase === 'stopped') {
    if (!isLongEnough) return 'The microphone stopped early. Start over when you’re ready.';
    return wholeSeconds >= MAX_TAKE_DURATION_SEC
      ? 'That’s two minutes. Save it to see your reflection.'
      : 'Save it to see your reflection.';
  }
  if (isInputSilent) return 'We can’t hear you. Check that nothing is covering the microphone.';
  if (!isLongEnough) {
    return `${secondsToMinimum} more ${secondsToMinimum === 1 ? 'second' : 'seconds'} and you can stop.`;
  }
  return MAX_TAKE_DURATION_SEC - wholeSeconds <= WRAP_UP_DURATION_SEC
    ? 'Nearly two minutes. Time for your last line.'
    : 'Stop whenever you’ve said it.';
}
