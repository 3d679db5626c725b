import type { Simulator, SimulatorInfo } from '../../domain/simulator';
import type { Services } from '../services';
import { openLink, type Link } from '../simulator/link';
import { nextWake } from './deadlines';
import { LessonSaver } from './lessonSaver';
import type { LessonNotice, LessonRequest, LiveLesson } from './liveLesson';
import { closeLesson, isResumable, openLesson, reopenLesson } from './opening';
import type { LessonInput, LessonState } from './state';
import { transition, type Outcome } from './transition';

export interface LessonDeps {
  services: Pick<Services, 'repository' | 'createClient' | 'checkNetwork' | 'clock'>;
  controllerId: () => string;
  notify: (notice: LessonNotice) => void;
  onHello: (simulatorId: string, info: SimulatorInfo) => void;
}

/** Feeds the transition function, and performs its effects with one link, one timer and one saver. */
export class LessonRunner {
  private state?: LessonState;
  private link?: Link;
  private cancelWake?: () => void;
  private readonly saver: LessonSaver;

  constructor(
    private readonly deps: LessonDeps,
    private readonly show: (lesson: LiveLesson | null) => void,
  ) {
    this.saver = new LessonSaver(deps.services, (fault) => deps.notify({ type: 'saveFailed', fault }));
  }

  open(request: LessonRequest) {
    if (!this.state) this.perform(openLesson(request, this.deps.services.clock.now()));
  }

  handle(input: LessonInput) {
    if (this.state) this.perform(transition(this.state, input, this.deps.services.clock.now()));
  }

  async recover(simulators: readonly Simulator[]): Promise<void> {
    const { repository, clock } = this.deps.services;
    const saved = await repository.loadLive();
    if (!saved || saved.session.id === this.state?.lesson.session.id) return;
    const simulator = simulators.find(({ id }) => id === saved.session.simulatorId);
    if (simulator && !this.state && isResumable(saved, clock.now())) {
      this.perform(reopenLesson(saved, simulator, clock.now()));
    } else if (await this.saver.finish(closeLesson(saved))) {
      // A launch that could not read its lesson leaves one more behind.
      await this.recover(simulators);
    }
  }

  /** The simulator comes first. Screens and notices come last, since they may answer with a new input. */
  private perform({ state, effects }: Outcome) {
    const isOver = state.phase === 'over';
    this.state = isOver ? undefined : state;
    for (const effect of effects) {
      if (effect.type === 'send') this.link?.send(effect.message);
      else if (effect.type === 'hangUp') this.hangUp();
      else if (effect.type === 'dial') this.dial(state.lesson.simulator);
      else if (effect.type === 'save') this.saver.save(effect.saved);
      else if (effect.type === 'finish') void this.saver.finish(state.lesson);
    }
    this.wakeAt(nextWake(state));
    this.show(state.lesson);
    for (const effect of effects) if (effect.type === 'notify') this.deps.notify(effect.notice);
    if (!this.state) this.show(null);
  }

  private dial(simulator: Simulator) {
    this.link = openLink(this.deps, simulator, (event) => {
      this.handle(event);
      if (event.type === 'greeted') this.deps.onHello(simulator.id, event.info);
    });
  }

  private hangUp() {
    this.link?.close();
    this.link = undefined;
  }

  private wakeAt(time: number | undefined) {
    const { clock } = this.deps.services;
    this.cancelWake?.();
    this.cancelWake =
      time === undefined ? undefined : clock.after(time - clock.now(), () => this.handle({ type: 'time' }));
  }
}
