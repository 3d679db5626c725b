import type { Candidate } from '../../domain/candidate';
import type { LogEntry } from '../../domain/log';
import type { LessonPlan } from '../../domain/plan';
import type { SavedLesson } from '../../domain/savedLesson';
import type { Session } from '../../domain/session';
import type { Settings } from '../../domain/settings';
import type { Simulator } from '../../domain/simulator';

export interface Loaded<T> {
  records: T[];
  /** How many pages and records could not be read. They stay in storage, untouched. */
  unreadable: number;
}

export interface Collection<T> {
  load: () => Promise<Loaded<T>>;
  save: (record: T) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

/** The device's records. Whatever fails rejects with a `StorageError`. */
export interface Repository {
  candidates: Omit<Collection<Candidate>, 'remove'>;
  plans: Collection<LessonPlan>;
  simulators: Collection<Simulator>;
  /** Removing a session removes its log. */
  sessions: Collection<Session>;
  loadLog: (sessionId: string) => Promise<Loaded<LogEntry>>;
  /** Removes the candidate and their plans. Their sessions lose the name, or are erased too. */
  removeCandidate: (id: string, options: { eraseSessions: boolean }) => Promise<void>;

  loadLive: () => Promise<SavedLesson | null>;
  saveLive: (lesson: SavedLesson) => Promise<void>;
  /** Moves an ended session and its log into the history. */
  finishLive: (session: Session, log: readonly LogEntry[]) => Promise<void>;

  /** On a fresh install, stores and returns the defaults, so that the controller id stays the same. */
  loadSettings: () => Promise<Settings>;
  updateSettings: (change: Partial<Settings>) => Promise<Settings>;
}
