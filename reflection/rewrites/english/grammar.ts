/** Splits English words at clause boundaries, with or without punctuation. */
import {
  BE_CONTRACTIONS,
  BE_FORMS,
  COORDINATORS,
  createWordSet,
  DETERMINERS,
  FINITE_AUXILIARIES,
  INDEFINITE_PRONOUNS,
  INTERJECTIONS,
  PREPOSITIONS,
  QUESTION_WORDS,
  SUBORDINATORS,
} from '@/analysis/text/lexicon';
import { findClauseHead, findSubjectAt } from '@/reflection/rewrites/english/subject';
import { findVerb, takesClause } from '@/reflection/rewrites/english/verbs';
import { type Grammar } from '@/reflection/rewrites/segmentation';
import type { BoundaryKind, Relation, Word } from '@/reflection/rewrites/types';
import { getWord, hasComma } from '@/reflection/rewrites/words';
import { isCompleteClause } from '@/reflection/rewrites/english/clauseValidation';

const CONNECTORS = new Map<string, Relation>([
  ['and', 'addition'],
  ['but', 'contrast'],
  ['because', 'reason'],
  ['so', 'result'],
  ['if', 'condition'],
  ['unless', 'condition'],
  ['when', 'time'],
  ['whenever', 'time'],
]);
const OPENERS = createWordSet(INTERJECTIONS, 'anyways sure');
/** Words after which a subject continues the clause: "that we", "the way we", "is we". */
const CLAUSE_INTRODUCERS = createWordSet(
  QUESTION_WORDS,
  SUBORDINATORS,
  COORDINATORS,
  FINITE_AUXILIARIES,
  BE_CONTRACTIONS,
  INDEFINITE_PRONOUNS,
  'that than as like before after sure glad thing things way reason all whatever',
);
/** Words that bind a following "because", "if" or "when": "only if", "that is because". */
const SUBORDINATOR_MODIFIERS = createWordSet(
  BE_FORMS,
  BE_CONTRACTIONS,
  PREPOSITIONS,
  'even only just not especially particularly mostly mainly partly simply probably maybe that what or',
);
const QUESTION_TAKING_VERBS = createWordSet(
  'know see wonder ask remember check tell decide hate love',
);

function isOpener(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  return OPENERS.has(word) || (/^(right|now)$/.test(word) && hasComma(words[index]));
}

function startsLinkedClause(words: Word[], index: number): boolean {
  const connector = getWord(words, index);
  const previous = getWord(words, index - 1);
  const isSetOff = hasComma(words[index - 1]);
  if (!COORDINATORS.has(connector) && !isSetOff) {
    const isComplement =
      connector !== 'because' && QUESTION_TAKING_VERBS.has(findVerb(previous)?.base ?? '');
    if (isComplement || SUBORDINATOR_MODIFIERS.has(previous)) return false;
  }
  const next = getWord(words, index + 1);
  if (CONNECTORS.has(next) || OPENERS.has(next)) return true;
  const head = findClauseHead(words, index + 1);
  if (!head) return false;
  // "and" and "so" also join nouns and modify adjectives, so a bare noun is too little evidence.
  const needsClearSubject = connector === 'and' || connector === 'so';
  if (head.hasPronounSubject || !needsClearSubject) return true;
  return (DETERMINERS.has(next) || isSetOff) && !/^(much|many|few)$/.test(next);
}

function findUnlinkedBoundary(words: Word[], index: number): BoundaryKind | null {
  const word = getWord(words, index);
  const previous = getWord(words, index - 1);
  const isSetOff = hasComma(words[index - 1]);
  if (isSetOff && word === 'which') return 'pause';
  if (takesClause(previous) || (CLAUSE_INTRODUCERS.has(previous) && !isSetOff)) return null;
  const isTrailingHedge =
    word === 'i' &&
    takesClause(getWord(words, index + 1)) &&
    words[index + 1].trailingPunctuation !== '';
  const mayBeObject =
    /^(it|you|that|this|there|these|those)$/.test(word) && PREPOSITIONS.has(previous);
  const head = isTrailingHedge || mayBeObject ? null : findSubjectAt(words, index);
  if (!head) return null;
  if (isSetOff) return head.hasPronounSubject || DETERMINERS.has(word) ? 'pause' : null;
  if (!head.hasPronounSubject || word === 'that' || INDEFINITE_PRONOUNS.has(word)) return null;
  // In "it lets you see", "you" is an object.
  if (
    /^(you|it)$/.test(word) &&
    findVerb(previous) &&
    !FINITE_AUXILIARIES.has(getWord(words, head.verbIndex))
  )
    return null;
  return words[index].leadInOffset < words[index].startOffset ? 'pause' : 'inferred';
}

function findBoundary(words: Word[], index: number, clauseStartIndex: number): BoundaryKind | null {
  const isConnector = CONNECTORS.has(getWord(words, index));
  const boundary = isConnector
    ? startsLinkedClause(words, index)
      ? 'connector'
      : null
    : findUnlinkedBoundary(words, index);
  if (boundary === null) return null;
  const isInsideHead = index <= (findClauseHead(words, clauseStartIndex)?.verbIndex ?? -1);
  return isInsideHead ? null : boundary;
}

export const ENGLISH_GRAMMAR: Grammar = {
  connectors: CONNECTORS,
  isOpener,
  findBoundary,
  isCompleteClause,
  getLocale: () => 'en',
};
