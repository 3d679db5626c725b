import { StyleSheet } from 'react-native';
import { tint, type Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';

export default function Badge({ text, tone = 'muted' }: { text: string; tone?: Tone }) {
  const backgroundColor = tint(useTheme()[tone]);
  return (
    <AppText variant="tag" ink={tone} style={[styles.badge, { backgroundColor }]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 6, overflow: 'hidden' },
});
