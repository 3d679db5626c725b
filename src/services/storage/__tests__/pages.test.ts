import fc from 'fast-check';
import { aCandidate, aPlan, aSimulator } from '../../../../test/builders';
import { loadSchool, schoolEntries } from '../../../../test/school';
import {
  first,
  keysHolding,
  largestValueBytes,
  launch,
  launchWith,
  smallSchool,
  stopAfterEveryWrite,
} from '../../../../test/school/storageChecks';
import type { Simulator } from '../../../domain/simulator';
import { asFault } from '../storageError';

const sized = (simulator: Simulator, kB: number) => ({ ...simulator, model: 'è'.repeat(kB * 500) });
const school = smallSchool({ candidates: 50, plansEach: 30, sessions: 0 });

afterEach(() => jest.restoreAllMocks());

test('a small collection is one JSON array under its own key', async () => {
  const { store, repository } = launch();
  const [anna, marco] = [aCandidate({ name: 'Anna' }), aCandidate({ name: 'Marco' })];
  await repository.candidates.save(anna);
  await repository.candidates.save(marco);
  await repository.candidates.save({ ...anna, notes: 'Edited' });
  expect(store.snapshot()).toEqual({
    'simregia:candidates': JSON.stringify([{ ...anna, notes: 'Edited' }, marco]),
  });
});

test('the next page begins once the last has passed 256 kB, and none is ever renumbered', async () => {
  const { store, repository, relaunch } = launch();
  const simulators = Array.from({ length: 21 }, () => sized(aSimulator(), 130));
  await Promise.all(simulators.map(repository.simulators.save));
  for (const { id } of simulators.splice(2, 2)) await repository.simulators.remove(id);

  const entries = store.snapshot();
  expect(entries['simregia:simulators:2']).toBe('[]');
  expect(keysHolding(entries, first(simulators.slice(-1)).id)).toEqual(['simregia:simulators:11']);
  expect(await relaunch().simulators.load()).toEqual({ records: simulators, unreadable: 0 });
});

test('a record that outgrows its page is moved, and a stop leaves one copy that a removal fully removes', async () => {
  const [a, b, c] = [aSimulator(), aSimulator(), aSimulator()];
  const { store, repository } = launch();
  await repository.simulators.saveAll([a, b, c]);
  const others = [sized(a, 200), sized(b, 200)];
  await repository.simulators.saveAll(others);

  const grown = sized(c, 200);
  const relaunches = await stopAfterEveryWrite(store.snapshot(), ({ simulators }) => simulators.save(grown));

  expect(relaunches.map(({ school }) => school.simulators)).toEqual(
    [c, grown, grown].map((it) => [...others, it]),
  );
  expect(relaunches.map(({ store }) => keysHolding(store.snapshot(), c.id).length)).toEqual([1, 2, 1]);
  for (const { store, repository } of relaunches) {
    await repository.simulators.remove(c.id);
    expect(keysHolding(store.snapshot(), c.id)).toEqual([]);
  }
});

test('records that outgrow the last page together are all kept', async () => {
  const { repository, relaunch } = launch();
  const simulators = [aSimulator(), aSimulator(), aSimulator()];
  await repository.simulators.saveAll(simulators);
  const grown = simulators.map((simulator) => sized(simulator, 200));
  await repository.simulators.saveAll(grown);
  expect((await loadSchool(relaunch())).simulators).toEqual(grown);
});

test('a save reads and writes one page, however many there are', async () => {
  const { store, repository } = await launchWith(school);
  await repository.plans.load();
  expect(store.snapshot()).toHaveProperty(['simregia:plans:5']);

  for (const plan of [{ ...first(school.plans), title: 'Edited' }, aPlan()]) {
    const { read, write } = store.counts;
    await repository.plans.save(plan);
    expect(store.counts).toMatchObject({ read: read + 1, write: write + 1 });
  }
});

test('a long load gives way, holds up no other work, and returns what changed meanwhile', async () => {
  const { repository, relaunch } = launch(await schoolEntries(school));
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 0.1));
  const edited = { ...first(school.plans), title: 'Edited' };
  const added = aPlan();
  const finished: string[] = [];

  let onSecondPage = () => {};
  const loading = repository.plans.load(() => onSecondPage()).finally(() => finished.push('load'));
  await new Promise<void>((resolve) => (onSecondPage = resolve));
  await new Promise((resolve) => setTimeout(resolve));
  await repository.candidates.save(aCandidate());
  await repository.loadLog(added.id);
  await repository.plans.save(edited);
  await repository.plans.remove(first(school.plans.slice(1)).id);
  await repository.plans.save(added);
  finished.push('other work');

  const { records } = await loading;
  expect(finished).toEqual(['other work', 'load']);
  expect(records).toEqual([edited, ...school.plans.slice(2), added]);
  expect((await loadSchool(relaunch())).plans).toEqual(records);
});

test('any run of saves, removals, failures and relaunches keeps what was reported saved', async () => {
  const step = fc.record({
    simulator: fc.constantFrom(...Array.from({ length: 6 }, () => aSimulator())),
    kB: fc.constantFrom(undefined, 0, 0, 1, 120, 240, 240),
    failure: fc.option(
      fc.oneof(fc.tuple(fc.constant('read'), fc.nat(6)), fc.tuple(fc.constant('write'), fc.nat(1))),
      { freq: 2 },
    ),
    relaunches: fc.boolean(),
  });
  const sizes = (records: Simulator[]) =>
    new Map(records.map(({ id, model = '' }) => [id, model.length / 500]));

  const property = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 25 }), async (steps) => {
    const { store, relaunch } = launch();
    let { simulators } = relaunch();
    const expected = new Map<string, number>();
    for (const { simulator, kB, failure, relaunches } of steps) {
      if (relaunches) ({ simulators } = relaunch());
      if (failure) store.failOnce(failure[0], failure[1]);
      const change =
        kB === undefined ? simulators.remove(simulator.id) : simulators.save(sized(simulator, kB));
      const fault = await change.catch(asFault);
      store.recover();

      const found = sizes((await relaunch().simulators.load()).records);
      if (!fault || found.get(simulator.id) === kB) {
        if (kB === undefined) expected.delete(simulator.id);
        else expected.set(simulator.id, kB);
      }
      expect(found).toEqual(expected);
      expect(largestValueBytes(store.snapshot())).toBeLessThanOrEqual(512_000);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 30, endOnFailure: true });
}, 60_000);
