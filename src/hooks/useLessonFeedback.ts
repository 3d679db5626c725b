import { useTranslation } from 'react-i18next';
import { markText } from '../i18n/phrases';
import { LIMITS } from '../domain/limits';
import { buzz } from '../services/haptics';
import { VERDICT_EMBLEMS } from '../theme/symbols';
import { useLessonNotices } from './useLessonNotices';
import { useStores } from './useStores';

/** Turns what happens in the live lesson into toasts and haptics. Nothing sounds, which would warn the candidate. */
export function useLessonFeedback() {
  const { t } = useTranslation();
  const { toasts, settings, session } = useStores();

  useLessonNotices((notice) => {
    const { toast, show, dismiss } = toasts.getState();
    switch (notice.type) {
      case 'linkLost':
        buzz('linkLost');
        return show({ text: t('log.link.lost'), tone: 'warning' });
      case 'linkRestored':
        return show({ text: t('log.link.restored'), tone: 'good' });
      case 'cue':
        if (settings.getState().settings.hapticCue) buzz('cue');
        return;
      case 'marked': {
        const { mark } = notice;
        const run = () => session.getState().dispatch({ type: 'unmark', markId: mark.id });
        const { tone } = VERDICT_EMBLEMS[mark.verdict];
        buzz('mark');
        return show({ text: markText(t, mark), tone, action: { label: t('common.undo'), run } });
      }
      case 'marksFull':
        return show({ text: t('marks.full', { max: LIMITS.marksPerSession }), tone: 'warning' });
      case 'simulatorError':
        return show({ text: t('log.error', { text: notice.text }), tone: 'error' });
      case 'saveFailed':
        return show({ text: t(`storage.${notice.fault}`), tone: 'error', stays: true });
      case 'ended':
        // An Undo would outlive the lesson that it acts on.
        if (toast?.action) dismiss();
        return;
      case 'refused':
        return;
    }
  });
}
