/** Rewrites that change which part of the line comes first. */
import { BE_FORMS, createWordSet, DETERMINERS, PREPOSITIONS } from '@/analysis/text/lexicon';
import { findClauseHead } from '@/reflection/rewrites/english/subject';
import { takesClause } from '@/reflection/rewrites/english/verbs';
import {
  joinSentences,
  PHRASEBOOKS,
  renderLine,
  renderLinkedClauses,
} from '@/reflection/rewrites/phrasebook';
import {
  findMeansIndex,
  getSeparableLink,
  parseLeadingClause,
  hasEmbeddedClause,
  hasInfinitive,
  isInScopeOfMainClause,
  refersBack,
  startsWithAmbiguousCapital,
} from '@/reflection/rewrites/strategies/clauseChecks';
import type { Line, ScoredVariant } from '@/reflection/rewrites/types';
import {
  capitalize,
  containsNegation,
  getLastWord,
  getWord,
  isContentWord,
  quote,
  renderWords,
} from '@/reflection/rewrites/words';

const MAX_CONCESSION_WORD_COUNT = 12;
const FOCUS_VERBS = createWordSet(
  'need want like love hate enjoy miss prefer notice discover recommend remember',
);
const TIME_UNIT =
  '(?:morning|afternoon|evening|night|day|week|weekend|month|quarter|year|summer|winter)';
const TRAILING_TIME_PATTERN = new RegExp(
  ` ((?:last|next|this|every) ${TIME_UNIT}|(?:about |almost )?(?:a few|a couple of|\\S+) ${TIME_UNIT}s? ago|in (?:19|20)\\d\\d|in the (?:morning|afternoon|evening|past|future)|over the (?:last|past|next) (?:\\S+ )?${TIME_UNIT}s?|at night|lately|recently|right now|yesterday|today|tomorrow|tonight)$`,
);

export function putReasonFirst(line: Line): ScoredVariant | null {
  const { locale, mainClause } = line;
  const link = getSeparableLink(line);
  if (link?.relation !== 'reason' || refersBack(link.clause, mainClause, locale === 'en'))
    return null;
  // A long reason before a very short point leaves the sentence front-heavy.
  if (startsWithAmbiguousCapital(mainClause) || link.clause.length > 3 * mainClause.length)
    return null;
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
  if (link?.relation !== 'result' || refersBack(link.clause, mainClause, false)) return null;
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
  const allowsPronouns = locale === 'en' && !link.isFronted;
  if (refersBack(later, earlier, allowsPronouns) || startsWithAmbiguousCapital(mainClause))
    return null;
  if (hasEmbeddedClause(line, mainClause) || isInScopeOfMainClause(line)) return null;
  if (!link.isFronted && hasInfinitive(mainClause)) return null;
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
  if (
    mainClause.length > MAX_CONCESSION_WORD_COUNT ||
    [mainClause, link.clause].some((clause) => /^(then|also|now)$/.test(getWord(clause, 0)))
  )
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

/** "We grew by listening" becomes "By listening, we grew." */
export function putMeansFirst(line: Line): ScoredVariant | null {
  const { locale, mainClause } = line;
  if (line.link || !parseLeadingClause(line) || startsWithAmbiguousCapital(mainClause)) return null;
  const meansIndex = findMeansIndex(line, mainClause);
  if (meansIndex === null) return null;
  const [outcome, means] = [mainClause.slice(0, meansIndex), mainClause.slice(meansIndex)];
  return {
    label: 'Method first',
    text: joinSentences(locale, `${renderWords(means)}, ${renderWords(outcome)}`),
    why: `Moves ${quote(renderWords(means.slice(0, 2)))} to the front, so the line ends on what it achieves.`,
    value: 7,
  };
}

/** "In my first job, I learned to listen" becomes "I learned to listen in my first job." */
export function putSettingLast(line: Line): ScoredVariant | null {
  const { locale, mainClause } = line;
  const subjectIndex =
    locale === 'en' && !line.link ? (findClauseHead(mainClause)?.subjectIndex ?? 0) : 0;
  const [setting, event] = [
    renderWords(mainClause.slice(0, subjectIndex)),
    mainClause.slice(subjectIndex),
  ];
  const isSetting =
    TRAILING_TIME_PATTERN.test(` ${setting}`) || /^(during|despite|after|before) /.test(setting);
  if (!isSetting || containsNegation(event) || hasEmbeddedClause(line, event)) return null;
  return {
    label: 'Point first',
    text: joinSentences(locale, `${renderWords(event)} ${setting}`),
    why: `Moves ${quote(setting)} to the end, so your main point is the first thing they hear.`,
    value: 5,
  };
}

/** "We need more time" becomes "What we need is more time." */
export function focusOnObject(line: Line): ScoredVariant | null {
  const predication = parseLeadingClause(line);
  if (!predication?.hasPronounSubject || !FOCUS_VERBS.has(predication.lexicalVerb ?? ''))
    return null;
  const { subject, auxiliary, complement, verbIndex } = predication;
  const first = getWord(complement, 0);
  // In "I want my kids to read", the object is the subject of a second verb.
  const isNounPhrase =
    (DETERMINERS.has(first) || isContentWord(first)) &&
    complement.length > 1 &&
    !complement.some(({ normalized }) => /^(to|and|much)$/.test(normalized));
  if (!isNounPhrase || !/^(I|we|you|he|she|they)$/.test(subject)) return null;
  const opener = `what ${subject} ${line.mainClause[verbIndex].text} ${auxiliary === 'did' ? 'was' : 'is'}`;
  return {
    label: 'Build up to it',
    text: joinSentences(
      line.locale,
      `${opener} ${renderLine({ ...line, mainClause: complement })}`,
    ),
    why: `Opens with ${quote(capitalize(opener))}, which holds back the key words for a moment.`,
    value: 5,
  };
}
