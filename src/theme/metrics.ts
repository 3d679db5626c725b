import { StyleSheet } from 'react-native';

export const GUTTER = 16;
export const CARD_GAP = 10;
export const TOUCH_TARGET = 44;
export const CONSOLE_TARGET = 56;
export const FORM_WIDTH = 720;
export const LIST_WIDTH = 1024;
/** From this window width, content takes two columns. */
export const WIDE_FROM = 720;
export const TAB_BAR_HEIGHT = 60;
/** Kept free below scrolling content, for the corner button and the live pill. */
export const FLOATING_ROOM = 88;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  middle: { justifyContent: 'center' },
  // Lines up a trailing icon button by its glyph, not by its larger touch area.
  bleedRight: { marginRight: -10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  columns: { flexDirection: 'row', gap: 8 },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: 8 },
  stack: { gap: CARD_GAP },
  disabled: { opacity: 0.35, filter: 'grayscale(1)' },
  center: { alignItems: 'center', justifyContent: 'center' },
  // A cover that leaves taps to its children and to whatever lies under it.
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
});
