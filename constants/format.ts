import { format, parseISO } from 'date-fns';

/** Formats whole elapsed seconds as m:ss. */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** Formats an ISO date or date-time as "1 February". */
export function formatDayAndMonth(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMMM');
}

/** Formats the local calendar day of `date` as yyyy-MM-dd. */
export function formatLocalDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return format(new Date(2000, 0, 1, 0, minuteOfDay), 'h:mm aaa');
}
