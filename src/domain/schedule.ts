import * as v from 'valibot';
import { disturbanceFields, light } from './fields';
import { LIMITS } from './limits';
import { durationSec, type DisturbanceEvent, type PlanTimelines } from './plan';

export const lessonEventSchema = v.variant('type', [
  v.object({ type: v.literal('disturbance'), ...disturbanceFields }),
  v.object({ type: v.literal('failure_on'), light }),
  v.object({ type: v.literal('failure_off'), light }),
]);

/** Something that is done to the driver. */
export type LessonEvent = v.InferOutput<typeof lessonEventSchema>;

export const hazardOf = (event: LessonEvent) => (event.type === 'disturbance' ? event.kind : event.light);

export interface ScheduledEvent {
  /** Names this firing within its plan, and is the same in every run of it. */
  key: string;
  /** Shared by the events of one plan row, such as a failure and its clear. */
  row: string;
  atSec: number;
  event: LessonEvent;
}

const ORDER_WITHIN_A_SECOND = { failure_off: 0, failure_on: 1, disturbance: 2 };

export const bySchedule = (a: ScheduledEvent, b: ScheduledEvent) =>
  a.atSec - b.atSec || ORDER_WITHIN_A_SECOND[a.event.type] - ORDER_WITHIN_A_SECOND[b.event.type];

export function firingTimes(row: Pick<DisturbanceEvent, 'atSec' | 'repeat' | 'intervalSec'>): number[] {
  const { atSec, repeat, intervalSec } = row;
  if (intervalSec === undefined) return [atSec];
  // The editor draws a row while it is typed, when its repeat can be any number.
  const length = Math.min(repeat, LIMITS.repeat.max) + 1;
  return Array.from({ length }, (_, firing) => atSec + firing * intervalSec);
}

/** Every event that a plan fires before its end, in firing order. */
export function buildSchedule(plan: PlanTimelines): ScheduledEvent[] {
  const schedule: ScheduledEvent[] = [];
  const add = (row: string, part: string | number, atSec: number, event: LessonEvent) => {
    if (atSec < durationSec(plan)) schedule.push({ key: `${row}.${part}`, row, atSec, event });
  };
  plan.failures.forEach(({ light, atSec, clearAtSec }, index) => {
    add(`f${index}`, 'on', atSec, { type: 'failure_on', light });
    if (clearAtSec !== undefined) add(`f${index}`, 'off', clearAtSec, { type: 'failure_off', light });
  });
  plan.disturbances.forEach((row, index) => {
    const event = { type: 'disturbance', kind: row.kind, intensity: row.intensity } as const;
    firingTimes(row).forEach((atSec, firing) => add(`d${index}`, firing, atSec, event));
  });
  return schedule.sort(bySchedule);
}
