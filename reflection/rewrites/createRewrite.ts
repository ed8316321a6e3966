import { isNegation, isNumber } from '@/analysis/text/lexicon';
import { tokenizeTranscript } from '@/analysis/text/tokenize';
import type { Language } from '@/analysis/types';
import { findLines } from '@/reflection/rewrites/lines';
import { removePadding } from '@/reflection/rewrites/padding';
import {
  askAboutDetail,
  askAboutHindiTime,
} from '@/reflection/rewrites/strategies/detailQuestions';
import { pauseBeforeEnding } from '@/reflection/rewrites/strategies/finalPause';
import {
  addSignpost,
  closeWithQuestion,
  offerFigure,
  introduceOpinion,
} from '@/reflection/rewrites/strategies/framing';
import {
  askAboutAction,
  askAboutCondition,
  askAboutTopic,
  askForResult,
  askForMeans,
  askForReason,
  softenCommand,
} from '@/reflection/rewrites/strategies/openQuestions';
import { askPolarQuestion } from '@/reflection/rewrites/strategies/polarQuestion';
import {
  focusOnObject,
  putAnswerFirst,
  putMeansFirst,
  putPointFirst,
  putReasonFirst,
  putSettingLast,
  putTimeFirst,
  subordinateConcession,
  swapCondition,
} from '@/reflection/rewrites/strategies/reordering';
import { repeatSubject, splitSentence } from '@/reflection/rewrites/strategies/splitting';
import {
  dropRepeatedSubject,
  trimHedges,
  trimDisfluencies,
  strengthenAdjective,
} from '@/reflection/rewrites/strategies/trimming';
import type { Line, ScoredVariant, Strategy } from '@/reflection/rewrites/types';
import type { Rewrite, RewriteVariant } from '@/reflection/types';

interface Candidate {
  originalLine: string;
  variants: ScoredVariant[];
  score: number;
}

/** A set takes at most one variant from each family, so its three rewrites differ in kind. */
const STRATEGY_FAMILIES: Strategy[][] = [
  [trimHedges, dropRepeatedSubject, trimDisfluencies],
  [strengthenAdjective],
  [
    putReasonFirst,
    focusOnObject,
    putAnswerFirst,
    putMeansFirst,
    putPointFirst,
    swapCondition,
    putSettingLast,
    putTimeFirst,
    subordinateConcession,
  ],
  [splitSentence, repeatSubject, pauseBeforeEnding],
  [
    askForReason,
    askAboutCondition,
    askAboutTopic,
    askAboutAction,
    askForResult,
    askForMeans,
    askAboutDetail,
    askAboutHindiTime,
    askPolarQuestion,
    softenCommand,
  ],
  [introduceOpinion, addSignpost, offerFigure],
  [closeWithQuestion],
];
const VARIANT_COUNT = 3;
/** Lines are rewritten in batches of this size, and a later batch only when none gives a set. */
const BATCH_LINE_COUNT = 12;
/** Two linked clauses allow the most useful rewrites. */
const LINK_BONUS = 6;

function selectBestVariants(variants: (ScoredVariant | null)[], count: number): ScoredVariant[] {
  const applicable = variants.filter((variant) => variant !== null);
  const best = [...applicable].sort((first, second) => second.value - first.value).slice(0, count);
  return applicable.filter((variant) => best.includes(variant));
}

function createCandidate(spokenLine: Line): Candidate {
  const { line: trimmedLine, editedPhrases } = removePadding(spokenLine);
  const line = { ...trimmedLine, disfluencies: [...trimmedLine.disfluencies, ...editedPhrases] };
  const bestPerFamily = STRATEGY_FAMILIES.flatMap((family) =>
    selectBestVariants(
      family.map((strategy) => strategy(line)),
      1,
    ),
  );
  const variants = selectBestVariants(bestPerFamily, VARIANT_COUNT);
  const score = variants.reduce((sum, { value }) => sum + value, line.quality);
  return { originalLine: line.originalText, variants, score };
}

/** Returns the negations and numbers of `text` in a form that ignores their order. */
function getInvariants(text: string): string {
  return tokenizeTranscript(text)
    .map(({ normalized }) => normalized)
    .filter((word) => isNegation(word) || isNumber(word))
    .sort()
    .join(' ');
}

function isValid({ originalLine, variants }: Candidate): boolean {
  if (variants.length < VARIANT_COUNT) return false;
  const expectedInvariants = getInvariants(originalLine);
  return variants.every(({ text }) => getInvariants(text) === expectedInvariants);
}

function estimateScore({ quality, link, disfluencies }: Line): number {
  const linkBonus = link ? LINK_BONUS : 0;
  return (
    quality +
    (link?.relation === 'addition' ? linkBonus / 2 : linkBonus) +
    Math.min(disfluencies.length, 3)
  );
}

function findBestCandidate(lines: Line[]): Candidate | null {
  const rankedLines = [...lines].sort(
    (first, second) => estimateScore(second) - estimateScore(first),
  );
  for (let index = 0; index < rankedLines.length; index += BATCH_LINE_COUNT) {
    const best = rankedLines
      .slice(index, index + BATCH_LINE_COUNT)
      .map(createCandidate)
      .sort((first, second) => second.score - first.score)
      .find(isValid);
    if (best) return best;
  }
  return null;
}

function toRewriteVariant({ label, text, why }: ScoredVariant): RewriteVariant {
  return { label, text, why };
}

/** Returns a line of `transcript` with three rewrites, or null when no line has three. */
export function createRewrite(transcript: string, language: Language): Rewrite | null {
  const best = findBestCandidate(findLines(transcript, language));
  if (!best) return null;
  const [first, second, third] = best.variants.map(toRewriteVariant);
  return { originalLine: best.originalLine, variants: [first, second, third] };
}
