import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/metrics';
import { tint, type Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Dot from './Dot';

export default function StatusPill({ text, tone }: { text: string; tone: Tone }) {
  const backgroundColor = tint(useTheme()[tone]);
  return (
    <View style={[layout.row, styles.pill, { backgroundColor }]}>
      <Dot tone={tone} />
      <AppText variant="tag" ink={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { gap: 6, paddingHorizontal: 11, paddingVertical: 6, borderRadius: 20 },
});
