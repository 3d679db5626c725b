import { LIMITS } from '../../domain/limits';
import { sentEvent } from '../../domain/log';
import { createMark } from '../../domain/marks';
import { isSameScenario, type Scenario } from '../../domain/scenario';
import type { LessonEvent } from '../../domain/schedule';
import type { Light, Verdict } from '../../domain/vocabulary';
import { fire } from './firing';
import { record } from './journal';
import type { LessonCommand } from './liveLesson';
import { pause, resume } from './pausing';
import { afterFiring, without } from './standing';
import { notify, send, updateSession, type Step } from './state';

const canFire = (step: Step, event: LessonEvent) => !step.lesson.paused || event.type !== 'disturbance';

function improvise(step: Step, event: LessonEvent | undefined) {
  if (event && canFire(step, event)) fire(step, event, { source: 'manual' });
}

function toggleLight(step: Step, light: Light) {
  improvise(step, { type: step.lesson.lights.includes(light) ? 'failure_off' : 'failure_on', light });
}

function again(step: Step) {
  const last = step.lesson.log.findLast((entry) => entry.type === 'disturbance');
  improvise(step, last && sentEvent(last));
}

function setScenario(step: Step, change: Partial<Scenario>) {
  const before = step.lesson.scenario;
  const scenario = { ...before, ...change };
  if (isSameScenario(scenario, before)) return;
  step.lesson.scenario = scenario;
  send(step, { type: 'scenario.set', ...scenario });
  record(step, { type: 'scenario', payload: scenario, source: 'manual' });
}

function fireNow(step: Step, eventKey: string) {
  const { lesson } = step;
  const missed = lesson.missed.find(({ key }) => key === eventKey);
  const scheduled = missed ?? lesson.upcoming.find(({ key }) => key === eventKey);
  if (!scheduled || !canFire(step, scheduled.event)) return;
  if (missed) lesson.missed = without(lesson.missed, eventKey);
  else lesson.upcoming = afterFiring(lesson, scheduled, lesson.session.elapsedSec);
  fire(step, scheduled.event, { source: 'manual', eventKey });
}

function skip(step: Step, eventKey: string) {
  const { lesson } = step;
  const scheduled = lesson.upcoming.find(({ key }) => key === eventKey);
  if (!scheduled) return;
  const { event } = scheduled;
  lesson.upcoming = without(lesson.upcoming, eventKey);
  record(step, { type: 'skipped', payload: { event, eventKey }, source: 'manual' });
  const clear = event.type === 'failure_on' && lesson.upcoming.find(({ row }) => row === scheduled.row);
  if (clear) skip(step, clear.key);
}

/** The controls that need the simulator, and so are dead while reconnecting. */
export function steer(step: Step, command: LessonCommand) {
  if (step.phase !== 'up') return;
  switch (command.type) {
    case 'pause':
      return pause(step);
    case 'resume':
      return resume(step);
    case 'setScenario':
      return setScenario(step, command.change);
    case 'toggleLight':
      return toggleLight(step, command.light);
    case 'fire':
      return improvise(step, { ...command, type: 'disturbance' });
    case 'again':
      return again(step);
    case 'fireNow':
      return fireNow(step, command.eventKey);
    case 'skip':
      return skip(step, command.eventKey);
    default:
  }
}

export function addMark(step: Step, verdict: Verdict) {
  const { marks = [], elapsedSec } = step.lesson.session;
  if (marks.length >= LIMITS.marksPerSession) return notify(step, { type: 'marksFull' });
  const mark = createMark(verdict, elapsedSec, step.lesson.log);
  updateSession(step, { marks: [...marks, mark] });
  notify(step, { type: 'marked', mark });
}

export function removeMark(step: Step, markId: string) {
  updateSession(step, { marks: step.lesson.session.marks?.filter(({ id }) => id !== markId) });
}
