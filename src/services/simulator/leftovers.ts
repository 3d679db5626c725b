import type { Clock } from '../clock';

/** Enough for a full minute of attempts that time out, so that the cap never slows a lesson's recovery. */
export const MAX_UNFINISHED = 12;
/** An attempt can hang for good. Without a trickle past the cap, its address would stay barred. */
export const CAPPED_RETRY_MS = 30_000;
/** A dead socket takes up to a minute to report its close. */
export const CLOSE_WAIT_MS = 500;

/** The sockets to one address that the app has closed and the platform has yet to finish with. */
export class Leftovers {
  private readonly unopened = new Set<object>();
  private closing?: { socket: object; waitUntil: number; onGone?: () => void };
  private dialledAt = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Android cannot cancel an attempt, so those to a hung simulator would pile up. */
  admitAttempt(): boolean {
    const now = this.clock.now();
    if (this.unopened.size >= MAX_UNFINISHED && now - this.dialledAt < CAPPED_RETRY_MS) return false;
    this.dialledAt = now;
    return true;
  }

  add(socket: object, wasInUse: boolean) {
    if (wasInUse) this.closing = { socket, waitUntil: this.clock.now() + CLOSE_WAIT_MS };
    else this.unopened.add(socket);
  }

  remove(socket: object) {
    this.unopened.delete(socket);
    if (this.closing?.socket !== socket) return;
    const { onGone } = this.closing;
    this.closing = undefined;
    onGone?.();
  }

  /**
   * Runs the task once the last connection has let go of the simulator, which would otherwise answer busy
   * because of us. Returns the way to cancel the wait, if there is one.
   */
  whenReleased(task: () => void): (() => void) | void {
    const { closing, clock } = this;
    if (!closing || clock.now() >= closing.waitUntil) return task();
    const cancel = () => {
      cancelTimer();
      closing.onGone = undefined;
    };
    const cancelTimer = clock.after(CLOSE_WAIT_MS, () => closing.onGone?.());
    closing.onGone = () => {
      cancel();
      task();
    };
    return cancel;
  }
}
