/** Rewrites that ask "why", "how" or "what" and then answer. */
import {
  COORDINATORS,
  createWordSet,
  DETERMINERS,
  FINITE_AUXILIARIES,
  FINITE_BE_FORMS,
  isNumber,
} from '@/analysis/text/lexicon';
import {
  invertSubject,
  parsePredication,
  type Predication,
} from '@/reflection/rewrites/english/predicate';
import { findSubjectAt, skipAdverbs } from '@/reflection/rewrites/english/subject';
import {
  findVerb,
  getGerund,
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
  parseLeadingClause,
} from '@/reflection/rewrites/strategies/clauseChecks';
import type { Line, ScoredVariant, Word } from '@/reflection/rewrites/types';
import {
  capitalizeSentence,
  getWord,
  isContentWord,
  quotePhrase,
  renderWords,
} from '@/reflection/rewrites/words';

const PERSONAL_SUBJECTS = createWordSet('I we you he she they');
const INTENTION_VERBS = createWordSet('want need have plan decide try hope like love expect');
const OBJECT_FOCUS_VERBS = createWordSet(`
  learn discover notice realize realise recommend need want buy build start choose create offer sell
  open launch write order`);

const HINDI_OUTCOME_QUESTIONS = {
  'hi-Latn': {
    past: 'kya hua?',
    present: 'kya hota hai?',
    future: 'kya hoga?',
    command: 'kya karein?',
  },
  'hi-Deva': { past: 'क्या हुआ?', present: 'क्या होता है?', future: 'क्या होगा?', command: 'क्या करें?' },
};

export function createQuestionVariant(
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

export function askForReason(line: Line): ScoredVariant | null {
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
    why: `Puts ${quotePhrase(`${capitalizeSentence(why)}?`)} before your reason, so your listener wants it before you give it.`,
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
    why: `Swaps ${quotePhrase(link.connector)} for ${quotePhrase(capitalizeSentence(question))}, which makes your listener curious about the outcome.`,
    // Close to splitting the line at "so".
    value: 3,
  };
}

export function askAboutCondition(line: Line): ScoredVariant | null {
  const { locale, link, mainClause } = line;
  if (!link?.isFronted) return null;
  const [condition, outcome] = [renderWords(link.clause), renderWords(mainClause)];
  if (locale !== 'en') {
    const questionKind = line.isCommand ? 'command' : getHindiTense(mainClause);
    const question = renderLinkedClauses(
      locale,
      HINDI_OUTCOME_QUESTIONS[locale][questionKind],
      link,
    );
    return createQuestionVariant(line, question, outcome, 7);
  }
  if (link.connector === 'if')
    return createQuestionVariant(line, `what if ${condition}?`, `then ${outcome}`, 7);
  const { auxiliary, lexicalVerb } = parsePredication(mainClause) ?? {};
  const isEvent = lexicalVerb
    ? !STATIVE_VERBS.has(lexicalVerb) || lexicalVerb === 'get'
    : auxiliary === 'will';
  if (link.connector !== 'when' || !isEvent) return null;
  const verb = auxiliary === 'did' ? 'happened' : 'happens';
  return createQuestionVariant(line, `what ${verb} when ${condition}?`, outcome, 7);
}

/** "We grew by listening" becomes "How did we grow? By listening." */
export function askForMeans(line: Line): ScoredVariant | null {
  const predication = line.link ? null : parseLeadingClause(line);
  const meansIndex = predication && findMeansIndex(line, predication.complement);
  if (!predication || meansIndex === null) return null;
  const { complement } = predication;
  const question = invertSubject({ ...predication, complement: complement.slice(0, meansIndex) });
  return createQuestionVariant(
    line,
    `how ${question}?`,
    renderWords(complement.slice(meansIndex)),
    8,
  );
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
  return isActionVerb(first, 'gerund') && second !== 'to' ? ['doing', 0] : null;
}

/** True for an "and" or "but" before a verb or a subject: "... and drove home". */
function coordinatesClause(words: Word[], index: number): boolean {
  const next = getWord(words, skipAdverbs(words, index + 1));
  const startsPredicate =
    findVerb(next) !== null || isPastForm(next) || FINITE_AUXILIARIES.has(next);
  return (
    COORDINATORS.has(getWord(words, index)) &&
    (startsPredicate || findSubjectAt(words, index + 1) !== null)
  );
}

/** "We need to hire" becomes "What do we need to do? Hire." */
export function askAboutAction(line: Line): ScoredVariant | null {
  const predication = parseLeadingClause(line);
  if (!predication || !PERSONAL_SUBJECTS.has(predication.subject)) return null;
  const { subject, auxiliary, complement } = predication;
  const focus = findActionFocus(predication);
  if (!focus) return null;
  const [questionEnd, answerIndex] = focus;
  // A fragment cannot be coordinated with a finite verb, so such a line is answered in full.
  const isAnsweredInFull =
    line.link !== null || complement.some((_, index) => coordinatesClause(complement, index));
  const answer = isAnsweredInFull ? renderLine(line) : renderWords(complement.slice(answerIndex));
  return createQuestionVariant(
    line,
    `what ${auxiliary} ${subject} ${questionEnd}?`,
    answer,
    isAnsweredInFull ? 2 : 7,
  );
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
  // "The thing is ..." is a lead-in, not a topic.
  if (subject === 'the thing') return null;
  const first = getWord(complement, 0);
  const isDescription =
    isContentWord(first) &&
    !isPastForm(first) &&
    findVerb(first) === null &&
    !first.endsWith('ing');
  if (
    !line.link &&
    /^(is|are|was|were)$/.test(auxiliary) &&
    (DETERMINERS.has(first) || isDescription || /^(to|very)$/.test(first))
  ) {
    return createQuestionVariant(line, `${subject}?`, renderWords(complement), 7);
  }
  // A singular subject may be a person, for whom "it" would be wrong.
  if (line.link || !/^(are|were|do|have)$/.test(auxiliary)) return null;
  const predicate = renderWords(line.mainClause.slice(predication.verbIndex));
  return createQuestionVariant(line, `${subject}?`, `they ${predicate}`, 3);
}

/** "Try it for a week" becomes "How about trying it for a week?" */
export function softenCommand(line: Line): ScoredVariant | null {
  const { locale, mainClause, link } = line;
  const verb = findVerb(getWord(mainClause, 0));
  // A coordinated verb would need the same form.
  const isSimple = !link && !mainClause.some(({ normalized }) => /^(and|or|but)$/.test(normalized));
  if (locale !== 'en' || !line.isCommand || !verb || !isSimple) return null;
  const action = `${getGerund(verb.base)} ${renderWords(mainClause.slice(1))}`;
  return {
    label: 'Make it an invitation',
    text: joinSentences(locale, `how about ${action}?`),
    why: 'Opens with “How about”, which turns an instruction into an invitation.',
    value: 6,
  };
}
