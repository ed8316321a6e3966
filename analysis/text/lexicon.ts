/** Closed English word classes. Every entry is in the form of `Token.normalized`. */

/** Builds a set from whitespace-separated words and from other sets. */
export function createWordSet(...sources: (string | ReadonlySet<string>)[]): ReadonlySet<string> {
  const words = new Set<string>();
  for (const source of sources) {
    const sourceWords = typeof source === 'string' ? source.trim().split(/\s+/) : source;
    sourceWords.forEach((word: string) => words.add(word));
  }
  return words;
}

export const SUBJECT_PRONOUNS = createWordSet('i you he she it we they');

export const OBJECT_PRONOUNS = createWordSet('me you him her it us them');

export const INDEFINITE_PRONOUNS = createWordSet(`
  something anything nothing everything someone anyone everyone somebody anybody nobody everybody
  somewhere anywhere nowhere everywhere someplace`);

/** A subject contracted with a form of "be". */
export const BE_CONTRACTIONS = createWordSet(`
  i'm you're he's she's it's we're they're that's there's here's what's who's`);

/** A subject contracted with "have", "will" or "would". */
export const AUXILIARY_CONTRACTIONS = createWordSet(`
  i've you've we've they've i'll you'll he'll she'll it'll we'll they'll that'll there'll
  i'd you'd he'd she'd it'd we'd they'd that'd there'd`);

export const SUBJECT_CONTRACTIONS = createWordSet(BE_CONTRACTIONS, AUXILIARY_CONTRACTIONS);

export const ARTICLES = createWordSet('a an the');

export const POSSESSIVES = createWordSet('my your his her its our their');

const DEMONSTRATIVES = createWordSet('this that these those');

export const DETERMINERS = createWordSet(
  ARTICLES,
  POSSESSIVES,
  DEMONSTRATIVES,
  'some any no every each another both all most many much few several other such either neither',
);

export const FINITE_BE_FORMS = createWordSet(
  "am is are was were isn't aren't wasn't weren't ain't",
);

export const BE_FORMS = createWordSet(FINITE_BE_FORMS, 'be been being');

export const DO_FORMS = createWordSet("do does did don't doesn't didn't");

const HAVE_FORMS = createWordSet("have has had haven't hasn't hadn't");

export const MODALS = createWordSet(`
  can could will would shall should may might must
  can't cannot couldn't won't wouldn't shouldn't mustn't`);

export const FINITE_AUXILIARIES = createWordSet(FINITE_BE_FORMS, DO_FORMS, HAVE_FORMS, MODALS);

export const PREPOSITIONS = createWordSet(`
  about above across after against along among around as at before behind below beside between
  beyond by despite down during except for from in inside into like near of off on onto out outside
  over per since than through throughout to toward towards under until up upon versus via with
  within without`);

export const COORDINATORS = createWordSet('and but or so');

export const SUBORDINATORS = createWordSet(`
  because cause cuz if when whenever while although though unless until since once whereas whether`);

export const QUESTION_WORDS = createWordSet('what who whom whose which where when why how');

/** Adverbs that can stand between a subject and its verb. */
export const PREVERBAL_ADVERBS = createWordSet(`
  really just also still always never ever often usually sometimes actually even only already
  probably definitely certainly honestly basically literally totally absolutely particularly
  especially generally personally truly simply finally eventually`);

const NEGATIONS = createWordSet(`
  no not never none nothing nobody nowhere neither nor without cannot hardly barely
  nahi nahin nhi mat नहीं नही मत`);

export const NUMBER_WORDS = createWordSet(`
  zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety
  hundred thousand million billion lakh crore half dozen`);

export const INTERJECTIONS = createWordSet(`
  um uh umm uhh uhm er erm ah oh hmm mm mhm huh uh-huh huh-uh um-hum yeah yep yes okay ok alright well wow
  gosh anyway`);

export const ENGLISH_FUNCTION_WORDS = createWordSet(
  SUBJECT_PRONOUNS,
  OBJECT_PRONOUNS,
  INDEFINITE_PRONOUNS,
  SUBJECT_CONTRACTIONS,
  DETERMINERS,
  BE_FORMS,
  FINITE_AUXILIARIES,
  PREPOSITIONS,
  COORDINATORS,
  SUBORDINATORS,
  QUESTION_WORDS,
  PREVERBAL_ADVERBS,
  INTERJECTIONS,
  `not nor yet then there here now too very quite more less again maybe perhaps else let's
  gonna wanna gotta kinda sorta myself yourself himself herself itself ourselves themselves
  mine yours ours theirs`,
);

/** Phrases that weaken a claim, longest first, as sequences of normalised words. */
export const HEDGE_PHRASES: readonly (readonly string[])[] = [
  'i feel like',
  'more or less',
  'i think',
  'i guess',
  'i suppose',
  'kind of',
  'sort of',
  'or something',
  'kinda',
  'sorta',
  'maybe',
  'perhaps',
  'probably',
  'shayad',
  'शायद',
].map((phrase) => phrase.split(' '));

export function isNegation(word: string): boolean {
  return NEGATIONS.has(word) || word.endsWith("n't");
}

/** Returns whether `word` holds a digit or starts with a number word, as "twenty-five" does. */
export function isNumber(word: string): boolean {
  return /[0-9०-९]/.test(word) || NUMBER_WORDS.has(word.split('-')[0]);
}
