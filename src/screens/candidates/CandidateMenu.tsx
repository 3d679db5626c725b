import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../components/overlay/overlayContext';
import type { Candidate } from '../../domain/candidate';
import { useSession } from '../../hooks/useStores';
import { useBackUp } from '../settings/useBackUp';
import RecordMenu from '../shared/RecordMenu';
import CandidateSheet from './CandidateSheet';
import DeleteCandidateDialog from './DeleteCandidateDialog';

export default function CandidateMenu({ candidate }: { candidate: Candidate }) {
  const { t } = useTranslation();
  const show = useOverlay();
  const backUp = useBackUp();
  const isDriving = useSession((state) => state.lesson?.session.candidateId === candidate.id);
  return (
    <RecordMenu
      name={candidate.name}
      actions={[
        {
          glyph: 'pen',
          label: t('common.edit'),
          onPress: () => show(<CandidateSheet candidate={candidate} />),
        },
        {
          glyph: 'file-export',
          label: t('candidates.export'),
          detail: t('candidates.exportHint'),
          onPress: () => backUp(candidate.id),
        },
      ]}
      deletion={<DeleteCandidateDialog candidate={candidate} />}
      isLive={isDriving}
    />
  );
}
