/** Rewrites that remove words. */
import { removeHedges } from '@/reflection/rewrites/padding';
import { joinSentences, renderLine } from '@/reflection/rewrites/phrasebook';
import type { Line, ScoredVariant } from '@/reflection/rewrites/types';
import { quoteList } from '@/reflection/rewrites/words';

const MAX_REWARDED_CUT_COUNT = 3;

/** Expects a line without padding, whose `disfluencies` name the padding too. */
export function makeTighter(line: Line): ScoredVariant | null {
  // Dropping a lone "and" or "but" is not a rewrite.
  const cuts = line.disfluencies.filter((phrase) => !/^(and|but|aur|lekin|और|लेकिन)$/.test(phrase));
  if (cuts.length === 0) return null;
  return {
    label: 'Tighter',
    text: joinSentences(line.locale, renderLine(line)),
    why: `Trims ${quoteList(cuts)}, so the same point arrives in fewer words.`,
    value: 2 + 2 * Math.min(cuts.length, MAX_REWARDED_CUT_COUNT),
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
