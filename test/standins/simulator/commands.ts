import * as v from 'valibot';

// Written from docs/protocol.md and importing nothing of the app, so that it can catch the app's mistakes.

const light = v.picklist(['water_temp', 'brakes', 'motor', 'drums', 'tyres']);
const whole = v.pipe(v.number(), v.integer(), v.minValue(0));

const scenario = {
  weather: v.picklist(['clear', 'fog', 'rain', 'snow']),
  timeOfDay: v.picklist(['sunrise', 'day', 'sunset', 'evening', 'night']),
  traffic: v.picklist(['none', 'light', 'moderate', 'intense', 'congested']),
};

const lesson = {
  sessionId: v.string(),
  gearbox: v.picklist(['manual', 'automatic']),
  carCode: v.string(),
  language: v.picklist(['it', 'de']),
  durationMin: whole,
  elapsedSec: whole,
  ...scenario,
};

/** Stricter than a simulator need be: a field too many could be a name or a note leaking out. */
const command = <const Type extends string, Fields extends v.ObjectEntries>(type: Type, fields: Fields) =>
  v.strictObject({ type: v.literal(type), ...fields });

const frameSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    command('hello', { protocol: v.literal(1), controllerId: v.string() }),
    command('start', lesson),
    command('pause', {}),
    command('resume', {}),
    command('end', {}),
    command('scenario.set', scenario),
    command('failure.set', { light, on: v.boolean() }),
    command('disturbance.fire', {
      kind: v.picklist(['animal', 'ball', 'phone_call', 'message']),
      intensity: v.picklist([1, 2, 3, 4, 5]),
    }),
    command('state.sync', { ...lesson, paused: v.boolean(), lights: v.array(light) }),
  ]),
);

export type Command = v.InferOutput<typeof frameSchema>;
export type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

export function readCommand(frame: string): Command | undefined {
  const result = v.safeParse(frameSchema, frame);
  return result.success ? result.output : undefined;
}
