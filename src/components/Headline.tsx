import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/metrics';
import AppText from './AppText';

interface Props {
  title: string;
  detail: string;
  leading?: ReactNode;
  /** Badges and buttons at the far end. */
  children?: ReactNode;
}

/** A title over a muted line: the top of every card. */
export default function Headline({ title, detail, leading, children }: Props) {
  return (
    <View style={styles.headline}>
      {leading}
      <View style={layout.fill}>
        <AppText variant="title" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" ink="muted" style={styles.detail}>
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  // A line that is not known yet keeps its room, so that the list does not jump.
  detail: { minHeight: 18, marginTop: 1 },
});
