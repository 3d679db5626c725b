import { durationSec } from '../../domain/plan';
import type { EndReason } from '../../domain/vocabulary';
import { isoTime } from '../clock';
import { miss, takeDue } from './firing';
import { record } from './journal';
import { hangUp, isCutOff, notify, send, updateSession, type Step } from './state';

export function endLesson(step: Step, endReason: EndReason) {
  const { lesson } = step;
  const isCompleted = endReason === 'completed';
  const elapsedSec = isCompleted ? durationSec(lesson.session.planSnapshot) : lesson.session.elapsedSec;
  // An `end` that cannot go out now never does: later it could stop somebody else's lesson.
  const isHeard = !isCutOff(step);
  if (isHeard) send(step, { type: 'end' });
  hangUp(step, 'over');

  updateSession(step, { state: 'ended', endReason, elapsedSec, endedAt: isoTime(step.now) });
  lesson.shownSec = elapsedSec;
  for (const scheduled of takeDue(step, elapsedSec)) miss(step, scheduled);
  const source = endReason === 'ended_by_instructor' ? 'manual' : 'system';
  record(step, { type: 'end', payload: { reason: endReason }, source });

  step.effects.push({ type: 'finish' });
  const { session, log } = lesson;
  notify(step, { type: 'ended', session, log, stopByHand: !isHeard && !isCompleted });
}
