import { chromium } from '@playwright/test';
import { chromiumOptions } from '../browser/chromium';
import { aDisturbance, aPlan, aSession } from '../builders';
import { expect, test } from './fixtures';

test('1. Add a candidate', async ({ app, device }) => {
  await device.open();
  await expect(app.text('No candidates yet')).toBeVisible();
  await app.tap('Add');
  await app.fill({ Name: 'Test Candidate' });
  await app.tap('Save');

  await expect(app.button(/^Test Candidate/)).toHaveCount(1);
  await expect(app.text('No candidates yet')).toBeHidden();
});

test('2. Reject an event past the end', async ({ app, device, openWithPlan }) => {
  await openWithPlan({}, () => ({ plans: [] }));
  await app.openCard('Test Candidate');
  await expect(app.text('No lesson plans')).toBeVisible();
  await app.tap('New plan');
  await app.tap('Blank plan');
  await app.fill({ 'Duration (min)': '10' });
  await app.tap('Add disturbance');
  await app.fill({ 'At (mm:ss)': '11:00' });
  await app.tap('Save');

  await expect(app.group(/intensity/).getByRole('alert')).toHaveText(
    'This must be before the lesson ends, at 10:00.',
  );
  await expect(app.field('At (mm:ss)')).toBeFocused();
  expect(await device.stored()).not.toHaveProperty(['simregia:plans']);
});

test('3. Schedule a repeated disturbance', async ({ app, room, openWithPlan }) => {
  await openWithPlan();
  await app.openCard('Test Candidate');
  await app.choose('Test plan', 'Edit');
  await app.tap('Add disturbance');
  await app.tap('Ball', 'radio');
  await app.fill({ 'At (mm:ss)': '01:00', Repeats: '2', 'Interval (s)': '120' });
  await app.tap('Save');
  room.simulator.behave({ tickMs: null });
  await app.tap('Start session');
  await app.startOn();

  const firedAt: unknown[] = [];
  room.simulator.on('message', (command) => {
    if (command.type === 'disturbance.fire') firedAt.push([command.kind, room.simulator.drive?.elapsedSec]);
  });
  for (const [fired, [seconds, left]] of (
    [
      [59, '09:01'],
      [119, '07:01'],
      [119, '05:01'],
    ] as const
  ).entries()) {
    room.simulator.advance(seconds);
    await expect(app.page.getByRole('timer')).toContainText(left);
    expect(firedAt).toHaveLength(fired);
    room.simulator.advance(1);
    await expect.poll(() => firedAt).toHaveLength(fired + 1);
  }
  await app.endLesson();

  expect(firedAt).toEqual([60, 180, 300].map((second) => ['ball', second]));
  const planned = (await app.logLines()).filter((line) => line.endsWith('Plan'));
  expect(planned).toEqual(['01:00', '03:00', '05:00'].map((time) => `${time} Ball · 3 Plan`));
});

/** The form keeps port 7070, which this browser leads to the test's own stand-in. */
const testOn7070 = test.extend({
  async page({ room }, provide) {
    const browser = await chromium.launch({ ...chromiumOptions(), args: [room.asDefaultPort] });
    await provide(await browser.newPage());
    await browser.close();
  },
});

testOn7070('4. Test a simulator', async ({ app, device, room }) => {
  await device.open();
  await app.tap('Simulators', 'tab');
  await app.tap('Add simulator');
  await app.fill({ Name: 'Room 1', Host: '127.0.0.1' });
  await expect(app.field('Port')).toHaveValue('7070');
  await app.tap('Save');
  await expect(app.text('Online')).toBeVisible();
  const probes = room.received('hello').length;
  await app.tap('Test');

  await expect.poll(() => room.received('hello').length).toBeGreaterThan(probes);
  for (const text of ['Online', 'Hatchback', 'Estate', 'Model Stand-in S200'])
    await expect(app.text(text)).toBeVisible();
});

test('5. Refuse a busy simulator', async ({ app, room, openWithPlan }) => {
  await openWithPlan();
  await app.openCard('Test Candidate');
  await app.tap('Start session');
  await app.tap('Room 1');
  await expect(app.linkState).toHaveText('Ready');
  room.simulator.behave({ busy: true });
  await app.tap('Start');
  await expect(app.text('Simulator in use')).toBeVisible();

  // And again, now that it is busy from the first hello.
  await app.tap('Dismiss');
  await app.tap('Start session');
  await app.tap('Room 1');
  await expect(app.text('Simulator in use')).toBeVisible();
  await expect(app.button('Start session')).toBeVisible();

  await app.page.reload();
  await app.tap('Sessions', 'tab');
  await expect(app.text('No sessions yet')).toBeVisible();
  expect(room.received('start')).toHaveLength(1);
  expect(room.simulator.drive).toBeNull();
});

test('6. Apply a scenario change live', async ({ app, room, openWithPlan }) => {
  await openWithPlan();
  await app.startLesson();
  await app.tap('Weather');
  await app.tap('Fog', 'radio');

  await expect(app.button('Weather')).toContainText('Fog');
  await expect
    .poll(() => room.received('scenario.set'))
    .toMatchObject([{ weather: 'fog', timeOfDay: 'day', traffic: 'light' }]);
  await app.endLesson();
  expect((await app.logLines())[0]).toMatch(/ Fog · Day · Light traffic Manual$/);
});

test('7. Toggle a warning light', async ({ app, room, openWithPlan }) => {
  await openWithPlan();
  await app.startLesson();

  for (const on of [true, false]) {
    await app.tap('Brakes', 'switch');
    await expect(app.control('switch', 'Brakes')).toBeChecked({ checked: on });
    await expect.poll(() => room.received('failure.set').at(-1)).toMatchObject({ light: 'brakes', on });
  }
  expect(room.received('failure.set')).toHaveLength(2);
});

test('8. Pause holds events', async ({ app, room, startByHand }) => {
  await startByHand({ disturbances: [aDisturbance({ atSec: 60 })] });
  room.simulator.advance(50);
  await expect(app.page.getByRole('timer')).toContainText('09:10');
  await app.tap('Pause');
  await expect.poll(() => room.simulator.drive?.paused).toBe(true);
  room.simulator.advance(30);
  await app.page.clock.runFor(30_000);
  await expect(app.linkState).toHaveText('Paused');

  await app.tap('Resume');
  await expect.poll(() => room.simulator.drive?.paused).toBe(false);
  room.simulator.advance(9);
  await expect(app.page.getByRole('timer')).toContainText('09:01');
  expect(room.received('disturbance.fire')).toEqual([]);
  room.simulator.advance(1);
  await expect.poll(() => room.received('disturbance.fire')).toHaveLength(1);
  await expect(app.text('Fired')).toBeVisible();
});

test('9. Reconnect after a drop', async ({ app, room, startByHand }) => {
  await startByHand();
  room.simulator.advance(20);
  await expect(app.page.getByRole('timer')).toContainText('09:40');
  await app.tap('Motor', 'switch');
  await room.switchOff();
  await expect(app.linkState).toHaveText('Reconnecting…');
  await expect(app.button('Ball')).toBeDisabled();
  await app.page.clock.runFor(10_000);

  await room.switchOn();
  await app.page.clock.resume();
  await expect(app.linkState).toHaveText('Running');
  expect(room.received('state.sync')).toMatchObject([{ elapsedSec: 20, lights: ['motor'], paused: false }]);
});

test('10. End after a lost connection', async ({ app, room, startByHand }) => {
  await startByHand();
  room.simulator.advance(20);
  await expect(app.page.getByRole('timer')).toContainText('09:40');
  await room.switchOff();
  await expect(app.linkState).toHaveText('Reconnecting…');
  await app.page.clock.runFor(59_000);
  await expect(app.text('Trying again. The lesson ends in 1 s if it stays away.')).toBeVisible();
  await app.page.clock.runFor(2000);

  await expect(app.button('Continue from 00:20')).toBeVisible();
  await app.page.clock.resume();
  await app.page.reload();
  await app.tap('Sessions', 'tab');
  await expect(app.button(/^Test Candidate.*00:20 driven · Connection lost$/)).toBeVisible();
  expect(room.received('end')).toEqual([]);
});

test('11. Run again keeps the old plan', async ({ app, room, openWithPlan }) => {
  await openWithPlan({ weather: 'snow', disturbances: [aDisturbance({ kind: 'animal', atSec: 90 })] });
  await app.startLesson();
  await app.endLesson();
  await app.tap('Back');
  await app.choose('Test plan', 'Delete');
  await app.tap('Delete');
  await expect(app.text('No lesson plans')).toBeVisible();

  await app.openCard('Test plan');
  room.simulator.behave({ tickMs: null });
  await app.tap('Run again');
  await app.startOn();
  room.simulator.advance(90);
  expect(room.received('start')).toMatchObject([{ weather: 'snow' }, { weather: 'snow', elapsedSec: 0 }]);
  await expect.poll(() => room.received('disturbance.fire')).toMatchObject([{ kind: 'animal' }]);
});

test('12. Delete a candidate', async ({ app, device, openWithPlan }) => {
  await openWithPlan({}, (plan) => ({
    plans: [plan, aPlan({ candidateId: plan.candidateId, title: 'Second plan' })],
    sessions: [aSession({ planSnapshot: plan })],
  }));
  await app.openCard('Test Candidate');
  await app.choose('Test Candidate', 'Delete');
  await expect(app.text(/^Their 2 plans go too\./)).toBeVisible();
  await expect(app.control('checkbox', 'Also erase their sessions')).not.toBeChecked();
  await app.tap('Delete');

  await expect(app.text('No candidates yet')).toBeVisible();
  await app.tap('Sessions', 'tab');
  await expect(app.text('deleted candidate')).toBeVisible();
  const stored = await device.stored();
  expect(stored['simregia:plans'] ?? '[]').toBe('[]');
  expect(JSON.stringify(stored)).not.toContain('Test Candidate');
});
