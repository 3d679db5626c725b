import { aSession } from '../../../../test/builders';
import { backupIsDue } from '../reminder';

const nowMs = Date.parse('2026-06-01T12:00:00Z');
const daysAgo = (days?: number) =>
  days === undefined ? undefined : new Date(nowMs - days * 24 * 60 * 60 * 1000).toISOString();

test.each<{ lessons: number[]; backup?: number; dismissed?: number; due: boolean }>([
  { lessons: [], due: false },
  { lessons: [29, 1], due: false },
  { lessons: [30, 1], due: true },
  { lessons: [90, 40], backup: 35, due: false },
  { lessons: [90, 2], backup: 60, due: false },
  { lessons: [90, 40], backup: 60, due: true },
  { lessons: [90], dismissed: 29, due: false },
  { lessons: [90], dismissed: 30, due: true },
])(
  'days since lessons $lessons, backup $backup, dismissal $dismissed: $due',
  ({ lessons, backup, dismissed, due }) => {
    const settings = { lastBackupAt: daysAgo(backup), reminderDismissedAt: daysAgo(dismissed) };
    const sessions = lessons.map((days) => aSession({ startedAt: daysAgo(days), elapsedSec: 0 }));
    expect(backupIsDue(settings, sessions, nowMs)).toBe(due);
  },
);
