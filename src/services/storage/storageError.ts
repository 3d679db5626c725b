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
