/** Splits a simple English clause into the parts that questions are built from. */
import { FINITE_AUXILIARIES, FINITE_BE_FORMS, MODALS } from '@/analysis/text/lexicon';
import { findClauseHead, skipAdverbs } from '@/reflection/rewrites/english/subject';
import { findVerb, isPastForm } from '@/reflection/rewrites/english/verbs';
import type { Word } from '@/reflection/rewrites/types';
import { getWord, renderWords } from '@/reflection/rewrites/words';

export interface Predication {
  subject: string;
  hasPronounSubject: boolean;
  verbIndex: number;
  /** The uncontracted auxiliary, or the form of "do" that a question would need. */
  auxiliary: string;
  /** The base form of the main verb when the clause has no auxiliary of its own. */
  lexicalVerb: string | null;
  /** The words after the auxiliary or after `lexicalVerb`. */
  complement: Word[];
}

/** A clause whose auxiliary is negated. */
export interface Denial extends Pick<Predication, 'subject' | 'auxiliary' | 'complement'> {
  negatedAuxiliary: string;
}

const IRREGULAR_NEGATIVES = new Map([
  ["can't", 'can'],
  ["won't", 'will'],
]);
const CONTRACTED_AUXILIARIES = new Map([
  ['m', 'am'],
  ['re', 'are'],
  ['s', 'is'],
  ['ve', 'have'],
  ['ll', 'will'],
]);
const DO_SUPPORT = new Map([
  ['base', 'do'],
  ['thirdPerson', 'does'],
  ['past', 'did'],
]);
const HAVE_DO_SUPPORT = new Map([
  ['have', 'do'],
  ['has', 'does'],
  ['had', 'did'],
]);
/** Present and past are spelled alike, so the tense of "do" is unknown. */
const INVARIANT_VERB_PATTERN = /^(put|cut|hit|set|let|read|quit|cost|hurt)$/;

type VerbGroup = Pick<Predication, 'auxiliary' | 'lexicalVerb'>;

function parseVerbGroup(verb: string, isBeforeParticiple: boolean): VerbGroup | null {
  const possessionAuxiliary = HAVE_DO_SUPPORT.get(verb);
  if (possessionAuxiliary && !isBeforeParticiple)
    return { auxiliary: possessionAuxiliary, lexicalVerb: 'have' };
  if (FINITE_BE_FORMS.has(verb) || MODALS.has(verb) || possessionAuxiliary) {
    return { auxiliary: verb, lexicalVerb: null };
  }
  const lexicalVerb =
    FINITE_AUXILIARIES.has(verb) || INVARIANT_VERB_PATTERN.test(verb) ? null : findVerb(verb);
  const auxiliary = DO_SUPPORT.get(lexicalVerb?.form ?? '');
  return lexicalVerb && auxiliary ? { auxiliary, lexicalVerb: lexicalVerb.base } : null;
}

/** Returns null for a fronted adverbial, an adverb before the verb, or an ambiguous verb. */
export function parsePredication(words: Word[]): Predication | null {
  const head = findClauseHead(words);
  if (head?.subjectIndex !== 0) return null;
  const { verbIndex, hasPronounSubject } = head;
  const complement = words.slice(verbIndex + 1);
  const next = getWord(complement, skipAdverbs(complement, 0));
  const isBeforeParticiple =
    isPastForm(next) || /^(been|had|done|come|become|run|put|not)$/.test(next);
  if (verbIndex === 0) {
    const [subject, suffix] = words[0].text.split("'");
    const auxiliary = CONTRACTED_AUXILIARIES.get(suffix);
    const isAmbiguous =
      /^(let|here)$/.test(subject) || next === 'got' || (suffix === 's' && isBeforeParticiple);
    return auxiliary && !isAmbiguous
      ? { subject, hasPronounSubject, verbIndex, auxiliary, lexicalVerb: null, complement }
      : null;
  }
  const hasPreverbalAdverb = hasPronounSubject
    ? verbIndex > 1
    : skipAdverbs(words, verbIndex - 1) >= verbIndex;
  const verbGroup = hasPreverbalAdverb
    ? null
    : parseVerbGroup(getWord(words, verbIndex), isBeforeParticiple);
  const subject = renderWords(words.slice(0, verbIndex));
  return verbGroup && { subject, hasPronounSubject, verbIndex, complement, ...verbGroup };
}

/** Parses "we don't X", "it's not X" and "it is not X" with a one-word subject. */
export function parseDenial(words: Word[]): Denial | null {
  const second = getWord(words, 1);
  if (second.endsWith("n't") && second !== "ain't") {
    const auxiliary = IRREGULAR_NEGATIVES.get(second) ?? second.slice(0, -"n't".length);
    return {
      subject: words[0].text,
      auxiliary,
      negatedAuxiliary: second,
      complement: words.slice(2),
    };
  }
  const predication = parsePredication(
    words.filter((_, index) => index > 2 || getWord(words, index) !== 'not'),
  );
  const notIndex = predication ? predication.verbIndex + 1 : 0;
  if (!predication || predication.lexicalVerb || getWord(words, notIndex) !== 'not') return null;
  const { subject, auxiliary, complement } = predication;
  return { subject, auxiliary, negatedAuxiliary: `${auxiliary} not`, complement };
}

/** Renders `predication` in the word order of a question: "did we save money". */
export function invertSubject({
  auxiliary,
  subject,
  lexicalVerb,
  complement,
}: Predication): string {
  return [auxiliary, subject, lexicalVerb, renderWords(complement)].filter(Boolean).join(' ');
}
