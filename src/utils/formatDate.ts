import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

// Every time here is epoch milliseconds, shown in the phone's time zone.

/** `14 Dec`, with the year when it is not the current one. */
export function formatShortDate(timeMs: number, nowMs: number): string {
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** `Today`, `Yesterday` or `Fri 8 Jan`. */
export function formatDay(timeMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return `${format(timeMs, 'EEE')} ${formatShortDate(timeMs, nowMs)}`;
}

/** `Fri 8 Jan · 07:12`. */
export function formatDayAndTime(timeMs: number, nowMs: number): string {
  return `${formatDay(timeMs, nowMs)} · ${format(timeMs, 'HH:mm')}`;
}
