import { newId } from './ids';
import { durationSec, type DisturbanceEvent, type FailureEvent, type PlanTimelines } from './plan';
import { buildSchedule } from './schedule';
import { DISTURBANCE_KINDS, LIGHTS } from './vocabulary';

const BREATHER_MIN = 2;
const ROUND_STEPS_SEC = [60, 30, 10, 5];
const MIDDLE_INTENSITY = 3;

function roundMiddle({ fromSec, widthSec }: { fromSec: number; widthSec: number }): number {
  const step = ROUND_STEPS_SEC.find((seconds) => 2 * seconds <= widthSec) ?? 1;
  return Math.floor((fromSec + widthSec / 2) / step) * step;
}

/** Best first: a little after the last event, then the middle of each gap, from the widest down. */
function freeTimes(plan: PlanTimelines): number[] {
  const endSec = durationSec(plan);
  const taken = buildSchedule(plan).map((event) => event.atSec);
  const inGaps = [0, ...taken]
    .map((fromSec, index) => ({ fromSec, widthSec: (taken[index] ?? endSec) - fromSec }))
    .filter((gap) => gap.widthSec > 0)
    .sort((a, b) => b.widthSec - a.widthSec)
    .map(roundMiddle);
  const afterLast = (Math.ceil(Math.max(0, ...taken) / 60) + BREATHER_MIN) * 60;
  return afterLast < endSec ? [afterLast, ...inGaps] : inGaps;
}

function leastUsed<Choice>(choices: readonly Choice[], used: readonly Choice[]): Choice {
  const uses = (choice: Choice) => used.filter((other) => other === choice).length;
  return choices.reduce((least, choice) => (uses(choice) < uses(least) ? choice : least));
}

const unlitAt = (atSec: number, failures: readonly FailureEvent[]) =>
  LIGHTS.filter(
    (light) =>
      !failures.some(
        (row) => row.light === light && row.atSec <= atSec && atSec < (row.clearAtSec ?? Infinity),
      ),
  );

/** A failure that overlaps no other, unless all five lights are already on from start to end. */
export function newFailure(plan: PlanTimelines): FailureEvent {
  const { failures } = plan;
  const atSec = freeTimes(plan).find((second) => unlitAt(second, failures).length > 0) ?? 0;
  const unlit = unlitAt(atSec, failures);
  const light = leastUsed(
    unlit.length > 0 ? unlit : LIGHTS,
    failures.map((row) => row.light),
  );
  // 20 s in the shortest lesson, so that a full timeline fits, and two minutes from half an hour up.
  const lengthSec = Math.min(120, Math.floor(plan.durationMin / 5) * 20);
  const later = failures.filter((row) => row.light === light && row.atSec > atSec).map((row) => row.atSec);
  return { id: newId(), light, atSec, clearAtSec: Math.min(atSec + lengthSec, durationSec(plan), ...later) };
}

export function newDisturbance(plan: PlanTimelines): DisturbanceEvent {
  const [atSec = 0] = freeTimes(plan);
  const kind = leastUsed(
    DISTURBANCE_KINDS,
    plan.disturbances.map((row) => row.kind),
  );
  return { id: newId(), kind, intensity: MIDDLE_INTENSITY, atSec, repeat: 0 };
}
