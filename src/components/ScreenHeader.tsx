import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/metrics';
import AppText from './AppText';
import GlyphButton from './GlyphButton';

interface Props {
  title: ReactNode;
  subtitle?: ReactNode;
  onBack?: () => void;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export default function ScreenHeader({ title, subtitle, onBack, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <GlyphButton glyph="arrow-left" ink="text" label={t('common.back')} onPress={onBack} />}
      <View style={[layout.fill, styles.titles, !onBack && styles.first]}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: 4 },
  titles: { marginRight: 8 },
  first: { marginLeft: 12 },
});
