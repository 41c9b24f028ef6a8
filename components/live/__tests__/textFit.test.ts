import { fitNumberSize, fitTextSize, measureNumberWidth } from '../textFit';

it('keeps maxSize for a number that fits', () => {
  expect(fitNumberSize('240', { maxWidth: 140, maxSize: 76 })).toBe(76);
});

it.each(['1,888', '10:00:00', '123.45'])('gives %s the largest whole size that fits maxWidth', (value) => {
  const size = fitNumberSize(value, { maxWidth: 100, maxSize: 76 });

  expect(measureNumberWidth(value, size)).toBeLessThanOrEqual(100);
  expect(measureNumberWidth(value, size + 1)).toBeGreaterThan(100);
});

it('gives numbers with the same pattern the same size', () => {
  const limits = { maxWidth: 100, maxSize: 76 };

  expect(fitNumberSize('11:11', limits)).toBe(fitNumberSize('40:08', limits));
});

it('allows more width for an East Asian character than for a Latin one', () => {
  const limits = { maxWidth: 60, maxSize: 30 };

  expect(fitTextSize('朝の全力走', limits)).toBeLessThan(fitTextSize('abcde', limits));
});
