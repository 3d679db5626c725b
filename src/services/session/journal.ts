import { newId } from '../../domain/ids';
import type { LogEntry } from '../../domain/log';
import type { SimulatorError } from '../simulator/wire';
import { notify, type Step } from './state';

/**
 * How many entries of each kind a session holds, besides the one for each scheduled event. With the largest
 * plan and every mark, they keep the saved session under the 512 kB that a stored value may have.
 */
export const LOG_ROOM = { byHand: 500, pauses: 100, link: 100, errors: 50 } as const;

type Draft<Entry = LogEntry> = Entry extends LogEntry ? Pick<Entry, 'type' | 'payload' | 'source'> : never;

export function record({ lesson }: Step, draft: Draft, atSec = lesson.session.elapsedSec) {
  lesson.log = lesson.log.concat({ id: newId(), sessionId: lesson.session.id, atSec, ...draft });
}

const count = ({ lesson }: Step, ...types: LogEntry['type'][]) =>
  lesson.log.filter((entry) => types.includes(entry.type)).length;

/** A pause can never be refused, so past its room it works unlogged. */
export function recordPause(step: Step, draft: Draft<Extract<LogEntry, { type: 'pause' | 'resume' }>>) {
  if (count(step, 'pause', 'resume') < LOG_ROOM.pauses) record(step, draft);
}

export function recordLink(step: Step, status: 'lost' | 'restored') {
  const isRepeat = step.lesson.log.findLast((entry) => entry.type === 'link')?.payload.status === status;
  if (!isRepeat && count(step, 'link') < LOG_ROOM.link) {
    record(step, { type: 'link', payload: { status }, source: 'system' });
  }
}

const CHANGES: readonly LogEntry['type'][] = ['disturbance', 'failure_on', 'failure_off', 'scenario'];

/** A change that could not be logged is refused, since the log is what a relaunch and Continue go by. */
export function admitChange(step: Step): boolean {
  const made = step.lesson.log.filter(({ source, type }) => source === 'manual' && CHANGES.includes(type));
  if (made.length < LOG_ROOM.byHand) return true;
  notify(step, { type: 'logFull', max: LOG_ROOM.byHand });
  return false;
}

export function recordError(step: Step, error: SimulatorError) {
  const { lesson } = step;
  const payload = { code: error.code, ...(error.message ? { message: error.message } : {}) };
  const last = lesson.log.findLast((entry) => entry.type === 'error');
  if (last?.payload.code === payload.code && last.payload.message === payload.message) {
    const repeated = { ...last, payload: { ...payload, count: (last.payload.count ?? 1) + 1 } };
    lesson.log = lesson.log.map((entry) => (entry === last ? repeated : entry));
  } else if (count(step, 'error') < LOG_ROOM.errors) {
    record(step, { type: 'error', payload, source: 'system' });
    notify(step, { type: 'simulatorError', text: payload.message ?? payload.code });
  }
}
