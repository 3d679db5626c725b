import { STAND_IN_INFO } from '../../../../test/standins/simulator/standInSimulator';
import { CONTROLLER_ID } from './appProcess';
import { Rig } from './rig';

async function expectNoSession(rig: Rig) {
  expect(rig.state).toBeUndefined();
  expect(await rig.history()).toEqual([]);
  expect(await rig.repository.loadLive()).toBeNull();
  expect([rig.simulator.connections, rig.app.timers.size]).toEqual([0, 0]);
}

test('a lesson goes from connecting to ready to running, and is saved only then', async () => {
  const rig = new Rig({}, { delayMs: 1000 }).open();
  expect(rig.state).toBe('connecting');
  expect(rig.wait(1).state).toBe('ready');
  expect(rig.app.greetings).toEqual([[rig.record.id, STAND_IN_INFO]]);

  await rig.tap({ type: 'start' }).settle();
  expect(rig.lesson.starting).toBe(true);
  expect(await rig.repository.loadLive()).toBeNull();

  await rig.wait(1).settle();
  expect(rig.lesson).toMatchObject({ starting: false, log: [] });
  expect((await rig.repository.loadLive())?.session).toMatchObject({
    state: 'running',
    startedAt: new Date(rig.clock.now()).toISOString(),
    planId: rig.plan.id,
    candidateId: rig.plan.candidateId,
    candidateName: 'Anna Gruber',
    simulatorName: 'Room 1',
    carLabel: 'Hatchback',
  });
});

test('double taps send one hello and one start, and neither holds a name', () => {
  const rig = new Rig().open().open().tap({ type: 'start' }, { type: 'start' });
  const setup = { gearbox: 'manual', carCode: 'hatchback', language: 'it', durationMin: 10 };
  const scenario = { weather: 'clear', timeOfDay: 'day', traffic: 'light' };
  expect(rig.simulator.received).toEqual([
    { type: 'hello', protocol: 1, controllerId: CONTROLLER_ID },
    { type: 'start', sessionId: rig.lesson.session.id, ...setup, ...scenario, elapsedSec: 0 },
  ]);
});

test.each(['', 'tractor'])('the car "%s" blocks Start until one of the simulator is picked', (carCode) => {
  const rig = new Rig({ carCode }).start().tap({ type: 'pickCar', carCode: 'bus' }, { type: 'start' });
  expect(rig.received('start')).toEqual([]);
  rig.tap({ type: 'pickCar', carCode: 'estate' }, { type: 'start' });
  expect(rig.lesson.session).toMatchObject({ carLabel: 'Estate', planSnapshot: { carCode: 'estate' } });
  expect(rig.plan.carCode).toBe(carCode);
});

test.each([{ busy: true }, { busyOnStart: true }])('%o creates no session and sends no end', async (busy) => {
  const rig = new Rig({}, busy).start();
  expect(rig.refusal).toBe('busy');
  expect(rig.app.notices).toEqual([{ type: 'refused', failure: 'busy' }]);
  expect(rig.received('end')).toEqual([]);
  await expectNoSession(rig);
  expect(rig.behave({ busy: false }).open().refusal).toBeUndefined();
});

test('hello times out after 5 s', async () => {
  const rig = new Rig({}, { deaf: true }).open();
  expect(rig.wait(4.999).state).toBe('connecting');
  expect(rig.wait(0.001).refusal).toBe('timedOut');
  await expectNoSession(rig);
});

test('a ready lesson waits for as long as the simulator keeps the link', async () => {
  const rig = new Rig().open();
  expect(rig.wait(600).tick(7).state).toBe('ready');
  expect(rig.drop().refusal).toBe('dropped');
  await expectNoSession(rig);
});

describe('a start that has gone out is taken back with end', () => {
  test.each<[string, (rig: Rig) => void, string | undefined]>([
    ['after 30 s without an answer', (rig) => rig.wait(30), 'startFailed'],
    ['on an error', (rig) => rig.hear({ type: 'error', code: 'no_scene' }), 'startFailed'],
    ['on leaving the console', (rig) => rig.wait(29).tap({ type: 'leave' }), undefined],
    ['in the background', (rig) => rig.tap({ type: 'background' }), 'dropped'],
    ['after a suspension', (rig) => rig.suspend(10), 'dropped'],
  ])('%s', async (_, interrupt, refusal) => {
    const rig = new Rig().open().behave({ delayMs: 40_000 }).tap({ type: 'start' });
    interrupt(rig);
    expect(rig.refusal).toBe(refusal);
    expect(rig.received('end')).toHaveLength(1);
    await expectNoSession(rig.wait(60));
  });
});

test('a started lesson outlives the console', () => {
  expect(new Rig().start().tap({ type: 'leave' }).wait(10).lesson.session.elapsedSec).toBe(10);
});
