import * as v from 'valibot';
import type { KeySpace } from './keySpace';
import { fitsIn, MAX_RECORD_BYTES, MAX_VALUE_BYTES, PAGE_BYTES, paginate } from './storeFormat';
import { Pacer, type OnProgress } from './pacing';
import { Page, parseItems } from './page';
import { checkItems, joinPages, type CheckedPage } from './pageCheck';
import { createQueue } from './queue';
import type { Loaded } from './repository';
import { asFault, StorageError } from './storageError';
import type { ItemEdit, RawItem, StoredRecord } from './storedRecord';

/** Records of one kind, spread over pages. Whatever it cannot read, it carries along untouched. */
export class PagedCollection<T extends StoredRecord> {
  private readonly pages: Page[];
  private readonly inTurn = createQueue();

  constructor(
    private readonly space: KeySpace,
    private readonly base: string,
    private readonly schema: v.GenericSchema<unknown, T>,
  ) {
    this.pages = space.pagesOf(base).map((key) => new Page(space, key));
  }

  /** Takes its turn for one page at a time, and reads again any page that is written meanwhile. */
  async load(onProgress?: OnProgress): Promise<Loaded<T>> {
    const pacer = new Pacer();
    const revisions: number[] = [];
    const checked: CheckedPage<T>[] = [];
    const readNext = async () => {
      const index = this.pages.findIndex((page, at) => page.revision !== revisions[at]);
      const page = this.pages[index];
      if (!page) return undefined;
      revisions[index] = page.revision;
      return { index, content: await page.read().catch(asFault) };
    };

    for (let next; (next = await this.inTurn(readNext));) {
      const { index, content } = next;
      checked[index] =
        content instanceof StorageError ? undefined : await checkItems(this.schema, content.items, pacer);
      onProgress?.(checked.length / this.pages.length);
    }
    return joinPages(checked);
  }

  has(id: string) {
    return this.inTurn(async () => (await this.pagesHolding([id])).length > 0);
  }

  /** Those of the ids that are on no page. Rejects if a page that cannot be read might hold one. */
  lacking(ids: readonly string[]) {
    return this.inTurn(async () => {
      const holders = await this.pagesHolding(ids);
      let lacking = ids.filter((id) => !holders.some((page) => page.ids?.has(id)));
      for (const page of this.pages) {
        const text = page.ids || lacking.length === 0 ? '' : await page.readText();
        lacking = lacking.filter((id) => !text.includes(id));
      }
      return lacking;
    });
  }

  /** Writes each record's new copy before it removes any old one. */
  saveAll(records: readonly T[]) {
    return this.inTurn(async () => {
      const unplaced = new Map(records.map((record) => [record.id, this.accept(record)]));
      const holders = await this.pagesHolding([...unplaced.keys()]);
      const outdated = new Map<Page, Set<string | undefined>>();

      for (const page of holders.reverse()) {
        const placed = await this.replaceOn(page, unplaced);
        for (const id of placed) unplaced.delete(id);
        const left = records.filter(({ id }) => page.ids?.has(id) && !placed.has(id));
        if (left.length > 0) outdated.set(page, new Set(left.map(({ id }) => id)));
      }

      let rest: readonly T[] = [...unplaced.values()];
      const last = this.pages.at(-1);
      // Never beside an outdated copy, whose removal would take the new one with it.
      if (rest.length > 0 && last && !outdated.has(last)) rest = await this.appendTo(last, rest);
      while (rest.length > 0) rest = await this.appendTo(await this.addPage(), rest);

      for (const [page, ids] of outdated) {
        await this.edit([page], (item) => (ids.has(item?.id) && this.isReadable(item) ? undefined : item));
      }
    });
  }

  remove(id: string) {
    return this.inTurn(async () => {
      const holders = await this.pagesHolding([id]);
      if (holders.length === 0 && this.pages.some((page) => !page.ids)) throw new StorageError('unreadable');
      await this.edit(holders, (item) => (item?.id === id ? undefined : item));
    });
  }

  /** The items of every page on which an id occurs. Rejects if it might occur on one that cannot be read. */
  search(id: string) {
    return this.inTurn(async () => {
      const pacer = new Pacer();
      const found = new Map<Page, RawItem[]>();
      for (const page of this.pages) {
        await pacer.giveWay();
        const text = await page.readText();
        if (text.includes(id)) found.set(page, parseItems(text));
      }
      return {
        items: [...found.values()].flat(),
        edit: (change: ItemEdit) => this.inTurn(() => this.edit([...found.keys()], change)),
      };
    });
  }

  /** Refuses a record that could not be read back. */
  private accept(record: T): T {
    const result = v.safeParse(this.schema, record);
    if (result.success && fitsIn(MAX_RECORD_BYTES, JSON.stringify(result.output))) return result.output;
    throw new StorageError('failed', result.issues ? v.summarize(result.issues) : 'The record is too large');
  }

  private isReadable(item: RawItem): boolean {
    return v.is(this.schema, item);
  }

  private async pagesHolding(ids: readonly string[]) {
    const pacer = new Pacer();
    for (const page of this.pages.filter((page) => !page.ids)) {
      await pacer.giveWay();
      await page.read().catch(asFault);
    }
    return this.pages.filter((page) => ids.some((id) => page.ids?.has(id)));
  }

  /** Returns the ids that it replaced: none, if the page would grow too large. */
  private async replaceOn(page: Page, records: ReadonlyMap<string | undefined, T>) {
    const { text, items } = await page.read();
    const placed = new Set<string>();
    const edited = JSON.stringify(
      items.map((item) => {
        const record = records.get(item?.id);
        if (!record || !this.isReadable(item)) return item;
        placed.add(record.id);
        return record;
      }),
    );
    if (!fitsIn(MAX_VALUE_BYTES, edited)) placed.clear();
    if (placed.size > 0) await page.replace(text, edited);
    return placed;
  }

  /** Fills the page as far as it goes, if it can be read, and returns the records that are left. */
  private async appendTo(page: Page, records: readonly T[]) {
    const content = await page.read().catch(asFault);
    if (content instanceof StorageError || !fitsIn(PAGE_BYTES, content.text)) return records;
    const [added = []] = paginate(records, content.text);
    await page.replace(content.text, JSON.stringify([...content.items, ...added]));
    for (const { id } of added) page.ids?.add(id);
    return records.slice(added.length);
  }

  private async addPage() {
    const page = new Page(this.space, this.space.claimNextPage(this.base));
    this.pages.push(page);
    // A store that fails every read must end the save here, and not be given pages without end.
    await page.read();
    return page;
  }

  /** Goes from the first page to the last, so that a stop never uncovers an outdated copy. */
  private async edit(pages: readonly Page[], change: ItemEdit) {
    for (const page of pages) {
      const { text, items } = await page.read();
      const edited = items.map(change);
      if (edited.every((item, index) => item === items[index])) continue;
      const kept = edited.filter((item) => item !== undefined);
      await page.replace(text, JSON.stringify(kept));
      page.ids = new Set(kept.map((item) => item?.id));
    }
  }
}
