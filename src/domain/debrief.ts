import type { LogEntry } from './log';
import { tallyMarks, type Mark } from './marks';
import type { Session } from './session';

export type Moment = { id: string; atSec: number } & ({ entry: LogEntry } | { mark: Mark });

/** The log and the marks as one story. Within a second, a mark follows what it is about. */
export function momentsOf({ marks = [] }: Session, log: readonly LogEntry[]): Moment[] {
  const moments: Moment[] = [
    ...log.map((entry) => ({ id: entry.id, atSec: entry.atSec, entry })),
    ...marks.map((mark) => ({ id: mark.id, atSec: mark.atSec, mark })),
  ];
  const isEnd = (moment: Moment) => Number('entry' in moment && moment.entry.type === 'end');
  return moments.sort((a, b) => isEnd(a) - isEnd(b) || a.atSec - b.atSec);
}

/** Whether an entry put something in the driver's way: a disturbance, or a light coming on. */
export const isHazard = (entry: LogEntry) => entry.type === 'disturbance' || entry.type === 'failure_on';

export const tallyOf = ({ marks = [] }: Session, log: readonly LogEntry[]) => ({
  events: log.filter(isHazard).length,
  ...tallyMarks(marks),
});

/** How an entry came about. What neither the plan nor the instructor did has no tag. */
export function tagOf(entry: LogEntry): 'plan' | 'manual' | 'missed' | 'skipped' | undefined {
  if (entry.type === 'missed' || entry.type === 'skipped') return entry.type;
  return entry.source === 'system' ? undefined : entry.source;
}
