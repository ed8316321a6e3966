import type { Language } from '@/analysis/types';
import { parseSentence } from '@/reflection/rewrites/__tests__/parseSentence';
import {
  askAboutDetail,
  askAboutHindiTime,
} from '@/reflection/rewrites/strategies/detailQuestions';
import { pauseBeforeEnding } from '@/reflection/rewrites/strategies/finalPause';
import {
  addSignpost,
  closeWithQuestion,
  offerFigure,
  introduceOpinion,
} from '@/reflection/rewrites/strategies/framing';
import {
  askAboutAction,
  askAboutCondition,
  askAboutTopic,
  askForResult,
  askForMeans,
  askForReason,
  softenCommand,
} from '@/reflection/rewrites/strategies/openQuestions';
import { askPolarQuestion } from '@/reflection/rewrites/strategies/polarQuestion';
import {
  focusOnObject,
  putAnswerFirst,
  putMeansFirst,
  putPointFirst,
  putReasonFirst,
  putSettingLast,
  putTimeFirst,
  subordinateConcession,
  swapCondition,
} from '@/reflection/rewrites/strategies/reordering';
import { repeatSubject, splitSentence } from '@/reflection/rewrites/strategies/splitting';
import {
  dropRepeatedSubject,
  trimHedges,
  trimDisfluencies,
  strengthenAdjective,
} from '@/reflection/rewrites/strategies/trimming';
import type { Strategy } from '@/reflection/rewrites/types';

type Case = [strategy: Strategy, sentence: string, expected: string];

const ENGLISH_CASES: Case[] = [
  [trimDisfluencies, 'Um, we, we tested the new design.', 'We tested the new design.'],
  [trimHedges, 'I think that small teams work better.', 'Small teams work better.'],
  [trimHedges, "I'd like to thank the whole team.", 'I want to thank the whole team.'],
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
    'The course is short. And yet it covers the basics.',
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
    askForReason,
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
  [
    askForMeans,
    'We saved money by sharing an office.',
    'How did we save money? By sharing an office.',
  ],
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
  [askPolarQuestion, "It's worth the long wait.", 'Is it worth the long wait? Yes, it is.'],
  [askPolarQuestion, "We don't need a bigger office.", "Do we need a bigger office? We don't."],
  [
    askPolarQuestion,
    'I think we should hire a designer.',
    'Should we hire a designer? I think so.',
  ],
  [
    introduceOpinion,
    'I guess small teams work better.',
    "Here's my view: small teams work better.",
  ],
  [addSignpost, 'We will open a second shop.', "Here's the plan: we will open a second shop."],
  [addSignpost, 'Write your first line down.', "Here's my advice: write your first line down."],
  [
    offerFigure,
    'The brain uses 20% of our energy.',
    'Did you know that the brain uses 20% of our energy?',
  ],
  [
    dropRepeatedSubject,
    'She left school and she opened a shop.',
    'She left school and opened a shop.',
  ],
  [trimHedges, 'The new form is pretty simple.', 'The new form is simple.'],
  [strengthenAdjective, 'The whole team was really tired.', 'The whole team was exhausted.'],
  [strengthenAdjective, 'We found a very good designer.', 'We found an excellent designer.'],
  [
    putAnswerFirst,
    'The hardest part is the first week.',
    'The first week: that is the hardest part.',
  ],
  [putTimeFirst, 'I open the shop at six thirty.', 'At six thirty, I open the shop.'],
  [askAboutDetail, 'I open the shop at six thirty.', 'When do I open the shop? At six thirty.'],
  [
    askAboutDetail,
    'We rented a flat for ten years.',
    'How long did we rent a flat? For ten years.',
  ],
  [
    askAboutDetail,
    'We save about 900 pounds a month.',
    'How much do we save? About 900 pounds a month.',
  ],
  [
    askAboutDetail,
    'Our company has forty customers.',
    'How many customers does our company have? Forty customers.',
  ],
  [
    askAboutAction,
    'I bought a van and drove home.',
    'What did I buy? I bought a van and drove home.',
  ],
  [softenCommand, 'Try the stairs for a week.', 'How about trying the stairs for a week?'],
  [
    swapCondition,
    'If you feel nervous, take a deep breath.',
    'Take a deep breath if you feel nervous.',
  ],
  [closeWithQuestion, 'I love long train journeys.', 'I love long train journeys. What about you?'],
  [
    closeWithQuestion,
    'We should hire a good designer.',
    'We should hire a good designer. Do you see it the same way?',
  ],
];

const HINGLISH_CASES: Case[] = [
  [strengthenAdjective, 'Roz padhna bahut zaroori hai.', 'Roz padhna behad zaroori hai.'],
  [subordinateConcession, 'बस लेट थी लेकिन मैं समय पर पहुँचा।', 'हालाँकि बस लेट थी, लेकिन मैं समय पर पहुँचा।'],
  [askAboutHindiTime, 'Main har saal gaon jaata hoon.', 'Main kab gaon jaata hoon? Har saal.'],
  [addSignpost, 'Roz ek page zaroor padho.', 'Meri salah yeh hai: roz ek page zaroor padho.'],
  [trimHedges, 'Mujhe lagta hai ki yeh plan kaam karega.', 'Yeh plan kaam karega.'],
  [
    putReasonFirst,
    'Main paidal gaya kyunki bus late thi.',
    'Bus late thi, isliye main paidal gaya.',
  ],
  [putPointFirst, 'बस लेट थी इसलिए मैं पैदल गया।', 'मैं पैदल गया, क्योंकि बस लेट थी।'],
  [askForReason, 'मैं पैदल गया क्योंकि बस लेट थी।', 'मैं पैदल गया। क्यों? क्योंकि बस लेट थी।'],
  [
    askAboutCondition,
    'Agar aap roz bologe toh confidence badhega.',
    'Agar aap roz bologe, toh kya hoga? Confidence badhega.',
  ],
  [
    askPolarQuestion,
    'Yeh app aapka time bachata hai.',
    'Kya yeh app aapka time bachata hai? Bilkul.',
  ],
];

const UNSAFE_CASES: [reason: string, strategy: Strategy, sentence: string][] = [
  ['a line with nothing to trim', trimDisfluencies, 'And we tested the new design.'],
  ['an uncertain memory', trimHedges, 'I think we met in Goa.'],
  ['a reason for the belief', trimHedges, 'I believe the method works because I tried it myself.'],
  ['an uncertain number', trimHedges, 'I think the ticket costs 40 rupees.'],
  ['a stated possibility', trimHedges, 'Maybe we need a bigger office.'],
  [
    'a negation that may deny the reason',
    askForReason,
    "I didn't leave the job because I was bored.",
  ],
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
  ['the time of an inner clause', putTimeFirst, 'The odd thing is my dad retired last year.'],
  ['a coordinated noun', repeatSubject, 'I bought some bread and fresh milk.'],
  ['a time that follows a number', putTimeFirst, 'They cooked from five in the morning.'],
  [
    'a duration that may belong to an infinitive',
    askAboutDetail,
    'We decided to travel for two years.',
  ],
  ['a negated adjective', strengthenAdjective, "I don't think the film was very good."],
  ['an adverb', strengthenAdjective, 'The old wound hurts really bad.'],
  ['an idiom', strengthenAdjective, 'We are very tired of long meetings.'],
  ['a negation that would spread', dropRepeatedSubject, 'I eat no meat and I drink green tea.'],
  ['an idiom without an affirmative', askPolarQuestion, "I can't wait to see the new office."],
  ['a time of day as a figure', offerFigure, 'The main gate opens at nine thirty.'],
  ['an inner clause', askPolarQuestion, 'My topic is whether friends should share a flat.'],
  ['coordinated commands', softenCommand, 'Open the window and take a breath.'],
  ['a negative command', softenCommand, "Don't read your slides aloud."],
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
