import { createStore } from 'zustand/vanilla';
import type { Simulator } from '../domain/simulator';
import { LessonRunner, type LessonDeps } from '../services/session/lessonRunner';
import type { LessonCommand, LessonNotice, LessonRequest, LiveLesson } from '../services/session/liveLesson';
import type { LinkFailure } from '../services/simulator/linkFailure';

export interface SessionStoreState {
  lesson: LiveLesson | null;
  /** Why the latest lesson did not start. It outlasts the console, until the next `open`. */
  refusal: { request: LessonRequest; failure: LinkFailure } | null;
  /** Does nothing while a lesson exists. */
  open: (request: LessonRequest) => void;
  dispatch: (command: LessonCommand) => void;
  /** At launch: picks up or ends the session that the app was killed in. Rejects if it cannot be read. */
  recover: (simulators: readonly Simulator[]) => Promise<void>;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore(deps: LessonDeps) {
  return createStore<SessionStoreState>()((set, get) => {
    let request: LessonRequest | undefined;

    function notify(notice: LessonNotice) {
      if (notice.type === 'refused' && request) {
        set({ lesson: null, refusal: { request, failure: notice.failure } });
      }
      deps.notify(notice);
    }

    const runner = new LessonRunner({ ...deps, notify }, (lesson) => {
      if (lesson !== get().lesson) set(lesson ? { lesson, refusal: null } : { lesson });
    });

    return {
      lesson: null,
      refusal: null,
      open(next) {
        if (get().lesson) return;
        request = next;
        runner.open(next);
      },
      dispatch: (command) => runner.handle(command),
      recover: (simulators) => runner.recover(simulators),
    };
  });
}
