import { Rig } from './rig';

const DEAD_LINK = { silent: true, deaf: true };

describe('a loss is noticed', () => {
  test('after 4 s of silence, and the local clock carries the display on', () => {
    const rig = new Rig().start().wait(10).behave(DEAD_LINK);
    expect(rig.wait(3.999).state).toBe('running');
    expect(rig.wait(0.001).state).toBe('reconnecting');
    expect(rig.wait(6).lesson).toMatchObject({ shownSec: 20, giveUpInSec: 50, session: { elapsedSec: 10 } });
    expect(rig.app.notices).toEqual([{ type: 'linkLost' }]);
  });

  test('after 30 s without a first tick, which Resume does not shorten', () => {
    const rig = new Rig({}, { loadMs: 90_000 }).start().wait(2).tap({ type: 'pause' }, { type: 'resume' });
    expect(rig.wait(27.9).state).toBe('running');
    expect(rig.wait(0.1).state).toBe('reconnecting');
  });

  test('4 s after Resume, when the simulator is silent while paused', () => {
    const rig = new Rig({}, { ticksWhilePaused: false }).start().wait(5).tap({ type: 'pause' });
    expect(rig.wait(4).tick(6).behave(DEAD_LINK).wait(300).state).toBe('paused');
    expect(rig.tap({ type: 'resume' }).wait(3.9).state).toBe('running');
    expect(rig.wait(0.1).lesson.giveUpInSec).toBe(56);
  });

  test('in a pause, once the simulator has shown that it ticks there', () => {
    const rig = new Rig().start().wait(5).tap({ type: 'pause' }).wait(5).behave(DEAD_LINK);
    expect(rig.wait(4).lesson).toMatchObject({ giveUpInSec: 56, shownSec: 5 });
  });
});

describe('attempts', () => {
  const redialSeconds = ({ app: { dialTimes } }: Rig) =>
    dialTimes.slice(1).map((time) => (time - Math.min(...dialTimes)) / 1000);

  test('come at once and then every 2 s', () => {
    expect(redialSeconds(new Rig().start().wait(1).behave({ down: true }).wait(7))).toEqual([1, 3, 5, 7]);
  });

  test('come one at a time', () => {
    const rig = new Rig().start().behave({ deaf: true }).drop().wait(12);
    expect(redialSeconds(rig)).toEqual([0, 5, 10]);
    expect(rig.simulator.connections).toBe(1);
  });

  test('keep their pace when the link flaps, and the log takes the first hundred losses', () => {
    const rig = new Rig().start().tap({ type: 'pause' });
    rig.simulator.on('message', ({ type }) => type === 'pause' && rig.simulator.drop());
    expect(redialSeconds(rig.drop().wait(599))).toHaveLength(300);
    expect(rig.lesson.log.filter(({ type }) => type === 'link')).toHaveLength(200);
  });
});

describe('the 60 s', () => {
  test('run from the last message, and end the session as lost', async () => {
    const rig = new Rig().start().wait(10.5).behave({ down: true });
    expect(rig.wait(59.4).lesson.giveUpInSec).toBe(1);
    const { session, log, stopByHand } = rig.wait(0.1).ended;
    expect(session).toMatchObject({ endReason: 'connection_lost', elapsedSec: 10 });
    expect(stopByHand).toBe(true);
    expect(await rig.history()).toEqual([{ session, log }]);
  });

  test('run from noticing the loss in a silent pause', () => {
    const rig = new Rig({}, { ticksWhilePaused: false }).start().tap({ type: 'pause' }).wait(200);
    expect(rig.behave({ down: true }).lesson.giveUpInSec).toBe(60);
  });

  test('are not restarted by busy', () => {
    const rig = new Rig().start().wait(10).behave({ busy: true }).drop();
    expect(rig.wait(60).ended.session.endReason).toBe('connection_lost');
  });

  test('are restarted by the first hello.ack only', () => {
    const rig = new Rig({}, { onDrop: 'forget', ignoresSync: true }).start().wait(10);
    rig.behave({ down: true, busyOnStart: true }).wait(29).behave({ down: false }).wait(1);
    expect(rig.lesson.giveUpInSec).toBe(60);
    expect(rig.wait(50).lesson.giveUpInSec).toBe(10);
    expect(rig.wait(10).ended.session.endReason).toBe('connection_lost');
  });

  test('let an attempt that was acknowledged in time finish', () => {
    const rig = new Rig({}, { onDrop: 'forget', ignoresSync: true }).start().wait(10);
    rig.behave({ busyOnStart: true }).drop().wait(55).behave({ busyOnStart: false, loadMs: 20_000 });
    expect(rig.wait(15).lesson.giveUpInSec).toBe(0);
    expect(rig.wait(10).lesson).toMatchObject({ giveUpInSec: null, session: { state: 'running' } });
  });
});

test('a loss within the last 2 s completes the session', () => {
  expect(new Rig().start().wait(597).behave({ down: true }).state).toBe('reconnecting');
  const { session } = new Rig().start().wait(598).behave({ down: true }).ended;
  expect(session).toMatchObject({ endReason: 'completed', elapsedSec: 600 });
});

test('End without a link says to stop the simulator by hand, and no end is sent later', () => {
  const rig = new Rig().start().wait(5).behave({ down: true }).tap({ type: 'end' });
  expect(rig.ended).toMatchObject({ stopByHand: true, session: { endReason: 'ended_by_instructor' } });
  expect(rig.behave({ down: false }).wait(90).simulator.received).toHaveLength(2);
});

test('End is sent once an attempt has its hello.ack', () => {
  const rig = new Rig().start().wait(5).drop();
  expect(rig.state).toBe('reconnecting');
  expect(rig.tap({ type: 'end' }).ended.stopByHand).toBe(false);
  expect(rig.simulator.drive).toBeNull();
});
