import type { Candidate } from '../domain/candidate';
import { byLatestEdit, byLatestStart, byName } from '../domain/ordering';
import type { LessonPlan } from '../domain/plan';
import type { Session } from '../domain/session';
import { knownCars, type Simulator } from '../domain/simulator';
import type { CollectionState } from './collectionStore';

/** A selector that is worked out once per version of a collection, however many components ask. */
function derived<Item, View>(compute: (items: Item[]) => View) {
  const views = new WeakMap<object, View>();
  return ({ records }: CollectionState<Item>): View => {
    const view = views.get(records) ?? compute([...records.values()]);
    views.set(records, view);
    return view;
  };
}

/** Selects one candidate's records, in the given order. */
function perCandidate<Item extends { candidateId?: string }>(order: (a: Item, b: Item) => number) {
  const none: Item[] = [];
  const groups = derived((items: Item[]) => {
    const grouped = new Map<string | undefined, Item[]>();
    for (const item of items) {
      const group = grouped.get(item.candidateId);
      if (group) group.push(item);
      else grouped.set(item.candidateId, [item]);
    }
    grouped.forEach((group) => group.sort(order));
    return grouped;
  });
  return (candidateId: string) =>
    (state: CollectionState<Item>): readonly Item[] =>
      groups(state).get(candidateId) ?? none;
}

export const sortedCandidates = derived((candidates: Candidate[]) => candidates.sort(byName));
export const sortedSimulators = derived((simulators: Simulator[]) => simulators.sort(byName));
export const sortedPlans = derived((plans: LessonPlan[]) => plans.sort(byLatestEdit));
export const sortedSessions = derived((sessions: Session[]) => sessions.sort(byLatestStart));
export const allCars = derived((simulators: Simulator[]) => knownCars(simulators));
export const plansOf = perCandidate(byLatestEdit);
export const sessionsOf = perCandidate(byLatestStart);

type LoadState = Pick<CollectionState<unknown>, 'records' | 'loaded' | 'fault'>;

export const isWhole = ({ loaded, fault }: LoadState) => loaded && fault === null;

/** Only a collection that was read whole may be called empty. */
export const isEmpty = (state: LoadState) => isWhole(state) && state.records.size === 0;
