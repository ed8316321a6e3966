/** The words that rewrites insert, in the language and script of the line. */
import type { ClauseLink, Line, LineKind, LineLocale } from '@/reflection/rewrites/types';
import { capitalizeSentence, renderWords } from '@/reflection/rewrites/words';

/** The words that can precede and follow a line. */
export interface Frame {
  leadIn: string;
  closingQuestion: string;
}

interface Phrasebook {
  fullStop: string;
  because: string;
  /** Opens a sentence that contrasts with the one before it. */
  contrastOpener: string;
  although: string;
  /** Opens the main clause after `although`; empty where none is needed. */
  concessionCorrelative: string;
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
  /** A kind of line without an entry takes the entry for statements. */
  frames: Partial<Record<LineKind, Frame>> & { statement: Frame; opinion: Frame };
}

export const PHRASEBOOKS: Record<LineLocale, Phrasebook> = {
  en: {
    fullStop: '.',
    because: 'because',
    contrastOpener: 'and yet',
    although: 'although',
    concessionCorrelative: '',
    therefore: "that's why",
    correlative: '',
    reasonOpener: "that's because",
    why: 'why',
    resultQuestion: 'the result?',
    yes: 'yes',
    opinionAnswer: 'I think so',
    frames: {
      advice: { leadIn: "here's my advice", closingQuestion: 'does that sound doable?' },
      opinion: { leadIn: "here's my view", closingQuestion: 'do you see it the same way?' },
      preference: { leadIn: "I'll be honest", closingQuestion: 'what about you?' },
      event: {
        leadIn: "here's what happened",
        closingQuestion: 'have you had an experience like that?',
      },
      scene: { leadIn: 'picture this', closingQuestion: 'does that sound familiar?' },
      plan: { leadIn: "here's the plan", closingQuestion: 'how does that sound?' },
      habit: { leadIn: "here's what I do", closingQuestion: 'what about you?' },
      figure: { leadIn: "here's a number to remember", closingQuestion: 'does that surprise you?' },
      statement: { leadIn: "here's the thing", closingQuestion: 'what do you make of that?' },
    },
  },
  'hi-Latn': {
    fullStop: '.',
    because: 'kyunki',
    contrastOpener: 'lekin baat yeh hai ki',
    although: 'halanki',
    concessionCorrelative: 'lekin ',
    therefore: 'isliye',
    correlative: 'toh ',
    reasonOpener: 'wajah yeh hai ki',
    why: 'kyun',
    resultQuestion: 'nateeja?',
    yes: 'bilkul',
    opinionAnswer: 'mujhe yahi lagta hai',
    frames: {
      advice: { leadIn: 'meri salah yeh hai', closingQuestion: 'kya aap yeh kar sakte hain?' },
      opinion: { leadIn: 'meri raay yeh hai', closingQuestion: 'aapka kya khayal hai?' },
      preference: { leadIn: 'sach yeh hai', closingQuestion: 'aur aapko?' },
      habit: { leadIn: 'apni baat bataun', closingQuestion: 'aur aap?' },
      event: { leadIn: 'hua yeh', closingQuestion: 'aapke saath kabhi aisa hua hai?' },
      scene: { leadIn: 'zara sochiye', closingQuestion: 'aapka anubhav kaisa raha?' },
      statement: { leadIn: 'dhyan dijiye', closingQuestion: 'aap is par kya kahenge?' },
    },
  },
  'hi-Deva': {
    fullStop: '।',
    because: 'क्योंकि',
    contrastOpener: 'लेकिन बात यह है कि',
    although: 'हालाँकि',
    concessionCorrelative: 'लेकिन ',
    therefore: 'इसलिए',
    correlative: 'तो ',
    reasonOpener: 'वजह यह है कि',
    why: 'क्यों',
    resultQuestion: 'नतीजा?',
    yes: 'बिल्कुल',
    opinionAnswer: 'मुझे यही लगता है',
    frames: {
      advice: { leadIn: 'मेरी सलाह यह है', closingQuestion: 'क्या आप यह कर सकते हैं?' },
      opinion: { leadIn: 'मेरी राय यह है', closingQuestion: 'आपका क्या ख़याल है?' },
      preference: { leadIn: 'सच यह है', closingQuestion: 'और आपको?' },
      habit: { leadIn: 'अपनी बात बताऊँ', closingQuestion: 'और आप?' },
      event: { leadIn: 'हुआ यह', closingQuestion: 'आपके साथ कभी ऐसा हुआ है?' },
      scene: { leadIn: 'ज़रा सोचिए', closingQuestion: 'आपका अनुभव कैसा रहा?' },
      statement: { leadIn: 'ध्यान दीजिए', closingQuestion: 'आप इस पर क्या कहेंगे?' },
    },
  },
};

/** Capitalises each sentence and closes it with a full stop, unless it is a question. */
export function joinSentences(locale: LineLocale, ...sentences: string[]): string {
  const { fullStop } = PHRASEBOOKS[locale];
  return sentences
    .map((text) => capitalizeSentence(text) + (text.endsWith('?') ? '' : fullStop))
    .join(' ');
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
