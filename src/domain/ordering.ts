import type { LessonPlan } from './plan';
import type { Session } from './session';

// One collator, reused: `localeCompare` builds a new one for each call on Android.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const laterFirst = (a: string, b: string) => (a < b ? 1 : a > b ? -1 : 0);

export const byName = (a: { name: string }, b: { name: string }) => collator.compare(a.name, b.name);
export const byTime = (a: { atSec: number }, b: { atSec: number }) => a.atSec - b.atSec;
export const byLatestEdit = (a: LessonPlan, b: LessonPlan) => laterFirst(a.updatedAt, b.updatedAt);
export const byLatestStart = (a: Session, b: Session) => laterFirst(a.startedAt, b.startedAt);
