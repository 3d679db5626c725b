import * as v from 'valibot';
import type { Pacer } from './pacing';
import type { Loaded } from './repository';
import { isNewer, type RawItem, type StoredRecord } from './storedRecord';

/** Each item's id, and its record if it is valid. Undefined for a page that could not be read. */
export type CheckedPage<T> = { id: unknown; record?: T }[] | undefined;

export async function checkItems<T>(schema: v.GenericSchema<unknown, T>, items: RawItem[], pacer: Pacer) {
  const checked: CheckedPage<T> = [];
  for (const item of items) {
    if (pacer.isDue) await pacer.giveWay();
    const result = v.safeParse(schema, item, { abortEarly: true });
    checked.push({ id: item?.id ?? Symbol(), record: result.success ? result.output : undefined });
  }
  return checked;
}

/**
 * Of two copies the later one wins, unless it was edited earlier, as when it was restored while the other
 * could not be read. A damaged record no longer counts as unreadable once it has a valid copy.
 */
export function joinPages<T extends StoredRecord>(pages: readonly CheckedPage<T>[]): Loaded<T> {
  const byId = new Map<unknown, T | undefined>();
  for (const page of pages) {
    for (const { id, record } of page ?? [{ id: Symbol() }]) {
      const earlier = byId.get(id);
      if (!earlier || (record && !isNewer(earlier, record))) byId.set(id, record);
    }
  }
  const records = [...byId.values()].filter((record) => record !== undefined);
  return { records, unreadable: byId.size - records.length };
}
