import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../theme/metrics';
import AppText from './AppText';

interface Props {
  title: string;
  detail: string;
  leading?: ReactNode;
  /** Badges and buttons at the far end. */
  children?: ReactNode;
}

/** With large text, what stands at the far end moves below before it squeezes the title further. */
const LEAST_TEXT_WIDTH = 96;

/** A title over a muted line: the top of every card. */
export default function Headline({ title, detail, leading, children }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.headline}>
      {leading}
      <View style={[layout.grow, layout.shrink, { flexBasis: LEAST_TEXT_WIDTH * fontScale }]}>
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
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  // A line that is not known yet keeps its room, so that the list does not jump.
  detail: { minHeight: 18, marginTop: 1 },
});
