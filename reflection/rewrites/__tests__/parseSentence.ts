import type { Language } from '@/analysis/types';
import { findLines } from '@/reflection/rewrites/lines';
import type { Line } from '@/reflection/rewrites/types';

/** Returns the line that spans the whole of `sentence`. */
export function parseSentence(sentence: string, language: Language = 'en'): Line {
  const line = findLines(sentence, language).find(({ originalText }) => originalText === sentence);
  if (!line) throw new Error(`sentence=${sentence} is not a line`);
  return line;
}
