/** Stored data is missing, altered or unreadable. The message never includes the data. */
export class CorruptDataError extends Error {
  override name = 'CorruptDataError';

  constructor(location: string) {
    super(`Stored data at location=${location} is missing or corrupt`);
  }
}

/** A write came after sign-out, or targeted a take that has been deleted. */
export class StaleWriteError extends Error {
  override name = 'StaleWriteError';
}
