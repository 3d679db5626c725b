import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Dot from '../../components/Dot';
import Glyph from '../../components/Glyph';
import Tappable from '../../components/Tappable';
import { formatOffset } from '../../domain/offsets';
import { useSession } from '../../hooks/useStores';
import { candidateText, facts } from '../../i18n/phrases';
import { useStack } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import { STATE_TONES } from '../../theme/symbols';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { isRunning, secondsLeft } from './useLesson';

/** Leads back to a live lesson from any other screen. */
export default function LivePill() {
  const { t } = useTranslation();
  const stack = useStack();
  const theme = useTheme();
  const styles = useStyles();
  const lesson = useSession((state) => state.lesson);
  if (!lesson) return null;

  const { state } = lesson.session;
  const name = candidateText(t, lesson.session);
  const status = isRunning(lesson)
    ? t('console.left', { time: formatOffset(secondsLeft(lesson)) })
    : t(`state.${state}`);
  return (
    <Tappable
      label={facts(t('console.backToLive'), name, status)}
      onPress={() => stack.navigate('Console')}
      style={[layout.row, styles.pill, { borderColor: theme[STATE_TONES[state]] }]}
    >
      <Dot tone={STATE_TONES[state]} />
      <AppText variant="control" numberOfLines={1} style={layout.shrink}>
        {name}
      </AppText>
      <AppText variant="control" style={styles.status}>
        · {status}
      </AppText>
      <Glyph name="chevron-right" size={11} ink="muted" />
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  pill: {
    flexShrink: 1,
    minHeight: 48,
    paddingHorizontal: 16,
    borderRadius: 24,
    borderWidth: 1,
    backgroundColor: theme.ground,
    boxShadow: `0 4px 14px ${theme.shadow}`,
  },
  status: { flexShrink: 0, marginLeft: -4 },
}));
