import * as v from 'valibot';
import { timestamp } from './fields';
import { logEntrySchema } from './log';
import { sessionSchema } from './session';

/** All that a relaunch needs to pick up the running session. */
export const savedLessonSchema = v.object({
  session: sessionSchema,
  log: v.array(logEntrySchema),
  /** The last second whose events were handled: -1 before the first tick. */
  cursorSec: v.pipe(v.number(), v.integer()),
  /** The latest save that was made with the link up. */
  savedAt: timestamp,
});

export type SavedLesson = v.InferOutput<typeof savedLessonSchema>;
