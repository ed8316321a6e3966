/** The rewrite that marks a pause before the final phrase of a line. */
import { HINDI_POSTPOSITIONS } from '@/analysis/text/hindiLexicon';
import {
  BE_CONTRACTIONS,
  BE_FORMS,
  createWordSet,
  DETERMINERS,
  isNumber,
  PREPOSITIONS,
} from '@/analysis/text/lexicon';
import { isAdverb } from '@/reflection/rewrites/english/subject';
import { findVerb, isPastForm } from '@/reflection/rewrites/english/verbs';
import { joinSentences, renderLine } from '@/reflection/rewrites/phrasebook';
import type { Line, ScoredVariant, Word } from '@/reflection/rewrites/types';
import {
  countContentWords,
  getWord,
  isContentWord,
  quotePhrase,
  renderWords,
} from '@/reflection/rewrites/words';

const MIN_PREFIX_WORD_COUNT = 2;
const MIN_PHRASE_WORD_COUNT = 2;
const MAX_PHRASE_WORD_COUNT = 8;
const MAX_REWARDED_CONTENT_WORD_COUNT = 2;
const EMPHASIS_STARTS = createWordSet('especially particularly even without');
const ADJUNCT_PREPOSITIONS = createWordSet('for with in at on over through from into during');
const NOUN_PHRASE_STARTS = createWordSet('a an the my our your their some any more no');
/** Verbs that form one phrase with a bare noun: "pay attention", "take care". */
const LIGHT_VERBS = createWordSet('pay take make give get go come keep');
const COPULAS = createWordSet(BE_FORMS, BE_CONTRACTIONS);
const HINDI_PHRASE_ENDS = createWordSet(
  'ko se mein par pe tak liye baad ne को से में पर पे तक लिए बाद ने',
);
const HINDI_PARTICLES = createWordSet(HINDI_POSTPOSITIONS, 'bhi hi भी ही');

/** Rates a pause before `index`: 2 at a major phrase boundary, 1 at a minor one, otherwise 0. */
function rateEnglishBoundary(words: Word[], index: number): number {
  const [beforePrevious, previous, word] = [-2, -1, 0].map((offset) =>
    getWord(words, index + offset),
  );
  const isVerbForm =
    (findVerb(previous) !== null || isPastForm(previous) || /^ha(ve|s|d)$/.test(previous)) &&
    previous !== 'like';
  const followsVerb = COPULAS.has(previous) || (isVerbForm && !DETERMINERS.has(beforePrevious));
  if (NOUN_PHRASE_STARTS.has(word) || isNumber(word)) {
    if (followsVerb || /^(me|you|us|them|him)$/.test(previous)) return 2;
    return PREPOSITIONS.has(previous) && previous !== 'of' && isContentWord(beforePrevious) ? 1 : 0;
  }
  if (COPULAS.has(previous))
    return isContentWord(word) || /^(very|so|just|not)$/.test(word) ? 1 : 0;

  const startsBareObject = isContentWord(word) && !isAdverb(word) && !findVerb(word);
  if (
    findVerb(previous) &&
    followsVerb &&
    startsBareObject &&
    !LIGHT_VERBS.has(findVerb(previous)?.base ?? '')
  )
    return 1;
  if (!isContentWord(previous) || isNumber(previous)) return 0;
  if (EMPHASIS_STARTS.has(word)) return 2;
  // "cats and dogs" is one phrase, and so are "rely on" and "is good at".
  const next = getWord(words, index + 1);
  if (word === 'and') return findVerb(next) || DETERMINERS.has(next) || isNumber(next) ? 2 : 0;
  if (word === 'to') return findVerb(next)?.form === 'base' && previous !== 'going' ? 1 : 0;
  if (!ADJUNCT_PREPOSITIONS.has(word) || next === previous) return 0;
  return followsVerb || COPULAS.has(beforePrevious) ? 1 : 2;
}

function rateHindiBoundary(words: Word[], index: number): number {
  const endsPhrase = HINDI_PHRASE_ENDS.has(getWord(words, index - 1));
  return endsPhrase && !HINDI_PARTICLES.has(getWord(words, index)) ? 2 : 0;
}

/** Returns the best final phrase of `words` with its rating; the shorter phrase wins a tie. */
function findFinalPhrase(
  words: Word[],
  rateBoundary: typeof rateEnglishBoundary,
): { phrase: Word[]; rating: number } | null {
  let best = null;
  const firstIndex = Math.max(MIN_PREFIX_WORD_COUNT, words.length - MAX_PHRASE_WORD_COUNT);
  for (let index = words.length - MIN_PHRASE_WORD_COUNT; index >= firstIndex; index--) {
    const phrase = words.slice(index);
    const contentWordCount = countContentWords(phrase);
    const rating =
      rateBoundary(words, index) * Math.min(contentWordCount, MAX_REWARDED_CONTENT_WORD_COUNT);
    if (rating > (best?.rating ?? 0)) best = { phrase, rating };
  }
  return best;
}

/** "The answer was a second alarm clock" becomes "The answer was … a second alarm clock." */
export function pauseBeforeEnding(line: Line): ScoredVariant | null {
  const { locale, link, mainClause } = line;
  const lastClause = link && !link.isFronted ? link.clause : mainClause;
  const ending = findFinalPhrase(
    lastClause,
    locale === 'en' ? rateEnglishBoundary : rateHindiBoundary,
  );
  if (!ending) return null;
  const phrase = renderWords(ending.phrase);
  const prefix = renderLine(line).slice(0, -phrase.length).replace(/,? $/, '');
  return {
    label: 'Land the ending',
    text: joinSentences(locale, `${prefix} … ${phrase}`),
    why: `Adds a pause before ${quotePhrase(phrase)}, so those are the words they remember.`,
    // The words stay the same, so this is the last resort.
    value: ending.rating - 11,
  };
}
