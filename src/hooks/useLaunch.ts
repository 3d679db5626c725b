import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { launch } from '../store/launch';
import { useAttempt } from './useAttempt';
import { useCandidates, useSettings, useStores } from './useStores';

void SplashScreen.preventAutoHideAsync();

/** Starts loading the records, and says when the first screen has what it needs. */
export function useLaunch() {
  const stores = useStores();
  const attempt = useAttempt();
  const hasSettings = useSettings((state) => state.loaded);
  const hasCandidates = useCandidates((state) => state.loaded);
  const isReady = hasSettings && hasCandidates;

  useEffect(() => {
    attempt(launch(stores));
    attempt(stores.services.files.clearShared());
  }, [attempt, stores]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
