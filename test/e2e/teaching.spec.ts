import { aCandidate, aDisturbance, aFailure, aSession } from '../builders';
import { expect, test } from './fixtures';

const LESSON = {
  disturbances: [aDisturbance({ kind: 'ball', atSec: 60 }), aDisturbance({ kind: 'message', atSec: 400 })],
  failures: [aFailure({ light: 'brakes', atSec: 120, clearAtSec: 150 })],
};

test('a lesson is 4 taps away, and Skip, Again and a mark take 1', async ({ app, room, startByHand }) => {
  await startByHand(LESSON);
  expect(app.taps).toBe(4);
  room.simulator.advance(48);
  await expect(app.group('Next event')).toContainText('IN 00:12Ball · 3');

  await app.tap('Skip');
  await expect(app.group('Next event')).toContainText('IN 01:12Brakes on');
  await app.tap('Animal');
  await app.tap('Again');
  await app.tap('Mistake');
  await expect(app.text('Mistake · Animal')).toBeVisible();
  await app.tap('Good');
  await app.tap('Undo');
  await app.openCard('02:00');
  await app.tap('Fire now');
  room.simulator.advance(120);
  await expect(app.page.getByRole('timer')).toContainText('07:12');
  await app.endLesson();

  expect(await app.logLines()).toEqual([
    '00:48 Ball · 3 Skipped',
    '00:48 Animal · 3 Manual',
    '00:48 Animal · 3 Manual',
    '00:48 Brakes on Manual',
    '00:48 Mistake · Animal',
    expect.stringMatching(/^01:18 Brakes off/),
    '02:48 Ended by instructor Manual',
  ]);
  expect(room.received('disturbance.fire')).toMatchObject([{ kind: 'animal' }, { kind: 'animal' }]);
});

test('a finished lesson becomes a practice plan in 2 taps, or a plan of all that happened', async ({
  app,
  openWithPlan,
}) => {
  await openWithPlan();
  await app.startLesson();
  for (const name of ['Call', 'Mistake', 'Weather']) await app.tap(name);
  await app.tap('Rain', 'radio');
  await app.endLesson();
  app.taps = 0;
  await app.tap('Practise mistakes');
  await expect(app.group('Call · intensity 3')).toContainText('3 times');
  await app.tap('Save');
  await expect(app.group('Practice: Test plan')).toBeVisible();
  expect(app.taps).toBe(2);

  await app.tap(/^Test plan · Today/);
  await app.tap('Save as plan');
  await expect(app.group('Call · intensity 3')).toContainText('Once at 00:0');
});

test('the debrief keeps its note, and its marks as added, changed, detached and removed', async ({
  app,
  room,
  startByHand,
}) => {
  await startByHand(LESSON);
  room.simulator.advance(100);
  await expect(app.page.getByRole('timer')).toContainText('08:20');
  await app.endLesson();
  await app.page.clock.resume();
  await expect(app.button('Practise mistakes')).toBeDisabled();
  await expect(app.text(/^Nothing to practise/)).toBeVisible();

  await app.choose(/^01:00 · Ball/, 'Mark as good');
  await app.choose(/^01:00 · Good · Ball/, 'Mark as mistake');
  await expect(app.button('Practise mistakes')).toBeEnabled();
  for (const time of ['110', '0:05']) {
    await app.tap('Add mark');
    await app.fill({ 'At (mm:ss)': time });
    await app.tap('Save');
  }
  await app.choose(/^01:10 · Good · Ball/, 'Detach from its event');
  await app.choose(/^00:05 · Good/, 'Remove mark');
  await app.fill({ Note: 'Late on the brake.' });
  await app.tap('Back');
  await expect(app.text('Last note: Late on the brake.')).toBeVisible();
  await expect(app.text('0 of 1 good')).toBeVisible();

  await app.page.reload();
  await expect(app.text('Last lesson today')).toBeVisible();
  await app.tap('Sessions', 'tab');
  await expect(app.control('heading', 'Today')).toBeVisible();
  await app.fill({ 'Search sessions': 'test PLAN' });
  await app.openCard('Test Candidate');
  await expect(app.field('Note')).toHaveValue('Late on the brake.');
  expect((await app.logLines()).slice(0, -1)).toEqual([
    '01:00 Ball · 3 Plan',
    '01:00 Mistake · Ball',
    '01:10 Good',
  ]);
});

test('a deleted candidate’s session asks whose the new plan is', async ({ app, openWithPlan }) => {
  await openWithPlan({}, () => ({ sessions: [aSession({ candidateId: undefined, candidateName: '' })] }));
  await app.tap('Sessions', 'tab');
  await app.openCard('deleted candidate');
  for (const name of ['Save as plan', 'Test Candidate', 'Save']) await app.tap(name);

  await expect(app.control('heading', 'Test Candidate')).toBeVisible();
  await expect(app.group('Replay: Test plan')).toBeVisible();
});

test('the report is in the lesson’s language, with a name as it was typed', async ({ app, openWithPlan }) => {
  const name = "<b>O'Neil & Co</b>";
  await openWithPlan({ language: 'de' }, (plan) => ({
    candidates: [aCandidate({ id: plan.candidateId, name })],
    sessions: [aSession({ planSnapshot: plan, note: '<img src=x> {{name}} $t(common.add)' })],
  }));
  await app.page.context().addInitScript(() => {
    window.print = () => undefined;
  });
  await app.tap('Sessions', 'tab');
  await app.openCard(name);
  await app.tap('Share report');

  const report = app.page.frameLocator('iframe');
  await expect(report.locator('h1')).toHaveText(name);
  await expect(report.locator('.note')).toHaveText('<img src=x> {{name}} $t(common.add)');
  await expect(report.locator('footer p')).toHaveText([
    'Unterschrift Fahrlehrer',
    'Unterschrift Fahrschüler',
  ]);
});
