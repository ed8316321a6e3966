import { estimateWordWeight } from '@/analysis/alignment/wordWeight';
import type { AudioFeatures } from '@/analysis/audio/features';
import type { Scheduler } from '@/analysis/scheduler';
import {
  convertToFrames,
  countFrames,
  createFrameMask,
  divideSpan,
  findRuns,
  mergeSpans,
  type FrameSpan,
} from '@/analysis/spans';
import { computeSum } from '@/analysis/statistics';
import type { Token } from '@/analysis/types';

const MIN_PHRASE_GAP_FRAMES = convertToFrames(0.25);
const CERTAIN_BREAK_GAP_FRAMES = convertToFrames(0.7);
const MIN_PHRASE_FRAMES = convertToFrames(0.15);
/** Longer phrases are split, so that the pace inside them follows the audio too. */
const MAX_PHRASE_FRAMES = convertToFrames(6);
/** Fast speech merges nuclei, so each half second of a phrase counts as one more. */
const FRAMES_PER_MISSED_NUCLEUS = convertToFrames(0.5);
/** How many words a phrase boundary may move from its proportional position. */
const MAX_SHIFT_WORDS = 10;
const UNPUNCTUATED_BREAK_COST = 6;
const CLAUSE_OPENERS = new Set(['and', 'but', 'so', 'because', 'aur', 'lekin', 'toh', 'kyunki']);

interface Phrase extends FrameSpan {
  /** Proportional to the number of syllables heard. */
  weight: number;
  /** 0..1: how strongly the gap after the phrase suggests punctuation. */
  breakStrength: number;
}

/** The cheapest way found to put the first `tokenCount` tokens in the phrases so far. */
interface Path {
  tokenCount: number;
  cost: number;
  previous: Path | null;
}

/** The stretches of speech that hold the transcript's words; the whole take when there are none. */
function findPhrases(features: AudioFeatures, excludedSpans: FrameSpan[]): Phrase[] {
  const { frameCount, sounds, syllableMask } = features;
  const excludedMask = createFrameMask(excludedSpans, frameCount);
  const wordSounds = sounds.flatMap((sound) => findRuns(sound, (frame) => !excludedMask[frame]));
  const detectedSpans = mergeSpans(wordSounds, MIN_PHRASE_GAP_FRAMES).filter(
    (span) => countFrames(span) >= MIN_PHRASE_FRAMES,
  );
  const spans = (
    detectedSpans.length > 0 ? detectedSpans : [{ start: 0, end: frameCount }]
  ).flatMap((span) =>
    divideSpan(span, Math.max(1, Math.ceil(countFrames(span) / MAX_PHRASE_FRAMES))),
  );
  return spans.map((span, index) => {
    const gapFrames = (spans[index + 1]?.start ?? span.end) - span.end;
    const nucleusCount = computeSum(syllableMask, span.start, span.end);
    return {
      ...span,
      weight: nucleusCount + Math.max(1, countFrames(span)) / FRAMES_PER_MISSED_NUCLEUS,
      breakStrength: Math.min(1, gapFrames / CERTAIN_BREAK_GAP_FRAMES),
    };
  });
}

/** The cost of a gap in the speech before `tokens[index]`. */
function getBreakCost(tokens: Token[], index: number): number {
  if (index === 0 || index === tokens.length || tokens[index - 1].trailingPunctuation !== '')
    return 0;
  return UNPUNCTUATED_BREAK_COST * (CLAUSE_OPENERS.has(tokens[index].normalized) ? 0.5 : 1);
}

/** The cost of `weight` syllables in a phrase that suggests `expectedWeight`. */
function getMismatchCost(weight: number, expectedWeight: number): number {
  return (weight - expectedWeight) ** 2 / (1 + expectedWeight / 2);
}

/**
 * For each phrase, the number of tokens spoken by its end. A Viterbi search matches syllable
 * counts to the phrases and prefers punctuation at their gaps.
 */
async function assignTokens(
  tokens: Token[],
  weightOffsets: number[],
  phrases: Phrase[],
  scheduler: Scheduler,
): Promise<number[]> {
  const scale = weightOffsets[tokens.length] / computeSum(phrases.map(({ weight }) => weight));
  let paths: Path[] = [{ tokenCount: 0, cost: 0, previous: null }];
  let expectedOffset = 0;
  let proportionalCount = 0;
  for (const [phraseIndex, phrase] of phrases.entries()) {
    const expectedWeight = phrase.weight * scale;
    expectedOffset += expectedWeight;
    while (weightOffsets[proportionalCount + 1] <= expectedOffset) proportionalCount++;
    const isLast = phraseIndex === phrases.length - 1;
    const minCount = isLast ? tokens.length : Math.max(0, proportionalCount - MAX_SHIFT_WORDS);
    const maxCount = isLast
      ? tokens.length
      : Math.min(tokens.length, proportionalCount + MAX_SHIFT_WORDS);

    const nextPaths: Path[] = [];
    for (let tokenCount = minCount; tokenCount <= maxCount; tokenCount++) {
      const best: Path = { tokenCount, cost: Infinity, previous: null };
      for (const previous of paths) {
        if (previous.tokenCount > tokenCount) break;
        const weight = weightOffsets[tokenCount] - weightOffsets[previous.tokenCount];
        const cost = previous.cost + getMismatchCost(weight, expectedWeight);
        if (cost >= best.cost) continue;
        best.cost = cost;
        best.previous = previous;
      }
      best.cost += phrase.breakStrength * getBreakCost(tokens, tokenCount);
      nextPaths.push(best);
    }
    paths = nextPaths;
    await scheduler.yieldIfDue();
  }

  const tokenCounts: number[] = [];
  for (let path = paths[0]; path.previous; path = path.previous) tokenCounts.push(path.tokenCount);
  return tokenCounts.reverse();
}

/** One span per token when the recogniser gives no timings. No word is put on `excludedSpans`. */
export async function estimateWordSpans(
  tokens: Token[],
  features: AudioFeatures,
  excludedSpans: FrameSpan[],
  scheduler: Scheduler,
): Promise<FrameSpan[]> {
  const weightOffsets = [0];
  tokens.forEach((token, index) => {
    weightOffsets.push(weightOffsets[index] + estimateWordWeight(token.normalized));
  });
  await scheduler.yieldIfDue();
  const phrases = findPhrases(features, excludedSpans);
  const tokenCounts = await assignTokens(tokens, weightOffsets, phrases, scheduler);

  return phrases.flatMap((phrase, phraseIndex) => {
    const offsets = weightOffsets.slice(
      tokenCounts[phraseIndex - 1] ?? 0,
      tokenCounts[phraseIndex] + 1,
    );
    const framesPerWeight = countFrames(phrase) / (offsets[offsets.length - 1] - offsets[0]);
    const getFrame = (offset: number): number =>
      Math.round(phrase.start + (offset - offsets[0]) * framesPerWeight);
    return offsets
      .slice(1)
      .map((offset, index) => ({ start: getFrame(offsets[index]), end: getFrame(offset) }));
  });
}
