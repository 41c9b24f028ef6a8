import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildBoundaries, buildStructure } from '@/test/support/buildRecording';
import { press } from '@/test/support/renderApp';

import {
  buildAttempt,
  buildEarlierAttempt,
  expectLabels,
  queryIntervalRows,
  renderRides,
  SUMMARY,
} from './sessionsFixture';

describe('Summary', () => {
  it('shows the totals, averages and maxima', async () => {
    await renderRides(SUMMARY, [buildAttempt()]);

    expectLabels(
      'Time, 1 minute 30 seconds',
      'Calories, 30',
      'Distance, 0.90 km',
      'Watts, average 317, maximum 500',
    );
  });

  it('shows the time in each zone', async () => {
    await renderRides(SUMMARY, [buildAttempt()]);

    expectLabels('Zone 2, 114–133, 0 seconds', 'Zone 3, 133–152, 1 minute 30 seconds');
  });

  it('shows watts by round and their consistency', async () => {
    await renderRides(SUMMARY, [buildAttempt()]);

    expectLabels('Watts by round. 500, 450, 400');
    expect(screen.getByText('91% consistent')).toBeOnTheScreen();
  });

  it('lists an interval in the rider’s units', async () => {
    await renderRides(SUMMARY, [buildAttempt()], { units: 'imperial' });

    expectLabels('Work 2, 20 seconds, 450 watts, 140 bpm, 10 calories, 0.12 mi, 2:41 per mi');
  });

  it('lists all 102 intervals on request', async () => {
    const structure = buildStructure({ rounds: 50, warmupSec: 60, cooldownSec: 60 });
    await renderRides(SUMMARY, [{ structure, segments: [{ durationSec: 1620 }] }]);

    await press('Show all 102 intervals');

    expect(queryIntervalRows()).toHaveLength(102);
  });

  it('shows only the analysis that is valid', async () => {
    await renderRides(SUMMARY, [buildAttempt()]);

    expectLabels(/^Power drop-off, 10.0 %/);
    expect(screen.queryByText('Aerobic drift')).toBeNull();
  });

  it('shows the time in Zone 2', async () => {
    const segments = [
      { durationSec: 90, hr: 120 },
      { durationSec: 30, hr: 140 },
    ];
    await renderRides(SUMMARY, [{ mode: 'zone2', segments }]);

    expectLabels('Time in Zone 2, 1 minute 30 seconds, 75%');
  });

  it('shows the time on target', async () => {
    await renderRides(SUMMARY, [{ ...buildAttempt(), structure: buildStructure({ targetWatts: 450 }) }]);

    expectLabels('Time on target, 20 seconds, 33%');
  });

  it('explains a ride without heart rate in place of its zones', async () => {
    await renderRides(SUMMARY, [{ segments: [{ durationSec: 90 }] }]);

    expect(screen.getByText('No heart rate')).toBeOnTheScreen();
    expect(screen.queryByText('Time in zones')).toBeNull();
  });

  it('shows the totals as missing when the bike sent nothing', async () => {
    await renderRides(SUMMARY, [{ segments: [{ durationSec: 90, watts: null }] }]);

    expectLabels('Calories, no data', 'Distance, no data', 'Average pace, no data');
  });

  it('shows no NaN or Infinity for a ride with no samples', async () => {
    await renderRides(SUMMARY, [
      { structure: buildStructure({ targetWatts: 200, workCalorieGoal: 5 }), segments: [] },
    ]);

    expectLabels('Watts, no data');
    expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
  });

  it('opens History on Done, with nothing to go back to', async () => {
    const { getPathname } = await renderRides(SUMMARY, [buildAttempt()]);

    await press('Done');

    expect(getPathname()).toBe('/history');
    expect(router.canDismiss()).toBe(false);
  });
});

describe('the score', () => {
  it('of a first attempt is no record', async () => {
    await renderRides(SUMMARY, [buildAttempt()]);

    expect(screen.getByText('First attempt')).toBeOnTheScreen();
    expect(screen.queryByText(/new record/i)).toBeNull();
  });

  it('shows its difference from the best attempt', async () => {
    await renderRides(SUMMARY, [buildEarlierAttempt(0.75), buildAttempt(0.5)]);

    expectLabels('Score, 30 cal');
    expect(screen.getByText('−15 cal')).toBeOnTheScreen();
  });

  it('is celebrated when it beats every earlier attempt', async () => {
    await renderRides(SUMMARY, [buildEarlierAttempt(0.25), buildAttempt(0.5)]);

    expect(screen.getByText('2 new records')).toBeOnTheScreen();
    expectLabels('Workout score, 30 cal, +15 cal', '1 min calories, 20 cal, +10 cal');
  });

  it('is replaced by the reason when the attempt is not ranked', async () => {
    await renderRides(SUMMARY, [{ ...buildAttempt(), pauses: [{ atSec: 25, durationMs: 5000 }] }]);

    expect(screen.getByText(/paused during the rounds/)).toBeOnTheScreen();
  });

  it('marks each round of a calorie goal made or missed', async () => {
    const structure = buildStructure({
      rounds: 2,
      workSec: 60,
      workCalorieGoal: 12,
      isRoundDurationFixed: true,
    });
    const boundaries = buildBoundaries([
      { kind: 'work', round: 1, durationSec: 48, endReason: 'goal' },
      { kind: 'work', round: 2, durationSec: 60 },
    ]);
    await renderRides(SUMMARY, [{ structure, boundaries, segments: [{ durationSec: 108 }] }]);

    expectLabels('Round 1 made', 'Round 2 missed');
  });

  it('counts a round that was not ridden as missed', async () => {
    const structure = buildStructure({ rounds: 3, workSec: 60, workCalorieGoal: 12 });
    const boundaries = buildBoundaries([{ kind: 'work', round: 1, durationSec: 48, endReason: 'goal' }]);
    await renderRides(SUMMARY, [{ structure, boundaries, segments: [{ durationSec: 48 }] }]);

    expect(screen.getByText('You reached 12 cal in 1 of 3 rounds')).toBeOnTheScreen();
  });
});
