import { stretch, type OnProgress } from '../storage/pacing';
import type { Repository } from '../storage/repository';

/** Every collection as storage has it now. Each takes about its usual share of the progress. */
export async function loadRecords(repository: Repository, onProgress: OnProgress) {
  const simulators = await repository.simulators.load();
  const candidates = await repository.candidates.load(stretch(onProgress, 0, 0.02));
  const plans = await repository.plans.load(stretch(onProgress, 0.02, 0.25));
  const sessions = await repository.sessions.load(stretch(onProgress, 0.25, 1));
  return {
    candidates: candidates.records,
    simulators: simulators.records,
    plans: plans.records,
    sessions: sessions.records,
    unreadable: candidates.unreadable + simulators.unreadable + plans.unreadable + sessions.unreadable,
  };
}
