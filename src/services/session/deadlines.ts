import { sendStart } from './orders';
import { dropLink } from './recovery';
import { abandon } from './starting';
import { isCutOff, isResyncing, type LessonState, type Step } from './state';
import { PULSE_MS, SILENCE_MS } from './timings';

/** When the simulator, by saying nothing more, will have failed the present phase. */
function deadline(state: LessonState): number {
  if (state.phase === 'starting' || isResyncing(state)) return state.answerBy;
  if (state.phase !== 'up') return Infinity;
  const silentAt = state.quietSince + SILENCE_MS;
  if (!state.lesson.paused) return Math.max(silentAt, state.answerBy);
  return state.ticksInPause && !state.inBackground ? silentAt : Infinity;
}

/**
 * Runs before every input, so that a deadline holds whether or not its timer got to run. A tick or a pulse
 * is due every second, so a long gap means a suspension, and what piled up in it must not be taken for news.
 */
export function enforceDeadline(step: Step, sinceLastInputMs: number) {
  const wasSuspended = sinceLastInputMs > SILENCE_MS;
  const isLate = step.now >= deadline(step);
  if (step.phase === 'starting') {
    if (wasSuspended || isLate) abandon(step, wasSuspended ? 'dropped' : 'startFailed');
  } else if (step.phase === 'up') {
    if (isLate || (wasSuspended && !step.lesson.paused)) dropLink(step);
  } else if (step.phase === 'syncing' && isLate && !wasSuspended) {
    sendStart(step, 'restarting');
  } else if (step.phase === 'redialling' || isResyncing(step)) {
    if (wasSuspended || isLate) dropLink(step);
  }
}

const MOMENTS = ['answerBy', 'quietSince', 'pauseSentAt', 'redialAt', 'giveUpAt', 'savedAt'] as const;

/** A device's clock that is set back would otherwise put off every deadline and retry by as much. */
export function followClockBack(step: Step, sinceLastInputMs: number) {
  if (sinceLastInputMs < 0) for (const moment of MOMENTS) step[moment] += sinceLastInputMs;
}

/** When the session next needs a `time` input, if nothing else comes first. */
export function nextWake(state: LessonState): number | undefined {
  const { phase, now, quietSince } = state;
  if (phase === 'greeting' || phase === 'ready' || phase === 'over') return undefined;
  const isTicking = phase === 'up' && !state.lesson.paused && state.answerBy === -Infinity;
  if (isTicking) return deadline(state);
  // In step with the last tick, so that the local clock turns its seconds where the simulator's did.
  const pulseAt = now + PULSE_MS - ((now - quietSince) % PULSE_MS);
  const others = isCutOff(state) ? [state.redialAt, state.giveUpAt] : [deadline(state)];
  return Math.min(pulseAt, ...others.filter((time) => time > now));
}
