import * as v from 'valibot';
import { LIMITS, type Range } from './limits';
import { DISTURBANCE_KINDS, LIGHTS, TIMES_OF_DAY, TRAFFIC_LEVELS, WEATHERS } from './vocabulary';

export const integerIn = ({ min, max }: Range) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const id = v.pipe(v.string(), v.uuid());
export const timestamp = v.pipe(v.string(), v.isoTimestamp());
export const second = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const name = v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.nameLength));
export const light = v.picklist(LIGHTS);

export const disturbanceFields = {
  kind: v.picklist(DISTURBANCE_KINDS),
  intensity: integerIn(LIMITS.intensity),
};

export const scenarioFields = {
  weather: v.picklist(WEATHERS),
  timeOfDay: v.picklist(TIMES_OF_DAY),
  traffic: v.picklist(TRAFFIC_LEVELS),
};
