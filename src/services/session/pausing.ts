import { record } from './journal';
import { sendPauseState } from './orders';
import { finishResyncIfPaused } from './recovery';
import { isCutOff, type Step } from './state';
import { GIVE_UP_MS } from './timings';

/** Without a reason, it is the instructor's own pause. */
export function pause(step: Step, reason?: 'background' | 'relaunch') {
  if (step.lesson.paused) return;
  step.lesson.paused = true;
  if (!isCutOff(step)) sendPauseState(step);
  record(step, { type: 'pause', payload: reason ? { reason } : {}, source: reason ? 'system' : 'manual' });
  finishResyncIfPaused(step);
}

export function resume(step: Step) {
  if (!step.lesson.paused) return;
  step.lesson.paused = false;
  step.quietSince = step.now;
  sendPauseState(step);
  record(step, { type: 'resume', payload: {}, source: 'manual' });
}

/** The app is the scheduler, and a phone is about to suspend it. */
export function enterBackground(step: Step) {
  step.inBackground = true;
  pause(step, 'background');
}

export function returnToForeground(step: Step) {
  if (!step.inBackground) return;
  step.inBackground = false;
  step.quietSince = step.now;
  step.giveUpAt = step.now + GIVE_UP_MS;
}
