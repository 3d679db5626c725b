import { loadSchool } from '../../../../test/school';
import {
  aLesson,
  first,
  keysHolding,
  largestValueBytes,
  launch,
  launchWith,
  smallSchool,
  stopAfterEveryWrite,
} from '../../../../test/school/storageChecks';

const school = smallSchool();
const candidate = first(school.candidates);
const { running, session, log } = aLesson(2, 5, { candidateId: candidate.id, candidateName: candidate.name });

test('the running lesson is one value, saved with one write and no read', async () => {
  const { store, repository, relaunch } = launch();
  expect(await repository.loadLive()).toBeNull();
  await repository.saveLive({ ...running, log: [] });
  const { read, write } = store.counts;
  await repository.saveLive(running);

  expect(store.counts).toMatchObject({ read, write: write + 1 });
  expect(store.snapshot()).toEqual({ 'simregia:live': JSON.stringify(running) });
  expect(await relaunch().loadLive()).toEqual(running);
});

test('it is saved while the history is still being read', async () => {
  const { store, repository } = await launchWith(school);
  const getItem = store.getItem.bind(store);
  store.getItem = (key) => (key === 'simregia:sessions' ? new Promise(() => {}) : getItem(key));
  void repository.sessions.load();
  await repository.saveLive(running);
  expect(await repository.loadLive()).toEqual(running);
});

test('ending it survives a stop after any write', async () => {
  const before = await launchWith(school);
  await before.repository.saveLive(running);
  const [untouched, ...later] = await stopAfterEveryWrite(before.store.snapshot(), (repository) =>
    repository.finishLive(session, log),
  );

  expect(untouched?.school).toEqual(school);
  expect(await untouched?.repository.loadLive()).toEqual(running);
  expect(later).toHaveLength(4);
  for (const found of later) {
    expect(found.school.sessions).toEqual([...school.sessions, session]);
    expect(found.school.logs).toEqual(new Map([...school.logs, [session.id, log]]));
    expect(JSON.parse(found.store.snapshot()['simregia:sessions'] ?? '')).toEqual(found.school.sessions);
    expect(await found.repository.loadLive()).toBeNull();
  }
});

test('a save that comes after the end does not revive it', async () => {
  const { repository, relaunch } = launch();
  await Promise.all([repository.finishLive(session, log), repository.saveLive(running)]);
  await repository.saveLive(running);
  expect(await relaunch().loadLive()).toBeNull();
});

describe('when it has ended but could not be moved to the history', () => {
  async function stuck() {
    const app = await launchWith(school);
    app.store.failOnce('write', 2);
    await expect(app.repository.finishLive(session, log)).rejects.toMatchObject({ fault: 'failed' });
    return app;
  }

  test('a full store still opens and says so, and the move is made once there is room', async () => {
    const { store, relaunch } = await stuck();
    store.fill();
    const repository = relaunch();
    expect(await loadSchool(repository)).toEqual(school);
    await expect(repository.loadLive()).rejects.toMatchObject({ fault: 'full' });
    store.recover();
    expect(await repository.loadLive()).toBeNull();
    expect((await loadSchool(repository)).sessions).toContainEqual(session);
  });

  test('a note written meanwhile is kept', async () => {
    const { repository, relaunch } = await stuck();
    await repository.sessions.save({ ...session, note: 'Bravo' });
    expect((await loadSchool(relaunch())).sessions).toContainEqual({ ...session, note: 'Bravo' });
  });

  test.each([true, false])(
    'a retry does not bring back a deleted name (erased: %s)',
    async (eraseSessions) => {
      const { store, repository } = await stuck();
      store.fill();
      await repository.removeCandidate(candidate.id, { eraseSessions });
      store.recover();
      await repository.finishLive(session, log);

      expect(keysHolding(store.snapshot(), candidate.name)).toEqual([]);
      expect(keysHolding(store.snapshot(), session.id)).toHaveLength(eraseSessions ? 0 : 2);
    },
  );
});

test('another unfinished lesson is kept, and comes next', async () => {
  const { repository, relaunch } = launch({ 'simregia:live': JSON.stringify(running) });
  const next = aLesson(3);
  await repository.saveLive(next.running);
  expect(await relaunch().loadLive()).toEqual(next.running);
  await repository.finishLive(next.session, next.log);
  expect(await repository.loadLive()).toEqual(running);
});

test.each([
  ['damaged', '{"session":'],
  ['too large to read', JSON.stringify(running).padEnd(2_200_000)],
])('a value that is %s is reported and kept, and lessons run beside it', async (_, value) => {
  const { store, repository, relaunch } = launch({ 'simregia:live': value });
  await expect(repository.loadLive()).rejects.toMatchObject({ fault: 'unreadable' });
  const next = aLesson(3);
  await repository.saveLive(next.running);
  expect(await relaunch().loadLive()).toEqual(next.running);
  await repository.finishLive(next.session, next.log);

  expect((await loadSchool(relaunch())).sessions).toEqual([next.session]);
  expect(store.snapshot()['simregia:live']).toBe(value);
});

test('a log of any length stays within the size of a value', async () => {
  const { store, repository, relaunch } = launch();
  const long = aLesson(4, 4000);
  await repository.saveLive(long.running);
  expect(await relaunch().loadLive()).toEqual(long.running);
  expect(largestValueBytes(store.snapshot())).toBeLessThanOrEqual(512_000);

  await repository.finishLive(long.session, long.log);
  expect(await relaunch().loadLog(long.session.id)).toEqual({ records: long.log, unreadable: 0 });
  expect(largestValueBytes(store.snapshot())).toBeLessThanOrEqual(512_000);

  await relaunch().sessions.remove(long.session.id);
  expect(store.snapshot()).toEqual({ 'simregia:sessions': '[]' });
}, 30_000);
