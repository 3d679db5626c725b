import * as v from 'valibot';
import { aPlan } from '../../../test/builders';
import { planSchema, type PlanDraft } from '../plan';
import { planProblems } from '../planRules';

/** The editor would save this draft as it is. */
export function expectValid(draft: PlanDraft) {
  const rowIds = [...draft.failures, ...draft.disturbances].map((row) => row.id);
  expect(v.safeParse(planSchema, aPlan(draft)).issues).toBeUndefined();
  expect(planProblems(draft)).toEqual([]);
  expect(new Set(rowIds).size).toBe(rowIds.length);
}
