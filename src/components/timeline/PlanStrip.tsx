import { memo } from 'react';
import { byTime } from '../../domain/ordering';
import { durationSec, type PlanTimelines } from '../../domain/plan';
import { firingTimes } from '../../domain/schedule';
import TimelineStrip from './TimelineStrip';

/** A plan's strip. A plan that is being edited may hold times that are out of range. */
export default memo(function PlanStrip({ plan, withAxis }: { plan: PlanTimelines; withAxis?: boolean }) {
  const totalSec = durationSec(plan);
  const disturbances = plan.disturbances
    .flatMap((row) => firingTimes(row).map((atSec) => ({ atSec, kind: row.kind })))
    .filter(({ atSec }) => atSec < totalSec)
    .sort(byTime);
  const failures = plan.failures.filter((row) => row.atSec < Math.min(totalSec, row.clearAtSec ?? totalSec));
  return (
    <TimelineStrip totalSec={totalSec} disturbances={disturbances} failures={failures} withAxis={withAxis} />
  );
});
