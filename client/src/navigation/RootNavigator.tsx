import { createStackNavigator } from '@react-navigation/stack';
import { useUser } from '../hooks/useServices';
import { AlertRuleEditorScreen } from '../screens/AlertRuleEditorScreen';
import { AlertRulesScreen } from '../screens/AlertRulesScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { ContainerDetailScreen } from '../screens/ContainerDetailScreen';
import { NewPlanScreen } from '../screens/NewPlanScreen';
import { PlanDetailScreen } from '../screens/PlanDetailScreen';
import { PlansScreen } from '../screens/PlansScreen';
import { ReportDetailScreen } from '../screens/ReportDetailScreen';
import { ReportProblemScreen } from '../screens/ReportProblemScreen';
import { RouteMapScreen } from '../screens/RouteMapScreen';
import { RouteScreen } from '../screens/RouteScreen';
import { SyncScreen } from '../screens/SyncScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { role } = useUser();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="ContainerDetail"
        component={ContainerDetailScreen}
        getId={({ params }) => params.containerId}
      />
      <Stack.Screen name="Route" component={RouteScreen} />
      <Stack.Screen name="RouteMap" component={RouteMapScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
      <Stack.Screen
        name="ReportDetail"
        component={ReportDetailScreen}
        getId={({ params }) => params.reportId}
      />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      {role === 'supervisor' && (
        <Stack.Group>
          <Stack.Screen name="AlertRules" component={AlertRulesScreen} />
          <Stack.Screen name="AlertRuleEditor" component={AlertRuleEditorScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
          <Stack.Screen name="NewPlan" component={NewPlanScreen} />
          <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
