import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Checkbox from '../../components/Checkbox';
import type { Candidate } from '../../domain/candidate';
import { usePlans, useStores } from '../../hooks/useStores';
import { deleteCandidate } from '../../store/erasure';
import { plansOf } from '../../store/selectors';
import DeleteDialog from '../shared/DeleteDialog';

export default function DeleteCandidateDialog({ candidate }: { candidate: Candidate }) {
  const { t } = useTranslation();
  const stores = useStores();
  const count = usePlans(plansOf(candidate.id)).length;
  const [eraseSessions, setEraseSessions] = useState(false);
  const plansFate = count > 0 ? t('candidates.deletePlans', { count }) : '';
  const sessionsFate = t(eraseSessions ? 'candidates.sessionsGo' : 'candidates.sessionsStay');
  return (
    <DeleteDialog
      name={candidate.name}
      message={`${plansFate} ${sessionsFate}`.trim()}
      onDelete={() => deleteCandidate(stores, candidate.id, { eraseSessions })}
    >
      <Checkbox label={t('candidates.eraseSessions')} checked={eraseSessions} onChange={setEraseSessions} />
    </DeleteDialog>
  );
}
