import { candidateSchema } from '../../domain/candidate';
import { planSchema } from '../../domain/plan';
import { simulatorSchema } from '../../domain/simulator';
import { History } from './history';
import { KeySpace } from './keySpace';
import type { KeyValueStore } from './keyValueStore';
import { KEYS } from './storeFormat';
import { LiveSlots } from './liveSlots';
import { PagedCollection } from './pagedCollection';
import { finishRemovals, removeCandidate, removeSession, removeSimulator } from './removals';
import type { Collection, Repository } from './repository';
import { asFault } from './storageError';
import type { StoredRecord } from './storedRecord';
import { StoredSettings } from './storedSettings';

async function openRecords(store: KeyValueStore) {
  const space = await KeySpace.open(store);
  const history = new History(space);
  const records = {
    space,
    history,
    candidates: new PagedCollection(space, KEYS.candidates, candidateSchema),
    plans: new PagedCollection(space, KEYS.plans, planSchema),
    simulators: new PagedCollection(space, KEYS.simulators, simulatorSchema),
    live: new LiveSlots(space, history),
    settings: new StoredSettings(space),
  };
  // A fault here must not lock the records away. The next launch tries again, and `loadLive` reports its own.
  await history.recover().catch(asFault);
  await finishRemovals(records);
  await records.live.recover().catch(asFault);
  return records;
}

type Records = Awaited<ReturnType<typeof openRecords>>;

/** The first call checks the format and finishes any interrupted change. If that fails, the next one tries again. */
export function createRepository(store: KeyValueStore): Repository {
  let opening: Promise<Records> | undefined;
  const opened = () =>
    (opening ??= openRecords(store).catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));

  const collection = <T extends StoredRecord>(
    pick: (records: Records) => PagedCollection<T>,
  ): Omit<Collection<T>, 'remove'> => ({
    load: async (onProgress) => pick(await opened()).load(onProgress),
    save: async (record) => pick(await opened()).saveAll([record]),
    saveAll: async (records) => pick(await opened()).saveAll(records),
  });

  return {
    candidates: collection(({ candidates }) => candidates),
    plans: { ...collection(({ plans }) => plans), remove: async (id) => (await opened()).plans.remove(id) },
    simulators: {
      ...collection(({ simulators }) => simulators),
      remove: async (id) => removeSimulator(await opened(), id),
    },
    sessions: {
      ...collection(({ history }) => history.sessions),
      remove: async (id) => removeSession(await opened(), id),
    },
    loadLog: async (sessionId) => (await opened()).history.log(sessionId).load(),
    removeCandidate: async (id, { eraseSessions }) => removeCandidate(await opened(), id, eraseSessions),
    restoreSessions: async (sessions, logs) => (await opened()).history.restore(sessions, logs),

    loadLive: async () => (await opened()).live.load(),
    saveLive: async (lesson) => (await opened()).live.save(lesson),
    finishLive: async (session, log) => (await opened()).live.finish({ session, log: [...log] }),
    listLive: async () => (await opened()).live.running(),

    loadSettings: async () => (await opened()).settings.load(),
    updateSettings: async (change) => (await opened()).settings.update(change),
  };
}
