import { OFFLINE_MESSAGE } from '@/constants/labels';
import { DiskFullError } from '@/platform/files/FileStore';

export const DISK_FULL_MESSAGE = 'Your phone is out of space. Free some up, then try again.';
const GENERIC_MESSAGE = 'Something went wrong. Please try again.';
/** The code of a response without the API's error body, such as a proxy's error page. */
const UNEXPECTED_RESPONSE_CODE = 'unexpected_response';
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** An error whose `message` is a plain sentence that a screen can show. */
export class UserFacingError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** The phone is offline, or the server did not answer in time. */
export class OfflineError extends UserFacingError {
  constructor() {
    super('offline', OFFLINE_MESSAGE);
  }
}

/** A response with a status outside 200..299. */
export class ApiError extends UserFacingError {
  constructor(
    readonly status: number,
    code = UNEXPECTED_RESPONSE_CODE,
    message = GENERIC_MESSAGE,
  ) {
    super(code, message);
  }
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof DiskFullError) return DISK_FULL_MESSAGE;
  return error instanceof UserFacingError ? error.message : GENERIC_MESSAGE;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/**
 * True when repeating the request cannot succeed. A 401 can, after the user signs in again, and so
 * can a request that a proxy refused before it reached the API.
 */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== UNEXPECTED_RESPONSE_CODE &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}
