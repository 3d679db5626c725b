import { layout } from '../theme/metrics';
import type { GlyphName } from '../theme/symbols';
import type { Ink } from '../theme/themes';
import Glyph from './Glyph';
import Tappable, { type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  glyph: GlyphName;
  ink?: Ink;
}

export default function GlyphButton({ glyph, ink = 'muted', ...rest }: Props) {
  return (
    <Tappable style={layout.center} {...rest}>
      <Glyph name={glyph} size={18} ink={ink} />
    </Tappable>
  );
}
