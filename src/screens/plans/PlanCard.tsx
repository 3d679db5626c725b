import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Headline from '../../components/Headline';
import { useOverlay } from '../../components/overlay/overlayContext';
import Tappable from '../../components/Tappable';
import PlanStrip from '../../components/timeline/PlanStrip';
import type { Candidate } from '../../domain/candidate';
import { newId } from '../../domain/ids';
import { copyOfPlan } from '../../domain/newPlan';
import type { LessonPlan } from '../../domain/plan';
import { useAttempt } from '../../hooks/useAttempt';
import { useStores } from '../../hooks/useStores';
import { facts } from '../../i18n/phrases';
import { useStack } from '../../navigation/routes';
import { isoNow } from '../../services/clock';
import { layout } from '../../theme/metrics';
import DeleteDialog from '../shared/DeleteDialog';
import RecordMenu from '../shared/RecordMenu';
import SimulatorPicker from '../simulators/SimulatorPicker';
import { useCarLabel } from './useCarLabel';

export default memo(function PlanCard({ plan, candidate }: { plan: LessonPlan; candidate: Candidate }) {
  const { id, candidateId, updatedAt, ...draft } = plan;
  const { t } = useTranslation();
  const stack = useStack();
  const show = useOverlay();
  const attempt = useAttempt();
  const { plans, services } = useStores();
  const carLabel = useCarLabel(plan.carCode);

  const edit = () => stack.navigate('PlanEditor', { candidateId, planId: id, draft });

  function duplicate() {
    const copy = copyOfPlan(plan, t('plans.copyTitle', { title: plan.title }));
    attempt(plans.getState().save({ ...copy, id: newId(), candidateId, updatedAt: isoNow(services.clock) }));
  }

  const minutes = t('span.minutes', { minutes: plan.durationMin });
  const setup = facts(minutes, t(`gearbox.${plan.gearbox}`), carLabel, plan.language.toUpperCase());
  return (
    <Card role="group" aria-label={plan.title}>
      <View style={[layout.row, layout.bleedRight]}>
        <Tappable
          label={facts(plan.title, setup)}
          accessibilityHint={t('plans.edit')}
          onPress={edit}
          style={layout.fill}
        >
          <Headline title={plan.title} detail={setup} />
        </Tappable>
        <RecordMenu
          name={plan.title}
          actions={[
            { glyph: 'pen', label: t('common.edit'), onPress: edit },
            { glyph: 'copy', label: t('plans.duplicate'), onPress: duplicate },
          ]}
          deletion={
            <DeleteDialog
              name={plan.title}
              message={t('common.sessionsKept')}
              onDelete={() => plans.getState().remove(id)}
            />
          }
        />
      </View>
      <PlanStrip plan={plan} />
      <Button
        kind="main"
        glyph="play"
        label={t('plans.start')}
        onPress={() => show(<SimulatorPicker plan={plan} candidate={candidate} />)}
      />
    </Card>
  );
});
