import type { KeyValueStore } from '../../src/services/storage/keyValueStore';
import { byteLength, MAX_STORE_BYTES } from '../../src/services/storage/storeFormat';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export interface Access {
  kind: 'read' | 'write';
  /** Absent when the keys are listed. */
  key?: string;
}

/**
 * A key-value store with Android's limits and error texts, and batches that are not atomic, as on iOS.
 * Each key of a batch is one write, and so is a removal.
 */
export class MemoryStore implements KeyValueStore {
  /** The cap on the whole store. A write that makes it no larger always fits. */
  capacityBytes = MAX_STORE_BYTES;
  /** Every access for which this is true fails. */
  failWhen?: (access: Access) => boolean;
  usedBytes = 0;
  readonly counts = { read: 0, write: 0, bytesRead: 0, bytesWritten: 0 };
  private readonly values = new Map<string, { value: string; bytes: number }>();

  constructor(entries: Record<string, string> = {}) {
    for (const [key, value] of Object.entries(entries)) this.put(key, value);
  }

  /** All that is stored, in the form that the constructor takes. */
  snapshot(): Record<string, string> {
    return Object.fromEntries([...this.values].map(([key, { value }]) => [key, value]));
  }

  /** Fails one read or write, after `skip` more of its kind have worked. */
  failOnce(kind: Access['kind'], skip = 0) {
    const failing = this.counts[kind] + skip + 1;
    this.failWhen = (access) => access.kind === kind && this.counts[kind] === failing;
  }

  /** Lets so many more reads or writes through and then nothing at all, as if the app were killed. */
  stopAfter(kind: Access['kind'], count: number) {
    const last = this.counts[kind] + count;
    this.failWhen = () => this.counts[kind] > last;
  }

  /** Leaves no room for one more byte. */
  fill() {
    this.capacityBytes = this.usedBytes;
  }

  /** Ends every failure, and makes room again. */
  recover() {
    this.failWhen = undefined;
    this.capacityBytes = MAX_STORE_BYTES;
  }

  async getAllKeys() {
    await this.access({ kind: 'read' });
    return [...this.values.keys()].sort();
  }

  async getItem(key: string) {
    await this.access({ kind: 'read', key });
    const { value = null, bytes = 0 } = this.values.get(key) ?? {};
    if (bytes > CURSOR_WINDOW_BYTES) throw new Error('Row too big to fit into CursorWindow');
    this.counts.bytesRead += bytes;
    return value;
  }

  async multiSet(entries: [string, string][]) {
    if (entries.length === 0) throw new Error('[AsyncStorage] Expected array of key-value pairs');
    for (const [key, value] of entries) {
      await this.access({ kind: 'write', key });
      this.counts.bytesWritten += this.put(key, value);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      await this.access({ kind: 'write', key });
      this.usedBytes -= this.values.get(key)?.bytes ?? 0;
      this.values.delete(key);
    }
  }

  private access(access: Access) {
    this.counts[access.kind] += 1;
    return this.failWhen?.(access)
      ? Promise.reject(new Error('disk I/O error (code 10 SQLITE_IOERR)'))
      : Promise.resolve();
  }

  private put(key: string, value: string) {
    const bytes = key.length + byteLength(value);
    const growth = bytes - (this.values.get(key)?.bytes ?? 0);
    if (growth > 0 && this.usedBytes + growth > this.capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.usedBytes += growth;
    this.values.set(key, { value, bytes });
    return bytes;
  }
}
