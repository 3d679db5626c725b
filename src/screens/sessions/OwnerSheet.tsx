import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import MenuRow from '../../components/MenuRow';
import { useLayer, useOverlay } from '../../components/overlay/overlayContext';
import Sheet from '../../components/overlay/Sheet';
import { useCandidateSearch } from '../../hooks/useCandidateSearch';
import { useCandidates } from '../../hooks/useStores';
import { isEmpty } from '../../store/selectors';
import CandidateSheet from '../candidates/CandidateSheet';
import SearchSheet from '../shared/SearchSheet';

/** Asks who gets a plan made from a deleted candidate's session. */
export default function OwnerSheet({ onChoose }: { onChoose: (candidateId: string) => void }) {
  const { t } = useTranslation();
  const { close } = useLayer();
  const show = useOverlay();
  const search = useCandidateSearch();

  if (useCandidates(isEmpty)) {
    return (
      <Sheet title={t('sessions.whosePlan')}>
        <Button
          kind="main"
          glyph="plus"
          label={t('candidates.add')}
          onPress={() => show(<CandidateSheet />)}
        />
      </Sheet>
    );
  }
  return (
    <SearchSheet title={t('sessions.whosePlan')} searchLabel={t('candidates.search')} search={search}>
      {({ id, name }) => (
        <MenuRow
          key={id}
          glyph="user-graduate"
          label={name}
          onPress={() => {
            close();
            onChoose(id);
          }}
        />
      )}
    </SearchSheet>
  );
}
