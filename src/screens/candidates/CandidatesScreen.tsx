import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import CornerButton from '../../components/CornerButton';
import EmptyState from '../../components/EmptyState';
import NoMatches from '../../components/NoMatches';
import { useOverlay } from '../../components/overlay/overlayContext';
import SearchBox from '../../components/SearchBox';
import Wordmark from '../../components/Wordmark';
import { useCandidateSearch } from '../../hooks/useCandidateSearch';
import { useCandidates } from '../../hooks/useStores';
import { isEmpty } from '../../store/selectors';
import StorageBanner from '../shared/StorageBanner';
import TabScreen from '../shared/TabScreen';
import CandidateCard from './CandidateCard';
import CandidateSheet from './CandidateSheet';

export default function CandidatesScreen() {
  const { t } = useTranslation();
  const show = useOverlay();
  const hasNone = useCandidates(isEmpty);
  const hasAny = useCandidates((state) => state.records.size > 0);
  const { query, setQuery, matches } = useCandidateSearch();
  const add = () => show(<CandidateSheet />);

  const firstRun = hasNone ? (
    <EmptyState glyph="user-graduate" title={t('candidates.empty')} hint={t('candidates.emptyHint')}>
      <Button kind="main" glyph="plus" label={t('common.add')} onPress={add} />
    </EmptyState>
  ) : null;

  return (
    <TabScreen title={<Wordmark />}>
      <CardList
        items={matches}
        renderCard={(candidate) => <CandidateCard candidate={candidate} />}
        header={
          <>
            <StorageBanner />
            {hasAny && <SearchBox label={t('candidates.search')} query={query} onChange={setQuery} />}
          </>
        }
        empty={hasAny ? <NoMatches /> : firstRun}
      />
      {!hasNone && <CornerButton label={t('candidates.add')} onPress={add} />}
    </TabScreen>
  );
}
