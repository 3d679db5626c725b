import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';

export default function DeskLabel({ text }: { text: string }) {
  return (
    <AppText role="heading" aria-level={2} variant="tag" ink="muted" numberOfLines={1} style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 0, marginTop: 10, textTransform: 'uppercase' } });
