import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Dot from '../../components/Dot';
import ScreenHeader from '../../components/ScreenHeader';
import { candidateText } from '../../i18n/phrases';
import { useStack } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import { STATE_TONES } from '../../theme/symbols';
import { useLesson } from './useLesson';

export default function ConsoleHeader({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const stack = useStack();
  const state = useLesson(({ session }) => session.state);
  const candidateName = useLesson(({ session }) => candidateText(t, session));
  const simulatorName = useLesson(({ simulator }) => simulator.name);
  const subtitle = (
    <View style={styles.link}>
      <Dot tone={STATE_TONES[state]} />
      <AppText role="status" variant="detail" ink={STATE_TONES[state]} style={styles.state}>
        {t(`state.${state}`)}
      </AppText>
      <AppText variant="detail" ink="muted" numberOfLines={1} style={layout.shrink}>
        · {simulatorName}
      </AppText>
    </View>
  );
  return (
    <ScreenHeader title={candidateName} subtitle={subtitle} onBack={() => stack.goBack()}>
      {children}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  state: { flexShrink: 0, fontWeight: '700' },
});
