import { createAnalysis } from '../../__tests__/fixtures';
import { createWordRange } from '../phrases';
import { quoteBackward, quoteForward, quoteRepeated } from '../quotes';

function quoteStart(text: string) {
  return quoteForward(createAnalysis(text), createWordRange(0))?.text;
}

function quoteEnd(text: string) {
  const analysis = createAnalysis(text);
  return quoteBackward(analysis, analysis.words.length)?.text;
}

describe('quoteForward', () => {
  it('keeps the spelling and spacing of the transcript', () => {
    expect(quoteStart('We  DON’T miss breakfast. Ever.')).toBe('“We  DON’T miss breakfast”');
  });

  it('stops before the next clause of unpunctuated text', () => {
    expect(quoteStart('we missed the train but nobody minded')).toBe('“we missed the train”');
  });

  it('does not cut a verb from its object', () => {
    expect(quoteStart('we run the only small company that delivers all of this')).toBe(
      '“we run the only small company”',
    );
  });

  it('does not quote a false start', () => {
    expect(quoteStart('The, as I wrote earlier, train left.')).toBeUndefined();
  });

  it('does not quote a doubled word', () => {
    expect(quoteStart('Last week week ended badly.')).toBeUndefined();
  });

  it('needs two words after the marker', () => {
    const analysis = createAnalysis('For example, trains, which are late.');
    expect(quoteForward(analysis, { startIndex: 0, endIndex: 2 })).toBeNull();
  });

  it('does not read a restart back to its speaker', () => {
    expect(quoteStart('The the train was early.')).toBeUndefined();
  });
});

describe('quoteBackward', () => {
  it('drops the conjunction that opens the clause', () => {
    expect(quoteEnd('I had calls, and none of them was urgent.')).toBe('“none of them was urgent”');
  });

  it('quotes the last phrase of a long clause', () => {
    expect(
      quoteEnd('all of the progress they made since spring has helped the mission over time'),
    ).toBe('“the mission over time”');
  });
});

describe('quoteRepeated', () => {
  it('takes the lower-case spelling from any use of the word', () => {
    const analysis = createAnalysis('So, it rained, and so we left.');
    expect(quoteRepeated(analysis, [createWordRange(0)])).toEqual({ text: '“so”', momentSec: 0 });
  });

  it('keeps the capital when the transcript has no other spelling', () => {
    expect(quoteRepeated(createAnalysis('So, it rained.'), [createWordRange(0)]).text).toBe('“So”');
  });
});
