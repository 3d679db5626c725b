import type { OnProgress } from '../services/storage/pacing';
import type { Stores } from './stores';

/** Reads what the first screen needs, picks up an unfinished lesson, and only then reads the bulk. */
export async function launch(stores: Stores) {
  const { settings, candidates, simulators, plans, history, session } = stores;
  await Promise.all([candidates.getState().load(), settings.getState().load()]);
  await simulators.getState().load();
  try {
    await session.getState().recover([...simulators.getState().records.values()]);
  } finally {
    await plans.getState().load();
    await history.getState().load();
  }
}

/** Reads everything again: after a restore, or to retry what could not be read. */
export async function reloadRecords(
  { settings, candidates, simulators, plans, history }: Stores,
  onProgress?: OnProgress,
) {
  for (const store of [settings, candidates, simulators, plans]) await store.getState().load();
  await history.getState().load(onProgress);
}
