import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layout } from '../../theme/metrics';
import type { Emblem } from '../../theme/symbols';
import { themedStyles, useTheme } from '../../theme/useTheme';
import Glyph from '../Glyph';
import { percent, withRoom } from './placement';

interface Props {
  totalSec: number;
  /** In time order. */
  moments: readonly { atSec: number; emblem: Emblem }[];
}

/** The ticks' resolution: moments closer than one part in this many share a tick. */
const TICK_SLOTS = 100;

/** An icon for each moment. When they would crowd, some icons give way and a tick stands for every moment. */
export default function MomentLane({ totalSec, moments }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const icons = withRoom(moments, totalSec);
  const slots = new Set(moments.map(({ atSec }) => Math.floor((atSec / totalSec) * TICK_SLOTS)));
  return (
    <View>
      <View style={styles.lane}>
        <View style={styles.line} />
        {icons.map(({ atSec, emblem }) => (
          <View key={atSec} style={[layout.center, styles.icon, { left: percent(atSec, totalSec) }]}>
            <Glyph name={emblem.glyph} ink={emblem.tone} size={13} />
          </View>
        ))}
      </View>
      {icons.length < moments.length && (
        <Svg width="100%" height={4} viewBox={`0 0 ${TICK_SLOTS} 4`} preserveAspectRatio="none">
          <Path d={[...slots].map((slot) => `M${slot} 0h.5v4h-.5z`).join('')} fill={theme.muted} />
        </Svg>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  lane: { height: 17, justifyContent: 'center' },
  line: { height: 2, borderRadius: 1, backgroundColor: theme.border },
  icon: {
    position: 'absolute',
    width: 15,
    height: 15,
    marginLeft: -7.5,
    borderRadius: 8,
    backgroundColor: theme.surface,
  },
}));
