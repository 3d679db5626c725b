import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, layout } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import AppText from '../AppText';
import GlyphButton from '../GlyphButton';
import { useLayer } from './overlayContext';
import Scrim from './Scrim';

interface Props {
  title: string;
  /** Called in place of closing, while the sheet holds something that closing would lose. */
  guard?: () => void;
  children: ReactNode;
}

const SLIDE = { duration: 200 };

export default function Sheet({ title, guard, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { titleId, close, onDismiss } = useLayer();
  const dismiss = guard ?? close;
  useEffect(() => onDismiss(dismiss), [onDismiss, dismiss]);

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Scrim onPress={dismiss} />
      <View style={[styles.frame, { marginTop: insets.top + GUTTER }]}>
        <BottomSheet
          // By default the sheet presents itself as one slider, which hides its content from screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          animationConfigs={SLIDE}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={!guard}
          onClose={close}
          style={styles.sheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[layout.stack, styles.content, { paddingBottom: insets.bottom + GUTTER }]}>
              <View style={[layout.row, layout.bleedRight]}>
                <AppText id={titleId} role="heading" variant="heading" style={layout.fill}>
                  {title}
                </AppText>
                <GlyphButton glyph="times" label={t('common.close')} onPress={dismiss} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 560, pointerEvents: 'box-none' },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: theme.surface,
  },
  content: { paddingHorizontal: GUTTER, paddingTop: 10 },
}));
