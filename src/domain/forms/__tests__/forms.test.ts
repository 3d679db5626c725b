import * as v from 'valibot';
import { aDisturbance, aPlan, aSession } from '../../../../test/builders';
import { largestPlan } from '../../../../test/school';
import { fromMessage } from '../../problem';
import { candidateForm } from '../candidateForm';
import { markForm } from '../markForm';
import { disturbanceValues, planForm, planValues, usableTimelines } from '../planForm';
import { simulatorForm } from '../simulatorForm';

const problems = (schema: v.GenericSchema, typed: unknown) =>
  v
    .safeParse(schema, typed)
    .issues?.map((issue) => `${v.getDotPath(issue)}: ${fromMessage(issue.message).code}`);

test('the largest plan comes out of the editor as it went in', () => {
  const { id, candidateId, updatedAt, ...draft } = largestPlan(1, aPlan().candidateId);
  draft.disturbances.sort((a, b) => a.atSec - b.atSec);
  expect(v.parse(planForm, planValues(draft))).toEqual(draft);
});

test('every fault of a plan is reported at once, each on its own field', () => {
  const row = disturbanceValues(aDisturbance());
  const disturbances = [
    { ...row, atSec: '1:75' },
    { ...row, atSec: '10:00' },
    { ...row, repeat: '11', intervalSec: '9' },
    { ...row, repeat: '2' },
    { ...row, repeat: ' 2 ', intervalSec: '270' },
    { ...row, repeat: '' },
  ];
  const typed = { ...planValues(aPlan()), title: ' ', disturbances };
  expect(problems(planForm, typed)?.sort()).toEqual([
    'disturbances.0.atSec: offset',
    'disturbances.1.atSec: afterEnd',
    'disturbances.2.intervalSec: range',
    'disturbances.2.repeat: range',
    'disturbances.3.intervalSec: intervalRequired',
    'disturbances.4.repeat: repeatAfterEnd',
    'title: required',
  ]);
  expect(usableTimelines(typed).disturbances).toHaveLength(4);
});

test.each(['', '4', '121', '7.5', '1e1', '-10'])('"%s" is no duration', (durationMin) => {
  expect(problems(planForm, { ...planValues(aPlan()), durationMin })).toEqual(['durationMin: range']);
});

test('a name is the same however its spaces and accents were typed', () => {
  expect(v.parse(candidateForm, { name: '\tLea\u00a0 Mu\u0308ller ', notes: '' }).name).toBe('Lea Müller');
});

test('a port pasted with the host wins over the field', () => {
  const typed = { name: 'Room 1', host: 'ws://LocalHost:7071/', port: '7070' };
  expect(v.parse(simulatorForm, typed)).toEqual({ name: 'Room 1', host: 'localhost', port: 7071 });
});

test('a mark must lie within its session', () => {
  const form = markForm(aSession({ elapsedSec: 90 }));
  expect(v.parse(form, { verdict: 'good', atSec: '130' }).atSec).toBe(90);
  expect(problems(form, { verdict: 'good', atSec: '131' })).toEqual(['atSec: outsideSession']);
});
