import { MODALS, DO_FORMS, SUBJECT_PRONOUNS } from '@/analysis/text/lexicon';
import { isSentenceEnd } from '@/analysis/text/tokenize';
import type { FillerMatch, Language, Token } from '@/analysis/types';

function findFiller(tokens: Token[], index: number, language: Language): string | null {
  const word = tokens[index].normalized;
  const previous = tokens[index - 1]?.normalized ?? '';
  if (/^u+h*m+$/.test(word)) return 'um';
  if (/^u+h+$/.test(word)) return 'uh';
  if (word === 'basically') return word;
  if (word === 'so' && (index === 0 || isSentenceEnd(tokens[index - 1]))) return word;
  if (word === 'like' && !SUBJECT_PRONOUNS.has(previous) && !MODALS.has(previous)) return word;
  if (word === 'you' && tokens[index + 1]?.normalized === 'know' && !DO_FORMS.has(previous)) {
    return 'you know';
  }
  return language === 'hinglish' && ['matlab', 'achha', 'haan', 'toh'].includes(word) ? word : null;
}

/** Returns the uses of fillers in `tokens`, in order and without overlap. */
export function detectFillers(tokens: Token[], language: Language): FillerMatch[] {
  return tokens.flatMap((_, index) => {
    const filler = findFiller(tokens, index, language);
    return filler
      ? [{ filler, startIndex: index, endIndex: index + filler.split(' ').length }]
      : [];
  });
}
