import { useFormContext, useWatch } from 'react-hook-form';
import type { PlanValues } from '../../domain/forms/planForm';
import type { PlanDraft } from '../../domain/plan';

export const TIMELINES = ['failures', 'disturbances'] as const;
export type Timeline = (typeof TIMELINES)[number];

/** A row's typed fields, in the order in which they stand. */
export const ROW_FIELDS = ['atSec', 'clearAtSec', 'repeat', 'intervalSec'] as const;
export type RowField = (typeof ROW_FIELDS)[number];

export const usePlanForm = () => useFormContext<PlanValues, unknown, PlanDraft>();

/** Found by id, since the sortable list hands a row its new index only after the form has moved it. */
export function useRowValues<Name extends Timeline>(timeline: Name, id: string) {
  type Row = PlanValues[Name][number];
  return useWatch({
    control: usePlanForm().control,
    name: timeline,
    compute: (rows) => (rows as Row[]).find((row) => row.id === id),
  });
}
