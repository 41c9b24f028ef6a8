import { PaceWindow } from '../PaceWindow';

function getPaceSecPerKm(speedsKmh: readonly (number | null)[]) {
  const window = new PaceWindow();
  for (const speedKmh of speedsKmh) window.addSpeed(speedKmh);
  return window.getPaceSecPerKm();
}

it('divides time by distance over the seconds so far', () => {
  expect(getPaceSecPerKm([20, 40])).toBe(120);
});

it('covers exactly the last 30 s', () => {
  expect(getPaceSecPerKm([100, 59, ...Array(29).fill(29)])).toBe(120);
});

it('leaves out seconds with no speed', () => {
  expect(getPaceSecPerKm([36, null, null, 36])).toBe(100);
});

it.each([[[]], [[0, 0]], [[null]]])('has no pace for the speeds %j', (speedsKmh) => {
  expect(getPaceSecPerKm(speedsKmh)).toBeNull();
});
