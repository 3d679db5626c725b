import { newId } from '../../domain/ids';
import type { LogEntry } from '../../domain/log';
import type { SimulatorError } from '../simulator/wire';
import { notify, type Step } from './state';

// A faulty simulator or network could fill a log by itself. What the instructor does is always logged.
const MAX_LINK_ENTRIES = 200;
const MAX_ERROR_ENTRIES = 50;

type Draft<Entry = LogEntry> = Entry extends LogEntry ? Pick<Entry, 'type' | 'payload' | 'source'> : never;

export function record({ lesson }: Step, draft: Draft, atSec = lesson.session.elapsedSec) {
  lesson.log = lesson.log.concat({ id: newId(), sessionId: lesson.session.id, atSec, ...draft });
}

const count = ({ lesson }: Step, type: LogEntry['type']) =>
  lesson.log.filter((entry) => entry.type === type).length;

export function recordLink(step: Step, status: 'lost' | 'restored') {
  const isRepeat = step.lesson.log.findLast((entry) => entry.type === 'link')?.payload.status === status;
  if (!isRepeat && count(step, 'link') < MAX_LINK_ENTRIES) {
    record(step, { type: 'link', payload: { status }, source: 'system' });
  }
}

export function recordError(step: Step, error: SimulatorError) {
  const { lesson } = step;
  const payload = { code: error.code, ...(error.message ? { message: error.message } : {}) };
  const last = lesson.log.findLast((entry) => entry.type === 'error');
  if (last?.payload.code === payload.code && last.payload.message === payload.message) {
    const repeated = { ...last, payload: { ...payload, count: (last.payload.count ?? 1) + 1 } };
    lesson.log = lesson.log.map((entry) => (entry === last ? repeated : entry));
  } else if (count(step, 'error') < MAX_ERROR_ENTRIES) {
    record(step, { type: 'error', payload, source: 'system' });
    notify(step, { type: 'simulatorError', text: payload.message ?? payload.code });
  }
}
