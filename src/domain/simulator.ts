import * as v from 'valibot';
import { id, integerIn, timestamp } from './fields';
import { LIMITS } from './limits';

const carOptionSchema = v.object({ code: v.string(), label: v.string() });

export const simulatorSchema = v.object({
  id,
  name: v.string(),
  // Any text, so that a record with a bad host still opens and can be corrected. `socketUrl` guards the dial.
  host: v.string(),
  port: integerIn(LIMITS.port),
  model: v.optional(v.string()),
  cars: v.array(carOptionSchema),
  lastSeenAt: v.optional(timestamp),
  updatedAt: v.optional(timestamp),
});

export type CarOption = v.InferOutput<typeof carOptionSchema>;
export type Simulator = v.InferOutput<typeof simulatorSchema>;

/** What a simulator says of itself in reply to `hello`. */
export interface SimulatorInfo {
  model: string;
  cars: CarOption[];
}

/** The union of the simulators' cached car lists. */
export function knownCars(simulators: readonly Simulator[]): CarOption[] {
  const cars = simulators.flatMap((simulator) => simulator.cars);
  return [...new Map(cars.map((car) => [car.code, car])).values()];
}

export const findCar = (cars: readonly CarOption[], code: string) => cars.find((car) => car.code === code);
