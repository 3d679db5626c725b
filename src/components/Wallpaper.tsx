import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { GlyphName } from '../theme/symbols';
import { useTheme } from '../theme/useTheme';
import Glyph from './Glyph';

const GRID = 96;
const MOTIFS: GlyphName[] = [
  'road',
  'cloud-rain',
  'paw',
  'tachometer-alt',
  'car-side',
  'traffic-light',
  'futbol',
];

export default memo(function Wallpaper() {
  const { width, height } = useWindowDimensions();
  const opacity = useTheme().wallpaperOpacity;
  const columns = Math.round(width / GRID);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.wallpaper, { opacity }]}>
      {Array.from({ length: columns * Math.floor(height / GRID) }, (_, cell) => (
        <View
          key={cell}
          style={[
            styles.cell,
            { width: `${99.9 / columns}%` },
            cell % 3 ? styles.leanLeft : styles.leanRight,
          ]}
        >
          <Glyph name={MOTIFS[cell % MOTIFS.length] ?? 'road'} size={28} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  wallpaper: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden', pointerEvents: 'none' },
  cell: { height: GRID, alignItems: 'center', justifyContent: 'center' },
  leanLeft: { transform: [{ rotate: '-10deg' }] },
  leanRight: { transform: [{ rotate: '14deg' }] },
});
