/**
 * @jest-environment ./test/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
import { getWeekRange, listCalendarDays } from '../calendar';
import { groupRidesByMonth } from '../history';
import { selectRidesInRange } from '../trends';

// In Santiago the clocks change at midnight: Saturday 4 April 2026 has 25 hours, and Sunday 6 September
// starts at 01:00.

const HOUR_MS = 3_600_000;

const buildRide = (isoTime: string) => ({
  id: isoTime,
  startedAt: Date.parse(isoTime),
  activeSec: 600,
  calories: 100,
});

describe('groupRidesByMonth', () => {
  it('splits months at local midnight, not at UTC midnight', () => {
    const rides = ['2026-08-01T00:00:00-04:00', '2026-07-31T23:59:59-04:00', '2026-07-01T00:00:00-04:00'].map(
      buildRide,
    );

    expect(groupRidesByMonth(rides)).toEqual([
      { startMs: Date.parse('2026-08-01T00:00:00-04:00'), rides: [rides[0]] },
      { startMs: Date.parse('2026-07-01T00:00:00-04:00'), rides: [rides[1], rides[2]] },
    ]);
  });

  it('keeps the same month of two years apart', () => {
    const rides = ['2026-07-10T12:00:00-04:00', '2025-07-10T12:00:00-04:00'].map(buildRide);

    expect(groupRidesByMonth(rides)).toHaveLength(2);
  });
});

describe('getWeekRange', () => {
  it('puts the last second of Sunday in the week that began on Monday', () => {
    expect(getWeekRange(Date.parse('2026-07-12T23:59:59-04:00'))).toEqual({
      startMs: Date.parse('2026-07-06T00:00:00-04:00'),
      endMs: Date.parse('2026-07-13T00:00:00-04:00'),
    });
  });

  it.each([
    ['2026-04-01T12:00:00-03:00', 169],
    ['2026-09-02T12:00:00-04:00', 167],
  ])('gives the week of %s its %d hours', (isoTime, expectedHours) => {
    const { startMs, endMs } = getWeekRange(Date.parse(isoTime));

    expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
  });
});

describe('listCalendarDays', () => {
  const listRideCounts = (rideTimes: string[], nowTime: string, weekCount: number) =>
    listCalendarDays(rideTimes.map(buildRide), Date.parse(nowTime), weekCount).map((day) => day.rideCount);

  it('runs from a Monday to today, without the days to come', () => {
    const days = listCalendarDays([], Date.parse('2026-07-15T00:00:00-04:00'), 2);

    expect(days.map(({ startMs }) => new Date(startMs).getDate())).toEqual([
      6, 7, 8, 9, 10, 11, 12, 13, 14, 15,
    ]);
  });

  it('counts the repeated hour as part of the long day', () => {
    const rideTimes = ['2026-04-04T23:30:00-03:00', '2026-04-04T23:30:00-04:00', '2026-04-05T00:00:00-04:00'];

    expect(listRideCounts(rideTimes, '2026-04-05T12:00:00-04:00', 1)).toEqual([0, 0, 0, 0, 0, 2, 1]);
  });

  it('returns to midnight after a day that has no midnight', () => {
    const rideTimes = ['2026-09-06T01:00:00-03:00', '2026-09-07T00:10:00-03:00'];

    expect(listRideCounts(rideTimes, '2026-09-07T12:00:00-03:00', 2)).toEqual([0, 0, 0, 0, 0, 0, 1, 1]);
  });

  it('adds up the rides of one day', () => {
    const rides = ['2026-07-06T18:00:00-04:00', '2026-07-06T07:00:00-04:00'].map(buildRide);

    const [monday] = listCalendarDays(rides, Date.parse('2026-07-06T20:00:00-04:00'), 1);

    expect(monday).toMatchObject({ rideCount: 2, activeSec: 1200, calories: 200 });
  });
});

describe('selectRidesInRange', () => {
  const rides = ['2026-08-19T23:59:59-04:00', '2026-08-20T00:00:00-04:00'].map(buildRide);
  const nowMs = Date.parse('2026-09-20T15:00:00-03:00');

  it('starts at a local midnight on the other side of a clock change', () => {
    expect(selectRidesInRange(rides, 1, nowMs)).toEqual([rides[1]]);
  });

  it('keeps every ride for all time', () => {
    expect(selectRidesInRange(rides, 'all', nowMs)).toEqual(rides);
  });
});
