import { FakeAppState } from '@/dev/FakeAppState';
import { VirtualClock } from '@/dev/VirtualClock';

import { createSuspensionAwareClock } from '../suspensionAwareClock';

function createClocks({ isForeground }: { isForeground: boolean }) {
  const clock = new VirtualClock();
  const appState = new FakeAppState();
  appState.setForeground(isForeground);
  return { clock, appState, getNowMs: createSuspensionAwareClock(clock, appState) };
}

it('adds a sleep in the background once', () => {
  const { clock, getNowMs } = createClocks({ isForeground: false });

  clock.advanceWithoutTimers(1000);
  clock.shiftWallClock(30_000);

  expect([getNowMs(), getNowMs()]).toEqual([31_000, 31_000]);
});

it('adds up sleeps that are each shorter than the tolerance', () => {
  const { clock, getNowMs } = createClocks({ isForeground: false });

  const times = [1, 2, 3].map(() => {
    clock.shiftWallClock(100);
    return getNowMs();
  });

  expect(times).toEqual([0, 0, 300]);
});

it('measures a sleep that follows a backward clock change', () => {
  const { clock, getNowMs } = createClocks({ isForeground: false });
  clock.shiftWallClock(-3_600_000);
  const timeAfterChangeMs = getNowMs();

  clock.shiftWallClock(5000);

  expect([timeAfterChangeMs, getNowMs()]).toEqual([0, 5000]);
});

it('ignores a clock change made just before the move to the background', () => {
  const { clock, appState, getNowMs } = createClocks({ isForeground: true });

  clock.shiftWallClock(3_600_000);
  appState.setForeground(false);

  expect([getNowMs(), getNowMs()]).toEqual([0, 0]);
});
