import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import IntensitySlider from '../../components/IntensitySlider';
import { DISTURBANCE_KINDS } from '../../domain/vocabulary';
import { useStores } from '../../hooks/useStores';
import { buzz } from '../../services/haptics';
import type { LessonCommand } from '../../services/session/liveLesson';
import { layout } from '../../theme/metrics';
import { HAZARD_EMBLEMS } from '../../theme/symbols';
import { halo, tint } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import DeskKey from './DeskKey';
import { isLinked, isRunning, useDispatch, useLesson } from './useLesson';

export default function DisturbancePad({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { padIntensity } = useStores();
  const intensity = useStore(padIntensity);
  const hasLink = useLesson(isLinked);
  const canFire = useLesson(isRunning);
  const hasFired = useLesson(({ log }) => log.some((entry) => entry.type === 'disturbance'));

  function fire(command: LessonCommand) {
    dispatch(command);
    buzz('disturbance');
  }

  return (
    <>
      <View style={style}>
        {DISTURBANCE_KINDS.map((kind) => (
          <DeskKey
            key={kind}
            label={t(`hazard.${kind}`)}
            disabled={!canFire}
            glyph={HAZARD_EMBLEMS[kind].glyph}
            glyphInk="hazard"
            caption={t(`hazard.${kind}`)}
            captionInk="text"
            style={styles.key}
            onPress={() => fire({ type: 'fire', kind, intensity })}
          />
        ))}
      </View>
      <View style={layout.row}>
        <IntensitySlider
          value={intensity}
          onChange={(value) => padIntensity.setState(value)}
          disabled={!hasLink}
        />
        <Button
          glyph="redo"
          label={t('console.again')}
          disabled={!canFire || !hasFired}
          onPress={() => fire({ type: 'again' })}
          style={styles.again}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  key: { borderColor: halo(theme.hazard), backgroundColor: tint(theme.hazard) },
  again: { flexShrink: 1, paddingHorizontal: 11 },
}));
