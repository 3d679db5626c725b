import * as v from 'valibot';
import { continuationSchema } from './continuation';
import { id, second, timestamp } from './fields';
import { LIMITS } from './limits';
import { markSchema } from './marks';
import { planSchema } from './plan';
import { END_REASONS, SESSION_STATES } from './vocabulary';

export const sessionSchema = v.object({
  id,
  planId: v.optional(id),
  /** Absent, with an empty name, once the candidate is deleted. */
  candidateId: v.optional(id),
  candidateName: v.string(),
  planSnapshot: planSchema,
  simulatorId: id,
  startedAt: timestamp,
  endedAt: v.optional(timestamp),
  elapsedSec: second,
  state: v.picklist(SESSION_STATES),
  endReason: v.nullable(v.picklist(END_REASONS)),
  simulatorName: v.optional(v.string()),
  carLabel: v.optional(v.string()),
  continuedFrom: v.optional(continuationSchema),
  note: v.optional(v.pipe(v.string(), v.maxLength(LIMITS.sessionNoteLength))),
  marks: v.optional(v.pipe(v.array(markSchema), v.maxLength(LIMITS.marksPerSession))),
  /** Set only by an instructor's edit. */
  updatedAt: v.optional(timestamp),
});

export type Session = v.InferOutput<typeof sessionSchema>;

/** The lesson second at which a session began: 0, unless it continued a lost one. */
export const startSec = (session: Session) => session.continuedFrom?.atSec ?? 0;

export const drivenSec = (session: Session) => session.elapsedSec - startSec(session);

export function withoutCandidate({ candidateId, ...session }: Session): Session {
  return { ...session, candidateName: '' };
}
