/** Tells the filler "you know" from the subject "you" with the verb "know". */
import { createWordSet, DO_FORMS, QUESTION_WORDS } from '@/analysis/text/lexicon';
import type { WordContext } from '@/analysis/text/wordContext';

const CLAUSE_EMBEDDERS = createWordSet(
  DO_FORMS,
  'as if let lets letting unless once until whether before who',
);
const OBJECT_STARTS = createWordSet('me him them us');

/** "do you know", "as you know", "let you know". */
function isEmbedded({ previous, secondPrevious, hasPunctuationBefore }: WordContext): boolean {
  if (hasPunctuationBefore || !CLAUSE_EMBEDDERS.has(previous)) return false;
  // In "what we do you know is ...", "do" is a main verb with its own subject.
  return !(DO_FORMS.has(previous) && /^(i|we|they|to|you|can)$/.test(secondPrevious));
}

/** "you know how it works", "you know me". Unpunctuated, a medial "you know how" is a filler. */
function takesComplement(context: WordContext): boolean {
  const { next, hasPunctuationAfter, isUnpunctuated, isSentenceInitial } = context;
  if (hasPunctuationAfter) return false;
  if (OBJECT_STARTS.has(next)) return true;
  if (QUESTION_WORDS.has(next)) return !isUnpunctuated || (isSentenceInitial && next !== 'when');
  if (next === 'that') return !isUnpunctuated || isSentenceInitial;
  const isInsideClause = !context.hasPunctuationBefore && !isSentenceInitial;
  return !isUnpunctuated && isInsideClause && /^(the|your|it)$/.test(next);
}

export function isFillerYouKnow(context: WordContext): boolean {
  const isSetOffByCommas = context.hasPunctuationBefore && context.hasPunctuationAfter;
  return isSetOffByCommas || !(isEmbedded(context) || takesComplement(context));
}
