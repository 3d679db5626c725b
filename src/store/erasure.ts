import { withoutCandidate } from '../domain/session';
import { ownerOf } from '../services/storage/storedRecord';
import type { Stores } from './stores';

export async function deleteCandidate(stores: Stores, id: string, options: { eraseSessions: boolean }) {
  const { candidates, plans, history, recentLogs, services } = stores;
  await services.repository.removeCandidate(id, options);
  candidates.getState().mirror((records) => records.delete(id));
  plans.getState().mirror((records) => {
    for (const plan of records.values()) if (plan.candidateId === id) records.delete(plan.id);
  });
  history.getState().mirror((records) => {
    for (const session of records.values()) {
      if (ownerOf(session) !== id) continue;
      if (options.eraseSessions) {
        records.delete(session.id);
        recentLogs.delete(session.id);
      } else {
        records.set(session.id, withoutCandidate(session));
      }
    }
  });
  await services.files.clearShared();
}

export async function deleteSession({ history, recentLogs, services }: Stores, id: string) {
  await history.getState().remove(id);
  recentLogs.delete(id);
  await services.files.clearShared();
}
