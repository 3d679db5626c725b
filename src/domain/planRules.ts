import { formatOffset } from './offsets';
import { durationSec, type FailureEvent, type PlanTimelines } from './plan';
import type { Problem } from './problem';

export interface RowProblem {
  timeline: 'failures' | 'disturbances';
  index: number;
  field: 'atSec' | 'clearAtSec' | 'repeat' | 'intervalSec';
  problem: Problem;
}

/** The earlier failure of the same light that is still on when this one begins. Row order decides a tie. */
function findOverlap(failures: readonly FailureEvent[], row: FailureEvent, index: number) {
  return failures.find(
    (other, otherIndex) =>
      other.light === row.light &&
      (other.atSec < row.atSec || (other.atSec === row.atSec && otherIndex < index)) &&
      (other.clearAtSec ?? Infinity) > row.atSec,
  );
}

/**
 * The rules that span a plan's fields. A number that could not be read is NaN and breaks none of them,
 * so a form can report it once, on its own field.
 */
export function planProblems(plan: PlanTimelines): RowProblem[] {
  const endSec = durationSec(plan);
  const afterEnd: Problem = { code: 'afterEnd', end: formatOffset(endSec) };
  const problems: RowProblem[] = [];
  const reporter =
    (timeline: RowProblem['timeline'], index: number) => (field: RowProblem['field'], problem: Problem) =>
      problems.push({ timeline, index, field, problem });

  plan.failures.forEach((row, index) => {
    const report = reporter('failures', index);
    const earlier = findOverlap(plan.failures, row, index);
    if (row.atSec >= endSec) report('atSec', afterEnd);
    else if (earlier) report('atSec', { code: 'overlap', earlier: formatOffset(earlier.atSec) });
    if ((row.clearAtSec ?? Infinity) <= row.atSec) report('clearAtSec', { code: 'clearTooEarly' });
  });

  plan.disturbances.forEach(({ atSec, repeat, intervalSec }, index) => {
    const report = reporter('disturbances', index);
    const lastSec = atSec + repeat * (intervalSec ?? 0);
    if (atSec >= endSec) report('atSec', afterEnd);
    else if (lastSec >= endSec) report('repeat', { code: 'repeatAfterEnd', last: formatOffset(lastSec) });
    if (repeat > 0 && intervalSec === undefined) report('intervalSec', { code: 'intervalRequired' });
  });

  return problems;
}
