import type { Repository } from '../../src/services/storage/repository';
import { sampleSchool } from './sampleSchool';

async function isEmpty(repository: Repository): Promise<boolean> {
  const { candidates, simulators, plans, sessions } = repository;
  for (const collection of [candidates, simulators, plans, sessions]) {
    const { records, unreadable } = await collection.load();
    if (records.length > 0 || unreadable > 0) return false;
  }
  return (await repository.loadLive()) === null;
}

/** Fills an empty store, and leaves any other as it is. Rejects, having written nothing, if a read fails. */
export async function storeSampleSchool(repository: Repository, nowMs: number): Promise<void> {
  if (!(await isEmpty(repository))) return;
  const { candidates, plans, simulators, lessons, settings } = sampleSchool(nowMs);
  await repository.updateSettings(settings);
  await repository.simulators.saveAll(simulators);
  await repository.candidates.saveAll(candidates);
  await repository.plans.saveAll(plans);
  await repository.restoreSessions(
    lessons.map(({ session }) => session),
    new Map(lessons.map(({ session, log }) => [session.id, log])),
  );
}
