import * as v from 'valibot';
import { disturbanceFields, id, light, scenarioFields, second } from './fields';
import { lessonEventSchema, type LessonEvent } from './schedule';
import { END_REASONS } from './vocabulary';

const entry = <const Type extends string, Payload extends v.ObjectEntries>(type: Type, payload: Payload) =>
  v.object({
    id,
    sessionId: id,
    atSec: second,
    type: v.literal(type),
    payload: v.object(payload),
    source: v.picklist(['plan', 'manual', 'system']),
  });

/** The `key` of the scheduled event that an entry accounts for. Improvised events have none. */
const eventKey = v.optional(v.string());

export const logEntrySchema = v.variant('type', [
  entry('disturbance', { ...disturbanceFields, eventKey }),
  entry('failure_on', { light, eventKey }),
  entry('failure_off', { light, eventKey }),
  entry('scenario', scenarioFields),
  entry('pause', { reason: v.optional(v.picklist(['background', 'relaunch'])) }),
  entry('resume', {}),
  entry('end', { reason: v.optional(v.picklist(END_REASONS)) }),
  entry('missed', { event: lessonEventSchema, eventKey: v.string() }),
  entry('skipped', { event: lessonEventSchema, eventKey: v.string() }),
  entry('link', { status: v.picklist(['lost', 'restored']) }),
  entry('error', { code: v.string(), message: v.optional(v.string()), count: v.optional(v.number()) }),
]);

export type LogEntry = v.InferOutput<typeof logEntrySchema>;

/** The event that an entry sent to the simulator, if it sent one. */
export function sentEvent(entry: LogEntry): LessonEvent | undefined {
  switch (entry.type) {
    case 'disturbance':
      return { type: entry.type, kind: entry.payload.kind, intensity: entry.payload.intensity };
    case 'failure_on':
    case 'failure_off':
      return { type: entry.type, light: entry.payload.light };
    default:
      return undefined;
  }
}
