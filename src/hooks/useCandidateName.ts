import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../domain/session';
import { candidateText } from '../i18n/phrases';
import { useCandidates } from './useStores';

/** Returns the way to name a session's candidate as they are called now. */
export function useCandidateName() {
  const { t } = useTranslation();
  const candidates = useCandidates((state) => state.records);
  return useCallback(
    (session: Session) => candidates.get(session.candidateId ?? '')?.name ?? candidateText(t, session),
    [candidates, t],
  );
}
