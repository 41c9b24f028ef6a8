import { getEchoRpm, getEchoWatts } from '../echoPower';

it.each([
  [0, 0],
  [52, 166],
  [60, 240],
  [90, 753],
])('converts %i rpm to %i W', (rpm, watts) => {
  expect(getEchoWatts(rpm)).toBe(watts);
});

it('rounds an exact half watt up', () => {
  expect(getEchoWatts(65)).toBe(310);
});

it('returns the nearest whole cadence for a power between two cadences', () => {
  expect(getEchoRpm(200)).toBe(56);
});
