import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Glyph from '../../components/Glyph';
import { progressOf } from '../../domain/progress';
import type { Session } from '../../domain/session';
import { useLogs } from '../../hooks/useLogs';
import { conditionText } from '../../i18n/phrases';
import { layout } from '../../theme/metrics';
import { HAZARD_EMBLEMS } from '../../theme/symbols';
import { themedStyles } from '../../theme/useTheme';

/** The instructor's own marks for each hazard, and the conditions still to be driven. */
export default function ProgressCard({ sessions }: { sessions: readonly Session[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const loaded = useLogs(sessions.map((session) => session.id));
  const { hazards, notDriven } = progressOf(sessions, loaded?.logs);
  const most = Math.max(...hazards.map(({ good, mistakes }) => good + mistakes));

  return (
    <Card>
      {hazards.length === 0 && (
        <AppText variant="detail" ink="muted">
          {t('progress.noMarks')}
        </AppText>
      )}
      {hazards.map(({ hazard, good, mistakes }) => (
        <View key={hazard} accessible style={layout.row}>
          <View style={styles.glyph}>
            <Glyph name={HAZARD_EMBLEMS[hazard].glyph} ink={HAZARD_EMBLEMS[hazard].tone} size={14} />
          </View>
          <AppText variant="row" style={styles.name}>
            {t(`hazard.${hazard}`)}
          </AppText>
          <View style={styles.bars}>
            {good > 0 && <View style={[styles.bar, styles.good, { flex: good }]} />}
            {mistakes > 0 && <View style={[styles.bar, styles.mistakes, { flex: mistakes }]} />}
            <View style={{ flex: most - good - mistakes }} />
          </View>
          <AppText variant="detail" ink="muted" style={styles.count}>
            {t('progress.goodOf', { good, total: good + mistakes })}
          </AppText>
        </View>
      ))}
      {loaded?.isWhole && notDriven.length > 0 && (
        <View style={layout.wrap}>
          <AppText variant="detail" ink="muted">
            {t('progress.notDriven')}
          </AppText>
          {notDriven.map((condition) => (
            <Badge key={condition} text={conditionText(t, condition)} tone="accent" />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  glyph: { width: 18, alignItems: 'center' },
  name: { width: '29%' },
  bars: { flex: 1, flexDirection: 'row', gap: 2 },
  bar: { height: 8, borderRadius: 4 },
  good: { backgroundColor: theme.good },
  mistakes: { backgroundColor: theme.error },
  count: { width: '28%', textAlign: 'right' },
}));
