import { parseSentence } from '@/reflection/rewrites/__tests__/parseSentence';
import { removePadding } from '@/reflection/rewrites/padding';
import { renderLine } from '@/reflection/rewrites/phrasebook';

describe('removePadding', () => {
  it.each([
    ['We actually just want a quiet office.', 'we want a quiet office'],
    ['We met early in order to save time.', 'we met early to save time'],
    ['The new design is kind of confusing.', 'the new design is confusing'],
    ['We sell books and toys and stuff.', 'we sell books and toys'],
  ])('shortens %j', (sentence, expected) => {
    expect(renderLine(removePadding(parseSentence(sentence)).line)).toBe(expected);
  });

  it.each([
    "We don't really need a bigger office.",
    'We bought a really old van.',
    'We have just two days left.',
    'We sell this kind of bread.',
  ])('keeps the words that carry meaning in %j', (sentence) => {
    expect(removePadding(parseSentence(sentence)).editedPhrases).toEqual([]);
  });
});
