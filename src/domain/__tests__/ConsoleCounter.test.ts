import { ConsoleCounter, MAX_CALORIE_RATE_PER_SEC, MAX_DISTANCE_RATE_M_PER_SEC } from '../ConsoleCounter';

function createCounter(baselineValue: number, maxRatePerSec = MAX_DISTANCE_RATE_M_PER_SEC) {
  const counter = new ConsoleCounter(maxRatePerSec);
  counter.addValue(baselineValue, 0);
  return counter;
}

it('adds nothing for the first value', () => {
  expect(new ConsoleCounter(MAX_DISTANCE_RATE_M_PER_SEC).addValue(30, 1000)).toBeNull();
});

it('continues from the new value after a reset', () => {
  const counter = createCounter(112);

  const increases = [counter.addValue(0, 1000), counter.addValue(16, 2000)];

  expect(increases).toEqual([null, { amount: 16, fromMs: 1000, toMs: 2000 }]);
});

it('continues from the new value after a jump', () => {
  const counter = createCounter(0);

  const amounts = [counter.addValue(5000, 1000)?.amount, counter.addValue(5016, 2000)?.amount];

  expect(amounts).toEqual([undefined, 16]);
});

it('keeps its baseline across an absent value', () => {
  const counter = createCounter(10);

  counter.addValue(null, 1000);

  expect(counter.addValue(26, 2000)).toEqual({ amount: 16, fromMs: 0, toMs: 2000 });
});

it.each([
  { maxRatePerSec: MAX_DISTANCE_RATE_M_PER_SEC, elapsedMs: 100, limit: 40 },
  { maxRatePerSec: MAX_DISTANCE_RATE_M_PER_SEC, elapsedMs: 10_000, limit: 400 },
  { maxRatePerSec: MAX_CALORIE_RATE_PER_SEC, elapsedMs: 1000, limit: 3 },
])('accepts an increase of at most $limit in $elapsedMs ms', ({ maxRatePerSec, elapsedMs, limit }) => {
  const amounts = [limit, limit + 1].map(
    (value) => createCounter(0, maxRatePerSec).addValue(value, elapsedMs)?.amount,
  );

  expect(amounts).toEqual([limit, undefined]);
});
