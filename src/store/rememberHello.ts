import type { Simulator, SimulatorInfo } from '../domain/simulator';
import { isoNow, type Clock } from '../services/clock';
import type { CollectionState } from './collectionStore';

/** Probes come every few seconds, and "last seen" is shown only as a day. */
const SEEN_AGAIN_MS = 10 * 60_000;

const fingerprint = ({ model, cars }: Pick<Simulator, 'model' | 'cars'>) => JSON.stringify([model, cars]);

/** Caches what a simulator said of itself, for the car list and for when it is offline. */
export async function rememberHello(
  simulators: CollectionState<Simulator>,
  id: string,
  { model, cars }: SimulatorInfo,
  clock: Clock,
) {
  const known = simulators.records.get(id);
  if (!known) return;
  const seenLately =
    known.lastSeenAt !== undefined && clock.now() - Date.parse(known.lastSeenAt) < SEEN_AGAIN_MS;
  if (seenLately && fingerprint(known) === fingerprint({ model, cars })) return;

  const seen = (simulator: Simulator) => ({ ...simulator, model, cars, lastSeenAt: isoNow(clock) });
  // Shown before it is stored, so that Test works, and complains only once, on a full disk.
  simulators.mirror((records) => records.set(id, seen(known)));
  await simulators.update(id, seen);
}
