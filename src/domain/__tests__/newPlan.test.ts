import { aDisturbance, aFailure, aPlan } from '../../../test/builders';
import { blankPlan, copyOfPlan, withSetupOf } from '../newPlan';
import { buildSchedule } from '../schedule';
import { starterPlan, STARTERS } from '../starters';
import { LIGHTS } from '../vocabulary';
import { CLEAR_DAY, withoutIds } from './entries';
import { expectValid } from './expectValid';

const LATEST_SETUP = { gearbox: 'automatic', language: 'de', carCode: 'estate' } as const;

const candidatePlans = [
  aPlan({ updatedAt: '2026-03-01T09:00:00.000Z' }),
  aPlan({ updatedAt: '2026-03-09T09:00:00.000Z', weather: 'snow', durationMin: 45, ...LATEST_SETUP }),
  aPlan({ updatedAt: '2026-03-05T09:00:00.000Z' }),
];

describe('a blank plan', () => {
  it('is valid as it opens, with the car left to choose', () => {
    const draft = blankPlan('Lesson 1', []);
    expectValid(draft);
    expect(draft).toMatchObject({ title: 'Lesson 1', carCode: '', failures: [], disturbances: [] });
  });

  it('takes only the gearbox, language and car from the latest plan', () => {
    expect(blankPlan('Lesson 4', candidatePlans)).toMatchObject({
      ...LATEST_SETUP,
      ...CLEAR_DAY,
      durationMin: 30,
    });
  });
});

describe('a copy', () => {
  const plan = aPlan({ weather: 'fog', failures: [aFailure()], disturbances: [aDisturbance()] });
  const copy = copyOfPlan(plan, 'Copy');

  it('has the same rows under new ids, and no owner', () => {
    for (const timeline of ['failures', 'disturbances'] as const) {
      expect(withoutIds<{ id: string }>(copy[timeline])).toEqual(withoutIds<{ id: string }>(plan[timeline]));
      expect(copy[timeline][0]?.id).not.toBe(plan[timeline][0]?.id);
    }
    expect(copy).not.toHaveProperty('id');
    expect(copy).not.toHaveProperty('candidateId');
  });

  it.each([
    ['a long title', `${'a'.repeat(60)} (copy)`, 60],
    ['the space before the cut', `${'a'.repeat(59)} (copy)`, 59],
    ['the whole of an emoji at the cut', `${'a'.repeat(59)}🚗`, 59],
  ])('cuts %s', (_, title, length) => {
    expect(copyOfPlan(plan, title).title).toBe('a'.repeat(length));
  });

  it('takes the setup of the candidate it is for, if they have one', () => {
    expect(withSetupOf(copy, candidatePlans)).toEqual({ ...copy, ...LATEST_SETUP });
    expect(withSetupOf(copy, [])).toEqual(copy);
  });
});

describe('the starters', () => {
  it.each(STARTERS)('%s is valid, has the candidate’s setup and leaves time to settle in', (starter) => {
    const draft = starterPlan(starter, 'Title', candidatePlans);
    expectValid(draft);
    expect(draft).toMatchObject({ title: 'Title', ...LATEST_SETUP });
    expect(buildSchedule(draft)[0]?.atSec).toBeGreaterThanOrEqual(120);
  });

  it('show every warning light in the breakdowns lesson', () => {
    const lights = starterPlan('breakdowns', 'Title', []).failures.map(({ light }) => light);
    expect(new Set(lights)).toEqual(new Set(LIGHTS));
  });
});
