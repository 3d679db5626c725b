import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { isMaterial, MATERIAL_GLYPHS } from '../theme/materialGlyphs';
import type { GlyphName } from '../theme/symbols';
import { halo, type Ink } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

interface Props {
  name: GlyphName;
  size?: number;
  ink?: Ink;
}

const BARS = [1, 2, 3, 4];
/** Material's symbols have a margin that FontAwesome's lack. */
const MATERIAL_SCALE = 1.2;

/** An icon. It is decoration: the text beside it, or its control's label, carries the meaning. */
export default memo(function Glyph({ name, size = 16, ink = 'text' }: Props) {
  const color = useTheme()[ink];
  if (typeof name === 'number') {
    return (
      <View style={styles.bars}>
        {BARS.map((bar) => (
          <View
            key={bar}
            style={[
              styles.bar,
              { height: (size * bar) / 4, backgroundColor: bar <= name ? color : halo(color) },
            ]}
          />
        ))}
      </View>
    );
  }
  if (!isMaterial(name)) return <FontAwesome5 aria-hidden solid name={name} size={size} color={color} />;
  const { width, height, body } = MATERIAL_GLYPHS[name];
  const side = size * MATERIAL_SCALE;
  return (
    <SvgXml
      aria-hidden
      xml={`<svg viewBox="0 0 ${width} ${height}">${body}</svg>`}
      width={side}
      height={side}
      color={color}
    />
  );
});

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 3.5, borderRadius: 1 },
});
