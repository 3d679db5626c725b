import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/CrashBoundary';
import OverlayHost from './src/components/overlay/OverlayHost';
import { useLaunch } from './src/hooks/useLaunch';
import { usePreferredLanguage, usePreferredTheme } from './src/hooks/usePreferences';
import { StoresContext } from './src/hooks/useStores';
import Shell from './src/navigation/Shell';
import type { Services } from './src/services/services';
import { storesFor } from './src/store/stores';
import { ThemeContext } from './src/theme/useTheme';

export default function App({ services }: { services: Services }) {
  // The stores live above the crash boundary, so a running lesson survives a screen that fails.
  const stores = storesFor(services);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SafeAreaProvider>
          <StoresContext value={stores}>
            <LaunchedApp />
          </StoresContext>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function LaunchedApp() {
  const isReady = useLaunch();
  const theme = usePreferredTheme();
  usePreferredLanguage();
  return (
    <ThemeContext value={theme}>
      <CrashBoundary>
        <OverlayHost>{isReady && <Shell />}</OverlayHost>
      </CrashBoundary>
    </ThemeContext>
  );
}
