import { ball, brakes, inBrief, Rig } from './rig';

const BY_HAND = { tickMs: null };

test('a repeated disturbance fires at each of its seconds', () => {
  const rig = new Rig({ disturbances: [ball(60, { repeat: 2, intervalSec: 120 })] }).start();
  const seenAt: unknown[] = [];
  rig.simulator.on('message', () => seenAt.push(rig.simulator.drive?.elapsedSec));
  rig.wait(400);
  expect(seenAt).toEqual([60, 180, 300]);
  expect(inBrief(rig.lesson.log)).toEqual([60, 180, 300].map((atSec) => `${atSec} disturbance plan`));
});

test('only a tick fires an event, even one at 00:00', () => {
  const rig = new Rig({ disturbances: [ball(0)] }, BY_HAND).start().wait(20);
  expect(rig.lesson.log).toEqual([]);
  expect(inBrief(rig.tick(0).lesson.log)).toEqual(['0 disturbance plan']);
});

test.each(['skip', 'repeat', 'reverse'] as const)('ticks that %s fire each event once', (ticks) => {
  const rig = new Rig({ disturbances: [ball(4), ball(5), ball(6)] }, { ticks }).start().wait(20);
  expect(inBrief(rig.lesson.log)).toEqual([4, 5, 6].map((atSec) => `${atSec} disturbance plan`));
});

test('a backward tick moves the display, and neither the confirmed time nor the cursor', () => {
  const rig = new Rig({ disturbances: [ball(9)] }, BY_HAND).start().tick(10, 3);
  expect(rig.lesson).toMatchObject({ shownSec: 3, session: { elapsedSec: 10 } });
  expect(rig.tick(9, 10).received('disturbance.fire')).toHaveLength(1);
});

test('within a second, clears come before failures and failures before disturbances', () => {
  const rig = new Rig({ disturbances: [ball(8)], failures: [brakes(8), brakes(2, 8)] }).start().wait(8);
  expect(rig.simulator.received.slice(-3)).toMatchObject([{ on: false }, { on: true }, { kind: 'ball' }]);
});

test('a disturbance over 5 s overdue is missed, and Fire now sends it once', () => {
  const rig = new Rig({ disturbances: [ball(14), ball(15)] }, BY_HAND).start().tick(20);
  expect(rig.lesson.missed).toMatchObject([{ key: 'd0.0' }]);
  rig.tap({ type: 'fireNow', eventKey: 'd0.0' }, { type: 'fireNow', eventKey: 'd0.0' });
  expect(inBrief(rig.lesson.log)).toEqual([
    '14 missed system',
    '15 disturbance plan',
    '20 disturbance manual',
  ]);
  expect(rig.received('disturbance.fire')).toHaveLength(2);
  expect(rig.lesson.missed).toEqual([]);
});

test('overdue failures collapse to their resulting state', () => {
  const rig = new Rig({ failures: [brakes(5, 10), brakes(15, 90)] }, BY_HAND).start().tick(40);
  expect(rig.received('failure.set')).toMatchObject([{ light: 'brakes', on: true }]);
  expect(inBrief(rig.lesson.log)).toEqual(['5 missed system', '10 missed system', '15 failure_on plan']);
  expect(rig.lesson).toMatchObject({ lights: ['brakes'], missed: [] });
});

test('a pause holds the events', () => {
  const rig = new Rig({ disturbances: [ball(60)] }).start().wait(50);
  rig.tap({ type: 'pause' }).wait(30).tap({ type: 'resume' }).wait(9);
  expect(inBrief(rig.lesson.log)).toEqual(['50 pause manual', '50 resume manual']);
  expect(rig.wait(1).received('disturbance.fire')).toHaveLength(1);
});

test('a tick in flight at the pause moves the clock, and fires nothing until a tick after Resume', () => {
  const rig = new Rig({ disturbances: [ball(10)] }, BY_HAND).start().tick(9);
  rig.tap({ type: 'pause' }).tick(10).tap({ type: 'resume' });
  expect([rig.lesson.shownSec, rig.received('disturbance.fire').length]).toEqual([10, 0]);
  expect(rig.tick(10).received('disturbance.fire')).toHaveLength(1);
});

test('a tick past the duration completes the session, and what was due is missed', async () => {
  const rig = new Rig({ disturbances: [ball(599)] }, BY_HAND).start().tick(598, 603, 604);
  const { session, log, stopByHand } = rig.ended;
  expect(session).toMatchObject({ state: 'ended', endReason: 'completed', elapsedSec: 600 });
  expect(inBrief(log)).toEqual(['599 missed system', '600 end system']);
  expect(rig.simulator.received.slice(2)).toEqual([{ type: 'end' }]);
  expect([rig.state, stopByHand]).toEqual([undefined, false]);
  expect(await rig.history()).toEqual([{ session, log }]);
});

test('a cue comes 5 s before a disturbance or failure, and 2 minutes before the end', () => {
  const rig = new Rig({ disturbances: [ball(20)], failures: [brakes(40, 60)] }, { ticks: 'repeat' }).start();
  const cues: string[] = [];
  for (let second = 1; second < 600; second++) {
    const given = rig.wait(1).notices('cue').slice(cues.length);
    cues.push(...given.map(({ before }) => `${second} ${before}`));
  }
  expect(cues).toEqual(['15 event', '35 event', '480 end']);
});

test('a plain tick sets the store once, and changes only the time', () => {
  const rig = new Rig({ disturbances: [ball(1), ball(90)], failures: [brakes(1)] }).start().wait(3);
  const before = rig.tap({ type: 'mark', verdict: 'good' }).lesson;
  const listener = jest.fn();
  rig.app.store.subscribe(listener);
  const after = rig.wait(10).lesson;
  const changed = <T extends object>(a: T, b: T) =>
    (Object.keys(b) as (keyof T)[]).filter((key) => a[key] !== b[key]);
  expect(changed(before, after)).toEqual(['session', 'shownSec']);
  expect(changed(before.session, after.session)).toEqual(['elapsedSec']);
  expect(listener).toHaveBeenCalledTimes(10);
});

test('bad frames change nothing, and do not pass for a sign of life', () => {
  const rig = new Rig({}, { badFrames: true }).start().wait(10);
  expect(rig.lesson).toMatchObject({ log: [], session: { state: 'running', elapsedSec: 10 } });
  rig.behave(BY_HAND).wait(3).hear({ type: 'telemetry' });
  expect(rig.wait(1).state).toBe('reconnecting');
});

test("a simulator's errors are shown and logged, cut, collapsed and capped", () => {
  const error = { type: 'error', code: 'hot', message: 'x'.repeat(999) };
  const rig = new Rig().start().hear(error, error, error);
  expect(rig.lesson.log).toMatchObject([{ source: 'system', payload: { code: 'hot', count: 3 } }]);
  expect(rig.app.notices).toEqual([{ type: 'simulatorError', text: 'x'.repeat(200) }]);
  rig.hear(...Array.from({ length: 80 }, (_, index) => ({ type: 'error', code: `e${index}` })));
  expect([rig.state, rig.lesson.log.length]).toEqual(['running', 50]);
});
