import type { Candidate } from '../src/domain/candidate';
import { newId } from '../src/domain/ids';
import { durationSec, type DisturbanceEvent, type FailureEvent, type LessonPlan } from '../src/domain/plan';
import type { Session } from '../src/domain/session';
import type { Simulator } from '../src/domain/simulator';

const MORNING = '2026-03-02T09:00:00.000Z';

export const aCandidate = (overrides: Partial<Candidate> = {}): Candidate => ({
  id: newId(),
  name: 'Test Candidate',
  notes: '',
  createdAt: MORNING,
  updatedAt: MORNING,
  ...overrides,
});

/** Ten minutes with no events. */
export const aPlan = (overrides: Partial<LessonPlan> = {}): LessonPlan => ({
  id: newId(),
  candidateId: newId(),
  title: 'Test plan',
  gearbox: 'manual',
  carCode: 'hatchback',
  language: 'it',
  durationMin: 10,
  weather: 'clear',
  timeOfDay: 'day',
  traffic: 'light',
  failures: [],
  disturbances: [],
  updatedAt: MORNING,
  ...overrides,
});

/** One that has never been reached, and so lists no cars. */
export const aSimulator = (overrides: Partial<Simulator> = {}): Simulator => ({
  id: newId(),
  name: 'Room 1',
  host: '127.0.0.1',
  port: 7070,
  cars: [],
  ...overrides,
});

/** A completed session. Its ids and times follow the `planSnapshot`, `startedAt` and `elapsedSec` given. */
export function aSession(overrides: Partial<Session> = {}): Session {
  const { planSnapshot = aPlan(), startedAt = MORNING, elapsedSec = durationSec(planSnapshot) } = overrides;
  return {
    id: newId(),
    planId: planSnapshot.id,
    candidateId: planSnapshot.candidateId,
    candidateName: 'Test Candidate',
    planSnapshot,
    simulatorId: newId(),
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + elapsedSec * 1000).toISOString(),
    elapsedSec,
    state: 'ended',
    endReason: 'completed',
    ...overrides,
  };
}

export const aDisturbance = (overrides: Partial<DisturbanceEvent> = {}): DisturbanceEvent => ({
  id: newId(),
  kind: 'ball',
  intensity: 3,
  atSec: 60,
  repeat: 0,
  ...overrides,
});

export const aFailure = (overrides: Partial<FailureEvent> = {}): FailureEvent => ({
  id: newId(),
  light: 'brakes',
  atSec: 60,
  ...overrides,
});
