import * as v from 'valibot';
import { id, light, second } from './fields';
import { scenarioSchema } from './scenario';

/** Where a lost session stood, and so where the one that continues it begins. */
export const continuationSchema = v.object({
  sessionId: id,
  atSec: second,
  scenario: scenarioSchema,
  lights: v.array(light),
  /** The second of each event that was still to come, by its key. When absent, all that follow `atSec`. */
  pending: v.optional(v.record(v.string(), second)),
});

export type Continuation = v.InferOutput<typeof continuationSchema>;
