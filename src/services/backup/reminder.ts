import type { Session } from '../../domain/session';
import type { Settings } from '../../domain/settings';

const PATIENCE_MS = 30 * 24 * 60 * 60 * 1000;

const toMs = (timestamp?: string) => (timestamp ? Date.parse(timestamp) : -Infinity);

/** Whether a lesson has gone 30 days without a backup. Dismissing the reminder holds for 30 days. */
export function backupIsDue(
  settings: Pick<Settings, 'lastBackupAt' | 'reminderDismissedAt'>,
  sessions: readonly Session[],
  nowMs: number,
): boolean {
  const dueMs = nowMs - PATIENCE_MS;
  const backupMs = toMs(settings.lastBackupAt);
  if (backupMs > dueMs || toMs(settings.reminderDismissedAt) > dueMs) return false;
  return sessions.some(({ startedAt, endedAt }) => {
    // A backup made during a lesson does not hold it.
    const lessonMs = toMs(endedAt ?? startedAt);
    return lessonMs > backupMs && lessonMs <= dueMs;
  });
}
