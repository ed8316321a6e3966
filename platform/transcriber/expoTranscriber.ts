import { Mutex } from 'async-mutex';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Language, Transcript } from '@/analysis/types';

import { DECODED_SAMPLE_RATE } from '../decoder/Decoder';
import type { ErrorReporter } from '../errors/ErrorReporter';
import type { FileStore } from '../files/FileStore';
import { encodeWav } from './encodeWav';
import { rankLocales } from './locales';
import { RecognitionError, recognizeFile } from './recognizeFile';
import { retryAfterBackground } from './retryAfterBackground';
import type { Transcriber } from './Transcriber';

const WAV_FILE_NAME = 'transcription.wav';
/** Android finalises an utterance only after silence, and a take can end in mid-sentence. */
const TRAILING_SILENCE_SEC = 2;

/** Words that an English model would otherwise replace with similar English ones. */
const CONTEXTUAL_STRINGS: Record<Language, string[]> = {
  en: [],
  hinglish: ['matlab', 'achha', 'haan', 'toh'],
};

/** Android reports no locales before version 13, or without an on-device recogniser. */
async function getLocales(
  language: Language,
): Promise<{ supported: string[]; installed: string[] }> {
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return {
    supported: rankLocales(locales, language),
    installed: rankLocales(installedLocales, language),
  };
}

/** The locale has no on-device model, or Dictation is off. */
function isModelMissing(error: unknown): boolean {
  return (
    error instanceof RecognitionError &&
    (error.code === 'language-not-supported' || error.code === 'service-not-allowed')
  );
}

export function createExpoTranscriber(files: FileStore, errorReporter: ErrorReporter): Transcriber {
  // The native module has one recogniser, and its events do not identify a request.
  const recognizerMutex = new Mutex();

  async function recognizeSamples(
    samples: Float32Array,
    language: Language,
  ): Promise<Transcript | null> {
    const { installed } = await getLocales(language);
    if (installed.length === 0) return null;

    const uri = await files.writeTemporaryFile(
      WAV_FILE_NAME,
      encodeWav(samples, DECODED_SAMPLE_RATE, TRAILING_SILENCE_SEC),
    );
    try {
      for (const locale of installed) {
        try {
          return await recognizeFile(uri, locale, CONTEXTUAL_STRINGS[language]);
        } catch (error) {
          if (!isModelMissing(error)) throw error;
        }
      }
      return null;
    } finally {
      await files.deleteTemporaryFile(uri);
    }
  }

  return {
    async getModelStatus(language) {
      const { supported, installed } = await getLocales(language);
      if (installed.length > 0) return 'ready';
      // iOS has no download call.
      return Platform.OS === 'android' && supported.length > 0 ? 'downloadable' : 'unavailable';
    },

    async downloadModel(language) {
      const [locale] = (await getLocales(language)).supported;
      if (!locale) throw new Error(`No speech model is available for language=${language}`);
      await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
    },

    async transcribe(samples, language) {
      try {
        // Both systems can suspend or refuse recognition in the background.
        return await recognizerMutex.runExclusive(() =>
          retryAfterBackground(() => recognizeSamples(samples, language)),
        );
      } catch (error) {
        errorReporter.reportError(error);
        return null;
      }
    },
  };
}
