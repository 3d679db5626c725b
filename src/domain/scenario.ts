import * as v from 'valibot';
import { scenarioFields } from './fields';
import { TIMES_OF_DAY, TRAFFIC_LEVELS, WEATHERS } from './vocabulary';

export const scenarioSchema = v.object(scenarioFields);

export type Scenario = v.InferOutput<typeof scenarioSchema>;
export type ScenarioAspect = keyof Scenario;
/** A weather, a time of day or a traffic level. No two aspects share a code. */
export type Condition = Scenario[ScenarioAspect];

export const SCENARIO_ASPECTS = ['weather', 'timeOfDay', 'traffic'] as const;

export const CONDITIONS: { [Aspect in ScenarioAspect]: readonly Scenario[Aspect][] } = {
  weather: WEATHERS,
  timeOfDay: TIMES_OF_DAY,
  traffic: TRAFFIC_LEVELS,
};

export const scenarioOf = ({ weather, timeOfDay, traffic }: Scenario): Scenario => ({
  weather,
  timeOfDay,
  traffic,
});

export const isSameScenario = (a: Scenario, b: Scenario) =>
  SCENARIO_ASPECTS.every((aspect) => a[aspect] === b[aspect]);

/** The condition that sets a scenario apart from the one before it. The first is known by its weather. */
export const newCondition = (scenario: Scenario, before?: Scenario): Condition =>
  scenario[SCENARIO_ASPECTS.find((aspect) => scenario[aspect] !== before?.[aspect]) ?? 'weather'];
