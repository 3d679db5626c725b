import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { layout, TOUCH_TARGET } from '../../theme/metrics';
import DeskLabel from './DeskLabel';
import EventListRow from './EventListRow';
import { listedEvents, type ListedEvent } from './listedEvents';
import { isLinked, useLesson } from './useLesson';

const rowLayout = (_: unknown, index: number) => ({
  index,
  length: TOUCH_TARGET,
  offset: index * TOUCH_TARGET,
});

export default function EventList({ withTitle }: { withTitle: boolean }) {
  const { t } = useTranslation();
  const title = useLesson(({ session }) => session.planSnapshot.title);
  const hasLink = useLesson(isLinked);
  const events = useLesson(useShallow(({ log, missed, upcoming }) => ({ log, missed, upcoming })));
  const rows = useMemo(() => listedEvents(events), [events]);
  const [revealedKey, setRevealedKey] = useState<string>();
  const [height, setHeight] = useState(0);
  const list = useRef<FlatList<ListedEvent>>(null);

  // Follows the lesson: the latest events above the middle, the next ones below.
  const pastCount = rows.length - events.upcoming.length;
  useEffect(() => {
    const firstRow = Math.max(0, pastCount - Math.max(1, Math.floor(height / TOUCH_TARGET / 2)));
    list.current?.scrollToOffset({ offset: firstRow * TOUCH_TARGET, animated: false });
  }, [pastCount, height]);

  return (
    <Card
      role="group"
      aria-label={t('console.events')}
      aria-disabled={!hasLink}
      style={[styles.card, !hasLink && layout.disabled]}
    >
      {withTitle && <DeskLabel text={title} />}
      <FlatList
        ref={list}
        tabIndex={0}
        data={rows}
        getItemLayout={rowLayout}
        renderItem={({ item }) => (
          <EventListRow row={item} isRevealed={item.key === revealedKey} onReveal={setRevealedKey} />
        )}
        ListEmptyComponent={
          <AppText variant="detail" ink="muted" centered style={styles.empty}>
            {t('console.noEvents')}
          </AppText>
        }
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        initialNumToRender={6}
        windowSize={3}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingHorizontal: 12, paddingVertical: 0, overflow: 'hidden' },
  empty: { padding: 12 },
});
