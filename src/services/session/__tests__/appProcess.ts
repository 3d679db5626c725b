import EventEmitter from 'eventemitter3';
import type { MemoryStore } from '../../../../test/standins/memoryStore';
import { memoryClients } from '../../../../test/standins/simulator/memoryClient';
import type { StandInSimulator } from '../../../../test/standins/simulator/standInSimulator';
import type { SimulatorInfo } from '../../../domain/simulator';
import { createSessionStore } from '../../../store/sessionStore';
import type { Clock } from '../../clock';
import type { SimulatorClient } from '../../simulator/simulatorClient';
import type { AppMessage } from '../../simulator/wire';
import { createRepository } from '../../storage/createRepository';
import type { LessonDeps } from '../lessonRunner';
import type { LessonNotice } from '../liveLesson';

export const CONTROLLER_ID = '6f1c0b52-7a3e-4d0a-9a55-2f6d1c9e8b01';

/** One run of the app from launch to kill, with the real store, client and repository. */
export class AppProcess extends EventEmitter<{ sent: [AppMessage] }> {
  readonly notices: LessonNotice[] = [];
  readonly greetings: [simulatorId: string, info: SimulatorInfo][] = [];
  readonly dialTimes: number[] = [];
  readonly timers = new Set<() => void>();
  readonly deps: LessonDeps;
  readonly store;
  /** How late the timer or socket event that is being handled comes. */
  lagMs = 0;
  isKilled = false;
  private readonly clients: SimulatorClient[] = [];
  private piledUp?: { run: () => void; isSocketEvent: boolean }[];

  constructor(
    private readonly world: Clock,
    simulator: StandInSimulator,
    readonly disk: MemoryStore,
  ) {
    super();
    const clock: Clock = { now: world.now, after: (delayMs, task) => this.schedule(delayMs, task) };
    const createClient = memoryClients(simulator, clock);
    this.deps = {
      services: {
        clock,
        repository: createRepository(disk),
        createClient: (address) => this.observe(createClient(address)),
        checkNetwork: () => ({ canDeny: false, offWifi: Promise.resolve(false) }),
      },
      controllerId: () => CONTROLLER_ID,
      notify: (notice) => this.notices.push(notice),
      onHello: (...greeting) => this.greetings.push(greeting),
    };
    this.store = createSessionStore(this.deps);
  }

  suspend() {
    this.piledUp = [];
  }

  /** Socket events may come before the timers that fell due ahead of them. */
  wake({ timersFirst }: { timersFirst: boolean }) {
    const { piledUp = [] } = this;
    this.piledUp = undefined;
    for (const { run, isSocketEvent } of piledUp) if (isSocketEvent !== timersFirst) run();
    for (const { run } of piledUp) run();
  }

  kill() {
    this.isKilled = true;
    this.clients.forEach((client) => client.close());
  }

  private schedule(delayMs: number, task: () => void) {
    const dueAt = this.world.now() + delayMs;
    const run = () => {
      if (!this.timers.delete(run) || this.isKilled) return;
      this.lagMs = this.world.now() - dueAt;
      task();
      this.lagMs = 0;
    };
    const cancel = this.world.after(delayMs, () =>
      this.piledUp ? this.piledUp.push({ run, isSocketEvent: delayMs === 0 }) : run(),
    );
    this.timers.add(run);
    return () => {
      this.timers.delete(run);
      cancel();
    };
  }

  private observe(client: SimulatorClient): SimulatorClient {
    this.clients.push(client);
    this.dialTimes.push(this.world.now());
    const send = client.send.bind(client);
    client.send = (message) => {
      send(message);
      if (!this.isKilled) this.emit('sent', message);
    };
    return client;
  }
}
