import { UserFacingError } from '@/api/errors';
import type { ErrorReporter } from '@/platform/errors/ErrorReporter';
import { DiskFullError } from '@/platform/files/FileStore';
import { StaleWriteError } from '@/storage/errors';

const EXPECTED_ERROR_TYPES = [UserFacingError, DiskFullError, StaleWriteError];

/**
 * Reports an unexpected error by its type and stack frames. The message is left out, because
 * code that handles a transcript can quote it.
 */
export function reportFailure(reporter: ErrorReporter, operation: string, error: unknown): void {
  if (EXPECTED_ERROR_TYPES.some((errorType) => error instanceof errorType)) return;

  const { name = typeof error, message = '', stack = '' } = Object(error) as Partial<Error>;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  const report = new Error(`operation=${operation} failed`);
  const redactedStack = [`${name}: ${report.message}`, ...frames].join('\n');
  reporter.reportError(Object.assign(report, { name, code: operation, stack: redactedStack }));
}
