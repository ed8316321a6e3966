/** Rewrites that say the same in fewer words. */
import { findVerb } from '@/reflection/rewrites/english/verbs';
import { findStrongerWording } from '@/reflection/rewrites/intensifiers';
import { removeHedges } from '@/reflection/rewrites/padding';
import { joinSentences, renderLine } from '@/reflection/rewrites/phrasebook';
import { getSeparableLink, hasInfinitive } from '@/reflection/rewrites/strategies/clauseChecks';
import type { Line, ScoredVariant, Word } from '@/reflection/rewrites/types';
import {
  containsNegation,
  getWord,
  quotePhrase,
  quotePhrases,
  renderWords,
} from '@/reflection/rewrites/words';

const MAX_REWARDED_CUT_COUNT = 3;
const CONNECTIVE_PATTERN =
  /^((and|but) )?(and|but|then|aur|lekin|par|isliye|tab|और|लेकिन|पर|इसलिए|तब)$/;

/** Expects a line without padding, whose `disfluencies` name the padding too. */
export function trimDisfluencies(line: Line): ScoredVariant | null {
  // Dropping a lone "and" or "but" is not a rewrite.
  const cuts = line.disfluencies.filter((phrase) => !CONNECTIVE_PATTERN.test(phrase));
  if (cuts.length === 0) return null;
  return {
    label: 'Tighter',
    text: joinSentences(line.locale, renderLine(line)),
    why: `Trims ${quotePhrases(cuts)}, so the same point arrives in fewer words.`,
    value: 2 + 2 * Math.min(cuts.length, MAX_REWARDED_CUT_COUNT),
  };
}

export function trimHedges(line: Line): ScoredVariant | null {
  const { line: directLine, editedPhrases } = removeHedges(line);
  if (editedPhrases.length === 0) return null;
  return {
    label: 'More direct',
    text: joinSentences(line.locale, renderLine(directLine)),
    why: `Without ${quotePhrases(editedPhrases)}, you sound like you stand behind it.`,
    value: line.disfluencies.length > 0 ? 9 : 7,
  };
}

/** "She left school and she ran a shop" becomes "She left school and ran a shop." */
export function dropRepeatedSubject(line: Line): ScoredVariant | null {
  const { locale, mainClause } = line;
  const link = getSeparableLink(line);
  if (locale !== 'en' || link?.relation !== 'addition') return null;
  const subject = getWord(mainClause, 0);
  const [firstForm, secondForm] = [mainClause, link.clause].map(
    (clause) => findVerb(getWord(clause, 1))?.form,
  );
  const isParallel =
    /^(i|we|you|he|she|they)$/.test(subject) &&
    subject === getWord(link.clause, 0) &&
    firstForm !== undefined &&
    firstForm === secondForm;
  // The second verb must not read as part of an infinitive or of a negation in the first clause.
  const hasSecondPredicate = hasInfinitive(mainClause) || getWord(mainClause, 1) === 'used';
  if (!isParallel || hasSecondPredicate || containsNegation(mainClause)) return null;
  return {
    label: 'Say it once',
    text: joinSentences(
      locale,
      `${renderWords(mainClause)} and ${renderWords(link.clause.slice(1))}`,
    ),
    why: `Drops the second ${quotePhrase(link.clause[0].text)}, so the two actions run together as one thought.`,
    value: line.disfluencies.length > 0 ? 8 : 5,
  };
}

function replaceIntensifiedAdjective(words: Word[], index: number, wording: string): Word[] {
  const article = /^[aeiou]/.test(wording) ? 'an' : 'a';
  return words.flatMap((word, wordIndex) => {
    if (wordIndex === index) return [];
    if (wordIndex === index + 1) return [{ ...word, text: wording }];
    const isArticle = wordIndex === index - 1 && /^an?$/.test(word.normalized);
    return [isArticle ? { ...word, text: article } : word];
  });
}

/** "We were very tired" becomes "We were exhausted." */
export function strengthenAdjective(line: Line): ScoredVariant | null {
  const { locale, mainClause, link } = line;
  for (const clause of link ? [mainClause, link.clause] : [mainClause]) {
    const wordings = clause.map((_, index) => findStrongerWording(clause, index));
    const index = wordings.findIndex((wording) => wording !== null);
    const wording = wordings[index];
    if (!wording) continue;
    const edited = replaceIntensifiedAdjective(clause, index, wording);
    const editedLine =
      link && clause === link.clause
        ? { ...line, link: { ...link, clause: edited } }
        : { ...line, mainClause: edited };
    return {
      label: 'Stronger word',
      text: joinSentences(locale, renderLine(editedLine)),
      why: `Swaps ${quotePhrase(renderWords(clause.slice(index, index + 2)))} for ${quotePhrase(wording)}. The stronger word carries the feeling for you.`,
      value: 8,
    };
  }
  return null;
}
