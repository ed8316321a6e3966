import type { Language } from '@/analysis/types';
import { findLines } from '@/reflection/rewrites/lines';
import { removePadding } from '@/reflection/rewrites/padding';
import { renderLine } from '@/reflection/rewrites/phrasebook';
import { pauseBeforeEnding } from '@/reflection/rewrites/strategies/finalPause';
import {
  addressListener,
  addSignpost,
  closeWithQuestion,
  ownOpinion,
} from '@/reflection/rewrites/strategies/framing';
import {
  askAboutAction,
  askAboutCondition,
  askAboutTopic,
  askForResult,
  askHow,
  askWhy,
} from '@/reflection/rewrites/strategies/openQuestions';
import { askYesOrNo } from '@/reflection/rewrites/strategies/polarQuestion';
import {
  focusOnObject,
  putMeansFirst,
  putPointFirst,
  putReasonFirst,
  putSettingLast,
  putTimeFirst,
  subordinateConcession,
  swapCondition,
} from '@/reflection/rewrites/strategies/reordering';
import { repeatSubject, splitSentence } from '@/reflection/rewrites/strategies/splitting';
import { makeDirect, makeTighter } from '@/reflection/rewrites/strategies/trimming';
import type { Line, Strategy } from '@/reflection/rewrites/types';

function parseSentence(sentence: string, language: Language = 'en'): Line {
  const line = findLines(sentence, language).find(({ originalText }) => originalText === sentence);
  if (!line) throw new Error(`sentence=${sentence} is not a line`);
  return line;
}

type Case = [strategy: Strategy, sentence: string, expected: string];

const ENGLISH_CASES: Case[] = [
  [makeTighter, 'Um, we, we tested the new design.', 'We tested the new design.'],
  [makeDirect, 'I think that small teams work better.', 'Small teams work better.'],
  [makeDirect, "I'd like to thank the whole team.", 'I want to thank the whole team.'],
  [
    putReasonFirst,
    'We moved the launch because the app was slow.',
    'Because the app was slow, we moved the launch.',
  ],
  [
    putPointFirst,
    'The bus was late, so I walked to the office.',
    'I walked to the office, because the bus was late.',
  ],
  [
    swapCondition,
    'You will improve if you practise every day.',
    'If you practise every day, you will improve.',
  ],
  [
    swapCondition,
    'When I feel nervous, I take a deep breath.',
    'I take a deep breath when I feel nervous.',
  ],
  [
    subordinateConcession,
    'The course is short, but it covers the basics.',
    'Although the course is short, it covers the basics.',
  ],
  [putTimeFirst, 'We opened a second shop last year.', 'Last year, we opened a second shop.'],
  [putSettingLast, 'Last year, we opened a second shop.', 'We opened a second shop last year.'],
  [putMeansFirst, 'We saved money by sharing an office.', 'By sharing an office, we saved money.'],
  [focusOnObject, 'We need a bigger test budget.', 'What we need is a bigger test budget.'],
  [
    splitSentence,
    'The course is short, but it covers the basics.',
    'The course is short. But it covers the basics.',
  ],
  [
    splitSentence,
    'The bus was late, so I walked to the office.',
    "The bus was late. That's why I walked to the office.",
  ],
  [
    repeatSubject,
    'I went to the station and bought a ticket.',
    'I went to the station. I bought a ticket.',
  ],
  [
    pauseBeforeEnding,
    'The answer was a second alarm clock.',
    'The answer was … a second alarm clock.',
  ],
  [
    askWhy,
    'We moved the launch because the app was slow.',
    'We moved the launch. Why? Because the app was slow.',
  ],
  [
    askForResult,
    'The bus was late, so I walked to the office.',
    'The bus was late. The result? I walked to the office.',
  ],
  [
    askAboutCondition,
    'If the demo fails, we will lose the client.',
    'What if the demo fails? Then we will lose the client.',
  ],
  [
    askAboutCondition,
    'When I feel nervous, I take a deep breath.',
    'What happens when I feel nervous? I take a deep breath.',
  ],
  [askHow, 'We saved money by sharing an office.', 'How did we save money? By sharing an office.'],
  [
    askAboutAction,
    'We need to hire two more engineers.',
    'What do we need to do? Hire two more engineers.',
  ],
  [
    askAboutAction,
    "We're going to open a second shop.",
    'What are we going to do? Open a second shop.',
  ],
  [askAboutTopic, 'The hardest part is the first week.', 'The hardest part? The first week.'],
  [askAboutTopic, 'Our customers love the new design.', 'Our customers? They love the new design.'],
  [askYesOrNo, "It's worth the long wait.", 'Is it worth the long wait? Yes, it is.'],
  [askYesOrNo, "We don't need a bigger office.", "Do we need a bigger office? We don't."],
  [askYesOrNo, 'I think we should hire a designer.', 'Should we hire a designer? I think so.'],
  [ownOpinion, 'I guess small teams work better.', "Here's my view: small teams work better."],
  [addSignpost, 'We will open a second shop.', "Here's the plan: we will open a second shop."],
  [
    addressListener,
    'The brain uses a fifth of our energy.',
    'Did you know that the brain uses a fifth of our energy?',
  ],
  [
    closeWithQuestion,
    'We should hire a good designer.',
    'We should hire a good designer. Do you see it the same way?',
  ],
];

const HINGLISH_CASES: Case[] = [
  [makeDirect, 'Mujhe lagta hai ki yeh plan kaam karega.', 'Yeh plan kaam karega.'],
  [
    putReasonFirst,
    'Main paidal gaya kyunki bus late thi.',
    'Bus late thi, isliye main paidal gaya.',
  ],
  [putPointFirst, 'बस लेट थी इसलिए मैं पैदल गया।', 'मैं पैदल गया, क्योंकि बस लेट थी।'],
  [askWhy, 'मैं पैदल गया क्योंकि बस लेट थी।', 'मैं पैदल गया। क्यों? क्योंकि बस लेट थी।'],
  [
    askAboutCondition,
    'Agar aap roz bologe toh confidence badhega.',
    'Agar aap roz bologe, toh kya hoga? Confidence badhega.',
  ],
  [askYesOrNo, 'Yeh app aapka time bachata hai.', 'Kya yeh app aapka time bachata hai? Bilkul.'],
];

const UNSAFE_CASES: [reason: string, strategy: Strategy, sentence: string][] = [
  ['a line with nothing to trim', makeTighter, 'And we tested the new design.'],
  ['an uncertain memory', makeDirect, 'I think we met in Goa.'],
  ['an uncertain number', makeDirect, 'I think the ticket costs 40 rupees.'],
  ['a stated possibility', makeDirect, 'Maybe we need a bigger office.'],
  ['a negation that may deny the reason', askWhy, "I didn't leave the job because I was bored."],
  [
    'a reason that may belong to a report',
    putReasonFirst,
    'She said he left the job because we were rude.',
  ],
  ['a purpose', putPointFirst, 'We left the party early so we could catch the bus.'],
  ['a pronoun that would precede its noun', putPointFirst, 'The laptop was slow, so I sold it.'],
  ['a condition restricted by "only"', swapCondition, 'We only ship the app when it is stable.'],
  [
    'a condition that may belong to an infinitive',
    swapCondition,
    'We planned to leave the party when it got dark.',
  ],
  ['a time that completes the verb', putTimeFirst, 'The final project deadline is next week.'],
  ['a coordinated noun', repeatSubject, 'I bought some bread and fresh milk.'],
  ['a person of unknown gender', askAboutTopic, 'My manager loves the new design.'],
];

function nameCase([strategy, sentence, expected]: Case): [string, string, string, Strategy] {
  return [strategy.name, sentence, expected, strategy];
}

describe.each<[Language, Case[]]>([
  ['en', ENGLISH_CASES],
  ['hinglish', HINGLISH_CASES],
])('strategies with language=%s', (language, cases) => {
  it.each(cases.map(nameCase))('%s turns %j into %j', (_, sentence, expected, strategy) => {
    expect(strategy(parseSentence(sentence, language))?.text).toBe(expected);
  });

  it('explain themselves without a verdict or an order', () => {
    const explanations = cases.map(
      ([strategy, sentence]) => strategy(parseSentence(sentence, language))?.why,
    );
    expect(explanations.join(' ')).not.toMatch(/\b(should|must|score|grade|rank)\b|!/i);
  });
});

describe('a strategy', () => {
  it.each(UNSAFE_CASES)('declines %s', (_, strategy, sentence) => {
    expect(strategy(parseSentence(sentence))).toBeNull();
  });
});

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
