import type { Dayjs } from 'dayjs';
import type { Candidate } from '../../src/domain/candidate';
import { newId } from '../../src/domain/ids';
import type { LogEntry } from '../../src/domain/log';
import { createMark } from '../../src/domain/marks';
import { byTime } from '../../src/domain/ordering';
import { durationSec, type LessonPlan } from '../../src/domain/plan';
import { scenarioOf, type Scenario } from '../../src/domain/scenario';
import { buildSchedule, type ScheduledEvent } from '../../src/domain/schedule';
import type { Session } from '../../src/domain/session';
import type { Firing } from '../../src/domain/sessionTimeline';
import { findCar, type Simulator } from '../../src/domain/simulator';
import type { EndReason } from '../../src/domain/vocabulary';
import { aSession } from '../../test/builders';

/** How a lesson departed from its plan, and what the instructor made of it. Numbers are lesson seconds. */
interface Story {
  start: Dayjs;
  simulator: Simulator;
  improvised?: Firing[];
  skipped?: number[];
  scenarioChange?: { atSec: number; to: Partial<Scenario> };
  outage?: { fromSec: number; toSec?: number };
  cutShort?: { atSec: number; reason: EndReason };
  good?: number[];
  mistakes?: number[];
  note?: string;
}

function logOf(session: Session, story: Story): LogEntry[] {
  const { planSnapshot: plan, elapsedSec } = session;
  const { improvised = [], skipped = [], scenarioChange, outage } = story;
  const at = (atSec: number, source: LogEntry['source']) => ({
    id: newId(),
    sessionId: session.id,
    atSec,
    source,
  });

  function planned({ atSec, event, key: eventKey }: ScheduledEvent): LogEntry {
    if (skipped.includes(atSec))
      return { ...at(atSec, 'manual'), type: 'skipped', payload: { event, eventKey } };
    if (outage && atSec > outage.fromSec && atSec < (outage.toSec ?? Infinity)) {
      return { ...at(atSec, 'system'), type: 'missed', payload: { event, eventKey } };
    }
    return event.type === 'disturbance'
      ? {
          ...at(atSec, 'plan'),
          type: event.type,
          payload: { kind: event.kind, intensity: event.intensity, eventKey },
        }
      : { ...at(atSec, 'plan'), type: event.type, payload: { light: event.light, eventKey } };
  }

  const log = buildSchedule(plan)
    .filter(({ atSec }) => atSec <= elapsedSec)
    .map(planned);
  for (const { atSec, ...payload } of improvised)
    log.push({ ...at(atSec, 'manual'), type: 'disturbance', payload });
  if (scenarioChange) {
    const payload = { ...scenarioOf(plan), ...scenarioChange.to };
    log.push({ ...at(scenarioChange.atSec, 'manual'), type: 'scenario', payload });
  }
  if (outage) log.push({ ...at(outage.fromSec, 'system'), type: 'link', payload: { status: 'lost' } });
  if (outage?.toSec)
    log.push({ ...at(outage.toSec, 'system'), type: 'link', payload: { status: 'restored' } });
  const reason = story.cutShort?.reason ?? 'completed';
  log.push({
    ...at(elapsedSec, reason === 'ended_by_instructor' ? 'manual' : 'system'),
    type: 'end',
    payload: { reason },
  });
  return log.sort(byTime);
}

export function pastLesson(
  candidate: Candidate,
  plan: LessonPlan,
  story: Story,
): { session: Session; log: LogEntry[] } {
  const { start, simulator, cutShort, good = [], mistakes = [], note } = story;
  const session = aSession({
    candidateName: candidate.name,
    planSnapshot: plan,
    simulatorId: simulator.id,
    simulatorName: simulator.name,
    carLabel: findCar(simulator.cars, plan.carCode)?.label,
    startedAt: start.toISOString(),
    elapsedSec: cutShort?.atSec ?? durationSec(plan),
    endReason: cutShort?.reason ?? 'completed',
    note,
  });
  const log = logOf(session, story);
  const marks = [
    ...good.map((atSec) => createMark('good', atSec, log)),
    ...mistakes.map((atSec) => createMark('mistake', atSec, log)),
  ];
  return { session: { ...session, marks: marks.sort(byTime) }, log };
}
