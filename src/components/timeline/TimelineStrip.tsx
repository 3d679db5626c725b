import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatOffset } from '../../domain/offsets';
import type { DisturbanceKind, Light } from '../../domain/vocabulary';
import { HAZARD_EMBLEMS } from '../../theme/symbols';
import { themedStyles, useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import MomentLane from './MomentLane';
import { percent, toLanes } from './placement';

interface Props {
  totalSec: number;
  /** In time order. */
  disturbances: readonly { atSec: number; kind: DisturbanceKind }[];
  failures: readonly { light: Light; atSec: number; clearAtSec?: number }[];
  withAxis?: boolean;
  /** Further lanes, above the axis. */
  children?: ReactNode;
}

/** Disturbances as icons and failures as bars, along the lesson. */
export default function TimelineStrip({ totalSec, disturbances, failures, withAxis, children }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const label = t('timeline.label', { disturbances: disturbances.length, failures: failures.length });
  return (
    <View accessible role="img" aria-label={label} style={styles.strip}>
      <MomentLane
        totalSec={totalSec}
        moments={disturbances.map(({ atSec, kind }) => ({ atSec, emblem: HAZARD_EMBLEMS[kind] }))}
      />
      {toLanes(failures).map((lane, laneIndex) => (
        <View key={laneIndex} style={styles.lane}>
          <View style={styles.line} />
          {lane.map(({ light, atSec, clearAtSec = totalSec }, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                {
                  left: percent(atSec, totalSec),
                  width: percent(Math.min(clearAtSec, totalSec) - atSec, totalSec),
                  backgroundColor: HAZARD_EMBLEMS[light].tone === 'error' ? theme.error : theme.yellowLamp,
                },
              ]}
            />
          ))}
        </View>
      ))}
      {children}
      {withAxis && (
        <View style={styles.axis}>
          {[0, totalSec / 2, totalSec].map((atSec) => (
            <AppText key={atSec} variant="caption" ink="muted">
              {formatOffset(atSec)}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: { gap: 2 },
  lane: { height: 8, justifyContent: 'center' },
  line: { height: 2, borderRadius: 1, backgroundColor: theme.border },
  bar: { position: 'absolute', height: 8, minWidth: 3, borderRadius: 4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 3 },
}));
