import { ball, brakes, inBrief, Rig } from './rig';

const FORGETFUL = { onDrop: 'forget', ignoresSync: true } as const;
const WANTED_STATE = ['scenario.set', ...Array<string>(5).fill('failure.set'), 'resume'];
const FOG_AND_MOTOR = { scenario: { weather: 'fog' }, lights: ['motor'] };

const steered = (rig: Rig) =>
  rig
    .start()
    .tap({ type: 'setScenario', change: { weather: 'fog' } }, { type: 'toggleLight', light: 'motor' });

function sinceHello({ simulator: { received } }: Rig) {
  return received.slice(received.findLastIndex(({ type }) => type === 'hello') + 1).map(({ type }) => type);
}

test('a resync sends state.sync and the same as commands, and is done on the next tick', () => {
  const rig = steered(new Rig({}, { onDrop: 'forget' }))
    .wait(20)
    .drop();
  expect(sinceHello(rig)).toEqual(['state.sync', ...WANTED_STATE]);
  expect(rig.simulator.drive).toMatchObject({ ...FOG_AND_MOTOR, elapsedSec: 20 });
  expect([rig.state, rig.wait(1).state]).toEqual(['reconnecting', 'running']);
  expect(rig.lesson.log.slice(2).map(({ payload }) => payload)).toEqual([
    { status: 'lost' },
    { status: 'restored' },
  ]);
  expect(rig.app.notices).toEqual([{ type: 'linkLost' }, { type: 'linkRestored' }]);
});

test('a paused session is back without a tick', () => {
  const rig = new Rig({}, { onDrop: 'forget' }).start().tap({ type: 'pause' }).drop();
  expect([rig.state, rig.simulator.drive?.paused]).toEqual(['paused', true]);
});

test('busy means try again', () => {
  const rig = new Rig({}, { holdsDeadSocketMs: 9000 }).start().wait(5).drop();
  expect([rig.wait(10).state, rig.wait(1).state]).toEqual(['reconnecting', 'running']);
});

test('after an outage that the simulator drove through, stale disturbances are missed', () => {
  const plan = { disturbances: [ball(12), ball(28)], failures: [brakes(15)] };
  const rig = new Rig(plan, { onDrop: 'carryOn' }).start().wait(10);
  rig.behave({ down: true }).wait(19).behave({ down: false }).wait(2);
  expect(inBrief(rig.lesson.log)).toEqual([
    '10 link system',
    '31 link system',
    '12 missed system',
    '15 failure_on plan',
    '28 disturbance plan',
  ]);
});

test('a simulator that has forgotten the lesson is started again, as the same session', () => {
  const rig = steered(new Rig({}, FORGETFUL)).wait(20).drop();
  expect(rig.wait(3.9).received('start')).toHaveLength(1);
  expect(sinceHello(rig.wait(0.1))).toEqual(['state.sync', ...WANTED_STATE, 'start', ...WANTED_STATE]);
  const { id: sessionId } = rig.lesson.session;
  expect(rig.wait(1).simulator.drive).toMatchObject({
    ...FOG_AND_MOTOR,
    elapsedSec: 21,
    setup: { sessionId },
  });
  expect(rig.state).toBe('running');
});

test('ticks are ignored until that start is acknowledged, and a connection gets one start', () => {
  const rig = new Rig({}, FORGETFUL).start().wait(20).drop().behave({ delayMs: 3000, tickMs: null });
  expect(rig.wait(5).tick(500).lesson.session).toMatchObject({ state: 'reconnecting', elapsedSec: 20 });
  const counts = () => [rig.received('hello').length, rig.received('start').length];
  rig.wait(31.9);
  expect(counts()).toEqual([2, 2]);
  rig.wait(0.1);
  expect(counts()).toEqual([3, 2]);
});

test('a clock that restarts at zero does not rewind the lesson', () => {
  const rig = new Rig({ disturbances: [ball(5), ball(105)] }, { restartsClock: true }).start().wait(100);
  rig.drop().wait(10).drop().wait(10);
  // The first tick after each restart stands for the confirmed second.
  expect([rig.simulator.drive?.elapsedSec, rig.lesson.shownSec]).toEqual([10, 118]);
  expect(rig.received('disturbance.fire')).toHaveLength(2);
});

test.each([
  { ticks: [98, 99], shownSec: 99 },
  { ticks: [97, 98], shownSec: 101 },
  { ticks: [101, 0, 1], shownSec: 102 },
  { ticks: [1, 2, 102], shownSec: 102 },
])('after a reconnect at 100 s, the ticks $ticks give $shownSec', ({ ticks, shownSec }) => {
  const rig = new Rig({}, { tickMs: null }).start().tick(100).drop();
  expect(rig.tick(...ticks).lesson.shownSec).toBe(shownSec);
});

describe('Continue', () => {
  function loseAndContinue(rig: Rig) {
    const continues = rig.behave({ down: true }).wait(61).ended;
    return rig.behave({ down: false }).start({ continues });
  }

  test.each([false, true])('starts where the lost session stood (clock restarts: %s)', (restartsClock) => {
    const rig = steered(new Rig({ disturbances: [ball(100), ball(101)] }, { restartsClock })).wait(100);
    const { session, log } = loseAndContinue(rig).wait(10).lesson;
    expect(session.id).not.toBe(rig.ended.session.id);
    expect(session.continuedFrom).toMatchObject({ sessionId: rig.ended.session.id, atSec: 100 });
    expect(rig.simulator.drive).toMatchObject(FOG_AND_MOTOR);
    expect(inBrief(log)).toEqual(['101 disturbance plan']);
  });

  test('remembers what was skipped and fired early, even two losses back', () => {
    const rig = new Rig({ disturbances: [ball(50), ball(60)], failures: [brakes(200, 240)] }).start().wait(5);
    rig.tap({ type: 'skip', eventKey: 'd0.0' }, { type: 'fireNow', eventKey: 'd1.0' });
    rig.tap({ type: 'fireNow', eventKey: 'f0.on' });
    loseAndContinue(loseAndContinue(rig).wait(5)).wait(300);
    expect(inBrief(rig.lesson.log)).toEqual(['45 failure_off plan']);
  });

  test('does not keep a light on whose clear was missed at the ending', () => {
    const rig = new Rig({ failures: [brakes(2, 6)] }).start().wait(5).tap({ type: 'pause' }).tick(6);
    expect(loseAndContinue(rig).lesson).toMatchObject({ lights: [], paused: false });
  });
});
