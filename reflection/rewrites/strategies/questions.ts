/** Rewrites that ask a question and then answer it. */
import { createWordSet, DETERMINERS, FINITE_BE_FORMS, isNumber } from '@/analysis/text/lexicon';
import { parsePredication, type Predication } from '@/reflection/rewrites/english/predicate';
import { isAdverb } from '@/reflection/rewrites/english/subject';
import {
  findVerb,
  isPastForm,
  STATIVE_VERBS,
  takesClause,
} from '@/reflection/rewrites/english/verbs';
import { splitOpinion } from '@/reflection/rewrites/padding';
import { joinSentences, PHRASEBOOKS, renderLine } from '@/reflection/rewrites/phrasebook';
import {
  getSeparableLink,
  hasEmbeddedClause,
  startsWithAmbiguousCapital,
} from '@/reflection/rewrites/strategies/clauseChecks';
import type { Line, ScoredVariant, Word } from '@/reflection/rewrites/types';
import {
  capitalize,
  containsNegation,
  containsWord,
  getWord,
  isContentWord,
  quote,
  renderWords,
} from '@/reflection/rewrites/words';

const PERSONAL_SUBJECTS = createWordSet('I we you he she they');
const INTENTION_VERBS = createWordSet('want need have plan decide try hope like love');
const OBJECT_FOCUS_VERBS = createWordSet(
  'need want learn discover notice realize realise recommend',
);
/** Words that read oddly inside a yes-or-no question. */
const ASSERTIVE_WORDS = createWordSet(`
  probably maybe perhaps pretty quite also too just only even some something kind sort kinda sorta
  definitely certainly very super so somewhat fairly like but
  shayad bhi toh hi sirf bas शायद भी तो ही सिर्फ़ बस`);
const MAX_QUESTION_WORD_COUNT = 14;

function createQuestionVariant(
  line: Line,
  question: string,
  answer: string,
  value: number,
): ScoredVariant {
  return {
    label: 'Ask, then answer',
    text: joinSentences(line.locale, question, answer),
    why: `Opens with ${quote(capitalize(question))} Your listener starts waiting for the answer.`,
    value,
  };
}

/** Renders `line` with `answer` in place of its main clause. */
function renderAnswer(line: Line, answer: Word[]): string {
  return renderLine({ ...line, mainClause: answer });
}

function isActionVerb(word: string, form: string): boolean {
  const verb = findVerb(word);
  return verb?.form === form && !STATIVE_VERBS.has(verb.base);
}

export function askWhy(line: Line): ScoredVariant | null {
  const link = getSeparableLink(line);
  if (link?.relation !== 'reason') return null;
  const { why, because } = PHRASEBOOKS[line.locale];
  return {
    label: 'Ask, then answer',
    text: joinSentences(
      line.locale,
      renderWords(line.mainClause),
      `${why}?`,
      `${because} ${renderWords(link.clause)}`,
    ),
    why: `Puts ${quote(`${capitalize(why)}?`)} before your reason, so your listener wants it before you give it.`,
    value: 8,
  };
}

export function askAboutCondition(line: Line): ScoredVariant | null {
  const { locale, link, mainClause } = line;
  if (locale !== 'en' || !link?.isFronted || !/^(if|when)$/.test(link.connector)) return null;
  const outcome = parsePredication(mainClause);
  const isEvent =
    outcome?.auxiliary === 'will' ||
    (outcome?.lexicalVerb && !STATIVE_VERBS.has(outcome.lexicalVerb));
  const opener =
    link.connector === 'if'
      ? 'what if'
      : `what ${outcome?.auxiliary === 'did' ? 'happened' : 'happens'} when`;
  if (link.connector === 'when' && !isEvent) return null;
  const answer = renderWords(mainClause);
  const isThenNeeded = link.connector === 'if' && getWord(mainClause, 0) !== 'then';
  return createQuestionVariant(
    line,
    `${opener} ${renderWords(link.clause)}?`,
    isThenNeeded ? `then ${answer}` : answer,
    7,
  );
}

export function askForOpinion(line: Line): ScoredVariant | null {
  const opinion =
    line.locale === 'en' && !line.link?.isFronted ? splitOpinion(line.mainClause) : null;
  return (
    opinion && createQuestionVariant(line, 'what do I think?', renderAnswer(line, opinion.claim), 5)
  );
}

/** Returns the parts of an affirmative English main clause that comes first in `line`. */
function parseLeadingClause(line: Line): Predication | null {
  const isSuitable =
    line.locale === 'en' && !line.link?.isFronted && !containsNegation(line.mainClause);
  return isSuitable ? parsePredication(line.mainClause) : null;
}

/** "We need to hire" becomes "What do we need to do? Hire." */
export function askAboutAction(line: Line): ScoredVariant | null {
  const predication = parseLeadingClause(line);
  if (!predication || !PERSONAL_SUBJECTS.has(predication.subject)) return null;
  const { subject, auxiliary, lexicalVerb, complement } = predication;
  const start = `what ${auxiliary} ${subject}`;
  const [first, second, third] = [0, 1, 2].map((index) => getWord(complement, index));
  // A fragment cannot be coordinated with a clause, so a linked line is answered in full.
  const ask = (question: string, skippedWordCount: number): ScoredVariant =>
    createQuestionVariant(
      line,
      question,
      line.link ? renderLine(line) : renderWords(complement.slice(skippedWordCount)),
      line.link ? 4 : 7,
    );
  if (INTENTION_VERBS.has(lexicalVerb ?? '') && first === 'to' && isActionVerb(second, 'base')) {
    return ask(`${start} ${lexicalVerb} to do?`, 1);
  }
  if (
    OBJECT_FOCUS_VERBS.has(lexicalVerb ?? '') &&
    (/^(an?|more|that)$/.test(first) || isNumber(first))
  ) {
    return ask(`${start} ${lexicalVerb}?`, 0);
  }
  if (lexicalVerb === null) {
    if (first === 'going' && second === 'to' && isActionVerb(third, 'base'))
      return ask(`${start} going to do?`, 2);
    if (first === 'gonna' && isActionVerb(second, 'base')) return ask(`${start} going to do?`, 1);
    if (/^(can|will)$/.test(auxiliary) && isActionVerb(first, 'base'))
      return ask(`${start} do?`, 0);
    const isOngoing =
      FINITE_BE_FORMS.has(auxiliary) && first !== 'going' && isActionVerb(first, 'gerund');
    return isOngoing ? ask(`${start} doing?`, 0) : null;
  }
  const isPastAction = auxiliary === 'did' && !STATIVE_VERBS.has(lexicalVerb);
  return isPastAction ? createQuestionVariant(line, `${start} do?`, renderLine(line), 5) : null;
}

/** "The hard part is the first week" becomes "The hard part? The first week." */
export function askAboutTopic(line: Line): ScoredVariant | null {
  const predication = line.link ? null : parseLeadingClause(line);
  if (!predication || predication.hasPronounSubject || !/^(is|are)$/.test(predication.auxiliary))
    return null;
  const { subject, complement } = predication;
  const first = getWord(complement, 0);
  const isDescription = isContentWord(first) && !isPastForm(first) && !first.endsWith('ing');
  if (
    !/^(the|my|our|your) /.test(subject) ||
    !(DETERMINERS.has(first) || isDescription || /^(to|very)$/.test(first))
  )
    return null;
  const isClausal = first === 'that' && complement.length > 3;
  return createQuestionVariant(
    line,
    `${subject}?`,
    renderWords(complement.slice(isClausal ? 1 : 0)),
    7,
  );
}

function createEnglishPolarQuestion(line: Line): [question: string, answer: string] | null {
  const predication = parseLeadingClause(line);
  if (!predication || startsWithAmbiguousCapital(line.mainClause)) return null;
  const { subject, auxiliary, lexicalVerb, complement } = predication;
  const isTentative = /^(may|might|must|shall|should|had)$/.test(auxiliary);
  if (isTentative || takesClause(lexicalVerb ?? '') || isAdverb(getWord(complement, 0)))
    return null;
  if (lexicalVerb === 'use' || lexicalVerb === 'get') return null;
  const question = [auxiliary, subject, lexicalVerb, renderWords(complement)]
    .filter(Boolean)
    .join(' ');
  const canEcho = PERSONAL_SUBJECTS.has(subject) || subject === 'it' || subject === 'there';
  return [`${question}?`, canEcho ? `yes, ${subject} ${auxiliary}` : 'yes'];
}

function createHindiPolarQuestion({
  locale,
  mainClause,
}: Line): [question: string, answer: string] {
  const clause = renderWords(mainClause);
  return locale === 'hi-Deva' ? [`क्या ${clause}?`, 'बिल्कुल'] : [`kya ${clause}?`, 'bilkul'];
}

/** "It is worth the wait" becomes "Is it worth the wait? Yes, it is." */
export function askYesOrNo(line: Line): ScoredVariant | null {
  const { locale, mainClause, link } = line;
  const isContrast = link?.relation === 'contrast' && locale === 'en';
  if ((link && !isContrast) || mainClause.length > MAX_QUESTION_WORD_COUNT) return null;
  if (containsNegation(mainClause) || containsWord(mainClause, ASSERTIVE_WORDS)) return null;
  if (splitOpinion(mainClause) || hasEmbeddedClause(line, mainClause)) return null;
  const exchange =
    locale === 'en' ? createEnglishPolarQuestion(line) : createHindiPolarQuestion(line);
  if (!exchange) return null;
  const [question, answer] = exchange;
  return {
    label: 'Ask, then answer',
    text: joinSentences(locale, question, link ? `yes, but ${renderWords(link.clause)}` : answer),
    why: 'Turns the statement into the question your listener might ask, then answers it.',
    value: link ? 7 : 3,
  };
}
