import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

dayjs.extend(duration);

/** mm:ss with the minutes as a total: dayjs's own `mm` would show 75 minutes as 15. */
export function formatOffset(seconds: number): string {
  const offset = dayjs.duration(seconds, 'seconds');
  return `${String(Math.floor(offset.asMinutes())).padStart(2, '0')}:${offset.format('ss')}`;
}

/** Reads `1:30`, `1.30`, `1,30` and, since number pads have no colon, `130`. NaN for anything else. */
export function parseOffset(text: string): number {
  const typed = text.trim();
  if (/^\d{1,2}$/.test(typed)) return Number(typed);
  const match = /^(\d{1,3})(?:\s*[:.,]\s*)?([0-5]\d)$/.exec(typed);
  return match ? Number(match[1]) * 60 + Number(match[2]) : NaN;
}
