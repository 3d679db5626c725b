import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand';
import type { LogEntry } from '../domain/log';
import type { SimulatorInfo } from '../domain/simulator';
import type { Services } from '../services/services';
import type { LessonNotice } from '../services/session/liveLesson';
import { faultOf } from '../services/storage/storageError';
import { createCollectionStore } from './collectionStore';
import { rememberHello } from './rememberHello';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createStatusStore } from './statusStore';
import { createToastStore } from './toastStore';

/** Builds one store per concern over the services, and wires the live session to the records. */
function createStores(services: Services) {
  const { repository, clock } = services;
  const settings = createSettingsStore(repository);
  const simulators = createCollectionStore(repository.simulators);
  const history = createCollectionStore(repository.sessions);
  const notices = new EventEmitter<{ notice: [LessonNotice] }>();
  /** The logs of the lessons that ended since launch, so that a debrief opens even while the disk is full. */
  const recentLogs = new Map<string, readonly LogEntry[]>();

  function notify(notice: LessonNotice) {
    if (notice.type === 'ended') {
      recentLogs.set(notice.session.id, notice.log);
      history.getState().mirror((sessions) => sessions.set(notice.session.id, notice.session));
    }
    notices.emit('notice', notice);
  }

  const link = {
    services,
    controllerId: () => settings.getState().settings.controllerId,
    onHello(simulatorId: string, info: SimulatorInfo) {
      rememberHello(simulators.getState(), simulatorId, info, clock).catch((error: unknown) =>
        notify({ type: 'saveFailed', fault: faultOf(error) }),
      );
    },
  };
  const session = createSessionStore({ ...link, notify });

  return {
    services,
    settings,
    candidates: createCollectionStore({
      ...repository.candidates,
      remove: (id) => repository.removeCandidate(id, { eraseSessions: false }),
    }),
    plans: createCollectionStore(repository.plans),
    simulators,
    history,
    recentLogs,
    session,
    notices,
    status: createStatusStore({ ...link, session }),
    toasts: createToastStore(clock),
    /** Kept here, so that the slider holds its value when the console is left. */
    padIntensity: createStore(() => 3),
  };
}

export type Stores = ReturnType<typeof createStores>;

const built = new WeakMap<Services, Stores>();

/** Android may rebuild the whole screen while the app lives on, and a lesson must not get a second runner. */
export function storesFor(services: Services): Stores {
  const stores = built.get(services) ?? createStores(services);
  built.set(services, stores);
  return stores;
}
