import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LivePill from '../screens/console/LivePill';
import CurrentToast from '../screens/shared/CurrentToast';
import { GUTTER, layout, TAB_BAR_HEIGHT } from '../theme/metrics';

const CORNER_BUTTON_ROOM = 68;

/** The toast and the live lesson's pill, on every screen but the console. */
export default function FloatingLayer({ aboveTabs }: { aboveTabs: boolean }) {
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        layout.overlay,
        styles.layer,
        { left, right, bottom: bottom + (aboveTabs ? TAB_BAR_HEIGHT : 0) },
      ]}
    >
      <CurrentToast />
      <View style={[styles.pillRow, aboveTabs && styles.besideCornerButton]}>
        <LivePill />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', gap: 8, padding: GUTTER },
  pillRow: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  besideCornerButton: { minHeight: 56, marginRight: CORNER_BUTTON_ROOM },
});
