import { readFile } from 'node:fs/promises';
import type { LessonPlan } from '../../src/domain/plan';
import { aSession } from '../builders';
import { expect, test } from './fixtures';

const withSession = (plan: LessonPlan) => ({
  sessions: [aSession({ planSnapshot: plan, note: 'Stalls on hills' })],
});

test('the reminder leads to a backup, which restores on a new device', async ({
  app,
  device,
  openWithPlan,
}) => {
  await openWithPlan({}, withSession);
  const { 'simregia:settings': settings, ...records } = await device.stored();
  await app.tap('Sessions', 'tab');
  const backup = await app.download('Back up');
  await expect(app.button('Back up')).toBeHidden();

  await app.page.evaluate(() => localStorage.clear());
  await app.page.reload();
  await app.tap('Settings');
  await app.pickBackup(backup);
  await expect(app.text('1 to add · 0 to replace · 0 unchanged')).toHaveCount(4);
  await app.tap('Restore');
  await expect(app.text('The records are restored.')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/^Test Candidate · Last lesson .* · 1 plan$/)).toBeVisible();
  const restored = await device.stored();
  for (const [key, value] of Object.entries(records))
    expect(JSON.parse(restored[key] ?? '')).toEqual(JSON.parse(value));
});

test('a file that is cut off, or no backup, is named and changes nothing', async ({
  app,
  device,
  openWithPlan,
}) => {
  await openWithPlan();
  await app.tap('Settings');
  const backup = await readFile(await app.download('Back up'));
  await expect(app.text('Last backup today')).toBeVisible();
  const before = await device.stored();

  const files = {
    'This file is cut off': backup.subarray(0, -40),
    'is not a SimRegia backup': Buffer.from('a;b\n'),
  };
  for (const [cause, buffer] of Object.entries(files)) {
    await app.pickBackup({ name: 'backup.jsonl', mimeType: 'text/plain', buffer });
    await expect(app.page.getByRole('alert')).toContainText(cause);
  }
  expect(await device.stored()).toEqual(before);
});

test('an erased candidate leaves no trace, and their export brings them back', async ({
  app,
  device,
  openWithPlan,
}) => {
  await openWithPlan({}, withSession);
  await app.openCard('Test Candidate');
  await app.tap('Actions for Test Candidate');
  const exported = await app.download('Export');
  await app.choose('Test Candidate', 'Delete');
  await app.tap('Also erase their sessions', 'checkbox');
  await app.tap('Delete');
  await expect(app.text('No candidates yet')).toBeVisible();
  expect(JSON.stringify(await device.stored())).not.toMatch(/Test Candidate|Test plan|Stalls on hills/);

  await app.tap('Settings');
  await app.pickBackup(exported);
  await app.tap('Restore', 'button', app.page.getByRole('dialog'));
  await app.tap('Back');
  await app.openCard('Test Candidate');
  await expect(app.text('Last note: Stalls on hills')).toBeVisible();
});

test('a single session is deleted, after the reminder is dismissed', async ({
  app,
  device,
  openWithPlan,
}) => {
  await openWithPlan({}, withSession);
  await app.tap('Sessions', 'tab');
  await app.tap('Dismiss');
  await expect(app.button('Back up')).toBeHidden();
  await app.openCard('Test Candidate');
  await app.choose(/^Actions for Test plan/, 'Delete');
  await app.tap('Delete');

  await expect(app.text('No sessions yet')).toBeVisible();
  expect(JSON.stringify(await device.stored())).not.toContain('Stalls on hills');
});

test('a full disk is named, and what was typed is saved once there is room', async ({ app, device }) => {
  await device.open();
  await app.tap('Add');
  await app.page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch (error) {
        if (!(error instanceof DOMException && error.name === 'QuotaExceededError')) throw error;
      }
    }
  });
  await app.fill({ Name: 'Sofia Rossi' });
  await app.tap('Save');
  await expect(app.text(/^The storage is full/)).toBeVisible();

  await app.page.evaluate(() => localStorage.removeItem('filler'));
  await app.tap('Save');
  await expect(app.button(/^Sofia Rossi/)).toBeVisible();
});

test('unreadable records are reported, not taken for empty, and never overwritten', async ({
  app,
  device,
}) => {
  const damaged = { 'simregia:candidates': '[{"id":"cut off' };
  await device.open(damaged);
  await expect(app.text('Some records could not be read')).toBeVisible();
  await expect(app.text('No candidates yet')).toBeHidden();
  await app.tap('Add candidate');
  await app.fill({ Name: 'Sofia Rossi' });
  await app.tap('Save');

  await expect(app.button(/^Sofia Rossi/)).toBeVisible();
  expect(await device.stored()).toMatchObject(damaged);
});

test('the records of a newer version are left untouched', async ({ app, device }) => {
  const newer = { 'simregia:format': '2', 'simregia:candidates': '{"new":"shape"}' };
  await device.open(newer);
  await expect(app.text('Update SimRegia')).toBeVisible();
  await app.tap('Add candidate');
  await app.fill({ Name: 'Sofia Rossi' });
  await app.tap('Save');

  await expect(app.text('Not saved')).toBeVisible();
  expect(await device.stored()).toEqual(newer);
});
