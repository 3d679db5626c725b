import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TwoColumns from '../../components/TwoColumns';
import { useCandidateName } from '../../hooks/useCandidateName';
import { useLogs } from '../../hooks/useLogs';
import { useCandidates, useHistory, useStores } from '../../hooks/useStores';
import { momentText } from '../../i18n/dates';
import { facts } from '../../i18n/phrases';
import type { ScreenProps } from '../../navigation/routes';
import { deleteSession } from '../../store/erasure';
import DeleteDialog from '../shared/DeleteDialog';
import DoubleTapShield from '../shared/DoubleTapShield';
import RecordMenu from '../shared/RecordMenu';
import EventLog from './EventLog';
import NoteField from './NoteField';
import ReplayButtons from './ReplayButtons';
import RerunButtons from './RerunButtons';
import SessionChart from './SessionChart';
import SessionSummary from './SessionSummary';
import ShareReportButton from './ShareReportButton';

export default function SessionScreen({ route, navigation }: ScreenProps<'Session'>) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const stores = useStores();
  const nameOf = useCandidateName();
  const session = useHistory((state) => state.records.get(sessionId));
  const candidate = useCandidates((state) => state.records.get(session?.candidateId ?? ''));
  const loaded = useLogs([sessionId]);
  const log = loaded?.logs[0];

  useEffect(() => {
    if (!session) navigation.goBack();
  }, [session, navigation]);
  if (!session) return null;

  const name = facts(session.planSnapshot.title, momentText(t, session.startedAt));
  const header = (
    <ScreenHeader title={nameOf(session)} onBack={() => navigation.goBack()}>
      {log && <ShareReportButton session={session} log={log} candidate={candidate} />}
      <RecordMenu
        name={name}
        deletion={
          <DeleteDialog
            name={name}
            message={t('sessions.deleteMessage')}
            onDelete={() => deleteSession(stores, sessionId)}
          />
        }
      />
    </ScreenHeader>
  );

  return (
    <>
      <Screen kind="page" header={header}>
        {loaded?.isWhole === false && (
          <Banner title={t('storage.partialTitle')} text={t('storage.partial', { names: t('log.title') })} />
        )}
        {log ? (
          <TwoColumns
            first={
              <>
                <SessionSummary session={session} log={log} />
                <SessionChart session={session} log={log} />
                <NoteField session={session} />
                <RerunButtons session={session} log={log} candidate={candidate} />
                <ReplayButtons session={session} log={log} candidate={candidate} />
              </>
            }
            second={<EventLog session={session} log={log} />}
          />
        ) : (
          <Loading />
        )}
      </Screen>
      <DoubleTapShield />
    </>
  );
}
