/** Rewrites that split one sentence into two. */
import { findVerb } from '@/reflection/rewrites/english/verbs';
import { joinSentences, PHRASEBOOKS } from '@/reflection/rewrites/phrasebook';
import {
  getSeparableLink,
  hasEmbeddedClause,
  parseLeadingClause,
} from '@/reflection/rewrites/strategies/clauseChecks';
import type { ClauseLink, Line, Relation, ScoredVariant } from '@/reflection/rewrites/types';
import { getWord, hasComma, quotePhrase, renderWords } from '@/reflection/rewrites/words';

const MIN_LONG_LINE_WORD_COUNT = 18;

/** Returns the words that keep `relation` explicit at the start of a new sentence. */
function getSentenceOpener({ locale }: Line, relation: Relation): string | null {
  switch (relation) {
    case 'addition':
      return '';
    case 'contrast':
      return `${PHRASEBOOKS[locale].contrastOpener} `;
    case 'result':
      return `${PHRASEBOOKS[locale].therefore} `;
    case 'reason':
      return `${PHRASEBOOKS[locale].reasonOpener} `;
    default:
      return null;
  }
}

/** A split at "because" is close to asking "Why?", and one at "and" helps only a long line. */
function rateSplit({ mainClause }: Line, { relation, clause }: ClauseLink): number {
  if (relation === 'reason') return 1;
  const isShort = mainClause.length + clause.length < MIN_LONG_LINE_WORD_COUNT;
  return relation === 'addition' && isShort ? 0 : 6;
}

export function splitSentence(line: Line): ScoredVariant | null {
  const link = getSeparableLink(line);
  const opener = link && getSentenceOpener(line, link.relation);
  // "That's because" explains a fact, not a command.
  if (!link || opener === null || line.isCommand) return null;
  return {
    label: 'Room to breathe',
    text: joinSentences(
      line.locale,
      renderWords(line.mainClause),
      opener + renderWords(link.clause),
    ),
    why: `Splits the line at ${quotePhrase(link.connector)}. The pause lets the first idea land before the next one starts.`,
    value: rateSplit(line, link),
  };
}

/** "I went home and made dinner" becomes "I went home. I made dinner." */
export function repeatSubject(line: Line): ScoredVariant | null {
  const predication = line.link ? null : parseLeadingClause(line);
  if (predication?.auxiliary !== 'did' || !/^(I|we|he|she|they)$/.test(predication.subject))
    return null;
  const { subject, complement } = predication;
  const andIndex = complement.findIndex(({ normalized }) => normalized === 'and');
  const secondAction = complement.slice(andIndex + 1);
  if (
    andIndex < 1 ||
    secondAction.length < 2 ||
    findVerb(getWord(secondAction, 0))?.form !== 'past'
  )
    return null;
  const firstClause = line.mainClause.slice(0, -secondAction.length - 1);
  if (hasEmbeddedClause(line, firstClause) || firstClause.slice(0, -1).some(hasComma)) return null;
  return {
    label: 'Room to breathe',
    text: joinSentences(
      line.locale,
      renderWords(firstClause),
      `${subject} ${renderWords(secondAction)}`,
    ),
    why: `Swaps “and” for a pause and repeats ${quotePhrase(subject)}, which gives the two actions a rhythm.`,
    value: 6,
  };
}
