import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, FLOATING_ROOM, FORM_WIDTH, GUTTER, layout, LIST_WIDTH } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import Wallpaper from './Wallpaper';

interface Props {
  /** `form` and `page` scroll, at their two widths. A `tab` brings its own list, and the `console` stands still. */
  kind: 'form' | 'page' | 'tab' | 'console';
  header?: ReactNode;
  scrollRef?: (scrollView: KeyboardAwareScrollViewRef | null) => void;
  children?: ReactNode;
}

/** Room for a field's error between the field and the keyboard. */
const KEYBOARD_GAP = 72;

/** Rows may still be settling when Save jumps to an error. On a phone, the scroll view follows the field itself. */
const keepErrorInView = Platform.select({
  web: () => document.querySelector('[aria-invalid=true]:focus')?.scrollIntoView({ block: 'center' }),
});

/** Owns the safe areas, the keyboard and scrolling for every screen. */
export default function Screen({ kind, header, scrollRef, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const scrolls = kind === 'form' || kind === 'page';
  return (
    <View style={styles.screen}>
      <View style={[kind !== 'console' && styles.bar, sides, { paddingTop: insets.top }]}>{header}</View>
      <View style={[layout.fill, sides, kind === 'console' && { paddingBottom: insets.bottom }]}>
        {kind === 'tab' && <Wallpaper />}
        {scrolls ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={KEYBOARD_GAP}
            onContentSizeChange={keepErrorInView}
            keyboardShouldPersistTaps="handled"
          >
            <View style={[styles.content, styles[kind], { paddingBottom: FLOATING_ROOM + insets.bottom }]}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.ground },
  bar: { borderBottomWidth: 1, borderColor: theme.border, backgroundColor: theme.surface },
  content: { alignSelf: 'center', width: '100%', gap: CARD_GAP, padding: GUTTER },
  form: { maxWidth: FORM_WIDTH },
  page: { maxWidth: LIST_WIDTH },
}));
