import type { Candidate } from '../../domain/candidate';
import type { Session } from '../../domain/session';
import type { OnProgress } from '../storage/pacing';
import type { Repository } from '../storage/repository';
import { isNewer, type StoredRecord } from '../storage/storedRecord';
import { loadRecords } from './loadRecords';

export type Fate = 'added' | 'replaced' | 'kept';

/** Reads the device's records, and says what a restore does with each of a file's. */
export async function surveyDevice(
  repository: Repository,
  fileCandidates: readonly Candidate[],
  onProgress: OnProgress,
) {
  // Before the history, so that a lesson which ends in between is seen in one or the other.
  const live = await repository.listLive();
  const device = await loadRecords(repository, onProgress);
  const inUse = new Set(live.flatMap((it) => [it.id, it.candidateId, it.planId, it.simulatorId]));

  const fateAmong = (records: readonly StoredRecord[]) => {
    const editedAt = new Map(records.map(({ id, updatedAt }) => [id, updatedAt]));
    return (record: StoredRecord): Fate => {
      const { id } = record;
      if (!editedAt.has(id)) return 'added';
      return !inUse.has(id) && isNewer(record, { id, updatedAt: editedAt.get(id) }) ? 'replaced' : 'kept';
    };
  };
  const fateOf = {
    candidates: fateAmong(device.candidates),
    plans: fateAmong(device.plans),
    simulators: fateAmong(device.simulators),
    sessions: fateAmong([...device.sessions, ...live]),
  };

  const arriving = fileCandidates.filter((candidate) => fateOf.candidates(candidate) !== 'kept');
  const names = new Map([...device.candidates, ...arriving].map(({ id, name }) => [id, name]));

  return {
    fateOf,
    liveIds: new Set(live.map(({ id }) => id)),
    /** The sessions that the device keeps of deleted candidates. */
    nameless: device.sessions.filter(({ candidateId }) => candidateId === undefined),
    /** Gives a nameless session back to its candidate, if they are there after the restore. */
    named: (session: Session): Session => {
      const { candidateId } = session.planSnapshot;
      const candidateName = session.candidateId === undefined && names.get(candidateId);
      return candidateName ? { ...session, candidateId, candidateName } : session;
    },
  };
}

export type Survey = Awaited<ReturnType<typeof surveyDevice>>;
