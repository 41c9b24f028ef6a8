import fc from 'fast-check';

import { buildSessionDetail, type RideOptions } from '@/test/support/buildRecording';
import { startFreeRide } from '@/test/support/launchRideFixture';

import { BEST_SIZES } from '../bests';
import type { Best, SessionDetail } from '../session';
import { getMaximum, getSum } from '../statistics';

function getBestValue({ bests }: SessionDetail, kind: Best['kind'], size: number) {
  return bests.find((best) => best.kind === kind && best.size === size)?.value ?? null;
}

const findBestValue = (options: RideOptions, kind: Best['kind'], size: number) =>
  getBestValue(buildSessionDetail(options), kind, size);

function findBestWattsByBruteForce({ samples, pauses }: SessionDetail, windowSec: number) {
  const means = [];
  for (let startSec = 0; startSec + windowSec <= samples.length; startSec += 1) {
    const window = samples.slice(startSec, startSec + windowSec);
    const isSplit = window.slice(1).some(({ tSec }) => pauses.some(({ atSec }) => atSec === tSec));
    if (!isSplit) means.push(getSum(window.map(({ watts }) => watts ?? 0)) / windowSec);
  }
  return getMaximum(means);
}

describe('best power', () => {
  it('equals a brute-force search', () => {
    const segment = fc.record({
      durationSec: fc.integer({ min: 1, max: 20 }),
      watts: fc.option(fc.integer({ min: 0, max: 3000 })),
    });
    const pauseSeconds = fc.uniqueArray(fc.nat(300), { maxLength: 3 });

    fc.assert(
      fc.property(fc.array(segment, { maxLength: 40, size: 'max' }), pauseSeconds, (segments, seconds) => {
        const pauses = seconds.sort((a, b) => a - b).map((atSec) => ({ atSec, durationMs: 1000 }));
        const detail = buildSessionDetail({ segments, pauses });

        expect(BEST_SIZES.power.map((size) => getBestValue(detail, 'power', size))).toEqual(
          BEST_SIZES.power.map((size) => findBestWattsByBruteForce(detail, size)),
        );
      }),
    );
  });

  it('never joins the efforts on both sides of a pause', () => {
    const segments = [
      { durationSec: 5, watts: 100 },
      { durationSec: 10, watts: 900 },
      { durationSec: 5, watts: 100 },
    ];

    expect(findBestValue({ segments, pauses: [{ atSec: 10, durationMs: 60_000 }] }, 'power', 10)).toBe(500);
  });

  it('counts a missing sample as 0 W', () => {
    const segments = [
      { durationSec: 5, watts: 900 },
      { durationSec: 5, watts: null },
    ];

    expect(findBestValue({ segments }, 'power', 10)).toBe(450);
  });

  it('omits a window that is longer than the ride', () => {
    expect(findBestValue({ segments: [{ durationSec: 59 }] }, 'power', 60)).toBeNull();
  });
});

describe('best calories', () => {
  const sprintRide = [{ durationSec: 100 }, { durationSec: 40, caloriesPerSec: 1 }, { durationSec: 100 }];
  const dropoutRide = [{ durationSec: 40 }, { durationSec: 200, watts: null }, { durationSec: 40 }];

  it('finds the most calories in 60 s', () => {
    expect(findBestValue({ segments: sprintRide }, 'calories', 60)).toBe(45);
  });

  it('finds the least time for 50 calories', () => {
    // The counter moves in whole calories, so the window starts 1 s before a step.
    expect(findBestValue({ segments: sprintRide }, 'time', 50)).toBe(77);
  });

  it('does not credit the calories of a dropout to the second in which they arrive', () => {
    expect(findBestValue({ segments: dropoutRide }, 'calories', 60)).toBe(15);
  });

  it('omits a calorie goal that is reached only across a pause', () => {
    const pauses = [{ atSec: 120, durationMs: 1000 }];

    expect(findBestValue({ segments: sprintRide, pauses }, 'time', 50)).toBeNull();
  });
});

describe('a recorded ride at 1 cal/s whose bike goes silent for 8 s after a 900 W packet', () => {
  let detail: SessionDetail;

  beforeAll(async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(30);
    await fixture.pedalSeconds(1, { watts: 900 });
    await fixture.clock.advance(8000);
    fixture.counters.totalCalories += 8;
    await fixture.pedalSeconds(80);
    detail = await fixture.endRide();
    fixture.app.stop();
  });

  it('counts that packet for one second of best power', () => {
    expect(getBestValue(detail, 'power', 5)).toBe((4 * 200 + 900) / 5);
  });

  it('gains no calories in 60 s', () => {
    expect(getBestValue(detail, 'calories', 60)).toBe(60);
  });

  it('gains no time for 50 calories', () => {
    expect(getBestValue(detail, 'time', 50)).toBe(50);
  });
});
