import { newId } from './ids';
import { LIMITS } from './limits';
import { byTime } from './ordering';
import type { DisturbanceEvent } from './plan';
import { firingTimes } from './schedule';
import type { Firing } from './sessionTimeline';

type Timing = Pick<DisturbanceEvent, 'atSec' | 'repeat' | 'intervalSec'>;

/** The timings of rows that fire at exactly these seconds, which are in order. */
function foldSeconds(seconds: readonly number[], planned: readonly Timing[]): Timing[] {
  const unclaimed = new Map<number, number>();
  const countAt = (second: number) => unclaimed.get(second) ?? 0;
  for (const second of seconds) unclaimed.set(second, countAt(second) + 1);

  const runFrom = (atSec: number, intervalSec: number, maxRepeat: number): Timing => {
    let repeat = 0;
    while (repeat < maxRepeat && countAt(atSec + (repeat + 1) * intervalSec) > 0) repeat += 1;
    return { atSec, repeat, intervalSec };
  };

  const longestRunFrom = (atSec: number): Timing =>
    seconds
      .map((second) => second - atSec)
      .filter((gap) => gap >= LIMITS.intervalSec.min && gap <= LIMITS.intervalSec.max)
      .map((gap) => runFrom(atSec, gap, LIMITS.repeat.max))
      .reduce((longest, run) => (run.repeat > longest.repeat ? run : longest), { atSec, repeat: 0 });

  const rows: Timing[] = [];
  const claim = (run: Timing, minRepeat: number) => {
    if (run.repeat < minRepeat) return;
    for (const second of firingTimes(run)) unclaimed.set(second, countAt(second) - 1);
    rows.push(run);
  };

  // The plan's own repeats go first. A search could cut across them and need more rows than the plan did.
  for (const { atSec, repeat, intervalSec = 0 } of planned) {
    for (let firing = 0; firing < repeat; firing++) {
      const second = atSec + firing * intervalSec;
      if (countAt(second) === 0) continue;
      const run = runFrom(second, intervalSec, repeat - firing);
      claim(run, 1);
      firing += run.repeat;
    }
  }
  // Any two firings are evenly spaced, so longer runs are taken before a pair can break one up.
  for (const minRepeat of [2, 0]) {
    for (const second of seconds) if (countAt(second) > 0) claim(longestRunFrom(second), minRepeat);
  }
  return rows;
}

/** Rows that fire exactly the given disturbances, with equal and evenly spaced ones as repeats. */
export function foldFirings(
  firings: readonly Firing[],
  planned: readonly DisturbanceEvent[],
): DisturbanceEvent[] {
  const varieties = new Map(firings.map((firing) => [`${firing.kind} ${firing.intensity}`, firing]));
  return [...varieties.values()]
    .flatMap(({ kind, intensity }) => {
      const isAlike = (other: Firing) => other.kind === kind && other.intensity === intensity;
      const seconds = firings.filter(isAlike).map((firing) => firing.atSec);
      const timings = foldSeconds(seconds, planned.filter(isAlike));
      return timings.map((timing) => ({ id: newId(), kind, intensity, ...timing }));
    })
    .sort(byTime);
}
