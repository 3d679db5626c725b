import { aDisturbance, aFailure, aPlan } from '../../../test/builders';
import { copyOfPlan } from '../newPlan';
import type { LessonPlan } from '../plan';
import { buildSchedule } from '../schedule';

const secondsOf = (plan: Partial<LessonPlan>) => buildSchedule(aPlan(plan)).map(({ atSec }) => atSec);

it('counts repeats as extra firings', () => {
  expect(secondsOf({ disturbances: [aDisturbance({ atSec: 60, repeat: 2, intervalSec: 120 })] })).toEqual([
    60, 180, 300,
  ]);
  expect(secondsOf({ disturbances: [aDisturbance({ atSec: 0, repeat: 0, intervalSec: 120 })] })).toEqual([0]);
});

it('leaves a light on when its clear is not before the end', () => {
  expect(secondsOf({ failures: [aFailure({ atSec: 60, clearAtSec: 599 })] })).toEqual([60, 599]);
  expect(secondsOf({ failures: [aFailure({ atSec: 60, clearAtSec: 600 })] })).toEqual([60]);
  expect(secondsOf({ failures: [aFailure({ atSec: 60 })] })).toEqual([60]);
});

describe('events that share a second', () => {
  const plan = aPlan({
    failures: [
      aFailure({ light: 'tyres', atSec: 60 }),
      aFailure({ light: 'brakes', atSec: 60 }),
      aFailure({ light: 'brakes', atSec: 30, clearAtSec: 60 }),
    ],
    disturbances: [
      aDisturbance({ kind: 'message', atSec: 60 }),
      aDisturbance({ kind: 'animal', atSec: 40, repeat: 1, intervalSec: 20 }),
    ],
  });
  const schedule = buildSchedule(plan);

  it('go clears first, then failures, then disturbances, each in row order', () => {
    expect(schedule.filter(({ atSec }) => atSec === 60).map(({ event }) => event)).toMatchObject([
      { type: 'failure_off', light: 'brakes' },
      { type: 'failure_on', light: 'tyres' },
      { type: 'failure_on', light: 'brakes' },
      { kind: 'message' },
      { kind: 'animal' },
    ]);
  });

  it('have keys of their own, which are the same in every run and every copy', () => {
    expect(new Set(schedule.map(({ key }) => key)).size).toBe(7);
    expect(buildSchedule(copyOfPlan(plan, 'Copy'))).toEqual(schedule);
  });
});
