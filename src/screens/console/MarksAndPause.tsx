import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { VERDICTS } from '../../domain/vocabulary';
import { CONSOLE_TARGET, layout } from '../../theme/metrics';
import { VERDICT_EMBLEMS } from '../../theme/symbols';
import { isLinked, useDispatch, useLesson } from './useLesson';

export default function MarksAndPause() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasLink = useLesson(isLinked);
  const type = useLesson(({ paused }) => (paused ? 'resume' : 'pause'));
  return (
    <View style={layout.columns}>
      {VERDICTS.map((verdict) => (
        <Button
          key={verdict}
          glyph={VERDICT_EMBLEMS[verdict].glyph}
          glyphInk={VERDICT_EMBLEMS[verdict].tone}
          label={t(`verdict.${verdict}`)}
          onPress={() => dispatch({ type: 'mark', verdict })}
          style={styles.button}
        />
      ))}
      <Button
        kind="main"
        glyph={type === 'pause' ? 'pause' : 'play'}
        label={t(`console.${type}`)}
        disabled={!hasLink}
        onPress={() => dispatch({ type })}
        style={[styles.button, styles.pause]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: CONSOLE_TARGET, paddingHorizontal: 4 },
  pause: { flex: 1.3 },
});
