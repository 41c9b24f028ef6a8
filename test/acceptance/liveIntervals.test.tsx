import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { INTERVAL_FILLS } from '@/src/theme/tokens';
import { GET_READY_SEC } from '@/test/support/buildWorkout';
import { press } from '@/test/support/renderApp';
import {
  advanceSeconds,
  getReading,
  renderRideAt,
  startRideHeadless,
  startWorkout,
} from '@/test/support/renderRide';

const countDownTo = (atSec, kind) => [
  [atSec - 3, 'countdown'],
  [atSec - 2, 'countdown'],
  [atSec - 1, 'countdown'],
  [atSec, kind],
];

describe('a three-round workout of 20 s and 10 s at 200 W', () => {
  it('check 5: Summary lists 6 intervals, and each work interval averages 200 W', async () => {
    await startWorkout();

    await advanceSeconds(GET_READY_SEC + 90);

    expect(screen.getAllByRole('button', { name: /^(Work|Rest) \d,/ })).toHaveLength(6);
    expect(screen.getAllByRole('button', { name: /^Work \d, 20 seconds, 200 watts/ })).toHaveLength(3);
  });

  it('check 5: cues play 3, 2 and 1 s before each transition and at the transition', async () => {
    const { platform, clock } = await startWorkout();
    const firstRoundMs = clock.getMonotonicMs() + GET_READY_SEC * 1000;

    await advanceSeconds(GET_READY_SEC + 90);

    expect(
      platform.effects.playedCues.map(({ kind, monotonicMs }) => [(monotonicMs - firstRoundMs) / 1000, kind]),
    ).toEqual([
      ...countDownTo(0, 'workStart'),
      ...countDownTo(20, 'restStart'),
      ...countDownTo(30, 'workStart'),
      ...countDownTo(50, 'restStart'),
      ...countDownTo(60, 'workStart'),
      ...countDownTo(80, 'restStart'),
      ...countDownTo(90, 'complete'),
    ]);
  });
});

describe('banner', () => {
  it('opens with Get ready, the first step and the workout name', async () => {
    await renderRideAt(-4, { structure: { warmupSec: 60 } });

    expect(getReading('Get ready, Next: Warm-up 1:00, 4 seconds, Friday Finisher')).toBeOnTheScreen();
  });

  it('shows the round and the countdown in the work colour', async () => {
    await renderRideAt(42, { structure: {} });

    expect(getReading(/^Work, Round 2 of 3, 8 seconds left/)).toHaveStyle({
      backgroundColor: INTERVAL_FILLS.work,
    });
  });

  it('shows the finished round and the next step during a rest', async () => {
    await renderRideAt(22, { structure: {} });

    expect(getReading(/^Rest, Round 1 of 3/)).toHaveTextContent(/200 W · [1-9] cal.*Next: Work 0:20/);
  });

  it('counts a calorie goal down beside the time limit', async () => {
    const { app } = await renderRideAt(26, { structure: { workSec: 120, workCalorieGoal: 50 } });

    const caloriesToGo = 50 - app.rides.store.getState().stepCalories;
    expect(getReading(/^Work/)).toHaveTextContent(new RegExp(`${caloriesToGo}cal to go.*1:34 left`));
  });

  it('projects the score of a one-round test', async () => {
    await renderRideAt(30, { structure: { rounds: 1, workSec: 600 } });

    expect(screen.getByText(/^Projected \d+ cal$/)).toBeOnTheScreen();
  });

  it.each([
    [600, /\d+ calories ahead of your best/],
    [20, /\d+ calories behind your best/],
  ])('races a best of 200 W at %d W', async (watts, expectedLabel) => {
    await renderRideAt(30, {
      structure: { rounds: 1, workSec: 30, restSec: 0 },
      async prepare(testApp) {
        testApp.bike.setSteadyWatts(watts);
        await startRideHeadless(testApp);
        await testApp.clock.advance((GET_READY_SEC + 25) * 1000);
      },
    });

    expect(getReading(expectedLabel)).toBeOnTheScreen();
  });

  it('announces each phase once', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await renderRideAt(-1, { structure: { workSec: 5, restSec: 2 } });

    for (const durationSec of [1, 2, 3, 2]) await advanceSeconds(durationSec);

    expect(announce.mock.calls.flat()).toEqual([
      'Get ready',
      'Work, Round 1 of 3',
      'Rest, Round 1 of 3',
      'Work, Round 2 of 3',
    ]);
  });
});

describe('flash', () => {
  it('does not repeat a transition from before the screen opened', async () => {
    await renderRideAt(21, { structure: {} });

    expect(screen.queryByTestId('transition-flash')).toBeNull();
  });

  it('takes the colour of the new phase', async () => {
    await renderRideAt(19, { structure: {} });

    await advanceSeconds(1);

    expect(screen.getByTestId('transition-flash')).toHaveStyle({ backgroundColor: INTERVAL_FILLS.rest });
  });
});

describe('tiles during work', () => {
  it('show the last round’s watts beside the power', async () => {
    const { bike } = await renderRideAt(30, { structure: {} });

    bike.setSteadyWatts(240);
    await advanceSeconds(2);

    expect(getReading('Power, 240 watts, last round 200 watts')).toBeOnTheScreen();
  });

  it.each([
    [230, 'below target'],
    [205, 'on target'],
    [180, 'above target'],
  ])('compare 200 W with a target of %d W', async (targetWatts, expectedText) => {
    await renderRideAt(2, { structure: { targetWatts } });

    expect(getReading(`Power, 200 watts, ${expectedText}`)).toBeOnTheScreen();
  });

  it.each([
    [3, (total, interval) => `CaloriesRound${total}+${interval}`],
    [1, (total, interval) => `Work calTotal${interval}${total}`],
  ])('order the total and the interval’s calories for %d rounds', async (rounds, getExpectedText) => {
    const { app } = await renderRideAt(45, { structure: { rounds, warmupSec: 30 } });

    const { calories, stepCalories } = app.rides.store.getState();
    expect(getReading(/^Calories/)).toHaveTextContent(getExpectedText(calories, stepCalories));
  });
});

describe('Skip', () => {
  it('is disabled during Get ready', async () => {
    await renderRideAt(-4, { structure: {} });

    expect(screen.getByRole('button', { name: 'Skip' })).toBeDisabled();
  });

  it('counts down before it takes effect', async () => {
    await renderRideAt(2, { structure: {} });

    await press('Skip');
    await advanceSeconds(2);
    expect(getReading(/^Work, Skipping…, 1 second/)).toBeOnTheScreen();

    await advanceSeconds(1);
    expect(getReading(/^Rest, Round 1 of 3/)).toBeOnTheScreen();
  });

  it('names the rest that follows skipped work in a fixed round', async () => {
    await renderRideAt(2, {
      structure: { workSec: 60, restSec: 0, workCalorieGoal: 12, isRoundDurationFixed: true },
    });

    await press('Skip');

    expect(getReading(/Skipping….*Next: Rest/)).toBeOnTheScreen();
  });

  it('can be cancelled during the count', async () => {
    await renderRideAt(2, { structure: {} });
    await press('Skip');
    await advanceSeconds(1);

    await press('Cancel');
    await advanceSeconds(3);

    expect(getReading(/^Work, Round 1 of 3, 14 seconds left/)).toBeOnTheScreen();
  });

  it('acts at once while paused', async () => {
    await renderRideAt(2, { structure: {} });
    await press('Pause');

    await press('Skip');

    expect(getReading(/^Paused, Rest 1, 10 seconds left/)).toBeOnTheScreen();
  });
});
