export const FORMAT = 1;

export const KEYS = {
  format: 'simregia:format',
  settings: 'simregia:settings',
  candidates: 'simregia:candidates',
  plans: 'simregia:plans',
  simulators: 'simregia:simulators',
  sessions: 'simregia:sessions',
  log: (sessionId: string) => `simregia:log:${sessionId}`,
  live: 'simregia:live',
  removing: 'simregia:removing',
  restoring: 'simregia:restoring',
};

/** A page takes no new record once it has passed this size. */
export const PAGE_BYTES = 256_000;
/** Well below the 2 MB past which Android saves a value and cannot read it back. */
export const MAX_VALUE_BYTES = 512_000;
/** So that any record fits on any page that still takes new ones. */
export const MAX_RECORD_BYTES = 250_000;
/** The cap that the Android build sets on the whole store. */
export const MAX_STORE_BYTES = 1024 * 1024 * 1024;

export const pageKey = (base: string, page: number) => (page === 1 ? base : `${base}:${page}`);

const encoder = new TextEncoder();

export const byteLength = (text: string) => encoder.encode(text).length;

/** UTF-8 takes at most three bytes for a UTF-16 unit, so most texts need no measuring. */
export const fitsIn = (bytes: number, text: string) => text.length * 3 <= bytes || byteLength(text) <= bytes;

/** Deals records out to pages, beginning on one that already holds `firstPageText`. */
export function* paginate<T>(records: readonly T[], firstPageText = '[]'): Generator<T[]> {
  let page: T[] = [];
  let bytes = byteLength(firstPageText);
  for (const record of records) {
    if (bytes > PAGE_BYTES) {
      yield page;
      page = [];
      bytes = 0;
    }
    page.push(record);
    bytes += byteLength(JSON.stringify(record)) + ','.length;
  }
  yield page;
}
