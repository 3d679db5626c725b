import type { LogEntry } from './log';
import { byTime } from './ordering';
import type { DisturbanceEvent, FailureEvent } from './plan';
import { isSameScenario, scenarioOf, type Scenario } from './scenario';
import { startSec, type Session } from './session';
import type { Light } from './vocabulary';

interface ScenarioSpan {
  fromSec: number;
  toSec: number;
  scenario: Scenario;
}

export type Firing = Pick<DisturbanceEvent, 'atSec' | 'kind' | 'intensity'>;

/** Has no clear time if the light was still on at the end, and no length if it went off within the second. */
type FailureSpan = Omit<FailureEvent, 'id'>;

export interface SessionTimeline {
  /** At least one. Together they cover the time driven. */
  scenarios: ScenarioSpan[];
  disturbances: Firing[];
  failures: FailureSpan[];
}

export const openingScenario = (session: Session) =>
  session.continuedFrom?.scenario ?? scenarioOf(session.planSnapshot);

/** A scenario that was passed through within a second, or during a pause, was not driven and has no span. */
function scenarioSpans(session: Session, log: readonly LogEntry[]): ScenarioSpan[] {
  const changes = [
    { atSec: startSec(session), payload: openingScenario(session) },
    ...log.filter((entry) => entry.type === 'scenario'),
  ];
  const chosen = changes.map(({ atSec, payload }, index) => ({
    fromSec: atSec,
    toSec: changes[index + 1]?.atSec ?? session.elapsedSec,
    scenario: payload,
  }));

  const driven: ScenarioSpan[] = [];
  for (const span of chosen.filter(({ fromSec, toSec }) => toSec > fromSec)) {
    const previous = driven.at(-1);
    if (previous && isSameScenario(previous.scenario, span.scenario)) {
      previous.toSec = span.toSec;
    } else {
      driven.push(span);
    }
  }
  return driven.length > 0 ? driven : chosen.slice(-1);
}

function failureSpans(session: Session, log: readonly LogEntry[]): FailureSpan[] {
  const spans: FailureSpan[] = [];
  const latest = new Map<Light, FailureSpan>();

  const setLight = (light: Light, on: boolean, loggedSec: number) => {
    const last = latest.get(light);
    const isLit = last !== undefined && last.clearAtSec === undefined;
    // A planned change that a pause held back is logged at its scheduled second, even after a later tap.
    const atSec = Math.max(loggedSec, last?.clearAtSec ?? last?.atSec ?? 0);
    if (isLit && !on) last.clearAtSec = atSec;
    if (!isLit && on) {
      const span = { light, atSec };
      spans.push(span);
      latest.set(light, span);
    }
  };

  for (const light of session.continuedFrom?.lights ?? []) setLight(light, true, startSec(session));
  for (const { type, payload, atSec } of log) {
    if (type === 'failure_on' || type === 'failure_off')
      setLight(payload.light, type === 'failure_on', atSec);
  }
  return spans.sort(byTime);
}

/** What the driver met, planned or improvised, in time order. Skipped and missed events are no part of it. */
export function sessionTimeline(session: Session, log: readonly LogEntry[]): SessionTimeline {
  return {
    scenarios: scenarioSpans(session, log),
    disturbances: log
      .filter((entry) => entry.type === 'disturbance')
      .map(({ atSec, payload: { kind, intensity } }) => ({ atSec, kind, intensity }))
      .sort(byTime),
    failures: failureSpans(session, log),
  };
}
