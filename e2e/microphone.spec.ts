import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeWav } from '@/platform/transcriber/encodeWav';

import { findChromium, RUN_DIRECTORY } from './support/environment';
import { expect, test } from './support/fixtures';

const SAMPLE_RATE = 16_000;
const INPUT_DURATION_SEC = 90;
const PAUSE_STARTS_SEC = [14, 29, 44];
const PAUSE_DURATION_SEC = 2;
const WAV_PATH = path.join(RUN_DIRECTORY, 'microphone-input.wav');

/** A gliding harmonic tone, pulsed at the rate of syllables, with three silences. */
function synthesizeVoice(): Float32Array {
  let phase = 0;
  return Float32Array.from({ length: INPUT_DURATION_SEC * SAMPLE_RATE }, (_, index) => {
    const timeSec = index / SAMPLE_RATE;
    phase += (2 * Math.PI * (150 + 40 * Math.sin(5 * timeSec))) / SAMPLE_RATE;
    if (
      PAUSE_STARTS_SEC.some((start) => timeSec >= start && timeSec < start + PAUSE_DURATION_SEC)
    ) {
      return 0;
    }
    const tone = [1, 2, 3, 4, 5].reduce((sum, order) => sum + Math.sin(order * phase) / order, 0);
    return 0.25 * tone * Math.abs(Math.sin(4 * Math.PI * timeSec));
  });
}

test.use({
  permissions: ['microphone'],
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${WAV_PATH}`],
  },
});

test.beforeAll(() => {
  mkdirSync(RUN_DIRECTORY, { recursive: true });
  writeFileSync(WAV_PATH, encodeWav(synthesizeVoice(), SAMPLE_RATE));
});

test('the real recorder adapter captures a WAV whose pauses are found', async ({ app }) => {
  await app.configure({ audioSource: 'microphone' });
  await app.press('Record');
  await expect(app.getButton('Stop')).toBeEnabled({ timeout: 90_000 });
  await app.saveRecording();
  await expect(app.getHeading('3 pauses')).toBeVisible();
  await expect(app.getText(/^Longest (1\.[89]|2(\.[0-3])?) seconds$/)).toBeVisible();
});
