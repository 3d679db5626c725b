import { sentEvent, type LogEntry } from '../../domain/log';
import type { LessonEvent } from '../../domain/schedule';
import type { LiveLesson } from '../../services/session/liveLesson';

export interface ListedEvent {
  key: string;
  atSec: number;
  event: LessonEvent;
  status?: 'fired' | 'manual' | 'missed' | 'skipped' | 'next';
  /** Set while the event can still be fired. */
  eventKey?: string;
}

function pastEvent(entry: LogEntry, missedKeys: Set<string>): ListedEvent[] {
  const { id: key, atSec } = entry;
  if (entry.type === 'missed' || entry.type === 'skipped') {
    const { event, eventKey } = entry.payload;
    return [
      { key, atSec, event, status: entry.type, eventKey: missedKeys.has(eventKey) ? eventKey : undefined },
    ];
  }
  const event = sentEvent(entry);
  return event ? [{ key, atSec, event, status: entry.source === 'plan' ? 'fired' : 'manual' }] : [];
}

/** What has happened, followed by what is to come. */
export function listedEvents({ log, missed, upcoming }: Pick<LiveLesson, 'log' | 'missed' | 'upcoming'>) {
  const missedKeys = new Set(missed.map(({ key }) => key));
  const coming = upcoming.map(({ key, atSec, event }, index): ListedEvent => ({
    key,
    atSec,
    event,
    status: index === 0 ? 'next' : undefined,
    eventKey: event.type === 'failure_off' ? undefined : key,
  }));
  return [...log.flatMap((entry) => pastEvent(entry, missedKeys)), ...coming];
}
