import type { BandedName } from '../bands';
import { QUOTE_PLACEHOLDER } from '../format';
import type { TipGoal } from '../tips/catalog';
import type { Observation, Topic } from './types';

type Wording = Pick<Observation, 'kind' | 'statements' | 'effects'>;

export interface PatternWording extends Wording {
  goal: TipGoal;
  /** Clause for a value that is on this side of the target and still inside the band. */
  tendency: string;
}

export interface MetricWording {
  name: BandedName;
  topic: Topic;
  /** Absent for a metric that is never praised. */
  inBand?: Wording;
  /** Each is absent when the band has no limit on that side. */
  low?: PatternWording;
  high?: PatternWording;
}

export const METRIC_WORDINGS: MetricWording[] = [
  {
    name: 'wpm',
    topic: 'pace',
    inBand: {
      kind: 'comfortable_pace',
      statements: [
        'you spoke at an easy, conversational pace',
        'your overall pace was neither hurried nor slow',
        'you found a comfortable speed',
      ],
      effects: [
        'so a listener could stay with you',
        'which leaves a listener free to think about your point',
        'and that makes you easy to follow',
      ],
    },
    low: {
      kind: 'slow_pace',
      goal: 'faster_pace',
      tendency: 'your pace was on the unhurried side',
      statements: [
        'you spoke more slowly than most conversation runs',
        'your words came at a leisurely pace',
        'you took your time from one word to the next',
      ],
      effects: [
        'which is calm but can let attention drift',
        'so a listener may get to the end of a sentence first',
      ],
    },
    high: {
      kind: 'fast_pace',
      goal: 'slower_pace',
      tendency: 'your pace was on the brisk side',
      statements: [
        'you spoke faster than most conversation runs',
        'your words came quickly',
        'you covered a lot of ground at speed',
      ],
      effects: [
        'so one idea could arrive before the last had settled',
        'which gives a listener little time to catch up',
      ],
    },
  },
  {
    name: 'pausesPerMin',
    topic: 'pauses',
    inBand: {
      kind: 'balanced_pauses',
      statements: [
        'you left some real pauses without losing momentum',
        'you stopped for a beat now and then',
        'you mixed talk with short silences',
      ],
      effects: [
        'which gives each idea time to settle',
        'so a listener had time to take things in',
        'and that comes across as composed',
      ],
    },
    low: {
      kind: 'rare_pauses',
      goal: 'more_pauses',
      tendency: 'full pauses were a little scarce',
      statements: [
        'you hardly stopped for a full pause',
        'you kept talking with very few real breaks',
        'silence barely got a turn in this take',
      ],
      effects: [
        'so your points ran into one another',
        'which leaves a listener little time to take things in',
      ],
    },
    high: {
      kind: 'frequent_pauses',
      goal: 'fewer_gaps',
      tendency: 'you stopped fairly often',
      statements: [
        'you stopped every few seconds',
        'your words came in short bursts with gaps between',
        'pauses came close together in this take',
      ],
      effects: [
        'which can make one thought sound like several',
        'so the thread was harder to hold',
      ],
    },
  },
  {
    name: 'longestPauseSec',
    topic: 'pauses',
    high: {
      kind: 'long_silence',
      goal: 'fewer_gaps',
      tendency: 'one silence ran a little long',
      statements: [
        'one silence stretched on for several seconds',
        'there was a long gap before you picked up again',
        'at one point you went quiet for a good while',
      ],
      effects: [
        'so a listener might wonder if you had finished',
        'which often means the next idea wasn’t lined up yet',
      ],
    },
  },
  {
    name: 'fillersPerMin',
    topic: 'fillers',
    inBand: {
      kind: 'few_fillers',
      statements: [
        'you went light on padding words',
        'very little of your wording was padding',
        'you didn’t lean on stock phrases to buy time',
      ],
      effects: ['so your ideas stayed in front', 'which keeps attention on what you mean'],
    },
    high: {
      kind: 'frequent_fillers',
      goal: 'fewer_fillers',
      tendency: `a little padding slipped in with ${QUOTE_PLACEHOLDER}`,
      statements: [
        `filler words such as ${QUOTE_PLACEHOLDER} kept slipping in`,
        `you often reached for a filler word like ${QUOTE_PLACEHOLDER}`,
        `filler words turned up again and again, ${QUOTE_PLACEHOLDER} among them`,
      ],
      effects: [
        'which can blur the words that matter',
        'probably while the next thought was forming',
      ],
    },
  },
  {
    name: 'umsPerMin',
    topic: 'fillers',
    high: {
      kind: 'frequent_ums',
      goal: 'fewer_ums',
      tendency: 'some ums slipped in',
      statements: [
        'ums and uhs filled many of the gaps between your thoughts',
        'you often bridged a gap with an um or an uh',
        'we heard quite a few ums and uhs',
      ],
      effects: [
        'which is simply what thinking aloud sounds like',
        'where a short silence would do the same job',
      ],
    },
  },
  {
    name: 'energyRangeDb',
    topic: 'energy',
    inBand: {
      kind: 'varied_energy',
      statements: [
        'your voice moved between softer and stronger',
        'you let your volume rise and fall',
        'you gave some lines more strength than others',
      ],
      effects: ['which helps the important words stand out', 'and that keeps a listener’s ear'],
    },
    low: {
      kind: 'flat_energy',
      goal: 'varied_energy',
      tendency: 'your volume stayed fairly even',
      statements: [
        'your volume stayed at much the same level',
        'most of your words got the same weight',
        'your voice kept to one volume',
      ],
      effects: [
        'so the key line had no way to stand out',
        'which leaves a listener to guess what matters most',
      ],
    },
  },
  {
    name: 'pitchRangeSemitones',
    topic: 'pitch',
    inBand: {
      kind: 'varied_pitch',
      statements: [
        'your voice had a natural melody',
        'your pitch rose and fell as you talked',
        'you used both your higher and lower notes',
      ],
      effects: [
        'which makes you sound interested in your own point',
        'so it sounded like real conversation',
      ],
    },
    low: {
      kind: 'flat_pitch',
      goal: 'varied_pitch',
      tendency: 'your pitch stayed fairly level',
      statements: [
        'your voice stayed close to one note',
        'your pitch kept to a narrow range',
        'there was little rise and fall in your pitch',
      ],
      effects: [
        'which can hide how much you care about the point',
        'so big and small points sounded alike',
      ],
    },
  },
];
