import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/it';
import type { Translate } from './i18n';

const format = (t: Translate, iso: string, pattern: string) =>
  dayjs(iso).locale(t('date.locale')).format(pattern);

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** "today", "yesterday", "4 Jan" or "21 Dec 2026", for the middle of a sentence. */
export function dayText(t: Translate, iso: string): string {
  const today = dayjs();
  if (today.isSame(iso, 'day')) return t('date.today');
  if (today.subtract(1, 'day').isSame(iso, 'day')) return t('date.yesterday');
  return format(t, iso, t(today.isSame(iso, 'year') ? 'date.day' : 'date.dayAndYear'));
}

export const dayHeading = (t: Translate, iso: string) => capitalised(dayText(t, iso));

export const clockText = (iso: string) => dayjs(iso).format('HH:mm');

export const momentText = (t: Translate, iso: string) => `${dayHeading(t, iso)} ${clockText(iso)}`;

/** For paper, where "today" would not stay true. */
export const fullMomentText = (t: Translate, iso: string) => format(t, iso, t('date.full'));

/** "45 min" or "1 h 55". */
export function spanText(t: Translate, seconds: number): string {
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return t('span.minutes', { minutes });
  return t('span.hours', { hours: Math.floor(minutes / 60), minutes: String(minutes % 60).padStart(2, '0') });
}
