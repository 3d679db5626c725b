import * as v from 'valibot';
import { timestamp } from './fields';
import { logEntrySchema } from './log';
import { sessionSchema } from './session';

/** All that a relaunch needs to pick up the running session. */
export const savedLessonSchema = v.object({
  session: sessionSchema,
  log: v.array(logEntrySchema),
  cursorSec: v.pipe(v.number(), v.integer()),
  savedAt: timestamp,
});

export type SavedLesson = v.InferOutput<typeof savedLessonSchema>;
