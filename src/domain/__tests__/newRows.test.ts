import { aDisturbance, aFailure, aPlan } from '../../../test/builders';
import { LIMITS } from '../limits';
import { newDisturbance, newFailure } from '../newRows';
import type { LessonPlan } from '../plan';
import { LIGHTS } from '../vocabulary';
import { withoutIds } from './entries';
import { expectValid } from './expectValid';

/** Adds a failure for each `f` and a disturbance for each `d`. */
function afterAdding(taps: string, overrides: Partial<LessonPlan>): LessonPlan {
  const plan = aPlan(overrides);
  for (const tap of taps) {
    if (tap === 'f') plan.failures.push(newFailure(plan));
    else plan.disturbances.push(newDisturbance(plan));
  }
  return plan;
}

it('puts each new row two minutes after the last event, with a hazard not used yet', () => {
  const plan = afterAdding('ddfd', { durationMin: 30 });
  expect(withoutIds(plan.failures)).toEqual([{ light: 'water_temp', atSec: 360, clearAtSec: 480 }]);
  expect(withoutIds(plan.disturbances)).toEqual([
    { kind: 'animal', intensity: 3, atSec: 120, repeat: 0 },
    { kind: 'ball', intensity: 3, atSec: 240, repeat: 0 },
    { kind: 'phone_call', intensity: 3, atSec: 600, repeat: 0 },
  ]);
});

it('takes a round time in the widest gap once a repeat reaches the end', () => {
  const disturbances = [aDisturbance({ atSec: 410, repeat: 2, intervalSec: 85 })];
  expect(newDisturbance(aPlan({ durationMin: 10, disturbances })).atSec).toBe(180);
});

describe.each([5, 7, 10, 30, 120])('filling a plan of %i minutes', (durationMin) => {
  const all = (taps: string) => taps.repeat(LIMITS.rowsPerTimeline);

  it.each([
    ['failures first', all('f') + all('d')],
    ['disturbances first', all('d') + all('f')],
    ['in turn', all('fd')],
  ])('%s keeps it valid and gives each row a second of its own', (_, taps) => {
    const plan = afterAdding(taps, { durationMin });
    expectValid(plan);
    expect(new Set([...plan.failures, ...plan.disturbances].map(({ atSec }) => atSec)).size).toBe(100);
  });
});

it('finds the one second in which a light is off', () => {
  const failures = LIGHTS.map((light) => aFailure({ light, atSec: light === 'drums' ? 101 : 0 }));
  failures.push(aFailure({ light: 'drums', atSec: 0, clearAtSec: 100 }));
  expect(newFailure(aPlan({ failures }))).toMatchObject({ light: 'drums', atSec: 100, clearAtSec: 101 });
});

it('passes over rows that are half typed', () => {
  const plan = aPlan({
    failures: [aFailure({ atSec: NaN, clearAtSec: NaN })],
    disturbances: [
      aDisturbance({ atSec: NaN }),
      aDisturbance({ atSec: 0, repeat: NaN, intervalSec: NaN }),
      aDisturbance({ atSec: 0, repeat: 99_999_999_999, intervalSec: 600 }),
    ],
  });
  expect(newDisturbance(plan).atSec).toBe(120);
  expect(newFailure(plan)).toMatchObject({ atSec: 120, clearAtSec: 160 });
});
