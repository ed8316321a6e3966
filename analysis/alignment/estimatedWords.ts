import type { AudioFeatures } from '@/analysis/audio/features';
import { countFrames, mergeSpans, type FrameSpan } from '@/analysis/spans';
import { computeSum } from '@/analysis/statistics';
import type { Token } from '@/analysis/types';

const MIN_PHRASE_GAP_FRAMES = 25;
const MAX_SNAP_SYLLABLES = 3;

function countSyllables(word: string): number {
  const vowelGroups = word.replace(/([^aeiouyl])e[sd]?$/, '$1').match(/[aeiouy]+|\d/g);
  return vowelGroups?.length ?? Math.ceil(word.length / 3);
}

/** One span per token, spread over the speech by syllable count with punctuation at the gaps. */
export function estimateWordSpans(tokens: Token[], features: AudioFeatures): FrameSpan[] {
  const detectedPhrases = mergeSpans(features.sounds, MIN_PHRASE_GAP_FRAMES);
  const phrases =
    detectedPhrases.length > 0 ? detectedPhrases : [{ start: 0, end: features.frameCount }];
  const offsets = [0];
  for (const token of tokens)
    offsets.push(offsets[offsets.length - 1] + 0.5 + countSyllables(token.normalized));
  const weights = phrases.map(
    (phrase) =>
      1 +
      countFrames(phrase) / 20 +
      features.syllableFrames.filter((frame) => frame >= phrase.start && frame < phrase.end).length,
  );
  const scale = offsets[tokens.length] / computeSum(weights);
  const spans: FrameSpan[] = [];
  let target = 0;
  phrases.forEach((phrase, phraseIndex) => {
    target += weights[phraseIndex] * scale;
    const getCost = (index: number): number =>
      Math.abs(offsets[index] - target) -
      (tokens[index - 1]?.trailingPunctuation ? MAX_SNAP_SYLLABLES : 0);
    const first = spans.length;
    let last = phraseIndex === phrases.length - 1 ? tokens.length : first;
    for (
      let index = last;
      index <= tokens.length && offsets[index] <= target + MAX_SNAP_SYLLABLES;
      index++
    ) {
      if (getCost(index) < getCost(last)) last = index;
    }
    const getFrame = (index: number): number =>
      Math.round(
        phrase.start +
          (countFrames(phrase) * (offsets[index] - offsets[first])) /
            (offsets[last] - offsets[first]),
      );
    for (let index = first; index < last; index++)
      spans.push({ start: getFrame(index), end: getFrame(index + 1) });
  });
  return spans;
}
