import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import { percent } from '../../components/timeline/placement';
import PlanStrip from '../../components/timeline/PlanStrip';
import { formatOffset } from '../../domain/offsets';
import { durationSec } from '../../domain/plan';
import { eventText } from '../../i18n/phrases';
import { layout, TOUCH_TARGET } from '../../theme/metrics';
import { eventEmblem } from '../../theme/symbols';
import { themedStyles } from '../../theme/useTheme';
import CuePulse from './CuePulse';
import { useDeskShape } from './useDeskShape';
import { useDispatch, useLesson } from './useLesson';

export default function NextEventCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { isCramped } = useDeskShape();
  const next = useLesson(({ upcoming }) => upcoming[0]);
  const plan = useLesson(({ session }) => session.planSnapshot);
  return (
    <Card role="group" aria-label={t('console.nextEvent')} style={styles.card}>
      {next ? (
        <View style={[layout.row, styles.next]}>
          {!isCramped && <Disc {...eventEmblem(next.event)} size={36} />}
          <View accessible style={layout.fill}>
            <TimeUntil atSec={next.atSec} />
            <AppText variant="control" numberOfLines={2}>
              {eventText(t, next.event, 'short')}
            </AppText>
          </View>
          {next.event.type !== 'failure_off' && (
            <Button
              label={t('console.skip')}
              onPress={() => dispatch({ type: 'skip', eventKey: next.key })}
              style={styles.skip}
            />
          )}
        </View>
      ) : (
        <View style={[layout.middle, styles.next]}>
          <AppText variant="detail" ink="muted">
            {t('console.noMoreEvents')}
          </AppText>
        </View>
      )}
      <View style={styles.strip}>
        <PlanStrip plan={plan} />
        <Playhead totalSec={durationSec(plan)} />
      </View>
      <CuePulse before="event" radius={11} />
    </Card>
  );
}

// These two are components of their own so that a tick redraws them and not the card.

function TimeUntil({ atSec }: { atSec: number }) {
  const { t } = useTranslation();
  const inSec = useLesson(({ shownSec }) => Math.max(0, atSec - shownSec));
  return (
    <AppText variant="tag" ink="muted">
      {t('console.in', { time: formatOffset(inSec) })}
    </AppText>
  );
}

function Playhead({ totalSec }: { totalSec: number }) {
  const left = useLesson(({ shownSec }) => percent(Math.min(shownSec, totalSec), totalSec));
  return <View style={[useStyles().playhead, { left }]} />;
}

const useStyles = themedStyles((theme) => ({
  card: { gap: 4, padding: 8 },
  next: { minHeight: TOUCH_TARGET },
  skip: { minHeight: TOUCH_TARGET, paddingHorizontal: 9 },
  strip: { marginHorizontal: 4, marginBottom: 2 },
  playhead: {
    position: 'absolute',
    top: -2,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    backgroundColor: theme.accent,
  },
}));
