import type { LessonEvent, ScheduledEvent } from '../../domain/schedule';
import { record } from './journal';
import { lightsAfter } from './standing';
import { send, type Step } from './state';
import { MAX_OVERDUE_SEC } from './timings';

interface Cause {
  source: 'plan' | 'manual';
  eventKey?: string;
  atSec?: number;
}

export function fire(step: Step, event: LessonEvent, { source, atSec, ...named }: Cause) {
  if (event.type === 'disturbance') {
    const { type, kind, intensity } = event;
    send(step, { type: 'disturbance.fire', kind, intensity });
    record(step, { type, payload: { kind, intensity, ...named }, source }, atSec);
  } else {
    const { type, light } = event;
    send(step, { type: 'failure.set', light, on: type === 'failure_on' });
    record(step, { type, payload: { light, ...named }, source }, atSec);
    step.lesson.lights = lightsAfter(step.lesson.lights, event);
  }
}

export function miss(step: Step, scheduled: ScheduledEvent) {
  const { event, key, atSec } = scheduled;
  record(step, { type: 'missed', payload: { event, eventKey: key }, source: 'system' }, atSec);
  if (event.type === 'disturbance') step.lesson.missed = step.lesson.missed.concat(scheduled);
}

/** Takes out the events up to and including a second, and looks no further than those. */
export function takeDue({ lesson }: Step, second: number): readonly ScheduledEvent[] {
  const { upcoming } = lesson;
  const firstLater = upcoming.findIndex(({ atSec }) => atSec > second);
  const dueCount = firstLater === -1 ? upcoming.length : firstLater;
  if (dueCount > 0) lesson.upcoming = upcoming.slice(dueCount);
  return upcoming.slice(0, dueCount);
}

const lightOf = ({ event }: ScheduledEvent) => (event.type === 'disturbance' ? undefined : event.light);

/** A disturbance goes stale with time, and an overdue failure once a later event decides its light. */
function isStale(scheduled: ScheduledEvent, due: readonly ScheduledEvent[], second: number) {
  const overdueSec = second - scheduled.atSec;
  const light = lightOf(scheduled);
  if (!light) return overdueSec > MAX_OVERDUE_SEC;
  return overdueSec > 0 && due.findLast((other) => lightOf(other) === light) !== scheduled;
}

export function fireDue(step: Step, second: number) {
  const due = takeDue(step, second);
  for (const scheduled of due) {
    const { event, key, atSec } = scheduled;
    if (isStale(scheduled, due, second)) miss(step, scheduled);
    else fire(step, event, { source: 'plan', eventKey: key, atSec });
  }
}

/** For disturbances that a killed app may have sent without saving. Lights are safe to send again. */
export function missDisturbancesUpTo(step: Step, second: number) {
  const due = takeDue(step, second);
  for (const scheduled of due) if (!lightOf(scheduled)) miss(step, scheduled);
  step.lesson.upcoming = [...due.filter(lightOf), ...step.lesson.upcoming];
}
