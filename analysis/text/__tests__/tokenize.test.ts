import * as fc from 'fast-check';

import { isSentenceEnd, tokenizeTranscript } from '@/analysis/text/tokenize';

function getWords(text: string): string[] {
  return tokenizeTranscript(text).map((token) => token.normalized);
}

describe('tokenizeTranscript', () => {
  it.each([
    ['empty text', '', []],
    ['irregular spacing', '  One\ttwo\n\nthree ', ['one', 'two', 'three']],
    ['curly apostrophes', 'It’s ‘fine’', ["it's", 'fine']],
    ['hyphenated words', 'a well-known face', ['a', 'well-known', 'face']],
    ['formatted numbers', '$1,200.50 or 15% at 7:30', ['$1,200.50', 'or', '15%', 'at', '7:30']],
    ['a comma without a space', 'um,so', ['um', 'so']],
    ['dotted abbreviations', 'the U.S. team', ['the', 'u.s', 'team']],
    ['emoji', 'great 👍🏽 talk👨‍👩‍👧', ['great', 'talk']],
    ['Devanagari with combining marks', 'हाँ, अच्छा है।', ['हाँ', 'अच्छा', 'है']],
    ['accented letters', 'Café cafe\u0301', ['café', 'café']],
    ['full-width letters', 'Ｕｍ', ['um']],
  ])('handles %s', (_, text, expectedWords) => {
    expect(getWords(text)).toEqual(expectedWords);
  });

  it('records the punctuation after each word', () => {
    const tokens = tokenizeTranscript('Well , really?! 😀 Yes');
    expect(tokens.map((token) => token.trailingPunctuation)).toEqual([',', '?!', '']);
  });

  it('gives offsets that slice each word out of any text', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) =>
      tokenizeTranscript(text).every(
        (token) => text.slice(token.startOffset, token.endOffset) === token.text,
      ),
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('isSentenceEnd', () => {
  it.each([
    ['Done. Next', true],
    ['Done? Next', true],
    ['है। अब', true],
    ['Done, next', false],
    ['Dr. Rao', false],
    ['U.S. team', false],
  ])('after the first word of %j is %s', (text, expected) => {
    expect(isSentenceEnd(tokenizeTranscript(text)[0])).toBe(expected);
  });
});
