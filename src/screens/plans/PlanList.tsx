import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loading from '../../components/Loading';
import { useOverlay } from '../../components/overlay/overlayContext';
import SectionTitle from '../../components/SectionTitle';
import ShowMore from '../../components/ShowMore';
import type { Candidate } from '../../domain/candidate';
import type { PlanDraft } from '../../domain/plan';
import { usePlans } from '../../hooks/useStores';
import { useStack } from '../../navigation/routes';
import { isWhole, plansOf } from '../../store/selectors';
import NewPlanSheet from './NewPlanSheet';
import PlanCard from './PlanCard';

export default function PlanList({ candidate }: { candidate: Candidate }) {
  const { t } = useTranslation();
  const stack = useStack();
  const show = useOverlay();
  const plans = usePlans(plansOf(candidate.id));
  const isLoaded = usePlans((state) => state.loaded);
  const hasNone = usePlans(isWhole) && plans.length === 0;

  const edit = (draft: PlanDraft) => stack.navigate('PlanEditor', { candidateId: candidate.id, draft });
  const newPlan = (kind: 'main' | 'plain') => (
    <Button
      kind={kind}
      glyph="plus"
      label={t('plans.new')}
      onPress={() => show(<NewPlanSheet ownPlans={plans} onChoose={edit} />)}
    />
  );

  return (
    <>
      <SectionTitle title={t('plans.title')} tall>
        {isLoaded && !hasNone && newPlan('plain')}
      </SectionTitle>
      {!isLoaded && <Loading />}
      {hasNone && (
        <EmptyState glyph="route" title={t('plans.empty')} hint={t('plans.emptyHint')}>
          {newPlan('main')}
        </EmptyState>
      )}
      <ShowMore items={plans} step={10}>
        {(plan) => <PlanCard key={plan.id} plan={plan} candidate={candidate} />}
      </ShowMore>
    </>
  );
}
