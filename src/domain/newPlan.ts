import { newId } from './ids';
import { LIMITS } from './limits';
import { byLatestEdit } from './ordering';
import type { LessonPlan, PlanDraft } from './plan';

/** Cuts a suggested title to the limit, without leaving half an emoji at its end. */
const fitTitle = (title: string) =>
  title
    .slice(0, LIMITS.nameLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();

export const withNewIds = <Row extends object>(rows: readonly Row[]) =>
  rows.map((row) => ({ ...row, id: newId() }));

/** The draft with the gearbox, language and car of the candidate's latest plan, if they have one. */
export function withSetupOf(draft: PlanDraft, candidatePlans: readonly LessonPlan[]): PlanDraft {
  const [latest = draft] = [...candidatePlans].sort(byLatestEdit);
  const { gearbox, language, carCode } = latest;
  return { ...draft, gearbox, language, carCode };
}

export function blankPlan(title: string, candidatePlans: readonly LessonPlan[]): PlanDraft {
  const draft: PlanDraft = {
    title: fitTitle(title),
    gearbox: 'manual',
    carCode: '',
    language: 'it',
    durationMin: 30,
    weather: 'clear',
    timeOfDay: 'day',
    traffic: 'light',
    failures: [],
    disturbances: [],
  };
  return withSetupOf(draft, candidatePlans);
}

export function copyOfPlan({ id, candidateId, updatedAt, ...plan }: LessonPlan, title: string): PlanDraft {
  return {
    ...plan,
    title: fitTitle(title),
    failures: withNewIds(plan.failures),
    disturbances: withNewIds(plan.disturbances),
  };
}
