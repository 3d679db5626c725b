import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { progressOf } from '../../domain/progress';
import type { Session } from '../../domain/session';
import { spanText } from '../../i18n/dates';
import { layout } from '../../theme/metrics';
import { halo } from '../../theme/themes';
import { themedStyles, useTheme } from '../../theme/useTheme';

export default function TotalsCard({ sessions }: { sessions: readonly Session[] }) {
  const { t } = useTranslation();
  const { hero } = useTheme();
  const styles = useStyles();
  const { lessons, drivenSec, good, mistakes, lastNote } = progressOf(sessions);
  const marks = good + mistakes;
  const totals = [
    { figure: String(lessons), caption: t('progress.lessons', { count: lessons }) },
    { figure: spanText(t, drivenSec), caption: t('progress.driven') },
    {
      figure: marks > 0 ? t('common.partOf', { part: good, total: marks }) : '–',
      caption: t('progress.markedGood'),
    },
  ];

  return (
    <LinearGradient colors={hero} start={[0, 0]} end={[1, 1]} style={styles.hero}>
      <View style={layout.wrap}>
        {totals.map(({ figure, caption }) => (
          <View key={caption} accessible style={layout.grow}>
            <AppText variant="figure" ink="onHero">
              {figure}
            </AppText>
            <AppText variant="detail" ink="onHero">
              {caption}
            </AppText>
          </View>
        ))}
      </View>
      {lastNote !== undefined && (
        <View style={styles.note}>
          <AppText variant="row" ink="onHero" numberOfLines={4}>
            <AppText variant="control" ink="onHero">
              {t('progress.lastNote')}{' '}
            </AppText>
            {lastNote}
          </AppText>
        </View>
      )}
    </LinearGradient>
  );
}

const useStyles = themedStyles((theme) => ({
  hero: { gap: 12, padding: 18, borderRadius: 16 },
  note: { paddingTop: 12, borderTopWidth: 1, borderColor: halo(theme.onHero) },
}));
