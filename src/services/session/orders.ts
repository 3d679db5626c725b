import { LIGHTS } from '../../domain/vocabulary';
import type { LessonSetup } from '../simulator/wire';
import type { LiveLesson } from './liveLesson';
import { send, type Step } from './state';
import { START_TIMEOUT_MS } from './timings';

function setupOf({ session, scenario }: LiveLesson): LessonSetup {
  const { id: sessionId, elapsedSec, planSnapshot } = session;
  const { gearbox, carCode, language, durationMin } = planSnapshot;
  return { sessionId, gearbox, carCode, language, durationMin, ...scenario, elapsedSec };
}

export function sendStart(step: Step, phase: 'starting' | 'restarting') {
  send(step, { type: 'start', ...setupOf(step.lesson) });
  step.phase = phase;
  step.answerBy = step.now + START_TIMEOUT_MS;
}

export function sendPauseState(step: Step) {
  if (!step.lesson.paused) return send(step, { type: 'resume' });
  send(step, { type: 'pause' });
  step.pauseSentAt = step.now;
  step.ticksInPause = false;
}

/** The wanted state as ordinary commands, which every simulator obeys. They are not logged. */
export function sendWantedState(step: Step) {
  const { scenario, lights } = step.lesson;
  send(step, { type: 'scenario.set', ...scenario });
  for (const light of LIGHTS) send(step, { type: 'failure.set', light, on: lights.includes(light) });
  sendPauseState(step);
}

export function sendSync(step: Step) {
  const { paused, lights } = step.lesson;
  send(step, { type: 'state.sync', ...setupOf(step.lesson), paused, lights });
  sendWantedState(step);
}
