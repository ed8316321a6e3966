import type { BandedName } from '../bands';
import { QUOTE_PLACEHOLDER } from '../format';
import type { TipGoal } from '../tips/catalog';
import type { Observation, Topic } from './types';

type Wording = Pick<Observation, 'kind' | 'statements' | 'effects'>;

export interface PatternWording extends Wording {
  goal: TipGoal;
  /** Clauses for a value that is on this side of the target and still inside the band. */
  tendency: { statement: string; effect: string };
}

export interface MetricWording {
  name: BandedName;
  topic: Topic;
  /** Absent for a metric that is never praised. */
  inBand?: Wording;
  /** Replaces the statements of `inBand` for a value that is only just inside the band. */
  nearLimit?: string[];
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
      tendency: {
        statement: 'your pace was on the unhurried side',
        effect: 'so there is room to pick it up a little',
      },
      statements: [
        'overall, your pace was on the slow side',
        'your answer moved at a leisurely pace',
        'you took your time getting through your answer',
      ],
      effects: ['which is calm but can let attention drift', 'so a listener may run ahead of you'],
    },
    high: {
      kind: 'fast_pace',
      goal: 'slower_pace',
      tendency: {
        statement: 'your pace was on the brisk side',
        effect: 'so your main point could take a little more time',
      },
      statements: [
        'you spoke faster than is easy to follow',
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
      tendency: {
        statement: 'full pauses were a little scarce',
        effect: 'so there is room for one more after a key line',
      },
      statements: [
        'you hardly stopped for a full pause',
        'you kept talking with very few real breaks',
        'silence barely got a turn in this take',
      ],
      effects: [
        'so your points can run into one another',
        'which leaves a listener little time to take things in',
      ],
    },
    high: {
      kind: 'frequent_pauses',
      goal: 'fewer_gaps',
      tendency: {
        statement: 'you stopped fairly often',
        effect: 'so a few thoughts could be joined up',
      },
      statements: [
        'you stopped every few seconds',
        'your words came in short bursts with gaps between',
        'pauses came close together in this take',
      ],
      effects: [
        'which can make one thought sound like several',
        'so the thread can be harder to hold',
      ],
    },
  },
  {
    name: 'longestPauseSec',
    topic: 'pauses',
    high: {
      kind: 'long_silence',
      goal: 'fewer_gaps',
      tendency: {
        statement: 'one silence ran a little long',
        effect: 'and that may be where the next idea wasn’t ready',
      },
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
    nearLimit: ['padding words stayed in the background', 'you kept padding words in check'],
    high: {
      kind: 'frequent_fillers',
      goal: 'fewer_fillers',
      tendency: {
        statement: `a little padding slipped in with ${QUOTE_PLACEHOLDER}`,
        effect: 'and the sentence would stand without it',
      },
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
      tendency: {
        statement: 'some ums slipped in',
        effect: 'where a short silence would do the same job',
      },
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
    nearLimit: ['your volume had some rise and fall', 'you varied your volume a little'],
    low: {
      kind: 'flat_energy',
      goal: 'varied_energy',
      tendency: {
        statement: 'your volume stayed fairly even',
        effect: 'so there is room for one line to stand out',
      },
      statements: [
        'your volume stayed at much the same level',
        'most of your words got the same weight',
        'your voice kept to one volume',
      ],
      effects: [
        'so a key line has less chance to stand out',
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
        'which makes it sound like real conversation',
      ],
    },
    nearLimit: ['your pitch had some rise and fall', 'your voice had a gentle melody'],
    low: {
      kind: 'flat_pitch',
      goal: 'varied_pitch',
      tendency: {
        statement: 'your pitch stayed fairly level',
        effect: 'so there is room for a lift on the words that matter',
      },
      statements: [
        'your voice stayed close to one note',
        'your pitch kept to a narrow range',
        'there was little rise and fall in your pitch',
      ],
      effects: [
        'which can hide how much you care about the point',
        'so big and small points can sound alike',
      ],
    },
  },
];
