import fc from 'fast-check';

import { averageTrendPoints, findNearestPoint, getTrendChange, listTrendPoints } from '../trends';

const buildPoints = (values: number[]) =>
  values.map((value, index) => ({ sessionId: `ride-${index}`, timeMs: index * 1000, value }));

describe('listTrendPoints', () => {
  it('leaves out a ride without the value', () => {
    const rides = [
      { id: 'without', startedAt: 1, avgHr: null },
      { id: 'with', startedAt: 2, avgHr: 140 },
    ];

    expect(listTrendPoints(rides, 'avgHr')).toEqual([{ sessionId: 'with', timeMs: 2, value: 140 }]);
  });

  it('keeps a ride whose value is 0', () => {
    expect(listTrendPoints([{ id: 'idle', startedAt: 1, avgWatts: 0 }], 'avgWatts')).toHaveLength(1);
  });
});

describe('getTrendChange', () => {
  it('returns null for one point', () => {
    expect(getTrendChange(buildPoints([200]))).toBeNull();
  });

  it('compares the first ride with the last when there are at most four', () => {
    expect(getTrendChange(buildPoints([200, 900, 900, 220]))).toEqual({
      firstMean: 200,
      lastMean: 220,
      rideCount: 1,
    });
  });

  it('compares the means of the first and the last quarter', () => {
    const points = buildPoints([100, 120, 900, 900, 900, 900, 160, 100]);

    expect(getTrendChange(points)).toEqual({ firstMean: 110, lastMean: 130, rideCount: 2 });
  });
});

describe('averageTrendPoints', () => {
  it('averages the time and the value of each run', () => {
    expect(averageTrendPoints(buildPoints([100, 200, 300, 500]), 2)).toEqual([
      { timeMs: 500, value: 150 },
      { timeMs: 2500, value: 400 },
    ]);
  });

  it('never averages an empty run', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 200 }),
        fc.integer({ min: 1, max: 30 }),
        (pointCount, groupCount) => {
          const means = averageTrendPoints(buildPoints(Array(pointCount).fill(200)), groupCount);

          expect(means.map(({ value }) => value)).toEqual(Array(Math.min(pointCount, groupCount)).fill(200));
        },
      ),
    );
  });
});

it.each([
  [-5000, 'ride-0'],
  [1400, 'ride-1'],
  [1600, 'ride-2'],
])('finds the point nearest to %d ms', (timeMs, expectedId) => {
  expect(findNearestPoint(buildPoints([1, 2, 3]), timeMs).sessionId).toBe(expectedId);
});
