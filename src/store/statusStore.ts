import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Simulator } from '../domain/simulator';
import type { LessonDeps } from '../services/session/lessonRunner';
import type { LiveLesson } from '../services/session/liveLesson';
import { PROBE_EVERY_MS } from '../services/session/timings';
import type { LinkDeps } from '../services/simulator/link';
import type { LinkFailure } from '../services/simulator/linkFailure';
import { addressKey, Probes } from '../services/simulator/probe';
import type { SessionStore } from './sessionStore';

export type SimulatorStatus =
  | { state: 'checking' }
  | { state: 'online' }
  | { state: 'busy' }
  | { state: 'offline'; failure: LinkFailure; couldBeDenial?: boolean };

type Statuses = Record<string, SimulatorStatus | undefined>;

export interface StatusStoreState {
  statuses: Statuses;
  test: (simulator: Simulator) => void;
  /** Probes all the saved simulators at once and every 10 s, and returns the way to stop. */
  watch: (simulators: readonly Simulator[]) => () => void;
}

interface StatusDeps extends LinkDeps, Pick<LessonDeps, 'onHello'> {
  session: Pick<SessionStore, 'getState' | 'subscribe'>;
}

/** No API reports a denial. Any simulator that answers, if only with busy, proves that there is none. */
export function maybeDenied(statuses: Statuses): boolean {
  const all = Object.values(statuses);
  return (
    all.some((status) => status?.state === 'offline' && status.couldBeDenial) &&
    !all.some((status) => status?.state === 'online' || status?.state === 'busy')
  );
}

const failedStatus = (failure: LinkFailure, couldBeDenial = failure === 'maybeDenied'): SimulatorStatus =>
  failure === 'busy' ? { state: 'busy' } : { state: 'offline', failure, couldBeDenial };

function lessonStatus({ session }: LiveLesson): SimulatorStatus {
  if (session.state === 'connecting') return { state: 'checking' };
  const isLost = session.state === 'reconnecting' || session.endReason === 'connection_lost';
  return isLost ? failedStatus('unreachable') : { state: 'online' };
}

const sameAddress = (a: Simulator, b: Simulator | undefined) => !!b && addressKey(a) === addressKey(b);

export function createStatusStore(deps: StatusDeps) {
  return createStore<StatusStoreState>()((set, get) => {
    const probes = new Probes(deps);
    /** Each simulator as it was last asked about, so that an edited one takes no status from its old address. */
    const known = new Map<string, Simulator>();

    /** A status belongs to an address, and so to every saved simulator that has it. */
    function show(at: Simulator, status: SimulatorStatus | undefined) {
      const { statuses } = get();
      const changed = [...known.values()]
        .filter((simulator) => sameAddress(simulator, at) && !shallow(statuses[simulator.id], status))
        .map(({ id }) => [id, status] as const);
      if (changed.length > 0) set({ statuses: { ...statuses, ...Object.fromEntries(changed) } });
    }

    function check(simulator: Simulator, { visibly }: { visibly: boolean }) {
      const isNew = !get().statuses[simulator.id] || !sameAddress(simulator, known.get(simulator.id));
      known.set(simulator.id, simulator);
      const { lesson } = deps.session.getState();
      if (lesson && sameAddress(simulator, lesson.simulator)) return show(simulator, lessonStatus(lesson));
      if (visibly || isNew) show(simulator, { state: 'checking' });
      return probes.ask(simulator, (result) => {
        if (result.type === 'down')
          return show(simulator, failedStatus(result.failure, result.couldBeDenial));
        show(simulator, { state: 'online' });
        if (sameAddress(simulator, known.get(simulator.id))) deps.onHello(simulator.id, result.info);
      });
    }

    function forgetAllBut(simulators: readonly Simulator[]) {
      const deleted = [...known.keys()].filter((id) => !simulators.some((simulator) => simulator.id === id));
      for (const id of deleted) {
        known.delete(id);
        set({ statuses: { ...get().statuses, [id]: undefined } });
      }
    }

    deps.session.subscribe(({ lesson, refusal }, before) => {
      if (lesson?.session.state === before.lesson?.session.state) return;
      if (lesson) {
        probes.stop(lesson.simulator);
        show(lesson.simulator, lessonStatus(lesson));
      } else if (before.lesson?.session.state === 'connecting') {
        show(before.lesson.simulator, refusal ? failedStatus(refusal.failure) : undefined);
      } else if (refusal?.failure === 'busy') show(refusal.request.simulator, { state: 'busy' });
    });

    return {
      statuses: {},
      test: (simulator) => void check(simulator, { visibly: true }),
      watch(simulators) {
        let stops: ((() => void) | void)[] = [];
        function checkAll() {
          stops = simulators.map((simulator) => check(simulator, { visibly: false }));
          stops.push(deps.services.clock.after(PROBE_EVERY_MS, checkAll));
        }
        forgetAllBut(simulators);
        checkAll();
        return () => stops.forEach((stop) => stop?.());
      },
    };
  });
}
