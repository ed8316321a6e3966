import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BufferSource, Input, MP4 } from 'mediabunny';

import hinglish from '../hinglish.json';
import { SAMPLE_NAMES } from '../sampleData';
import { trimAudio } from '../trimAudio';

function readSample(name: string): ArrayBuffer {
  return Uint8Array.from(readFileSync(path.join(__dirname, '..', `${name}.m4a`))).buffer;
}

function measureDurationSec(mp4: ArrayBuffer): Promise<number> {
  return new Input({ source: new BufferSource(mp4), formats: [MP4] }).computeDuration();
}

test.each(SAMPLE_NAMES)('the %s sample lasts 120 s', async (name) => {
  expect(await measureDurationSec(readSample(name))).toBeCloseTo(120, 1);
});

test('a trimmed sample has the requested duration', async () => {
  expect(await measureDurationSec(await trimAudio(readSample('steady'), 70))).toBeCloseTo(70, 1);
});

test('every Hinglish take that can be saved says "matlab" four times', () => {
  const matches = hinglish.words.filter(({ text }) => /matlab/i.test(text));

  expect(matches).toHaveLength(4);
  expect(matches[3].endSec).toBeLessThan(55);
});
