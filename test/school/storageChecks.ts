import type { LogEntry } from '../../src/domain/log';
import type { SavedLesson } from '../../src/domain/savedLesson';
import type { Session } from '../../src/domain/session';
import { createRepository } from '../../src/services/storage/createRepository';
import type { Repository } from '../../src/services/storage/repository';
import { asFault } from '../../src/services/storage/storageError';
import { MemoryStore } from '../standins/memoryStore';
import { generateSchool, type School, type SchoolSize } from './generateSchool';
import { loadSchool, schoolEntries } from './storedSchool';

type Entries = Record<string, string>;

export function first<T>(items: Iterable<T>): T {
  const [item] = items;
  if (item === undefined) throw new Error('Expected at least one item');
  return item;
}

export function launch(entries: Entries = {}) {
  const store = new MemoryStore(entries);
  return { store, repository: createRepository(store), relaunch: () => createRepository(store) };
}

export const smallSchool = (size: Partial<SchoolSize> & { seed?: number } = {}) =>
  generateSchool({ seed: 1, candidates: 3, plansEach: 2, sessions: 9, entriesEach: 5, ...size });

export const launchWith = async (school: School) => launch(await schoolEntries(school));

/** A lesson as it is saved while it runs, and as it is handed over at its end. */
export function aLesson(seed: number, entriesEach = 5, overrides: Partial<Session> = {}) {
  const school = smallSchool({ seed, candidates: 1, sessions: 1, entriesEach });
  const session: Session = { ...first(school.sessions), ...overrides };
  const log: LogEntry[] = first(school.logs.values());
  const running: SavedLesson = {
    session: { ...session, state: 'running', endReason: null, endedAt: undefined },
    log: log.slice(0, -1),
    cursorSec: session.elapsedSec,
    savedAt: new Date(Date.parse(session.startedAt) + seed * 1000).toISOString(),
  };
  return { running, session, log };
}

export const largestValueBytes = (entries: Entries) =>
  Object.values(entries).reduce((most, value) => Math.max(most, Buffer.byteLength(value)), 0);

export const keysHolding = (entries: Entries, text: string) =>
  Object.keys(entries).filter((key) => `${key} ${entries[key]}`.includes(text));

/** Logs without a session, plans and named sessions without a candidate, and markers of unfinished work. */
function orphans(entries: Entries, { candidates, plans, sessions }: School): string[] {
  const ids = new Set([...candidates, ...sessions].map(({ id }) => id));
  return [
    ...Object.keys(entries).filter((key) => {
      const [, kind, id = ''] = key.split(':');
      return kind === 'removing' || kind === 'restoring' || (kind === 'log' && !ids.has(id));
    }),
    ...[...plans, ...sessions].filter((it) => it.candidateId && !ids.has(it.candidateId)).map(({ id }) => id),
  ];
}

/**
 * Makes the change once for each of its writes, kills the app after that write, relaunches, and checks that all
 * is readable and nothing is an orphan. The last run is not stopped. Returns what each relaunch found.
 */
export async function stopAfterEveryWrite(
  entries: Entries,
  change: (repository: Repository) => Promise<unknown>,
) {
  const relaunches: { school: School; store: MemoryStore; repository: Repository }[] = [];
  for (let finished = false; !finished;) {
    const { store, repository, relaunch } = launch(entries);
    store.stopAfter('write', relaunches.length);
    finished = (await change(repository).then(() => true, asFault)) === true;
    store.recover();

    const relaunched = relaunch();
    const school = await loadSchool(relaunched);
    expect(orphans(store.snapshot(), school)).toEqual([]);
    relaunches.push({ school, store, repository: relaunched });
  }
  return relaunches;
}
