/** Tells the filler "you know" from the subject "you" with the verb "know". */
import { createWordSet, DO_FORMS, QUESTION_WORDS } from '@/analysis/text/lexicon';
import type { WordContext } from '@/analysis/text/wordContext';

const CLAUSE_EMBEDDERS = createWordSet(
  DO_FORMS,
  'as if let lets letting would unless once until whether before who',
);
const COMPLEMENT_STARTS = createWordSet(QUESTION_WORDS, 'me him them us about');

/** "do you know", "as you know", "let you know". */
function isEmbedded({ previous, secondPrevious, hasPunctuationBefore }: WordContext): boolean {
  if (hasPunctuationBefore || !CLAUSE_EMBEDDERS.has(previous)) return false;
  // In "what we do you know is ...", "do" is a main verb with its own subject.
  return !(DO_FORMS.has(previous) && /^(i|we|they|to|you|can)$/.test(secondPrevious));
}

/** "you know what I mean" is formulaic, but "you know how it works" has a real complement. */
function takesComplement(context: WordContext): boolean {
  const { next, hasPunctuationAfter, isUnpunctuated } = context;
  if (hasPunctuationAfter || next === '') return false;
  if (COMPLEMENT_STARTS.has(next)) return !(isUnpunctuated && next === 'when');
  const isInsideClause = !context.hasPunctuationBefore && !context.isSentenceInitial;
  return !isUnpunctuated && (next === 'that' || (isInsideClause && /^(the|your|it)$/.test(next)));
}

export function isFillerYouKnow(context: WordContext): boolean {
  const isSetOffByCommas = context.hasPunctuationBefore && context.hasPunctuationAfter;
  return isSetOffByCommas || !(isEmbedded(context) || takesComplement(context));
}
