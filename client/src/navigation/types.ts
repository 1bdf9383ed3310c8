import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Due: undefined;
  Map: undefined;
  Alerts: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ContainerDetail: { containerId: string };
  /** `collectContainerId` opens the Mark collected sheet for that stop. */
  Route: { collectContainerId?: string } | undefined;
  RouteMap: undefined;
  Sync: undefined;
  ReportProblem: { containerId: string };
  ReportDetail: { reportId: string };
  AlertRules: undefined;
  /** Without `ruleId` the editor creates a rule. */
  AlertRuleEditor: { ruleId?: string };
  ChangePassword: undefined;
  Plans: undefined;
  NewPlan: undefined;
  PlanDetail: { planId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

// Types useNavigation() throughout the app.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
