export interface Clock {
  /** Milliseconds by the wall clock, which unlike `performance.now()` keeps counting while a phone sleeps. */
  now: () => number;
  /** Runs the task once after the delay, and returns the way to cancel it. */
  after: (delayMs: number, task: () => void) => () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

export const isoTime = (time: number) => new Date(time).toISOString();

export const isoNow = (clock: Clock) => isoTime(clock.now());
