import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, InteractionManager, Platform, StyleSheet, View } from 'react-native';
import { CARD_GAP, FLOATING_ROOM, GUTTER, layout, LIST_WIDTH } from '../theme/metrics';
import SectionTitle from './SectionTitle';
import { useIsWide } from './useIsWide';

// A browser's lists otherwise wait for an idle callback to add rows, and Chromium may give none while scrolling.
if (Platform.OS === 'web') InteractionManager.setDeadline(10);

interface Props<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  /** Neighbours with the same heading stand under it together. */
  headingOf?: (item: Item) => string;
  header: ReactElement;
  empty: ReactElement | null;
}

interface Row<Item> {
  heading?: string;
  items: Item[];
}

/** Rows are laid out this many items at a time, so a list of thousands opens as fast as a short one. */
const BATCH = 60;

function toRows<Item>(items: Item[], columns: number, headingOf?: (item: Item) => string) {
  const rows: Row<Item>[] = [];
  let lastHeading: string | undefined;
  for (const item of items) {
    const heading = headingOf?.(item);
    const row = rows.at(-1);
    if (heading !== lastHeading) rows.push({ heading, items: [item] });
    else if (row && row.items.length < columns) row.items.push(item);
    else rows.push({ items: [item] });
    lastHeading = heading;
  }
  return rows;
}

export default function CardList<Item>(props: Props<Item>) {
  const { items, renderCard, headingOf, header, empty } = props;
  const columns = useIsWide() ? 2 : 1;
  const [count, setCount] = useState(BATCH);
  const rows = useMemo(
    () => toRows(items.slice(0, count), columns, headingOf),
    [items, count, columns, headingOf],
  );

  return (
    <FlatList
      data={rows}
      // By position, so that a search rewrites the cards on screen and need not build new ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: row }) => (
        <View style={[layout.stack, styles.spaced]}>
          {row.heading !== undefined && <SectionTitle title={row.heading} />}
          <View style={styles.row}>
            {row.items.map((item, column) => (
              <View key={column} style={layout.fill}>
                {renderCard(item)}
              </View>
            ))}
            {row.items.length < columns && <View style={layout.fill} />}
          </View>
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={layout.stack}
      ListEmptyComponent={<View style={styles.spaced}>{empty}</View>}
      onEndReached={() => count < items.length && setCount(count + BATCH)}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: LIST_WIDTH,
    padding: GUTTER,
    paddingBottom: FLOATING_ROOM,
  },
  // Within each row, since the list would not count a gap between them when it works out what is on screen.
  spaced: { paddingTop: CARD_GAP },
  row: { flexDirection: 'row', gap: CARD_GAP },
});
