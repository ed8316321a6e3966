/** Tells the filler "like" from the verb, the preposition and the conjunction. */
import {
  ARTICLES,
  AUXILIARY_CONTRACTIONS,
  BE_CONTRACTIONS,
  BE_FORMS,
  COORDINATORS,
  createWordSet,
  DETERMINERS,
  DO_FORMS,
  FINITE_BE_FORMS,
  INDEFINITE_PRONOUNS,
  INTERJECTIONS,
  isNumber,
  MODALS,
  OBJECT_PRONOUNS,
  POSSESSIVES,
  PREPOSITIONS,
  PREVERBAL_ADVERBS,
  QUESTION_WORDS,
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '@/analysis/text/lexicon';
import { isSetOffByCommas, type WordContext } from '@/analysis/text/wordContext';

const VERB_LICENSERS = createWordSet(
  DO_FORMS,
  MODALS,
  AUXILIARY_CONTRACTIONS,
  'i you we they who people',
);
const SKIPPED_MODIFIERS = createWordSet(PREVERBAL_ADVERBS, 'not all both kinda sorta kind sort of');
const PERCEPTION_VERB_PATTERN = /^(feel|felt|look|sound|seem|act|taste?|smell|treat)(s|ed|ing)?$/;
const COMPARISON_HEADS = createWordSet(
  INDEFINITE_PRONOUNS,
  'things thing stuff more less much exactly bit lot not quite',
);
const REPORTING_VERBS = createWordSet('said say says mentioned told');
const TRANSITIVE_VERBS = createWordSet(`
  have has had having get gets got getting take takes took need needs needed want make made do did
  doing spend spent use used put give gave buy bought`);
const LIKE_INTRODUCERS = createWordSet(
  PREPOSITIONS,
  ARTICLES,
  POSSESSIVES,
  COORDINATORS,
  SUBORDINATORS,
  INTERJECTIONS,
  'this these those couple then some very gonna wanna kinda sorta mean know maybe',
);
const NON_NOMINAL_STARTS = createWordSet(
  PREPOSITIONS,
  PREVERBAL_ADVERBS,
  'so super very too pretty way right not maybe kind sort kinda',
);
const WHAT_QUESTION_WORD_COUNT = 5;
const LY_NOUNS = createWordSet('family italy july assembly supply');
const COPULAS = createWordSet(BE_FORMS, BE_CONTRACTIONS);

/** "I like Go", "would really like", "you'll like it". */
function isVerb(context: WordContext): boolean {
  if (context.hasPunctuationBefore) return false;
  if (context.next === 'to' && !context.hasPunctuationAfter) return true;
  const licenser = context.precedingWords.find((word) => !SKIPPED_MODIFIERS.has(word)) ?? '';
  const hasObjectPronoun = OBJECT_PRONOUNS.has(context.next) && !context.hasPunctuationAfter;
  const isInfinitive = licenser === 'to' && (hasObjectPronoun || context.secondPrevious === 'used');
  return VERB_LICENSERS.has(licenser) || isInfinitive;
}

/** "It sounds like rain", "something like that", "more like a hobby". */
function followsComparisonHead({ previous, hasPunctuationBefore }: WordContext): boolean {
  if (hasPunctuationBefore) return false;
  return PERCEPTION_VERB_PATTERN.test(previous) || COMPARISON_HEADS.has(previous);
}

/** "like I said", "like I was saying", "like that", "like me". */
function startsFixedComparison(context: WordContext): boolean {
  const { next, secondNext, hasPunctuationAfter } = context;
  if (hasPunctuationAfter) return false;
  if (SUBJECT_PRONOUNS.has(next) && REPORTING_VERBS.has(secondNext)) return true;
  if (SUBJECT_PRONOUNS.has(next) && context.followingWords[2] === 'saying') return true;
  return ['that', 'this', 'me', 'him', 'us', 'them'].includes(next);
}

/** "what the city was like", "what is your city like". */
function endsWhatQuestion({ previous, precedingWords }: WordContext): boolean {
  const phrase = precedingWords.slice(0, WHAT_QUESTION_WORD_COUNT).reverse().join(' ');
  return COPULAS.has(previous)
    ? /\bwhat\b/.test(phrase)
    : /\bwhat('s| is| was| are| were) (it|(the|your|his|her|their) \S+)$/.test(phrase);
}

/** "give it a like": a filler cannot end a sentence after an article. */
function isNoun({ previous, next, hasPunctuationBefore }: WordContext): boolean {
  return previous === 'a' && next === '' && !hasPunctuationBefore;
}

/** True when the next word cannot start the noun phrase that the preposition "like" needs. */
function lacksNominalComplement({ next }: WordContext): boolean {
  const isAdverbOrParticiple = /^.{3,}(ly|ed)$/.test(next) && !LY_NOUNS.has(next);
  return NON_NOMINAL_STARTS.has(next) || isAdverbOrParticiple;
}

/** After "be", a noun phrase makes a comparison ("it is like a maze"); anything else does not. */
function isFillerAfterCopula(context: WordContext): boolean {
  const { previous, next, secondNext, hasPunctuationAfter } = context;
  if (next === '') return false;
  if (next === 'you' && !hasPunctuationAfter) return secondNext === 'know';
  if (hasPunctuationAfter || isNumber(next) || isNumber(secondNext)) return true;
  // "it's like running uphill" compares, whereas "I'm like running uphill" hesitates.
  if (/^(it's|that's|is)$/.test(previous) && next.endsWith('ing')) return false;
  return !['a', 'an'].includes(next) && !POSSESSIVES.has(next) && !INDEFINITE_PRONOUNS.has(next);
}

/** ", like I was tired" opens a clause; ", like a maze" gives an example. */
function opensClause({ next, followingWords }: WordContext): boolean {
  const hasNounSubject = POSSESSIVES.has(next) && FINITE_BE_FORMS.has(followingWords[2] ?? '');
  return (
    hasNounSubject ||
    SUBJECT_CONTRACTIONS.has(next) ||
    SUBJECT_PRONOUNS.has(next) ||
    SUBORDINATORS.has(next) ||
    QUESTION_WORDS.has(next)
  );
}

/** "like I do", "like you have": a clause whose verb is elided compares manner. */
function isMannerClause({ secondNext }: WordContext): boolean {
  return DO_FORMS.has(secondNext) || /^(have|had|are|were|used|always)$/.test(secondNext);
}

export function isFillerLike(context: WordContext): boolean {
  const { previous, next } = context;
  if (isSetOffByCommas(context)) return true;
  if (isVerb(context) || isNoun(context) || followsComparisonHead(context)) return false;
  if (startsFixedComparison(context) || endsWhatQuestion(context)) return false;
  if (context.isSentenceInitial || LIKE_INTRODUCERS.has(previous)) return true;
  if (lacksNominalComplement(context)) return true;
  if (context.hasPunctuationBefore) return opensClause(context) || !DETERMINERS.has(next);
  const head = context.precedingWords.find((word) => !PREVERBAL_ADVERBS.has(word)) ?? '';
  if (COPULAS.has(head)) return isFillerAfterCopula(context);
  if (TRANSITIVE_VERBS.has(previous) || isNumber(next) || INTERJECTIONS.has(next)) return true;
  return context.isUnpunctuated && opensClause(context) && !isMannerClause(context);
}
