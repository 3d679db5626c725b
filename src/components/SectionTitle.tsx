import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import AppText from './AppText';

interface Props {
  title: string;
  /** As high as a title with a button, to line up beside one. */
  tall?: boolean;
  children?: ReactNode;
}

export default function SectionTitle({ title, tall, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.title, tall && styles.tall]}>
      <View style={styles.bar} />
      <AppText role="heading" aria-level={2} variant="section" ink="accent" style={layout.fill}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  title: { marginTop: 8 },
  tall: { minHeight: 48 },
  bar: { width: 4, height: 16, borderRadius: 2, backgroundColor: theme.fill },
}));
