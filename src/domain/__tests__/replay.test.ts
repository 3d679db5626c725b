import { aDisturbance, aPlan, aSession } from '../../../test/builders';
import type { LogEntry } from '../log';
import type { LessonPlan } from '../plan';
import { planFromSession } from '../replay';
import { buildSchedule } from '../schedule';
import { changed, cleared, fired, lit, unsent, withoutIds } from './entries';
import { expectValid } from './expectValid';

function replay(log: LogEntry[], plan: Partial<LessonPlan> = {}) {
  const derived = planFromSession(aSession({ planSnapshot: aPlan(plan) }), log, 'Replay');
  expectValid(derived.draft);
  return derived;
}

const ballsAt = (seconds: number[]) => seconds.map((second) => fired(second));
const series = (length: number, step: number) => Array.from({ length }, (_, index) => index * step);

const foldedFrom = (seconds: number[]) =>
  replay(ballsAt(seconds), { durationMin: 60 }).draft.disturbances.map(
    ({ id, kind, intensity, ...timing }) => timing,
  );

it('keeps the setup and what was sent, and nothing that was not', () => {
  const setup = { gearbox: 'automatic', carCode: 'estate', language: 'de', durationMin: 20 } as const;
  const log = [unsent(60, 'skipped'), fired(75, 'message', 5), lit(100), cleared(130)];
  const { draft, omissions } = replay(log, { ...setup, disturbances: [aDisturbance({ atSec: 60 })] });

  expect(draft).toMatchObject({ title: 'Replay', ...setup });
  expect(withoutIds(draft.disturbances)).toEqual([{ kind: 'message', intensity: 5, atSec: 75, repeat: 0 }]);
  expect(withoutIds(draft.failures)).toEqual([{ light: 'brakes', atSec: 100, clearAtSec: 130 }]);
  expect(omissions).toEqual([]);
});

describe('folding', () => {
  it('makes repeats of evenly spaced firings, around any others', () => {
    expect(foldedFrom([7, 60, 180, 300])).toEqual([
      { atSec: 7, repeat: 0 },
      { atSec: 60, repeat: 2, intervalSec: 120 },
    ]);
  });

  it('keeps to the limits of a row', () => {
    expect(foldedFrom([0, 9])).toHaveLength(2);
    expect(foldedFrom([0, 601])).toHaveLength(2);
    expect(foldedFrom(series(12, 10))).toEqual([
      { atSec: 0, repeat: 10, intervalSec: 10 },
      { atSec: 110, repeat: 0 },
    ]);
  });

  it('keeps both firings of a double tap', () => {
    expect(foldedFrom([60, 60])).toEqual([
      { atSec: 60, repeat: 0 },
      { atSec: 60, repeat: 0 },
    ]);
  });

  it('keeps kinds and intensities apart', () => {
    const log = [fired(60, 'ball', 1), fired(120, 'ball', 2), fired(180, 'animal', 2)];
    expect(replay(log).draft.disturbances).toHaveLength(3);
  });

  it('gives back the largest plan when all 550 firings are alike and interleaved', () => {
    const disturbances = series(50, 7).map((atSec) =>
      aDisturbance({ atSec, repeat: 10, intervalSec: 11 + atSec }),
    );
    const plan = aPlan({ durationMin: 120, disturbances });
    const { draft, omissions } = replay(ballsAt(buildSchedule(plan).map(({ atSec }) => atSec)), plan);
    expect(withoutIds(draft.disturbances)).toEqual(withoutIds(disturbances));
    expect(omissions).toEqual([]);
  });
});

describe('what cannot be carried over', () => {
  it('counts the scenario changes after the first one driven', () => {
    const { draft, omissions } = replay([
      changed(0, { weather: 'fog' }),
      changed(90, {}),
      changed(200, { weather: 'snow' }),
    ]);
    expect(draft.weather).toBe('fog');
    expect(omissions).toEqual([{ code: 'scenarioChanges', count: 2 }]);
  });

  it('counts a light that went on and off within a second', () => {
    expect(replay([lit(60), cleared(60)])).toMatchObject({
      draft: { failures: [] },
      omissions: [{ code: 'tooBrief', count: 1 }],
    });
  });

  it('keeps the earliest 50 rows of each timeline and counts the other events', () => {
    const flashes = series(53, 10).flatMap((second) => [lit(second), cleared(second + 5)]);
    const taps = [...ballsAt(series(50, 0)), fired(100, 'animal'), fired(200, 'animal')];
    const { draft, omissions } = replay([...flashes, ...taps]);
    expect(draft.failures.at(-1)?.atSec).toBe(490);
    expect(draft.disturbances).toHaveLength(50);
    expect(omissions).toEqual([{ code: 'rowLimit', count: 5 }]);
  });
});
