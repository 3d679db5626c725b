import { newId } from '../../domain/ids';
import type { LogEntry } from '../../domain/log';
import type { SavedLesson } from '../../domain/savedLesson';
import type { Session } from '../../domain/session';
import type { Simulator } from '../../domain/simulator';
import { isoTime } from '../clock';
import { endLesson } from './ending';
import { missDisturbancesUpTo } from './firing';
import { recordLink } from './journal';
import type { LessonRequest } from './liveLesson';
import { pause } from './pausing';
import { continuationOf, standingOf } from './standing';
import { type LessonState, type Phase } from './state';
import { GIVE_UP_MS, UNSAVED_SEC } from './timings';
import { applyRule, type Outcome } from './transition';

function stateOf(session: Session, log: LogEntry[], simulator: Simulator, phase: Phase, now: number) {
  const shown = { starting: false, shownSec: session.elapsedSec, giveUpInSec: null };
  return {
    lesson: { session, log, simulator, ...standingOf(session, log), ...shown },
    phase,
    now,
    inBackground: false,
    answerBy: -Infinity,
    quietSince: now,
    pauseSentAt: now,
    ticksInPause: false,
    redialAt: now,
    giveUpAt: now + GIVE_UP_MS,
    wasGreeted: false,
    cursorSec: session.continuedFrom?.atSec ?? -1,
    offsetSec: session.continuedFrom ? 0 : null,
    lastTickSec: null,
    isRelaunched: false,
    savedAt: -Infinity,
    savedCursorSec: -1,
  } satisfies LessonState;
}

export function openLesson({ plan, candidate, simulator, continues }: LessonRequest, now: number): Outcome {
  const continuedFrom = continues && continuationOf(continues.session, continues.log);
  const session: Session = {
    id: newId(),
    planId: plan.id,
    ...(candidate && { candidateId: candidate.id }),
    candidateName: candidate?.name ?? '',
    planSnapshot: plan,
    simulatorId: simulator.id,
    simulatorName: simulator.name,
    startedAt: isoTime(now),
    elapsedSec: continuedFrom?.atSec ?? 0,
    state: 'connecting',
    endReason: null,
    ...(continuedFrom && { continuedFrom }),
  };
  return { state: stateOf(session, [], simulator, 'greeting', now), effects: [{ type: 'dial' }] };
}

export const isResumable = ({ session, savedAt }: SavedLesson, now: number) =>
  session.state !== 'ended' && Math.abs(now - Date.parse(savedAt)) <= GIVE_UP_MS;

/** Picks up, paused, the session that was running when the app was killed. */
export function reopenLesson(saved: SavedLesson, simulator: Simulator, now: number): Outcome {
  const { session, log, cursorSec } = saved;
  const state = stateOf(session, log, simulator, 'waiting', now);
  const savedAt = Date.parse(saved.savedAt);
  return applyRule({ ...state, cursorSec, savedAt, isRelaunched: true }, now, (step) => {
    recordLink(step, 'lost');
    pause(step, 'relaunch');
    missDisturbancesUpTo(step, cursorSec + UNSAVED_SEC);
  });
}

/** Ends a session that cannot be picked up, as of the last time that its link was known to be up. */
export function closeLesson({ session, log, savedAt }: SavedLesson) {
  if (session.state === 'ended') return { session, log };
  const then = Date.parse(savedAt);
  // Nothing is dialled, and the simulator's record may be gone.
  const nowhere = { id: session.simulatorId, name: '', host: '', port: 0, cars: [] };
  const state = stateOf(session, log, nowhere, 'waiting', then);
  return applyRule(state, then, (step) => endLesson(step, 'connection_lost')).state.lesson;
}
