import { jest } from '@jest/globals';

import { flushWork } from './testApp';

/** Leaves real what `flushWork` and the in-memory API depend on. */
export function installFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
}

export async function advanceTime(durationMs: number): Promise<void> {
  await flushWork();
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushWork();
}
