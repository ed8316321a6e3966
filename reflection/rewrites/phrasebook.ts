/** The words that rewrites insert, in the language and script of the line. */
import type { ClauseLink, Line, LineLocale } from '@/reflection/rewrites/types';
import { capitalize, renderWords } from '@/reflection/rewrites/words';

interface Phrasebook {
  fullStop: string;
  because: string;
  but: string;
  /** Opens a sentence that states a result. */
  therefore: string;
  /** Opens the main clause after a fronted condition; empty where none is needed. */
  correlative: string;
  /** Opens a sentence that states a reason. */
  reasonOpener: string;
  why: string;
  resultQuestion: string;
  yes: string;
  /** Answers a yes-or-no question with an opinion. */
  opinionAnswer: string;
  keyPoint: string;
  opinion: string;
  invitation: string;
  closingQuestion: string;
}

export const PHRASEBOOKS: Record<LineLocale, Phrasebook> = {
  en: {
    fullStop: '.',
    because: 'because',
    but: 'but',
    therefore: "that's why",
    correlative: '',
    reasonOpener: "that's because",
    why: 'why',
    resultQuestion: 'the result?',
    yes: 'yes',
    opinionAnswer: 'I think so',
    keyPoint: "here's what matters",
    opinion: "here's my view",
    invitation: 'think about this',
    closingQuestion: 'what do you make of that?',
  },
  'hi-Latn': {
    fullStop: '.',
    because: 'kyunki',
    but: 'lekin',
    therefore: 'isliye',
    correlative: 'toh ',
    reasonOpener: 'wajah yeh hai ki',
    why: 'kyun',
    resultQuestion: 'nateeja?',
    yes: 'bilkul',
    opinionAnswer: 'mujhe yahi lagta hai',
    keyPoint: 'asli baat yeh hai',
    opinion: 'meri raay yeh hai',
    invitation: 'zara sochiye',
    closingQuestion: 'aap kya sochte hain?',
  },
  'hi-Deva': {
    fullStop: '।',
    because: 'क्योंकि',
    but: 'लेकिन',
    therefore: 'इसलिए',
    correlative: 'तो ',
    reasonOpener: 'वजह यह है कि',
    why: 'क्यों',
    resultQuestion: 'नतीजा?',
    yes: 'बिल्कुल',
    opinionAnswer: 'मुझे यही लगता है',
    keyPoint: 'असली बात यह है',
    opinion: 'मेरी राय यह है',
    invitation: 'ज़रा सोचिए',
    closingQuestion: 'आप क्या सोचते हैं?',
  },
};

/** Capitalises each sentence and closes it with a full stop, unless it is a question. */
export function joinSentences(locale: LineLocale, ...sentences: string[]): string {
  const { fullStop } = PHRASEBOOKS[locale];
  return sentences.map((text) => capitalize(text) + (text.endsWith('?') ? '' : fullStop)).join(' ');
}

/** Renders `link` before or after `mainText`, as `link.isFronted` says. */
export function renderLinkedClauses(
  locale: LineLocale,
  mainText: string,
  link: ClauseLink,
): string {
  const dependentText = `${link.connector} ${renderWords(link.clause)}`;
  if (link.isFronted) return `${dependentText}, ${PHRASEBOOKS[locale].correlative}${mainText}`;
  const needsComma = /^(addition|contrast|result)$/.test(link.relation) || locale !== 'en';
  return `${mainText}${needsComma ? ',' : ''} ${dependentText}`;
}

/** Renders the clauses of `line` in their spoken order, without final punctuation. */
export function renderLine({ locale, mainClause, link }: Line): string {
  const mainText = renderWords(mainClause);
  return link ? renderLinkedClauses(locale, mainText, link) : mainText;
}
