import { describeTrendChange, formatTrendStart } from '../trendText';

const describeChange = (metric, firstMean, lastMean, rideCount = 3) =>
  describeTrendChange(metric, { firstMean, lastMean, rideCount });

it('states a gain in watts as a percentage and a sentence', () => {
  expect(describeChange('avgWorkWatts', 448, 511)).toEqual({
    label: '+14%',
    tone: 'success',
    sentence: 'Your last 3 rides averaged 511\u00a0W, up from 448\u00a0W in the first 3.',
  });
});

it('states a loss of consistency in points', () => {
  expect(describeChange('consistencyPct', 96, 88, 1)).toEqual({
    label: '−8 pt',
    tone: 'warning',
    sentence: 'Your last ride was 88%, down from 96% in the first.',
  });
});

it('calls a change in heart rate neither better nor worse', () => {
  expect(describeChange('avgHr', 147, 141)).toMatchObject({ label: '−6 bpm', tone: 'muted' });
});

it('calls means that round to one value steady', () => {
  expect(describeChange('avgWatts', 199.6, 200.4).label).toBe('Steady');
});

it('keeps a decimal in a change under 1%', () => {
  expect(describeChange('avgWatts', 500, 501).label).toBe('+0.2%');
});

it('states a change from 0 W in watts', () => {
  expect(describeChange('avgWatts', 0, 180).label).toBe('+180 W');
});

it.each([
  [new Date(2026, 11, 14), '14 Dec'],
  [new Date(2026, 9, 14), 'Oct'],
  [new Date(2026, 0, 14), '2026'],
])('names the start %s as %s', (start, expectedText) => {
  expect(formatTrendStart(start.getTime(), new Date(2027, 0, 10).getTime())).toBe(expectedText);
});
