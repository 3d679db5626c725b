import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import AppText from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  title: string;
  text: string;
  /** The way on. */
  children?: ReactNode;
}

export default function Banner({ title, text, children }: Props) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.banner}>
      <AppText role="alert" variant="section" ink="onBanner">
        {title}
      </AppText>
      <AppText variant="detail" ink="onBanner">
        {text}
      </AppText>
      {children && <View style={[layout.wrap, styles.actions]}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  banner: { gap: 3, padding: 12, borderRadius: 12, backgroundColor: theme.banner },
  actions: { marginTop: 6 },
}));
