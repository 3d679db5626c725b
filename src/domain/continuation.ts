import * as v from 'valibot';
import { id, light, second } from './fields';
import { scenarioSchema } from './scenario';

/** Where a lost session stood, and so where the one that continues it begins. */
export const continuationSchema = v.object({
  sessionId: id,
  atSec: second,
  scenario: scenarioSchema,
  lights: v.array(light),
});

export type Continuation = v.InferOutput<typeof continuationSchema>;
