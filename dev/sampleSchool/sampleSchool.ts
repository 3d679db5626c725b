import dayjs from 'dayjs';
import type { Candidate } from '../../src/domain/candidate';
import type { LessonPlan } from '../../src/domain/plan';
import { withoutCandidate } from '../../src/domain/session';
import { starterPlan, type Starter } from '../../src/domain/starters';
import { aCandidate, aDisturbance, aFailure, aPlan, aSimulator } from '../../test/builders';
import { STAND_IN_INFO } from '../../test/standins/simulator/standInSimulator';
import { pastLesson } from './pastLesson';

/** The dev entry point answers this host from memory, so that a phone can run a lesson with no server. */
export const IN_MEMORY_HOST = '127.0.0.2';

const starter = (name: Starter, title: string) => starterPlan(name, title, []);

/** The first plan that a newcomer sees, so its first hazard comes within seconds. */
const townInTheRain = (): Partial<LessonPlan> => ({
  title: 'Town in the rain',
  durationMin: 30,
  weather: 'rain',
  timeOfDay: 'day',
  traffic: 'moderate',
  failures: [
    aFailure({ light: 'brakes', atSec: 600, clearAtSec: 840 }),
    aFailure({ light: 'tyres', atSec: 1320, clearAtSec: 1500 }),
  ],
  disturbances: [
    aDisturbance({ kind: 'ball', intensity: 3, atSec: 10, repeat: 1, intervalSec: 350 }),
    aDisturbance({ kind: 'phone_call', intensity: 4, atSec: 720 }),
    aDisturbance({ kind: 'animal', intensity: 2, atSec: 990 }),
    aDisturbance({ kind: 'message', intensity: 2, atSec: 1260 }),
    aDisturbance({ kind: 'ball', intensity: 4, atSec: 1590 }),
  ],
});

/** A made-up school with a few weeks of history, which ends yesterday. */
export function sampleSchool(nowMs: number) {
  const daysAgo = (days: number, hour = 8, minute = 0) =>
    dayjs(nowMs).subtract(days, 'day').startOf('day').hour(hour).minute(minute);

  const seen = { ...STAND_IN_INFO, lastSeenAt: daysAgo(1, 17).toISOString() };
  const room1 = aSimulator({ name: 'Room 1', host: '127.0.0.1', ...seen });
  const room2 = aSimulator({ name: 'Room 2', host: IN_MEMORY_HOST, ...seen });

  const enrolledAt = daysAgo(28).toISOString();
  const enrol = (name: string, notes = '') =>
    aCandidate({ name, notes, createdAt: enrolledAt, updatedAt: enrolledAt });
  const anna = enrol('Anna Gruber', 'Road test next month. Confident in town, easily distracted.');
  const jonas = enrol('Jonas Pichler', 'Has never driven before.');
  const lea = enrol('Lea Müller');
  const niccolo = enrol('Niccolò D’Angelo', 'Automatic licence only.');
  const sofia = enrol('Sofia Rossi');
  const leaver = enrol('A former candidate');

  const plansFor =
    ({ id }: Candidate, setup: Partial<LessonPlan> = {}) =>
    (editedDaysAgo: number, content: Partial<LessonPlan>) =>
      aPlan({
        ...content,
        carCode: 'hatchback',
        ...setup,
        candidateId: id,
        updatedAt: daysAgo(editedDaysAgo).toISOString(),
      });

  const forAnna = plansFor(anna, { language: 'de' });
  const forNiccolo = plansFor(niccolo, { gearbox: 'automatic', carCode: 'estate' });
  const forSofia = plansFor(sofia);
  const plans = {
    annaFirst: forAnna(23, starter('firstDrive', 'First drive')),
    annaPhone: forAnna(15, starter('distractions', 'Distractions')),
    annaRain: forAnna(8, townInTheRain()),
    jonasFirst: plansFor(jonas, { language: 'de' })(3, starter('firstDrive', 'First drive')),
    niccoloTown: forNiccolo(24, starter('town', 'Town traffic')),
    niccoloNight: forNiccolo(17, starter('night', 'Night')),
    sofiaTown: forSofia(27, starter('town', 'Town traffic')),
    sofiaLights: forSofia(21, starter('breakdowns', 'Breakdowns')),
    sofiaNight: forSofia(19, starter('night', 'Night')),
    sofiaSnow: forSofia(18, { ...starter('badWeather', 'Snow on the pass'), weather: 'snow' }),
  };

  const orphaned = pastLesson(leaver, plansFor(leaver)(26, starter('town', 'Mock road test')), {
    start: daysAgo(8, 9),
    simulator: room2,
    good: [184, 424, 604, 1324],
  });

  const lessons = [
    pastLesson(anna, plans.annaFirst, {
      start: daysAgo(22, 10),
      simulator: room1,
      good: [785, 1024],
      mistakes: [95, 604],
      note: 'Stalled once when moving off. Steering is already smooth.',
    }),
    pastLesson(anna, plans.annaPhone, {
      start: daysAgo(15, 16),
      simulator: room2,
      good: [184, 484, 789, 964],
      mistakes: [366, 1268],
    }),
    pastLesson(anna, plans.annaRain, {
      start: daysAgo(8, 14, 30),
      simulator: room1,
      cutShort: { atSec: 1410, reason: 'ended_by_instructor' },
      good: [14, 612, 994, 1331],
      mistakes: [363],
    }),
    pastLesson(anna, plans.annaRain, {
      start: daysAgo(1, 14, 30),
      simulator: room1,
      improvised: [{ atSec: 468, kind: 'animal', intensity: 3 }],
      outage: { fromSec: 982, toSec: 1003 },
      scenarioChange: { atSec: 1080, to: { weather: 'fog' } },
      skipped: [1260],
      good: [16, 364, 475, 1328],
      mistakes: [726, 1594],
      note: 'Late on the brake when the phone rings. Repeat at night.',
    }),
    pastLesson(jonas, plans.jonasFirst, {
      start: daysAgo(3, 11),
      simulator: room1,
      outage: { fromSec: 742 },
      cutShort: { atSec: 742, reason: 'connection_lost' },
      good: [605],
      note: 'The simulator restarted. Continue where we stopped.',
    }),
    pastLesson(niccolo, plans.niccoloNight, {
      start: daysAgo(17, 18),
      simulator: room2,
      improvised: [780, 840].map((atSec) => ({ atSec, kind: 'phone_call', intensity: 2 })),
      good: [244, 603, 845, 1563],
      mistakes: [786, 1573],
      note: 'Speeds up too soon after the first animal.',
    }),
    pastLesson(sofia, plans.sofiaTown, {
      start: daysAgo(22, 15),
      simulator: room1,
      scenarioChange: { atSec: 900, to: { traffic: 'congested' } },
      good: [183, 424, 604, 1023, 1324],
    }),
    pastLesson(sofia, plans.sofiaLights, {
      start: daysAgo(20, 9, 30),
      simulator: room1,
      good: [190, 492, 1210, 1446],
      mistakes: [805],
      note: 'Drove on with the temperature light. Red means stop.',
    }),
    { ...orphaned, session: withoutCandidate(orphaned.session) },
  ];

  return {
    candidates: [anna, jonas, lea, niccolo, sofia],
    plans: Object.values(plans),
    simulators: [room1, room2],
    lessons,
    settings: { lastSimulatorId: room1.id },
  };
}
