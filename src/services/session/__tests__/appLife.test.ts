import { aSession } from '../../../../test/builders';
import { KEYS } from '../../storage/storeFormat';
import { ball, brakes, inBrief, Rig } from './rig';

describe.each([{ timersFirst: true }, { timersFirst: false }])('waking with %o', (order) => {
  test('the background pauses the lesson, and it stays paused on return', () => {
    const rig = new Rig().start().wait(5).tap({ type: 'background' }).wait(6);
    rig.suspend(600, order).tap({ type: 'foreground' }).wait(5);
    expect(rig.lesson.log).toMatchObject([{ source: 'system', payload: { reason: 'background' } }]);
    expect([rig.state, rig.simulator.drive?.elapsedSec]).toEqual(['paused', 5]);
  });

  test('the 60 s start afresh on return', () => {
    const rig = new Rig().start().wait(5).behave({ down: true }).wait(50).tap({ type: 'background' });
    expect(rig.suspend(600, order).tap({ type: 'foreground' }).lesson.giveUpInSec).toBe(60);
    expect(rig.wait(50).tap({ type: 'foreground' }).lesson.giveUpInSec).toBe(10);
    expect(rig.behave({ down: false }).wait(2).state).toBe('paused');
  });

  test.each([0, 3])('ticks that piled up from %i s on are not replayed', (fromSec) => {
    const rig = new Rig({ disturbances: [ball(5)] }).start().wait(fromSec).suspend(20, order);
    expect([rig.state, rig.wait(1).state]).toEqual(['reconnecting', 'running']);
    expect(rig.received('disturbance.fire')).toEqual([]);
    expect(rig.lesson.missed).toHaveLength(1);
  });
});

test('the background pauses the simulator through an attempt that has its hello.ack', () => {
  const rig = new Rig().start().wait(5).drop().tap({ type: 'background' });
  expect([rig.state, rig.simulator.drive?.paused]).toEqual(['paused', true]);
});

describe('at launch', () => {
  test('a recent session reconnects, paused, as it stood', async () => {
    const rig = new Rig(
      { failures: [brakes(100, 160)], disturbances: [ball(1), ball(90)] },
      { onDrop: 'forget' },
    );
    rig.start().tick(10).tap({ type: 'fireNow', eventKey: 'f0.on' }, { type: 'mark', verdict: 'good' });
    await rig.tap({ type: 'setScenario', change: { traffic: 'intense' } }).settle();
    const { session, scenario, lights, upcoming, missed } = rig.lesson;

    await rig.kill().wait(60).relaunch();
    expect(rig.lesson).toMatchObject({ giveUpInSec: 60, session: { state: 'reconnecting' } });
    expect(rig.wait(0).lesson).toMatchObject({ session: { ...session, state: 'paused' }, upcoming, missed });
    expect(rig.simulator.drive).toMatchObject({ paused: true, scenario, lights, elapsedSec: 10 });
    expect(rig.lesson.log.slice(-3).map(({ payload }) => payload)).toEqual([
      { status: 'lost' },
      { reason: 'relaunch' },
      { status: 'restored' },
    ]);
  });

  test('disturbances up to 6 s past the saved cursor count as missed, and lights still come', async () => {
    const rig = new Rig({ disturbances: [ball(16), ball(17)], failures: [brakes(12)] }).start().wait(10);
    await rig.tap({ type: 'mark', verdict: 'good' }).settle();
    await rig.relaunch();
    rig.wait(0).tap({ type: 'resume' }).wait(20);
    expect(rig.lesson.missed).toMatchObject([{ atSec: 16 }]);
    expect(inBrief(rig.lesson.log).slice(-2)).toEqual(['12 failure_on plan', '17 disturbance plan']);
  });

  test('a disturbance that went out unsaved after a leap in time is not sent again', async () => {
    const rig = new Rig({ disturbances: [ball(30)] }, { onDrop: 'carryOn' }).start().wait(10);
    await rig.behave({ down: true }).wait(19).settle();
    await rig.behave({ down: false }).wait(2).relaunch();
    expect(rig.wait(0).tap({ type: 'resume' }).wait(10).received('disturbance.fire')).toHaveLength(1);
  });

  test.each([
    ['that is older than 60 s', (rig: Rig) => rig.kill().wait(61).relaunch()],
    ['whose simulator is gone', (rig: Rig) => rig.relaunch([])],
  ])('a session %s ends as lost, quietly and with its log whole', async (_, relaunch) => {
    const rig = new Rig({ disturbances: [ball(20)] }).start().wait(20);
    const endedAt = new Date(rig.clock.now()).toISOString();
    await rig.settle();
    await relaunch(rig);
    expect((await rig.repository.sessions.load()).records).toMatchObject([
      { endReason: 'connection_lost', elapsedSec: 20, endedAt },
    ]);
    expect((await rig.history()).flatMap(({ log }) => inBrief(log))).toEqual([
      '20 disturbance plan',
      '20 end system',
    ]);
    expect([rig.state, rig.app.notices, rig.app.dialTimes]).toEqual([undefined, [], []]);
  });

  test('a save made while the link was down does not make a session recent', async () => {
    const rig = new Rig().start().wait(5).behave({ down: true }).wait(50);
    await rig.tap({ type: 'mark', verdict: 'good' }).settle();
    await rig.kill().wait(15).relaunch();
    expect(await rig.history()).toMatchObject([{ session: { marks: [{ verdict: 'good' }] } }]);
  });

  test('every unfinished session is ended, however many were left behind', async () => {
    const rig = new Rig();
    for (const session of [aSession({ state: 'running' }), aSession({ state: 'paused' })]) {
      await rig.repository.saveLive({ session, log: [], cursorSec: 0, savedAt: session.startedAt });
    }
    await rig.relaunch();
    expect(await rig.history()).toHaveLength(2);
    expect(await rig.repository.loadLive()).toBeNull();
  });

  test('a live value that cannot be read is reported', async () => {
    const rig = new Rig();
    await rig.app.disk.multiSet([[KEYS.live, '{"session":']]);
    await expect(rig.app.store.getState().recover([rig.record])).rejects.toMatchObject({
      fault: 'unreadable',
    });
  });
});
