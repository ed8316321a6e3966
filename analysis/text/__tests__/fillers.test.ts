import * as fc from 'fast-check';

import { detectFillers } from '@/analysis/text/fillers';
import { tokenizeTranscript } from '@/analysis/text/tokenize';
import type { Language } from '@/analysis/types';

function listFillers(text: string, language: Language = 'en'): string[] {
  return detectFillers(tokenizeTranscript(text), language).map((match) => match.filler);
}

function removePunctuation(text: string): string {
  return text.replace(/[.,?।]/g, '').toLowerCase();
}

const ENGLISH_CASES: [string, string[]][] = [
  ['Umm, the plan is, uhh, simple.', ['um', 'uh']],
  ['It is basically free.', ['basically']],
  ['We drove her to the ER.', []],
  ['It was, like, really cold.', ['like']],
  ['We waited for like an hour.', ['like']],
  ['Like, I had no idea.', ['like']],
  ['I like Go.', []],
  ["I don't really like crowds.", []],
  ["I'd like to begin.", []],
  ['It sounds like a good plan.', []],
  ['The office is like a maze.', []],
  ['We sell fruit like mangoes.', []],
  ["It's like running uphill.", []],
  ['Like I said, it works.', []],
  ['Tell me what it was like.', []],
  ['So we began with a survey.', ['so']],
  ['Okay, so the idea is simple.', ['so']],
  ['That was the pitch. So what comes next?', ['so']],
  ['It rained, so we left.', []],
  ['And so we left.', []],
  ['I wrote it down so that we remember.', []],
  ['I wrote it down so that students remember.', []],
  ['Cats or dogs? So I grew up with both.', ['so']],
  ['So that was the plan.', ['so']],
  ['We waited an hour or so. The bus came.', []],
  ['The shop closed. So I really think we need a new one.', ['so']],
  ['Walking is free. So try it tomorrow.', ['so']],
  ['I used to like chess.', []],
  ['What is your city like?', []],
  ['Everything you know about sleep is wrong.', []],
  ['The more you know, the better.', []],
  ['The talk was so good.', []],
  ['So many people came.', []],
  ['I hope so.', []],
  ['It was, you know, a long day.', ['you know']],
  ['Do you know the way?', []],
  ['As you know, we moved.', []],
  ['You know how it works.', []],
];

const HINGLISH_CASES: [string, string[]][] = [
  [
    'Matlab, kaam matlab kal tak matlab ho jayega matlab.',
    ['matlab', 'matlab', 'matlab', 'matlab'],
  ],
  ['Iska matlab samjho.', []],
  ['Is shabd ka matlab batao.', []],
  ['Jeet ka asli matlab khushi hai.', []],
  ['Chai se achha koi drink nahi hai.', []],
  ['Haan, main sahmat hoon.', []],
  ['Dono theek hain. Toh mera jawab chai hai.', ['toh']],
  ['यू नो, यह मुश्किल है।', ['you know']],
  ['Maine MATLAB code likha.', []],
  ['Achha, hum kal milte hain.', ['achha']],
  ['Yeh achha idea hai.', []],
  ['Achha idea hai.', []],
  ['Khana bahut achha tha.', []],
  ['Haan, toh hum shuru karte hain.', ['haan', 'toh']],
  ['Usne haan bola.', []],
  ['Ha ha, mazaa aa gaya.', []],
  ['Agar baarish hui, toh hum ruk jayenge.', []],
  ['Main toh ghar ja raha hoon.', []],
  ['To be honest, sab theek hai.', []],
  ['मतलब, अच्छा, हाँ, हां, तो हम चलते हैं।', ['matlab', 'achha', 'haan', 'haan', 'toh']],
  ['इसका मतलब साफ़ है।', []],
  ['अगर बारिश हुई तो हम रुकेंगे।', []],
  ['Um, basically sab ready hai.', ['um', 'basically']],
];

describe.each<[Language, [string, string[]][]]>([
  ['en', ENGLISH_CASES],
  ['hinglish', HINGLISH_CASES],
])('detectFillers with language=%s', (language, cases) => {
  it.each(cases)('in %j finds %j', (text, expected) => {
    expect(listFillers(text, language)).toEqual(expected);
  });

  it.each(cases)('in %j without punctuation finds %j', (text, expected) => {
    expect(listFillers(removePunctuation(text), language)).toEqual(expected);
  });

  it('ignores case and spacing', () => {
    const distort = (text: string): string => `  ${text.toUpperCase().replace(/ /g, ' \n ')} `;
    expect(cases.map(([text]) => listFillers(distort(text), language))).toEqual(
      cases.map(([, expected]) => expected),
    );
  });
});

describe('detectFillers', () => {
  it.each([
    ['acha', 'achha'],
    ['accha', 'achha'],
    ['achcha', 'achha'],
    ['han', 'haan'],
    ['mtlb', 'matlab'],
  ])('reports the spelling %s as %s', (spelling, expected) => {
    expect(listFillers(`${spelling} hum chalte hain`, 'hinglish')).toEqual([expected]);
  });

  it('does not count Hinglish fillers in an English take', () => {
    expect(listFillers('Matlab, achha, haan, toh')).toEqual([]);
  });

  it('spans both words of "you know"', () => {
    expect(detectFillers(tokenizeTranscript('Well, you know, fine'), 'en')).toEqual([
      { filler: 'you know', startIndex: 1, endIndex: 3 },
    ]);
  });

  it('returns ordered, disjoint matches inside any text', () => {
    const word = fc.oneof(
      fc.constantFrom('you', 'know', 'like', 'so', 'um', 'toh', 'मतलब', ',', '.', '😀'),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const property = fc.property(fc.array(word, { maxLength: 40 }), (words) => {
      const tokens = tokenizeTranscript(words.join(' '));
      const bounds = detectFillers(tokens, 'hinglish').flatMap((match) => [
        match.startIndex,
        match.endIndex,
      ]);
      return [...bounds, tokens.length].every((bound, index) => bound >= (bounds[index - 1] ?? 0));
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
  });
});
