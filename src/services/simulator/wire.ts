import * as v from 'valibot';
import type { LessonPlan } from '../../domain/plan';
import type { Scenario } from '../../domain/scenario';
import type { DisturbanceKind, Light } from '../../domain/vocabulary';

// The wire format of docs/protocol.md. To suit a maker's own field names, change `encode` and `decode`.

const PROTOCOL = 1;
const MAX_FRAME_BYTES = 64 * 1024;
const MAX_TEXT_LENGTH = 200;
const MAX_ERROR_CODE_LENGTH = 40;

export type LessonSetup = Scenario &
  Pick<LessonPlan, 'gearbox' | 'carCode' | 'language' | 'durationMin'> & {
    sessionId: string;
    elapsedSec: number;
  };

export type AppMessage =
  | { type: 'hello'; controllerId: string }
  | ({ type: 'start' } & LessonSetup)
  | { type: 'pause' | 'resume' | 'end' }
  | ({ type: 'scenario.set' } & Scenario)
  | { type: 'failure.set'; light: Light; on: boolean }
  | { type: 'disturbance.fire'; kind: DisturbanceKind; intensity: number }
  | ({ type: 'state.sync'; paused: boolean; lights: readonly Light[] } & LessonSetup);

const textCutTo = (length: number) =>
  v.pipe(
    v.string(),
    v.transform((text) => text.slice(0, length)),
  );

const car = v.object({
  code: v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH)),
  label: textCutTo(MAX_TEXT_LENGTH),
});

const frameSchema = v.pipe(
  v.string(),
  v.maxBytes(MAX_FRAME_BYTES),
  v.parseJson(),
  v.variant('type', [
    v.object({
      type: v.literal('tick'),
      elapsedSec: v.pipe(v.number(), v.finite(), v.minValue(0), v.transform(Math.floor)),
    }),
    v.object({ type: v.literal('hello.ack'), model: textCutTo(MAX_TEXT_LENGTH), cars: v.array(car) }),
    v.object({ type: v.literal('start.ack') }),
    v.object({
      type: v.literal('error'),
      code: textCutTo(MAX_ERROR_CODE_LENGTH),
      // Many JSON libraries write an absent field as null.
      message: v.nullish(textCutTo(MAX_TEXT_LENGTH)),
    }),
  ]),
);

export type SimulatorMessage = v.InferOutput<typeof frameSchema>;
export type SimulatorError = Extract<SimulatorMessage, { type: 'error' }>;

export const encode = (message: AppMessage) =>
  JSON.stringify(message.type === 'hello' ? { ...message, protocol: PROTOCOL } : message);

/** Nothing, for a frame that is binary, too large, not JSON, of an unknown type or of the wrong shape. */
export function decode(frame: unknown): SimulatorMessage | undefined {
  const result = v.safeParse(frameSchema, frame, { abortEarly: true });
  return result.success ? result.output : undefined;
}

export const isBusy = (message: SimulatorMessage) => message.type === 'error' && message.code === 'busy';
