import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

export default function Dot({ tone }: { tone: Tone }) {
  return <View style={[styles.dot, { backgroundColor: useTheme()[tone] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
