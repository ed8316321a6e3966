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
    const context = createTextContext(SPEECH, {
      energySeries: createSeries((timeSec) => (timeSec === 55 ? 8 : 0)),
    });
    expect(observeLoudestMoment(context)).toMatchObject({ momentSec: 55 });
  });

  it('ignores a level that never peaks', () => {
    const context = createTextContext(SPEECH);
    expect(observeLoudestMoment(context)).toBeNull();
  });
});

describe('observeHighestPitch', () => {
  it('points to the highest second', () => {
    const context = createTextContext(SPEECH, {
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
