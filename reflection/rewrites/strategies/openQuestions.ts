/** Rewrites that ask "why", "how" or "what" and then answer. */
import { createWordSet, DETERMINERS, FINITE_BE_FORMS, isNumber } from '@/analysis/text/lexicon';
import { parsePredication, type Predication } from '@/reflection/rewrites/english/predicate';
import {
  findVerb,
  isActionVerb,
  isPastForm,
  STATIVE_VERBS,
} from '@/reflection/rewrites/english/verbs';
import { getHindiTense } from '@/reflection/rewrites/hindi/grammar';
import {
  joinSentences,
  PHRASEBOOKS,
  renderLine,
  renderLinkedClauses,
} from '@/reflection/rewrites/phrasebook';
import {
  findMeansIndex,
  getSeparableLink,
  hasEmbeddedClause,
  parseLeadingClause,
} from '@/reflection/rewrites/strategies/clauseChecks';
import type { Line, ScoredVariant } from '@/reflection/rewrites/types';
import {
  capitalize,
  getLastWord,
  getWord,
  isContentWord,
  quote,
  renderWords,
} from '@/reflection/rewrites/words';

const PERSONAL_SUBJECTS = createWordSet('I we you he she they');
const INTENTION_VERBS = createWordSet('want need have plan decide try hope like love expect');
const OBJECT_FOCUS_VERBS = createWordSet('learn discover notice realize realise recommend need');
const PERSON_NOUN_PATTERN =
  /(er|or|ist|man|ent|ian|ant|mom|mum|dad|wife|husband|son|friend|boss|kid|child|guy|girl|boy|uncle|cousin|colleague|coach|person|baby|dog|cat)$/;

const HINDI_OUTCOME_QUESTIONS = {
  'hi-Latn': { past: 'kya hua?', present: 'kya hota hai?', future: 'kya hoga?' },
  'hi-Deva': { past: 'क्या हुआ?', present: 'क्या होता है?', future: 'क्या होगा?' },
};

function createQuestionVariant(
  line: Line,
  question: string,
  answer: string,
  value: number,
): ScoredVariant {
  return {
    label: 'Ask, then answer',
    text: joinSentences(line.locale, question, answer),
    why: 'Opens with a question, so your listener is already waiting when the answer comes.',
    value,
  };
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

/** "It rained, so we left" becomes "It rained. The result? We left." */
export function askForResult(line: Line): ScoredVariant | null {
  const link = getSeparableLink(line);
  if (link?.relation !== 'result') return null;
  const question = PHRASEBOOKS[line.locale].resultQuestion;
  return {
    label: 'Ask, then answer',
    text: joinSentences(
      line.locale,
      renderWords(line.mainClause),
      question,
      renderWords(link.clause),
    ),
    why: `Swaps ${quote(link.connector)} for ${quote(capitalize(question))}, which makes your listener curious about the outcome.`,
    // Close to splitting the line at "so".
    value: 1,
  };
}

export function askAboutCondition(line: Line): ScoredVariant | null {
  const { locale, link, mainClause } = line;
  if (!link?.isFronted) return null;
  const [condition, outcome] = [renderWords(link.clause), renderWords(mainClause)];
  if (locale !== 'en') {
    const question = renderLinkedClauses(
      locale,
      HINDI_OUTCOME_QUESTIONS[locale][getHindiTense(mainClause)],
      link,
    );
    return createQuestionVariant(line, question, outcome, 7);
  }
  if (link.connector === 'if') {
    const answer = getWord(mainClause, 0) === 'then' ? outcome : `then ${outcome}`;
    return createQuestionVariant(line, `what if ${condition}?`, answer, 7);
  }
  const { auxiliary, lexicalVerb } = parsePredication(mainClause) ?? {};
  const isEvent = lexicalVerb
    ? !STATIVE_VERBS.has(lexicalVerb) || lexicalVerb === 'get'
    : auxiliary === 'will';
  if (link.connector !== 'when' || !isEvent) return null;
  const verb = auxiliary === 'did' ? 'happened' : 'happens';
  return createQuestionVariant(line, `what ${verb} when ${condition}?`, outcome, 7);
}

/** "We grew by listening" becomes "How did we grow? By listening." */
export function askHow(line: Line): ScoredVariant | null {
  const predication = line.link ? null : parseLeadingClause(line);
  const meansIndex = predication && findMeansIndex(line, predication.complement);
  if (!predication || meansIndex === null) return null;
  const { subject, auxiliary, lexicalVerb, complement } = predication;
  const question = [
    'how',
    auxiliary,
    subject,
    lexicalVerb,
    renderWords(complement.slice(0, meansIndex)),
  ];
  const answer = renderWords(complement.slice(meansIndex));
  return createQuestionVariant(line, `${question.filter(Boolean).join(' ')}?`, answer, 8);
}

/** Returns the end of a "what" question and the index in `complement` where its answer starts. */
function findActionFocus({
  auxiliary,
  lexicalVerb,
  complement,
}: Predication): [questionEnd: string, answerIndex: number] | null {
  const [first, second, third] = [0, 1, 2].map((index) => getWord(complement, index));
  if (lexicalVerb !== null) {
    if (INTENTION_VERBS.has(lexicalVerb) && first === 'to' && isActionVerb(second, 'base'))
      return [`${lexicalVerb} to do`, 1];
    const hasObject = /^(an?|more|that)$/.test(first) || isNumber(first);
    return OBJECT_FOCUS_VERBS.has(lexicalVerb) && hasObject ? [lexicalVerb, 0] : null;
  }
  if (/^(can|will|should)$/.test(auxiliary)) return isActionVerb(first, 'base') ? ['do', 0] : null;
  if (!FINITE_BE_FORMS.has(auxiliary)) return null;
  if (/^(going|able|trying)$/.test(first)) {
    return second === 'to' && isActionVerb(third, 'base') ? [`${first} to do`, 2] : null;
  }
  if (first === 'gonna') return isActionVerb(second, 'base') ? ['going to do', 1] : null;
  return isActionVerb(first, 'gerund') && first !== 'talking' ? ['doing', 0] : null;
}

/** "We need to hire" becomes "What do we need to do? Hire." */
export function askAboutAction(line: Line): ScoredVariant | null {
  const predication = parseLeadingClause(line);
  if (!predication || !PERSONAL_SUBJECTS.has(predication.subject)) return null;
  const { subject, auxiliary, lexicalVerb, complement } = predication;
  const start = `what ${auxiliary} ${subject}`;
  const focus = findActionFocus(predication);
  if (!focus) {
    const isPastAction = auxiliary === 'did' && !STATIVE_VERBS.has(lexicalVerb ?? '');
    return isPastAction ? createQuestionVariant(line, `${start} do?`, renderLine(line), 3) : null;
  }
  const [questionEnd, answerIndex] = focus;
  // A fragment cannot be coordinated with a finite verb, so such a line is answered in full.
  const isAnsweredInFull =
    line.link !== null ||
    (hasEmbeddedClause(line, line.mainClause) && renderWords(complement).includes(' and '));
  const answer = isAnsweredInFull ? renderLine(line) : renderWords(complement.slice(answerIndex));
  return createQuestionVariant(line, `${start} ${questionEnd}?`, answer, isAnsweredInFull ? 3 : 7);
}

/** "The hard part is the first week" becomes "The hard part? The first week." */
export function askAboutTopic(line: Line): ScoredVariant | null {
  const predication = parseLeadingClause(line);
  if (
    !predication ||
    predication.hasPronounSubject ||
    !/^(the|my|our|your) /.test(predication.subject)
  )
    return null;
  const { subject, auxiliary, complement } = predication;
  const first = getWord(complement, 0);
  const isDescription =
    isContentWord(first) &&
    !isPastForm(first) &&
    findVerb(first) === null &&
    !first.endsWith('ing');
  if (
    !line.link &&
    /^(is|are)$/.test(auxiliary) &&
    (DETERMINERS.has(first) || isDescription || /^(to|very)$/.test(first))
  ) {
    return createQuestionVariant(line, `${subject}?`, renderWords(complement), 7);
  }
  const subjectWords = line.mainClause.slice(0, predication.verbIndex);
  const isPlural = /^(are|were|do|have)$/.test(auxiliary);
  const isThing =
    /^(is|was|does|has)$/.test(auxiliary) &&
    subjectWords.length <= 3 &&
    !PERSON_NOUN_PATTERN.test(getLastWord(subjectWords)) &&
    !/ [A-Z]/.test(subject);
  if (!isPlural && !isThing) return null;
  const predicate = renderLine({
    ...line,
    mainClause: line.mainClause.slice(predication.verbIndex),
  });
  return createQuestionVariant(
    line,
    `${subject}?`,
    `${isPlural ? 'they' : 'it'} ${predicate}`,
    line.link ? 1 : 5,
  );
}
