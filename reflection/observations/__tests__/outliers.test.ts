import { SPEECH, createPauses, createSeries, createTextContext } from '../../__tests__/fixtures';
import {
  observeHighestPitch,
  observeLongestPause,
  observeLongestRun,
  observeLoudestMoment,
  observeSpeakingTime,
  observeUnevenPauses,
} from '../outliers';

describe('observeLongestPause', () => {
  it('gives the position and length of the longest pause', () => {
    const context = createTextContext(SPEECH, {
      pauses: [...createPauses(5), { startSec: 30, endSec: 32.4 }],
    });
    expect(observeLongestPause(context)?.statements[0]).toContain(
      'about halfway through and lasted 2.4 seconds',
    );
  });

  it('does not apply without a pause', () => {
    const context = createTextContext(SPEECH, { pauses: [] });
    expect(observeLongestPause(context)).toBeNull();
  });
});

describe('observeLongestRun', () => {
  it('measures the longest run', () => {
    const context = createTextContext(SPEECH, { pauses: createPauses(19) });
    expect(observeLongestRun(context)?.statements[0]).toContain('40 seconds');
  });
});

describe('observeLoudestMoment', () => {
  it('points to the loudest second', () => {
    const context = createTextContext('', {
      energySeries: createSeries((timeSec) => (timeSec === 55 ? 8 : 0)),
    });
    expect(observeLoudestMoment(context)).toMatchObject({ momentSec: 55 });
  });

  it('quotes the phrase spoken in that second', () => {
    const context = createTextContext('We missed the train. Nobody minded the delay.', {
      energySeries: createSeries((timeSec) => (timeSec === 40 ? 8 : 0)),
    });
    expect(observeLoudestMoment(context)?.statements[0]).toContain(
      'around “Nobody minded the delay”',
    );
  });

  it('ignores a loud second without voice, such as a cough', () => {
    const context = createTextContext(SPEECH, {
      energySeries: createSeries((timeSec) => (timeSec === 30 ? 12 : 0)),
      pitchSeries: createSeries(() => 0).filter(({ timeSec }) => timeSec !== 30),
    });
    expect(observeLoudestMoment(context)).toBeNull();
  });

  it('ignores the last second of the recording', () => {
    const context = createTextContext(SPEECH, {
      energySeries: createSeries((timeSec) => (timeSec === 59 ? 12 : 0)),
    });
    expect(observeLoudestMoment(context)).toBeNull();
  });

  it('ignores a level that never peaks', () => {
    const context = createTextContext(SPEECH);
    expect(observeLoudestMoment(context)).toBeNull();
  });
});

describe('observeHighestPitch', () => {
  it('points to the highest second', () => {
    const context = createTextContext('', {
      pitchSeries: createSeries((timeSec) => (timeSec === 5 ? 6 : 0)),
    });
    expect(observeHighestPitch(context)).toMatchObject({ momentSec: 5 });
  });
});

describe('observeUnevenPauses', () => {
  it('names the half that holds the pauses', () => {
    const context = createTextContext(SPEECH, { pauses: createPauses(35, 40, 45, 50) });
    expect(observeUnevenPauses(context)?.statements[0]).toContain(
      'four times in the second half, and not once in the first',
    );
  });

  it('ignores evenly spread pauses', () => {
    const context = createTextContext(SPEECH);
    expect(observeUnevenPauses(context)).toBeNull();
  });
});

describe('observeSpeakingTime', () => {
  it('gives the time without pauses', () => {
    const context = createTextContext(SPEECH);
    expect(observeSpeakingTime(context)?.statements[0]).toContain('about 54 seconds');
  });
});
