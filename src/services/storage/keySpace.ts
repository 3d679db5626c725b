import type { KeyValueStore } from './keyValueStore';
import { FORMAT, KEYS, pageKey } from './storeFormat';
import { createQueue } from './queue';
import { StorageError, writeFault } from './storageError';

const PAGE_NUMBER = /:(\d+)$/;

function unreadable(cause: unknown): never {
  throw new StorageError('unreadable', cause);
}

/** The app's keys in a store: which exist, one queue for all writes, and failures named by their cause. */
export class KeySpace {
  private readonly keys = new Set<string>();
  private readonly laterPages = new Map<string, Set<number>>();
  private readonly withdrawn = new Set<string>();
  private readonly inTurn = createQueue();

  private constructor(private readonly store: KeyValueStore) {}

  static async open(store: KeyValueStore): Promise<KeySpace> {
    const space = new KeySpace(store);
    for (const key of await store.getAllKeys().catch(unreadable)) space.remember(key);
    const format = await space.read(KEYS.format);
    if (format !== null && Number(format) !== FORMAT) throw new StorageError('newerFormat');
    return space;
  }

  has(key: string) {
    return this.keys.has(key);
  }

  startingWith(prefix: string) {
    return [...this.keys].filter((key) => key.startsWith(prefix));
  }

  /** The base key, whether or not it exists, and then its later pages in order. */
  pagesOf(base: string): string[] {
    const numbers = [...(this.laterPages.get(base) ?? [])].sort((a, b) => a - b);
    return [base, ...numbers.map((page) => pageKey(base, page)).filter((key) => this.has(key))];
  }

  /** A page's key after all the others, which is given out only once. */
  claimNextPage(base: string) {
    const page = Math.max(1, ...(this.laterPages.get(base) ?? [])) + 1;
    this.rememberPage(base, page);
    return pageKey(base, page);
  }

  /** Null only for a key that does not exist. */
  async read(key: string): Promise<string | null> {
    const existed = this.has(key);
    const value = await this.store.getItem(key).catch(unreadable);
    // After one failed read, iOS answers null for a value that is still on disk.
    if (value === null && existed && this.has(key)) throw new StorageError('unreadable');
    if (value !== null && !existed) this.remember(key);
    return value;
  }

  write(key: string, value: string) {
    return this.writeAll([[key, value]]);
  }

  async writeAll(entries: [string, string][]) {
    if (entries.length === 0) return;
    await this.change(async () => {
      await this.store.multiSet(entries);
      for (const [key] of entries) this.remember(key);
    });
  }

  remove(keys: readonly string[]) {
    return this.change(() => this.drop(keys));
  }

  /** Removes keys that the next launch must not act on. Until that has worked, nothing else is written. */
  withdraw(keys: readonly string[]) {
    for (const key of keys) this.withdrawn.add(key);
    return this.remove([]);
  }

  private change(task: () => Promise<void>) {
    return this.inTurn(async () => {
      try {
        await this.drop([...this.withdrawn]);
        await task();
      } catch (cause) {
        throw writeFault(cause);
      }
    });
  }

  private async drop(keys: readonly string[]) {
    if (keys.length > 0) await this.store.multiRemove(keys);
    for (const key of keys) {
      this.keys.delete(key);
      this.withdrawn.delete(key);
    }
  }

  private remember(key: string) {
    this.keys.add(key);
    const match = PAGE_NUMBER.exec(key);
    if (match && Number(match[1]) > 1) this.rememberPage(key.slice(0, match.index), Number(match[1]));
  }

  private rememberPage(base: string, page: number) {
    this.laterPages.set(base, (this.laterPages.get(base) ?? new Set<number>()).add(page));
  }
}
