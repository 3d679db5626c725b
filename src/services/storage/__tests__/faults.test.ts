import { aCandidate } from '../../../../test/builders';
import { loadSchool, schoolEntries } from '../../../../test/school';
import { aLesson, launch, launchWith, smallSchool } from '../../../../test/school/storageChecks';
import type { Repository } from '../repository';
import { asFault, writeFault } from '../storageError';

const [anna, marco] = [aCandidate({ name: 'Anna' }), aCandidate({ name: 'Marco' })];

const launchReads = (repository: Repository): (() => Promise<unknown>)[] => [
  repository.loadSettings,
  repository.candidates.load,
  repository.simulators.load,
  repository.loadLive,
  repository.plans.load,
  repository.sessions.load,
];

describe('what cannot be read', () => {
  test('with any one read failing at launch, adding a candidate destroys nothing', async () => {
    const school = smallSchool();
    const before = await launchWith(school);
    const settings = await before.repository.updateSettings({ language: 'de' });
    const { running } = aLesson(2);
    await before.repository.saveLive(running);
    const entries = { ...before.store.snapshot(), 'simregia:format': '1' };

    let failing = 0;
    for (let hasFailed = true; hasFailed; failing += 1) {
      const { store, repository, relaunch } = launch(entries);
      store.failOnce('read', failing);
      for (const read of launchReads(repository)) await read().catch(asFault);
      await repository.candidates.save(anna);
      hasFailed = store.counts.read > failing;
      store.recover();

      expect(await loadSchool(relaunch())).toEqual({ ...school, candidates: [...school.candidates, anna] });
      expect(await relaunch().loadSettings()).toEqual(settings);
      expect(await relaunch().loadLive()).toEqual(running);
    }
    expect(failing).toBeGreaterThan(8);
  });

  test('a bad record hides no others, and outlasts saves and removals beside it', async () => {
    const bad = [{ ...marco, name: 7 }, null, 'text', { note: 'no id' }];
    const { store, repository } = launch({ 'simregia:candidates': JSON.stringify([anna, ...bad]) });
    expect(await repository.candidates.load()).toEqual({ records: [anna], unreadable: 4 });

    await repository.candidates.save(marco);
    await repository.removeCandidate(anna.id, { eraseSessions: true });
    expect(store.snapshot()['simregia:candidates']).toBe(JSON.stringify(bad));
    expect(await repository.candidates.load()).toEqual({ records: [marco], unreadable: 3 });
  });

  test.each([
    ['is cut off', JSON.stringify([anna]).slice(0, -9)],
    ['is no array', '{}'],
    ['is empty', ''],
    ['is over 2 MB', JSON.stringify([anna]).padEnd(2_200_000)],
  ])('a page that %s is counted, and new records go on the next', async (_, value) => {
    const { store, repository, relaunch } = launch({ 'simregia:candidates': value });
    await repository.candidates.save(marco);
    expect(await relaunch().candidates.load()).toEqual({ records: [marco], unreadable: 1 });
    expect(store.snapshot()['simregia:candidates']).toBe(value);
  });

  test('a listed key that reads as null, as on iOS after a failed read, is not taken for empty', async () => {
    const { store, repository, relaunch } = launch({ 'simregia:candidates': JSON.stringify([anna]) });
    const getItem = jest.spyOn(store, 'getItem').mockResolvedValue(null);
    await repository.candidates.save(marco);
    getItem.mockRestore();
    expect((await relaunch().candidates.load()).records).toEqual([anna, marco]);
  });

  test('trying again finds what a failed listing or read had hidden', async () => {
    const { store, repository } = launch({ 'simregia:candidates': JSON.stringify([anna]) });
    store.failOnce('read');
    await expect(repository.candidates.load()).rejects.toMatchObject({ fault: 'unreadable' });
    store.failWhen = ({ key }) => key === 'simregia:candidates';
    expect(await repository.candidates.load()).toEqual({ records: [], unreadable: 1 });
    store.recover();
    expect(await repository.candidates.load()).toEqual({ records: [anna], unreadable: 0 });
  });

  test('a save is refused while every read fails, and works afterwards', async () => {
    const { store, repository, relaunch } = launch();
    await repository.candidates.save(anna);
    store.failWhen = ({ kind }) => kind === 'read';
    await expect(repository.candidates.save(marco)).rejects.toMatchObject({ fault: 'unreadable' });
    store.recover();
    await repository.candidates.save(marco);
    expect(await relaunch().candidates.load()).toEqual({ records: [anna, marco], unreadable: 0 });
  });

  test('a record that could not be read back is refused', async () => {
    const { store, repository } = launch();
    await expect(repository.candidates.save({ ...anna, name: '' })).rejects.toMatchObject({
      fault: 'failed',
    });
    expect(store.snapshot()).toEqual({});
  });

  test('a newer format refuses every call and is not touched', async () => {
    const { store, repository } = launch({
      ...(await schoolEntries(smallSchool())),
      'simregia:format': '2',
      [`simregia:removing:candidate:${anna.id}`]: 'true',
    });
    const { running, session, log } = aLesson(2);
    const calls = [
      ...launchReads(repository),
      () => repository.candidates.save(anna),
      () => repository.sessions.remove(session.id),
      () => repository.removeCandidate(anna.id, { eraseSessions: true }),
      () => repository.loadLog(session.id),
      () => repository.saveLive(running),
      () => repository.finishLive(session, log),
      () => repository.updateSettings({ language: 'it' }),
    ];
    for (const call of calls) await expect(call()).rejects.toMatchObject({ fault: 'newerFormat' });
    expect(store.counts.write).toBe(0);
  });
});

describe('a failed write', () => {
  test.each([
    ['Android', [new Error('database or disk is full (code 13 SQLITE_FULL[13])')]],
    ['older Android', [new Error('database or disk is full (code 13)')]],
    [
      'iOS in Italian',
      [new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "Spazio"')],
    ],
    ['a file system', new Error('write failed: ENOSPC (No space left on device)')],
    ['a browser', new DOMException('Setting the value exceeded the quota.', 'QuotaExceededError')],
    ['older Firefox', new DOMException('Maximum size reached', 'NS_ERROR_DOM_QUOTA_REACHED')],
  ])('is known as full on %s', (_, error) => {
    expect(writeFault(error).fault).toBe('full');
  });

  test('names its cause, and the same save works once that is gone', async () => {
    const { store, repository } = launch();
    store.fill();
    await expect(repository.candidates.save(anna)).rejects.toMatchObject({ fault: 'full' });
    store.recover();
    store.failOnce('write');
    await expect(repository.candidates.save(anna)).rejects.toMatchObject({ fault: 'failed' });
    await repository.candidates.save(anna);
    expect(store.snapshot()).toEqual({ 'simregia:candidates': JSON.stringify([anna]) });
  });

  test('does not come back from the cache in which iOS keeps it', async () => {
    const { store, repository } = launch();
    const multiSet = store.multiSet.bind(store);
    jest.spyOn(store, 'multiSet').mockImplementationOnce(async (entries) => {
      await multiSet(entries);
      throw new Error('Failed to write value.');
    });
    await expect(repository.candidates.save(anna)).rejects.toMatchObject({ fault: 'failed' });
    await repository.candidates.save(marco);
    expect((await repository.candidates.load()).records).toEqual([marco]);
  });
});

describe('settings', () => {
  test('the controller id and changes made at once all survive a relaunch', async () => {
    const { repository, relaunch } = launch();
    const defaults = await repository.loadSettings();
    expect(await relaunch().loadSettings()).toEqual(defaults);
    await Promise.all([
      repository.updateSettings({ language: 'it' }),
      repository.updateSettings({ hapticCue: false }),
    ]);
    expect(await relaunch().loadSettings()).toEqual({ ...defaults, language: 'it', hapticCue: false });
  });

  test('a damaged value is reported and kept, and a change starts afresh beside it', async () => {
    const { store, repository, relaunch } = launch({ 'simregia:settings': '{"language":' });
    await expect(repository.loadSettings()).rejects.toMatchObject({ fault: 'unreadable' });
    const settings = await repository.updateSettings({ language: 'de' });
    expect(await relaunch().loadSettings()).toEqual({ ...settings, language: 'de' });
    expect(store.snapshot()['simregia:settings']).toBe('{"language":');
  });

  test('a change is refused while the stored settings fail to read', async () => {
    const { store, repository } = launch();
    const settings = await repository.updateSettings({ language: 'de' });
    store.failOnce('read');
    await expect(repository.updateSettings({ hapticCue: false })).rejects.toMatchObject({
      fault: 'unreadable',
    });
    expect(await repository.loadSettings()).toEqual(settings);
  });
});
