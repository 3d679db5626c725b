import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import MenuRow from '../../components/MenuRow';
import type { LessonPlan } from '../../domain/plan';
import { useSearch } from '../../hooks/useSearch';
import { useCandidates, usePlans } from '../../hooks/useStores';
import { facts } from '../../i18n/phrases';
import { sortedPlans } from '../../store/selectors';
import SearchSheet from '../shared/SearchSheet';

export default function CopyPlanSheet({ onChoose }: { onChoose: (plan: LessonPlan) => void }) {
  const { t } = useTranslation();
  const candidates = useCandidates((state) => state.records);
  const titleAndOwner = useCallback(
    (plan: LessonPlan) => [plan.title, candidates.get(plan.candidateId)?.name ?? ''],
    [candidates],
  );
  const search = useSearch(usePlans(sortedPlans), titleAndOwner);
  return (
    <SearchSheet title={t('plans.copy')} searchLabel={t('plans.search')} search={search}>
      {(plan) => (
        <MenuRow
          key={plan.id}
          glyph="route"
          label={plan.title}
          detail={facts(
            candidates.get(plan.candidateId)?.name,
            t('span.minutes', { minutes: plan.durationMin }),
          )}
          onPress={() => onChoose(plan)}
        />
      )}
    </SearchSheet>
  );
}
