import { createTextContext } from '../../__tests__/fixtures';
import {
  observeFillerFreeStretch,
  observeRepeatedFiller,
  observeFillerCluster,
  observeSentenceStartFillers,
} from '../fillers';

const PLAIN_SENTENCE = 'The train crossed the old bridge. ';

describe('observeRepeatedFiller', () => {
  it('counts the most frequent filler', () => {
    const context = createTextContext(
      'It was, you know, late. We were, you know, lost. I was, you know, cold.',
    );
    expect(observeRepeatedFiller(context)?.statements[0]).toContain('“you know” three times');
  });

  it('quotes a Devanagari filler as it was transcribed', () => {
    const context = createTextContext('मतलब, ट्रेन सही है। मतलब, सस्ती है। मतलब, तेज़ है।', {
      language: 'hinglish',
    });
    expect(observeRepeatedFiller(context)?.statements[0]).toContain('“मतलब” three times');
  });

  it('ignores a filler that is used twice', () => {
    const context = createTextContext('It was, you know, late. We were, you know, lost.');
    expect(observeRepeatedFiller(context)).toBeNull();
  });
});

describe('observeSentenceStartFillers', () => {
  it('counts the sentences that a filler opens', () => {
    const context = createTextContext('So, we left. So, it rained. So, we ran.');
    expect(observeSentenceStartFillers(context)?.statements[0]).toContain(
      'three of your sentences began with “So”',
    );
  });

  it('ignores fillers inside sentences', () => {
    const context = createTextContext(
      'It was, basically, late. We were, basically, lost. I was, basically, cold.',
    );
    expect(observeSentenceStartFillers(context)).toBeNull();
  });
});

describe('observeFillerCluster', () => {
  it('locates fillers that come close together', () => {
    const context = createTextContext(
      `${PLAIN_SENTENCE.repeat(10)} It was, like, basically, you know, late.`,
    );
    expect(observeFillerCluster(context)?.statements[0]).toContain('near the end');
  });

  it('ignores fillers that are far apart', () => {
    const context = createTextContext(`Basically, we left. ${PLAIN_SENTENCE.repeat(5)}`.repeat(3));
    expect(observeFillerCluster(context)).toBeNull();
  });
});

describe('observeFillerFreeStretch', () => {
  it('measures the longest stretch without a filler', () => {
    const context = createTextContext(
      `${PLAIN_SENTENCE.repeat(10)} ${'Basically, we left. '.repeat(4)}`,
    );
    expect(observeFillerFreeStretch(context)?.statements[0]).toContain('for 60 words in a row');
  });

  it('does not praise a stretch that has ums in the audio', () => {
    const text = `${PLAIN_SENTENCE.repeat(10)} ${'Basically, we left. '.repeat(4)}`;
    expect(observeFillerFreeStretch(createTextContext(text, { umCount: 2 }))).toBeNull();
  });

  it('needs fillers elsewhere in the take', () => {
    const context = createTextContext(PLAIN_SENTENCE.repeat(12));
    expect(observeFillerFreeStretch(context)).toBeNull();
  });
});
