import type { Analysis, FillerMatch } from '@/analysis/types';

import { getWordFillers } from '../measurements';
import { findMaxBy } from '../statistics';

export function findTopFiller(
  analysis: Analysis,
): { quote: string; matches: FillerMatch[] } | undefined {
  const uses = getWordFillers(analysis);
  const groups = [...new Set(uses.map(({ filler }) => filler))].map((filler) =>
    uses.filter((use) => use.filler === filler),
  );
  const matches = findMaxBy(groups, (group) => group.length);
  if (!matches) return undefined;
  const { words, transcript } = analysis;
  return {
    matches,
    quote: `“${transcript?.slice(words[matches[0].startIndex].startOffset, words[matches[0].endIndex - 1].endOffset)}”`,
  };
}
