/** Tells the filler "you know" from the subject "you" with the verb "know". */
import { createWordSet, DO_FORMS, QUESTION_WORDS } from '@/analysis/text/lexicon';
import { isSetOffByCommas, type WordContext } from '@/analysis/text/wordContext';

const CLAUSE_EMBEDDERS = createWordSet(
  DO_FORMS,
  'as if let lets letting unless when once until whether before who',
);
/** Heads of a relative clause: "everything you know", "the people you know". */
const RELATIVE_HEADS = createWordSet('everything everyone everybody someone anyone people more');
const OBJECT_STARTS = createWordSet('me him them us');

/** "do you know", "as you know", "let you know". */
function isEmbedded({ previous, secondPrevious, hasPunctuationBefore }: WordContext): boolean {
  if (hasPunctuationBefore || !CLAUSE_EMBEDDERS.has(previous)) return false;
  // In "what we do you know is ...", "do" is a main verb with its own subject.
  return !(DO_FORMS.has(previous) && /^(i|we|they|to|you|can)$/.test(secondPrevious));
}

/** Unpunctuated, the same words may precede the filler, so the next word must confirm the clause. */
function isRelativeClause(context: WordContext): boolean {
  const { previous, secondPrevious, next, hasPunctuationBefore, isUnpunctuated } = context;
  if (hasPunctuationBefore || !RELATIVE_HEADS.has(previous)) return false;
  return !isUnpunctuated || secondPrevious === 'the' || /^(about|is|are|who)$/.test(next);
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
  if (isSetOffByCommas(context)) return true;
  return !(isEmbedded(context) || isRelativeClause(context) || takesComplement(context));
}
