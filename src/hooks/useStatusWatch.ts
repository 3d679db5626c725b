import { useEffect, useState } from 'react';
import { formatAddress } from '../domain/address';
import { sortedSimulators } from '../store/selectors';
import { useAppState } from './useAppState';
import { useSimulators, useStores } from './useStores';

/** Keeps the simulators' status dots live while they can be seen. */
export function useStatusWatch(isVisible: boolean) {
  const { status, simulators } = useStores();
  // Becoming active again restarts the probes, which retries one that iOS refused behind its prompt.
  const [isActive, setActive] = useState(true);
  useAppState((state) => setActive(state === 'active'));
  // A probe's own result changes the records, so only a new address may restart the watch.
  const addresses = useSimulators((state) =>
    sortedSimulators(state)
      .map((simulator) => simulator.id + formatAddress(simulator))
      .join(),
  );

  useEffect(() => {
    if (isVisible && isActive) return status.getState().watch(sortedSimulators(simulators.getState()));
  }, [isVisible, isActive, addresses, status, simulators]);
}
