const SLICE_MS = 6;

export type OnProgress = (fraction: number) => void;

/** Cuts long work into slices, between which taps, ticks and frames get their turn. */
export class Pacer {
  private sliceStartMs = Date.now();

  get isDue() {
    return Math.abs(Date.now() - this.sliceStartMs) >= SLICE_MS;
  }

  async giveWay() {
    if (!this.isDue) return;
    // A timer, since React Native runs `setImmediate` as a microtask.
    await new Promise((resume) => setTimeout(resume, 0));
    this.sliceStartMs = Date.now();
  }
}

/** Reports one step's progress as its stretch of the whole. */
export const stretch =
  (onProgress: OnProgress, from: number, to: number): OnProgress =>
  (fraction) =>
    onProgress(Math.min(to, from + (to - from) * fraction));
