import * as v from 'valibot';
import { LIMITS, type Range } from '../limits';
import { parseOffset } from '../offsets';
import { toMessage } from '../problem';

/** Text past its limit is refused, not cut, so that nothing typed or pasted is lost. */
export const typedText = (max: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.normalize(),
    v.maxLength(max, ({ input }) => toMessage({ code: 'tooLong', max, length: input.length })),
  );

export const typedName = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\s+/g, ' ')),
  typedText(LIMITS.nameLength),
  v.nonEmpty(toMessage({ code: 'required' })),
);

/** NaN for anything but a whole number within the range. */
export function parseWhole(text: string, { min, max }: Range): number {
  const value = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
  return value >= min && value <= max ? value : NaN;
}

export const isBlank = (text: string) => text.trim() === '';

const readable = (parse: (text: string) => number, message: string, optional?: 'optional') =>
  v.pipe(
    v.string(),
    v.check((text) => (optional !== undefined && isBlank(text)) || !Number.isNaN(parse(text)), message),
  );

export const typedWhole = (range: Range, optional?: 'optional') =>
  readable((text) => parseWhole(text, range), toMessage({ code: 'range', ...range }), optional);

export const typedOffset = (optional?: 'optional') =>
  readable(parseOffset, toMessage({ code: 'offset' }), optional);
