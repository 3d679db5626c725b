import { createRepository } from '../../src/services/storage/createRepository';
import type { Loaded, Repository } from '../../src/services/storage/repository';
import { MemoryStore } from '../standins/memoryStore';
import type { School } from './generateSchool';

/** The keys and values that the real repository writes for a school. */
export async function schoolEntries(school: School): Promise<Record<string, string>> {
  const store = new MemoryStore();
  const repository = createRepository(store);
  await repository.simulators.saveAll(school.simulators);
  await repository.candidates.saveAll(school.candidates);
  await repository.plans.saveAll(school.plans);
  await repository.sessions.saveAll(school.sessions);
  for (const log of school.logs) await repository.restoreSessions([], new Map([log]));
  return store.snapshot();
}

/** Every record of a repository. Throws if anything is unreadable. */
export async function loadSchool(repository: Repository): Promise<School> {
  const whole = <T>({ records, unreadable }: Loaded<T>) => {
    if (unreadable > 0) throw new Error(`${unreadable} pages or records could not be read`);
    return records;
  };
  const school: School = {
    candidates: whole(await repository.candidates.load()),
    simulators: whole(await repository.simulators.load()),
    plans: whole(await repository.plans.load()),
    sessions: whole(await repository.sessions.load()),
    logs: new Map(),
  };
  for (const { id } of school.sessions) school.logs.set(id, whole(await repository.loadLog(id)));
  return school;
}
