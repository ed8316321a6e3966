/** Rewrites that add a short lead-in or a closing question to the line. */
import { parsePredication } from '@/reflection/rewrites/english/predicate';
import { findVerb, STATIVE_VERBS } from '@/reflection/rewrites/english/verbs';
import { isRecollection, splitOpinion } from '@/reflection/rewrites/padding';
import { joinSentences, PHRASEBOOKS, renderLine } from '@/reflection/rewrites/phrasebook';
import type { Line, ScoredVariant } from '@/reflection/rewrites/types';
import {
  capitalize,
  containsNegation,
  getWord,
  quote,
  renderWords,
} from '@/reflection/rewrites/words';

type LineKind = 'event' | 'scene' | 'plan' | 'statement';

const ENGLISH_SIGNPOSTS = new Map<LineKind, string>([
  ['event', "here's what happened"],
  ['plan', "here's the plan"],
]);

function classifyLine({ locale, mainClause }: Line): LineKind {
  const predication = locale === 'en' ? parsePredication(mainClause) : null;
  if (!predication || containsNegation(mainClause)) return 'statement';
  const { subject, auxiliary, lexicalVerb, complement } = predication;
  if (auxiliary === 'did' && !STATIVE_VERBS.has(lexicalVerb ?? '')) return 'event';
  if (/^(was|were)$/.test(auxiliary) || (auxiliary === 'did' && lexicalVerb === 'have'))
    return 'scene';
  const action =
    /^(?:going to |gonna )(\w+)/.exec(renderWords(complement))?.[1] ??
    (auxiliary === 'will' ? getWord(complement, 0) : '');
  const isPlan =
    /^(I|we)$/.test(subject) && findVerb(action) !== null && !STATIVE_VERBS.has(action);
  return isPlan ? 'plan' : 'statement';
}

function prependLeadIn(line: Line, leadIn: string): string {
  return joinSentences(line.locale, `${leadIn}: ${renderLine(line)}`);
}

export function ownOpinion(line: Line): ScoredVariant | null {
  const opinion = line.link?.isFronted ? null : splitOpinion(line.mainClause);
  if (!opinion || isRecollection(opinion.claim)) return null;
  const leadIn = PHRASEBOOKS[line.locale].opinion;
  return {
    label: 'Take a stand',
    text: prependLeadIn({ ...line, mainClause: opinion.claim }, leadIn),
    why: `Swaps ${quote(renderWords(opinion.prefix))} for ${quote(leadIn)}. It stays your opinion, and sounds like a considered one.`,
    value: 2,
  };
}

export function addSignpost(line: Line): ScoredVariant {
  const leadIn = ENGLISH_SIGNPOSTS.get(classifyLine(line));
  const text = leadIn ?? PHRASEBOOKS[line.locale].keyPoint;
  return {
    label: 'Signpost it',
    text: prependLeadIn(line, text),
    why: `Adds ${quote(capitalize(text))} and a pause, so your listener knows to catch what follows.`,
    value: leadIn ? 3 : 0,
  };
}

export function addressListener(line: Line): ScoredVariant | null {
  const isScene =
    classifyLine(line) === 'scene' && !/^(that|it|this)$/.test(getWord(line.mainClause, 0));
  // "Think about this: I like tea" invites thought about nothing.
  const isAboutSpeaker = /^(i|my|let|main|mai|maine|mujhe|mera|meri|मैं|मैंने|मुझे|मेरा|मेरी)('|$)/.test(
    getWord(line.mainClause, 0),
  );
  if (isAboutSpeaker && !isScene) return null;
  const isFact =
    line.locale === 'en' &&
    !line.link &&
    /^(the|our|most|many|there|people) /.test(renderWords(line.mainClause));
  if (isFact && !isScene) {
    return {
      label: 'Bring them in',
      text: joinSentences(line.locale, `did you know that ${renderLine(line)}?`),
      why: 'Opens with “Did you know”, which offers the fact to your listener as a discovery.',
      value: 3,
    };
  }
  const leadIn = isScene ? 'picture this' : PHRASEBOOKS[line.locale].invitation;
  return {
    label: 'Bring them in',
    text: prependLeadIn(line, leadIn),
    why: `Opens with ${quote(capitalize(leadIn))}, which speaks straight to your listener.`,
    value: 2,
  };
}

export function closeWithQuestion(line: Line): ScoredVariant {
  const { locale, mainClause } = line;
  const isOpinion =
    locale === 'en' &&
    (splitOpinion(mainClause) !== null || /\bshould\b/.test(renderWords(mainClause)));
  const question = isOpinion ? 'do you see it the same way?' : PHRASEBOOKS[locale].closingQuestion;
  return {
    label: 'Hand it over',
    text: joinSentences(locale, renderLine(line), question),
    why: `Ends on ${quote(capitalize(question))}, which turns your statement into a conversation.`,
    value: isOpinion ? 1 : -2,
  };
}
