import type { Analysis } from '@/analysis/types';

import type { Measurements } from '../measurements';
import type { TipGoal } from '../tips/catalog';
import type { ReflectionRequest, TakeDigest } from '../types';

/** The subject of an observation. No two parts of a reflection share one. */
export type Topic =
  | 'pace'
  | 'pauses'
  | 'fillers'
  | 'energy'
  | 'pitch'
  | 'fluency'
  | 'certainty'
  | 'vocabulary'
  | 'opening'
  | 'closing'
  | 'detail'
  | 'reasoning'
  | 'structure'
  | 'audience'
  | 'prompt'
  | 'completion'
  | 'duration';

export interface Observation {
  kind: string;
  topic: Topic;
  /** Strength of the evidence, in 0..1. */
  weight: number;
  momentSec: number | null;
  /** Alternative wordings of the fact, each a clause without final punctuation. */
  statements: string[];
  /** Alternative clauses on the effect. Each one can follow any statement after a comma. */
  effects: string[];
}

export interface PatternObservation extends Observation {
  goal: TipGoal;
  /** A quotation for the tips that name the speaker's own word. */
  tipQuote?: string;
  /** True for a metric that is inside its band, and so only leans towards a limit. */
  isTendency?: boolean;
}

export interface Selection {
  worked: Observation;
  pattern: PatternObservation;
  surprise: Observation;
}

export interface ObservationContext {
  analysis: Analysis;
  measurements: Measurements;
  prompt: ReflectionRequest['prompt'];
  /** Earlier takes, newest first. */
  history: TakeDigest[];
  /** True for "Try again", whose comparison reports the changes, so the parts do not. */
  isRetry: boolean;
}

/** Returns null when the take holds no evidence for the observation. */
export type Observer<Result = Observation> = (context: ObservationContext) => Result | null;
