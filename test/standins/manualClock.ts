import type { Clock } from '../../src/services/clock';

interface Timer {
  dueAt: number;
  task: () => void;
}

/** A clock that moves only when a test moves it. */
export class ManualClock implements Clock {
  private timers: Timer[] = [];

  constructor(private time = Date.UTC(2027, 0, 7, 9)) {}

  now = () => this.time;

  after = (delayMs: number, task: () => void) => {
    const timer = { dueAt: this.time + Math.max(0, delayMs), task };
    this.timers.splice(this.timers.findLastIndex(({ dueAt }) => dueAt <= timer.dueAt) + 1, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  };

  get pendingTimers() {
    return this.timers.length;
  }

  /** Runs each timer that falls due, at its own time. `advance(0)` runs those that are due now. */
  advance(ms: number) {
    const until = this.time + ms;
    for (let next = this.timers[0]; next && next.dueAt <= until; next = this.timers[0]) {
      this.timers.shift();
      this.time = next.dueAt;
      next.task();
    }
    this.time = until;
  }
}
