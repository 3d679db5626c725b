import { derivedPlan, type DerivedPlan } from './derivedPlan';
import { foldFirings } from './foldFirings';
import { LIMITS } from './limits';
import type { LogEntry } from './log';
import { copyOfPlan, withNewIds } from './newPlan';
import { durationSec } from './plan';
import { firingTimes } from './schedule';
import type { Session } from './session';
import { sessionTimeline } from './sessionTimeline';

const MAX_ROWS = LIMITS.rowsPerTimeline;

/** A plan that sends what the session sent, at the same seconds, in the first scenario that was driven. */
export function planFromSession(session: Session, log: readonly LogEntry[], title: string): DerivedPlan {
  const plan = session.planSnapshot;
  const timeline = sessionTimeline(session, log);
  const lasted = ({ atSec, clearAtSec = Infinity }: { atSec: number; clearAtSec?: number }) =>
    atSec < Math.min(clearAtSec, durationSec(plan));

  const failures = withNewIds(timeline.failures.filter(lasted));
  const disturbances = foldFirings(timeline.disturbances.filter(lasted), plan.disturbances);
  const overLimit = [...failures.slice(MAX_ROWS), ...disturbances.slice(MAX_ROWS).flatMap(firingTimes)];
  const tooBrief = [...timeline.failures, ...timeline.disturbances].filter((event) => !lasted(event));

  return derivedPlan(
    {
      ...copyOfPlan(plan, title),
      ...timeline.scenarios[0]?.scenario,
      failures: failures.slice(0, MAX_ROWS),
      disturbances: disturbances.slice(0, MAX_ROWS),
    },
    [
      { code: 'scenarioChanges', count: timeline.scenarios.length - 1 },
      { code: 'rowLimit', count: overLimit.length },
      { code: 'tooBrief', count: tooBrief.length },
    ],
  );
}
