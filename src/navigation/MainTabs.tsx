import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Glyph from '../components/Glyph';
import CandidatesScreen from '../screens/candidates/CandidatesScreen';
import SessionsScreen from '../screens/sessions/SessionsScreen';
import SimulatorsScreen from '../screens/simulators/SimulatorsScreen';
import { TAB_BAR_HEIGHT } from '../theme/metrics';
import type { GlyphName } from '../theme/symbols';
import { useTheme } from '../theme/useTheme';
import { hiddenWhenCovered } from './hiddenWhenCovered';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tab = (title: string, glyph: GlyphName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => <Glyph name={glyph} size={20} ink={focused ? 'accent' : 'muted'} />,
});

export default function MainTabs() {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={hiddenWhenCovered}
      detachInactiveScreens={Platform.OS !== 'web'}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: theme.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '700' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Candidates"
        component={CandidatesScreen}
        options={tab(t('candidates.title'), 'user-graduate')}
      />
      <Tabs.Screen
        name="Simulators"
        component={SimulatorsScreen}
        options={tab(t('simulators.title'), 'desktop')}
      />
      <Tabs.Screen name="Sessions" component={SessionsScreen} options={tab(t('sessions.title'), 'history')} />
    </Tabs.Navigator>
  );
}
