import { createStore } from 'zustand';
import type { OnProgress } from '../services/storage/pacing';
import { createQueue } from '../services/storage/queue';
import type { Collection } from '../services/storage/repository';
import { faultOf, type StorageFault } from '../services/storage/storageError';

export interface CollectionState<Item> {
  records: ReadonlyMap<string, Item>;
  loaded: boolean;
  /** Set while some of the stored records could not be read, so `records` may not be all of them. */
  fault: StorageFault | null;
  load: (onProgress?: OnProgress) => Promise<void>;
  save: (record: Item) => Promise<void>;
  /** Saves a change to the latest version of a record, if the record still exists. */
  update: (id: string, change: (record: Item) => Item) => Promise<void>;
  remove: (id: string) => Promise<void>;
  /** Mirrors a change that reaches storage by another way. */
  mirror: (edit: (records: Map<string, Item>) => void) => void;
}

/** Holds one collection in memory. A change shows once it is stored, and rejects if it could not be. */
export function createCollectionStore<Item extends { id: string }>(
  collection: Omit<Collection<Item>, 'saveAll'>,
) {
  // Changes take turns, so that each starts from the result of the one before.
  const inTurn = createQueue();

  return createStore<CollectionState<Item>>((set, get) => {
    function mirror(edit: (records: Map<string, Item>) => void) {
      const records = new Map(get().records);
      edit(records);
      set({ records });
    }

    async function write(record: Item) {
      await collection.save(record);
      mirror((records) => records.set(record.id, record));
    }

    return {
      records: new Map(),
      loaded: false,
      fault: null,
      mirror,
      async load(onProgress) {
        try {
          const stored = await collection.load(onProgress);
          // Merged, since a lesson that has just ended may still be waiting for its write.
          const records = new Map(get().records);
          for (const record of stored.records) records.set(record.id, record);
          set({ records, loaded: true, fault: stored.unreadable > 0 ? 'unreadable' : null });
        } catch (error) {
          set({ loaded: true, fault: faultOf(error) });
        }
      },
      save: (record) => inTurn(() => write(record)),
      update: (id, change) =>
        inTurn(async () => {
          const record = get().records.get(id);
          if (record) await write(change(record));
        }),
      remove: (id) =>
        inTurn(async () => {
          await collection.remove(id);
          mirror((records) => records.delete(id));
        }),
    };
  });
}
