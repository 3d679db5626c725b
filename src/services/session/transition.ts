import { durationSec } from '../../domain/plan';
import type { SessionState } from '../../domain/vocabulary';
import { isoTime } from '../clock';
import { isBusy, type SimulatorMessage } from '../simulator/wire';
import { addMark, removeMark, steer } from './controls';
import { enforceDeadline, followClockBack } from './deadlines';
import { endLesson } from './ending';
import { recordError } from './journal';
import type { LiveLesson } from './liveLesson';
import { enterBackground, returnToForeground } from './pausing';
import { dropLink, redialOrGiveUp, resync, resyncAfterRestart } from './recovery';
import { beforeStart } from './starting';
import { isBeforeStart, isCutOff, isResyncing, updateSession } from './state';
import type { Effect, LessonInput, LessonState, Step } from './state';
import { followTick } from './ticks';
import { SAVE_EVERY_SEC } from './timings';

export interface Outcome {
  state: LessonState;
  effects: readonly Effect[];
}

function hear(step: Step, message: SimulatorMessage) {
  if (isCutOff(step)) return;
  if (step.phase === 'up') step.quietSince = step.now;
  if (message.type === 'start.ack') resyncAfterRestart(step);
  else if (isBusy(message) && isResyncing(step)) dropLink(step);
  else if (message.type === 'error') recordError(step, message);
  else if (message.type === 'tick' && step.phase !== 'restarting') followTick(step, message.elapsedSec);
}

function afterStart(step: Step, input: LessonInput) {
  switch (input.type) {
    case 'time':
      return;
    case 'message':
      return hear(step, input.message);
    case 'greeted':
      return resync(step);
    case 'down':
      return dropLink(step);
    case 'end':
      return endLesson(step, 'ended_by_instructor');
    case 'mark':
      return addMark(step, input.verdict);
    case 'unmark':
      return removeMark(step, input.markId);
    case 'background':
      return enterBackground(step);
    case 'foreground':
      return returnToForeground(step);
    default:
      return steer(step, input);
  }
}

function sessionState(step: Step): SessionState {
  if (step.phase === 'over') return step.lesson.session.state;
  if (isBeforeStart(step)) return step.phase === 'greeting' ? 'connecting' : 'ready';
  if (step.phase === 'up') return step.lesson.paused ? 'paused' : 'running';
  return 'reconnecting';
}

/** Brings what the console shows into line with the phase and the clock. */
function present(step: Step) {
  const { lesson, now } = step;
  const state = sessionState(step);
  if (state !== lesson.session.state) updateSession(step, { state });
  lesson.starting = step.phase === 'starting';
  lesson.giveUpInSec = state === 'reconnecting' ? Math.max(0, Math.ceil((step.giveUpAt - now) / 1000)) : null;
  if (state !== 'reconnecting' || lesson.paused) return;
  const { elapsedSec, planSnapshot } = lesson.session;
  const unheardSec = Math.max(0, Math.floor((now - step.quietSince) / 1000));
  lesson.shownSec = Math.min(elapsedSec + unheardSec, durationSec(planSnapshot));
}

function saveIfDue(step: Step, before: LiveLesson) {
  if (step.phase === 'over') return;
  const { now, cursorSec } = step;
  const { session, log } = step.lesson;
  const hasNews = log.length > before.log.length || session.marks !== before.session.marks;
  const unsavedSec = Math.max((now - step.savedAt) / 1000, cursorSec - step.savedCursorSec);
  const isUp = step.phase === 'up';
  if (!hasNews && !(isUp && unsavedSec >= SAVE_EVERY_SEC)) return;
  if (isUp) step.savedAt = now;
  step.savedCursorSec = cursorSec;
  const saved = { session, log: log.slice(), cursorSec, savedAt: isoTime(step.savedAt) };
  step.effects.push({ type: 'save', saved });
}

function isSame(a: LiveLesson, b: LiveLesson) {
  return (Object.keys(a) as (keyof LiveLesson)[]).every((field) => a[field] === b[field]);
}

export function applyRule(before: LessonState, now: number, rule: (step: Step) => void): Outcome {
  const step: Step = { ...before, lesson: { ...before.lesson }, now, effects: [] };
  rule(step);
  redialOrGiveUp(step);
  present(step);
  saveIfDue(step, before.lesson);
  if (isSame(step.lesson, before.lesson)) step.lesson = before.lesson;
  return { state: step, effects: step.effects };
}

/** The live session's every rule. It touches no socket, timer or storage: it returns what is to be done. */
export function transition(state: LessonState, input: LessonInput, now: number): Outcome {
  return applyRule(state, now, (step) => {
    followClockBack(step, now - state.now);
    enforceDeadline(step, now - state.now);
    if (input.type === 'greeted') step.lesson.simulator = { ...step.lesson.simulator, ...input.info };
    if (isBeforeStart(step)) beforeStart(step, input);
    else if (step.phase !== 'over') afterStart(step, input);
  });
}
