import type { Candidate } from '../../src/domain/candidate';
import type { LogEntry } from '../../src/domain/log';
import { createMark } from '../../src/domain/marks';
import { byTime } from '../../src/domain/ordering';
import { durationSec, type LessonPlan } from '../../src/domain/plan';
import { buildSchedule } from '../../src/domain/schedule';
import type { Session } from '../../src/domain/session';
import { findCar, type Simulator } from '../../src/domain/simulator';
import type { EndReason } from '../../src/domain/vocabulary';
import type { Dice } from './dice';
import { randomDisturbance, randomScenario, times } from './plans';
import { NOTES } from './words';

interface Setting {
  candidate: Candidate;
  plan: LessonPlan;
  simulator: Simulator;
  startMs: number;
  entries: number;
}

/** The plan's events, then improvised ones up to the wanted length, and the end. */
function randomLog(dice: Dice, session: Session, reason: EndReason, length: number): LogEntry[] {
  if (length === 0) return [];
  const at = (atSec: number, source: LogEntry['source']) => ({
    id: dice.id(),
    sessionId: session.id,
    atSec,
    source,
  });
  const planned = buildSchedule(session.planSnapshot)
    .filter(({ atSec }) => atSec <= session.elapsedSec)
    .slice(0, length - 1)
    .map(({ atSec, key: eventKey, event: { type, ...detail } }) => {
      return { ...at(atSec, 'plan'), type, payload: { ...detail, eventKey } } as LogEntry;
    });
  const improvised = times(length - 1 - planned.length, (): LogEntry => {
    const stamp = at(dice.between(1, session.elapsedSec - 1), 'manual');
    return dice.chance(75)
      ? { ...stamp, type: 'disturbance', payload: randomDisturbance(dice) }
      : { ...stamp, type: 'scenario', payload: randomScenario(dice) };
  });
  const endSource = reason === 'ended_by_instructor' ? 'manual' : 'system';
  return [
    ...[...planned, ...improvised].sort(byTime),
    { ...at(session.elapsedSec, endSource), type: 'end', payload: { reason } },
  ];
}

export function randomLesson(dice: Dice, { candidate, plan, simulator, startMs, entries }: Setting) {
  const endReason = dice.chance(80)
    ? 'completed'
    : dice.chance(85)
      ? 'ended_by_instructor'
      : 'connection_lost';
  const elapsedSec =
    endReason === 'completed' ? durationSec(plan) : dice.between(300, durationSec(plan) - 10);
  const session: Session = {
    id: dice.id(),
    planId: plan.id,
    candidateId: candidate.id,
    candidateName: candidate.name,
    planSnapshot: plan,
    simulatorId: simulator.id,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + elapsedSec * 1000).toISOString(),
    elapsedSec,
    state: 'ended',
    endReason,
    simulatorName: simulator.name,
    carLabel: findCar(simulator.cars, plan.carCode)?.label,
  };
  const log = randomLog(dice, session, endReason, entries);
  session.marks = times(dice.between(0, 6), () => dice.between(0, elapsedSec))
    .sort((a, b) => a - b)
    .map((atSec) => ({ ...createMark(dice.chance(60) ? 'good' : 'mistake', atSec, log), id: dice.id() }));
  if (dice.chance(40)) Object.assign(session, { note: dice.pick(NOTES), updatedAt: session.endedAt });
  return { session, log };
}
