import { aDisturbance, aFailure, aPlan } from '../../../test/builders';
import type { DisturbanceEvent, FailureEvent } from '../plan';
import { planProblems } from '../planRules';

const ofFailures = (...rows: Partial<FailureEvent>[]) =>
  planProblems(aPlan({ durationMin: 10, failures: rows.map(aFailure) }));

const ofDisturbances = (...rows: Partial<DisturbanceEvent>[]) =>
  planProblems(aPlan({ durationMin: 10, disturbances: rows.map(aDisturbance) }));

describe('a disturbance', () => {
  it('may fire from the first second to the last', () => {
    expect(ofDisturbances({ atSec: 0 }, { atSec: 599 }, { atSec: 399, repeat: 2, intervalSec: 100 })).toEqual(
      [],
    );
  });

  it.each([600, 660])('is refused at %i s, on its own row', (atSec) => {
    expect(ofDisturbances({}, { atSec, repeat: 1, intervalSec: 10 })).toEqual([
      { timeline: 'disturbances', index: 1, field: 'atSec', problem: { code: 'afterEnd', end: '10:00' } },
    ]);
  });

  it('names the repeat that falls after the end', () => {
    expect(ofDisturbances({ atSec: 400, repeat: 2, intervalSec: 100 })).toMatchObject([
      { field: 'repeat', problem: { code: 'repeatAfterEnd', last: '10:00' } },
    ]);
  });

  it('needs an interval only if it repeats', () => {
    expect(ofDisturbances({ repeat: 0 }, { repeat: 0, intervalSec: 600 }, { repeat: 1 })).toMatchObject([
      { index: 2, field: 'intervalSec', problem: { code: 'intervalRequired' } },
    ]);
  });
});

describe('a failure', () => {
  it('must begin before the end, and may clear after it', () => {
    expect(ofFailures({ atSec: 599, clearAtSec: 900 }, { light: 'tyres', atSec: 600 })).toEqual([
      { timeline: 'failures', index: 1, field: 'atSec', problem: { code: 'afterEnd', end: '10:00' } },
    ]);
  });

  it.each([0, 59, 60])('that begins at 60 s cannot clear at %i s', (clearAtSec) => {
    expect(ofFailures({ atSec: 60, clearAtSec })).toMatchObject([
      { field: 'clearAtSec', problem: { code: 'clearTooEarly' } },
    ]);
  });

  it('may touch one of the same light and overlap one of another', () => {
    expect(ofFailures({ atSec: 60, clearAtSec: 120 }, { atSec: 120 }, { light: 'motor', atSec: 90 })).toEqual(
      [],
    );
  });

  it('reports an overlap on the later failure and names the earlier, whatever the row order', () => {
    expect(ofFailures({ atSec: 119 }, { atSec: 60, clearAtSec: 120 })).toMatchObject([
      { index: 0, field: 'atSec', problem: { code: 'overlap', earlier: '01:00' } },
    ]);
  });

  it('lasts to the end without a clear time', () => {
    expect(ofFailures({ atSec: 0 }, { atSec: 599 })).toMatchObject([
      { index: 1, problem: { code: 'overlap' } },
    ]);
  });

  it('reports the lower row when two begin together', () => {
    expect(ofFailures({ atSec: 60 }, { atSec: 60 })).toMatchObject([
      { index: 1, problem: { code: 'overlap' } },
    ]);
  });
});

it('says nothing of a number that could not be read', () => {
  expect(ofFailures({ atSec: NaN }, { atSec: 10, clearAtSec: NaN }, { atSec: 20 })).toEqual([]);
  expect(ofDisturbances({ atSec: NaN }, { repeat: NaN }, { repeat: 2, intervalSec: NaN })).toEqual([]);
  expect(planProblems(aPlan({ durationMin: NaN, disturbances: [aDisturbance()] }))).toEqual([]);
});
