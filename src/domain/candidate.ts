import * as v from 'valibot';
import { id, name, timestamp } from './fields';
import { LIMITS } from './limits';

export const candidateSchema = v.object({
  id,
  name,
  notes: v.pipe(v.string(), v.maxLength(LIMITS.candidateNotesLength)),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export type Candidate = v.InferOutput<typeof candidateSchema>;
