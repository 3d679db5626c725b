import type { PlanDraft } from './plan';

/**
 * What a plan made from a session could not carry over, counted in:
 * - `scenarioChanges`: changes in mid-lesson, since a plan has one scenario
 * - `rowLimit`: events for which a timeline has no row left
 * - `tooBrief`: events that had less than a second of the lesson, such as a light tapped on and off
 * - `unattachedMistakes`: mistakes that belong to no event
 */
export interface Omission {
  code: 'scenarioChanges' | 'rowLimit' | 'tooBrief' | 'unattachedMistakes';
  count: number;
}

export interface DerivedPlan {
  draft: PlanDraft;
  omissions: Omission[];
}

export const derivedPlan = (draft: PlanDraft, counts: readonly Omission[]): DerivedPlan => ({
  draft,
  omissions: counts.filter(({ count }) => count > 0),
});
