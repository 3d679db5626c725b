import { aPlan, aSession } from '../../../../test/builders';
import { loadSchool, schoolEntries, type School } from '../../../../test/school';
import {
  aLesson,
  first,
  keysHolding,
  launch,
  launchWith,
  smallSchool,
  stopAfterEveryWrite,
} from '../../../../test/school/storageChecks';
import { withoutCandidate, type Session } from '../../../domain/session';

const school = smallSchool({ candidates: 20, sessions: 200, entriesEach: 2 });
const leaver = first(school.candidates);
leaver.notes = 'Porta gli occhiali';
const theirSessions = school.sessions.filter(({ candidateId }) => candidateId === leaver.id);

function withSessions(sessions: Session[]): School {
  return { ...school, sessions, logs: new Map(sessions.map(({ id }) => [id, school.logs.get(id) ?? []])) };
}

function withoutLeaver(eraseSessions: boolean): School {
  const sessions = school.sessions.flatMap((session) => {
    if (!theirSessions.includes(session)) return session;
    return eraseSessions ? [] : { ...session, candidateId: undefined, candidateName: '' };
  });
  return {
    ...withSessions(sessions),
    candidates: school.candidates.slice(1),
    plans: school.plans.filter(({ candidateId }) => candidateId !== leaver.id),
  };
}

describe.each([false, true])('deleting a candidate (erasing their sessions: %s)', (eraseSessions) => {
  const after = withoutLeaver(eraseSessions);
  const traces = [leaver.name, leaver.notes, ...(eraseSessions ? [leaver.id] : [])];
  const keysWithTraces = (entries: Record<string, string>) =>
    traces.flatMap((it) => keysHolding(entries, it));

  test('is undone or whole after a stop at any write', async () => {
    const entries = await schoolEntries(school);
    expect(keysHolding(entries, leaver.id)).toContain('simregia:sessions:2');
    const [untouched, ...later] = await stopAfterEveryWrite(entries, (repository) =>
      repository.removeCandidate(leaver.id, { eraseSessions }),
    );
    expect(untouched?.school).toEqual(school);
    expect(later).toHaveLength(6 + (eraseSessions ? theirSessions.length : 0));
    for (const found of later) {
      expect(found.school).toEqual(after);
      expect(keysWithTraces(found.store.snapshot())).toEqual([]);
    }
  }, 30_000);

  test('works when the store is full', async () => {
    const { store, repository, relaunch } = await launchWith(school);
    store.fill();
    await repository.removeCandidate(leaver.id, { eraseSessions });
    expect(await loadSchool(relaunch())).toEqual(after);
  });

  test('after a failure is not carried on by the next launch, and a repeat finishes it', async () => {
    const { store, repository, relaunch } = await launchWith(school);
    store.failOnce('write', 2);
    await expect(repository.removeCandidate(leaver.id, { eraseSessions })).rejects.toMatchObject({
      fault: 'failed',
    });
    expect((await relaunch().candidates.load()).records).toContainEqual(leaver);
    await repository.removeCandidate(leaver.id, { eraseSessions });
    expect(await loadSchool(relaunch())).toEqual(after);
  });

  test('covers second copies, damaged records and snapshots', async () => {
    const session = first(theirSessions);
    const planSnapshot = aPlan({ candidateId: leaver.id });
    const lent = aSession({ planSnapshot, candidateId: first(after.candidates).id });
    const { store, repository } = launch({
      ...(await schoolEntries(school)),
      'simregia:candidates:2': JSON.stringify([leaver]),
      'simregia:plans:2': JSON.stringify([{ ...planSnapshot, durationMin: 'long' }]),
      'simregia:sessions:9': JSON.stringify([
        session,
        { ...session, id: undefined },
        withoutCandidate(aSession({ planSnapshot })),
        lent,
      ]),
    });
    await repository.removeCandidate(leaver.id, { eraseSessions });
    expect(keysWithTraces(store.snapshot())).toEqual([]);
    expect((await repository.sessions.load()).records.map(({ id }) => id)).toContain(lent.id);
  });

  test('is refused while their records may be on an unreadable page, but not for somebody else’s', async () => {
    const damaged = JSON.stringify([first(theirSessions)]).slice(0, -9);
    const { store, repository } = launch({
      ...(await schoolEntries(school)),
      'simregia:sessions:9': damaged,
    });
    const remove = (id: string) => repository.removeCandidate(id, { eraseSessions });
    const other = first(after.candidates);

    await expect(remove(leaver.id)).rejects.toMatchObject({ fault: 'unreadable' });
    store.failWhen = ({ key }) => key === 'simregia:plans';
    await expect(remove(other.id)).rejects.toMatchObject({ fault: 'unreadable' });
    expect(store.counts.write).toBe(0);

    store.recover();
    await remove(other.id);
    expect(store.snapshot()['simregia:sessions:9']).toBe(damaged);
  });
});

test('erasure takes the candidate’s damaged live value too', async () => {
  const damaged = JSON.stringify({ session: first(theirSessions) }).slice(0, -9);
  const { store, repository } = launch({ ...(await schoolEntries(school)), 'simregia:live': damaged });
  await repository.removeCandidate(leaver.id, { eraseSessions: true });
  expect(keysHolding(store.snapshot(), leaver.id)).toEqual([]);
});

test('nothing in the live session can be deleted', async () => {
  const { store, repository } = await launchWith(school);
  const simulatorId = first(school.simulators).id;
  const { running } = aLesson(2, 5, { candidateId: leaver.id, simulatorId });
  await repository.saveLive(running);
  const before = store.snapshot();

  await expect(repository.removeCandidate(leaver.id, { eraseSessions: true })).rejects.toThrow();
  await expect(repository.simulators.remove(simulatorId)).rejects.toThrow();
  await expect(repository.sessions.remove(running.session.id)).rejects.toThrow();
  expect(store.snapshot()).toEqual(before);
});

test('nor can a candidate whose lesson is still waiting for room to be saved', async () => {
  const { store, repository } = await launchWith(school);
  const { session, log } = aLesson(2, 5, { candidateId: leaver.id });
  const erase = () => repository.removeCandidate(leaver.id, { eraseSessions: true });
  store.fill();
  await expect(repository.finishLive(session, log)).rejects.toMatchObject({ fault: 'full' });
  await expect(erase()).rejects.toMatchObject({ fault: 'failed' });

  store.recover();
  await repository.finishLive(session, log);
  await erase();
  expect(keysHolding(store.snapshot(), leaver.id)).toEqual([]);
});

describe('deleting a session', () => {
  const { id } = first(school.sessions);
  const after = withSessions(school.sessions.slice(1));

  test('is undone or whole after a stop at any write', async () => {
    const found = await stopAfterEveryWrite(await schoolEntries(school), ({ sessions }) =>
      sessions.remove(id),
    );
    expect(found.map(({ school }) => school)).toEqual([school, after, after, after, after]);
  });

  test('works when the store is full, and makes room', async () => {
    const { store, repository, relaunch } = await launchWith(school);
    store.fill();
    await repository.sessions.remove(id);
    const plan = aPlan({ candidateId: leaver.id });
    await repository.plans.save(plan);
    expect(await loadSchool(relaunch())).toEqual({ ...after, plans: [...school.plans, plan] });
  });
});
