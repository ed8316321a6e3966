/** Rewrites that remove words. `line` has had its padding moved to `line.disfluencies`. */
import { removeHedges } from '@/reflection/rewrites/padding';
import { joinSentences, renderLine } from '@/reflection/rewrites/phrasebook';
import type { Line, ScoredVariant } from '@/reflection/rewrites/types';
import { quoteList } from '@/reflection/rewrites/words';

const MAX_REWARDED_CUT_COUNT = 3;

export function makeTighter(line: Line): ScoredVariant | null {
  const { disfluencies, locale } = line;
  // Dropping a lone "and" or "but" is not a rewrite.
  const cutCount = disfluencies.filter(
    (phrase) => !/^(and|but|aur|lekin|और|लेकिन)$/.test(phrase),
  ).length;
  if (cutCount === 0) return null;
  return {
    label: 'Tighter',
    text: joinSentences(locale, renderLine(line)),
    why: `Trims ${quoteList(disfluencies)}, so the same point arrives in fewer words.`,
    value: 2 + 2 * Math.min(cutCount, MAX_REWARDED_CUT_COUNT),
  };
}

export function makeDirect(line: Line): ScoredVariant | null {
  const { line: directLine, editedPhrases } = removeHedges(line);
  if (editedPhrases.length === 0) return null;
  return {
    label: 'More direct',
    text: joinSentences(line.locale, renderLine(directLine)),
    why: `Without ${quoteList(editedPhrases)}, you sound like you stand behind it.`,
    value: line.disfluencies.length > 0 ? 9 : 7,
  };
}
