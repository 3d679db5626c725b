import fc from 'fast-check';
import { aDisturbance, aFailure, aPlan, aSimulator } from '../../../test/builders';
import { ManualClock } from '../../../test/standins/manualClock';
import { MemoryStore } from '../../../test/standins/memoryStore';
import { memoryClients } from '../../../test/standins/simulator/memoryClient';
import { StandInSimulator } from '../../../test/standins/simulator/standInSimulator';
import type { LessonCommand, LessonNotice } from '../../services/session/liveLesson';
import { createRepository } from '../../services/storage/createRepository';
import { createSessionStore } from '../../store/sessionStore';
import type { DerivedPlan } from '../derivedPlan';
import { newId } from '../ids';
import { durationSec, type LessonPlan } from '../plan';
import { planProblems } from '../planRules';
import { practicePlan } from '../practice';
import { planFromSession } from '../replay';
import { buildSchedule } from '../schedule';
import { DISTURBANCE_KINDS, LIGHTS, VERDICTS, WEATHERS } from '../vocabulary';
import { expectValid } from './expectValid';

type Tap = LessonCommand | { type: 'next'; action: 'skip' | 'fireNow' };

// Round seconds and few intensities make events collide and line up.
const second = fc.oneof(
  fc.nat(299),
  fc.nat(9).map((half) => half * 30),
);
const light = fc.constantFrom(...LIGHTS);
const disturbance = { kind: fc.constantFrom(...DISTURBANCE_KINDS), intensity: fc.constantFrom(1, 5) };

const failureRow = fc.record({ light, atSec: second, clearAtSec: fc.option(second, { nil: undefined }) });
const disturbanceRow = fc.record({
  ...disturbance,
  atSec: second,
  repeat: fc.nat(10),
  intervalSec: fc.constantFrom(10, 15, 30, 47),
});

function withoutBadRows(plan: LessonPlan): LessonPlan {
  const bad = new Set(planProblems(plan).map(({ timeline, index }) => plan[timeline][index]?.id));
  const isGood = (row: { id: string }) => !bad.has(row.id);
  return { ...plan, failures: plan.failures.filter(isGood), disturbances: plan.disturbances.filter(isGood) };
}

const plans = fc
  .record({
    durationMin: fc.constantFrom(5, 5, 5, 5, 5, 6, 7, 31),
    failures: fc.array(failureRow.map(aFailure)),
    disturbances: fc.array(disturbanceRow.map(aDisturbance)),
  })
  .map((timelines) => withoutBadRows(aPlan(timelines)));

const anyTap = fc.oneof(
  fc.record(disturbance).map((fields): Tap => ({ type: 'fire', ...fields })),
  light.map((code): Tap => ({ type: 'toggleLight', light: code })),
  fc.constantFrom(...VERDICTS).map((verdict): Tap => ({ type: 'mark', verdict })),
  fc.constantFrom(...WEATHERS).map((weather): Tap => ({ type: 'setScenario', change: { weather } })),
  fc.constantFrom<Tap>(
    { type: 'again' },
    { type: 'next', action: 'skip' },
    { type: 'next', action: 'fireNow' },
  ),
);

const scripts = fc
  .tuple(fc.array(fc.tuple(second, anyTap), { maxLength: 60, size: 'max' }), fc.nat(900))
  .map(([taps, endSec]): [number, Tap][] => [...taps, [endSec, { type: 'end' }]]);

/** Runs a lesson through the session store, and notes second by second what the stand-in's driver saw. */
function drive(plan: LessonPlan, script: [number, Tap][]) {
  const clock = new ManualClock();
  const simulator = new StandInSimulator(clock, { tickMs: null });
  const notices: LessonNotice[] = [];
  const store = createSessionStore({
    services: {
      repository: createRepository(new MemoryStore()),
      createClient: memoryClients(simulator, clock),
      checkNetwork: () => ({ canDeny: false, offWifi: Promise.resolve(false) }),
      clock,
    },
    controllerId: newId,
    notify: (notice) => notices.push(notice),
    onHello: jest.fn(),
  });
  const { open, dispatch } = store.getState();

  function tap(command: Tap) {
    if (command.type !== 'next') return dispatch(command);
    const next = store.getState().lesson?.upcoming[0];
    if (next) dispatch({ type: command.action, eventKey: next.key });
  }

  const seen = { disturbances: [] as string[], lights: [] as string[] };
  let nowSec = 0;
  let lights: string[] = [];
  simulator.on('message', (command) => {
    lights = simulator.drive?.lights ?? lights;
    if (command.type === 'disturbance.fire')
      seen.disturbances.push(`${nowSec} ${command.kind} ${command.intensity}`);
  });

  open({ plan, simulator: aSimulator() });
  clock.advance(0);
  dispatch({ type: 'start' });
  // The stand-in's first tick is 00:01, and nothing planned goes out before a tick.
  for (nowSec = 1; nowSec <= durationSec(plan); nowSec++) {
    simulator.advance(1);
    clock.advance(0);
    for (const [atSec, command] of script) if (atSec === nowSec) tap(command);
    seen.lights.push([...lights].sort().join());
  }

  const ended = notices.find((notice) => notice.type === 'ended');
  if (!ended) throw new Error('The lesson did not end');
  seen.disturbances.sort();
  return { session: ended.session, log: ended.log, seen };
}

const butForIds = (derived: DerivedPlan | null) =>
  JSON.stringify(derived, (key, value: unknown) => (key === 'id' ? undefined : value));

it('saves any session as a valid plan that shows the driver the same at the same seconds', () => {
  fc.assert(
    fc.property(plans, scripts, (plan, script) => {
      const { session, log, seen } = drive(plan, script);
      const replay = planFromSession(session, log, 'Replay');

      expectValid(replay.draft);
      expect(butForIds(planFromSession(session, log, 'Replay'))).toBe(butForIds(replay));
      expect(drive(aPlan(replay.draft), []).seen).toEqual(seen);
    }),
    { seed: 4, numRuns: 50 },
  );
});

it('makes of any session with a mistake on an event a valid plan that brings each three times', () => {
  fc.assert(
    fc.property(plans, scripts, (plan, script) => {
      const { session, log } = drive(plan, script);
      const mistakes = (session.marks ?? []).flatMap(
        ({ verdict, about }) => (verdict === 'mistake' && about) || [],
      );
      const mistaken = [...new Map(mistakes.map(({ entryId, event }) => [entryId, event])).values()];
      const practice = practicePlan(session, log, 'Practice');

      expect(practice === null).toBe(mistaken.length === 0);
      if (!practice) return;
      expectValid(practice.draft);
      expect(butForIds(practicePlan(session, log, 'Practice'))).toBe(butForIds(practice));
      const events = buildSchedule(practice.draft).map(({ event }) => event);
      expect(events.filter(({ type }) => type !== 'failure_off')).toEqual([
        ...mistaken,
        ...mistaken,
        ...mistaken,
      ]);
    }),
    { seed: 5, numRuns: 50 },
  );
});
