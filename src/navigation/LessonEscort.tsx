import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAppState } from '../hooks/useAppState';
import { useLessonFeedback } from '../hooks/useLessonFeedback';
import { useLessonNotices } from '../hooks/useLessonNotices';
import { useSession, useToasts } from '../hooks/useStores';
import type { StackRoutes } from './routes';

/** Accompanies the live lesson on whichever screen: leads into the console, and out of it at the end. */
export default function LessonEscort({ navigator }: { navigator: NavigationContainerRef<StackRoutes> }) {
  const { t } = useTranslation();
  const isLive = useSession((state) => state.lesson !== null);
  const dispatch = useSession((state) => state.dispatch);
  const showToast = useToasts((state) => state.show);
  useLessonFeedback();

  useEffect(() => {
    if (isLive) navigator.navigate('Console');
  }, [isLive, navigator]);

  useAppState((state) => {
    // A hidden browser tab keeps running, and iOS is `inactive` for a mere glance at the notifications.
    if (Platform.OS === 'web') return;
    if (state === 'background') dispatch({ type: 'background' });
    if (state === 'active') dispatch({ type: 'foreground' });
  });

  useLessonNotices((notice) => {
    const isOnConsole = navigator.getCurrentRoute()?.name === 'Console';
    if (notice.type === 'refused' && notice.failure === 'busy') {
      if (isOnConsole) navigator.goBack();
      showToast({ text: t('console.inUse'), tone: 'warning', stays: true });
    }
    if (notice.type === 'ended') {
      const params = { sessionId: notice.session.id };
      const text = t(notice.stopByHand ? 'console.stopByHand' : 'console.ended');
      const run = () => navigator.dispatch(StackActions.push('Session', params));
      if (isOnConsole) navigator.dispatch(StackActions.replace('Session', params));
      // Whoever is at work on another screen is offered the debrief, not pulled into it.
      if (!isOnConsole)
        showToast({ text, tone: 'warning', stays: true, action: { label: t('common.open'), run } });
      else if (notice.stopByHand) showToast({ text, tone: 'warning', stays: true });
    }
  });

  return isLive ? <StayAwake /> : null;
}

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
