import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GlyphName } from '../theme/symbols';
import type { Tone } from '../theme/themes';
import AppText from './AppText';
import Card from './Card';
import Disc from './Disc';

interface Props {
  glyph: GlyphName;
  tone?: Tone;
  title: string;
  hint: string;
  /** The next action. */
  children?: ReactNode;
}

export default function EmptyState({ glyph, tone, title, hint, children }: Props) {
  return (
    <Card style={styles.card}>
      <Disc glyph={glyph} tone={tone} size={72} />
      <AppText variant="heading" centered style={styles.wide}>
        {title}
      </AppText>
      <AppText variant="row" ink="muted" centered style={styles.wide}>
        {hint}
      </AppText>
      {children && <View style={[styles.wide, styles.actions]}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    padding: 24,
    borderRadius: 18,
  },
  wide: { alignSelf: 'stretch' },
  actions: { gap: 8, marginTop: 6 },
});
