import type { ExpoSpeechRecognitionResultEvent } from 'expo-speech-recognition';

import type { TimedWord, Transcript } from '@/analysis/types';

/** A result repeats earlier text when it starts with this share of the same words. */
const REPEAT_MATCH_RATIO = 0.8;
/** Fewer words than this can open two different utterances, such as "So" and "So I left". */
const MIN_REPEAT_WORD_COUNT = 4;

interface Utterance {
  text: string;
  /** Lower-case words without punctuation, for comparison. */
  keys: string[];
  words: TimedWord[] | null;
}

function parseUtterance({ isFinal, results }: ExpoSpeechRecognitionResultEvent): Utterance | null {
  const text = results[0]?.transcript.trim();
  if (!text) return null;
  const { segments, confidence } = results[0];
  // Interim results carry placeholder times, and a confidence of 0.
  const hasTimings = segments.length > 0 && (isFinal || confidence > 0);
  const words = segments.map(({ segment, startTimeMillis, endTimeMillis }) => ({
    text: segment,
    startSec: startTimeMillis / 1000,
    endSec: endTimeMillis / 1000,
  }));
  const keys = text
    .toLowerCase()
    .replace(/[.,!?]/g, '')
    .split(/\s+/);
  return { text, keys, words: hasTimings ? words : null };
}

/** Whether `next` restates `earlier`, possibly with corrections and further words. */
function isRestatement(earlier: Utterance[], next: Utterance): boolean {
  const earlierEndSec = earlier.at(-1)?.words?.at(-1)?.endSec;
  if (next.words && earlierEndSec !== undefined && next.words[0].startSec > earlierEndSec) {
    return false;
  }
  const keys = earlier.flatMap((utterance) => utterance.keys);
  if (keys.length < MIN_REPEAT_WORD_COUNT && keys.length !== next.keys.length) return false;
  const matchCount = keys.filter((key, index) => key === next.keys[index]).length;
  return matchCount >= keys.length * REPEAT_MATCH_RATIO;
}

function appendUtterance(utterances: Utterance[], next: Utterance): Utterance[] {
  if (isRestatement(utterances, next)) return [next];
  if (isRestatement(utterances.slice(-1), next)) return [...utterances.slice(0, -1), next];
  return [...utterances, next];
}

/** Before iOS 18, the recogniser starts again after a long pause without sending a final result. */
function isRestart(previous: Utterance, next: Utterance): boolean {
  return (
    previous.keys.length >= MIN_REPEAT_WORD_COUNT && next.keys.length <= previous.keys.length / 2
  );
}

/** Joins a recogniser's results, each of which may cover one utterance or all speech so far. */
export class TranscriptBuilder {
  private utterances: Utterance[] = [];
  private interim: Utterance | null = null;

  addResult(event: ExpoSpeechRecognitionResultEvent): void {
    const utterance = parseUtterance(event);
    if (!utterance) return;
    if (this.interim && isRestart(this.interim, utterance)) {
      this.utterances = appendUtterance(this.utterances, this.interim);
    }
    if (event.isFinal) this.utterances = appendUtterance(this.utterances, utterance);
    this.interim = event.isFinal ? null : utterance;
  }

  getTranscript(): Transcript {
    const utterances = this.interim
      ? appendUtterance(this.utterances, this.interim)
      : this.utterances;
    const words = utterances.flatMap((utterance) => utterance.words ?? []);
    const hasTimings =
      utterances.every((utterance) => utterance.words) &&
      words.every((word, index) => index === 0 || word.startSec >= words[index - 1].startSec);
    return { text: utterances.map(({ text }) => text).join(' '), words: hasTimings ? words : null };
  }
}
