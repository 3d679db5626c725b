export type StorageFault = 'full' | 'unreadable' | 'newerFormat' | 'failed';

export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    cause?: unknown,
  ) {
    super(`Storage fault: ${fault}`, { cause });
  }
}

export const faultOf = (error: unknown): StorageFault =>
  error instanceof StorageError ? error.fault : 'failed';

/** For a `catch` whose caller carries on past a storage fault. Any other error is a bug, and is thrown on. */
export function asFault(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  throw error;
}

/**
 * AsyncStorage gives no code, only the platform's text, and for a batch an array of errors. In order:
 * Android's SQLite, iOS's Cocoa and POSIX errors, and the browsers' localStorage.
 */
const OUT_OF_SPACE = /SQLITE_FULL|disk is full|Code=640\b|No space left|Quota_?(Exceeded|Reached)/i;

export const writeFault = (cause: unknown) =>
  new StorageError(OUT_OF_SPACE.test(String(cause)) ? 'full' : 'failed', cause);
