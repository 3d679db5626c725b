import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { useTheme } from '../theme/useTheme';
import FloatingLayer from './FloatingLayer';
import LessonEscort from './LessonEscort';
import MainStack from './MainStack';
import type { StackRoutes } from './routes';

const NO_DOCUMENT_TITLE = { enabled: false };

/** The navigator, and what floats above it. */
export default function Shell() {
  const theme = useTheme();
  const navigator = useNavigationContainerRef<StackRoutes>();
  const [screen, setScreen] = useState<string>();
  const trackScreen = () => setScreen(navigator.getRootState()?.routes.at(-1)?.name);

  const navigationTheme = useMemo(() => {
    const { isDark, accent, ground, surface, text, border, error } = theme;
    const colors = { primary: accent, background: ground, card: surface, text, border, notification: error };
    return { ...DarkTheme, dark: isDark, colors };
  }, [theme]);

  return (
    <NavigationContainer
      ref={navigator}
      theme={navigationTheme}
      documentTitle={NO_DOCUMENT_TITLE}
      onReady={trackScreen}
      onStateChange={trackScreen}
    >
      <StatusBar style={theme.isDark || screen === 'Console' ? 'light' : 'dark'} />
      <MainStack />
      {screen !== undefined && <LessonEscort navigator={navigator} />}
      {screen !== 'Console' && <FloatingLayer aboveTabs={screen === 'Tabs'} />}
    </NavigationContainer>
  );
}
