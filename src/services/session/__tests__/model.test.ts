import assert from 'node:assert/strict';
import fc from 'fast-check';
import type { LessonCommand } from '../liveLesson';
import { Referee } from './referee';
import { Rig } from './rig';
import { scripts, type Script } from './scripts';

// For a longer run: MODEL_LESSONS=100000 MODEL_SEED=2 npx jest model.test
const LESSONS = Number(process.env.MODEL_LESSONS ?? 1000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
/** Writes finish, and the simulator is compared with the console, after each stride of time. */
const STRIDE_SEC = 1;

/** Plays one script on the real session store, under the eye of the referee. */
class Play {
  private readonly rig;
  private readonly referee;
  /** When set, the app dies between its next event and that event's save, and stays dead this long. */
  private doomedForSec?: number;

  constructor(private readonly script: Script) {
    this.rig = new Rig(script.plan, script.behaviour);
    this.referee = new Referee(this.rig);
  }

  async run() {
    const { rig, script } = this;
    const answerSec = rig.simulator.behaviour.delayMs / 1000;
    this.watchApp();
    await rig.open().wait(answerSec).tap({ type: 'start' }).wait(answerSec).settle();
    for (const move of script.moves) {
      if (rig.state) await this.make(move);
      await this.pass(0);
    }
    await this.pass(60, () => rig.state === 'reconnecting');
    assert.notEqual(rig.state, 'reconnecting', 'the lesson did not recover on a sound link');
    for (let round = 0; rig.state && round < 40; round++) {
      this.tap({ type: script.runsToTheEnd ? 'resume' : 'end' });
      await this.pass(15);
    }
    assert.equal(rig.state, undefined, 'the lesson never ended');
    return this.referee.checkEnding();
  }

  private async make(move: Script['moves'][number]) {
    const { rig } = this;
    switch (move.do) {
      case 'wait':
        return this.pass(move.seconds);
      case 'tap':
        return this.tap(move.command);
      case 'skip':
      case 'fireNow': {
        const { upcoming, missed } = rig.lesson;
        const row = [...missed.slice(-2), ...upcoming][move.row];
        // To fire a missed event is the instructor's own choice, even if it had gone out before a kill.
        return (
          row && this.tap({ type: move.do, eventKey: row.key }, missed.includes(row) ? undefined : row.key)
        );
      }
      case 'reboot':
      case 'outage':
        if (move.do === 'reboot') rig.simulator.restart();
        return this.misbehave(['down'], move.seconds);
      case 'busyOnStart':
        rig.simulator.restart();
        return this.misbehave(['busyOnStart'], move.seconds);
      case 'deadLink':
        // TCP loses no frame on a socket that lives on, so what was open meanwhile is cut.
        await this.misbehave(['silent', 'deaf'], move.seconds);
        return rig.drop();
      case 'suspend':
        return rig.suspend(move.seconds, move);
      case 'background':
        return rig.tap({ type: 'background' }).suspend(move.seconds, move).tap({ type: 'foreground' });
      case 'kill':
        return this.relaunchAfter(move.seconds);
      case 'killAtNextEvent':
        this.doomedForSec = move.seconds;
    }
  }

  private tap(command: LessonCommand, eventKey?: string) {
    this.referee.tapping = { eventKey };
    this.rig.app.store.getState().dispatch(command);
    this.referee.tapping = undefined;
  }

  private async misbehave(modes: ('down' | 'busyOnStart' | 'silent' | 'deaf')[], seconds: number) {
    const turn = (on: boolean) =>
      this.rig.simulator.behave(Object.fromEntries(modes.map((mode) => [mode, on])));
    turn(true);
    await this.pass(seconds);
    turn(false);
  }

  private async pass(seconds: number, goesOn = () => this.rig.state !== undefined) {
    let left = seconds;
    do {
      await this.rig.wait(Math.min(left, STRIDE_SEC)).settle();
      if (this.rig.app.isKilled) await this.relaunchAfter(this.doomedForSec ?? 0);
      this.referee.checkInStep();
      left -= STRIDE_SEC;
    } while (left > 0 && goesOn());
  }

  private async relaunchAfter(seconds: number) {
    const { rig } = this;
    this.doomedForSec = undefined;
    const saved = await rig.kill().wait(seconds).relaunch();
    this.watchApp();
    if (saved && rig.state) this.referee.noteRelaunch(saved.cursorSec);
    rig.wait(0);
  }

  private watchApp() {
    this.referee.watchApp();
    this.rig.app.on('sent', ({ type }) => {
      const isEvent = type === 'disturbance.fire' || (type === 'failure.set' && this.rig.state === 'running');
      if (isEvent && this.doomedForSec !== undefined) this.rig.kill();
    });
  }
}

test(
  `${LESSONS} random lessons keep every promise (seed ${SEED})`,
  async () => {
    const seen = new Set<string>();
    await fc.assert(
      fc.asyncProperty(scripts, async (script) => {
        const { log } = await new Play(script).run();
        for (const { type, payload } of log) seen.add(('reason' in payload && payload.reason) || type);
      }),
      { numRuns: LESSONS, seed: SEED, includeErrorInReport: true },
    );
    const hardCases = ['completed', 'connection_lost', 'relaunch', 'background', 'missed', 'skipped', 'link'];
    expect([...seen]).toEqual(expect.arrayContaining(hardCases));
  },
  LESSONS * 200,
);
