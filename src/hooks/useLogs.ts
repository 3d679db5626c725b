import { useEffect, useState } from 'react';
import type { LogEntry } from '../domain/log';
import type { Stores } from '../store/stores';
import { useStores } from './useStores';

interface LoadedLogs {
  /** In the order of the ids. */
  logs: (readonly LogEntry[])[];
  /** False when anything could not be read. */
  isWhole: boolean;
}

async function loadLogs({ recentLogs, services }: Stores, sessionIds: string[]): Promise<LoadedLogs> {
  const results = await Promise.allSettled(
    sessionIds.map(async (id) => {
      const recent = recentLogs.get(id);
      return recent ? { records: recent, unreadable: 0 } : services.repository.loadLog(id);
    }),
  );
  return {
    logs: results.map((result) => (result.status === 'fulfilled' ? result.value.records : [])),
    isWhole: results.every((result) => result.status === 'fulfilled' && result.value.unreadable === 0),
  };
}

/** The logs of one or more sessions, or null until they have loaded. */
export function useLogs(sessionIds: readonly string[]): LoadedLogs | null {
  const stores = useStores();
  const ids = sessionIds.join();
  const [loaded, setLoaded] = useState<LoadedLogs & { ids: string }>();
  useEffect(() => {
    void loadLogs(stores, ids.split(',')).then((logs) => setLoaded({ ...logs, ids }));
  }, [stores, ids]);
  return loaded?.ids === ids ? loaded : null;
}
