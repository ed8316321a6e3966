import type { Token } from '@/analysis/types';
import type { RewriteVariant } from '@/reflection/types';

/** A word that remains after disfluencies are removed. */
export interface Word extends Token {
  /** Index among the transcript's tokens. */
  tokenIndex: number;
  /** Token index of the removed fillers and repeats that lead up to the word, or its own. */
  leadInIndex: number;
}

/** The language and script of a line, which its inserted words must match. */
export type LineLocale = 'en' | 'hi-Latn' | 'hi-Deva';

/** How a clause relates to its neighbour, as stated by its connector. */
export type Relation = 'addition' | 'contrast' | 'reason' | 'result' | 'condition' | 'time';

/** Evidence for a clause boundary, from strongest to weakest. */
export type BoundaryKind = 'sentence' | 'connector' | 'pause' | 'inferred';

/** A run of words between two boundaries. It may be a fragment. */
export interface Segment {
  boundaryBefore: BoundaryKind;
  /** Connectors and interjections before the clause, such as "well and" or "because". */
  openers: Word[];
  connector: { word: string; relation: Relation } | null;
  words: Word[];
}

export interface ClassifiedSegment extends Segment {
  /** Null when the words are not a complete clause. */
  mood: 'statement' | 'command' | null;
}

/** One clause, or two with the relation between them. */
export interface Line {
  locale: LineLocale;
  originalText: string;
  /** Fillers, repeats and openers of `originalText` that the clauses omit, as spoken. */
  disfluencies: string[];
  mainClause: Word[];
  /** True when `mainClause` is an imperative. */
  isCommand: boolean;
  link: ClauseLink | null;
  /** Higher for complete sentences with content; negative for doubtful boundaries. */
  quality: number;
}

/** What a line does, which decides the lead-in and the closing question that suit it. */
export type LineKind =
  | 'advice'
  | 'opinion'
  | 'preference'
  | 'event'
  | 'scene'
  | 'plan'
  | 'habit'
  | 'figure'
  | 'statement';

export interface ClauseLink {
  relation: Relation;
  /** The connecting word in normalised form, such as "because". */
  connector: string;
  clause: Word[];
  /** True when `clause` precedes the main clause, as in "If it rains, we stay". */
  isFronted: boolean;
}

export interface ScoredVariant extends RewriteVariant {
  /** Estimated usefulness to the speaker: 9 for the best rewrites, 0 or less for a last resort. */
  value: number;
}

/** Returns null when the strategy does not apply safely to `line`. */
export type Strategy = (line: Line) => ScoredVariant | null;
