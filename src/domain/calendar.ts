import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { getRideTotals, type ListedRide, type RideTotals } from './history';

// Days and weeks are local. A week starts on Monday, and a ride belongs to the day on which it started.

export const DAYS_PER_WEEK = 7;

/** The epoch milliseconds in `[startMs, endMs)`. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface CalendarDay extends RideTotals {
  startMs: number;
}

export function getWeekRange(timeMs: number): TimeRange {
  const start = startOfISOWeek(timeMs);
  return { startMs: start.getTime(), endMs: startOfISOWeek(addWeeks(start, 1)).getTime() };
}

/** Every day from the Monday that starts the last `weekCount` weeks up to today, with its totals. */
export function listCalendarDays(
  rides: readonly ListedRide[],
  nowMs: number,
  weekCount: number,
): CalendarDay[] {
  const firstDay = startOfISOWeek(addWeeks(nowMs, 1 - weekCount));
  const getDayStartMs = (dayIndex: number) => startOfDay(addDays(firstDay, dayIndex)).getTime();
  const firstDayMs = firstDay.getTime();
  const recentRides = rides.filter((ride) => ride.startedAt >= firstDayMs);

  const days: CalendarDay[] = [];
  for (let startMs = firstDayMs; startMs <= nowMs; startMs = getDayStartMs(days.length)) {
    const endMs = getDayStartMs(days.length + 1);
    const dayRides = recentRides.filter(({ startedAt }) => startedAt >= startMs && startedAt < endMs);
    days.push({ startMs, ...getRideTotals(dayRides) });
  }
  return days;
}
