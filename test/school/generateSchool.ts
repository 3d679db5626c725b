import { DEFAULT_PORT } from '../../src/domain/address';
import type { Candidate } from '../../src/domain/candidate';
import type { LogEntry } from '../../src/domain/log';
import type { LessonPlan } from '../../src/domain/plan';
import type { Session } from '../../src/domain/session';
import type { Simulator } from '../../src/domain/simulator';
import { Dice } from './dice';
import { randomLesson } from './lessons';
import { CARS, OPENING_MS, randomPlan, times } from './plans';
import { FIRST_NAMES, NOTES, SURNAMES } from './words';

const FIVE_YEARS_MS = 5 * 365 * 24 * 60 * 60 * 1000;
/** How many candidates are taking lessons at any one time. */
const ENROLLED = 20;

export interface SchoolSize {
  candidates: number;
  plansEach: number;
  sessions: number;
  entriesEach: number;
}

export const FIVE_YEAR_SCHOOL: SchoolSize = {
  candidates: 1250,
  plansEach: 4,
  sessions: 10_000,
  entriesEach: 40,
};

export interface School {
  candidates: Candidate[];
  simulators: Simulator[];
  plans: LessonPlan[];
  /** Oldest first. */
  sessions: Session[];
  /** By session id. */
  logs: Map<string, LogEntry[]>;
}

export function generateSchool({ seed, ...size }: SchoolSize & { seed: number }): School {
  const dice = new Dice(seed);
  const msAt = (fraction: number) => OPENING_MS + Math.floor(FIVE_YEARS_MS * fraction);

  const simulators = ['Simulatore 1', 'Fahrsimulator Süd'].map((name, index) => ({
    id: dice.id(),
    name,
    host: '127.0.0.1',
    port: DEFAULT_PORT + index,
    cars: CARS,
  }));
  const candidates = times(size.candidates, (index): Candidate => {
    const createdAt = new Date(msAt(Math.max(0, index - ENROLLED) / size.candidates)).toISOString();
    const name = `${dice.pick(FIRST_NAMES)} ${dice.pick(SURNAMES)}`;
    return {
      id: dice.id(),
      name,
      notes: dice.chance(50) ? dice.pick(NOTES) : '',
      createdAt,
      updatedAt: createdAt,
    };
  });
  const pupils = candidates.map((candidate) => ({
    candidate,
    plans: times(size.plansEach, () => randomPlan(dice, candidate.id, candidate.createdAt)),
  }));
  const lessons = times(size.sessions, (index) => {
    const fraction = index / size.sessions;
    const first = Math.floor(fraction * Math.max(0, pupils.length - ENROLLED + 1));
    const { candidate, plans } = dice.pick(pupils.slice(first, first + ENROLLED));
    const [plan, simulator] = [dice.pick(plans), dice.pick(simulators)];
    return randomLesson(dice, {
      candidate,
      plan,
      simulator,
      startMs: msAt(fraction),
      entries: size.entriesEach,
    });
  });

  return {
    candidates,
    simulators,
    plans: pupils.flatMap(({ plans }) => plans),
    sessions: lessons.map(({ session }) => session),
    logs: new Map(lessons.map(({ session, log }) => [session.id, log])),
  };
}
