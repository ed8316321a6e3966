/** Conditions under which clauses can be moved or separated without a change of meaning. */
import { createWordSet } from '@/analysis/text/lexicon';
import { countEmbeddedClauses } from '@/reflection/rewrites/english/clauseValidation';
import { findClauseHead } from '@/reflection/rewrites/english/subject';
import { COMPLEMENTIZERS } from '@/reflection/rewrites/hindi/grammar';
import { splitOpinion } from '@/reflection/rewrites/padding';
import type { ClauseLink, Line, Word } from '@/reflection/rewrites/types';
import { containsNegation, containsWord, getWord } from '@/reflection/rewrites/words';

const BACK_REFERENCES = createWordSet(`
  he she it they him her them his its their that those there then otherwise also too one
  he's she's it's they're that's they've they'll they'd it'll it'd he'd she'd he'll she'll
  woh wo vo usne use usko uska uski uske unka unki unke unhe usse usme wahan isse isme iska
  वह वो उसने उसे उसका उसकी उसके उनका उन्हें उससे उसमें वहाँ इससे इसमें इसका`);
const PURPOSE_MARKERS = createWordSet("can could would won't wouldn't don't doesn't let's");
const MIN_CLAUSE_WORD_COUNT = 3;

/** True when `clause` has a pronoun whose referent may lie in `earlierClause`. */
export function refersBack(clause: Word[], earlierClause: Word[]): boolean {
  const earlierSubject = getWord(earlierClause, 0).split("'")[0];
  return clause.some(
    ({ normalized }) =>
      BACK_REFERENCES.has(normalized) && normalized.split("'")[0] !== earlierSubject,
  );
}

/** True when the clause may start with a capital that belongs only to the start of a sentence. */
export function startsWithAmbiguousCapital(clause: Word[]): boolean {
  return /^[A-Z][a-z]/.test(clause[0].text);
}

/** True when a following clause could attach to either of two verbs: "she said he left". */
export function hasEmbeddedClause(line: Line, clause: Word[]): boolean {
  const words = splitOpinion(clause)?.claim ?? clause;
  if (line.locale !== 'en') {
    return words.some(
      (word, index) =>
        COMPLEMENTIZERS.has(word.normalized) &&
        /^(hai|tha|है|था|kaha|laga)$/.test(getWord(words, index - 1)),
    );
  }
  const head = findClauseHead(words);
  return head === null || countEmbeddedClauses(words, head.verbIndex) !== 0;
}

/** Returns the trailing link of `line` when both clauses can stand as sentences of their own. */
export function getSeparableLink(line: Line): ClauseLink | null {
  const { link, mainClause } = line;
  if (!link || link.isFronted) return null;
  if (Math.min(mainClause.length, link.clause.length) < MIN_CLAUSE_WORD_COUNT) return null;
  // "I didn't leave because I was bored" may deny the reason and not the leaving.
  const isScopeAmbiguous =
    link.relation === 'reason' && line.locale === 'en' && containsNegation(mainClause);
  // "so we can rest" states a purpose, and Hindi "toh" may state a condition.
  const isNotResult =
    link.relation === 'result' &&
    (containsWord(link.clause, PURPOSE_MARKERS) || /^(toh|तो)$/.test(link.connector));
  const mayAttachInside =
    !/^(contrast|result)$/.test(link.relation) && hasEmbeddedClause(line, mainClause);
  return isScopeAmbiguous || isNotResult || mayAttachInside ? null : link;
}
