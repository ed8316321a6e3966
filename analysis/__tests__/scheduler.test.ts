import { Scheduler } from '@/analysis/scheduler';

describe('Scheduler', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('does not yield within a time slice', () => {
    void new Scheduler().yieldIfDue();
    expect(jest.getTimerCount()).toBe(0);
  });

  it.each([
    ['the time slice is used up', 25],
    ['the clock is set back', -60_000],
  ])('yields to a timer when %s', (_name, clockChangeMs) => {
    const scheduler = new Scheduler();
    jest.setSystemTime(Date.now() + clockChangeMs);
    void scheduler.yieldIfDue();
    expect(jest.getTimerCount()).toBe(1);
  });

  it('covers a range with consecutive chunks', async () => {
    const processChunk = jest.fn();
    await new Scheduler().runInChunks(5, 3, processChunk);
    expect(processChunk.mock.calls).toEqual([
      [0, 3],
      [3, 5],
    ]);
  });
});
