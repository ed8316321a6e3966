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
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
} from '@/analysis/text/lexicon';
import {
  countPossibleBoundaries,
  hasAmbiguousEnding,
  isNounAt,
} from '@/reflection/rewrites/english/boundaryRisk';
import {
  isCompleteClause,
  isCompleteCommand,
  startsCommand,
} from '@/reflection/rewrites/english/clauseValidation';
import {
  countEmbeddedClauses,
  isNounUse,
  OPTIONAL_CLAUSE_MARKERS,
} from '@/reflection/rewrites/english/embeddedClauses';
import { findClauseHead, findSubjectAt } from '@/reflection/rewrites/english/subject';
import { findVerb, takesClause } from '@/reflection/rewrites/english/verbs';
import { type Grammar, isSubordinating } from '@/reflection/rewrites/segmentation';
import type { BoundaryKind, Relation, Word } from '@/reflection/rewrites/types';
import {
  containsNegation,
  containsWord,
  followsDisfluency,
  getWord,
  hasComma,
  matchesPhrase,
} from '@/reflection/rewrites/words';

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
/** These are prepositions or nouns too, so they connect only before a pronoun subject. */
const TIME_CONNECTORS = createWordSet('before after while once');
const DEGREE_SO_FOLLOWERS = createWordSet('much many few far long');
const OPENERS = createWordSet(INTERJECTIONS, 'anyways then');
const SUBJECT_STARTS = createWordSet(
  SUBJECT_PRONOUNS,
  SUBJECT_CONTRACTIONS,
  INDEFINITE_PRONOUNS,
  DETERMINERS,
  "there let's",
);
const NOUN_SUBJECT_STARTS = createWordSet(
  'the my our your their this most some nobody everybody everyone',
);
/** Words after which a subject continues the clause: "that we", "the way we", "is we". */
const CLAUSE_INTRODUCERS = createWordSet(
  OPTIONAL_CLAUSE_MARKERS,
  QUESTION_WORDS,
  COORDINATORS,
  FINITE_AUXILIARIES,
  BE_CONTRACTIONS,
);
/** Words that bind a following "because", "if" or "when": "only if", "that is because". */
const SUBORDINATOR_MODIFIERS = createWordSet(
  BE_FORMS,
  BE_CONTRACTIONS,
  PREPOSITIONS,
  'even only just not especially particularly mostly mainly partly simply probably maybe that what or a right long soon day days week weeks year years hour hours minutes',
);
const GOVERNING_WORD_COUNT = 4;
const GOVERNING_WORDS = createWordSet(QUESTION_WORDS, 'if unless whether wish said');
const QUESTION_TAKING_VERBS = createWordSet(
  'know see wonder ask remember check tell decide hate love',
);

function isOpener(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  return OPENERS.has(word) || (/^(right|now|sure)$/.test(word) && hasComma(words[index]));
}

function findRelation(words: Word[], index: number): Relation | null {
  const [word, next] = [getWord(words, index), getWord(words, index + 1)];
  if (TIME_CONNECTORS.has(word)) {
    return SUBJECT_PRONOUNS.has(next.split("'")[0]) && findSubjectAt(words, index + 1)
      ? 'time'
      : null;
  }
  return word === 'so' && DEGREE_SO_FOLLOWERS.has(next) ? null : (CONNECTORS.get(word) ?? null);
}

/** True for the "and" of "my brother and I" and of a sentence-initial "Priya and I". */
function isCoordinatedSubject(words: Word[], index: number): boolean {
  if (!matchesPhrase(words, index, ['and', 'i']) || hasComma(words[index - 1])) return false;
  return index === 1 || getWord(words, index - 2) === 'my';
}

function startsLinkedClause(words: Word[], index: number): boolean {
  const connector = getWord(words, index);
  const previous = getWord(words, index - 1);
  const isSetOff = hasComma(words[index - 1]);
  if (!COORDINATORS.has(connector) && !isSetOff) {
    const isComplement =
      connector !== 'because' &&
      (QUESTION_TAKING_VERBS.has(findVerb(previous)?.base ?? '') ||
        findVerb(getWord(words, index - 2))?.base === 'ask');
    if (isComplement || SUBORDINATOR_MODIFIERS.has(previous)) return false;
  }
  const next = getWord(words, index + 1);
  if (isCoordinatedSubject(words, index)) return false;
  if (next === 'so' && /^(on|forth)$/.test(getWord(words, index + 2))) return false;
  if (CONNECTORS.has(next) || INTERJECTIONS.has(next)) return true;
  const head = findClauseHead(words, index + 1);
  if (!head) return false;
  // "and" and "so" also join nouns and modify adjectives, so a bare noun is too little evidence.
  const needsClearSubject = connector === 'and' || connector === 'so';
  if (head.hasPronounSubject || !needsClearSubject) return true;
  return DETERMINERS.has(getWord(words, head.subjectIndex)) || isSetOff;
}

/** True when the word at `index` takes no object, so a noun phrase after it is a new subject. */
function endsPhrase(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  if (/^(me|him|us|them)$/.test(word)) return findVerb(getWord(words, index - 1))?.base !== 'tell';
  return /^(now|here|there|it|too|again)$/.test(word) || isNounAt(words, index);
}

/** Without a comma, only "your" or "yourself" shows that a bare verb is an imperative. */
function startsUnlinkedCommand(words: Word[], index: number): boolean {
  const isAddressed = /^your(self)?$/.test(getWord(words, index + 1));
  return isAddressed && isNounAt(words, index - 1) && startsCommand(words, index);
}

/** "... then I went": the adverb opens the next clause. */
function startsWithThen(words: Word[], index: number): boolean {
  if (getWord(words, index) !== 'then' || !endsPhrase(words, index - 1)) return false;
  return findSubjectAt(words, index + 1) !== null;
}

/** True when the word before `index` makes a clause that starts there part of the current one. */
function isEmbeddedAt(words: Word[], index: number): boolean {
  const [beforePrevious, previous] = [getWord(words, index - 2), getWord(words, index - 1)];
  if (previous === 'know' && beforePrevious === "don't") return false;
  if (takesClause(previous)) return true;
  if (previous === 'out' && /^(turn|find|figure|point)$/.test(findVerb(beforePrevious)?.base ?? ''))
    return true;
  if (hasComma(words[index - 1]) || isNounUse(words, index - 1)) return false;
  return CLAUSE_INTRODUCERS.has(previous) || beforePrevious === 'how';
}

function findUnlinkedBoundary(words: Word[], index: number): BoundaryKind | null {
  const word = getWord(words, index);
  const previous = getWord(words, index - 1);
  const isSetOff = hasComma(words[index - 1]);
  if (isSetOff && word === 'which') return 'pause';
  if (/^(yeah|oh|anyway|anyways|alright|uh-huh)$/.test(word)) return 'pause';
  if (startsWithThen(words, index) || startsUnlinkedCommand(words, index)) return 'inferred';
  if (!SUBJECT_STARTS.has(word) || isEmbeddedAt(words, index)) return null;
  const isTrailingHedge =
    word === 'i' &&
    takesClause(getWord(words, index + 1)) &&
    words[index + 1].trailingPunctuation !== '';
  const mayBeObject =
    /^(it|you|that|this|there|these|those)$/.test(word) && PREPOSITIONS.has(previous);
  const head = isTrailingHedge || mayBeObject ? null : findSubjectAt(words, index);
  if (!head) return null;
  if (isSetOff) return head.hasPronounSubject || DETERMINERS.has(word) ? 'pause' : null;
  if (word === 'that') return null;
  // A word that can also start an object starts a clause only where no object can stand.
  const mayStartObject = INDEFINITE_PRONOUNS.has(word) || !head.hasPronounSubject;
  if (mayStartObject && !(endsPhrase(words, index - 1) && NOUN_SUBJECT_STARTS.has(word)))
    return null;
  // In "it lets you see", "you" is an object.
  if (
    /^(you|it)$/.test(word) &&
    findVerb(previous) &&
    !FINITE_AUXILIARIES.has(getWord(words, head.verbIndex))
  )
    return null;
  return followsDisfluency(words[index]) ? 'pause' : 'inferred';
}

function findLinkedBoundary(words: Word[], index: number): BoundaryKind | null {
  return startsLinkedClause(words, index) ? 'connector' : null;
}

/** "If you want to rest, go to the sea": a command after the comma of a fronted clause. */
function followsFrontedClause(words: Word[], index: number, clauseStartIndex: number): boolean {
  const relation = findRelation(words, clauseStartIndex - 1);
  return hasComma(words[index - 1]) && isSubordinating(relation);
}

function findBoundary(words: Word[], index: number, clauseStartIndex: number): BoundaryKind | null {
  if (followsFrontedClause(words, index, clauseStartIndex) && startsCommand(words, index))
    return 'pause';
  const boundary = findRelation(words, index)
    ? findLinkedBoundary(words, index)
    : findUnlinkedBoundary(words, index);
  if (boundary === null) return null;
  const isInsideHead = index <= (findClauseHead(words, clauseStartIndex)?.verbIndex ?? -1);
  return isInsideHead ? null : boundary;
}

/** False when the words before `index` govern a clause that starts there, as "if" and "not" do. */
function canDetachAt(words: Word[], index: number): boolean {
  const previous = getWord(words, index - 1);
  const context = words.slice(Math.max(0, index - GOVERNING_WORD_COUNT), index);
  if (containsNegation(context) || containsWord(context, GOVERNING_WORDS)) return false;
  if (isCoordinatedSubject(words, index - 1)) return false;
  const isSubject =
    /^(i|we|he|she|they)$/.test(getWord(words, index)) || getWord(words, index).includes("'");
  return (
    isSubject &&
    (/^(think|guess|is|and|but|because|so)$/.test(previous) || hasComma(words[index - 1]))
  );
}

export const ENGLISH_GRAMMAR: Grammar = {
  findRelation,
  isOpener,
  findBoundary,
  isCompleteClause,
  isCompleteCommand,
  countPossibleBoundaries,
  hasAmbiguousEnding,
  startsClause: (words, index) =>
    findSubjectAt(words, index)?.hasPronounSubject === true && canDetachAt(words, index),
  countEmbeddedClauses: (words) =>
    countEmbeddedClauses(words, findClauseHead(words)?.verbIndex ?? 0) ?? 0,
  getLocale: () => 'en',
};
