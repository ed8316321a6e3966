import { isNegation, isNumber } from '@/analysis/text/lexicon';
import { tokenizeTranscript } from '@/analysis/text/tokenize';
import type { Language } from '@/analysis/types';
import { findLines } from '@/reflection/rewrites/lines';
import { removePadding } from '@/reflection/rewrites/padding';
import { addressListener, addSignpost, ownOpinion } from '@/reflection/rewrites/strategies/framing';
import { splitSentence } from '@/reflection/rewrites/strategies/pacing';
import {
  askAboutAction,
  askAboutCondition,
  askAboutTopic,
  askForOpinion,
  askWhy,
  askYesOrNo,
} from '@/reflection/rewrites/strategies/questions';
import {
  putPointFirst,
  putReasonFirst,
  putTimeFirst,
  subordinateConcession,
  swapCondition,
} from '@/reflection/rewrites/strategies/reordering';
import { makeDirect, makeTighter } from '@/reflection/rewrites/strategies/trimming';
import type { Line, ScoredVariant, Strategy } from '@/reflection/rewrites/types';
import type { Rewrite, RewriteVariant } from '@/reflection/types';

interface Candidate {
  originalLine: string;
  variants: ScoredVariant[];
  score: number;
}

/** A set takes at most one variant from each family, so its three rewrites differ in kind. */
const STRATEGY_FAMILIES: Strategy[][] = [
  [makeDirect, makeTighter],
  [putReasonFirst, putPointFirst, swapCondition, putTimeFirst, subordinateConcession],
  [splitSentence],
  [askWhy, askAboutCondition, askAboutTopic, askAboutAction, askForOpinion, askYesOrNo],
  [ownOpinion, addSignpost, addressListener],
];
const VARIANT_COUNT = 3;

function selectBestVariants(variants: (ScoredVariant | null)[], count: number): ScoredVariant[] {
  const applicable = variants.filter((variant) => variant !== null);
  const best = [...applicable].sort((first, second) => second.value - first.value).slice(0, count);
  return applicable.filter((variant) => best.includes(variant));
}

function createCandidate(spokenLine: Line): Candidate {
  const { line: trimmedLine, editedPhrases } = removePadding(spokenLine);
  const line = { ...trimmedLine, disfluencies: [...trimmedLine.disfluencies, ...editedPhrases] };
  const familyWinners = STRATEGY_FAMILIES.flatMap((family) =>
    selectBestVariants(
      family.map((strategy) => strategy(line)),
      1,
    ),
  );
  const variants = selectBestVariants(familyWinners, VARIANT_COUNT);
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

function toRewriteVariant({ label, text, why }: ScoredVariant): RewriteVariant {
  return { label, text, why };
}

/** Returns a line of `transcript` with three rewrites, or null when no line has three. */
export function createRewrite(transcript: string, language: Language): Rewrite | null {
  const best = findLines(transcript, language)
    .map(createCandidate)
    .sort((first, second) => second.score - first.score)
    .find(isValid);
  if (!best) return null;
  const [first, second, third] = best.variants.map(toRewriteVariant);
  return { originalLine: best.originalLine, variants: [first, second, third] };
}
