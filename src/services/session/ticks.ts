import { durationSec } from '../../domain/plan';
import { endLesson } from './ending';
import { fireDue, missDisturbancesUpTo } from './firing';
import { finishResync } from './recovery';
import { notify, updateSession, type Step } from './state';
import { CLOCK_JUMP_SEC, END_CUE_SEC, EVENT_CUE_SEC, SILENCE_MS } from './timings';

function toLessonSec(step: Step, tickSec: number): number {
  const { lastTickSec } = step;
  const hasJumped = lastTickSec === null || Math.abs(tickSec - lastTickSec) > CLOCK_JUMP_SEC;
  if (step.offsetSec !== null && hasJumped) {
    const behindSec = step.lesson.session.elapsedSec - tickSec;
    step.offsetSec = behindSec > CLOCK_JUMP_SEC ? behindSec : 0;
  }
  step.lastTickSec = tickSec;
  return tickSec + (step.offsetSec ?? 0);
}

/** Gives the cues whose moment lies after the cursor, up to and including this second. */
function cue(step: Step, second: number) {
  const { lesson, cursorSec } = step;
  const next = lesson.upcoming.find(
    ({ atSec, event }) => atSec - EVENT_CUE_SEC > cursorSec && event.type !== 'failure_off',
  );
  if (next && next.atSec - EVENT_CUE_SEC <= second) notify(step, { type: 'cue', before: 'event' });
  const endCueSec = durationSec(lesson.session.planSnapshot) - END_CUE_SEC;
  if (cursorSec < endCueSec && endCueSec <= second) notify(step, { type: 'cue', before: 'end' });
}

export function followTick(step: Step, tickSec: number) {
  const { lesson } = step;
  step.answerBy = -Infinity;
  step.ticksInPause ||= lesson.paused && step.now - step.pauseSentAt > SILENCE_MS;

  // The display follows a backward tick. The confirmed time does not, so the log stays within the session.
  lesson.shownSec = toLessonSec(step, tickSec);
  const second = Math.max(lesson.shownSec, lesson.session.elapsedSec);
  if (second >= durationSec(lesson.session.planSnapshot)) return endLesson(step, 'completed');
  if (second > lesson.session.elapsedSec) updateSession(step, { elapsedSec: second });
  finishResync(step);

  // The killed app may have seen the time leap this far, well past its saved cursor.
  if (step.isRelaunched) missDisturbancesUpTo(step, second);
  step.isRelaunched = false;

  if (lesson.paused) return;
  fireDue(step, second);
  cue(step, second);
  step.cursorSec = second;
}
