/** Rewrites that add a pause. */
import { joinSentences, PHRASEBOOKS } from '@/reflection/rewrites/phrasebook';
import { getSeparableLink } from '@/reflection/rewrites/strategies/clauseChecks';
import type { Line, Relation, ScoredVariant } from '@/reflection/rewrites/types';
import { quote, renderWords } from '@/reflection/rewrites/words';

/** Returns the words that keep `relation` explicit at the start of a new sentence. */
function getSentenceOpener({ locale }: Line, relation: Relation): string | null {
  switch (relation) {
    case 'addition':
      return '';
    case 'contrast':
      return `${PHRASEBOOKS[locale].but} `;
    case 'result':
      return `${PHRASEBOOKS[locale].therefore} `;
    case 'reason':
      return `${PHRASEBOOKS[locale].reasonOpener} `;
    default:
      return null;
  }
}

export function splitSentence(line: Line): ScoredVariant | null {
  const link = getSeparableLink(line);
  const opener = link && getSentenceOpener(line, link.relation);
  if (!link || opener === null) return null;
  return {
    label: 'Room to breathe',
    text: joinSentences(
      line.locale,
      renderWords(line.mainClause),
      opener + renderWords(link.clause),
    ),
    why: `Splits the line at ${quote(link.connector)}. The pause lets the first idea land before the next one starts.`,
    value: link.relation === 'addition' ? 5 : 6,
  };
}
