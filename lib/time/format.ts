import { utc } from 'moment';
import { MINUTE, utcMidnight, type DateKey, type DateSpan, type MonthKey } from './calendar';

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Minutes as "08:05", or a total such as "69:59". */
export const clockText = (minutes: number): string =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

/** Reads a time as people type it: "8:05", "0805", "805", "8.05", "8h05". */
export function parseClock(text: string): number | null {
  const [, hours, minutes] = /^([01]?\d|2[0-3])[:.,h ]?([0-5]\d)$/i.exec(text.trim()) ?? [];
  return hours ? Number(hours) * 60 + Number(minutes) : null;
}

const DAY_FORMATS = {
  brief: 'D MMM',
  short: 'ddd D MMM',
  long: 'dddd D MMMM',
  dated: 'D MMM YYYY',
  full: 'ddd D MMM YYYY',
  weekday: 'ddd',
};

export function dayText(date: DateKey, style: keyof typeof DAY_FORMATS = 'short'): string {
  return utc(utcMidnight(date)).format(DAY_FORMATS[style]);
}

export const monthText = (month: MonthKey): string => utc(utcMidnight(`${month}-01`)).format('MMMM YYYY');

export function spanText({ from, to }: DateSpan): string {
  return from === to ? dayText(from, 'brief') : `${dayText(from, 'brief')} – ${dayText(to, 'brief')}`;
}

/** Milliseconds as "11 h 15", "12 h" or "45 min". */
export function lengthText(length: number): string {
  const total = Math.round(length / MINUTE);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (total < 60) return `${total} min`;
  return minutes ? `${hours} h ${twoDigits(minutes)}` : `${hours} h`;
}

/** "+1" or "−1", and nothing for zero. */
export const signedText = (value: number): string => (value === 0 ? '' : `${value > 0 ? '+' : '−'}${Math.abs(value)}`);

/** Minutes ahead of UTC as "UTC+5:30". */
export function offsetText(minutes: number): string {
  const part = Math.abs(minutes) % 60;
  return `UTC${signedText(Math.trunc(minutes / 60))}${part ? `:${part}` : ''}`;
}
