import * as v from 'valibot';
import { LIMITS } from '../limits';
import { typedName, typedText } from './typedFields';

export const candidateForm = v.object({ name: typedName, notes: typedText(LIMITS.candidateNotesLength) });
