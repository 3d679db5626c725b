import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import EventLine from '../../components/EventLine';
import Tappable from '../../components/Tappable';
import { formatOffset } from '../../domain/offsets';
import { eventText, facts } from '../../i18n/phrases';
import { layout, TOUCH_TARGET } from '../../theme/metrics';
import { eventEmblem } from '../../theme/symbols';
import type { ListedEvent } from './listedEvents';
import { isLinked, isRunning, useDispatch, useLesson } from './useLesson';

interface Props {
  row: ListedEvent;
  /** Shows Skip and Fire now. */
  isRevealed: boolean;
  onReveal: (key?: string) => void;
}

const STATUS_TONES = {
  fired: 'muted',
  manual: 'muted',
  skipped: 'muted',
  missed: 'error',
  next: 'accent',
} as const;

function EventListRow({ row: { key, atSec, event, status, eventKey }, isRevealed, onReveal }: Props) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasLink = useLesson(isLinked);
  const canFire = useLesson(event.type === 'disturbance' ? isRunning : isLinked);
  const statusText = status && t(`eventStatus.${status}`);
  const isMissed = status === 'missed';

  const line = (
    <EventLine
      atSec={isRevealed ? undefined : atSec}
      emblem={eventEmblem(event)}
      text={eventText(t, event, 'short')}
      numberOfLines={2}
    >
      {status && statusText && !isRevealed && <Badge text={statusText} tone={STATUS_TONES[status]} />}
    </EventLine>
  );
  if (eventKey === undefined) return <View accessible>{line}</View>;

  const action = (type: 'skip' | 'fireNow', enabled: boolean) => (
    <Button
      label={t(`console.${type}`)}
      disabled={!enabled}
      onPress={() => dispatch({ type, eventKey })}
      style={styles.action}
    />
  );
  return (
    <View style={layout.row}>
      {isMissed ? (
        <View accessible style={layout.fill}>
          {line}
        </View>
      ) : (
        <Tappable
          label={facts(formatOffset(atSec), eventText(t, event), statusText)}
          aria-expanded={isRevealed}
          onPress={() => onReveal(isRevealed ? undefined : key)}
          style={layout.fill}
        >
          {line}
        </Tappable>
      )}
      {isRevealed && action('skip', hasLink)}
      {(isRevealed || isMissed) && action('fireNow', canFire)}
    </View>
  );
}

/** The rows are listed afresh for each log entry, and nearly all come out the same. */
const looksTheSame = (a: Props, b: Props) =>
  a.isRevealed === b.isRevealed &&
  a.row.atSec === b.row.atSec &&
  a.row.status === b.row.status &&
  a.row.eventKey === b.row.eventKey;

export default memo(EventListRow, looksTheSame);

const styles = StyleSheet.create({ action: { minHeight: TOUCH_TARGET, paddingHorizontal: 9 } });
