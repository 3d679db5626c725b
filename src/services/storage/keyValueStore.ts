/** The part of AsyncStorage that the repository uses. No batch is taken to be atomic. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiSet: (entries: [key: string, value: string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}
