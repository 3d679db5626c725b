import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Omission } from '../domain/derivedPlan';
import type { PlanDraft } from '../domain/plan';

export type TabRoutes = {
  Candidates: undefined;
  Simulators: undefined;
  Sessions: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Candidate: { candidateId: string };
  /** Without a `planId`, saving adds a plan. */
  PlanEditor: { candidateId: string; planId?: string; draft: PlanDraft; omissions?: Omission[] };
  Console: undefined;
  Session: { sessionId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export const useStack = () => useNavigation<StackNavigationProp<StackRoutes>>();
