import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useOverlay } from '../../components/overlay/overlayContext';
import type { DerivedPlan } from '../../domain/derivedPlan';
import { practicePlan } from '../../domain/practice';
import { planFromSession } from '../../domain/replay';
import { useStack } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import type { DebriefProps } from './debriefProps';
import OwnerSheet from './OwnerSheet';

/** Turns a session into a new plan: all that happened, or only what went wrong. */
export default function ReplayButtons({ session, log, candidate }: DebriefProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const show = useOverlay();
  const { title } = session.planSnapshot;
  const practice = practicePlan(session, log, t('sessions.practiceTitle', { title }));

  function edit(derived: DerivedPlan) {
    const editFor = (candidateId: string) => stack.navigate('PlanEditor', { candidateId, ...derived });
    if (candidate) editFor(candidate.id);
    else show(<OwnerSheet onChoose={editFor} />);
  }

  return (
    <>
      <View style={layout.columns}>
        <Button
          label={t('sessions.saveAsPlan')}
          onPress={() => edit(planFromSession(session, log, t('sessions.replayTitle', { title })))}
          style={layout.fill}
        />
        <Button
          label={t('sessions.practise')}
          disabled={!practice}
          onPress={() => practice && edit(practice)}
          style={layout.fill}
        />
      </View>
      {!practice && (
        <AppText variant="detail" ink="muted">
          {t('sessions.nothingToPractise')}
        </AppText>
      )}
    </>
  );
}
