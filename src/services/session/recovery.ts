import { durationSec } from '../../domain/plan';
import { endLesson } from './ending';
import { recordLink } from './journal';
import { sendSync, sendWantedState } from './orders';
import { hangUp, isCutOff, isResyncing, notify, type Step } from './state';
import { FINAL_STRETCH_SEC, FIRST_TICK_MS, GIVE_UP_MS, RETRY_MS, SILENCE_MS } from './timings';

/** The live link is gone, or an attempt to get it back has failed. */
export function dropLink(step: Step) {
  const wasUp = step.phase === 'up';
  hangUp(step, 'waiting');
  if (!wasUp) return;

  const { session, paused } = step.lesson;
  const leftSec = durationSec(session.planSnapshot) - session.elapsedSec;
  if (leftSec <= FINAL_STRETCH_SEC) return endLesson(step, 'completed');
  const isSilentPause = paused && !step.ticksInPause;
  step.giveUpAt = (isSilentPause ? step.now : step.quietSince) + GIVE_UP_MS;
  step.wasGreeted = false;
  recordLink(step, 'lost');
  notify(step, { type: 'linkLost' });
}

/** In the background nothing is given up: on return, a phone may run its timers before it tells the app. */
export function redialOrGiveUp(step: Step) {
  if (!isCutOff(step)) return;
  if (!step.inBackground && step.now >= step.giveUpAt) return endLesson(step, 'connection_lost');
  if (step.phase === 'redialling' || step.now < step.redialAt) return;
  step.effects.push({ type: 'dial' });
  step.phase = 'redialling';
  // Kept across losses, so that a simulator that greets and hangs up is not dialled in a tight loop.
  step.redialAt = step.now + RETRY_MS;
}

export function finishResync(step: Step) {
  if (!isResyncing(step)) return;
  step.phase = 'up';
  step.quietSince = step.now;
  recordLink(step, 'restored');
  notify(step, { type: 'linkRestored' });
}

/** A paused simulator may never tick, so a paused session does not wait for one. */
export function finishResyncIfPaused(step: Step) {
  if (step.lesson.paused && step.phase !== 'restarting') finishResync(step);
}

function awaitTick(step: Step, phase: 'syncing' | 'reloading', withinMs: number) {
  step.phase = phase;
  step.answerBy = step.now + withinMs;
  step.offsetSec ??= 0;
  step.lastTickSec = null;
  finishResyncIfPaused(step);
}

export function resync(step: Step) {
  if (step.phase !== 'redialling') return;
  if (!step.wasGreeted) step.giveUpAt = step.now + GIVE_UP_MS;
  step.wasGreeted = true;
  sendSync(step);
  awaitTick(step, 'syncing', SILENCE_MS);
}

export function resyncAfterRestart(step: Step) {
  if (step.phase !== 'restarting') return;
  sendWantedState(step);
  awaitTick(step, 'reloading', FIRST_TICK_MS);
}
