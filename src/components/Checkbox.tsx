import { View } from 'react-native';
import { layout } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export default function Checkbox({ label, checked, onChange }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={layout.row}
    >
      <View style={[layout.center, styles.box, checked && styles.checked]}>
        {checked && <Glyph name="check" size={12} ink="onFill" />}
      </View>
      <AppText style={layout.fill}>{label}</AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  box: { width: 24, height: 24, marginRight: 4, borderRadius: 6, borderWidth: 2, borderColor: theme.outline },
  checked: { borderColor: theme.fill, backgroundColor: theme.fill },
}));
