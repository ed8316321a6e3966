import { isNegation, isNumber } from '@/analysis/text/lexicon';

describe('isNegation', () => {
  it.each(['not', "won't", 'never', 'nahi', 'नहीं'])('accepts %s', (word) => {
    expect(isNegation(word)).toBe(true);
  });

  it('rejects a word that only starts like a negation', () => {
    expect(isNegation('notice')).toBe(false);
  });
});

describe('isNumber', () => {
  it.each(['15%', '$1,200.50', 'twenty-five', 'lakh', '५'])('accepts %s', (word) => {
    expect(isNumber(word)).toBe(true);
  });

  it('rejects a word that only starts like a number', () => {
    expect(isNumber('tennis')).toBe(false);
  });
});
