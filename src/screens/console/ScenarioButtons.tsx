import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Glyph from '../../components/Glyph';
import Tappable from '../../components/Tappable';
import { SCENARIO_ASPECTS, type ScenarioAspect } from '../../domain/scenario';
import { layout } from '../../theme/metrics';
import { CONDITION_GLYPHS } from '../../theme/symbols';
import { themedStyles } from '../../theme/useTheme';
import LiveCondition from './LiveCondition';
import { useDeskShape } from './useDeskShape';
import { isLinked, useLesson } from './useLesson';

const BUTTON_HEIGHT = 46;

/** On a phone, each opens its choices over the event list, so the tiles, pad and Pause stay within reach. */
export default function ScenarioButtons() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCramped } = useDeskShape();
  const scenario = useLesson((lesson) => lesson.scenario);
  const hasLink = useLesson(isLinked);
  const [openAspect, setOpenAspect] = useState<ScenarioAspect>();
  return (
    <View style={styles.buttons}>
      {SCENARIO_ASPECTS.map((aspect) => {
        const isOpen = hasLink && aspect === openAspect;
        const condition = t(`condition.${scenario[aspect]}`);
        return (
          <Tappable
            key={aspect}
            label={t(`scenario.${aspect}`)}
            accessibilityHint={condition}
            aria-expanded={isOpen}
            disabled={!hasLink}
            onPress={() => setOpenAspect(isOpen ? undefined : aspect)}
            style={[layout.row, styles.button, isOpen && styles.open]}
          >
            <Glyph name={CONDITION_GLYPHS[scenario[aspect]]} size={14} />
            <AppText variant="control" numberOfLines={1} style={layout.shrink}>
              {condition}
            </AppText>
            {!isCramped && <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size={9} ink="muted" />}
          </Tappable>
        );
      })}
      {hasLink && openAspect && (
        <View style={styles.choices}>
          <LiveCondition aspect={openAspect} onChosen={() => setOpenAspect(undefined)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => {
  const panel = { borderRadius: 12, borderWidth: 1, borderColor: theme.border, backgroundColor: theme.inset };
  return {
    buttons: { flexDirection: 'row', gap: 6 },
    button: {
      ...panel,
      flexGrow: 1,
      flexShrink: 1,
      justifyContent: 'center',
      gap: 5,
      height: BUTTON_HEIGHT,
      paddingHorizontal: 4,
    },
    open: { borderColor: theme.accent },
    choices: { ...panel, position: 'absolute', left: 0, right: 0, bottom: BUTTON_HEIGHT + 8, padding: 6 },
  };
});
