import { aPlan, aSimulator } from '../../../../test/builders';
import { STAND_IN_INFO } from '../../../../test/standins/simulator/standInSimulator';
import { openLesson } from '../opening';
import type { LessonInput } from '../state';
import { transition } from '../transition';
import { ball, brakes } from './rig';

const NOON = Date.UTC(2027, 0, 7, 12);
const DOWN: LessonInput = { type: 'down', failure: 'dropped', couldBeDenial: false };
const tick = (elapsedSec: number): LessonInput => ({
  type: 'message',
  message: { type: 'tick', elapsedSec },
});

function running() {
  const plan = aPlan({ disturbances: [ball(1), ball(20)], failures: [brakes(20, 30)] });
  const inputs: LessonInput[] = [
    { type: 'greeted', info: STAND_IN_INFO },
    { type: 'start' },
    { type: 'message', message: { type: 'start.ack' } },
  ];
  const opened = openLesson({ plan, simulator: aSimulator() }, NOON).state;
  return inputs.reduce((state, input) => transition(state, input, NOON).state, opened);
}

test.each<LessonInput>([
  tick(20),
  { type: 'fireNow', eventKey: 'f0.on' },
  { type: 'mark', verdict: 'good' },
  DOWN,
  { type: 'end' },
])('$type leaves the state that it was given as it was', (input) => {
  const state = running();
  const before = JSON.stringify(state);
  expect(transition(state, input, NOON + 1000).state.lesson).not.toEqual(state.lesson);
  expect(JSON.stringify(state)).toBe(before);
});

test('a clock that is set back puts off neither the first attempt nor giving up', () => {
  const { state, effects } = transition(running(), DOWN, NOON - 3_600_000);
  expect(effects).toContainEqual({ type: 'dial' });
  expect(state.lesson.giveUpInSec).toBe(60);
});
