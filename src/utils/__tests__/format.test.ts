import {
  formatCount,
  formatDifference,
  formatDistance,
  formatDuration,
  formatNumber,
  formatPace,
  formatRoundedDuration,
  formatSpokenDuration,
} from '../format';

it.each([
  [1888, 0, '1,888'],
  [1234.5678, 4, '1,234.5678'],
  [-2, 0, '−2'],
  [-0.2, 0, '0'],
  [null, 0, '--'],
])('formats the number %p with %p fraction digits as %p', (value, fractionDigits, expected) => {
  expect(formatNumber(value, fractionDigits)).toBe(expected);
});

it.each([
  [29, '+29'],
  [-2, '−2'],
  [0.4, '0'],
])('formats the difference %p as %p', (difference, expected) => {
  expect(formatDifference(difference)).toBe(expected);
});

it.each([
  [1, '1 ride'],
  [0, '0 rides'],
])('formats the count %p as %p', (count, expected) => {
  expect(formatCount(count, 'ride')).toBe(expected);
});

it.each([
  [8, '0:08'],
  [59.6, '1:00'],
  [36_000, '10:00:00'],
  [null, '--'],
])('formats %p s as %p', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [45, '45 s'],
  [720, '12 min'],
  [3590, '1 h 00 min'],
  [9060, '2 h 31 min'],
])('rounds %p s to %p', (durationSec, expected) => {
  expect(formatRoundedDuration(durationSec)).toBe(expected);
});

it.each([
  [0, '0 seconds'],
  [3602, '1 hour 2 seconds'],
])('speaks %p s as %p', (durationSec, expected) => {
  expect(formatSpokenDuration(durationSec)).toBe(expected);
});

it('converts distance to miles', () => {
  expect(formatDistance(16_093, 'imperial')).toBe('10.00');
});

it('converts pace to time per mile', () => {
  expect(formatPace(120, 'imperial')).toBe('3:13');
});
