import type { Language, Transcript } from '@/analysis/types';

export type SpeechModelStatus = 'ready' | 'downloadable' | 'unavailable';

export interface Transcriber {
  getModelStatus(language: Language): Promise<SpeechModelStatus>;
  /** Starts the system's download of a `downloadable` model. */
  downloadModel(language: Language): Promise<void>;
  /** Transcribes 16 kHz mono samples on the device. Resolves to null when that is not possible. */
  transcribe(samples: Float32Array, language: Language): Promise<Transcript | null>;
}
