import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../components/AppText';
import { formatOffset } from '../../domain/offsets';
import { durationSec } from '../../domain/plan';
import { layout } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import CuePulse from './CuePulse';
import { isRunning, secondsLeft, useLesson } from './useLesson';

export default function CountdownRing({ size }: { size: number }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const leftSec = useLesson(secondsLeft);
  const totalSec = useLesson(({ session }) => durationSec(session.planSnapshot));
  const color = useLesson(isRunning) ? theme.accent : theme.muted;

  const strokeWidth = size * 0.07;
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  const left = formatOffset(leftSec);
  return (
    <View accessible role="timer" style={[layout.center, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.fromTheTop}>
        <Circle {...ring} stroke={theme.border} />
        <Circle
          {...ring}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={circumference}
          strokeDashoffset={circumference * (1 - leftSec / totalSec)}
        />
      </Svg>
      <AppText variant="figure" allowFontScaling={false} style={{ fontSize: (size * 1.25) / left.length }}>
        {left}
      </AppText>
      <AppText variant="caption" ink="muted" allowFontScaling={false}>
        {t('console.leftOf', { total: formatOffset(totalSec) })}
      </AppText>
      <CuePulse before="end" radius={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] } });
