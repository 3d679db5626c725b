import assert from 'node:assert/strict';
import type { LogEntry } from '../../../domain/log';
import { buildSchedule, type ScheduledEvent } from '../../../domain/schedule';
import type { AppMessage } from '../../simulator/wire';
import type { LiveLesson } from '../liveLesson';
import type { Rig } from './rig';

type Disturbance = Extract<AppMessage, { type: 'disturbance.fire' }>;

/** Holds a lesson to its promises. It goes by the wire and the disk, and has its own copy of each figure. */
export class Referee {
  /** Set while a tap is handled, to the key of the event that it fires if there is one. */
  tapping?: { eventKey?: string };
  private readonly sentKeys = new Set<string>();
  private readonly schedule;
  private untraced: ScheduledEvent[] = [];

  constructor(private readonly rig: Rig) {
    this.schedule = buildSchedule(rig.plan);
    rig.simulator.on('change', () => this.excuseUntraced());
  }

  /** Called for each launch. */
  watchApp() {
    const { app, simulator } = this.rig;
    const planned: Disturbance[] = [];
    let isOver = false;
    app.on('sent', (message) => {
      assert(!isOver, `${message.type} was sent after the end`);
      isOver = message.type === 'end';
      if (message.type !== 'disturbance.fire') return;
      const isStopped = this.rig.lesson.paused || (simulator.drive?.paused && !simulator.behaviour.deaf);
      assert(!isStopped, 'a disturbance was sent while paused');
      assert(app.lagMs <= 4000, 'a disturbance was sent on a tick that had piled up');
      if (!this.tapping) planned.push(message);
      const tapped = this.tapping?.eventKey;
      if (tapped && !this.untraced.some(({ key }) => key === tapped)) this.countSent(tapped);
    });
    app.store.subscribe(({ lesson }) => {
      isOver ||= !lesson;
      if (lesson) for (const message of planned.splice(0)) this.checkPlanned(message, lesson);
    });
  }

  noteRelaunch(savedCursorSec: number) {
    const { upcoming } = this.rig.lesson;
    this.untraced = upcoming.filter(({ key, atSec }) => this.sentKeys.has(key) && atSec > savedCursorSec + 6);
  }

  /**
   * The limit of sending before saving: a disturbance that went out unsaved, far past the saved cursor,
   * leaves no trace. It comes again if the instructor fires it, or the simulator then stands before it.
   */
  private excuseUntraced() {
    const standsAtSec = this.rig.simulator.drive?.elapsedSec ?? -1;
    for (const { key, atSec } of this.untraced) if (standsAtSec < atSec) this.sentKeys.delete(key);
    this.untraced = this.untraced.filter(({ atSec }) => standsAtSec >= atSec);
  }

  checkInStep() {
    const { drive, behaviour } = this.rig.simulator;
    if (!drive || behaviour.deaf || (this.rig.state !== 'running' && this.rig.state !== 'paused')) return;
    const view = ({ scenario, lights, paused }: Pick<LiveLesson, 'scenario' | 'lights' | 'paused'>) =>
      [...Object.values(scenario), ...lights, paused].sort().join();
    assert.equal(view(drive), view(this.rig.lesson), 'the simulator and the console differ');
  }

  async checkEnding() {
    const { app, simulator, repository } = this.rig;
    const [stored, ...others] = await this.rig.history();
    assert(stored && others.length === 0, 'the history does not hold exactly one session');
    const { session, log } = stored;
    assert(log.findIndex(({ type }) => type === 'end') === log.length - 1, 'the log has no single, last end');
    this.checkAccounts(log, session.elapsedSec);
    assert.equal(await repository.loadLive(), null);
    assert.equal(simulator.rejected.length, 0, 'a frame broke the protocol');
    assert.equal(simulator.connections, 0, 'a socket outlived the session');
    assert.equal(app.timers.size, 0, 'a timer outlived the session');
    return stored;
  }

  private countSent(key: string) {
    assert(!this.sentKeys.has(key), 'a disturbance was sent twice');
    this.sentKeys.add(key);
  }

  private checkPlanned({ kind, intensity }: Disturbance, { session: { elapsedSec } }: LiveLesson) {
    const firing = this.schedule.findLast(
      ({ atSec, event }) =>
        atSec <= elapsedSec &&
        event.type === 'disturbance' &&
        event.kind === kind &&
        event.intensity === intensity,
    );
    assert(firing && elapsedSec - firing.atSec <= 5, 'a disturbance was sent early or over 5 s late');
    this.countSent(firing.key);
  }

  private checkAccounts(log: LogEntry[], endSec: number) {
    const entriesFor = (key: string) =>
      log.filter(({ payload }) => 'eventKey' in payload && payload.eventKey === key);
    const shiftByRow = new Map<string, number>();
    for (const { key, row, atSec } of this.schedule) {
      const [first, ...later] = entriesFor(key);
      // Fire now moves a failure's clear, and may follow a miss once.
      if (first?.type === 'failure_on') shiftByRow.set(row, first.atSec - atSec);
      if (first?.type === 'missed' && later[0]?.type === 'disturbance' && later[0].source === 'manual')
        later.shift();
      assert(later.length === 0, 'an event was accounted for twice');
      const dueSec = atSec + (shiftByRow.get(row) ?? 0);
      assert(
        first ?? (dueSec > endSec || dueSec >= this.rig.plan.durationMin * 60),
        'a due event is not in the log',
      );
      if (first?.type === 'disturbance')
        assert(this.sentKeys.has(key), 'a logged disturbance was never sent');
    }
  }
}
