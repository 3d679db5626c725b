import { aCandidate } from '../../../../test/builders';
import { loadSchool, schoolEntries, type School } from '../../../../test/school';
import { BACKUP_DATE, backUp, preview, restore } from '../../../../test/school/backups';
import {
  aLesson,
  first,
  keysHolding,
  launch,
  launchWith,
  smallSchool,
  stopAfterEveryWrite,
} from '../../../../test/school/storageChecks';
import { MemoryFiles } from '../../../../test/standins/memoryFiles';
import { withoutCandidate } from '../../../domain/session';
import { pickBackup } from '../restore';

const LATER = '2030-01-01T10:00:00.000Z';

const school = smallSchool();
const session = first(school.sessions);
const candidate = first(school.candidates.filter(({ id }) => id === session.candidateId));

const fileOf = async (records: School) => (await backUp((await launchWith(records)).repository)).text;
const editFirst = <T>(records: T[], change: Partial<T>) => [
  { ...first(records), ...change },
  ...records.slice(1),
];

test('cancelling the picker gives no preview', async () => {
  expect(await pickBackup({ ...launch(), files: new MemoryFiles() }, jest.fn())).toBeNull();
});

test('the later edit wins, a tie keeps the device’s record, and nothing is deleted', async () => {
  const [colleagues, own] = [aCandidate(), aCandidate()];
  const device: School = {
    ...school,
    candidates: [...editFirst(school.candidates, { notes: 'A tie' }), own],
    plans: editFirst(school.plans, { title: 'Later here', updatedAt: LATER }),
  };
  const inFile: School = {
    ...school,
    candidates: [...school.candidates, colleagues],
    plans: editFirst(school.plans, { title: 'Later only as text', updatedAt: '2030-01-01T10:30:00+01:00' }),
    simulators: editFirst(school.simulators, { name: 'Renamed', updatedAt: LATER }),
    sessions: editFirst(school.sessions, { note: 'Later there', updatedAt: LATER }),
  };
  const { store, repository } = await launchWith(device);

  const { apply, ...shown } = await preview(repository, await fileOf(inFile));
  expect(shown).toEqual({
    createdAt: BACKUP_DATE,
    broughtBack: 0,
    changes: {
      candidates: { added: 1, replaced: 0, kept: 3 },
      plans: { added: 0, replaced: 0, kept: 6 },
      simulators: { added: 0, replaced: 1, kept: 1 },
      sessions: { added: 0, replaced: 1, kept: 8 },
    },
  });
  expect(store.counts.write).toBe(0);

  await apply(jest.fn());
  expect(await loadSchool(repository)).toEqual({
    ...inFile,
    candidates: [...device.candidates, colleagues],
    plans: device.plans,
  });
  const writes = store.counts.write;
  await apply(jest.fn());
  expect(store.counts.write).toBe(writes);
});

test('an edit made while the preview is open is kept', async () => {
  const { repository } = launch();
  const { apply } = await preview(repository, await fileOf(school));
  const edited = { ...candidate, notes: 'Just now', updatedAt: LATER };
  await repository.candidates.save(edited);
  await apply(jest.fn());
  expect((await loadSchool(repository)).candidates).toContainEqual(edited);
});

test('a deleted candidate comes back, and their sessions get the name and keep a later note', async () => {
  const { store, repository } = await launchWith(school);
  await repository.removeCandidate(candidate.id, { eraseSessions: false });
  const note = { note: 'Written since', updatedAt: LATER };
  await repository.sessions.save({ ...withoutCandidate(session), ...note });
  const file = await fileOf(school);
  expect(await preview(repository, file)).toMatchObject({
    broughtBack: 1,
    changes: { candidates: { added: 1 } },
  });

  for (const found of await stopAfterEveryWrite(store.snapshot(), (stopping) => restore(stopping, file))) {
    await restore(found.repository, file);
    const { candidates, sessions } = await loadSchool(found.repository);
    expect(candidates).toContainEqual(candidate);
    expect(sessions).toEqual(editFirst(school.sessions, note));
  }
});

test('a candidate whom a colleague deleted keeps their name here', async () => {
  const { repository } = await launchWith(school);
  const edited = { ...session, note: 'From a colleague', updatedAt: LATER };
  await restore(
    repository,
    await fileOf({ ...school, candidates: [], plans: [], sessions: [withoutCandidate(edited)] }),
  );
  expect(first((await loadSchool(repository)).sessions)).toEqual(edited);
});

test('the live session, its candidate, its plan and its simulator are not touched', async () => {
  const { running, ...ended } = aLesson(2, 5, {
    candidateId: first(school.candidates).id,
    planId: first(school.plans).id,
    simulatorId: first(school.simulators).id,
  });
  const file = await fileOf({
    candidates: editFirst(school.candidates, { name: 'Renamed', updatedAt: LATER }),
    plans: editFirst(school.plans, { title: 'Renamed', updatedAt: LATER }),
    simulators: editFirst(school.simulators, { port: 1, updatedAt: LATER }),
    sessions: [{ ...ended.session, updatedAt: LATER }],
    logs: new Map([[ended.session.id, ended.log]]),
  });
  const { store, repository } = await launchWith(school);
  await repository.saveLive(running);
  const before = store.snapshot();
  await restore(repository, file);
  expect(store.snapshot()).toEqual(before);
});

test('a stop after any write leaves only whole sessions, and a repeat finishes the restore', async () => {
  const twoBatches = smallSchool({ sessions: 55, entriesEach: 2 });
  const file = await fileOf(twoBatches);
  const relaunches = await stopAfterEveryWrite({}, (repository) => restore(repository, file));
  const whole = first(relaunches.splice(-1));
  expect(whole.school).toEqual(twoBatches);
  expect(relaunches.length).toBeGreaterThan(60);

  for (const { school: found, store, repository } of relaunches) {
    for (const [id, log] of found.logs) expect(log).toEqual(twoBatches.logs.get(id));
    await restore(repository, file);
    expect(store.snapshot()).toEqual(whole.store.snapshot());
  }
}, 60_000);

test('running out of room is named, leaves no stray log, and a repeat finishes the restore', async () => {
  const { store, repository } = launch();
  const file = await fileOf(school);
  store.capacityBytes = file.length / 2;
  await expect(restore(repository, file)).rejects.toMatchObject({ fault: 'full' });
  expect(keysHolding(store.snapshot(), 'simregia:log:')).toEqual([]);
  store.recover();
  await restore(repository, file);
  expect(await loadSchool(repository)).toEqual(school);
});

test('a restore mends damaged pages and logs without overwriting them', async () => {
  const log = school.logs.get(session.id) ?? [];
  const logKey = `simregia:log:${session.id}`;
  const { store, repository } = launch({
    ...(await schoolEntries(school)),
    'simregia:plans': '[{"id":',
    [logKey]: JSON.stringify(editFirst<object>(log, { atSec: 'soon' })),
  });
  await restore(repository, await fileOf(school));

  expect(await repository.plans.load()).toEqual({ records: school.plans, unreadable: 1 });
  expect(await repository.loadLog(session.id)).toEqual({ records: log, unreadable: 0 });
  expect(store.snapshot()['simregia:plans']).toBe('[{"id":');
  expect(store.snapshot()[logKey]).toContain('soon');
});

test('an older copy restored while a page failed to read does not hide the later edit', async () => {
  const plans = editFirst(school.plans, { title: 'Later here', updatedAt: LATER });
  const { store, repository, relaunch } = await launchWith({ ...school, plans });
  store.failWhen = ({ key }) => key === 'simregia:plans';
  await restore(repository, await fileOf(school));
  store.recover();
  expect((await loadSchool(relaunch())).plans).toEqual(plans);
});
