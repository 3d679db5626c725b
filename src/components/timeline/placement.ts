export const percent = (seconds: number, totalSec: number) => `${(seconds / totalSec) * 100}%` as const;

/** About one icon's width on the narrowest strip. */
const ICON_SHARE = 0.055;

/** The moments, given in time order, that have room for an icon of their own. */
export function withRoom<Moment extends { atSec: number }>(moments: readonly Moment[], totalSec: number) {
  let freeFromSec = 0;
  return moments.filter(({ atSec }) => {
    if (atSec < freeFromSec) return false;
    freeFromSec = atSec + totalSec * ICON_SHARE;
    return true;
  });
}

/** Sorts spans into as few lanes as keep them from covering each other. There is always one lane. */
export function toLanes<Span extends { atSec: number; clearAtSec?: number }>(spans: readonly Span[]) {
  const lanes: Span[][] = [[]];
  for (const span of [...spans].sort((a, b) => a.atSec - b.atSec)) {
    const free = lanes.find(
      (lane) => lane.length === 0 || (lane.at(-1)?.clearAtSec ?? Infinity) <= span.atSec,
    );
    if (free) free.push(span);
    else lanes.push([span]);
  }
  return lanes;
}
