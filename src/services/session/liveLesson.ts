import type { Candidate } from '../../domain/candidate';
import type { LogEntry } from '../../domain/log';
import type { Mark } from '../../domain/marks';
import type { LessonPlan } from '../../domain/plan';
import type { Scenario } from '../../domain/scenario';
import type { ScheduledEvent } from '../../domain/schedule';
import type { Session } from '../../domain/session';
import type { Simulator } from '../../domain/simulator';
import type { DisturbanceKind, Light, Verdict } from '../../domain/vocabulary';
import type { LinkFailure } from '../simulator/linkFailure';
import type { StorageFault } from '../storage/storageError';

export interface LessonRequest {
  plan: LessonPlan;
  /** Absent when a deleted candidate's session is run again. */
  candidate?: Pick<Candidate, 'id' | 'name'>;
  simulator: Simulator;
  /** A session that lost its link, to be continued where it stood. */
  continues?: { session: Session; log: readonly LogEntry[] };
}

/** What the console shows. A field keeps its identity until it changes, so a tick redraws little. */
export interface LiveLesson {
  /** Holds the state, the confirmed time, the plan and the marks. */
  session: Session;
  /** With the cars of its latest `hello.ack`. */
  simulator: Simulator;
  /** Start was tapped and the simulator has yet to answer. */
  starting: boolean;
  /** The wanted state, which outlasts a lost link. */
  paused: boolean;
  scenario: Scenario;
  lights: readonly Light[];
  log: readonly LogEntry[];
  /** The events still to come, in firing order. */
  upcoming: readonly ScheduledEvent[];
  /** The missed events that Fire now can still send. */
  missed: readonly ScheduledEvent[];
  /** The confirmed time, carried on by the local clock while the link is down. For display only. */
  shownSec: number;
  /** While reconnecting: the seconds until the session is given up. */
  giveUpInSec: number | null;
}

/** What the instructor, or the phone, asks of the lesson. One that does not fit the state does nothing. */
export type LessonCommand =
  | { type: 'pickCar'; carCode: string }
  | { type: 'start' }
  /** The console was closed: drops a lesson that has not started, and leaves a started one running. */
  | { type: 'leave' }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'end' }
  | { type: 'setScenario'; change: Partial<Scenario> }
  | { type: 'toggleLight'; light: Light }
  | { type: 'fire'; kind: DisturbanceKind; intensity: number }
  | { type: 'again' }
  | { type: 'skip'; eventKey: string }
  | { type: 'fireNow'; eventKey: string }
  | { type: 'mark'; verdict: Verdict }
  | { type: 'unmark'; markId: string }
  | { type: 'background' }
  | { type: 'foreground' };

/** What the lesson wants the instructor to be told. */
export type LessonNotice =
  | { type: 'refused'; failure: LinkFailure }
  | { type: 'linkLost' }
  | { type: 'linkRestored' }
  | { type: 'cue'; before: 'event' | 'end' }
  | { type: 'marked'; mark: Mark }
  | { type: 'marksFull' }
  | { type: 'simulatorError'; text: string }
  | { type: 'saveFailed'; fault: StorageFault }
  /** `stopByHand`: no `end` could be sent, so the simulator may still be driving. */
  | { type: 'ended'; session: Session; log: readonly LogEntry[]; stopByHand: boolean };
