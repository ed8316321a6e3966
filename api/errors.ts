const GENERIC_MESSAGE = 'Something went wrong. Please try again.';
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
    super('offline', 'Needs a connection.');
  }
}

/** A response with a status outside 200..299. */
export class ApiError extends UserFacingError {
  constructor(
    readonly status: number,
    code = 'unexpected_response',
    message = GENERIC_MESSAGE,
  ) {
    super(code, message);
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : GENERIC_MESSAGE;
}

/** True when repeating the request cannot succeed. A 401 can, after the user signs in again. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}
