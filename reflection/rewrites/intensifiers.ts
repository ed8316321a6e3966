/** Stronger wordings of an intensifier and a plain adjective, such as "very tired". */
import { ARTICLES, BE_CONTRACTIONS, BE_FORMS, createWordSet } from '@/analysis/text/lexicon';
import type { Word } from '@/reflection/rewrites/types';
import { containsNegation, getWord } from '@/reflection/rewrites/words';

const STRONGER_ADJECTIVES = new Map(
  Object.entries({
    afraid: 'terrified',
    angry: 'furious',
    bad: 'terrible',
    beautiful: 'stunning',
    big: 'huge',
    boring: 'tedious',
    clean: 'spotless',
    crowded: 'packed',
    difficult: 'tough',
    dirty: 'filthy',
    embarrassed: 'mortified',
    excited: 'thrilled',
    funny: 'hilarious',
    good: 'excellent',
    happy: 'delighted',
    helpful: 'invaluable',
    hungry: 'starving',
    important: 'crucial',
    interesting: 'fascinating',
    large: 'enormous',
    loud: 'deafening',
    nice: 'lovely',
    scared: 'terrified',
    scary: 'terrifying',
    small: 'tiny',
    smart: 'brilliant',
    surprised: 'astonished',
    tasty: 'delicious',
    tired: 'exhausted',
    tiring: 'exhausting',
    useful: 'invaluable',
  }),
);
const INTENSIFIERS = createWordSet('very really extremely super so');
/** Words after which the pair is an adjective, and not an adverb as in "it hurt really bad". */
const ADJECTIVE_PRECEDERS = createWordSet(BE_FORMS, BE_CONTRACTIONS, ARTICLES, 'got get became');
/** The stronger word lacks these senses: "tired of", "happy to", "good friend". */
const IDIOM_PATTERN = /^(tired of|happy to|afraid (to|that)|good (to|friends?|chance)|nice of) /;

const STRONGER_HINDI_INTENSIFIERS = new Map([
  ['bahut', 'behad'],
  ['bohot', 'behad'],
  ['bahot', 'behad'],
  ['बहुत', 'बेहद'],
]);
/** "bahut" also means "many", which "behad" does not, so the next word must be an adjective. */
const HINDI_ADJECTIVES = createWordSet(`
  zaroori zaruri mushkil aasan asaan khush kam sundar khoobsurat mehnga mehngi sasta sasti pasand
  important useful difficult easy simple special
  ज़रूरी जरूरी मुश्किल आसान खुश ख़ुश कम सुंदर महँगा महंगा महँगी महंगी सस्ता सस्ती पसंद ख़ास खास`);

/** Returns the text that can replace the two words at `index`, or null when there is none. */
export function findStrongerWording(words: Word[], index: number): string | null {
  const [word, adjective] = [getWord(words, index), getWord(words, index + 1)];
  const hindiIntensifier = STRONGER_HINDI_INTENSIFIERS.get(word);
  if (!(hindiIntensifier || INTENSIFIERS.has(word)) || containsNegation(words)) return null;
  if (hindiIntensifier)
    return HINDI_ADJECTIVES.has(adjective) ? `${hindiIntensifier} ${adjective}` : null;
  // In "so tired that we left", "so" introduces a result.
  const isReplaceable =
    (word !== 'so' || index === words.length - 2) &&
    ADJECTIVE_PRECEDERS.has(getWord(words, index - 1)) &&
    !IDIOM_PATTERN.test(`${adjective} ${getWord(words, index + 2)} `);
  return isReplaceable ? (STRONGER_ADJECTIVES.get(adjective) ?? null) : null;
}
