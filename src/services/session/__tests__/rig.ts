import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { aDisturbance, aFailure, aPlan, aSimulator } from '../../../../test/builders';
import { ManualClock } from '../../../../test/standins/manualClock';
import { MemoryStore } from '../../../../test/standins/memoryStore';
import type { Behaviour } from '../../../../test/standins/simulator/behaviour';
import type { Command } from '../../../../test/standins/simulator/commands';
import { StandInSimulator } from '../../../../test/standins/simulator/standInSimulator';
import type { LogEntry } from '../../../domain/log';
import type { DisturbanceEvent, LessonPlan } from '../../../domain/plan';
import type { LessonCommand, LessonNotice, LessonRequest } from '../liveLesson';
import { AppProcess } from './appProcess';

export const ball = (atSec: number, more?: Partial<DisturbanceEvent>) => aDisturbance({ atSec, ...more });
export const brakes = (atSec: number, clearAtSec?: number) => aFailure({ atSec, clearAtSec });

export const inBrief = (log: readonly LogEntry[]) =>
  log.map(({ atSec, type, source }) => `${atSec} ${type} ${source}`);

/** A phone and a stand-in simulator in one room, on one hand-driven clock. */
export class Rig {
  readonly clock = new ManualClock();
  readonly record = aSimulator();
  readonly simulator;
  readonly plan;
  app;
  private diskAtKill?: Record<string, string>;

  constructor(plan: Partial<LessonPlan> = {}, behaviour: Partial<Behaviour> = {}) {
    this.plan = aPlan(plan);
    this.simulator = new StandInSimulator(this.clock, behaviour);
    this.app = new AppProcess(this.clock, this.simulator, new MemoryStore());
  }

  get state() {
    return this.app.store.getState().lesson?.session.state;
  }

  get lesson() {
    return this.app.store.getState().lesson ?? assert.fail('There is no live lesson');
  }

  get refusal() {
    return this.app.store.getState().refusal?.failure;
  }

  get ended() {
    return this.notices('ended').at(-1) ?? assert.fail('No lesson has ended');
  }

  get repository() {
    return this.app.deps.services.repository;
  }

  notices<Type extends LessonNotice['type']>(type: Type) {
    return this.app.notices.filter(
      (notice): notice is Extract<LessonNotice, { type: Type }> => notice.type === type,
    );
  }

  received<Type extends Command['type']>(type: Type) {
    return this.simulator.receivedOf(type);
  }

  open(request: Partial<LessonRequest> = {}) {
    const candidate = { id: this.plan.candidateId, name: 'Anna Gruber' };
    this.app.store.getState().open({ plan: this.plan, candidate, simulator: this.record, ...request });
    return this.wait(0);
  }

  start(request?: Partial<LessonRequest>) {
    return this.open(request).tap({ type: 'start' });
  }

  tap(...commands: LessonCommand[]) {
    commands.forEach((command) => this.app.store.getState().dispatch(command));
    return this.wait(0);
  }

  wait(seconds: number) {
    this.clock.advance(Math.round(seconds * 1000));
    return this;
  }

  hear(...messages: object[]) {
    messages.forEach((message) => this.simulator.tell(message));
    return this.wait(0);
  }

  tick(...seconds: number[]) {
    return this.hear(...seconds.map((elapsedSec) => ({ type: 'tick', elapsedSec })));
  }

  behave(change: Partial<Behaviour>) {
    this.simulator.behave(change);
    return this.wait(0);
  }

  drop() {
    this.simulator.drop();
    return this.wait(0);
  }

  suspend(seconds: number, order = { timersFirst: false }) {
    this.app.suspend();
    this.wait(seconds).app.wake(order);
    return this.wait(0);
  }

  /** Lets the writes that are under way finish. */
  async settle() {
    await setImmediate();
  }

  kill() {
    this.diskAtKill ??= this.app.disk.snapshot();
    this.app.kill();
    return this;
  }

  /** Returns what the killed app had saved. */
  async relaunch(simulators = [this.record]) {
    this.app = new AppProcess(this.clock, this.simulator, new MemoryStore(this.kill().diskAtKill));
    this.diskAtKill = undefined;
    const saved = await this.repository.loadLive();
    await this.app.store.getState().recover(simulators);
    return saved;
  }

  async history() {
    await this.settle();
    const { records } = await this.repository.sessions.load();
    return Promise.all(
      records.map(async (session) => ({ session, log: (await this.repository.loadLog(session.id)).records })),
    );
  }
}
