import { LIMITS } from '../../../domain/limits';
import type { LessonCommand } from '../liveLesson';
import { ball, brakes, inBrief, Rig } from './rig';

const FOG: LessonCommand = { type: 'setScenario', change: { weather: 'fog' } };
const BRAKES: LessonCommand = { type: 'toggleLight', light: 'brakes' };
const ANIMAL: LessonCommand = { type: 'fire', kind: 'animal', intensity: 4 };
const FIRE_NOW: LessonCommand = { type: 'fireNow', eventKey: 'd0.0' };

test('each change by hand is sent and logged', () => {
  const rig = new Rig().start().wait(3).tap(FOG, FOG, BRAKES, BRAKES, ANIMAL);
  expect(rig.simulator.received.slice(2)).toEqual([
    { type: 'scenario.set', weather: 'fog', timeOfDay: 'day', traffic: 'light' },
    { type: 'failure.set', light: 'brakes', on: true },
    { type: 'failure.set', light: 'brakes', on: false },
    { type: 'disturbance.fire', kind: 'animal', intensity: 4 },
  ]);
  expect(inBrief(rig.lesson.log)).toEqual(
    ['scenario', 'failure_on', 'failure_off', 'disturbance'].map((type) => `3 ${type} manual`),
  );
});

test('a command reaches the simulator before the storage or any screen hears of it', async () => {
  const rig = new Rig().start();
  await rig.settle();
  const order: string[] = [];
  rig.simulator.on('message', () => order.push('sent'));
  rig.app.store.subscribe(() => order.push('shown'));
  rig.repository.saveLive = () => Promise.resolve(void order.push('saved'));
  rig.app.store.getState().dispatch(ANIMAL);
  expect(order).toEqual(['sent', 'saved', 'shown']);
});

test('between a tile and the plan, the later change wins', () => {
  const rig = new Rig({ failures: [brakes(2, 6)] }).start().wait(3);
  expect(rig.tap(BRAKES).wait(1).simulator.drive?.lights).toEqual([]);
  expect(rig.tap(BRAKES).wait(1).simulator.drive?.lights).toEqual(['brakes']);
  expect(rig.wait(1).simulator.drive?.lights).toEqual([]);
});

test('while paused, scenario and tiles work and no disturbance does', () => {
  const rig = new Rig({ disturbances: [ball(60)] }).start().tap(ANIMAL, { type: 'pause' });
  rig.tap({ type: 'pause' }, FOG, BRAKES, ANIMAL, { type: 'again' }, FIRE_NOW);
  expect(rig.simulator.received.slice(4)).toMatchObject([{ weather: 'fog' }, { light: 'brakes' }]);
  expect(rig.lesson.upcoming).toHaveLength(1);
});

test('while reconnecting only the marks and End work, and nothing is queued', () => {
  const rig = new Rig({ disturbances: [ball(60)] }).start().wait(3).behave({ down: true });
  rig.tap(FOG, BRAKES, ANIMAL, FIRE_NOW, { type: 'skip', eventKey: 'd0.0' }, { type: 'pause' });
  rig.tap({ type: 'mark', verdict: 'good' }).behave({ down: false }).wait(5);
  expect(inBrief(rig.lesson.log)).toEqual(['3 link system', '4 link system']);
  expect(rig.lesson.session).toMatchObject({ state: 'running', marks: [{ atSec: 3 }] });
  expect(rig.received('disturbance.fire')).toEqual([]);
});

test('Again repeats the last disturbance, planned or not', () => {
  const rig = new Rig({ disturbances: [ball(2)] }).start().tap({ type: 'again' }).wait(2);
  rig.tap(BRAKES, { type: 'again' }, ANIMAL, { type: 'again' });
  expect(rig.received('disturbance.fire').map(({ kind }) => kind)).toEqual([
    'ball',
    'ball',
    'animal',
    'animal',
  ]);
  expect(rig.lesson.log[2]?.payload).toEqual({ kind: 'ball', intensity: 3 });
});

test('Skip and Fire now each use up one firing, and leave the plan alone', () => {
  const rig = new Rig({ disturbances: [ball(20, { repeat: 2, intervalSec: 10 })] }).start().wait(5);
  rig.tap(FIRE_NOW, FIRE_NOW, { type: 'skip', eventKey: 'd0.1' }).wait(60);
  expect(inBrief(rig.lesson.log)).toEqual([
    '5 disturbance manual',
    '5 skipped manual',
    '40 disturbance plan',
  ]);
  expect(rig.lesson.session.planSnapshot).toBe(rig.plan);
});

test('a skipped failure loses its clear', () => {
  const rig = new Rig({ failures: [brakes(20, 30)] }).start();
  rig.tap({ type: 'skip', eventKey: 'f0.on' }, BRAKES).wait(60);
  expect(inBrief(rig.lesson.log)).toEqual(['0 skipped manual', '0 skipped manual', '0 failure_on manual']);
});

test('a failure fired now keeps its length', () => {
  const rig = new Rig({ failures: [brakes(50, 60)], disturbances: [ball(30)] }).start().wait(5);
  rig.tap({ type: 'fireNow', eventKey: 'f0.on' }).wait(90);
  expect(inBrief(rig.lesson.log)).toEqual([
    '5 failure_on manual',
    '15 failure_off plan',
    '30 disturbance plan',
  ]);
});

test('a mark belongs to the last hazard, is saved, is never sent, and can be undone', async () => {
  const rig = new Rig().start().tap(ANIMAL).wait(2).tap({ type: 'mark', verdict: 'mistake' });
  await rig.settle();
  const marks = rig.notices('marked').map(({ mark }) => mark);
  expect(marks).toMatchObject([{ atSec: 2, about: { entryId: rig.lesson.log[0]?.id } }]);
  expect((await rig.repository.loadLive())?.session.marks).toEqual(marks);
  expect(rig.tap({ type: 'unmark', markId: marks[0]?.id ?? '' }).lesson.session.marks).toEqual([]);
  expect(rig.simulator.received).toHaveLength(3);
});

test('a mark past the limit is refused with a notice', () => {
  const rig = new Rig().start();
  for (let count = 0; count <= LIMITS.marksPerSession; count++) rig.tap({ type: 'mark', verdict: 'good' });
  expect(rig.lesson.session.marks).toHaveLength(LIMITS.marksPerSession);
  expect(rig.notices('marksFull')).toHaveLength(1);
});

test('a double tap on End ends once, and tells of it before the lesson is gone', () => {
  const rig = new Rig().start().wait(7);
  const noticesAtRemoval: number[] = [];
  rig.app.store.subscribe(({ lesson }) => lesson ?? noticesAtRemoval.push(rig.notices('ended').length));
  rig.tap({ type: 'end' }, { type: 'end' });
  expect(noticesAtRemoval).toEqual([1]);
  expect(rig.ended.session).toMatchObject({ endReason: 'ended_by_instructor', elapsedSec: 7 });
  expect(inBrief(rig.ended.log)).toEqual(['7 end manual']);
  expect(rig.received('end')).toHaveLength(1);
});
