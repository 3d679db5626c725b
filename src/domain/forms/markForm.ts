import * as v from 'valibot';
import { formatOffset, parseOffset } from '../offsets';
import { toMessage } from '../problem';
import { startSec, type Session } from '../session';
import { VERDICTS } from '../vocabulary';
import { typedOffset } from './typedFields';

export function markForm(session: Session) {
  const [start, end] = [startSec(session), session.elapsedSec];
  const outside = toMessage({ code: 'outsideSession', start: formatOffset(start), end: formatOffset(end) });
  return v.object({
    verdict: v.picklist(VERDICTS),
    atSec: v.pipe(
      typedOffset(),
      v.transform(parseOffset),
      v.minValue(start, outside),
      v.maxValue(end, outside),
    ),
  });
}
