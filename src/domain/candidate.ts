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

/** The first letters of the first and the last word. */
export function initials(fullName: string): string {
  const letters = fullName.split(' ').flatMap((word) => /[\p{L}\d]/u.exec(word)?.[0] ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}
