import * as v from 'valibot';
import { readHost } from '../address';
import { LIMITS } from '../limits';
import { toMessage } from '../problem';
import { typedName, typedWhole } from './typedFields';

const typedHost = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const reading = readHost(dataset.value);
    if (!('problem' in reading)) return reading;
    addIssue({ message: toMessage(reading.problem) });
    return NEVER;
  }),
);

export const simulatorForm = v.pipe(
  v.object({ name: typedName, host: typedHost, port: typedWhole(LIMITS.port) }),
  // A port pasted with the host wins over the field's default.
  v.transform(({ name, host, port }) => ({ name, port: Number(port), ...host })),
);
