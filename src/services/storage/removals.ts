import type { Candidate } from '../../domain/candidate';
import type { LessonPlan } from '../../domain/plan';
import { withoutCandidate, type Session } from '../../domain/session';
import type { Simulator } from '../../domain/simulator';
import type { History } from './history';
import type { KeySpace } from './keySpace';
import { KEYS } from './storeFormat';
import type { LiveSlots } from './liveSlots';
import type { PagedCollection } from './pagedCollection';
import { asFault, faultOf, StorageError } from './storageError';
import { ownerOf, type ItemEdit } from './storedRecord';

interface Records {
  space: KeySpace;
  candidates: PagedCollection<Candidate>;
  plans: PagedCollection<LessonPlan>;
  simulators: PagedCollection<Simulator>;
  history: History;
  live: LiveSlots;
}

type Removal = 'session' | 'candidate' | 'candidate+sessions';

async function refuseIfLive(live: LiveSlots, isAffected: (session: Session) => boolean) {
  if ((await live.running()).some(isAffected)) throw new StorageError('failed', 'It is in the live session');
}

/**
 * Runs a removal under a marker, by which the next launch finishes it after a stop. The marker never outlasts
 * a failure, since the instructor may go on using the record. Every removal takes the record itself last, so
 * until then it stays listed and a repeat finishes the work.
 */
async function marked(space: KeySpace, removal: Removal, id: string, steps: () => Promise<void>) {
  const marker = `${KEYS.removing}:${removal}:${id}`;
  try {
    await space.write(marker, 'true').catch((error: unknown) => {
      // Deleting is the way out of a full store, so it goes ahead unmarked.
      if (faultOf(error) !== 'full') throw error;
    });
    await steps();
  } finally {
    await space.withdraw([marker]);
  }
}

export async function removeSimulator({ simulators, live }: Records, id: string) {
  await refuseIfLive(live, (session) => session.simulatorId === id);
  await simulators.remove(id);
}

export async function removeSession({ space, history, live }: Records, id: string) {
  await refuseIfLive(live, (session) => session.id === id);
  await marked(space, 'session', id, async () => {
    await history.removeLogs([id]);
    await live.release(id);
    await history.sessions.remove(id);
  });
}

/** What becomes of a session when this candidate goes. */
const sessionEdit =
  (candidateId: string, erase: boolean): ItemEdit =>
  (item) => {
    const owner = ownerOf(item);
    if (owner !== candidateId && item?.planSnapshot?.candidateId !== candidateId) return item;
    if (owner === candidateId && erase) return undefined;
    const session = { ...item, planSnapshot: { ...item?.planSnapshot, candidateId: owner } } as Session;
    return owner === candidateId ? withoutCandidate(session) : session;
  };

export async function removeCandidate(records: Records, id: string, erase: boolean) {
  const { space, history, live } = records;
  const editSession = sessionEdit(id, erase);
  const isAffected = (session: Session) => editSession(session) !== session;
  await refuseIfLive(live, isAffected);
  const slots = (await live.list()).filter((slot) =>
    slot.lesson ? isAffected(slot.lesson.session) : (slot.text?.includes(id) ?? true),
  );
  // A damaged live value holds one candidate's lesson, so erasing them can take all of it.
  if (slots.some((slot) => !slot.lesson && !(erase && slot.text))) throw new StorageError('unreadable');
  const sessions = await history.sessions.search(id);
  const plans = await records.plans.search(id);
  const candidates = await records.candidates.search(id);
  const erasedIds = [...sessions.items, ...slots.map(({ lesson }) => lesson?.session ?? null)].flatMap(
    (item) => (item?.id && !editSession(item) ? [item.id] : []),
  );

  await marked(space, erase ? 'candidate+sessions' : 'candidate', id, async () => {
    await history.removeLogs(erasedIds);
    // A lesson stays in its slot past its end when the store is too full to move it.
    for (const { key, lesson } of slots) {
      const session = lesson && (editSession(lesson.session) as Session | undefined);
      await (session ? live.save({ ...lesson, session }) : space.remove([key]));
    }
    await sessions.edit(editSession);
    await plans.edit((item) => (ownerOf(item) === id ? undefined : item));
    await candidates.edit((item) => (item?.id === id ? undefined : item));
  });
}

/** One that cannot be finished now is given up. Its record stays listed, and a repeat reports the fault. */
export async function finishRemovals(records: Records) {
  for (const marker of records.space.startingWith(`${KEYS.removing}:`)) {
    const [removal, id] = marker.split(':').slice(-2) as [Removal, string];
    const finishing =
      removal === 'session'
        ? removeSession(records, id)
        : removeCandidate(records, id, removal === 'candidate+sessions');
    if (await finishing.catch(asFault)) await records.space.withdraw([marker]).catch(asFault);
  }
}
