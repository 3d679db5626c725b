import * as v from 'valibot';
import { disturbanceFields, light, scenarioFields } from '../fields';
import { LIMITS } from '../limits';
import { formatOffset, parseOffset } from '../offsets';
import { byTime } from '../ordering';
import type { DisturbanceEvent, FailureEvent, PlanDraft, PlanTimelines } from '../plan';
import { planProblems } from '../planRules';
import { toMessage } from '../problem';
import { GEARBOXES, LESSON_LANGUAGES } from '../vocabulary';
import { isBlank, parseWhole, typedName, typedOffset, typedWhole } from './typedFields';

const failureRow = v.object({
  id: v.string(),
  light,
  atSec: typedOffset(),
  clearAtSec: typedOffset('optional'),
});

const disturbanceRow = v.object({
  id: v.string(),
  ...disturbanceFields,
  atSec: typedOffset(),
  repeat: typedWhole(LIMITS.repeat, 'optional'),
  intervalSec: typedWhole(LIMITS.intervalSec, 'optional'),
});

const planFields = v.object({
  title: typedName,
  gearbox: v.picklist(GEARBOXES),
  language: v.picklist(LESSON_LANGUAGES),
  carCode: v.string(),
  durationMin: typedWhole(LIMITS.durationMin),
  ...scenarioFields,
  failures: v.array(failureRow),
  disturbances: v.array(disturbanceRow),
});

/** A plan as it stands in the editor, with its numbers as typed. */
export type PlanValues = v.InferOutput<typeof planFields>;
type TimelineValues = Pick<PlanValues, keyof PlanTimelines>;
type FailureValues = v.InferOutput<typeof failureRow>;
type DisturbanceValues = v.InferOutput<typeof disturbanceRow>;

export const failureValues = (row: FailureEvent): FailureValues => ({
  ...row,
  atSec: formatOffset(row.atSec),
  clearAtSec: row.clearAtSec === undefined ? '' : formatOffset(row.clearAtSec),
});

export const disturbanceValues = (row: DisturbanceEvent): DisturbanceValues => ({
  ...row,
  atSec: formatOffset(row.atSec),
  repeat: String(row.repeat),
  intervalSec: String(row.intervalSec ?? ''),
});

export const planValues = (plan: PlanDraft): PlanValues => ({
  ...plan,
  durationMin: String(plan.durationMin),
  failures: plan.failures.map(failureValues),
  disturbances: plan.disturbances.map(disturbanceValues),
});

// The three readers give NaN for a number that cannot be read, so they also serve a half-typed plan.

export const readFailure = ({ atSec, clearAtSec, ...row }: FailureValues): FailureEvent => ({
  ...row,
  atSec: parseOffset(atSec),
  ...(!isBlank(clearAtSec) && { clearAtSec: parseOffset(clearAtSec) }),
});

export const readDisturbance = ({
  atSec,
  repeat,
  intervalSec,
  ...row
}: DisturbanceValues): DisturbanceEvent => ({
  ...row,
  atSec: parseOffset(atSec),
  repeat: isBlank(repeat) ? 0 : parseWhole(repeat, LIMITS.repeat),
  ...(!isBlank(intervalSec) && { intervalSec: parseWhole(intervalSec, LIMITS.intervalSec) }),
});

const readTimelines = (values: TimelineValues): PlanTimelines => ({
  durationMin: parseWhole(values.durationMin, LIMITS.durationMin),
  failures: values.failures.map(readFailure),
  disturbances: values.disturbances.map(readDisturbance),
});

/** What can be made of a half-typed plan: its readable rows, over the longest lesson if its own length is not. */
export function usableTimelines(values: TimelineValues): PlanTimelines {
  const { durationMin, failures, disturbances } = readTimelines(values);
  return {
    durationMin: durationMin || LIMITS.durationMin.max,
    failures: failures.filter(isReadable),
    disturbances: disturbances.filter(isReadable),
  };
}

export const isReadable = (row: FailureEvent | DisturbanceEvent) => !Object.values(row).includes(NaN);

const step = (key: string | number): v.UnknownPathItem => ({
  type: 'unknown',
  origin: 'value',
  key,
  input: undefined,
  value: undefined,
});

export const planForm = v.pipe(
  planFields,
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    for (const { timeline, index, field, problem } of planProblems(readTimelines(dataset.value))) {
      addIssue({ message: toMessage(problem), path: [step(timeline), step(index), step(field)] });
    }
  }),
  v.transform((values): PlanDraft => {
    const { durationMin, failures, disturbances } = readTimelines(values);
    // The sort is stable, so the dragged order decides ties.
    return {
      ...values,
      durationMin,
      failures: failures.sort(byTime),
      disturbances: disturbances.sort(byTime),
    };
  }),
);
