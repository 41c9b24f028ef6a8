import fc from 'fast-check';

import { buildElapsedAxis, downsamplePoints, getValueExtent } from '../chartGeometry';

const convertToPoints = (values) => values.map((y, x) => ({ x, y }));
const longSeries = fc
  .array(fc.option(fc.integer({ min: 0, max: 3000 })), { minLength: 601, maxLength: 3000, size: 'max' })
  .map(convertToPoints);
const FEW_RUNS = { numRuns: 20 };

describe('downsamplePoints', () => {
  it('keeps the lowest and the highest value', () => {
    fc.assert(
      fc.property(longSeries, (points) => {
        expect(getValueExtent(downsamplePoints(points))).toEqual(getValueExtent(points));
      }),
      FEW_RUNS,
    );
  });

  it('returns at most 600 points', () => {
    fc.assert(
      fc.property(longSeries, (points) => downsamplePoints(points).length <= 600),
      FEW_RUNS,
    );
  });

  it('keeps a three-minute gap in a six-hour ride', () => {
    const values = Array(21_600).fill(200).fill(null, 10_000, 10_180);

    const points = downsamplePoints(convertToPoints(values));

    expect(points.some(({ y }) => y === null)).toBe(true);
  });
});

describe('buildElapsedAxis', () => {
  it('puts ticks at round times inside a domain that does not start at 0', () => {
    const { ticks } = buildElapsedAxis([310, 370]);

    expect(ticks.map(({ label }) => label)).toEqual(['5:15', '5:30', '5:45', '6:00']);
  });
});
