import * as v from 'valibot';
import { id, second } from './fields';
import { newId } from './ids';
import { sentEvent, type LogEntry } from './log';
import { lessonEventSchema } from './schedule';
import { VERDICTS, type Verdict } from './vocabulary';

/** How long after a hazard a mark is still taken to be about it. */
export const REACTION_WINDOW_SEC = 30;

export const markSchema = v.object({
  id,
  atSec: second,
  verdict: v.picklist(VERDICTS),
  /** The event is repeated here so that progress is counted without reading any log. */
  about: v.optional(v.object({ entryId: id, event: lessonEventSchema })),
});

export type Mark = v.InferOutput<typeof markSchema>;

/** A mark belongs to the latest disturbance or warning light of the past 30 s, if there is one. */
export function createMark(verdict: Verdict, atSec: number, log: readonly LogEntry[]): Mark {
  const mark: Mark = { id: newId(), atSec, verdict };
  let latestSec = atSec - REACTION_WINDOW_SEC;
  for (const entry of log) {
    const event = entry.atSec >= latestSec && entry.atSec <= atSec && sentEvent(entry);
    if (event && event.type !== 'failure_off') {
      latestSec = entry.atSec;
      mark.about = { entryId: entry.id, event };
    }
  }
  return mark;
}

export interface Tally {
  good: number;
  mistakes: number;
}

export function tallyMarks(marks: readonly Mark[]): Tally {
  const good = marks.filter((mark) => mark.verdict === 'good').length;
  return { good, mistakes: marks.length - good };
}
