import * as fc from 'fast-check';

import type { Language } from '@/analysis/types';
import { createRewrite } from '@/reflection/rewrites/createRewrite';
import type { Rewrite } from '@/reflection/types';

const SENTENCE = 'Um, we moved the launch because, you know, the app was too slow.';
const EXPECTED_TEXTS = [
  'We moved the launch because the app was too slow.',
  'Because the app was too slow, we moved the launch.',
  'We moved the launch. Why? Because the app was too slow.',
];

function listTexts(transcript: string, language: Language = 'en'): string[] | undefined {
  return createRewrite(transcript, language)?.variants.map(({ text }) => text);
}

describe('createRewrite', () => {
  it('chooses the line with the most useful rewrites', () => {
    const transcript = `Hello, everyone. I live in a small town. ${SENTENCE} That is all.`;
    expect(createRewrite(transcript, 'en')?.originalLine).toBe(SENTENCE);
  });

  it('labels three different kinds of rewrite', () => {
    const labels = createRewrite(SENTENCE, 'en')?.variants.map(({ label }) => label);
    expect(labels).toEqual(['Tighter', 'Reason first', 'Ask, then answer']);
  });

  it('names the trimmed words in the reason', () => {
    expect(createRewrite(SENTENCE, 'en')?.variants[0].why).toContain('“um” and “you know”');
  });

  it.each([
    ['as transcribed', SENTENCE],
    ['without punctuation', SENTENCE.toLowerCase().replace(/[,.]/g, '')],
    ['in upper case', SENTENCE.toUpperCase()],
    ['with irregular spacing', ` ${SENTENCE.replace(/ /g, ' \n ')} `],
  ])('gives the same rewrites %s', (_, transcript) => {
    expect(listTexts(transcript)).toEqual(EXPECTED_TEXTS);
  });

  it('rewrites unpunctuated Hinglish in Hinglish', () => {
    expect(
      listTexts('matlab main paidal office gaya kyunki bus bahut late thi', 'hinglish'),
    ).toEqual([
      'Main paidal office gaya, kyunki bus bahut late thi.',
      'Bus bahut late thi, isliye main paidal office gaya.',
      'Main paidal office gaya. Kyun? Kyunki bus bahut late thi.',
    ]);
  });

  it.each<[string, string, Language, string]>([
    [
      'runs into another sentence',
      'we tested the new design it fixes our form customers love the change i bought a small van',
      'en',
      'i bought a small van',
    ],
    [
      'may end in the opening of the next sentence',
      'i sold my old bicycle last year we opened a second shop we hired a young cook they like her',
      'en',
      'we opened a second shop',
    ],
    [
      'holds a second Hindi verb',
      'maine nayi gaadi kharid li purana scooter bech diya main roz office jaata hoon sab theek hai',
      'hinglish',
      'main roz office jaata hoon',
    ],
    [
      'holds a second Hindi subject',
      'maine pichle saal cycling start ki pehle din main bahut thak gaya ab meri sehat kaafi theek hai sab khush hain',
      'hinglish',
      'ab meri sehat kaafi theek hai',
    ],
  ])('avoids an unpunctuated line that %s', (_, transcript, language, expected) => {
    expect(createRewrite(transcript, language)?.originalLine).toBe(expected);
  });

  it('prefers a change of words to a pause for a plain line', () => {
    expect(listTexts('I open the shop at six thirty.')).toEqual([
      'At six thirty, I open the shop.',
      'When do I open the shop? At six thirty.',
      "Here's what I do: I open the shop at six thirty.",
    ]);
  });

  it('rewrites a command', () => {
    expect(listTexts('Try the stairs for a week.')).toEqual([
      'How about trying the stairs for a week?',
      "Here's my advice: try the stairs for a week.",
      'Try the stairs for a week. Does that sound doable?',
    ]);
  });

  it.each(['', 'Hello', 'um uh um you know like', '😀 🎉', 'one two three four five six'])(
    'returns null for %j',
    (transcript) => {
      expect(createRewrite(transcript, 'en')).toBeNull();
    },
  );
});

describe('createRewrite for generated transcripts', () => {
  const clause = fc.constantFrom(
    "we don't need 3 more offices",
    'I think the plan is not ready',
    'our team saved $1,200.50 last month',
    "I I can't, I can't read twenty books",
    'they really never ask for help',
    'it is kind of a long story',
    'try the very good soup',
    'we sold 40 chairs',
    'she waited for like ten minutes',
    'hum 5 baje nahi aa sakte',
    'मैं 2 दिन घर नहीं गया',
    'yeh plan bahut zaroori hai',
  );
  const separator = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(
        ' ',
        '. ',
        ', um, ',
        ' because ',
        ', but ',
        ' so ',
        ' if ',
        ' and ',
        ' no ',
        ' kyunki ',
        ' matlab ',
        '। ',
        ' 😀 ',
      ),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 5 }) },
  );
  const speech = fc
    .array(fc.tuple(clause, separator), { maxLength: 8 })
    .map((parts) => parts.flat().join(''));
  const transcript = fc.oneof(
    { weight: 4, arbitrary: speech },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
  const samples = fc.sample(fc.tuple(transcript, fc.constantFrom<Language>('en', 'hinglish')), {
    seed: 3,
    numRuns: 1000,
  });
  const results = samples.flatMap(([text, language]): [string, Rewrite][] => {
    const rewrite = createRewrite(text, language);
    return rewrite ? [[text, rewrite]] : [];
  });

  /** Returns the rewrites in which a variant's matches of `pattern` differ from the line's. */
  function findChanged(pattern: RegExp): Rewrite[] {
    const listMatches = (text: string): string =>
      (text.toLowerCase().match(pattern) ?? []).sort().join();
    return results
      .map(([, rewrite]) => rewrite)
      .filter(({ originalLine, variants }) =>
        variants.some(({ text }) => listMatches(text) !== listMatches(originalLine)),
      );
  }

  it('returns a set for enough of them to test', () => {
    expect(results.length).toBeGreaterThan(300);
  });

  it('quotes an exact substring of the transcript', () => {
    expect(results.filter(([text, { originalLine }]) => !text.includes(originalLine))).toEqual([]);
  });

  it('keeps every negation', () => {
    expect(findChanged(/\b(no|not|never|nahi)\b|n't|नहीं/g)).toEqual([]);
  });

  it('keeps every number', () => {
    expect(findChanged(/\d+|\b(ten|twenty)\b/g)).toEqual([]);
  });

  it('returns texts that differ from each other and from the line', () => {
    const withDuplicates = results.filter(
      ([, { originalLine, variants }]) =>
        new Set([originalLine, ...variants.map(({ text }) => text)]).size < 4,
    );
    expect(withDuplicates).toEqual([]);
  });

  it('gives each variant of a set its own label', () => {
    const withDuplicates = results.filter(
      ([, { variants }]) => new Set(variants.map(({ label }) => label)).size < 3,
    );
    expect(withDuplicates).toEqual([]);
  });
});
