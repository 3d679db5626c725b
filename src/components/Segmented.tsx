import { useState } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { GUTTER, layout } from '../theme/metrics';
import type { GlyphName } from '../theme/symbols';
import { themedStyles } from '../theme/useTheme';
import AppText from './AppText';
import FieldLabel from './FieldLabel';
import Glyph from './Glyph';
import Tappable from './Tappable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown in place of a label that is too long for a segment. */
  short?: string;
  glyph?: GlyphName;
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The average width of a bold letter at size 12. */
const LETTER_WIDTH = 6.8;

export default function Segmented<Value extends string>(props: Props<Value>) {
  const { label, segments, value, onChange, disabled, style } = props;
  const styles = useStyles();
  const window = useWindowDimensions();
  const longest = Math.max(...segments.map((segment) => (segment.short ?? segment.label).length));
  const widthOfWords = segments.length * (longest * LETTER_WIDTH * window.fontScale + 4);
  const [width, setWidth] = useState(window.width - 2 * GUTTER);
  // Words that do not fit give way to their icons or, having none, stand one under the other.
  const iconsOnly = width < widthOfWords && segments.every((segment) => segment.glyph !== undefined);
  const isStacked = width < widthOfWords && !iconsOnly && window.fontScale > 1;
  const chosenLabel = segments.find((segment) => segment.value === value)?.label;

  return (
    <FieldLabel label={iconsOnly ? `${label} · ${chosenLabel}` : label} style={style}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, !isStacked && styles.abreast]}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {segments.map((segment) => {
          const isChosen = segment.value === value;
          const ink = isChosen ? 'accent' : 'muted';
          const [plain, bold] =
            segment.glyph === undefined ? (['row', 'control'] as const) : (['caption', 'tag'] as const);
          return (
            <Tappable
              key={segment.value}
              role="radio"
              label={segment.label}
              aria-checked={isChosen}
              disabled={disabled}
              onPress={() => onChange(segment.value)}
              style={[layout.center, styles.segment, !isStacked && layout.fill, isChosen && styles.chosen]}
            >
              {segment.glyph !== undefined && (
                <View style={[layout.center, styles.glyph]}>
                  <Glyph name={segment.glyph} size={17} ink={ink} />
                </View>
              )}
              {!iconsOnly && (
                <AppText variant={isChosen ? bold : plain} ink={ink} centered>
                  {segment.short ?? segment.label}
                </AppText>
              )}
            </Tappable>
          );
        })}
      </View>
    </FieldLabel>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    padding: 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  abreast: { flexDirection: 'row' },
  segment: { paddingVertical: 5, borderRadius: 9, borderWidth: 1, borderColor: 'transparent' },
  chosen: { borderColor: theme.accent, backgroundColor: theme.ground },
  glyph: { height: 23 },
}));
