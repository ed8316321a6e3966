/** Rewrites that put a short lead-in before the line. */
import { parsePredication } from '@/reflection/rewrites/english/predicate';
import { findVerb, STATIVE_VERBS } from '@/reflection/rewrites/english/verbs';
import { splitOpinion } from '@/reflection/rewrites/padding';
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
  if (!opinion) return null;
  const leadIn = PHRASEBOOKS[line.locale].opinion;
  return {
    label: 'Take a stand',
    text: prependLeadIn({ ...line, mainClause: opinion.claim }, leadIn),
    why: `Swaps ${quote(renderWords(opinion.prefix))} for ${quote(leadIn)}. It stays your opinion, and sounds like a considered one.`,
    value: 4,
  };
}

export function addSignpost(line: Line): ScoredVariant | null {
  const leadIn = ENGLISH_SIGNPOSTS.get(classifyLine(line));
  const text = leadIn ?? PHRASEBOOKS[line.locale].keyPoint;
  return {
    label: 'Signpost it',
    text: prependLeadIn(line, text),
    why: `Adds ${quote(capitalize(text))} and a pause, so your listener knows to catch what follows.`,
    value: leadIn ? 3 : 1,
  };
}

export function addressListener(line: Line): ScoredVariant | null {
  const isScene = classifyLine(line) === 'scene';
  // "Think about this: I like tea" invites thought about nothing.
  const isAboutSpeaker = /^(i|let|main|mai|maine|mujhe|मैं|मैंने|मुझे)('|$)/.test(
    getWord(line.mainClause, 0),
  );
  if (isAboutSpeaker && !isScene) return null;
  const leadIn = isScene ? 'picture this' : PHRASEBOOKS[line.locale].invitation;
  return {
    label: 'Bring them in',
    text: prependLeadIn(line, leadIn),
    why: `Opens with ${quote(capitalize(leadIn))}, which speaks straight to your listener.`,
    value: 2,
  };
}
