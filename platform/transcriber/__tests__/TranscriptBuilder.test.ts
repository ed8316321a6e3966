import type { ExpoSpeechRecognitionResultEvent } from 'expo-speech-recognition';

import { TranscriptBuilder } from '../TranscriptBuilder';
import { createResult } from './createResult';

function buildTranscript(...events: ExpoSpeechRecognitionResultEvent[]) {
  const builder = new TranscriptBuilder();
  events.forEach((event) => builder.addResult(event));
  return builder.getTranscript();
}

test('keeps the words before a long pause', () => {
  const { text } = buildTranscript(
    createResult('interim', 'I left'),
    createResult('final', 'I left my phone.'),
    createResult('interim', ' It was'),
    createResult('final', ' It was quiet.'),
  );

  expect(text).toBe('I left my phone. It was quiet.');
});

test('keeps the words before a pause that ends no result', () => {
  const { text } = buildTranscript(
    createResult('interim', 'I left my phone at home'),
    createResult('interim', 'It'),
    createResult('final', 'It was quiet'),
  );

  expect(text).toBe('I left my phone at home It was quiet');
});

test('uses the last interim result when no final result arrives', () => {
  const { text } = buildTranscript(
    createResult('final', 'I left my phone.'),
    createResult('interim', 'It was'),
    createResult('interim', 'It was quiet'),
  );

  expect(text).toBe('I left my phone. It was quiet');
});

test('keeps the interim result when the final result is empty', () => {
  const { text } = buildTranscript(createResult('interim', 'It was quiet'), {
    isFinal: true,
    results: [],
  });

  expect(text).toBe('It was quiet');
});

test('drops a repeat of the last final result', () => {
  const { text } = buildTranscript(
    createResult('final', 'I left my phone.', 0),
    createResult('final', ' It was quiet.', 10),
    createResult('final', ' It was quiet.', 10),
  );

  expect(text).toBe('I left my phone. It was quiet.');
});

test('replaces earlier results with one that restates and corrects them', () => {
  const { text } = buildTranscript(
    createResult('final', 'I left my foam'),
    createResult('final', 'It was quiet'),
    createResult('final', 'I left my phone. It was quiet. I slept.'),
  );

  expect(text).toBe('I left my phone. It was quiet. I slept.');
});

test('keeps a sentence that the speaker said twice', () => {
  const { text } = buildTranscript(
    createResult('final', 'Just try it once.', 0),
    createResult('final', 'Just try it once.', 6),
  );

  expect(text).toBe('Just try it once. Just try it once.');
});

test('keeps a short utterance that also opens the next one', () => {
  const { text } = buildTranscript(createResult('final', 'So'), createResult('final', 'So I left'));

  expect(text).toBe('So So I left');
});

test('converts word timings to seconds', () => {
  const { words } = buildTranscript(
    createResult('final', 'Hello', 1),
    createResult('final', 'again', 5),
  );

  expect(words).toEqual([
    { text: 'Hello', startSec: 1, endSec: 2 },
    { text: 'again', startSec: 5, endSec: 6 },
  ]);
});

test.each([
  ['absent, as on Android 13', createResult('final', 'It was quiet')],
  ['placeholders of an interim result', createResult('interim', 'It was quiet', 10)],
  ['counted from the start of each utterance', createResult('final', 'It was quiet', 0)],
])('reports no timings when some are %s', (_description, event) => {
  expect(buildTranscript(createResult('final', 'I left my phone', 1), event).words).toBeNull();
});
