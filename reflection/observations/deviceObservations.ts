import { observeDirectAddress, observeMissingAddress, observeQuestion } from './audience';
import { collectObservations } from './collect';
import {
  observeContrast,
  observeExample,
  observeImage,
  observeMissingExample,
  observeMissingReason,
  observeNumber,
  observeReason,
  observeSignposts,
} from './content';
import {
  observeFillerCluster,
  observeFillerFreeStretch,
  observeRepeatedFiller,
  observeSentenceStartFillers,
} from './fillers';
import {
  observeClearClosing,
  observeDirectOpening,
  observeLateStart,
  observePreamble,
  observePromptEcho,
  observeTimeLimitCutoff,
  observeTrailingClosing,
} from './framing';
import { observeMetricPatterns, observeMetricStrengths } from './metrics';
import { observeSpeakingTime, OUTLIER_OBSERVERS } from './outliers';
import {
  observeFollowedTip,
  observeOpenTip,
  observeRecentChange,
  observeRecentImprovement,
} from './progress';
import {
  observeAcceleration,
  observeClauseEndPause,
  observeFastestStretch,
  observeLongRun,
  observeMidPhrasePauses,
  observeRushedOpening,
  observeSteadyPace,
} from './timing';
import type { Observation, ObservationContext, Observer, PatternObservation } from './types';
import {
  observeFinalWords,
  observeLongestWord,
  observePointOfView,
  observeRepeatedOpeningWord,
  observeRepeatedPhrase,
  observeRepeatedWord,
} from './vocabulary';
import {
  observeEmphasisedWord,
  observeFadingEnding,
  observeFirmEnding,
  observeMonotoneStretch,
  observePitchLift,
  observeQuietStretch,
} from './voice';
import {
  observeChainedClauses,
  observeHedges,
  observeLongSentence,
  observeRepeatedIntensifier,
  observeRestarts,
  observeVagueWords,
} from './wordChoice';

const STRENGTH_OBSERVERS: Observer[] = [
  observeClauseEndPause,
  observeSteadyPace,
  observeFirmEnding,
  observeFillerFreeStretch,
  observeDirectOpening,
  observePromptEcho,
  observeClearClosing,
  observeExample,
  observeReason,
  observeContrast,
  observeImage,
  observeNumber,
  observeSignposts,
  observeQuestion,
  observeDirectAddress,
  observeRecentImprovement,
];

const PATTERN_OBSERVERS: Observer<PatternObservation>[] = [
  observeSentenceStartFillers,
  observeRepeatedFiller,
  observeFillerCluster,
  observeRushedOpening,
  observeAcceleration,
  observeLongRun,
  observeMidPhrasePauses,
  observeFadingEnding,
  observeQuietStretch,
  observeMonotoneStretch,
  observeTimeLimitCutoff,
  observePreamble,
  observeLateStart,
  observeTrailingClosing,
  observeHedges,
  observeRestarts,
  observeRepeatedIntensifier,
  observeVagueWords,
  observeChainedClauses,
  observeMissingAddress,
  observeMissingReason,
  observeMissingExample,
  observeLongSentence,
];

const SURPRISE_OBSERVERS: Observer[] = [
  observePitchLift,
  observeEmphasisedWord,
  observeFastestStretch,
  observeRepeatedWord,
  observeRepeatedPhrase,
  observeRepeatedOpeningWord,
  observeLongestWord,
  observePointOfView,
  observeRecentChange,
  ...OUTLIER_OBSERVERS,
  observeFinalWords,
  observeSpeakingTime,
];

export interface Candidates {
  strengths: Observation[];
  patterns: PatternObservation[];
  surprises: Observation[];
}

/** Everything that is true of a take with a transcript. No list is empty. */
export function collectDeviceObservations(context: ObservationContext): Candidates {
  const strengths = [
    ...collectObservations(STRENGTH_OBSERVERS, context),
    ...observeMetricStrengths(context),
  ];
  const patterns = [
    ...collectObservations(PATTERN_OBSERVERS, context),
    ...observeMetricPatterns(context),
  ];
  const hasLongRun = patterns.some(({ kind }) => kind === 'long_run');
  return {
    strengths: strengths.concat(observeFollowedTip(context, strengths) ?? []),
    patterns: patterns.concat(observeOpenTip(context, patterns) ?? []),
    // A run that is long enough to be a pattern is not also presented as a pleasant surprise.
    surprises: collectObservations(SURPRISE_OBSERVERS, context).filter(
      ({ kind }) => !(hasLongRun && kind === 'longest_run'),
    ),
  };
}
