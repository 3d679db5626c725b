import { GUTTER, layout } from '../theme/metrics';
import { halo } from '../theme/themes';
import { themedStyles } from '../theme/useTheme';
import Glyph from './Glyph';
import Tappable from './Tappable';

export default function CornerButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Tappable label={label} onPress={onPress} style={[layout.center, styles.disc]}>
      <Glyph name="plus" size={22} ink="onFill" />
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  disc: {
    position: 'absolute',
    right: GUTTER + 4,
    bottom: GUTTER,
    width: 56,
    height: 56,
    borderRadius: 28,
    backgroundColor: theme.fill,
    boxShadow: `0 4px 12px ${halo(theme.fill)}`,
  },
}));
