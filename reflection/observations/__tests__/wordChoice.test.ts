import { createTextContext } from '../../__tests__/fixtures';
import {
  observeChainedClauses,
  observeHedges,
  observeLongSentence,
  observeRepeatedIntensifier,
  observeRestarts,
  observeVagueWords,
} from '../wordChoice';

const LONG_SENTENCE = `We walked to the station${', and past the shops'.repeat(9)}`;

describe('observeHedges', () => {
  it('counts hedges and quotes the most frequent', () => {
    const context = createTextContext('I think it works. Maybe it helps. I think it lasts.');
    expect(observeHedges(context)?.statements[0]).toContain('words like “I think” three times');
  });

  it('does not take "kind of" for a hedge when it means "type of"', () => {
    const context = createTextContext('This kind of tea. What kind of cup? That sort of pot.');
    expect(observeHedges(context)).toBeNull();
  });
});

describe('observeRestarts', () => {
  it('quotes the longest restart', () => {
    const context = createTextContext('We we left for the for the station and I I ran.');
    expect(observeRestarts(context)?.statements[0]).toContain(
      'three times, as in “for the for the”',
    );
  });

  it('ignores doubling that is deliberate', () => {
    const context = createTextContext(
      'It was very very late, no no, dheere dheere, really really slow.',
    );
    expect(observeRestarts(context)).toBeNull();
  });
});

describe('observeRepeatedIntensifier', () => {
  it('counts one repeated intensifier', () => {
    const context = createTextContext(
      'It is really good, really fast, really cheap and really close.',
    );
    expect(observeRepeatedIntensifier(context)?.statements[0]).toContain('“really” four times');
  });

  it('ignores varied intensifiers', () => {
    const context = createTextContext(
      'It is really good, very fast, totally cheap and just close.',
    );
    expect(observeRepeatedIntensifier(context)).toBeNull();
  });
});

describe('observeVagueWords', () => {
  it('counts general words', () => {
    const context = createTextContext('We sell things, buy things, fix stuff and learn something.');
    expect(observeVagueWords(context)?.statements[0]).toContain('“things” came up four times');
  });
});

describe('observeLongSentence', () => {
  it('quotes the start of a long sentence', () => {
    const context = createTextContext(`${'It rained. '.repeat(4)} ${LONG_SENTENCE}`);
    expect(observeLongSentence(context)?.statements[0]).toContain(
      '“We walked to the station” ran to 41 words',
    );
  });

  it('does not apply where the recogniser left out punctuation', () => {
    const context = createTextContext(
      `${'It rained. '.repeat(4)} ${LONG_SENTENCE.replaceAll(',', '')}`,
    );
    expect(observeLongSentence(context)).toBeNull();
  });
});

describe('observeChainedClauses', () => {
  it('counts clauses joined by "and"', () => {
    const context = createTextContext(
      'We left and we ran and then it rained and I fell and they laughed.',
    );
    expect(observeChainedClauses(context)?.statements[0]).toContain('“and” four times');
  });

  it('ignores "and" in a list', () => {
    const context = createTextContext('Tea and milk and sugar and ginger and pepper and cloves.');
    expect(observeChainedClauses(context)).toBeNull();
  });
});
