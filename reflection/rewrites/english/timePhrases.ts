/** Recognises English phrases of time, such as "last year" and "two weeks ago". */
import { BE_FORMS, isNumber, PREPOSITIONS } from '@/analysis/text/lexicon';
import { findClauseHead } from '@/reflection/rewrites/english/subject';
import type { Word } from '@/reflection/rewrites/types';
import { containsNegation, getLastWord, renderWords } from '@/reflection/rewrites/words';

const TIME_UNIT =
  '(?:morning|afternoon|evening|night|day|week|weekend|month|quarter|year|summer|winter)';
const CLOCK_HOUR =
  '(?:1?\\d(?::\\d\\d)?|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)';
const TIME_PHRASES = [
  `(?:last|next|this|every) ${TIME_UNIT}`,
  `(?:about |almost )?(?:a few|a couple of|\\S+) ${TIME_UNIT}s? ago`,
  'in (?:19|20)\\d\\d',
  'in the (?:morning|afternoon|evening|past|future)',
  `over the (?:last|past|next) (?:\\S+ )?${TIME_UNIT}s?`,
  'during the \\S+',
  `at ${CLOCK_HOUR}(?: (?:fifteen|thirty|o'clock|am|pm))?`,
  '(?:before|after) (?:breakfast|lunch|dinner|work|school|college)',
  'at night|lately|recently|right now|yesterday|today|tomorrow|tonight',
].join('|');
const TIME_PHRASE_PATTERN = new RegExp(`^(?:${TIME_PHRASES})$`);
const TRAILING_TIME_PATTERN = new RegExp(` (${TIME_PHRASES})$`);
const MIN_EVENT_WORD_COUNT = 3;

export function isTimePhrase(text: string): boolean {
  return TIME_PHRASE_PATTERN.test(text);
}

/** True when a time after `word` completes it: "is next week", "until today", "five in the morning". */
function takesTimeComplement(word: string): boolean {
  return (
    (PREPOSITIONS.has(word) && !/^(up|out|down|off)$/.test(word)) ||
    BE_FORMS.has(word) ||
    isNumber(word) ||
    /^(the|and|or|early|late|earlier|later|almost|nearly|only|even)$|'/.test(word)
  );
}

/** Splits an affirmative clause into its event and a final time phrase that can be moved. */
export function findTrailingTime(clause: Word[]): { event: Word[]; time: string } | null {
  const time = TRAILING_TIME_PATTERN.exec(renderWords(clause))?.[1];
  if (!time || findClauseHead(clause)?.subjectIndex !== 0 || containsNegation(clause)) return null;
  const event = clause.slice(0, -time.split(' ').length);
  const isMovable =
    event.length >= MIN_EVENT_WORD_COUNT && !takesTimeComplement(getLastWord(event));
  return isMovable ? { event, time } : null;
}
