import { aDisturbance } from '../builders';
import { expect, test } from './fixtures';

test('a pasted address is understood, and a bad one is named', async ({ app, device, room }) => {
  await device.open();
  await app.tap('Simulators', 'tab');
  await app.tap('Add simulator');
  await app.fill({ Name: 'Room 1', Host: '127.0.0.01', Port: '70700' });
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Leave out leading zeros: 20, not 020.',
    'Enter a whole number from 1 to 65535.',
  ]);

  await app.fill({ Host: ` WS://127,0,0,1:${room.port}/ ` });
  await app.field('Host').blur();
  await app.tap('Save');
  await expect(app.text(`127.0.0.1:${room.port}`)).toBeVisible();
  await expect(app.text('Online')).toBeVisible();
});

test('a simulator shows as busy or offline, and can be renamed and deleted', async ({
  app,
  room,
  openWithPlan,
}) => {
  room.simulator.behave({ busy: true });
  await openWithPlan();
  await app.tap('Simulators', 'tab');
  await expect(app.text('Busy')).toBeVisible();
  await room.switchOff();
  await app.tap('Test');
  await expect(app.text('Offline')).toBeVisible();

  await app.choose('Room 1', 'Edit');
  await app.fill({ Name: 'Basement' });
  await app.field('Name').press('Enter');
  await app.choose('Basement', 'Delete');
  await app.tap('Delete');
  await expect(app.text('No simulators yet')).toBeVisible();
});

test('a simulator that is down says so, and a missing car must be picked', async ({
  app,
  room,
  openWithPlan,
}) => {
  await room.switchOff();
  await openWithPlan({ carCode: 'lorry' });
  await app.openCard('Test Candidate');
  await app.tap('Start session');
  await app.tap('Room 1');
  await expect(app.text('Could not start')).toBeVisible();
  await room.switchOn();
  await app.tap('Try again');

  await expect(app.text('This simulator does not have the plan’s car.')).toBeVisible();
  await expect(app.button('Start')).toBeDisabled();
  await app.tap('Estate');
  await app.tap('Start');
  await expect.poll(() => room.received('start')).toMatchObject([{ carCode: 'estate' }]);
});

test('a silent link shows after 4 s, and the first retry picks the lesson up', async ({
  app,
  room,
  startByHand,
}) => {
  await startByHand({ disturbances: [aDisturbance({ atSec: 12 })] });
  room.simulator.behave({ onDrop: 'carryOn' });
  room.simulator.advance(10);
  await expect(app.page.getByRole('timer')).toContainText('09:50');
  // Set directly, so that the open socket stays while new ones are refused.
  room.simulator.behaviour.down = true;
  await app.page.clock.runFor(3900);
  await expect(app.linkState).toHaveText('Running');
  const firstAttempt = app.page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('socketerror'));
  await app.page.clock.runFor(200);
  await expect(app.linkState).toHaveText('Reconnecting…');
  await firstAttempt;

  room.simulator.advance(10);
  room.simulator.behave({ down: false });
  await app.page.clock.runFor(2000);
  await expect.poll(() => room.received('state.sync')).toHaveLength(1);
  room.simulator.advance(1);
  await expect(app.linkState).toHaveText('Running');

  await expect(app.text('Missed')).toBeVisible();
  expect(room.received('disturbance.fire')).toEqual([]);
  await app.tap('Fire now');
  await expect.poll(() => room.received('disturbance.fire')).toHaveLength(1);
  await expect(app.button('Fire now')).toBeHidden();
});

test('a reload in mid-lesson returns to it, paused', async ({ app, room, openWithPlan }) => {
  await openWithPlan();
  await app.startLesson();
  await app.tap('Tyres', 'switch');
  await expect.poll(() => room.simulator.drive?.lights).toEqual(['tyres']);
  await app.page.reload();

  await expect(app.linkState).toHaveText('Paused');
  await expect(app.control('switch', 'Tyres')).toBeChecked();
  await app.tap('Resume');
  await expect(app.linkState).toHaveText('Running');
  expect(room.received('start')).toHaveLength(1);
});

test('a lost lesson continues where it stood', async ({ app, room, startByHand }) => {
  await startByHand();
  room.simulator.advance(75);
  await expect(app.page.getByRole('timer')).toContainText('08:45');
  await app.tap('Drums', 'switch');
  await room.switchOff();
  await expect(app.linkState).toHaveText('Reconnecting…');
  await app.page.clock.runFor(61_000);
  await app.page.clock.resume();

  await room.switchOn();
  await app.tap('Continue from 01:15');
  await app.startOn();
  expect(room.received('start')).toMatchObject([{ elapsedSec: 75 }]);
  await expect.poll(() => room.simulator.drive?.lights).toEqual(['drums']);
});

test('double taps on Test, Start and End do no harm', async ({ app, device, room, openWithPlan }) => {
  room.simulator.behave({ tickMs: null });
  await app.page.clock.install();
  await openWithPlan();
  await app.tap('Simulators', 'tab');
  await app.button('Test').dblclick();
  await expect(app.text('Online')).toBeVisible();
  await app.tap('Candidates', 'tab');
  await app.openCard('Test Candidate');
  await app.tap('Start session');
  await app.tap('Room 1');

  await expect(app.linkState).toHaveText('Ready');
  await device.stopClock();

  for (const name of ['Start', 'End', 'End session']) {
    // Slow enough for the next screen to be under the second tap.
    await app.button(name).dblclick({ delay: 100 });
    await app.page.clock.runFor(500);
  }
  expect(await app.logLines()).toEqual([expect.stringContaining('Ended by instructor')]);
  expect(room.simulator.received.filter(({ type }) => type !== 'hello')).toMatchObject([
    { type: 'start' },
    { type: 'end' },
  ]);
});

test('the lesson outlives the console, and holds its candidate and simulator', async ({
  app,
  room,
  openWithPlan,
}) => {
  await openWithPlan({ disturbances: [aDisturbance({ atSec: 100 })] });
  await app.startLesson();
  await app.control('slider', 'Intensity').getByText('5').click();
  await app.tap('Back');
  room.simulator.advance(100);
  await expect.poll(() => room.received('disturbance.fire')).toHaveLength(1);
  await app.tap('Actions for Test Candidate');
  await expect(app.button('Delete')).toBeDisabled();
  await app.tap('Close');

  await app.openCard('Back to the live session');
  await app.tap('Call');
  await expect
    .poll(() => room.received('disturbance.fire')[1])
    .toMatchObject({ kind: 'phone_call', intensity: 5 });
  room.simulator.advance(500);
  await expect(app.button('Run again')).toBeVisible();
  expect((await app.logLines()).at(-1)).toBe('10:00 Completed');
});

test('the app asks for nothing but its own files and the saved simulator', async ({
  app,
  room,
  origin,
  openWithPlan,
}) => {
  const origins = new Set<string>();
  app.page.on('request', (request) => origins.add(new URL(request.url()).origin));
  app.page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));
  await openWithPlan();
  await app.startLesson();
  await app.endLesson();
  for (const name of ['Share report', 'Back', 'Back', 'Settings', 'Back up', 'Back']) await app.tap(name);
  await app.tap('Simulators', 'tab');
  await expect(app.text('Online')).toBeVisible();

  expect([...origins]).toEqual([origin, `ws://127.0.0.1:${room.port}`]);
  expect(JSON.stringify(room.simulator.received)).not.toMatch(/Test (Candidate|plan)/);
});
