/** Conditions under which clauses can be moved or separated without a change of meaning. */
import { createWordSet, FINITE_BE_FORMS, PREPOSITIONS } from '@/analysis/text/lexicon';
import { ENGLISH_GRAMMAR } from '@/reflection/rewrites/english/grammar';
import { parsePredication, type Predication } from '@/reflection/rewrites/english/predicate';
import { findSubjectAt } from '@/reflection/rewrites/english/subject';
import { findVerb, takesClause } from '@/reflection/rewrites/english/verbs';
import { HINDI_GRAMMAR } from '@/reflection/rewrites/hindi/grammar';
import { splitOpinion } from '@/reflection/rewrites/padding';
import type { ClauseLink, Line, Word } from '@/reflection/rewrites/types';
import {
  containsNegation,
  containsWord,
  getWord,
  hasComma,
  matchesPhrase,
  renderWords,
} from '@/reflection/rewrites/words';

const PRONOUN_REFERENCES = createWordSet(`
  he she it they him her them his its their
  woh wo vo usne use usko uska uski uske unka unki unke unhe usse usme isse isme iska
  वह वो उसने उसे उसका उसकी उसके उनका उन्हें उससे उसमें इससे इसमें इसका`);
const DISCOURSE_REFERENCES = createWordSet(
  'that those there then otherwise also too one ones either wahan वहाँ',
);
const PURPOSE_MARKERS = createWordSet("can could would won't wouldn't don't doesn't let's");
const SEMI_MODALS = createWordSet('going used have has had got able');
const DOUBT_PREFIX = ['i', "don't", 'think'];
const FOCUS_PARTICLES = createWordSet('only even mostly mainly sirf सिर्फ़ सिर्फ');
const NEGATED_STATE_PATTERN = /(can't|couldn't|n't (think|like|want|know|have|need))\b/;
const MIN_CLAUSE_WORD_COUNT = 3;

function getStem({ normalized }: Word): string {
  return normalized.split("'")[0];
}

/**
 * True when `clause` has a word whose referent may lie in `earlierClause`. An English subordinate
 * clause may precede the referent of its pronouns: "Because it was cheap, I bought the car".
 */
export function hasBackReference(
  clause: Word[],
  earlierClause: Word[],
  allowsPronouns: boolean,
): boolean {
  const sharedStems = new Set(earlierClause.map(getStem));
  return clause.map(getStem).some((stem, index) => {
    const isConjunction =
      stem === 'that' &&
      index > 0 &&
      index < clause.length - 1 &&
      !PREPOSITIONS.has(getWord(clause, index - 1));
    const isIntensifier = stem === 'too' && index < clause.length - 1;
    if (
      sharedStems.has(stem) ||
      isConjunction ||
      isIntensifier ||
      (stem === 'there' && index === 0)
    )
      return false;
    return DISCOURSE_REFERENCES.has(stem) || (!allowsPronouns && PRONOUN_REFERENCES.has(stem));
  });
}

/** True when the clause may start with a capital that belongs only to the start of a sentence. */
export function startsWithAmbiguousCapital(clause: Word[]): boolean {
  return /^[A-Z][a-z]/.test(clause[0].text);
}

/** True when a following clause could attach to either of two verbs: "she said he left". */
export function hasEmbeddedClause({ locale }: Line, clause: Word[]): boolean {
  const grammar = locale === 'en' ? ENGLISH_GRAMMAR : HINDI_GRAMMAR;
  const claim = matchesPhrase(clause, 0, DOUBT_PREFIX)
    ? clause.slice(DOUBT_PREFIX.length)
    : (splitOpinion(clause)?.claim ?? clause);
  return grammar.countEmbeddedClauses(claim) > 0;
}

/**
 * True when a word of the main clause may apply to the linked clause: "we only ship when it works",
 * and "I didn't leave because I was bored", which may deny the reason and not the leaving.
 */
export function isInScopeOfMainClause({ locale, mainClause, link }: Line): boolean {
  if (!link || link.isFronted || !/^(reason|condition|time)$/.test(link.relation)) return false;
  if (hasComma(mainClause[mainClause.length - 1])) return false;
  if (containsWord(mainClause, FOCUS_PARTICLES)) return true;
  if (link.relation !== 'reason' || locale !== 'en' || !containsNegation(mainClause)) return false;
  return !containsNegation(link.clause) && !NEGATED_STATE_PATTERN.test(renderWords(mainClause));
}

/** True when a phrase after `words` could modify an infinitive in them: "we plan to leave". */
export function hasInfinitive(words: Word[]): boolean {
  return words.some(
    ({ normalized }, index) =>
      normalized === 'to' &&
      findVerb(getWord(words, index + 1))?.form === 'base' &&
      !SEMI_MODALS.has(getWord(words, index - 1)),
  );
}

/** "The funny thing is my dad started": a whole clause follows the copula at `index`. */
function precedesPredicateClause(words: Word[], index: number): boolean {
  return FINITE_BE_FORMS.has(getWord(words, index)) && findSubjectAt(words, index + 1) !== null;
}

/** True when a phrase at the end of `words` could modify something other than the main verb. */
export function hasSecondVerb(line: Line, words: Word[]): boolean {
  return (
    hasEmbeddedClause(line, words) ||
    hasInfinitive(words) ||
    takesClause(getWord(words, 1)) ||
    words.some((_, index) => precedesPredicateClause(words, index)) ||
    words.some(({ normalized }) => /^(and|that|who)$/.test(normalized))
  );
}

/** Returns the trailing link of `line` when both clauses can stand as sentences of their own. */
export function getSeparableLink(line: Line): ClauseLink | null {
  const { link, mainClause } = line;
  if (!link || link.isFronted) return null;
  if (Math.min(mainClause.length, link.clause.length) < MIN_CLAUSE_WORD_COUNT) return null;
  // "so we can rest" states a purpose.
  const isNotResult =
    link.relation === 'result' &&
    (containsWord(link.clause, PURPOSE_MARKERS) || splitOpinion(link.clause) !== null);
  const mayAttachInside =
    !/^(contrast|result)$/.test(link.relation) && hasEmbeddedClause(line, mainClause);
  return isInScopeOfMainClause(line) || isNotResult || mayAttachInside ? null : link;
}

/** Returns the parts of an affirmative English main clause that comes first in `line`. */
export function parseLeadingClause(line: Line): Predication | null {
  const isSuitable =
    line.locale === 'en' &&
    !line.isCommand &&
    !line.link?.isFronted &&
    !containsNegation(line.mainClause);
  return isSuitable ? parsePredication(line.mainClause) : null;
}

/** Returns the index in `words` of a phrase of means, such as "by listening", or null. */
export function findMeansIndex(line: Line, words: Word[]): number | null {
  const index = words.findIndex(
    ({ normalized }, wordIndex) =>
      normalized === 'by' && /^.{2,}[^h]ing$/.test(getWord(words, wordIndex + 1)),
  );
  if (index < 0) return null;
  const hasOtherVerb =
    hasSecondVerb(line, words.slice(0, index)) || hasEmbeddedClause(line, line.mainClause);
  return hasOtherVerb ? null : index;
}
