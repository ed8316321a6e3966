import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { ANALYSIS_SAMPLE_RATE } from '@/analysis/constants';

/** Decodes any audio file that ffmpeg reads to mono samples at `ANALYSIS_SAMPLE_RATE`. */
export function decodeAudio(audioPath: string): Float32Array {
  if (!existsSync(audioPath)) throw new Error(`audioPath=${audioPath} does not exist`);
  const outputArguments = ['-vn', '-ac', '1', '-ar', String(ANALYSIS_SAMPLE_RATE), '-f', 'f32le'];
  const { error, status, stdout, stderr } = spawnSync(
    'ffmpeg',
    ['-nostdin', '-v', 'error', '-i', resolve(audioPath), ...outputArguments, '-'],
    { maxBuffer: Infinity },
  );
  if (error) throw new Error(`ffmpeg must be on PATH to decode audio: ${error.message}`);
  if (status !== 0) {
    throw new Error(`ffmpeg cannot decode audioPath=${audioPath}: ${stderr.toString().trim()}`);
  }
  return new Float32Array(new Uint8Array(stdout).buffer);
}
