import { findCar } from '../../domain/simulator';
import { isoTime } from '../clock';
import type { LinkFailure } from '../simulator/linkFailure';
import { isBusy, type SimulatorMessage } from '../simulator/wire';
import { sendStart, sendWantedState } from './orders';
import { hangUp, notify, send, updateSession, type LessonInput, type Step } from './state';
import { FIRST_TICK_MS } from './timings';

/** Drops a lesson before its `start.ack`, so that no session is created. */
export function abandon(step: Step, failure?: LinkFailure) {
  if (step.phase === 'starting' && failure !== 'busy') send(step, { type: 'end' });
  hangUp(step, 'over');
  if (failure) notify(step, { type: 'refused', failure });
}

function pickCar(step: Step, carCode: string) {
  const { simulator, session } = step.lesson;
  if (step.phase !== 'ready' || !findCar(simulator.cars, carCode)) return;
  updateSession(step, { planSnapshot: { ...session.planSnapshot, carCode } });
}

function start(step: Step) {
  const { simulator, session } = step.lesson;
  const car = findCar(simulator.cars, session.planSnapshot.carCode);
  if (step.phase !== 'ready' || !car) return;
  updateSession(step, { carLabel: car.label });
  sendStart(step, 'starting');
}

function hearAnswer(step: Step, message: SimulatorMessage) {
  if (step.phase !== 'starting') return;
  if (message.type === 'error') return abandon(step, isBusy(message) ? 'busy' : 'startFailed');
  if (message.type !== 'start.ack') return;
  step.phase = 'up';
  step.quietSince = step.now;
  step.answerBy = step.now + FIRST_TICK_MS;
  updateSession(step, { startedAt: isoTime(step.now) });
  // `start` carries no lights.
  if (step.lesson.session.continuedFrom) sendWantedState(step);
}

export function beforeStart(step: Step, input: LessonInput) {
  switch (input.type) {
    case 'greeted':
      step.phase = 'ready';
      return;
    case 'pickCar':
      return pickCar(step, input.carCode);
    case 'start':
      return start(step);
    case 'message':
      return hearAnswer(step, input.message);
    case 'down':
      return abandon(step, input.failure);
    case 'background':
      return abandon(step, 'dropped');
    case 'leave':
    case 'end':
      return abandon(step);
    default:
  }
}
