import { useEffect, useEffectEvent } from 'react';
import type { LessonNotice } from '../services/session/liveLesson';
import { useStores } from './useStores';

export function useLessonNotices(onNotice: (notice: LessonNotice) => void) {
  const { notices } = useStores();
  const handle = useEffectEvent(onNotice);
  useEffect(() => {
    const listener = (notice: LessonNotice) => handle(notice);
    notices.on('notice', listener);
    return () => void notices.off('notice', listener);
  }, [notices]);
}
