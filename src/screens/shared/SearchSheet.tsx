import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NoMatches from '../../components/NoMatches';
import Sheet from '../../components/overlay/Sheet';
import SearchBox from '../../components/SearchBox';
import ShowMore from '../../components/ShowMore';
import type { useSearch } from '../../hooks/useSearch';
import { layout } from '../../theme/metrics';

interface Props<Item> {
  title: string;
  searchLabel: string;
  search: ReturnType<typeof useSearch<Item>>;
  children: (item: Item) => ReactElement;
}

/** A sheet for choosing one record among thousands. */
export default function SearchSheet<Item>({ title, searchLabel, search, children }: Props<Item>) {
  return (
    <Sheet title={title}>
      <SearchBox label={searchLabel} query={search.query} onChange={search.setQuery} />
      <View style={[layout.stack, styles.results]}>
        {search.matches.length === 0 && <NoMatches />}
        <ShowMore items={search.matches} step={15}>
          {children}
        </ShowMore>
      </View>
    </Sheet>
  );
}

// Keeps the sheet from shrinking under the thumb as the matches thin out.
const styles = StyleSheet.create({ results: { minHeight: 320 } });
