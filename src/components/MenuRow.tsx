import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/metrics';
import type { GlyphName } from '../theme/symbols';
import AppText from './AppText';
import Disc from './Disc';
import Tappable, { type TappableProps } from './Tappable';

export interface MenuRowProps extends Omit<TappableProps, 'style'> {
  glyph: GlyphName;
  detail?: string;
  danger?: boolean;
}

/** One line of a menu. Children stand at its far end. */
export default function MenuRow({ glyph, detail, danger, children, ...rest }: MenuRowProps) {
  return (
    <Tappable accessibilityHint={detail} style={styles.row} {...rest}>
      <Disc glyph={glyph} size={38} tone={danger ? 'error' : 'accent'} />
      <View style={layout.fill}>
        <AppText ink={danger ? 'error' : 'text'} style={styles.label}>
          {rest.label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" ink="muted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48 },
  label: { fontWeight: '600' },
});
