import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import ShowMore from '../../components/ShowMore';
import TwoColumns from '../../components/TwoColumns';
import { useIsWide } from '../../components/useIsWide';
import { useCandidates, useHistory } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { sessionsOf } from '../../store/selectors';
import PlanList from '../plans/PlanList';
import SessionCard from '../shared/SessionCard';
import StorageBanner from '../shared/StorageBanner';
import CandidateMenu from './CandidateMenu';
import ProgressCard from './ProgressCard';
import TotalsCard from './TotalsCard';

export default function CandidateScreen({ route, navigation }: ScreenProps<'Candidate'>) {
  const { candidateId } = route.params;
  const { t } = useTranslation();
  const candidate = useCandidates((state) => state.records.get(candidateId));
  const isWide = useIsWide();
  const sessions = useHistory(sessionsOf(candidateId));

  useEffect(() => {
    if (!candidate) navigation.popToTop();
  }, [candidate, navigation]);
  if (!candidate) return null;

  const hasDriven = sessions.length > 0;
  const header = (
    <ScreenHeader title={candidate.name} onBack={() => navigation.goBack()}>
      <CandidateMenu candidate={candidate} />
    </ScreenHeader>
  );
  const plans = <PlanList candidate={candidate} />;
  const record = (
    <>
      <SectionTitle title={t('progress.title')} tall={isWide} />
      <ProgressCard sessions={sessions} />
      <SectionTitle title={t('sessions.title')} />
      <ShowMore items={sessions} step={5}>
        {(session) => <SessionCard key={session.id} session={session} />}
      </ShowMore>
    </>
  );

  return (
    <Screen kind={hasDriven ? 'page' : 'form'} header={header}>
      <StorageBanner />
      {hasDriven && <TotalsCard sessions={sessions} />}
      {candidate.notes !== '' && (
        <Card>
          <AppText variant="row">
            <AppText variant="control">{t('candidates.notes')}: </AppText>
            {candidate.notes}
          </AppText>
        </Card>
      )}
      {hasDriven ? <TwoColumns first={plans} second={record} /> : plans}
    </Screen>
  );
}
