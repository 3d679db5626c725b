import { aDisturbance, aPlan, aSession } from '../../../test/builders';
import type { LogEntry } from '../log';
import { createMark } from '../marks';
import { practicePlan } from '../practice';
import { buildSchedule } from '../schedule';
import { changed, CLEAR_DAY, cleared, fired, lit, withoutIds } from './entries';
import { expectValid } from './expectValid';

function practise(log: LogEntry[], mistakeSeconds: number[], durationMin = 30) {
  const marks = mistakeSeconds.map((second) => createMark('mistake', second, log));
  const planSnapshot = aPlan({ durationMin, disturbances: [aDisturbance({ kind: 'message' })] });
  const derived = practicePlan(aSession({ planSnapshot, marks }), log, 'Practice');
  if (!derived) throw new Error('No mistake belongs to an event');
  expectValid(derived.draft);
  return { ...derived, seconds: buildSchedule(derived.draft).map(({ atSec }) => atSec) };
}

it('is unavailable without a mistake on an event', () => {
  const log = [fired(60)];
  const marks = [createMark('good', 62, log), createMark('mistake', 300, log)];
  expect(practicePlan(aSession({ marks }), log, 'Practice')).toBeNull();
  expect(practicePlan(aSession(), log, 'Practice')).toBeNull();
});

it('brings each mistaken event three times, in turn, over the whole lesson', () => {
  const log = [fired(60, 'phone_call', 4), fired(200), lit(400, 'motor'), cleared(490, 'motor')];
  const { draft, omissions } = practise(log, [63, 410]);
  expect(withoutIds(draft.disturbances)).toEqual([
    { kind: 'phone_call', intensity: 4, atSec: 150, repeat: 2, intervalSec: 600 },
  ]);
  expect(withoutIds(draft.failures)).toEqual(
    [450, 1050, 1650].map((atSec) => ({ light: 'motor', atSec, clearAtSec: atSec + 90 })),
  );
  expect(omissions).toEqual([]);
});

it('spreads over a lesson too long for repeats', () => {
  expect(practise([fired(60)], [61], 120).seconds).toEqual([1200, 3600, 6000]);
});

it('practises an event once however often it was marked, and counts the mistakes on no event', () => {
  expect(practise([fired(60)], [61, 65, 300, 400])).toMatchObject({
    seconds: [300, 900, 1500],
    omissions: [{ code: 'unattachedMistakes', count: 2 }],
  });
});

it('takes the scenario in which the first mistaken event came, whatever the order of marking', () => {
  const log = [changed(60, { weather: 'fog' }), fired(60), changed(60, { timeOfDay: 'night' }), fired(300)];
  expect(practise(log, [301, 61]).draft).toMatchObject({ ...CLEAR_DAY, weather: 'fog' });
  expect(practise([fired(10), ...log], [11]).draft).toMatchObject(CLEAR_DAY);
});

it('gives a flashed light time to be noticed, and clears one that stayed on', () => {
  expect(practise([lit(60), cleared(60)], [61]).seconds).toEqual([300, 330, 900, 930, 1500, 1530]);
  expect(practise([lit(60)], [61]).draft.failures[0]).toMatchObject({ atSec: 300, clearAtSec: 600 });
});

it('lengthens a short lesson until there are 30 s for each event', () => {
  const seconds = [0, 20, 40, 60, 80, 100];
  const practice = practise(
    seconds.map((second) => fired(second)),
    seconds,
    5,
  );
  expect(practice.draft.durationMin).toBe(9);
  expect(practice.seconds).toEqual(Array.from({ length: 18 }, (_, index) => 15 + index * 30));
});

it.each([
  { durationMin: 30, disturbanceRows: 50, leftOut: 10 + 44 },
  { durationMin: 31, disturbanceRows: 48, leftOut: 44 + 44 },
])(
  'counts the events that $durationMin minutes have no rows for',
  ({ durationMin, disturbanceRows, leftOut }) => {
    const seconds = Array.from({ length: 120 }, (_, second) => second);
    const log = seconds.flatMap((second) =>
      second % 2 ? [fired(second)] : [lit(second), cleared(second + 1)],
    );
    const { draft, omissions } = practise(log, seconds, durationMin);
    expect(draft.failures).toHaveLength(48);
    expect(draft.disturbances).toHaveLength(disturbanceRows);
    expect(omissions).toEqual([{ code: 'rowLimit', count: leftOut }]);
  },
);
