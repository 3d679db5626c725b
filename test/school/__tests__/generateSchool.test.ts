import * as v from 'valibot';
import { largestPlan } from '..';
import { newId } from '../../../src/domain/ids';
import { planSchema } from '../../../src/domain/plan';
import { planProblems } from '../../../src/domain/planRules';
import { buildSchedule } from '../../../src/domain/schedule';
import { smallSchool } from '../storageChecks';

test('a seed decides the whole school', () => {
  expect(smallSchool({ seed: 5 })).toEqual(smallSchool({ seed: 5 }));
  expect(smallSchool({ seed: 6 })).not.toEqual(smallSchool({ seed: 5 }));
});

test('every plan keeps the rules', () => {
  expect(smallSchool({ candidates: 200 }).plans.flatMap(planProblems)).toEqual([]);
});

test.each([1, 2, 3])('the largest plan of seed %i is valid and fires 650 events', (seed) => {
  const plan = v.parse(planSchema, largestPlan(seed, newId()));
  expect(planProblems(plan)).toEqual([]);
  expect(buildSchedule(plan)).toHaveLength(650);
});
