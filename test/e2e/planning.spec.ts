import type { LessonPlan } from '../../src/domain/plan';
import type { Device } from '../browser/device';
import { aCandidate, aDisturbance, aFailure, aPlan } from '../builders';
import { largestPlan } from '../school';
import { expect, test } from './fixtures';

const storedPlans = async (device: Device) =>
  JSON.parse((await device.stored())['simregia:plans'] ?? '[]') as LessonPlan[];

const TIED_ROWS = (['animal', 'ball', 'message'] as const).map((kind) => aDisturbance({ kind, atSec: 60 }));

test('candidates are sorted, and found whatever the case, accents and apostrophes', async ({
  app,
  openWithPlan,
}) => {
  const candidates = ['Zoë Weiß', 'Özlem Kaya', 'Niccolò D’Angelo', 'anna gruber'].map((name) =>
    aCandidate({ name }),
  );
  await openWithPlan({}, () => ({ candidates, plans: [] }));
  const cards = app.button(/ · 0 plans$/);
  await expect(cards).toContainText(['anna', 'Niccolò', 'Özlem', 'Zoë']);

  for (const [query, match] of Object.entries({ " d'angelo NICCOLO": /Niccolò/, weiss: /Zoë/ })) {
    await app.fill({ 'Search candidates': query });
    await expect(cards).toHaveText([match]);
  }
  await app.fill({ 'Search candidates': 'nobody' });
  await expect(app.text('No matches')).toBeVisible();
});

test('a sheet names bad input, keeps it, and asks before dropping it', async ({ app, device }) => {
  await device.open();
  await app.tap('Add');
  await app.fill({ Name: '  ', Notes: 'x'.repeat(501) });
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Fill this in.',
    'At most 500 characters; this has 501.',
  ]);

  await app.page.keyboard.press('Escape');
  await app.tap('Keep editing');
  await expect(app.field('Notes')).toHaveValue('x'.repeat(501));
  await app.fill({ Name: ' Lea   Müller ', Notes: 'Wears glasses' });
  await app.button('Save').dblclick();
  await expect(app.field('Name')).toBeHidden();

  await app.page.reload();
  await expect(app.button(/^Lea Müller · /)).toHaveCount(1);
  await app.openCard('Lea Müller');
  await expect(app.text('Notes: Wears glasses')).toBeVisible();
});

test('a starter plan is saved in 3 taps, with the setup that the candidate drives', async ({
  app,
  device,
  openWithPlan,
}) => {
  const setup = { gearbox: 'automatic', language: 'de', carCode: 'estate' } as const;
  await openWithPlan(setup);
  await app.openCard('Test Candidate');
  app.taps = 0;
  for (const name of ['New plan', 'Bad weather', 'Save']) await app.tap(name);

  await expect(app.group('Bad weather')).toBeVisible();
  expect(app.taps).toBe(3);
  expect((await storedPlans(device))[1]).toMatchObject({ title: 'Bad weather', ...setup });
});

test('a plan is copied from another candidate, and duplicated', async ({ app, device, openWithPlan }) => {
  const other = aCandidate({ name: 'Jonas Pichler' });
  await openWithPlan({ gearbox: 'automatic' }, (plan) => ({
    candidates: [aCandidate({ id: plan.candidateId }), other],
    plans: [plan, aPlan({ candidateId: other.id, title: 'Mountain pass', weather: 'snow' })],
  }));
  await app.openCard('Test Candidate');
  await app.tap('New plan');
  await app.tap('Copy a plan');
  await app.fill({ 'Search plans': 'jonas' });
  await app.tap('Mountain pass');
  await app.tap('Save');
  await app.choose('Mountain pass', 'Duplicate');

  await expect(app.group('Copy of Mountain pass')).toBeVisible();
  const [own, original, ...copies] = await storedPlans(device);
  const copy = { candidateId: own?.candidateId, weather: 'snow', gearbox: 'automatic' };
  expect(copies).toMatchObject([copy, copy]);
  expect(original).toMatchObject({ candidateId: other.id, gearbox: 'manual' });
});

test('offsets are read as typed, sorted on save, and overlaps are named', async ({
  app,
  device,
  editPlan,
}) => {
  await editPlan({ failures: [aFailure({ light: 'brakes', atSec: 120, clearAtSec: 180 })] });
  await app.tap('Add failure');
  await app.tap('Brakes', 'radio');
  await app.fill({ 'At (mm:ss)': '2,30', 'Clear at (mm:ss)': '1,5' });
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    'This overlaps the same light’s failure from 02:00.',
    'Enter minutes and seconds, such as 01:30.',
  ]);
  await expect(app.field('At (mm:ss)')).toHaveValue('02:30');
  await expect(app.field('Clear at (mm:ss)')).toHaveValue('1,5');

  await app.fill({ 'At (mm:ss)': '130', 'Clear at (mm:ss)': '2.00' });
  await app.tap('Save');
  await expect(app.button('Start session')).toBeVisible();
  expect((await storedPlans(device))[0]?.failures).toMatchObject([
    { atSec: 90, clearAtSec: 120 },
    { atSec: 120 },
  ]);
});

test('shortening a plan marks the rows that no longer fit, and Save jumps to the first', async ({
  app,
  editPlan,
}) => {
  const { durationMin, failures, disturbances } = largestPlan(1, aCandidate().id);
  await editPlan({ durationMin, failures, disturbances });
  await expect(app.button('Add failure')).toBeDisabled();
  await app.fill({ 'Duration (min)': '60' });
  await app.field('Duration (min)').blur();
  await expect(app.page.getByRole('alert').first()).toHaveText(
    'This must be before the lesson ends, at 60:00.',
  );

  await app.tap('Save');
  await expect(app.field('At (mm:ss)')).toBeFocused();
  await expect(app.field('At (mm:ss)')).toBeInViewport();
  await expect(app.text('50 of 50')).toHaveCount(2);
});

test('dragging a row decides a tie', async ({ app, device, editPlan }) => {
  await editPlan({ disturbances: TIED_ROWS });
  await app.button('Add disturbance').hover();
  const { x = 0, y = 0, height = 0 } = (await app.group(/^Animal/).boundingBox()) ?? {};
  await app.page.mouse.move(x + 20, y + height / 2);
  await app.page.mouse.down();
  // A row lifts once it has been held.
  await expect.poll(async () => (await app.group(/^Animal/).boundingBox())?.height).toBeGreaterThan(height);
  await app.page.mouse.move(x + 20, y + height * 3, { steps: 30 });
  await expect
    .poll(async () => (await app.group(/^Message/).boundingBox())?.y)
    .toBeLessThan(y + height * 1.5);
  await app.page.mouse.up();
  await expect(app.group(/intensity/)).toContainText(['Ball', 'Message', 'Animal']);

  await app.tap('Save');
  await expect(app.button('Start session')).toBeVisible();
  expect((await storedPlans(device))[0]?.disturbances).toEqual([TIED_ROWS[1], TIED_ROWS[2], TIED_ROWS[0]]);
});

test('rows move and go by their buttons, and keep what was typed in them', async ({
  app,
  device,
  editPlan,
}) => {
  await editPlan({ disturbances: TIED_ROWS });
  await app.openCard('Message');
  await app.tap('Remove row');
  await app.openCard('Ball');
  await app.fill({ Repeats: '1', 'Interval (s)': '30' });
  await app.control('slider', 'Intensity').press('ArrowRight');
  await app.tap('Move up');
  await expect(app.field('Repeats')).toHaveValue('1');

  await app.tap('Save');
  await expect(app.button('Start session')).toBeVisible();
  const ball = { ...TIED_ROWS[1], intensity: 4, repeat: 1, intervalSec: 30 };
  expect((await storedPlans(device))[0]?.disturbances).toEqual([ball, TIED_ROWS[0]]);
});

test('a row and the strip follow each change as it is made', async ({ app, editPlan }) => {
  await editPlan({ disturbances: TIED_ROWS });
  await app.openCard('Ball');
  await app.tap('Call', 'radio');
  for (const intensity of [3, 4]) {
    await expect(app.group(`Call · intensity ${intensity}`)).toBeVisible();
    await app.control('slider', 'Intensity').press('ArrowRight');
  }
  await app.fill({ Repeats: '2', 'Interval (s)': '30' });

  await expect(app.group('Call · intensity 5')).toContainText('3 times: 01:00, 01:30, 02:00');
  await expect(app.control('img', 'Timeline. Disturbances: 5. Failures: 0.')).toBeVisible();
  await expect(app.page.getByRole('alert')).toBeHidden();
  await app.tap('Remove row');
  await app.tap('Add failure');
  await expect(app.control('img', 'Timeline. Disturbances: 2. Failures: 1.')).toBeVisible();
});

test('leaving the editor asks only when there are changes', async ({ app, editPlan }) => {
  await editPlan({ disturbances: TIED_ROWS });
  await app.openCard('Ball');
  await app.field('At (mm:ss)').focus();
  await app.tap('Back');

  await app.choose('Test plan', 'Edit');
  await app.fill({ Title: 'Changed' });
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.field('Title')).toHaveValue('Changed');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.group('Test plan')).toBeVisible();
});
