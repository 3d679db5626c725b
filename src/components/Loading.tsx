import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/useTheme';

export default function Loading() {
  const { t } = useTranslation();
  const { accent } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} size="large" color={accent} style={styles.room} />
  );
}

const styles = StyleSheet.create({ room: { padding: 32 } });
