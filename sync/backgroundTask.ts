import { Mutex } from 'async-mutex';

import type { AccountContext } from './accountContext';
import { reportFailure } from './reportFailure';

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

/**
 * Runs `work` on demand, never concurrently, until sign-out. `work` may resolve to a delay in
 * milliseconds after which it runs again. When it rejects, it is retried with backoff.
 */
export class BackgroundTask {
  private readonly mutex = new Mutex();
  private queuedRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly context: Pick<AccountContext, 'services' | 'signal'>,
    private readonly operation: string,
    private readonly work: () => Promise<number | void>,
  ) {}

  /** Resolves after a run that started after this call. Never rejects. */
  requestRun(): Promise<void> {
    this.queuedRun ??= this.mutex.runExclusive(() => this.runWork());
    return this.queuedRun;
  }

  resetBackoff(): void {
    this.failureCount = 0;
  }

  private async runWork(): Promise<void> {
    this.queuedRun = null;
    this.cancelTimer();
    if (this.context.signal.aborted) return;
    try {
      const delayMs = await this.work();
      this.resetBackoff();
      if (typeof delayMs === 'number') this.scheduleRun(delayMs);
    } catch (error) {
      // One report for a series of failures.
      if (this.failureCount === 0) {
        reportFailure(this.context.services.errorReporter, this.operation, error);
      }
      const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** this.failureCount);
      this.failureCount += 1;
      // Jitter keeps phones from returning together after an outage.
      this.scheduleRun(backoffMs * (0.5 + Math.random() / 2));
    }
  }

  private scheduleRun(delayMs: number): void {
    if (this.context.signal.aborted) return;
    this.timer = setTimeout(() => void this.requestRun(), delayMs);
    this.context.signal.addEventListener('abort', this.cancelTimer);
  }

  private readonly cancelTimer = (): void => {
    clearTimeout(this.timer);
    this.context.signal.removeEventListener('abort', this.cancelTimer);
  };
}
