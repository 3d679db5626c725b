import fc from 'fast-check';
import type { Behaviour } from '../../../../test/standins/simulator/behaviour';
import type { PlanTimelines } from '../../../domain/plan';
import { planProblems } from '../../../domain/planRules';
import { DISTURBANCE_KINDS, LIGHTS, TRAFFIC_LEVELS, WEATHERS } from '../../../domain/vocabulary';
import type { LessonCommand } from '../liveLesson';

const between = (min: number, max: number) => fc.integer({ min, max });
const oneOf = <const T>(...values: T[]) => fc.constantFrom(...values);
const rowId = oneOf('00000000-0000-4000-8000-000000000000');

const failure = fc
  .record({ id: rowId, light: oneOf(...LIGHTS), atSec: between(0, 200), lastsSec: between(1, 120) })
  .map(({ lastsSec, ...row }) => ({ ...row, clearAtSec: row.atSec + lastsSec }));

const disturbance = fc.record({
  id: rowId,
  kind: oneOf(...DISTURBANCE_KINDS),
  intensity: between(1, 5),
  atSec: between(0, 99),
  repeat: between(0, 10),
  intervalSec: between(10, 20),
});

/** No two rows share a kind and an intensity, so a frame on the wire tells which row it came from. */
const plan: fc.Arbitrary<PlanTimelines> = fc
  .record({
    durationMin: oneOf(5),
    failures: fc.array(failure, { maxLength: 5 }),
    disturbances: fc.uniqueArray(disturbance, { maxLength: 8, selector: (row) => row.kind + row.intensity }),
  })
  .filter((timelines) => planProblems(timelines).length === 0);

const behaviour: fc.Arbitrary<Partial<Behaviour>> = fc.record({
  onDrop: oneOf('freeze', 'carryOn', 'forget'),
  ticks: oneOf('steady', 'skip', 'repeat', 'reverse'),
  ticksWhilePaused: fc.boolean(),
  ignoresSync: fc.boolean(),
  restartsClock: fc.boolean(),
  holdsDeadSocketMs: oneOf(0, 0, 3000, 15_000),
  delayMs: oneOf(0, 0, 300, 3000),
  loadMs: oneOf(0, 0, 0, 12_000),
});

const command: fc.Arbitrary<LessonCommand> = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: oneOf('resume', 'resume', 'pause', 'again') }) },
  fc.record({ type: oneOf('toggleLight'), light: oneOf(...LIGHTS) }),
  fc.record({ type: oneOf('fire'), kind: oneOf(...DISTURBANCE_KINDS), intensity: between(1, 5) }),
  fc.record({ type: oneOf('mark'), verdict: oneOf('good', 'mistake') }),
  fc.record({
    type: oneOf('setScenario'),
    change: fc.record({ weather: oneOf(...WEATHERS), traffic: oneOf(...TRAFFIC_LEVELS) }),
  }),
);

/** In tenths of a second, mostly around the 4 s and 5 s limits, and now and then past the 60 s. */
const seconds = fc
  .oneof({ weight: 5, arbitrary: between(0, 80) }, { weight: 2, arbitrary: between(0, 300) }, between(0, 700))
  .map((tenths) => tenths / 10);

const move = fc.oneof(
  { weight: 8, arbitrary: fc.record({ do: oneOf('wait'), seconds }) },
  { weight: 6, arbitrary: fc.record({ do: oneOf('tap'), command }) },
  { weight: 2, arbitrary: fc.record({ do: oneOf('skip', 'fireNow'), row: between(0, 9) }) },
  { weight: 2, arbitrary: fc.record({ do: oneOf('outage', 'reboot', 'deadLink', 'busyOnStart'), seconds }) },
  fc.record({ do: oneOf('suspend', 'background'), seconds, timersFirst: fc.boolean() }),
  fc.record({ do: oneOf('kill', 'killAtNextEvent'), seconds }),
);

/** One lesson: a plan, a simulator's habits, what happens, and whether the instructor then sees it out. */
export const scripts = fc.record({
  plan,
  behaviour,
  moves: fc.array(move, { maxLength: 60, size: 'max' }),
  runsToTheEnd: oneOf(false, false, false, true),
});

export type Script = typeof scripts extends fc.Arbitrary<infer T> ? T : never;
