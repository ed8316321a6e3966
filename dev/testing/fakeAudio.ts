import { DECODED_SAMPLE_RATE, type Decoder } from '@/platform/decoder/Decoder';
import type { Playback, PlaybackStatus, Player } from '@/platform/player/Player';
import type { Recorder, Recording } from '@/platform/recorder/Recorder';

import hinglish from '../samples/hinglish.json';
import pauses from '../samples/pauses.json';
import rushed from '../samples/rushed.json';
import type { SampleData, SampleName } from '../samples/sampleData';
import silent from '../samples/silent.json';
import steady from '../samples/steady.json';
import type { DevSettingsStore } from '../settings';
import { type MemoryFileStore, nodeCipher } from './memoryStorage';

export const SAMPLE_DATA: Record<SampleName, SampleData> = {
  steady,
  rushed,
  pauses,
  hinglish,
  silent,
};

/** Every fake audio file starts with these bytes, so a test can look for leaked audio. */
export const FAKE_AUDIO_HEADER = 'fake-audio';

export function encodeFakeAudio(sampleName: string, durationSec: number): Uint8Array {
  return new Uint8Array(Buffer.from(`${FAKE_AUDIO_HEADER} ${sampleName} ${durationSec}`));
}

/** A tone for each word of the sample. Its pitch glides, so that it is not taken for an "um". */
function synthesizeSamples({ words }: SampleData, durationSec: number): Float32Array {
  const { PI, round, sin } = Math;
  const samples = new Float32Array(round(durationSec * DECODED_SAMPLE_RATE));
  const tone = Float32Array.from({ length: DECODED_SAMPLE_RATE }, (_value, index) => {
    const timeSec = index / DECODED_SAMPLE_RATE;
    const phase = 2 * PI * (140 * timeSec + sin(2 * PI * 4 * timeSec));
    return (0.2 + 0.1 * sin(2 * PI * 6 * timeSec)) * sin(phase);
  });
  for (const { startSec, endSec } of words.filter((word) => word.endSec <= durationSec)) {
    const sampleCount = Math.floor((endSec - startSec) * DECODED_SAMPLE_RATE);
    samples.set(tone.subarray(0, sampleCount), Math.floor(startSec * DECODED_SAMPLE_RATE));
  }
  return samples;
}

export function createFakeDecoder(files: MemoryFileStore): Decoder {
  return {
    async decodeAudio(uri) {
      const text = Buffer.from(await files.readTemporaryFile(uri)).toString();
      const [header, sampleName, durationSec] = text.split(' ');
      if (header !== FAKE_AUDIO_HEADER) throw new Error(`uri=${uri} is not audio`);
      return synthesizeSamples(SAMPLE_DATA[sampleName as SampleName], Number(durationSec));
    },
  };
}

export interface FakeRecorder extends Recorder {
  /** Sets the duration of the recording in progress; it does not advance by itself. */
  setDurationSec(durationSec: number): void;
  /** Creates the temporary file of a finished recording of `audioSource`. Returns its URI. */
  createRecordingFile(durationSec: number): string;
}

export function createFakeRecorder(
  settings: DevSettingsStore,
  files: MemoryFileStore,
): FakeRecorder {
  let currentDurationSec = 0;

  function createRecordingFile(durationSec: number): string {
    const { audioSource, recorderFault } = settings.getState();
    const uri = `file:///recordings/${nodeCipher.generateUuid()}.m4a`;
    const audio = encodeFakeAudio(audioSource, durationSec);
    files.temporaryFiles.set(uri, recorderFault === 'emptyFile' ? new Uint8Array() : audio);
    return uri;
  }

  async function startRecording(): Promise<Recording> {
    let isPaused = false;
    let uri: string | undefined;
    currentDurationSec = 0;
    const finish = async () => (uri ??= createRecordingFile(currentDurationSec));
    return {
      getStatus() {
        const { audioSource, recorderFault } = settings.getState();
        const hasFailed = recorderFault === 'failure';
        const isRecording = !isPaused && !uri && !hasFailed && recorderFault !== 'interruption';
        const level = isRecording && audioSource !== 'silent' ? 0.5 : 0;
        return { isRecording, durationSec: currentDurationSec, level, hasFailed };
      },
      pause: () => void (isPaused = true),
      resume() {
        isPaused = false;
        const isInterrupted = settings.getState().recorderFault === 'interruption';
        if (isInterrupted) settings.setState({ recorderFault: 'none' });
      },
      finish,
      discard: async () => files.deleteTemporaryFile(await finish()),
    };
  }

  return {
    getPermission: async () => settings.getState().microphonePermission,
    async requestPermission() {
      const isUndetermined = settings.getState().microphonePermission === 'undetermined';
      if (isUndetermined) settings.setState({ microphonePermission: 'granted' });
      return settings.getState().microphonePermission;
    },
    async openSystemSettings() {},
    startRecording,
    setDurationSec: (durationSec) => void (currentDurationSec = durationSec),
    createRecordingFile,
  };
}

export interface FakePlayback extends Playback {
  uri: string;
  status: PlaybackStatus;
  isReleased: boolean;
}

export interface FakePlayer extends Player {
  /** Every loaded file, oldest first. */
  playbacks: FakePlayback[];
}

export function createFakePlayer(): FakePlayer {
  const playbacks: FakePlayback[] = [];
  return {
    playbacks,
    async loadAudio(uri, onStatus) {
      function updateStatus(changes: Partial<PlaybackStatus>): void {
        playback.status = { ...playback.status, ...changes };
        onStatus(playback.status);
      }
      const playback: FakePlayback = {
        uri,
        status: { isPlaying: false, positionSec: 0, hasEnded: false },
        isReleased: false,
        play: () => updateStatus({ isPlaying: true }),
        pause: () => updateStatus({ isPlaying: false }),
        seekTo: async (positionSec) => updateStatus({ positionSec }),
        release: () => void (playback.isReleased = true),
      };
      playbacks.push(playback);
      return playback;
    },
  };
}
