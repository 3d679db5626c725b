import * as v from 'valibot';
import { disturbanceFields, id, integerIn, light, name, scenarioFields, second, timestamp } from './fields';
import { LIMITS } from './limits';
import { GEARBOXES, LESSON_LANGUAGES } from './vocabulary';

const failureSchema = v.object({ id, light, atSec: second, clearAtSec: v.optional(second) });

const disturbanceSchema = v.object({
  id,
  ...disturbanceFields,
  atSec: second,
  repeat: integerIn(LIMITS.repeat),
  intervalSec: v.optional(integerIn(LIMITS.intervalSec)),
});

/** The shape of a plan. The rules that span fields are in planRules.ts. */
export const planSchema = v.object({
  id,
  candidateId: id,
  title: name,
  gearbox: v.picklist(GEARBOXES),
  /** Empty means "choose at start". */
  carCode: v.string(),
  language: v.picklist(LESSON_LANGUAGES),
  durationMin: integerIn(LIMITS.durationMin),
  ...scenarioFields,
  failures: v.pipe(v.array(failureSchema), v.maxLength(LIMITS.rowsPerTimeline)),
  disturbances: v.pipe(v.array(disturbanceSchema), v.maxLength(LIMITS.rowsPerTimeline)),
  updatedAt: timestamp,
});

export type FailureEvent = v.InferOutput<typeof failureSchema>;
export type DisturbanceEvent = v.InferOutput<typeof disturbanceSchema>;
export type LessonPlan = v.InferOutput<typeof planSchema>;

/** A plan before it has an owner and is saved: what the editor opens and hands back. */
export type PlanDraft = Omit<LessonPlan, 'id' | 'candidateId' | 'updatedAt'>;
export type PlanTimelines = Pick<LessonPlan, 'durationMin' | 'failures' | 'disturbances'>;

export const durationSec = (plan: Pick<LessonPlan, 'durationMin'>) => plan.durationMin * 60;
