import { byTime } from '../../domain/ordering';

export const percent = (seconds: number, totalSec: number) => `${(seconds / totalSec) * 100}%` as const;

/** About one icon's width on the narrowest strip. */
const ICON_SHARE = 0.055;

/** Up to this many moments, one that follows closely on another steps aside and keeps its icon. */
const FEW = 12;

/** The moments, given in time order, that have room for an icon, each at the second where it is drawn. */
export function withRoom<Moment extends { atSec: number }>(moments: readonly Moment[], totalSec: number) {
  const iconSec = totalSec * ICON_SHARE;
  const slackSec = moments.length <= FEW ? iconSec : 0;
  let freeFromSec = 0;
  return moments.flatMap((moment) => {
    const atSec = Math.max(moment.atSec, freeFromSec);
    if (atSec > Math.min(moment.atSec + slackSec, totalSec)) return [];
    freeFromSec = atSec + iconSec;
    return { ...moment, atSec };
  });
}

/** Sorts spans into as few lanes as keep them from covering each other. There is always one lane. */
export function toLanes<Span extends { atSec: number; clearAtSec?: number }>(spans: readonly Span[]) {
  const lanes: Span[][] = [[]];
  for (const span of [...spans].sort(byTime)) {
    const free = lanes.find(
      (lane) => lane.length === 0 || (lane.at(-1)?.clearAtSec ?? Infinity) <= span.atSec,
    );
    if (free) free.push(span);
    else lanes.push([span]);
  }
  return lanes;
}
