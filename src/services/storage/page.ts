import type { KeySpace } from './keySpace';
import { StorageError } from './storageError';
import { parseJson, type RawItem } from './storedRecord';

export function parseItems(text: string): RawItem[] {
  const items = parseJson(text);
  if (!Array.isArray(items)) throw new StorageError('unreadable');
  return items as RawItem[];
}

/** One stored array of records. */
export class Page {
  /** The ids that it may hold, known once it has been read. */
  ids?: Set<string | undefined>;
  /** Counts the writes, so that a load can tell when what it read is out of date. */
  revision = 0;
  /** iOS serves the value of a failed write from its cache, so what is really stored is kept here. */
  private textBeforeFailure?: string;

  constructor(
    private readonly space: KeySpace,
    readonly key: string,
  ) {}

  async readText() {
    return this.textBeforeFailure ?? (await this.space.read(this.key)) ?? '[]';
  }

  async read() {
    const text = await this.readText();
    const items = parseItems(text);
    this.ids = new Set(items.map((item) => item?.id));
    return { text, items };
  }

  async replace(oldText: string, newText: string) {
    this.textBeforeFailure = oldText;
    await this.space.write(this.key, newText);
    this.textBeforeFailure = undefined;
    this.revision += 1;
  }
}
