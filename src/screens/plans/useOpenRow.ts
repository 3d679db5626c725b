import { useState } from 'react';
import { get, type FieldErrors, type FieldPath, type UseFormReturn } from 'react-hook-form';
import type { PlanValues } from '../../domain/forms/planForm';
import type { PlanDraft } from '../../domain/plan';
import { ROW_FIELDS, TIMELINES } from './planFormContext';

export interface OpenRow {
  id: string;
  /** The row focuses this field itself, since the field exists only once the row has opened. */
  focus?: FieldPath<PlanValues>;
}

interface Place {
  path: FieldPath<PlanValues>;
  rowId?: string;
}

function placesInOrder(values: PlanValues): Place[] {
  const rowPlaces = TIMELINES.flatMap((timeline) =>
    values[timeline].flatMap((row, index) =>
      ROW_FIELDS.map((field) => ({ path: `${timeline}.${index}.${field}` as Place['path'], rowId: row.id })),
    ),
  );
  return [{ path: 'title' }, { path: 'durationMin' }, ...rowPlaces];
}

/** One row is open at a time. A refused Save opens the row of the first error and focuses its field. */
export function useOpenRow({ getValues, setFocus }: UseFormReturn<PlanValues, unknown, PlanDraft>) {
  const [openRow, setOpenRow] = useState<OpenRow>();

  function jumpToFirstError(errors: FieldErrors<PlanValues>) {
    const first = placesInOrder(getValues()).find(({ path }) => get(errors, path) !== undefined);
    if (first?.rowId) setOpenRow({ id: first.rowId, focus: first.path });
    else if (first) setFocus(first.path);
  }

  return { openRow, setOpenRow, jumpToFirstError };
}
