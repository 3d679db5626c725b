import type { Candidate } from '../../domain/candidate';
import type { LogEntry } from '../../domain/log';
import type { LessonPlan } from '../../domain/plan';
import type { SavedLesson } from '../../domain/savedLesson';
import type { Session } from '../../domain/session';
import type { Settings } from '../../domain/settings';
import type { Simulator } from '../../domain/simulator';
import type { OnProgress } from './pacing';

export interface Loaded<T> {
  records: T[];
  /** How many pages and records could not be read. They stay in storage, untouched. */
  unreadable: number;
}

export interface Collection<T> {
  /** Gives way to the event loop as it goes, and includes whatever is saved or removed meanwhile. */
  load: (onProgress?: OnProgress) => Promise<Loaded<T>>;
  save: (record: T) => Promise<void>;
  saveAll: (records: readonly T[]) => Promise<void>;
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
  /**
   * Removes the candidate and their plans. Their sessions lose the name, or are erased too. It changes nothing
   * and rejects while they are in the live session, or if something unreadable may hold their records.
   */
  removeCandidate: (id: string, options: { eraseSessions: boolean }) => Promise<void>;
  /** Saves the sessions, and gives each log, named by its session's id, the entries that it lacks. */
  restoreSessions: (
    sessions: readonly Session[],
    logs: ReadonlyMap<string, readonly LogEntry[]>,
  ) => Promise<void>;

  /** The unfinished lesson that was saved last. Any other comes next, once that one is finished. */
  loadLive: () => Promise<SavedLesson | null>;
  saveLive: (lesson: SavedLesson) => Promise<void>;
  /** Moves an ended session and its log into the history. */
  finishLive: (session: Session, log: readonly LogEntry[]) => Promise<void>;
  /** Every unfinished session that can be read. */
  listLive: () => Promise<Session[]>;

  /** On a fresh install, stores and returns the defaults, so that the controller id stays the same. */
  loadSettings: () => Promise<Settings>;
  /** Damaged settings stay where they are, and the change starts from the defaults. */
  updateSettings: (change: Partial<Settings>) => Promise<Settings>;
}
