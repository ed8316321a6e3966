/** Rates how likely a line is to be a whole thought that is worth rewriting. */
import type { Token } from '@/analysis/types';
import { splitOpinion } from '@/reflection/rewrites/padding';
import type { Grammar } from '@/reflection/rewrites/segmentation';
import type { BoundaryKind, Segment, Word } from '@/reflection/rewrites/types';
import { countContentWords } from '@/reflection/rewrites/words';

const START_RATINGS: Record<BoundaryKind, number> = {
  sentence: 2,
  connector: 0,
  pause: -1,
  inferred: -3,
};
const END_RATINGS: Record<BoundaryKind, number> = {
  sentence: 3,
  connector: 0,
  pause: -5,
  inferred: -9,
};
const MAX_REWARDED_CONTENT_WORD_COUNT = 6;
const MAX_UNPENALIZED_LINE_WORD_COUNT = 20;
const MAX_UNPENALIZED_CLAUSE_WORD_COUNT = 10;
const EXCESS_WORD_PENALTY = 0.7;
const EMBEDDED_CLAUSE_PENALTIES = { punctuated: 1, unpunctuated: 3 };
/** Where punctuation exists, a clause without any before it is usually a relative clause. */
const RELATIVE_CLAUSE_PENALTY = 4;

function computeLengthPenalty(words: Word[], maxWordCount: number): number {
  return Math.max(0, words.length - maxWordCount) * EXCESS_WORD_PENALTY;
}

/** A missed boundary is most likely in an inner clause, or in a long unpunctuated one. */
function computeClausePenalty(words: Word[], isPunctuated: boolean, grammar: Grammar): number {
  const claim = splitOpinion(words)?.claim ?? words;
  const embeddedClauseCount = grammar.countEmbeddedClauses(claim);
  if (isPunctuated) return embeddedClauseCount * EMBEDDED_CLAUSE_PENALTIES.punctuated;
  return (
    embeddedClauseCount * EMBEDDED_CLAUSE_PENALTIES.unpunctuated +
    computeLengthPenalty(claim, MAX_UNPENALIZED_CLAUSE_WORD_COUNT)
  );
}

/** Rates the line made of `segments`, whose spoken form is `tokens`, on the scale of variant values. */
export function rateLine(
  segments: Segment[],
  endBoundary: BoundaryKind,
  tokens: Token[],
  grammar: Grammar,
): number {
  const words = segments.flatMap((segment) => segment.words);
  const startBoundary = segments[0].boundaryBefore;
  const isPunctuated = tokens.some(({ trailingPunctuation }) => /[,.।]/.test(trailingPunctuation));
  const penalties = [
    computeLengthPenalty(words, MAX_UNPENALIZED_LINE_WORD_COUNT),
    isPunctuated && startBoundary === 'inferred' ? RELATIVE_CLAUSE_PENALTY : 0,
    ...segments.map((segment) => computeClausePenalty(segment.words, isPunctuated, grammar)),
  ];
  const contentRating = Math.min(countContentWords(words), MAX_REWARDED_CONTENT_WORD_COUNT);
  const baseRating = contentRating + START_RATINGS[startBoundary] + END_RATINGS[endBoundary];
  return penalties.reduce((rating, penalty) => rating - penalty, baseRating);
}
