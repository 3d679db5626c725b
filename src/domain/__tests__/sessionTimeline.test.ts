import { aSession } from '../../../test/builders';
import { newId } from '../ids';
import { sessionTimeline } from '../sessionTimeline';
import { changed, CLEAR_DAY, cleared, fired, lit, unsent } from './entries';

const session = aSession({ elapsedSec: 500 });
const FOG = { ...CLEAR_DAY, weather: 'fog' } as const;

it('lists the disturbances that were sent, in time order', () => {
  const log = [fired(61, 'message', 1), fired(60), unsent(90, 'skipped'), unsent(120, 'missed')];
  expect(sessionTimeline(session, log).disturbances).toEqual([
    { atSec: 60, kind: 'ball', intensity: 3 },
    { atSec: 61, kind: 'message', intensity: 1 },
  ]);
});

describe('the scenarios', () => {
  it('cover the time driven', () => {
    expect(sessionTimeline(session, [changed(200, FOG)]).scenarios).toEqual([
      { fromSec: 0, toSec: 200, scenario: CLEAR_DAY },
      { fromSec: 200, toSec: 500, scenario: FOG },
    ]);
  });

  it('leave out those in which no second was driven', () => {
    const log = [changed(0, FOG), changed(200, { weather: 'snow' }), changed(200, FOG), changed(500, {})];
    expect(sessionTimeline(session, log).scenarios).toEqual([{ fromSec: 0, toSec: 500, scenario: FOG }]);
  });

  it('are never none', () => {
    expect(sessionTimeline(aSession({ elapsedSec: 0 }), []).scenarios).toEqual([
      { fromSec: 0, toSec: 0, scenario: CLEAR_DAY },
    ]);
  });
});

describe('the failures', () => {
  it('follow the lamp when both the plan and a tile set it', () => {
    const log = [lit(50), lit(60), lit(70, 'tyres'), cleared(80), cleared(120), lit(200)];
    expect(sessionTimeline(session, log).failures).toEqual([
      { light: 'brakes', atSec: 50, clearAtSec: 80 },
      { light: 'tyres', atSec: 70 },
      { light: 'brakes', atSec: 200 },
    ]);
  });

  it('never overlap when a planned one went out after a later tap', () => {
    expect(sessionTimeline(session, [lit(50), cleared(61), lit(60)]).failures).toEqual([
      { light: 'brakes', atSec: 50, clearAtSec: 61 },
      { light: 'brakes', atSec: 61 },
    ]);
  });
});

it('begins a continued session where the lost one stood', () => {
  const continued = aSession({
    continuedFrom: { sessionId: newId(), atSec: 300, scenario: FOG, lights: ['motor'] },
  });
  expect(sessionTimeline(continued, [cleared(330, 'motor')])).toEqual({
    scenarios: [{ fromSec: 300, toSec: 600, scenario: FOG }],
    disturbances: [],
    failures: [{ light: 'motor', atSec: 300, clearAtSec: 330 }],
  });
});
