import { derivedPlan, type DerivedPlan } from './derivedPlan';
import { newId } from './ids';
import { LIMITS } from './limits';
import type { LogEntry } from './log';
import { REACTION_WINDOW_SEC } from './marks';
import { copyOfPlan } from './newPlan';
import { byTime } from './ordering';
import { durationSec, type PlanTimelines } from './plan';
import type { Scenario } from './scenario';
import { firingTimes, type LessonEvent } from './schedule';
import type { Session } from './session';
import { openingScenario, sessionTimeline } from './sessionTimeline';
import type { Light } from './vocabulary';

const ROUNDS = 3;
/** In a longer lesson the rounds are too far apart for a repeat, and each needs a row of its own. */
const MAX_MINUTES_WITH_REPEATS = (ROUNDS * LIMITS.intervalSec.max) / 60;

interface Exercise {
  entryId: string;
  event: LessonEvent;
  /** When the mistake was marked. */
  atSec: number;
}

/** The earliest exercises for which their timeline has rows. */
function withinRowLimit(exercises: readonly Exercise[], durationMin: number): Exercise[] {
  const rowsPerDisturbance = durationMin <= MAX_MINUTES_WITH_REPEATS ? 1 : ROUNDS;
  let disturbanceRows = 0;
  let failureRows = 0;
  return exercises.filter(({ event }) => {
    const rows =
      event.type === 'disturbance' ? (disturbanceRows += rowsPerDisturbance) : (failureRows += ROUNDS);
    return rows <= LIMITS.rowsPerTimeline;
  });
}

/** Each round is a third of the lesson, and gives each exercise an equal slot. */
function spreadOverLesson(
  exercises: readonly Exercise[],
  durationMin: number,
  litForSec: (light: Light, markedSec: number) => number,
): PlanTimelines {
  const plan: PlanTimelines = { durationMin, failures: [], disturbances: [] };
  const roundSec = durationSec(plan) / ROUNDS;
  const slotSec = roundSec / exercises.length;

  exercises.forEach(({ event, atSec: markedSec }, slot) => {
    const midSlotSec = Math.floor(((slot + 0.5) * slotSec) / 5) * 5;
    const everyRound = { atSec: midSlotSec, repeat: ROUNDS - 1, intervalSec: roundSec };
    const times = firingTimes(everyRound);
    if (event.type === 'disturbance') {
      const { kind, intensity } = event;
      const timings =
        durationMin <= MAX_MINUTES_WITH_REPEATS ? [everyRound] : times.map((atSec) => ({ atSec, repeat: 0 }));
      plan.disturbances.push(...timings.map((timing) => ({ id: newId(), kind, intensity, ...timing })));
    } else {
      const { light } = event;
      // As long as it was, with time to react, and off again before the next exercise.
      const wantedSec = Math.max(litForSec(light, markedSec), REACTION_WINDOW_SEC);
      const lengthSec = Math.min(wantedSec, Math.floor(slotSec / 2));
      plan.failures.push(
        ...times.map((atSec) => ({ id: newId(), light, atSec, clearAtSec: atSec + lengthSec })),
      );
    }
  });

  plan.failures.sort(byTime);
  plan.disturbances.sort(byTime);
  return plan;
}

/** Goes by the order of the log, which tells apart what happened within one second. */
function scenarioAt(entryId: string, session: Session, log: readonly LogEntry[]): Scenario {
  const earlier = log.slice(0, log.findIndex((entry) => entry.id === entryId) + 1);
  return earlier.filter((entry) => entry.type === 'scenario').at(-1)?.payload ?? openingScenario(session);
}

/**
 * A plan in which each event marked as a mistake comes three times, in the scenario of the first of them.
 * Null when no mistake belongs to an event.
 */
export function practicePlan(session: Session, log: readonly LogEntry[], title: string): DerivedPlan | null {
  const mistakes = (session.marks ?? []).filter((mark) => mark.verdict === 'mistake').sort(byTime);
  const attached = mistakes.flatMap(({ about, atSec }) => (about ? [{ ...about, atSec }] : []));
  const exercises = [...new Map(attached.map((exercise) => [exercise.entryId, exercise])).values()];
  if (!exercises[0]) return null;

  // A short lesson with many mistakes is lengthened, so that there is time to react to each.
  const neededMin = Math.ceil((exercises.length * ROUNDS * REACTION_WINDOW_SEC) / 60);
  const durationMin = Math.max(
    session.planSnapshot.durationMin,
    Math.min(neededMin, MAX_MINUTES_WITH_REPEATS),
  );
  const kept = withinRowLimit(exercises, durationMin);

  const { failures } = sessionTimeline(session, log);
  const litForSec = (light: Light, markedSec: number) => {
    const span = failures.filter((failure) => failure.light === light && failure.atSec <= markedSec).at(-1);
    return span ? (span.clearAtSec ?? session.elapsedSec) - span.atSec : 0;
  };

  return derivedPlan(
    {
      ...copyOfPlan(session.planSnapshot, title),
      ...scenarioAt(exercises[0].entryId, session, log),
      ...spreadOverLesson(kept, durationMin, litForSec),
    },
    [
      { code: 'unattachedMistakes', count: mistakes.length - attached.length },
      { code: 'rowLimit', count: exercises.length - kept.length },
    ],
  );
}
