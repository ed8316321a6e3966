import { createTextContext } from '../../__tests__/fixtures';
import {
  observeRepeatedOpeningWord,
  observeRepeatedWord,
  observeFinalWords,
  observeLongestWord,
  observePointOfView,
  observeRepeatedPhrase,
} from '../vocabulary';

const MIDDLE = 'Then we sat by it. '.repeat(12);

describe('observeRepeatedWord', () => {
  it('counts a keyword regardless of case', () => {
    const context = createTextContext(
      'Coffee helps. I grind coffee and pour COFFEE, then more coffee.',
    );
    expect(observeRepeatedWord(context)?.statements[0]).toContain('“coffee” four times');
  });

  it('ignores function words', () => {
    const context = createTextContext('There, there and there, there.');
    expect(observeRepeatedWord(context)).toBeNull();
  });
});

describe('observeRepeatedPhrase', () => {
  it('quotes a phrase that returns', () => {
    const context = createTextContext(`Take one quiet Sunday. ${MIDDLE} Just one quiet Sunday.`);
    expect(observeRepeatedPhrase(context)?.statements[0]).toContain('“one quiet Sunday” twice');
  });

  it('ignores an immediate repetition', () => {
    const context = createTextContext('Take one quiet Sunday, one quiet Sunday.');
    expect(observeRepeatedPhrase(context)).toBeNull();
  });
});

describe('observeRepeatedOpeningWord', () => {
  it('quotes a keyword that opens and closes the take', () => {
    const context = createTextContext(`The lighthouse is old. ${MIDDLE} See the lighthouse.`);
    expect(observeRepeatedOpeningWord(context)?.statements[0]).toContain('“lighthouse”');
  });

  it('ignores a keyword that also appears in between', () => {
    const context = createTextContext(
      `A lighthouse. ${MIDDLE} A lighthouse. ${MIDDLE} A lighthouse.`,
    );
    expect(observeRepeatedOpeningWord(context)).toBeNull();
  });
});

describe('observeLongestWord', () => {
  it('counts the letters of a long word', () => {
    const context = createTextContext('It was an extraordinary day.');
    expect(observeLongestWord(context)?.statements[0]).toContain('“extraordinary”, all 13 letters');
  });
});

describe('observePointOfView', () => {
  it('counts "we" when it far outnumbers "I"', () => {
    const context = createTextContext(MIDDLE);
    expect(observePointOfView(context)?.statements[0]).toContain('“we” 12 times');
  });

  it('ignores a mix of "we" and "I"', () => {
    const context = createTextContext('We sat and I ran. '.repeat(8));
    expect(observePointOfView(context)).toBeNull();
  });
});

describe('observeFinalWords', () => {
  it('quotes the last words even when they form no phrase', () => {
    const context = createTextContext('It was on and that was it');
    expect(observeFinalWords(context)?.statements[0]).toContain('“that was it”');
  });
});
