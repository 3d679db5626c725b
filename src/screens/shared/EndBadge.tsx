import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import type { EndReason } from '../../domain/vocabulary';
import { END_TONES } from '../../theme/symbols';

export default function EndBadge({ reason }: { reason: EndReason | null }) {
  const { t } = useTranslation();
  return (
    <View style={styles.room}>
      {reason && <Badge text={t(`endReason.${reason}`)} tone={END_TONES[reason]} />}
    </View>
  );
}

const styles = StyleSheet.create({ room: { maxWidth: '40%' } });
