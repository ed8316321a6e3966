/** Rewrites that hold back a time or a number and give it as the answer to a question. */
import { HINDI_POSTPOSITIONS } from '@/analysis/text/hindiLexicon';
import { isNumber } from '@/analysis/text/lexicon';
import { invertSubject, type Predication } from '@/reflection/rewrites/english/predicate';
import { findTrailingTime } from '@/reflection/rewrites/english/timePhrases';
import {
  hasEmbeddedClause,
  hasSecondVerb,
  parseLeadingClause,
  startsWithAmbiguousCapital,
} from '@/reflection/rewrites/strategies/clauseChecks';
import { createQuestionVariant } from '@/reflection/rewrites/strategies/openQuestions';
import type { Line, ScoredVariant, Word } from '@/reflection/rewrites/types';
import {
  containsNegation,
  createPhrases,
  getWord,
  isContentWord,
  matchesPhrase,
  renderWords,
} from '@/reflection/rewrites/words';

/** A final phrase of the complement, from `index`, and the question words that ask for it. */
interface Detail {
  questionWords: string;
  index: number;
}

const APPROXIMATOR_PATTERN = /^(about|around|almost|nearly|over|roughly)$/;
const DURATION_PATTERN = /^(second|minute|hour|day|week|month|year)s?( now)?$/;
const AMOUNT_PATTERN = /^(dollars|pounds|euros|rupees)( an? (day|week|month|year))?$/;
const AMOUNT_VERB_PATTERN = /^(save|pay|spend|earn|make|lose|raise|charge)$/;

const HINDI_TIME_PHRASES = createPhrases(`
  har saal, har din, har hafte, har mahine, har subah, har sunday, roz subah, shaam ko, raat ko,
  pichhle saal, pichle saal, agle saal, pichhle hafte, pichle hafte, bachpan mein,
  हर साल, हर दिन, हर हफ़्ते, हर महीने, हर सुबह, रोज़ सुबह, शाम को, रात को, पिछले साल, अगले साल, बचपन में`);
/** The positions after a short subject, where "kab" can replace the phrase. */
const HINDI_TIME_INDEXES = [1, 2];

/** Returns the bounds of the last run of numbers in `words`, with a preceding "about". */
function findLastNumber(words: Word[]): { startIndex: number; endIndex: number } | null {
  const endIndex = words.map(({ normalized }) => isNumber(normalized)).lastIndexOf(true) + 1;
  if (endIndex === 0) return null;
  let startIndex = endIndex - 1;
  while (isNumber(getWord(words, startIndex - 1))) startIndex--;
  if (APPROXIMATOR_PATTERN.test(getWord(words, startIndex - 1))) startIndex--;
  return { startIndex, endIndex };
}

function findNumericDetail({ lexicalVerb, complement }: Predication): Detail | null {
  const number = findLastNumber(complement);
  if (!number) return null;
  const { startIndex, endIndex } = number;
  const [previous, unit] = [getWord(complement, startIndex - 1), complement.slice(endIndex)];
  const unitText = renderWords(unit);
  if (DURATION_PATTERN.test(unitText)) {
    if (previous === 'for') return { questionWords: 'how long', index: startIndex - 1 };
    const isObject = lexicalVerb === 'take' && /^(me|us|them|him|her)$/.test(previous);
    return isObject ? { questionWords: 'how long', index: startIndex } : null;
  }
  const isAmount =
    startIndex === 0 &&
    AMOUNT_VERB_PATTERN.test(lexicalVerb ?? '') &&
    AMOUNT_PATTERN.test(unitText);
  if (isAmount) return { questionWords: 'how much', index: 0 };
  const isCount =
    startIndex === 0 && lexicalVerb && isContentWord(unitText) && /^\w+[^s]s$/.test(unitText);
  return isCount ? { questionWords: `how many ${unitText}`, index: 0 } : null;
}

function findTimeDetail(line: Line, { complement, lexicalVerb }: Predication): Detail | null {
  const time = lexicalVerb && findTrailingTime(line.mainClause)?.time;
  if (!time || /^(lately|recently|right now|today)$|^over /.test(time)) return null;
  const questionWords = time.startsWith('every') ? 'how often' : 'when';
  return { questionWords, index: complement.length - time.split(' ').length };
}

/** "Main har saal ghar jaata hoon" becomes "Main kab ghar jaata hoon? Har saal." */
export function askAboutHindiTime(line: Line): ScoredVariant | null {
  const { locale, link, isCommand, mainClause } = line;
  if (locale === 'en' || link || isCommand || containsNegation(mainClause)) return null;
  const time = HINDI_TIME_PHRASES.find((phrase) =>
    HINDI_TIME_INDEXES.some((index) => matchesPhrase(mainClause, index, phrase)),
  );
  if (!time || hasEmbeddedClause(line, mainClause)) return null;
  const index = mainClause.findIndex((_, wordIndex) => matchesPhrase(mainClause, wordIndex, time));
  const [before, after] = [mainClause.slice(0, index), mainClause.slice(index + time.length)];
  // In "har saal ki tarah", the phrase modifies the next one.
  const next = getWord(after, 0);
  if (HINDI_POSTPOSITIONS.has(next) || /^(bhi|hi|भी|ही)$/.test(next)) return null;
  const questionWord = locale === 'hi-Deva' ? 'कब' : 'kab';
  const question = `${renderWords(before)} ${questionWord} ${renderWords(after)}?`.trim();
  return createQuestionVariant(line, question, time.join(' '), 6);
}

/** "We waited for two years" becomes "How long did we wait? For two years." */
export function askAboutDetail(line: Line): ScoredVariant | null {
  const predication = line.link ? null : parseLeadingClause(line);
  if (!predication || startsWithAmbiguousCapital(line.mainClause)) return null;
  const detail = findTimeDetail(line, predication) ?? findNumericDetail(predication);
  if (!detail || hasSecondVerb(line, line.mainClause)) return null;
  const { complement } = predication;
  const question = invertSubject({ ...predication, complement: complement.slice(0, detail.index) });
  const answer = renderWords(complement.slice(detail.index));
  return createQuestionVariant(line, `${detail.questionWords} ${question}?`, answer, 7);
}
