import type { Analysis } from '@/analysis/types';
import { createAnalysis, createAnalysisWithPausesBefore } from '@/reflection/__tests__/fixtures';

import { splitIntoPhrases } from '../transcriptPhrases';

function getPhraseTexts(analysis: Analysis): string[] {
  return splitIntoPhrases(analysis).map(({ segments }) =>
    segments.map(({ text }) => text).join(''),
  );
}

test.each(['“Well,” she said… you know, fine 🙂', 'मतलब यह idea achha है।', '  one  '])(
  'the phrases reproduce %j',
  (text) => {
    expect(getPhraseTexts(createAnalysis(text, { language: 'hinglish' })).join('')).toBe(text);
  },
);

test('splits at punctuation', () => {
  const analysis = createAnalysis('We left early, then it rained. Twice.', { pauses: [] });

  expect(getPhraseTexts(analysis)).toEqual(['We left early, ', 'then it rained. ', 'Twice.']);
});

test('splits unpunctuated text after 8 words', () => {
  const analysis = createAnalysis('a b c d e f g h i j', { pauses: [] });

  expect(getPhraseTexts(analysis)).toEqual(['a b c d e f g h ', 'i j']);
});

test('ends a phrase with the duration of the pause after it', () => {
  const analysis = createAnalysisWithPausesBefore('we left early then it rained', 'then');

  expect(splitIntoPhrases(analysis).map(({ pauseSec }) => pauseSec)).toEqual([1, null]);
});

test('marks no pause when word times are estimated', () => {
  const analysis = createAnalysisWithPausesBefore('we left early then it rained', 'then');

  expect(splitIntoPhrases({ ...analysis, hasWordTimings: false })).toMatchObject([
    { pauseSec: null },
  ]);
});

test('keeps a two-word filler in one segment', () => {
  const phrases = splitIntoPhrases(createAnalysis('It was, you know, late.', { pauses: [] }));
  const fillers = phrases.flatMap(({ segments }) => segments).filter(({ isFiller }) => isFiller);

  expect(fillers).toEqual([{ text: 'you know', isFiller: true }]);
});

test('returns no phrase without a transcript', () => {
  expect(splitIntoPhrases(createAnalysis(null))).toEqual([]);
});
