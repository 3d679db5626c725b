/** Drops case, accents and apostrophes, which people type differently or not at all. */
const fold = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘ʼ`´]/g, '')
    .replaceAll('ß', 'ss');

/**
 * Returns a search over the items: every word of the query must occur in one of an item's texts.
 * The texts are folded on the first search, and each distinct one only once.
 */
export function createSearch<Item>(items: readonly Item[], textsOf: (item: Item) => string[]) {
  let haystacks: string[] | undefined;

  function foldAll() {
    const folded = new Map<string, string>();
    const foldOnce = (text: string) => folded.get(text) ?? folded.set(text, fold(text)).get(text);
    return items.map((item) => textsOf(item).map(foldOnce).join(' '));
  }

  return (query: string): readonly Item[] => {
    const words = fold(query).match(/\S+/g);
    if (!words) return items;
    const texts = (haystacks ??= foldAll());
    return items.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}
