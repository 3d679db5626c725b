import { useEffect, useState } from 'react';
import { get, type FieldErrors, type FieldPath, type UseFormReturn } from 'react-hook-form';
import type { PlanValues } from '../../domain/forms/planForm';
import type { PlanDraft } from '../../domain/plan';
import { ROW_FIELDS, TIMELINES } from './planFormContext';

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
  const [openRowId, setOpenRowId] = useState<string>();
  const [target, setTarget] = useState<Place>();

  // The field of a closed row exists only after the render that opens it.
  useEffect(() => {
    if (target) setFocus(target.path);
  }, [target, setFocus]);

  function jumpToFirstError(errors: FieldErrors<PlanValues>) {
    const first = placesInOrder(getValues()).find(({ path }) => get(errors, path) !== undefined);
    setOpenRowId(first?.rowId);
    setTarget(first);
  }

  return { openRowId, setOpenRowId, jumpToFirstError };
}
