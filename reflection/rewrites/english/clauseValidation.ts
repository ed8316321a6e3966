/** Accepts only English clauses that are complete, and free of restarts and run-ons. */
import { HINDI_FUNCTION_WORDS } from '@/analysis/text/hindiLexicon';
import {
  ARTICLES,
  BE_CONTRACTIONS,
  BE_FORMS,
  COORDINATORS,
  createWordSet,
  DETERMINERS,
  ENGLISH_FUNCTION_WORDS,
  FINITE_AUXILIARIES,
  FINITE_BE_FORMS,
  INDEFINITE_PRONOUNS,
  INTERJECTIONS,
  MODALS,
  OBJECT_PRONOUNS,
  POSSESSIVES,
  PREPOSITIONS,
  QUESTION_WORDS,
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
} from '@/analysis/text/lexicon';
import { countEmbeddedClauses } from '@/reflection/rewrites/english/embeddedClauses';
import {
  type ClauseHead,
  findClauseHead,
  isAdverb,
  skipAdverbs,
} from '@/reflection/rewrites/english/subject';
import {
  findVerb,
  INTRANSITIVE_VERBS,
  isPastForm,
  NOUN_LIKE_VERBS,
  STATIVE_VERBS,
  takesClause,
} from '@/reflection/rewrites/english/verbs';
import type { Word } from '@/reflection/rewrites/types';
import {
  followsDisfluency,
  getWord,
  hasComma,
  isContentWord,
  matchesPhrase,
} from '@/reflection/rewrites/words';

const MAX_EMBEDDED_CLAUSE_COUNT = 2;
const MAX_LIST_ITEM_WORD_COUNT = 4;
const HINDI_HOMOGRAPHS = createWordSet('main use log sab ham par hum me or');
const CLAUSE_FINAL_WORDS = createWordSet(
  OBJECT_PRONOUNS,
  INDEFINITE_PRONOUNS,
  `this that these those here there now too again more less much well out up off down around outside
  inside yet else myself yourself himself herself itself ourselves themselves mine yours okay
  actually`,
);
const PRENOMINAL_ADJECTIVE_PATTERN =
  /^(big|small|little|good|great|bad|new|old|nice|long|short|real|whole|same|only|first|last|next|best|main|different|certain|high|low|\w+(ous|ful|ical|able|est))$/;
const DIFFICULTY_ADJECTIVES = createWordSet('easy easier hard harder difficult impossible');
const NOUN_MARKERS = createWordSet(ARTICLES, 'my your our their its');
const INVALID_AFTER_NOUN_MARKER = createWordSet(
  NOUN_MARKERS,
  POSSESSIVES,
  SUBJECT_PRONOUNS,
  SUBJECT_CONTRACTIONS,
  FINITE_AUXILIARIES,
  COORDINATORS,
  QUESTION_WORDS,
  'of to in for with at on from that this these those there some',
);
const STRICT_PREPOSITIONS = createWordSet('of for with from at into');
const INVALID_AFTER_PREPOSITION = createWordSet(
  STRICT_PREPOSITIONS,
  COORDINATORS,
  SUBJECT_CONTRACTIONS,
  'i we he she they to in',
);
const ADJECTIVE_LIKE_VERBS = createWordSet(
  'like close open clean complete live mean put hurt let hit read rain love help',
);
/** Words that show the preceding word to be a verb and not a noun: "plan your day". */
const COMMAND_CONTINUATIONS = createWordSet(
  DETERMINERS,
  OBJECT_PRONOUNS,
  INDEFINITE_PRONOUNS,
  'yourself to up out down off',
);
/** Verbs whose imperative is a courtesy or a discourse marker. */
const FORMULAIC_VERBS = createWordSet('thank listen wait');
const COMMA_FOLLOWERS = createWordSet(
  'especially particularly including even not with without who where',
);

function isForeignWord(word: string): boolean {
  return HINDI_FUNCTION_WORDS.has(word) && !HINDI_HOMOGRAPHS.has(word);
}

function isUnattachedInterjection(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  if (word === 'well' || word === 'okay')
    return !/^(as|very|really|pretty|is|was|it's|are|did|went|it|that|works|worked|do)$/.test(
      getWord(words, index - 1),
    );
  const isDiscourseYouKnow = word === 'you' && getWord(words, index + 1) === 'know';
  return INTERJECTIONS.has(word) || isDiscourseYouKnow || word === 'cause';
}

/** Detects the join of a restart, such as "the a", "of we" or "is was". */
function isInvalidPair(word: string, next: string): boolean {
  if (word === next) return !/^(very|had)$/.test(word);
  if (NOUN_MARKERS.has(word)) return INVALID_AFTER_NOUN_MARKER.has(next);
  if (STRICT_PREPOSITIONS.has(word)) return INVALID_AFTER_PREPOSITION.has(next);
  if (COORDINATORS.has(word)) return COORDINATORS.has(next);
  if (/^(i|he|she)$/.test(word)) return next === 'are';
  if (/^(these|those|this)$/.test(word)) return /^(all|the|these|those|this)$/.test(next);
  const isVerb = FINITE_AUXILIARIES.has(word) || SUBJECT_CONTRACTIONS.has(word);
  const isRestart =
    FINITE_BE_FORMS.has(next) ||
    MODALS.has(next) ||
    SUBJECT_CONTRACTIONS.has(next) ||
    /^(i|we|he|she|they|and|or|but)$/.test(next);
  return (isVerb || word === 'to') && isRestart;
}

/** "are go", "would like go": a bare verb where none can stand. */
function precedesUnattachedVerb(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  const isBe = FINITE_BE_FORMS.has(word) || BE_CONTRACTIONS.has(word);
  const isPlainVerb =
    findVerb(word)?.form === 'base' &&
    !NOUN_LIKE_VERBS.has(word) &&
    !/^(help|let|go|come)$/.test(word);
  if (!isBe && !isPlainVerb) return false;
  const verb = findVerb(getWord(words, skipAdverbs(words, index + 1)));
  return (
    verb?.form === 'base' && !NOUN_LIKE_VERBS.has(verb.base) && !ADJECTIVE_LIKE_VERBS.has(verb.base)
  );
}

/** "a mission the progress": a second noun phrase with no word that joins it to the first. */
function precedesUnattachedNounPhrase(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  const isNoun =
    isContentWord(word) &&
    [1, 2].some((distance) => DETERMINERS.has(getWord(words, index - distance))) &&
    !hasComma(words[index]) &&
    !findVerb(word) &&
    !isPastForm(word);
  const isIndirectObject = /^(give|tell|show|send|offer|teach|make|buy)$/.test(
    findVerb(getWord(words, index - 2))?.base ?? '',
  );
  return isNoun && !isIndirectObject && /^(the|my|our)$/.test(getWord(words, index + 1));
}

/** "on, you know, at night" and "catching up at catching up": the speaker corrected a phrase. */
function startsSelfCorrection(words: Word[], index: number): boolean {
  const [word, next] = [getWord(words, index), getWord(words, index + 1)];
  if ((PREPOSITIONS.has(word) || word === 'have') && PREPOSITIONS.has(next) && next !== 'to')
    return followsDisfluency(words[index + 1]) && !/^(up|out|down|off)$/.test(word);
  const isRetraced = isContentWord(word)
    ? isAdverb(next)
    : PREPOSITIONS.has(word) && DETERMINERS.has(next);
  if (isRetraced && getWord(words, index + 2) === word) return true;
  return (
    isContentWord(word) &&
    [3, 4].some((distance) => matchesPhrase(words, index + distance, [word, next]))
  );
}

/** A comma is expected only after a fronted adverbial, in a list, or before "especially". */
function isExpectedComma(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  if (!isContentWord(word) || PRENOMINAL_ADJECTIVE_PATTERN.test(word)) return false;
  if (COMMA_FOLLOWERS.has(getWord(words, index + 1))) return true;
  const item = words.slice(index + 1, index + 2 + MAX_LIST_ITEM_WORD_COUNT);
  const conjunctionIndex = item.findIndex(({ normalized }) => /^(and|or)$/.test(normalized));
  return (
    conjunctionIndex >= 0 &&
    item
      .slice(0, conjunctionIndex)
      .every(({ normalized }) => isContentWord(normalized) || DETERMINERS.has(normalized))
  );
}

function hasCompleteEnding(words: Word[]): boolean {
  const lastIndex = words.length - 1;
  const last = getWord(words, lastIndex);
  const previous = getWord(words, lastIndex - 1);
  if (previous === 'at' && last === 'all') return true;
  // "easy to measure" needs no object.
  if (previous === 'to' && DIFFICULTY_ADJECTIVES.has(getWord(words, lastIndex - 2)))
    return findVerb(last)?.form === 'base';
  if (ENGLISH_FUNCTION_WORDS.has(last) || last.endsWith("n't")) {
    const endsInComplementizer =
      last === 'that' && !PREPOSITIONS.has(previous) && !/^(do|did|doing)$/.test(previous);
    return CLAUSE_FINAL_WORDS.has(last) && !endsInComplementizer;
  }
  if (DETERMINERS.has(previous))
    return !PRENOMINAL_ADJECTIVE_PATTERN.test(last) && !isPastForm(last);
  if (previous === 'i' && /^(think|guess)$/.test(last)) return words.length > 4;
  const verb = findVerb(last);
  if (!verb || INTRANSITIVE_VERBS.has(verb.base))
    return !/^(pretty|kind|sort|able|wherever|whoever)$/.test(last);
  const isPassive = BE_FORMS.has(previous) && isPastForm(last);
  const isCompoundNoun =
    isContentWord(previous) && /^(base|thirdPerson)$/.test(verb.form) && !takesClause(last);
  const isVerbalNoun = verb.form === 'gerund' && PREPOSITIONS.has(previous) && !takesClause(last);
  return isPassive || isCompoundNoun || isVerbalNoun;
}

function hasDefectAt(words: Word[], index: number, head: ClauseHead): boolean {
  const word = getWord(words, index);
  if (isForeignWord(word) || isUnattachedInterjection(words, index)) return true;
  if (index === words.length - 1) return false;
  const endsFrontedAdverbial = index === head.subjectIndex - 1;
  return (
    isInvalidPair(word, getWord(words, index + 1)) ||
    startsSelfCorrection(words, index) ||
    precedesUnattachedVerb(words, index) ||
    (index > head.verbIndex && precedesUnattachedNounPhrase(words, index)) ||
    (hasComma(words[index]) && !endsFrontedAdverbial && !isExpectedComma(words, index))
  );
}

/** "I think the new plan" was abandoned before the verb of its opinion. */
function lacksClausalObject(words: Word[], verbIndex: number): boolean {
  const next = getWord(words, verbIndex + 1);
  if (
    !/^(think|thought|guess|suppose|hope)$/.test(getWord(words, verbIndex)) ||
    /^(about|of|for|to)$/.test(next)
  )
    return false;
  const followsConjunction = next === 'that' && findClauseHead(words, verbIndex + 2) !== null;
  return !followsConjunction && findClauseHead(words, verbIndex + 1) === null;
}

export function isCompleteClause(words: Word[]): boolean {
  const head = findClauseHead(words);
  if (!head || !hasCompleteEnding(words) || lacksClausalObject(words, head.verbIndex)) return false;
  if (words.some((_, index) => hasDefectAt(words, index, head))) return false;
  const embeddedClauseCount = countEmbeddedClauses(words, head.verbIndex);
  return embeddedClauseCount !== null && embeddedClauseCount <= MAX_EMBEDDED_CLAUSE_COUNT;
}

/** True when an imperative starts at `index`: "pick the mountains", "don't stir it". */
export function startsCommand(words: Word[], index: number): boolean {
  const hasPrefix = /^(don't|never|always|just|please|then)$/.test(getWord(words, index));
  const verbIndex = hasPrefix ? index + 1 : index;
  const verb = getWord(words, verbIndex);
  const isAction = findVerb(verb)?.form === 'base' && (!STATIVE_VERBS.has(verb) || verb === 'use');
  if (!isAction || FORMULAIC_VERBS.has(verb) || hasComma(words[verbIndex])) return false;
  return !NOUN_LIKE_VERBS.has(verb) || COMMAND_CONTINUATIONS.has(getWord(words, verbIndex + 1));
}

/** Validates an imperative as the statement that it would be with its implied subject. */
export function isCompleteCommand(words: Word[]): boolean {
  if (!startsCommand(words, 0)) return false;
  const subject = { ...words[0], text: 'you', normalized: 'you', trailingPunctuation: '' };
  return isCompleteClause([subject, ...words]);
}
