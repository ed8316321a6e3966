import type { Token } from '@/analysis/types';

// Explicit ranges, because older Hermes versions have no Unicode property escapes.
const LATIN_RANGES = 'A-Za-z0-9\\u00C0-\\u00D6\\u00D8-\\u00F6\\u00F8-\\u02BB\\u0300-\\u036F';
const FULL_WIDTH_RANGES = '\\uFF10-\\uFF19\\uFF21-\\uFF3A\\uFF41-\\uFF5A\\uFB00-\\uFB06';
// Greek to Hangul, without Arabic punctuation, the Devanagari dandas and the symbol blocks.
const OTHER_SCRIPT_RANGES =
  '\\u0386-\\u05F2\\u0620-\\u0669\\u066E-\\u06D3\\u06D5-\\u0963\\u0966-\\u1FFF\\u3041-\\uD7FF';
const WORD_CHARACTER = `[${LATIN_RANGES}${FULL_WIDTH_RANGES}${OTHER_SCRIPT_RANGES}]`;
const WORD_JOINER = "['\\u2018\\u2019\\u02BC\\u200C\\u200D&-]";
const DOTTED_ABBREVIATION = `(?:[A-Za-z]\\.){1,4}[A-Za-z](?!${WORD_CHARACTER})`;
const NUMBER_PREFIX = '(?:\\d+[.,:/](?=\\d))*';
const WORD_PART = `${NUMBER_PREFIX}${WORD_CHARACTER}+`;
const WORD_PATTERN = new RegExp(
  `${DOTTED_ABBREVIATION}|[$£€₹]?${WORD_PART}(?:${WORD_JOINER}${WORD_PART})*%?`,
  'g',
);
const NON_PUNCTUATION_PATTERN = /[^.,;:?!…–—"“”()[\]।॥-]/g;
const NON_ASCII_PATTERN = /[^ -~]/;
const SENTENCE_END_PATTERN = /[.?!…।॥]/;
const TITLE_ABBREVIATIONS = new Set(['mr', 'mrs', 'ms', 'dr', 'prof', 'vs', 'rs']);

/** Returns the lower-case NFKC form of `word`, with straight apostrophes and no joiners. */
export function normalizeWord(word: string): string {
  if (!NON_ASCII_PATTERN.test(word)) return word.toLowerCase();
  return word
    .normalize('NFKC')
    .replace(/[\u2018\u2019\u02BC]/g, "'")
    .replace(/[\u200C\u200D]/g, '')
    .toLowerCase();
}

/** Splits `text` into words. Emoji and other symbols are neither words nor punctuation. */
export function tokenizeTranscript(text: string): Token[] {
  const tokens: Token[] = [];
  let match = WORD_PATTERN.exec(text);
  while (match) {
    const nextMatch = WORD_PATTERN.exec(text);
    const endOffset = match.index + match[0].length;
    const separator = text.slice(endOffset, nextMatch?.index);
    tokens.push({
      text: match[0],
      normalized: normalizeWord(match[0]),
      startOffset: match.index,
      endOffset,
      trailingPunctuation: separator === ' ' ? '' : separator.replace(NON_PUNCTUATION_PATTERN, ''),
    });
    match = nextMatch;
  }
  return tokens;
}

/** Returns whether punctuation closes a sentence after `token`; the dot of "Dr." does not. */
export function isSentenceEnd(token: Token): boolean {
  const punctuation = token.trailingPunctuation;
  if (punctuation === '' || !SENTENCE_END_PATTERN.test(punctuation)) return false;
  const isAbbreviation =
    TITLE_ABBREVIATIONS.has(token.normalized) || /^[a-z]\./.test(token.normalized);
  return !(isAbbreviation && punctuation.startsWith('.'));
}
