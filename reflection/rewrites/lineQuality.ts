/** Rates how likely a line is to be a whole thought that is worth rewriting. */
import { createWordSet } from '@/analysis/text/lexicon';
import type { Token } from '@/analysis/types';
import { splitOpinion } from '@/reflection/rewrites/padding';
import type { Grammar } from '@/reflection/rewrites/segmentation';
import type { BoundaryKind, Segment, Word } from '@/reflection/rewrites/types';
import { countContentWords, hasComma } from '@/reflection/rewrites/words';

interface LineEnding {
  boundary: BoundaryKind;
  /** True when the words after the line form a complete clause, which confirms the boundary. */
  precedesClause: boolean;
}

const START_RATINGS: Record<BoundaryKind, number> = {
  sentence: 2,
  connector: 0,
  pause: -1,
  inferred: -3,
};
const END_RATINGS: Record<BoundaryKind, number> = {
  sentence: 3,
  connector: 0,
  pause: -4,
  inferred: -4,
};
const MAX_REWARDED_CONTENT_WORD_COUNT = 6;
const MAX_UNPENALIZED_LINE_WORD_COUNT = 17;
const MAX_UNPENALIZED_CLAUSE_WORD_COUNT = 10;
const EXCESS_WORD_PENALTY = 0.7;
/** An unpunctuated run-on costs more than any three variants earn, which makes it a last resort. */
const CLAUSE_PENALTIES = {
  punctuated: { embeddedClause: 1, possibleBoundary: 2 },
  unpunctuated: { embeddedClause: 4, possibleBoundary: 30 },
};
/** Where punctuation exists, a clause without any before it is usually a relative clause. */
const RELATIVE_CLAUSE_PENALTY = 4;
const UNCONFIRMED_ENDING_PENALTY = 4;
const AMBIGUOUS_ENDING_PENALTY = 16;
/** A line that opens with a pronoun is harder to recognise out of context. */
const PRONOUN_OPENING_PENALTY = 2;
const PRONOUN_OPENING_PATTERN = /^(it|that|this|they|these|wo|woh|ye|yeh|वो|वह|ये|यह)('|$)/;
/** Without punctuation, these may open a new sentence ("so") or close the previous one ("once"). */
const AMBIGUOUS_CONNECTORS = createWordSet('so once before');
const AMBIGUOUS_CONNECTOR_PENALTY = 20;

function computeLengthPenalty(words: Word[], maxWordCount: number): number {
  return Math.max(0, words.length - maxWordCount) * EXCESS_WORD_PENALTY;
}

/** A missed boundary is most likely in an inner clause, or in a long unpunctuated one. */
function computeClausePenalty(words: Word[], isPunctuated: boolean, grammar: Grammar): number {
  const claim = splitOpinion(words)?.claim ?? words;
  const penalties = CLAUSE_PENALTIES[isPunctuated ? 'punctuated' : 'unpunctuated'];
  return (
    grammar.countEmbeddedClauses(claim) * penalties.embeddedClause +
    grammar.countPossibleBoundaries(claim) * penalties.possibleBoundary +
    (isPunctuated ? 0 : computeLengthPenalty(claim, MAX_UNPENALIZED_CLAUSE_WORD_COUNT))
  );
}

function computeEndingPenalty(words: Word[], ending: LineEnding, grammar: Grammar): number {
  const lastWord = words[words.length - 1];
  if (ending.boundary === 'sentence') return 0;
  const isAmbiguous =
    ending.boundary !== 'connector' && !hasComma(lastWord) && grammar.hasAmbiguousEnding(words);
  return (
    (isAmbiguous ? AMBIGUOUS_ENDING_PENALTY : 0) +
    (ending.precedesClause ? 0 : UNCONFIRMED_ENDING_PENALTY)
  );
}

/** Rates the line made of `segments`, whose spoken form is `tokens`, on the scale of variant values. */
export function rateLine(
  segments: Segment[],
  ending: LineEnding,
  tokens: Token[],
  grammar: Grammar,
): number {
  const words = segments.flatMap((segment) => segment.words);
  const startBoundary = segments[0].boundaryBefore;
  const isPunctuated = tokens.some(({ trailingPunctuation }) => /[,.।]/.test(trailingPunctuation));
  const hasAmbiguousConnector =
    !isPunctuated && AMBIGUOUS_CONNECTORS.has(segments[1]?.connector?.word ?? '');
  const penalties = [
    hasAmbiguousConnector ? AMBIGUOUS_CONNECTOR_PENALTY : 0,
    computeLengthPenalty(words, MAX_UNPENALIZED_LINE_WORD_COUNT),
    isPunctuated && startBoundary === 'inferred' ? RELATIVE_CLAUSE_PENALTY : 0,
    PRONOUN_OPENING_PATTERN.test(words[0].normalized) ? PRONOUN_OPENING_PENALTY : 0,
    computeEndingPenalty(segments[segments.length - 1].words, ending, grammar),
    ...segments.map((segment) => computeClausePenalty(segment.words, isPunctuated, grammar)),
  ];
  const contentRating = Math.min(countContentWords(words), MAX_REWARDED_CONTENT_WORD_COUNT);
  const baseRating = contentRating + START_RATINGS[startBoundary] + END_RATINGS[ending.boundary];
  return penalties.reduce((rating, penalty) => rating - penalty, baseRating);
}
