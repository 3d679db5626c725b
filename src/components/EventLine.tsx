import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatOffset } from '../domain/offsets';
import { layout, TOUCH_TARGET } from '../theme/metrics';
import type { Emblem } from '../theme/symbols';
import AppText from './AppText';
import Glyph from './Glyph';

interface Props {
  /** Left out where buttons need the room. */
  atSec?: number;
  emblem: Emblem;
  text: string;
  numberOfLines?: number;
  children?: ReactNode;
}

/** One moment of a lesson, in the console's list or a session's log. */
export default function EventLine({ atSec, emblem, text, numberOfLines, children }: Props) {
  return (
    <View style={[layout.row, styles.line]}>
      {atSec !== undefined && (
        <AppText variant="detail" ink="muted">
          {formatOffset(atSec)}
        </AppText>
      )}
      <View style={styles.glyph}>
        <Glyph name={emblem.glyph} ink={emblem.tone} size={15} />
      </View>
      <AppText variant="row" numberOfLines={numberOfLines} style={layout.fill}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET },
  glyph: { width: 22, alignItems: 'center' },
});
