import AppText from '../../components/AppText';
import Glyph from '../../components/Glyph';
import Tappable, { type TappableProps } from '../../components/Tappable';
import { layout } from '../../theme/metrics';
import type { GlyphName } from '../../theme/symbols';
import type { Ink } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import { useDeskShape } from './useDeskShape';

interface Props extends TappableProps {
  glyph: GlyphName;
  glyphInk: Ink;
  caption: string;
  captionInk: Ink;
}

/** A lamp tile or a key of the pad. */
export default function DeskKey({ glyph, glyphInk, caption, captionInk, style, ...rest }: Props) {
  const { keyHeight } = useDeskShape();
  return (
    <Tappable style={[layout.center, useStyles().key, style]} {...rest}>
      <Glyph name={glyph} size={keyHeight * 0.35} ink={glyphInk} />
      <AppText variant="tag" ink={captionInk} numberOfLines={1} adjustsFontSizeToFit>
        {caption}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  key: {
    flex: 1,
    gap: 3,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
}));
