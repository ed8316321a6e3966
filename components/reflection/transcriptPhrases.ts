import type { Analysis, AnalyzedWord } from '@/analysis/types';

const MAX_PHRASE_WORD_COUNT = 8;

export interface PhraseSegment {
  text: string;
  isFiller: boolean;
}

export interface Phrase {
  startSec: number;
  /** Concatenated over all phrases, the segments reproduce the transcript. */
  segments: PhraseSegment[];
  /** Duration of the pause that follows the phrase. */
  pauseSec: number | null;
}

/** Estimated word times cannot place a pause between two particular words. */
function getPauseAfter(analysis: Analysis, word: AnalyzedWord, next?: AnalyzedWord): number | null {
  if (!analysis.hasWordTimings || !next) return null;
  const pause = analysis.pauses.find(({ startSec, endSec }) => {
    const middleSec = (startSec + endSec) / 2;
    return middleSec > word.startSec && middleSec <= next.startSec;
  });
  return pause ? pause.endSec - pause.startSec : null;
}

function appendSegment(phrase: Phrase, text: string, isFiller: boolean): void {
  const lastSegment = phrase.segments.at(-1);
  if (lastSegment?.isFiller === isFiller) lastSegment.text += text;
  else phrase.segments.push({ text, isFiller });
}

/** Splits the transcript at punctuation and pauses into phrases that playback can follow. */
export function splitIntoPhrases(analysis: Analysis): Phrase[] {
  const { words, fillerMatches } = analysis;
  const transcript = analysis.transcript ?? '';
  const phrases: Phrase[] = [];
  let remainingWordCount = 0;

  words.forEach((word, index) => {
    if (remainingWordCount <= 0) {
      phrases.push({ startSec: word.startSec, segments: [], pauseSec: null });
      remainingWordCount = MAX_PHRASE_WORD_COUNT;
    }
    const phrase = phrases[phrases.length - 1];
    const next = words.at(index + 1);
    const match = fillerMatches.find(
      ({ startIndex, endIndex }) => index >= startIndex && index < endIndex,
    );
    const isInsideFiller = match !== undefined && index + 1 < match.endIndex;

    if (index === 0) appendSegment(phrase, transcript.slice(0, word.startOffset), false);
    appendSegment(phrase, word.text, match !== undefined);
    appendSegment(phrase, transcript.slice(word.endOffset, next?.startOffset), isInsideFiller);

    phrase.pauseSec = getPauseAfter(analysis, word, next);
    if (phrase.pauseSec !== null || word.trailingPunctuation !== '') remainingWordCount = 0;
    else if (!isInsideFiller) remainingWordCount -= 1;
  });
  return phrases;
}
