/**
 * Regenerates the sample takes from scripts/*.txt: `npx tsx dev/samples/generate.ts`.
 * Needs espeak-ng and ffmpeg. A script has one sentence per line; `[1.2]` is a 1.2 s pause.
 * Each clause is synthesised separately, so its bounds are exact; word times inside a clause are
 * proportional to word length.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import type { TimedWord } from '@/analysis/types';
import { MAX_TAKE_DURATION_SEC } from '@/constants/limits';

import { LEVELS_PER_SEC, type SampleData, type SampleName } from './sampleData';

const SAMPLE_RATE = 22_050;
const WAV_HEADER_BYTE_COUNT = 44;
const LEADING_SILENCE_SEC = 0.5;
const NOISE_AMPLITUDE = 0.001;
const SPEECH_GAIN = 0.7;

interface Voice {
  name: string;
  wordsPerMinute: number;
  sentenceGapSec: number;
  clauseGapSec: number;
}

const VOICES: Record<SampleName, Voice> = {
  steady: { name: 'en-us+f3', wordsPerMinute: 127, sentenceGapSec: 0.45, clauseGapSec: 0.2 },
  rushed: { name: 'en-us', wordsPerMinute: 171, sentenceGapSec: 0.22, clauseGapSec: 0.1 },
  pauses: { name: 'en-gb', wordsPerMinute: 114, sentenceGapSec: 0, clauseGapSec: 0.25 },
  hinglish: { name: 'hi', wordsPerMinute: 144, sentenceGapSec: 0.4, clauseGapSec: 0.18 },
  silent: { name: 'en-us', wordsPerMinute: 170, sentenceGapSec: 0, clauseGapSec: 0 },
};

function synthesizeClause(clause: string, voice: Voice, clauseIndex: number): Float32Array {
  // Pitch and volume vary between clauses, so that the analyser has variation to measure.
  const wav = execFileSync('espeak-ng', [
    ...['--stdout', '-z', '-v', voice.name, '-s', String(voice.wordsPerMinute)],
    ...['-p', String(Math.round(50 + 12 * Math.sin(clauseIndex * 1.7)))],
    ...['-a', String(Math.round(85 + 25 * Math.cos(clauseIndex * 0.6)))],
    clause,
  ]);
  const samples = Float32Array.from(
    { length: (wav.length - WAV_HEADER_BYTE_COUNT) / 2 },
    (_, index) => (SPEECH_GAIN * wav.readInt16LE(WAV_HEADER_BYTE_COUNT + index * 2)) / 0x8000,
  );
  const isAudible = (sample: number): boolean => Math.abs(sample) > NOISE_AMPLITUDE;
  return samples.subarray(samples.findIndex(isAudible), samples.findLastIndex(isAudible));
}

function estimateWordTimes(clause: string, startSec: number, durationSec: number): TimedWord[] {
  const getTimeSec = (offset: number): number =>
    Number((startSec + (durationSec * offset) / clause.length).toFixed(2));
  return [...clause.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    startSec: getTimeSec(index),
    endSec: getTimeSec(index + text.length),
  }));
}

function synthesizeScript(script: string, voice: Voice): [Float32Array, TimedWord[]] {
  const samples = new Float32Array(MAX_TAKE_DURATION_SEC * SAMPLE_RATE);
  const words: TimedWord[] = [];
  let timeSec = LEADING_SILENCE_SEC;
  const clauses = script.split(/\n|(?<=,) /).filter(Boolean);
  for (const [clauseIndex, clause] of clauses.entries()) {
    if (clause.startsWith('[')) {
      timeSec += Number(clause.slice(1, -1)) - voice.sentenceGapSec;
      continue;
    }
    const speech = synthesizeClause(clause, voice, clauseIndex);
    const durationSec = speech.length / SAMPLE_RATE;
    if (timeSec + durationSec > MAX_TAKE_DURATION_SEC) {
      throw new Error(`clause="${clause}" ends after ${MAX_TAKE_DURATION_SEC} s`);
    }
    samples.set(speech, Math.round(timeSec * SAMPLE_RATE));
    words.push(...estimateWordTimes(clause, timeSec, durationSec));
    timeSec += durationSec + (clause.endsWith(',') ? voice.clauseGapSec : voice.sentenceGapSec);
  }
  return [samples, words];
}

function measurePeakLevels(samples: Float32Array): number[] {
  const frameLength = SAMPLE_RATE / LEVELS_PER_SEC;
  return Array.from({ length: samples.length / frameLength }, (_, index) => {
    const frame = samples.subarray(index * frameLength, (index + 1) * frameLength);
    return Math.round((100 * Math.max(...frame.map(Math.abs))) / SPEECH_GAIN);
  });
}

function encodeAac(samples: Float32Array, outputPath: string): void {
  const roomNoise = `anoisesrc=color=pink:amplitude=${NOISE_AMPLITUDE * 3}:seed=1`;
  const options = [
    `-y -loglevel error -f f32le -ar ${SAMPLE_RATE} -ac 1 -i - -f lavfi -i ${roomNoise}`,
    '-filter_complex amix=duration=first:normalize=0 -ar 44100 -ac 1 -c:a aac -b:a 24k',
    '-use_editlist 0 -movflags +faststart -bitexact',
  ];
  execFileSync('ffmpeg', [...options.join(' ').split(' '), outputPath], { input: samples });
}

async function generateSamples(): Promise<void> {
  for (const [name, voice] of Object.entries(VOICES)) {
    const script = readFileSync(path.join(__dirname, 'scripts', `${name}.txt`), 'utf8');
    const [samples, words] = synthesizeScript(script, voice);
    encodeAac(samples, path.join(__dirname, `${name}.m4a`));

    const data: SampleData = { words, levels: measurePeakLevels(samples) };
    const filepath = path.join(__dirname, `${name}.json`);
    const options = { ...(await resolveConfig(filepath)), filepath };
    writeFileSync(filepath, await format(JSON.stringify(data), options));
    console.log(`${name}: ${words.length} words, ending at ${words.at(-1)?.endSec ?? 0} s`);
  }
}

void generateSamples();
