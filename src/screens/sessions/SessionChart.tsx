import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Glyph from '../../components/Glyph';
import MomentLane from '../../components/timeline/MomentLane';
import { percent } from '../../components/timeline/placement';
import TimelineStrip from '../../components/timeline/TimelineStrip';
import { byTime } from '../../domain/ordering';
import { durationSec } from '../../domain/plan';
import { newCondition } from '../../domain/scenario';
import { sessionTimeline } from '../../domain/sessionTimeline';
import { conditionText } from '../../i18n/phrases';
import { layout } from '../../theme/metrics';
import { CONDITION_GLYPHS, VERDICT_EMBLEMS } from '../../theme/symbols';
import { tint } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import type { DebriefProps } from './debriefProps';

const MARK_GLYPHS = { good: 'check-circle', mistake: 'times-circle' } as const;
/** The shares of the lesson from which a scenario's stretch has room for its icon, and for its word. */
const ROOM = { glyph: 0.06, word: 0.25 };

/** The scenario, the events and the marks along the lesson. */
export default function SessionChart({ session, log }: DebriefProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const totalSec = durationSec(session.planSnapshot);
  const { scenarios, disturbances, failures } = sessionTimeline(session, log);
  const marks = (session.marks ?? [])
    .map(({ atSec, verdict }) => ({
      atSec,
      emblem: { ...VERDICT_EMBLEMS[verdict], glyph: MARK_GLYPHS[verdict] },
    }))
    .sort(byTime);

  return (
    <Card style={styles.card}>
      <View style={styles.scenarios}>
        {scenarios.map(({ fromSec, toSec, scenario }, index) => {
          const condition = newCondition(scenario, scenarios[index - 1]?.scenario);
          const share = (toSec - fromSec) / totalSec;
          const place = { left: percent(fromSec, totalSec), width: percent(toSec - fromSec, totalSec) };
          return (
            <View key={index} style={[layout.center, styles.stretch, place]}>
              {share >= ROOM.glyph && <Glyph name={CONDITION_GLYPHS[condition]} size={11} ink="muted" />}
              {share >= ROOM.word && (
                <AppText
                  variant="caption"
                  ink="muted"
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={layout.shrink}
                >
                  {conditionText(t, condition)}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      <TimelineStrip
        totalSec={totalSec}
        disturbances={disturbances}
        failures={failures.map((failure) => ({
          ...failure,
          clearAtSec: failure.clearAtSec ?? session.elapsedSec,
        }))}
        withAxis
      >
        <MomentLane totalSec={totalSec} moments={marks} />
      </TimelineStrip>
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { gap: 6 },
  scenarios: { height: 22 },
  stretch: {
    position: 'absolute',
    flexDirection: 'row',
    gap: 5,
    height: 22,
    borderRadius: 4,
    borderRightWidth: 2,
    borderColor: theme.surface,
    backgroundColor: tint(theme.muted),
  },
}));
