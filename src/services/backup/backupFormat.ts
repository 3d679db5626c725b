import * as v from 'valibot';
import { candidateSchema } from '../../domain/candidate';
import { timestamp } from '../../domain/fields';
import { logEntrySchema } from '../../domain/log';
import { planSchema } from '../../domain/plan';
import { sessionSchema } from '../../domain/session';
import { simulatorSchema } from '../../domain/simulator';

export const BACKUP_APP = 'simregia';
export const BACKUP_FORMAT = 1;
/** How much of a file is written or read at a time. */
export const PIECE_BYTES = 64 * 1024;

/** What the first line holds in every format. */
export const signatureSchema = v.object({ app: v.literal(BACKUP_APP), format: v.number() });
export const headerSchema = v.object({
  ...signatureSchema.entries,
  format: v.literal(BACKUP_FORMAT),
  createdAt: timestamp,
});

const recordLine = <const Type extends string, Schema extends v.GenericSchema>(type: Type, record: Schema) =>
  v.object({ type: v.literal(type), record });

/** Any line after the header. The options are tried in turn, so the commonest comes first. */
export const lineSchema = v.variant('type', [
  recordLine('entry', logEntrySchema),
  recordLine('session', sessionSchema),
  recordLine('plan', planSchema),
  recordLine('candidate', candidateSchema),
  recordLine('simulator', simulatorSchema),
  v.object({ type: v.literal('end'), counts: v.record(v.string(), v.number()) }),
]);

export type Header = v.InferOutput<typeof headerSchema>;
export type Line = v.InferOutput<typeof lineSchema>;
export type RecordLine = Exclude<Line, { type: 'end' }>;

export const zeroCounts = (): Record<RecordLine['type'], number> => ({
  candidate: 0,
  simulator: 0,
  plan: 0,
  session: 0,
  entry: 0,
});

/** The app orders times as text. Every field that holds one has a name ending in `At`. */
export function putTimesInUtc(record: Record<string, unknown>) {
  for (const [field, time] of Object.entries(record)) {
    if (field === 'planSnapshot') putTimesInUtc(time as Record<string, unknown>);
    if (!field.endsWith('At') || typeof time !== 'string' || /T\S+Z$/.test(time)) continue;
    const standard = time
      .replace(/^(.{10}) /, '$1T')
      .replace(
        / ?([+-]\d\d):?(\d\d)?$/,
        (_, hours: string, minutes?: string) => `${hours}:${minutes ?? '00'}`,
      );
    record[field] = new Date(standard).toJSON() ?? time;
  }
}
