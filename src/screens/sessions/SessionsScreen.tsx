import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Loading from '../../components/Loading';
import NoMatches from '../../components/NoMatches';
import SearchBox from '../../components/SearchBox';
import type { Session } from '../../domain/session';
import { useCandidateName } from '../../hooks/useCandidateName';
import { useSearch } from '../../hooks/useSearch';
import { useHistory } from '../../hooks/useStores';
import { dayHeading } from '../../i18n/dates';
import { useStack } from '../../navigation/routes';
import { isEmpty, sortedSessions } from '../../store/selectors';
import SessionCard from '../shared/SessionCard';
import StorageBanner from '../shared/StorageBanner';
import TabScreen from '../shared/TabScreen';
import BackupReminder from './BackupReminder';

export default function SessionsScreen() {
  const { t } = useTranslation();
  const stack = useStack();
  const sessions = useHistory(sortedSessions);
  const isLoaded = useHistory((state) => state.loaded);
  const hasNone = useHistory(isEmpty);
  const nameOf = useCandidateName();
  const textsOf = useCallback((session: Session) => [nameOf(session), session.planSnapshot.title], [nameOf]);
  const headingOf = useCallback((session: Session) => dayHeading(t, session.startedAt), [t]);
  const { query, setQuery, matches } = useSearch(sessions, textsOf);

  const firstRun = hasNone ? (
    <EmptyState glyph="history" title={t('sessions.empty')} hint={t('sessions.emptyHint')}>
      <Button
        kind="main"
        label={t('sessions.chooseCandidate')}
        onPress={() => stack.navigate('Tabs', { screen: 'Candidates' })}
      />
    </EmptyState>
  ) : null;

  return (
    <TabScreen title={t('sessions.title')}>
      <CardList
        items={matches}
        headingOf={headingOf}
        renderCard={(session) => <SessionCard session={session} candidateName={nameOf(session)} />}
        header={
          <>
            <StorageBanner />
            <BackupReminder sessions={sessions} />
            {sessions.length > 0 && (
              <SearchBox label={t('sessions.search')} query={query} onChange={setQuery} />
            )}
            {!isLoaded && <Loading />}
          </>
        }
        empty={sessions.length > 0 ? <NoMatches /> : firstRun}
      />
    </TabScreen>
  );
}
