import { byteLength, MAX_VALUE_BYTES } from '../../storage/storeFormat';
import type { LessonCommand } from '../liveLesson';
import { ball, brakes, Rig } from './rig';

const CALL: LessonCommand = { type: 'fire', kind: 'phone_call', intensity: 5 };

test.each([false, true])('a quiet lesson is saved every 5 s (in a silent pause: %s)', async (isPaused) => {
  const rig = new Rig({}, { ticksWhilePaused: false }).start().wait(1);
  await rig.tap(isPaused ? { type: 'pause' } : CALL).settle();
  const saveLive = jest.spyOn(rig.repository, 'saveLive');
  for (let second = 0; second < 30; second++) await rig.wait(1).settle();
  expect(saveLive).toHaveBeenCalledTimes(6);
});

test('entries that come during a write are saved together', async () => {
  const rig = new Rig().start();
  await rig.settle();
  const saveLive = jest.spyOn(rig.repository, 'saveLive');
  await rig.tap(CALL, CALL, CALL, CALL).settle();
  expect(saveLive.mock.calls.map(([{ log }]) => log.length)).toEqual([1, 4]);
});

test('a failed write warns once, stops no control and is retried', async () => {
  const rig = new Rig().start();
  await rig.settle();
  rig.app.disk.fill();
  for (let count = 0; count < 3; count++) await rig.tap(CALL).settle();
  await rig.behave({ down: true }).settle();
  expect(rig.notices('saveFailed')).toEqual([{ type: 'saveFailed', fault: 'full' }]);
  expect(rig.received('disturbance.fire')).toHaveLength(3);

  rig.app.disk.recover();
  await rig.wait(5).settle();
  expect((await rig.repository.loadLive())?.log).toEqual(rig.lesson.log);
});

test('a finished lesson that could not be written is written before the next one is', async () => {
  const rig = new Rig().start().tap(CALL);
  await rig.settle();
  rig.app.disk.fill();
  await rig.tap({ type: 'end' }).settle();
  const { session, log } = rig.ended;
  await rig.start().settle();
  rig.app.disk.recover();
  expect(await rig.wait(5).history()).toEqual([{ session, log }]);
  expect((await rig.repository.loadLive())?.session.id).toBe(rig.lesson.session.id);
});

test('the largest plan with frantic tapping and a flapping link loses nothing and fits its values', async () => {
  const rows = Array.from({ length: 50 }, (_, row) => row * 100);
  const rig = new Rig({
    durationMin: 120,
    failures: rows.map((atSec) => brakes(atSec, atSec + 50)),
    disturbances: rows.map((atSec) => ball(atSec, { repeat: 10, intervalSec: 130 })),
  }).start();
  while (rig.lesson.session.elapsedSec < 7000) rig.drop().wait(10).tap(CALL, CALL, CALL, CALL);
  const { log } = rig.lesson;
  expect(log).toHaveLength(650 + 200 + 2800);

  while ((await rig.repository.loadLive())?.log.length !== log.length) await rig.settle();
  const sizes = Object.values(rig.app.disk.snapshot()).map(byteLength);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  await rig.relaunch();
  expect(rig.lesson.log.slice(0, log.length)).toEqual(log);
}, 30_000);
