import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { momentText } from '../../i18n/dates';
import { facts, tallyFacts } from '../../i18n/phrases';
import { layout } from '../../theme/metrics';
import EndBadge from '../shared/EndBadge';
import type { DebriefProps } from './debriefProps';

const INKS = { driven: 'text', events: 'text', good: 'good', mistakes: 'error' } as const;

export default function SessionSummary({ session, log }: DebriefProps) {
  const { t } = useTranslation();
  const { planSnapshot: plan, startedAt, simulatorName, carLabel, endReason } = session;
  const { fontScale } = useWindowDimensions();
  const gearbox = t(`gearbox.${plan.gearbox}`);
  return (
    <>
      <View style={styles.heading}>
        <View style={layout.row}>
          <AppText variant="title" style={layout.fill}>
            {plan.title}
          </AppText>
          <EndBadge reason={endReason} />
        </View>
        <AppText variant="detail" ink="muted">
          {facts(momentText(t, startedAt), simulatorName, gearbox, carLabel, plan.language.toUpperCase())}
        </AppText>
      </View>
      <View style={layout.wrap}>
        {tallyFacts(t, session, log).map(({ name, figure, caption }) => (
          <Card key={name} accessible style={[styles.tile, { flexBasis: 74 * fontScale }]}>
            <AppText variant="heading" ink={INKS[name]}>
              {figure}
            </AppText>
            <AppText variant="caption" ink="muted">
              {caption}
            </AppText>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 3 },
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, paddingHorizontal: 4, paddingVertical: 9 },
});
