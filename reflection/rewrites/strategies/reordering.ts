/** Rewrites that change which part of the line comes first. */
import { BE_FORMS, PREPOSITIONS } from '@/analysis/text/lexicon';
import { findClauseHead } from '@/reflection/rewrites/english/subject';
import { takesClause } from '@/reflection/rewrites/english/verbs';
import {
  joinSentences,
  PHRASEBOOKS,
  renderLine,
  renderLinkedClauses,
} from '@/reflection/rewrites/phrasebook';
import {
  getSeparableLink,
  hasEmbeddedClause,
  refersBack,
  startsWithAmbiguousCapital,
} from '@/reflection/rewrites/strategies/clauseChecks';
import type { Line, ScoredVariant } from '@/reflection/rewrites/types';
import {
  containsNegation,
  getLastWord,
  getWord,
  quote,
  renderWords,
} from '@/reflection/rewrites/words';

const TIME_UNIT =
  '(?:morning|afternoon|evening|night|day|week|weekend|month|quarter|year|summer|winter)';
const TRAILING_TIME_PATTERN = new RegExp(
  ` ((?:last|next|this|every) ${TIME_UNIT}|(?:about |almost )?(?:a few|a couple of|\\S+) ${TIME_UNIT}s? ago|in (?:19|20)\\d\\d|right now|yesterday|today|tomorrow|tonight)$`,
);

export function putReasonFirst(line: Line): ScoredVariant | null {
  const { locale, mainClause } = line;
  const link = getSeparableLink(line);
  if (link?.relation !== 'reason' || refersBack(link.clause, mainClause)) return null;
  if (startsWithAmbiguousCapital(mainClause)) return null;
  const [reason, point] = [renderWords(link.clause), renderWords(mainClause)];
  const text =
    locale === 'en'
      ? `because ${reason}, ${point}`
      : `${reason}, ${PHRASEBOOKS[locale].therefore} ${point}`;
  return {
    label: 'Reason first',
    text: joinSentences(locale, text),
    why: 'Moves your reason to the front, so the line ends on your point.',
    value: 9,
  };
}

export function putPointFirst(line: Line): ScoredVariant | null {
  const { locale, mainClause } = line;
  const link = getSeparableLink(line);
  if (link?.relation !== 'result' || refersBack(link.clause, mainClause)) return null;
  if (startsWithAmbiguousCapital(mainClause) || hasEmbeddedClause(line, link.clause)) return null;
  return {
    label: 'Point first',
    text: joinSentences(
      locale,
      `${renderWords(link.clause)}, ${PHRASEBOOKS[locale].because} ${renderWords(mainClause)}`,
    ),
    why: 'Opens with the outcome and gives the reason second, so nobody waits for the point.',
    value: 7,
  };
}

export function swapCondition(line: Line): ScoredVariant | null {
  const { locale, mainClause, link } = line;
  if (link?.relation !== 'condition' && link?.relation !== 'time') return null;
  const [earlier, later] = link.isFronted ? [link.clause, mainClause] : [mainClause, link.clause];
  if (refersBack(later, earlier) || startsWithAmbiguousCapital(mainClause)) return null;
  if (hasEmbeddedClause(line, mainClause)) return null;
  const text = renderLinkedClauses(locale, renderWords(mainClause), {
    ...link,
    isFronted: !link.isFronted,
  });
  const part = `${quote(link.connector)} part`;
  return {
    label: link.isFronted ? 'Point first' : 'Set the scene',
    text: joinSentences(locale, text),
    why: link.isFronted
      ? `Moves the ${part} to the end, so your main point is the first thing they hear.`
      : `Moves the ${part} to the front, so the line builds towards your point.`,
    value: 8,
  };
}

export function subordinateConcession(line: Line): ScoredVariant | null {
  const { locale, mainClause } = line;
  const link = getSeparableLink(line);
  if (locale !== 'en' || link?.relation !== 'contrast' || startsWithAmbiguousCapital(mainClause))
    return null;
  return {
    label: 'Clearer contrast',
    text: joinSentences(locale, `although ${renderWords(mainClause)}, ${renderWords(link.clause)}`),
    why: 'Trades “but” for an opening “although”, which puts the weight on your second half.',
    value: 6,
  };
}

export function putTimeFirst(line: Line): ScoredVariant | null {
  const { locale, mainClause, link } = line;
  if (locale !== 'en' || link?.isFronted) return null;
  const time = TRAILING_TIME_PATTERN.exec(renderWords(mainClause))?.[1];
  if (!time || findClauseHead(mainClause)?.subjectIndex !== 0) return null;
  const event = mainClause.slice(0, -time.split(' ').length);
  const lastWord = getLastWord(event);
  const isComplement =
    PREPOSITIONS.has(lastWord) ||
    BE_FORMS.has(lastWord) ||
    /^(the|and|or|early|late|earlier|later)$/.test(lastWord) ||
    lastWord.includes("'");
  const hasSecondVerb =
    hasEmbeddedClause(line, mainClause) ||
    takesClause(getWord(event, 1)) ||
    event.some(({ normalized }) => /^(and|that|who)$/.test(normalized));
  if (event.length < 3 || isComplement || hasSecondVerb) return null;
  if (containsNegation(event) || startsWithAmbiguousCapital(event)) return null;
  return {
    label: 'Set the scene',
    text: joinSentences(locale, `${time}, ${renderLine({ ...line, mainClause: event })}`),
    why: `Moves ${quote(time)} to the front, so your listener knows when before hearing what.`,
    value: 7,
  };
}
