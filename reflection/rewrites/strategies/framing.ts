/** Rewrites that add a short lead-in or a closing question to the line. */
import { splitOpinion } from '@/reflection/rewrites/padding';
import {
  type Frame,
  joinSentences,
  PHRASEBOOKS,
  renderLine,
} from '@/reflection/rewrites/phrasebook';
import { classifyLine } from '@/reflection/rewrites/strategies/lineKind';
import type { Line, ScoredVariant } from '@/reflection/rewrites/types';
import { capitalizeSentence, getWord, quotePhrase, renderWords } from '@/reflection/rewrites/words';

/** Returns the frame that suits `line`, and whether it would suit any other statement too. */
function selectFrame(line: Line): Frame & { isGeneric: boolean } {
  const { frames } = PHRASEBOOKS[line.locale];
  const frame = frames[classifyLine(line)] ?? frames.statement;
  return { ...frame, isGeneric: frame === frames.statement };
}

/** "I guess small teams work better" becomes "Here's my view: small teams work better." */
export function introduceOpinion(line: Line): ScoredVariant | null {
  const opinion = line.link?.isFronted ? null : splitOpinion(line.mainClause);
  if (!opinion || classifyLine(line) !== 'opinion') return null;
  const { leadIn } = PHRASEBOOKS[line.locale].frames.opinion;
  const claim = renderLine({ ...line, mainClause: opinion.claim });
  return {
    label: 'Take a stand',
    text: joinSentences(line.locale, `${leadIn}: ${claim}`),
    why: `Swaps ${quotePhrase(renderWords(opinion.prefix))} for ${quotePhrase(leadIn)}. It stays your opinion, and sounds like a considered one.`,
    value: 3,
  };
}

export function addSignpost(line: Line): ScoredVariant | null {
  const hasLeadIn = getWord(line.mainClause, 0) === "here's" || splitOpinion(line.mainClause);
  if (hasLeadIn) return null;
  const { leadIn, isGeneric } = selectFrame(line);
  return {
    label: 'Signpost it',
    text: joinSentences(line.locale, `${leadIn}: ${renderLine(line)}`),
    why: `Opens with ${quotePhrase(capitalizeSentence(leadIn))} and a pause, so your listener is ready for what follows.`,
    value: isGeneric ? -1 : 3,
  };
}

/** "The brain uses 20% of our energy" becomes "Did you know that the brain uses …?" */
export function offerFigure(line: Line): ScoredVariant | null {
  const { locale, link, mainClause } = line;
  const hasGeneralSubject = /^(the|our|most|many|there|people) /.test(renderWords(mainClause));
  if (link || !hasGeneralSubject || classifyLine(line) !== 'figure') return null;
  return {
    label: 'Bring them in',
    text: joinSentences(locale, `did you know that ${renderLine(line)}?`),
    why: 'Opens with “Did you know”, which offers the figure to your listener as a discovery.',
    value: 5,
  };
}

export function closeWithQuestion(line: Line): ScoredVariant {
  const { closingQuestion, isGeneric } = selectFrame(line);
  return {
    label: 'Hand it over',
    text: joinSentences(line.locale, renderLine(line), closingQuestion),
    why: `Ends on ${quotePhrase(capitalizeSentence(closingQuestion))}, which turns your line into a conversation.`,
    value: isGeneric ? -3 : 1,
  };
}
