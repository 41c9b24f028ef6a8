import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildBoundaries,
  buildRoundSegments,
  buildSessionDetail,
  buildStructure,
  RIDE_START_MS,
  type RideOptions,
} from '@/test/support/buildRecording';
import { press, renderApp } from '@/test/support/renderApp';

const SUMMARY = '/summary/ride-1';
const DETAIL = '/session/ride-1';

/** Rounds of 500, 450 and 400 W that score 60 × `caloriesPerSec`. */
const buildAttempt = (caloriesPerSec = 0.5): RideOptions => ({
  structure: buildStructure(),
  segments: buildRoundSegments([500, 450, 400].map((watts) => ({ watts, caloriesPerSec, hr: 140 }))),
});
const buildEarlierAttempt = (caloriesPerSec: number) => ({
  ...buildAttempt(caloriesPerSec),
  id: 'earlier',
  startedAt: RIDE_START_MS - 86_400_000,
});

function renderRides(initialUrl: string, rides: RideOptions[], settings = {}) {
  return renderApp({
    initialUrl,
    async prepare({ app }) {
      await app.settings.update(settings);
      for (const ride of rides) {
        await app.sessionRepository.saveFinishedSession(buildSessionDetail(ride), { storedSampleCount: 0 });
      }
    },
  });
}

function expectLabels(...labels: (string | RegExp)[]) {
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

const queryIntervalRows = () => screen.queryAllByLabelText(/^(Warm-up|Work \d+|Rest \d+|Cool-down), /);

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

    expectLabels('Calories, --');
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

describe('Delete', () => {
  it('asks first, and says that the health record stays', async () => {
    await renderRides(DETAIL, [buildAttempt()]);

    await press('Delete ride');

    expect(screen.getByText(/Apple Health record stays/)).toBeOnTheScreen();
  });

  it('keeps the ride when the rider declines', async () => {
    const { app } = await renderRides(DETAIL, [buildAttempt()]);
    await press('Delete ride');

    await press('Keep ride');

    expect(await app.sessions.getSessionDetail('ride-1')).not.toBeNull();
  });

  it('removes the ride from Summary and opens History', async () => {
    const { app, getPathname } = await renderRides(SUMMARY, [buildAttempt()]);
    await press('Delete');

    await press('Delete');

    expect(await app.sessions.getSessionDetail('ride-1')).toBeNull();
    expect(getPathname()).toBe('/history');
  });

  it('reports a failure and stays on the ride', async () => {
    const { platform, getPathname } = await renderRides(DETAIL, [buildAttempt()]);
    platform.database.writeError = new Error('disk I/O error');
    await press('Delete ride');

    await press('Delete');

    expect(screen.getByText(/wasn’t deleted/)).toBeOnTheScreen();
    expect(getPathname()).toBe(DETAIL);
  });
});

describe('Session Detail', () => {
  it('leads from an unknown ride to History', async () => {
    const { getPathname } = await renderRides(DETAIL, []);

    await press('Go to History');

    expect(getPathname()).toBe('/history');
  });

  it('loads on a retry after a failed read', async () => {
    await renderApp({
      initialUrl: DETAIL,
      async prepare({ app }) {
        await app.sessionRepository.saveFinishedSession(buildSessionDetail(buildAttempt()), {
          storedSampleCount: 0,
        });
        jest.spyOn(app.sessions, 'getSessionDetail').mockRejectedValueOnce(new Error('disk I/O error'));
      },
    });

    await press('Try again');

    expectLabels('Calories, 30');
  });
});

describe('Interval Detail', () => {
  it('compares a work interval with the other rounds', async () => {
    await renderRides(DETAIL, [buildAttempt()]);

    await press(/^Work 1,/);

    expectLabels('Watts, 500, other rounds 425, +75');
  });

  it('moves to the next interval', async () => {
    await renderRides(`${DETAIL}/interval/0`, [buildAttempt()]);

    await press('Next');

    expect(screen.getByRole('heading', { name: 'Rest 1' })).toBeOnTheScreen();
  });

  it('goes back to the ride, not to the previous interval', async () => {
    const { getPathname } = await renderRides(DETAIL, [buildAttempt()]);
    await press(/^Work 2,/);
    await press('Previous');

    await press('Back');

    expect(getPathname()).toBe(DETAIL);
  });

  it.each([
    ['Previous', 0],
    ['Next', 5],
  ])('disables %s at index %i', async (name, index) => {
    await renderRides(`${DETAIL}/interval/${index}`, [buildAttempt()]);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('explains an interval without bike data', async () => {
    const segments = buildRoundSegments([{ watts: null }, {}, {}]);
    await renderRides(`${DETAIL}/interval/0`, [{ structure: buildStructure(), segments }]);

    expect(screen.getByText('No power data')).toBeOnTheScreen();
  });

  it.each(['6', 'first'])('does not find the index %s', async (index) => {
    await renderRides(`${DETAIL}/interval/${index}`, [buildAttempt()]);

    expect(screen.getByText('Interval not found')).toBeOnTheScreen();
  });
});
