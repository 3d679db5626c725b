import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/useTheme';

/** Dims what lies behind. It is hidden from screen readers, who have a Close or Cancel button. */
export default function Scrim({ onPress }: { onPress?: () => void }) {
  const backgroundColor = useTheme().scrim;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}
