import { blankPlan, withNewIds } from './newPlan';
import type { DisturbanceEvent, FailureEvent, LessonPlan, PlanDraft } from './plan';
import type { Scenario } from './scenario';

export const STARTERS = ['firstDrive', 'town', 'night', 'badWeather', 'distractions', 'breakdowns'] as const;

export type Starter = (typeof STARTERS)[number];

interface StarterContent extends Scenario {
  durationMin: number;
  failures: Omit<FailureEvent, 'id'>[];
  disturbances: Omit<DisturbanceEvent, 'id'>[];
}

const minutes = (count: number) => count * 60;

/** Each leaves time to settle in, brings a hazard gently before it brings it hard, and ends in calm. */
const CONTENTS: Record<Starter, StarterContent> = {
  // Half the lesson for the controls on an empty road, then slow hazards to practise stopping.
  firstDrive: {
    durationMin: 20,
    weather: 'clear',
    timeOfDay: 'day',
    traffic: 'none',
    failures: [],
    disturbances: [
      { kind: 'ball', intensity: 1, atSec: minutes(10), repeat: 1, intervalSec: minutes(3) },
      { kind: 'animal', intensity: 1, atSec: minutes(17), repeat: 0 },
    ],
  },
  // Play streets and pets, with the phone as one more thing to ignore.
  town: {
    durationMin: 30,
    weather: 'clear',
    timeOfDay: 'day',
    traffic: 'intense',
    failures: [],
    disturbances: [
      { kind: 'ball', intensity: 2, atSec: minutes(3), repeat: 1, intervalSec: minutes(7) },
      { kind: 'animal', intensity: 3, atSec: minutes(7), repeat: 1, intervalSec: minutes(10) },
      { kind: 'phone_call', intensity: 2, atSec: minutes(14), repeat: 0 },
      { kind: 'ball', intensity: 4, atSec: minutes(22), repeat: 1, intervalSec: minutes(5) },
    ],
  },
  // Wildlife at the edge of the headlights. The last animal has a second one behind it, as deer do.
  night: {
    durationMin: 30,
    weather: 'clear',
    timeOfDay: 'night',
    traffic: 'light',
    failures: [{ light: 'motor', atSec: minutes(19), clearAtSec: minutes(22) }],
    disturbances: [
      { kind: 'animal', intensity: 2, atSec: minutes(4), repeat: 1, intervalSec: minutes(6) },
      { kind: 'message', intensity: 2, atSec: minutes(15), repeat: 0 },
      { kind: 'animal', intensity: 4, atSec: minutes(26), repeat: 1, intervalSec: 10 },
    ],
  },
  // Ever harder stops on a wet road, and a tyre warning when grip matters most.
  badWeather: {
    durationMin: 30,
    weather: 'rain',
    timeOfDay: 'evening',
    traffic: 'moderate',
    failures: [{ light: 'tyres', atSec: minutes(17), clearAtSec: minutes(20) }],
    disturbances: [
      { kind: 'ball', intensity: 2, atSec: minutes(4), repeat: 1, intervalSec: minutes(4) },
      { kind: 'animal', intensity: 3, atSec: minutes(13), repeat: 1, intervalSec: minutes(10) },
      { kind: 'ball', intensity: 4, atSec: minutes(27), repeat: 0 },
    ],
  },
  // The phone alone at first. Then a hazard follows it by seconds, while the eyes may be off the road.
  distractions: {
    durationMin: 25,
    weather: 'clear',
    timeOfDay: 'day',
    traffic: 'moderate',
    failures: [],
    disturbances: [
      { kind: 'message', intensity: 2, atSec: minutes(3), repeat: 2, intervalSec: minutes(5) },
      { kind: 'phone_call', intensity: 3, atSec: minutes(6), repeat: 1, intervalSec: minutes(10) },
      { kind: 'ball', intensity: 3, atSec: minutes(13) + 5, repeat: 0 },
      { kind: 'phone_call', intensity: 5, atSec: minutes(21), repeat: 0 },
      { kind: 'animal', intensity: 4, atSec: minutes(21) + 5, repeat: 0 },
    ],
  },
  // All five lights, one at a time: yellow ones to drive on with care, red ones to pull over for.
  breakdowns: {
    durationMin: 30,
    weather: 'clear',
    timeOfDay: 'day',
    traffic: 'light',
    failures: [
      { light: 'tyres', atSec: minutes(3), clearAtSec: minutes(5) },
      { light: 'motor', atSec: minutes(8), clearAtSec: minutes(10) },
      { light: 'water_temp', atSec: minutes(13), clearAtSec: minutes(16) },
      { light: 'drums', atSec: minutes(20), clearAtSec: minutes(22) },
      { light: 'brakes', atSec: minutes(24), clearAtSec: minutes(27) },
    ],
    disturbances: [],
  },
};

export function starterPlan(
  starter: Starter,
  title: string,
  candidatePlans: readonly LessonPlan[],
): PlanDraft {
  const content = CONTENTS[starter];
  return {
    ...blankPlan(title, candidatePlans),
    ...content,
    failures: withNewIds(content.failures),
    disturbances: withNewIds(content.disturbances),
  };
}
