import { describeComparison } from './comparison';
import { measureTake } from './measurements';
import { selectDeviceObservations } from './selectDeviceObservations';
import { selectRuleObservations } from './selectRuleObservations';
import { selectTip } from './tips/selectTip';
import type { Reflection, ReflectionPart, ReflectionRequest } from './types';
import { renderSelection } from './wording';

/** Kind of every part of the reflection on a take with too little speech. */
export const INSUFFICIENT_SPEECH_KIND = 'insufficient_speech';
/** A shorter transcript has too little to quote for a device reflection. */
const MIN_DEVICE_WORD_COUNT = 8;

function createInsufficientSpeechReflection(): Reflection {
  const createPart = (text: string): ReflectionPart => ({
    kind: INSUFFICIENT_SPEECH_KIND,
    text,
    momentSec: null,
  });
  return {
    source: 'rule',
    worked: createPart('We couldn’t hear enough of this take to reflect on it.'),
    pattern: createPart(
      'Very little speech reached the microphone. It may have been covered or far away.',
    ),
    tryNext: createPart(
      'Hold the phone about a hand’s length away, and check that the waveform moves as you talk.',
    ),
    surprise: createPart(
      'Nothing to report this time. Play the take to hear what the phone picked up.',
    ),
    comparison: null,
  };
}

/**
 * Writes the reflection on a take. Deterministic. The returned `source` is "rule", whatever was
 * requested, when the take has too little speech or no usable transcript.
 */
export function createReflection(request: ReflectionRequest): Reflection {
  const { analysis, prompt, history, previousAttempt } = request;
  const measurements = measureTake(analysis);
  if (!('pausesPerMin' in measurements)) return createInsufficientSpeechReflection();

  const source = analysis.words.length >= MIN_DEVICE_WORD_COUNT ? request.source : 'rule';
  const context = { analysis, measurements, prompt, history, isRetry: previousAttempt !== null };
  const selection =
    source === 'device'
      ? selectDeviceObservations(context, request)
      : selectRuleObservations(context);
  const tryNext = selectTip(selection.pattern, request);
  const { worked, pattern, surprise } = renderSelection(selection, tryNext, request);
  const comparison =
    previousAttempt && describeComparison(measurements, previousAttempt, analysis.language);
  return { source, worked, pattern, tryNext, surprise, comparison };
}
