import { LIMITS } from '../../src/domain/limits';
import type { LessonPlan } from '../../src/domain/plan';
import type { Scenario } from '../../src/domain/scenario';
import {
  DISTURBANCE_KINDS,
  GEARBOXES,
  LESSON_LANGUAGES,
  LIGHTS,
  TIMES_OF_DAY,
  TRAFFIC_LEVELS,
  WEATHERS,
} from '../../src/domain/vocabulary';
import { Dice } from './dice';
import { PLAN_TITLES } from './words';

export const CARS = [
  { code: 'hatchback', label: 'Hatchback' },
  { code: 'estate', label: 'Estate' },
];

/** When the school opened. It is fixed, so that a seed gives the same records on any day. */
export const OPENING_MS = Date.parse('2021-01-04T08:00:00Z');

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

export const randomScenario = (dice: Dice): Scenario => ({
  weather: dice.pick(WEATHERS),
  timeOfDay: dice.pick(TIMES_OF_DAY),
  traffic: dice.pick(TRAFFIC_LEVELS),
});

export const randomDisturbance = (dice: Dice) => ({
  kind: dice.pick(DISTURBANCE_KINDS),
  intensity: dice.between(LIMITS.intensity.min, LIMITS.intensity.max),
});

/** About six rows, each in a stretch of its own, so that none overlaps another or runs past the end. */
export function randomPlan(dice: Dice, candidateId: string, updatedAt: string): LessonPlan {
  const durationMin = dice.pick([20, 30, 30, 45, 60]);
  const stretchSec = (durationMin * 60) / 6;
  const offset = (row: number) => row * stretchSec + dice.between(2, 12) * 5;
  return {
    id: dice.id(),
    candidateId,
    title: dice.pick(PLAN_TITLES),
    gearbox: dice.pick(GEARBOXES),
    carCode: dice.pick(CARS).code,
    language: dice.pick(LESSON_LANGUAGES),
    durationMin,
    ...randomScenario(dice),
    failures: times(dice.between(1, 3), (row) => {
      const atSec = offset(row * 2 + 1);
      return { id: dice.id(), light: dice.pick(LIGHTS), atSec, clearAtSec: atSec + dice.between(2, 9) * 10 };
    }),
    disturbances: times(dice.between(2, 6), (row) => ({
      id: dice.id(),
      ...randomDisturbance(dice),
      atSec: offset(row),
      ...(dice.chance(40) ? { repeat: dice.between(1, 3), intervalSec: dice.pick([30, 45]) } : { repeat: 0 }),
    })),
    updatedAt,
  };
}

/** The most that the rules allow: 120 minutes and 100 rows, which fire 650 events spread over the lesson. */
export function largestPlan(seed: number, candidateId: string): LessonPlan {
  // Not the school's own seed, whose ids it would repeat.
  const dice = new Dice(~seed);
  return {
    ...randomPlan(dice, candidateId, new Date(OPENING_MS).toISOString()),
    title: 'Maratona',
    durationMin: LIMITS.durationMin.max,
    failures: times(LIMITS.rowsPerTimeline, (row) => {
      const atSec = row * 144 + dice.between(10, 40);
      return { id: dice.id(), light: dice.pick(LIGHTS), atSec, clearAtSec: atSec + 90 };
    }),
    disturbances: times(LIMITS.rowsPerTimeline, (row) => ({
      id: dice.id(),
      ...randomDisturbance(dice),
      atSec: row * 144 + dice.between(3, 8),
      repeat: LIMITS.repeat.max,
      intervalSec: 13,
    })),
  };
}
