import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import CandidateScreen from '../screens/candidates/CandidateScreen';
import ConsoleScreen from '../screens/console/ConsoleScreen';
import PlanEditorScreen from '../screens/plans/PlanEditorScreen';
import SessionScreen from '../screens/sessions/SessionScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { layout } from '../theme/metrics';
import { hiddenWhenCovered } from './hiddenWhenCovered';
import MainTabs from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createStackNavigator<StackRoutes>();

export default memo(function MainStack() {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenLayout={hiddenWhenCovered}
      screenOptions={{
        headerShown: false,
        cardStyle: layout.fill,
        // In a browser, a detached list loses its place.
        ...(Platform.OS === 'web' && { detachPreviousScreen: false }),
        ...(isMotionReduced && { animation: 'none' }),
      }}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Candidate" component={CandidateScreen} />
      <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
      {/* A thumb that slips from the first tile must not swipe the console away. */}
      <Stack.Screen name="Console" component={ConsoleScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Session" component={SessionScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
});
