import { View } from 'react-native';
import { layout } from '../theme/metrics';
import type { GlyphName } from '../theme/symbols';
import { tint, type Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Glyph from './Glyph';

type Props = { tone?: Tone; size?: number } & ({ glyph: GlyphName } | { letters: string });

export default function Disc({ tone = 'accent', size = 44, ...content }: Props) {
  const backgroundColor = tint(useTheme()[tone]);
  return (
    <View
      aria-hidden
      style={[layout.center, { width: size, height: size, borderRadius: size, backgroundColor }]}
    >
      {'glyph' in content ? (
        <Glyph name={content.glyph} size={size * 0.4} ink={tone} />
      ) : (
        <AppText variant="section" ink={tone} allowFontScaling={false}>
          {content.letters}
        </AppText>
      )}
    </View>
  );
}
