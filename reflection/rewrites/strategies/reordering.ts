/** Rewrites that change which part of the line comes first. */
import { createWordSet, DETERMINERS } from '@/analysis/text/lexicon';
import { findClauseHead } from '@/reflection/rewrites/english/subject';
import { findTrailingTime, isTimePhrase } from '@/reflection/rewrites/english/timePhrases';
import { findVerb } from '@/reflection/rewrites/english/verbs';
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
  hasSecondVerb,
  hasInfinitive,
  isInScopeOfMainClause,
  hasBackReference,
  startsWithAmbiguousCapital,
} from '@/reflection/rewrites/strategies/clauseChecks';
import { isSubordinating } from '@/reflection/rewrites/segmentation';
import type { Line, ScoredVariant } from '@/reflection/rewrites/types';
import {
  capitalizeSentence,
  containsNegation,
  getWord,
  isContentWord,
  quotePhrase,
  renderWords,
} from '@/reflection/rewrites/words';

const MAX_CONCESSION_WORD_COUNT = 12;
const FOCUS_VERBS = createWordSet(
  'need want like love hate enjoy miss prefer notice discover recommend remember',
);
/** Subjects that announce an answer, as in "the hardest part" and "the secret". */
const ANNOUNCING_SUBJECT_PATTERN =
  /^(the|my|our) (.* )?(\w{3,}est|best|worst|most|favou?rite|main|real|only|secret|problem|key|goal|trick|answer)\b/;
const MAX_ANSWER_WORD_COUNT = 8;

export function putReasonFirst(line: Line): ScoredVariant | null {
  const { locale, mainClause } = line;
  const link = getSeparableLink(line);
  if (link?.relation !== 'reason' || hasBackReference(link.clause, mainClause, locale === 'en'))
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
  if (link?.relation !== 'result' || hasBackReference(link.clause, mainClause, false)) return null;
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
  if (!link || !isSubordinating(link.relation)) return null;
  const [earlier, later] = link.isFronted ? [link.clause, mainClause] : [mainClause, link.clause];
  const allowsPronouns = locale === 'en' && !link.isFronted;
  if (hasBackReference(later, earlier, allowsPronouns) || startsWithAmbiguousCapital(mainClause))
    return null;
  if (hasEmbeddedClause(line, mainClause) || isInScopeOfMainClause(line)) return null;
  if (!link.isFronted && hasInfinitive(mainClause)) return null;
  const text = renderLinkedClauses(locale, renderWords(mainClause), {
    ...link,
    isFronted: !link.isFronted,
  });
  const part = `${quotePhrase(link.connector)} part`;
  return {
    label: link.isFronted ? 'Point first' : 'Set the scene',
    text: joinSentences(locale, text),
    why: link.isFronted
      ? `Moves the ${part} to the end, so your main point is the first thing they hear.`
      : `Moves the ${part} to the front, so the line builds towards your point.`,
    // A trailing condition is marked in Hindi.
    value: locale === 'en' ? 8 : 4,
  };
}

export function subordinateConcession(line: Line): ScoredVariant | null {
  const { locale, mainClause } = line;
  const link = getSeparableLink(line);
  if (link?.relation !== 'contrast' || startsWithAmbiguousCapital(mainClause)) return null;
  if (
    mainClause.length > MAX_CONCESSION_WORD_COUNT ||
    [mainClause, link.clause].some((clause) =>
      /^(also|now|instead|otherwise)$/.test(getWord(clause, 0)),
    )
  )
    return null;
  const { although, concessionCorrelative } = PHRASEBOOKS[locale];
  const point = concessionCorrelative + renderWords(link.clause);
  return {
    label: 'Clearer contrast',
    text: joinSentences(locale, `${although} ${renderWords(mainClause)}, ${point}`),
    why: `Opens with ${quotePhrase(capitalizeSentence(although))}, which puts the weight on your second half.`,
    value: 6,
  };
}

export function putTimeFirst(line: Line): ScoredVariant | null {
  const { locale, mainClause, link } = line;
  if (locale !== 'en' || link?.isFronted) return null;
  const split = findTrailingTime(mainClause);
  if (!split || hasSecondVerb(line, split.event) || startsWithAmbiguousCapital(mainClause))
    return null;
  const { event, time } = split;
  return {
    label: 'Set the scene',
    text: joinSentences(locale, `${time}, ${renderLine({ ...line, mainClause: event })}`),
    why: `Moves ${quotePhrase(time)} to the front, so your listener knows when before hearing what.`,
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
    why: `Moves ${quotePhrase(renderWords(means.slice(0, 2)))} to the front, so the line ends on what it achieves.`,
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
  const isSetting = isTimePhrase(setting) || /^(during|despite|after|before) /.test(setting);
  if (!isSetting || containsNegation(event) || hasSecondVerb(line, event)) return null;
  return {
    label: 'Point first',
    text: joinSentences(locale, `${renderWords(event)} ${setting}`),
    why: `Moves ${quotePhrase(setting)} to the end, so your main point is the first thing they hear.`,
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
    why: `Opens with ${quotePhrase(capitalizeSentence(opener))}, which holds back the key words for a moment.`,
    value: 5,
  };
}

/** "The hardest part is the first week" becomes "The first week: that's the hardest part." */
export function putAnswerFirst(line: Line): ScoredVariant | null {
  const predication = line.link ? null : parseLeadingClause(line);
  if (!predication || !/^(is|was)$/.test(predication.auxiliary)) return null;
  const { subject, auxiliary, complement } = predication;
  const first = getWord(complement, 0);
  const isNounPhrase = DETERMINERS.has(first) || findVerb(first)?.form === 'gerund';
  if (!ANNOUNCING_SUBJECT_PATTERN.test(subject) || !isNounPhrase || first === 'that') return null;
  if (complement.length > MAX_ANSWER_WORD_COUNT || hasEmbeddedClause(line, line.mainClause))
    return null;
  const answer = renderWords(complement);
  return {
    label: 'Answer first',
    text: joinSentences(line.locale, `${answer}: that ${auxiliary} ${subject}`),
    why: `Leads with ${quotePhrase(answer)}, so your answer is the first thing they hear.`,
    value: 6,
  };
}
