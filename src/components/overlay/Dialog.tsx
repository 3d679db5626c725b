import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../theme/metrics';
import AppText from '../AppText';
import Card from '../Card';
import { useLayer } from './overlayContext';
import Scrim from './Scrim';

interface Props {
  title: string;
  message?: string;
  /** Cannot be dismissed: for work that must not be interrupted. */
  locked?: boolean;
  /** They stay in view when the rest scrolls. */
  answers?: ReactNode;
  children?: ReactNode;
}

export default function Dialog({ title, message, locked, answers, children }: Props) {
  const { titleId, close, onDismiss } = useLayer();
  useEffect(() => onDismiss(() => !locked && close()), [onDismiss, locked, close]);
  return (
    <View style={[layout.fill, layout.center, styles.frame]}>
      {/* A tap outside does nothing, so the second half of a double tap cannot answer the question. */}
      <Scrim />
      <Card style={styles.card}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText id={titleId} role="heading" variant="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText ink="muted">{message}</AppText>}
          {children}
        </ScrollView>
        {answers && <View style={[layout.wrap, styles.answers]}>{answers}</View>}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 20 },
  card: { width: '100%', maxWidth: 420, maxHeight: '90%', padding: 0, borderRadius: 18 },
  answers: { paddingHorizontal: 20, paddingBottom: 20 },
  content: { gap: 14, padding: 20 },
});
