export type Language = 'en' | 'hinglish';

export interface TimeSpan {
  startSec: number;
  endSec: number;
}

export interface TimedWord extends TimeSpan {
  text: string;
}

/** Output of speech recognition. `words` is null when the recogniser reports no timings. */
export interface Transcript {
  text: string;
  words: TimedWord[] | null;
}

/** One word of a transcript. `transcript.slice(startOffset, endOffset)` equals `text`. */
export interface Token {
  /** The word as transcribed, without surrounding punctuation. */
  text: string;
  /** Lower-case NFKC form with straight apostrophes, for matching. */
  normalized: string;
  startOffset: number;
  endOffset: number;
  /** Punctuation between this word and the next; empty when there is none. */
  trailingPunctuation: string;
}

/** A use of a filler over tokens `startIndex` (inclusive) to `endIndex` (exclusive). */
export interface FillerMatch {
  /** Canonical spelling, such as "you know" or "matlab". */
  filler: string;
  startIndex: number;
  endIndex: number;
}

export interface AnalyzedWord extends Token, TimeSpan {
  /** Median pitch in semitones from the take's median; null when unvoiced. */
  pitchSemitones: number | null;
  /** Mean level in dB from the take's mean speech level. */
  relativeLevelDb: number;
}

export interface SeriesPoint {
  timeSec: number;
  value: number;
}

/** Fields that need a transcript are null without one. */
export interface Metrics {
  wpm: number | null;
  pauseCount: number;
  longestPauseSec: number;
  energyDb: number;
  fillerCount: number | null;
  /** Counts by canonical spelling. Filled pauses heard only in the audio count as "um". */
  fillers: Record<string, number>;
}

/** Everything measured in one take. JSON-serialisable. */
export interface Analysis {
  language: Language;
  durationSec: number;
  /** Total duration of detected speech. */
  speechSec: number;
  /** False when the take holds too little speech to reflect on. */
  hasEnoughSpeech: boolean;
  metrics: Metrics;
  /** Silences of at least 0.7 s, without leading and trailing silence. */
  pauses: TimeSpan[];
  /** Stretches of speech between `pauses`. */
  speechRuns: TimeSpan[];
  /** Ums and uhs detected in the audio. */
  filledPauses: TimeSpan[];
  /** True when the "um" count includes audio detections and is shown as "about N". */
  isUmCountEstimated: boolean;
  /** Null when no transcript is available; `words` and `fillerMatches` are then empty. */
  transcript: string | null;
  words: AnalyzedWord[];
  /** False when word times are estimated by spreading the words over the speech. */
  hasWordTimings: boolean;
  fillerMatches: FillerMatch[];
  /** Words per minute over time; empty without a transcript. */
  paceSeries: SeriesPoint[];
  /** Speech level over time, in dB from the take's mean speech level. */
  energySeries: SeriesPoint[];
  /** Median pitch over time, in semitones from the take's median. */
  pitchSeries: SeriesPoint[];
  /** 10th to 90th percentile of short-term speech level. */
  energyRangeDb: number;
  /** 10th to 90th percentile of pitch; null with too few voiced frames. */
  pitchRangeSemitones: number | null;
  /** 64 integers in 0..100. */
  waveformPeaks: number[];
}

export interface AnalysisInput {
  /** Mono samples in -1..1 at 16 kHz. */
  samples: Float32Array;
  /** May be a promise, so that audio features are computed while recognition runs. */
  transcript: Transcript | null | Promise<Transcript | null>;
  language: Language;
}
