import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useLessonNotices } from '../../hooks/useLessonNotices';
import { tint } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';

// A fade is no motion, and without it a reduced-motion setting would lose the cue.
const fadeTo = (opacity: number, duration: number) =>
  withTiming(opacity, { duration, reduceMotion: ReduceMotion.Never });

/** Lights up its parent twice, to catch the corner of an eye. */
export default function CuePulse({ before, radius }: { before: 'event' | 'end'; radius: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useLessonNotices((notice) => {
    if (notice.type !== 'cue' || notice.before !== before) return;
    opacity.set(
      withSequence(ReduceMotion.Never, fadeTo(1, 250), fadeTo(0.2, 450), fadeTo(1, 250), fadeTo(0, 900)),
    );
  });
  return <Animated.View style={[StyleSheet.absoluteFill, styles.glow, { borderRadius: radius }, fade]} />;
}

const useStyles = themedStyles((theme) => ({
  glow: {
    borderWidth: 3,
    borderColor: theme.accent,
    backgroundColor: tint(theme.accent),
    pointerEvents: 'none',
  },
}));
