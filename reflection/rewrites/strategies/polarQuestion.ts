/** The rewrite that turns a claim into a yes-or-no question and answers it. */
import { createWordSet } from '@/analysis/text/lexicon';
import { invertSubject, parseDenial } from '@/reflection/rewrites/english/predicate';
import { isAdverb } from '@/reflection/rewrites/english/subject';
import { takesClause } from '@/reflection/rewrites/english/verbs';
import { getHindiTense } from '@/reflection/rewrites/hindi/grammar';
import { splitOpinion } from '@/reflection/rewrites/padding';
import { joinSentences, PHRASEBOOKS, renderLinkedClauses } from '@/reflection/rewrites/phrasebook';
import {
  hasEmbeddedClause,
  parseLeadingClause,
  startsWithAmbiguousCapital,
} from '@/reflection/rewrites/strategies/clauseChecks';
import type { Line, ScoredVariant } from '@/reflection/rewrites/types';
import {
  containsNegation,
  containsWord,
  getWord,
  hasComma,
  renderWords,
} from '@/reflection/rewrites/words';

interface Exchange {
  question: string;
  answer: string;
}

const MAX_QUESTION_WORD_COUNT = 14;
const ECHOABLE_SUBJECTS = createWordSet('I we you he she it they there');
/** Words that read oddly inside a yes-or-no question. */
const ASSERTIVE_WORDS = createWordSet(`
  probably maybe perhaps pretty quite also too just only even either until kinda sorta course definitely
  certainly super so somewhat fairly but
  shayad bhi toh hi sirf bas शायद भी तो ही सिर्फ़ बस`);
/** A listener can doubt a judgement, whereas a question about a plain fact sounds staged. */
const JUDGEMENT_WORDS = createWordSet(`
  can should worth good better best bad worse important hard easy easier difficult possible right
  wrong fair safe useful necessary ready confident enough matter matters work works need needs help
  helps sakta sakti sakte chahiye zaroori achha behtar सकता सकती सकते चाहिए ज़रूरी अच्छा बेहतर`);

function createEnglishExchange(line: Line): Exchange | null {
  const predication = parseLeadingClause(line);
  if (!predication || startsWithAmbiguousCapital(line.mainClause)) return null;
  const { subject, auxiliary, lexicalVerb, complement } = predication;
  const first = getWord(complement, 0);
  const hasNoNaturalQuestion =
    /^(may|might|must|shall|had)$/.test(auxiliary) ||
    (/^(use|want)$/.test(lexicalVerb ?? '') && first === 'to') ||
    (auxiliary === 'would' && first === 'like');
  if (
    hasNoNaturalQuestion ||
    takesClause(lexicalVerb ?? '') ||
    (isAdverb(first) && first !== 'still')
  )
    return null;
  return {
    question: invertSubject(predication),
    answer: ECHOABLE_SUBJECTS.has(subject) ? `yes, ${subject} ${auxiliary}` : 'yes',
  };
}

/** "It isn't magic" becomes "Is it magic? It isn't." The answer keeps the speaker's negation. */
function createDenialExchange(line: Line): Exchange | null {
  const denial = parseDenial(line.mainClause);
  if (!denial || startsWithAmbiguousCapital(line.mainClause)) return null;
  const { subject, auxiliary, negatedAuxiliary, complement } = denial;
  const pronoun = /^(this|that)$/.test(subject) ? 'it' : subject;
  const first = getWord(complement, 0);
  if (!ECHOABLE_SUBJECTS.has(pronoun) || containsNegation(complement)) return null;
  // "can't wait" and "can't stand" have no affirmative counterpart.
  if (/^(wait|stand|help|even)$/.test(first)) return null;
  if (complement.length < 2 || takesClause(first) || isAdverb(first)) return null;
  return {
    question: `${auxiliary} ${subject} ${renderWords(complement)}`,
    answer: `${pronoun} ${negatedAuxiliary}`,
  };
}

function createExchange(line: Line): Exchange | null {
  const { locale, mainClause } = line;
  if (mainClause.length > MAX_QUESTION_WORD_COUNT || mainClause.slice(0, -1).some(hasComma))
    return null;
  if (containsWord(mainClause, ASSERTIVE_WORDS)) return null;
  if (hasEmbeddedClause(line, mainClause)) return null;
  if (containsNegation(mainClause)) return locale === 'en' ? createDenialExchange(line) : null;
  if (locale === 'en') return createEnglishExchange(line);
  if (getHindiTense(mainClause) === 'past') return null;
  const particle = locale === 'hi-Deva' ? 'क्या' : 'kya';
  return { question: `${particle} ${renderWords(mainClause)}`, answer: PHRASEBOOKS[locale].yes };
}

/** "It is worth the wait" becomes "Is it worth the wait? Yes, it is." */
export function askPolarQuestion(line: Line): ScoredVariant | null {
  const { locale, link, mainClause } = line;
  const opinion = splitOpinion(mainClause);
  const isDenial = containsNegation(mainClause);
  if (line.isCommand || (link && link.relation !== 'contrast') || (opinion && (isDenial || link)))
    return null;
  const claim = opinion?.claim ?? mainClause;
  const exchange = createExchange({ ...line, mainClause: claim });
  if (!exchange) return null;
  const { yes, opinionAnswer } = PHRASEBOOKS[locale];
  const answer = link
    ? renderLinkedClauses(locale, isDenial ? exchange.answer : yes, link)
    : exchange.answer;
  const isDebatable =
    isDenial ||
    opinion !== null ||
    (link !== null && locale === 'en') ||
    containsWord(claim, JUDGEMENT_WORDS);
  return {
    label: 'Ask, then answer',
    text: joinSentences(locale, `${exchange.question}?`, opinion ? opinionAnswer : answer),
    why: 'Turns the statement into the question your listener might ask, then answers it.',
    value: isDebatable ? 5 : -6,
  };
}
