import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { LIMITS } from '../domain/limits';
import { layout } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import AppText from './AppText';
import { keyboardKeys } from './keyboardKeys';

interface Props {
  value: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

const { min, max } = LIMITS.intensity;
const STOPS = Array.from({ length: max - min + 1 }, (_, index) => min + index);

export default function IntensitySlider({ value, onChange, disabled = false }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(1);

  const choose = (stop: number) => !disabled && onChange(Math.min(max, Math.max(min, stop)));
  const chooseAt = ({ x }: { x: number }) => choose(min + Math.floor((x / width) * STOPS.length));
  const raise = () => choose(value + 1);
  const lower = () => choose(value - 1);
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(chooseAt),
    Gesture.Tap().runOnJS(true).maxDuration(5000).maxDistance(12).onStart(chooseAt),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={disabled ? -1 : 0}
        aria-label={t('event.intensity')}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        aria-disabled={disabled}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) => (event.nativeEvent.actionName === 'increment' ? raise() : lower())}
        {...keyboardKeys({ ArrowRight: raise, ArrowUp: raise, ArrowLeft: lower, ArrowDown: lower })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.slider, disabled && layout.disabled]}
      >
        <View style={styles.track} />
        {STOPS.map((stop) => (
          <View key={stop} style={[layout.fill, layout.center]}>
            <View style={[layout.center, styles.stop, stop === value && styles.thumb]}>
              <AppText
                variant={stop === value ? 'action' : 'tag'}
                ink={stop === value ? 'onFill' : 'muted'}
                allowFontScaling={false}
              >
                {stop}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((theme) => ({
  slider: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', minWidth: 220, height: 48 },
  track: { position: 'absolute', left: '10%', right: '10%', height: 2, backgroundColor: theme.border },
  stop: {
    width: 26,
    height: 26,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.inset,
  },
  thumb: { width: 36, height: 36, borderColor: theme.fill, backgroundColor: theme.fill },
}));
