import { aSimulator } from '../../../test/builders';
import type { Behaviour } from '../../../test/standins/simulator/behaviour';
import { STAND_IN_INFO } from '../../../test/standins/simulator/standInSimulator';
import { Rig } from '../../services/session/__tests__/rig';
import { createStatusStore, maybeDenied, type SimulatorStatus } from '../statusStore';

function setUp(behaviour: Partial<Behaviour> = {}) {
  const rig = new Rig({}, behaviour);
  const store = createStatusStore({ ...rig.app.deps, session: rig.app.store });
  const stateAfter = (seconds: number, { id } = rig.record) => {
    rig.wait(seconds);
    return store.getState().statuses[id]?.state;
  };
  return { rig, room: rig.record, store, status: store.getState(), stateAfter };
}

test('Test, tapped twice, greets once, hands on the cars and lets go', () => {
  const { rig, room, status, stateAfter } = setUp({ delayMs: 1000 });
  status.test(room);
  status.test(room);
  expect([stateAfter(0), stateAfter(1)]).toEqual(['checking', 'online']);
  expect(rig.app.greetings).toContainEqual([room.id, STAND_IN_INFO]);
  expect([rig.simulator.received.length, rig.simulator.connections]).toEqual([1, 0]);
  status.test(room);
  expect(stateAfter(0)).toBe('checking');
});

test.each([
  [{ busy: true }, { state: 'busy' }],
  [{ down: true }, { state: 'offline', failure: 'refused' }],
  [{ delayMs: 6000 }, { state: 'offline', failure: 'timedOut' }],
])('%o is %o, and leaves the cached cars alone', (behaviour, expected) => {
  const { rig, room, store, status } = setUp(behaviour);
  status.test(room);
  expect(rig.wait(7).app.greetings).toEqual([]);
  expect(store.getState().statuses[room.id]).toMatchObject(expected);
});

test('a watch probes every 10 s, without flicker, until it is stopped', () => {
  const { rig, room, store, status } = setUp({ delayMs: 1000 });
  const shown: unknown[] = [];
  store.subscribe(({ statuses }) => shown.push(statuses[room.id]?.state));
  const stop = status.watch([room]);
  rig.wait(15).behave({ busy: true }).wait(15);
  stop();
  expect([rig.wait(0).simulator.connections, rig.app.timers.size]).toEqual([0, 0]);
  expect(rig.wait(60).received('hello')).toHaveLength(4);
  expect(shown).toEqual(['checking', 'online', 'busy']);
});

test('a Test outlasts the watch whose probe it shares', () => {
  const { room, status, stateAfter } = setUp();
  const stop = status.watch([room]);
  status.test(room);
  stop();
  expect(stateAfter(0)).toBe('online');
});

test('two simulators at one address share one probe', () => {
  const { rig, room, status, stateAfter } = setUp();
  const twin = aSimulator();
  status.watch([room, twin]);
  expect([stateAfter(0), stateAfter(0, twin)]).toEqual(['online', 'online']);
  expect([rig.app.dialTimes.length, rig.app.greetings.length]).toEqual([1, 2]);
});

test('an edited or deleted simulator takes nothing from a probe of its old address', () => {
  const { rig, room, status, stateAfter } = setUp({ delayMs: 1000 });
  const deleted = aSimulator();
  status.test(room);
  status.test(deleted);
  status.watch([{ ...room, host: 'not valid' }]);
  expect([stateAfter(2), stateAfter(0, deleted), rig.app.greetings]).toEqual(['offline', undefined, []]);
});

test('a lesson takes the simulator over from a probe, and then speaks for it', () => {
  const { rig, room, status, stateAfter } = setUp({ delayMs: 3000 });
  const twin = aSimulator();
  status.watch([room, twin]);
  expect(rig.wait(1).behave({ delayMs: 0 }).start().state).toBe('running');
  status.test(twin);
  expect([stateAfter(30), stateAfter(0, twin), rig.app.dialTimes.length]).toEqual(['online', 'online', 2]);
  rig.behave({ down: true });
  expect(stateAfter(0)).toBe('offline');
  rig.tap({ type: 'end' }).behave({ down: false });
  expect(stateAfter(10)).toBe('online');
});

test.each([
  [{ busy: true }, 'busy'],
  [{ busyOnStart: true }, 'busy'],
  [{ down: true }, 'offline'],
])('a lesson refused by %o leaves the dot %s', (behaviour, state) => {
  const { rig, room, status, stateAfter } = setUp();
  status.test(room);
  rig.wait(0).behave(behaviour).start();
  expect(stateAfter(0)).toBe(state);
});

test('a denial is suspected only while no simulator answers', () => {
  const suspect: SimulatorStatus = { state: 'offline', failure: 'timedOut', couldBeDenial: true };
  expect(maybeDenied({ a: suspect, b: { state: 'checking' } })).toBe(true);
  expect(maybeDenied({ a: suspect, b: { state: 'online' } })).toBe(false);
  expect(maybeDenied({ a: suspect, b: { state: 'busy' } })).toBe(false);
  expect(maybeDenied({ a: { state: 'offline', failure: 'refused' } })).toBe(false);
});
