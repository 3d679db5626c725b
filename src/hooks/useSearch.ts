import { useDeferredValue, useMemo, useState } from 'react';
import { createSearch } from '../domain/search';

/** The query shows at once, and its matches follow without holding up the next key. */
export function useSearch<Item>(items: readonly Item[], textsOf: (item: Item) => string[]) {
  const [query, setQuery] = useState('');
  const search = useMemo(() => createSearch(items, textsOf), [items, textsOf]);
  const settledQuery = useDeferredValue(query);
  const matches = useMemo(() => search(settledQuery), [search, settledQuery]);
  return { query, setQuery, matches };
}
