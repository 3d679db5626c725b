import { ActivityIndicator } from 'react-native';
import { layout } from '../theme/metrics';
import type { GlyphName } from '../theme/symbols';
import type { Ink } from '../theme/themes';
import { themedStyles, useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable, { type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  kind?: keyof typeof INKS;
  glyph?: GlyphName;
  glyphInk?: Ink;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

const INKS = { main: 'onFill', plain: 'text', danger: 'error' } as const;

export default function Button({ kind = 'plain', glyph, glyphInk, busy, onPress, style, ...rest }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const ink = INKS[kind];
  const isMain = kind === 'main';
  return (
    <Tappable
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[layout.row, styles.button, isMain && styles.main, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={theme[ink]} />}
      {!busy && glyph !== undefined && <Glyph name={glyph} size={isMain ? 15 : 13} ink={glyphInk ?? ink} />}
      <AppText variant={isMain ? 'action' : 'control'} ink={ink} centered style={layout.shrink}>
        {rest.label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.inset,
  },
  main: { minHeight: 52, borderColor: theme.fill, backgroundColor: theme.fill },
}));
