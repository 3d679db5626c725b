import type { SavedLesson } from '../../domain/savedLesson';
import type { Session } from '../../domain/session';
import type { LinkEvent } from '../simulator/link';
import type { AppMessage } from '../simulator/wire';
import type { LessonCommand, LessonNotice, LiveLesson } from './liveLesson';

/** Where the link stands. The session's `state` is derived from this and from `paused`. */
export type Phase =
  | 'greeting'
  | 'ready'
  | 'starting'
  | 'up'
  /** Lost, and between two attempts. */
  | 'waiting'
  | 'redialling'
  /** Greeted again and told the state. A tick will show that the simulator still has the lesson. */
  | 'syncing'
  /** It had not, so `start` went out again. */
  | 'restarting'
  /** That `start` was acknowledged, and its first tick is still to come. */
  | 'reloading'
  | 'over';

/** Fields that end in `At`, `By` or `Since` are milliseconds by the clock. Those in `Sec` are lesson time. */
export interface LessonState {
  lesson: LiveLesson;
  phase: Phase;
  /** The time of the latest input. */
  readonly now: number;
  inBackground: boolean;

  /** When the `start.ack` or first tick that is being waited for is too late. A tick clears it. */
  answerBy: number;
  /** The last message or Resume, whichever is later. */
  quietSince: number;
  pauseSentAt: number;
  ticksInPause: boolean;

  redialAt: number;
  giveUpAt: number;
  /** This loss has had its one renewal of `giveUpAt`. */
  wasGreeted: boolean;

  cursorSec: number;
  /** Lesson time less the simulator's. Null until a reconnect or Continue gives cause for one. */
  offsetSec: number | null;
  /** The simulator's own value in the previous tick, while there is one to compare with. */
  lastTickSec: number | null;
  /** No tick has come since the session was picked up at launch. */
  isRelaunched: boolean;

  savedAt: number;
  savedCursorSec: number;
}

export type LessonInput = LessonCommand | LinkEvent | { type: 'time' };

export type Effect =
  | { type: 'dial' | 'hangUp' }
  | { type: 'send'; message: AppMessage }
  | { type: 'save'; saved: SavedLesson }
  | { type: 'finish' }
  | { type: 'notify'; notice: LessonNotice };

/**
 * A transition's working copy. Rules assign to its fields and to those of its `lesson`, and replace whatever
 * lies deeper, so the state that it was copied from never changes.
 */
export interface Step extends LessonState {
  readonly effects: Effect[];
}

const phaseIn =
  (...phases: Phase[]) =>
  (state: LessonState) =>
    phases.includes(state.phase);

export const isBeforeStart = phaseIn('greeting', 'ready', 'starting');
export const isCutOff = phaseIn('waiting', 'redialling');
export const isResyncing = phaseIn('syncing', 'restarting', 'reloading');

export function send(step: Step, message: AppMessage) {
  step.effects.push({ type: 'send', message });
}

export function notify(step: Step, notice: LessonNotice) {
  step.effects.push({ type: 'notify', notice });
}

export function hangUp(step: Step, next: 'waiting' | 'over') {
  step.effects.push({ type: 'hangUp' });
  step.phase = next;
}

export function updateSession({ lesson }: Step, change: Partial<Session>) {
  lesson.session = { ...lesson.session, ...change };
}
