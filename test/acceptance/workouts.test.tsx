import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { SAVED_DURATION_MS } from '@/components/ui/FormScreen';
import { PRESET_WORKOUTS } from '@/src/domain/presets';
import {
  buildRoundSegments,
  buildSessionDetail,
  buildStructure,
  RIDE_START_MS,
} from '@/test/support/buildRecording';
import { buildWorkout } from '@/test/support/buildWorkout';
import { getField, saveForm, typeInto } from '@/test/support/formActions';
import { pressTwice } from '@/test/support/pressTwice';
import { advanceTime, press, pressAndroidBack, renderApp } from '@/test/support/renderApp';

const WORKOUT = buildWorkout();
const [TABATA] = PRESET_WORKOUTS;

async function openNewWorkout() {
  const testApp = await renderApp({ initialUrl: '/workout/edit' });
  typeInto('Name', 'Finisher');
  return testApp;
}

/** Opens the detail view of a stored workout that has one ride per entry of `caloriesPerSec`, oldest first. */
function openStoredWorkout({ name = WORKOUT.name, caloriesPerSec = [] } = {}) {
  return renderApp({
    initialUrl: `/workout/${WORKOUT.id}`,
    async prepare({ app }) {
      await app.workouts.saveWorkout({ ...WORKOUT, name }, WORKOUT.id);
      for (const [index, rate] of caloriesPerSec.entries()) {
        const detail = buildSessionDetail({
          id: `ride-${index}`,
          startedAt: RIDE_START_MS + index * 100_000,
          structure: buildStructure(),
          segments: buildRoundSegments(Array(WORKOUT.rounds).fill({ caloriesPerSec: rate })),
        });
        await app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
      }
    },
  });
}

describe('editor', () => {
  it('check 4: blocks Save with an error on the field when rounds is 0', async () => {
    const { app, getPathname } = await openNewWorkout();
    typeInto('Rounds', '0');

    await saveForm();

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 50 rounds');
    expect(getField('Rounds')).toHaveProp('accessibilityHint', 'Enter 1 to 50 rounds');
    expect(getField('Rounds')).toHaveDisplayValue('0');
    expect(getPathname()).toBe('/workout/edit');
    expect(await app.workouts.listCustomWorkouts()).toEqual([]);
  });

  it('saves typed and stepped values, and opens the new workout', async () => {
    const { app, getPathname } = await openNewWorkout();
    await press('Increase Rounds');
    typeInto('Work', '1:30');
    await press(/^Calorie goal/, 'switch');
    await press(/^Every minute/, 'switch');

    await saveForm();

    const [workout] = await app.workouts.listCustomWorkouts();
    expect(workout).toMatchObject({
      rounds: 9,
      workSec: 90,
      workCalorieGoal: 10,
      isRoundDurationFixed: true,
    });
    expect(getPathname()).toBe(`/workout/${workout.id}`);
  });

  it('updates the total as the rider types', async () => {
    await openNewWorkout();

    typeInto('Rounds', '12');

    expect(screen.getByLabelText('Total, 12 minutes')).toBeOnTheScreen();
  });

  it('shows an error only once the rider leaves the field', async () => {
    await openNewWorkout();
    typeInto('Work', '1:');
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(getField('Work'), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent(/minutes and seconds/);
  });

  it('shows typed seconds as minutes and seconds once the rider leaves the field', async () => {
    await openNewWorkout();
    typeInto('Work', '90');

    fireEvent(getField('Work'), 'blur');

    expect(getField('Work')).toHaveDisplayValue('1:30');
  });

  it('shows the rpm of a watt target', async () => {
    await openNewWorkout();
    await press(/^Watt target/, 'switch');

    typeInto('Watts', '240');

    expect(screen.getByText('About 60 rpm')).toBeOnTheScreen();
  });

  it('saves one workout on a double tap', async () => {
    const { app } = await openNewWorkout();

    await pressTwice('Save');
    await advanceTime(SAVED_DURATION_MS);

    expect(await app.workouts.listCustomWorkouts()).toHaveLength(1);
  });

  it('keeps the form after a failed save, and saves it on a retry', async () => {
    const { app, platform } = await openNewWorkout();
    jest.spyOn(platform.database, 'run').mockRejectedValueOnce(new Error('database or disk is full'));
    await saveForm();
    expect(screen.getByText(/Couldn’t save this workout/)).toBeOnTheScreen();

    await saveForm();

    expect(await app.workouts.listCustomWorkouts()).toMatchObject([{ name: 'Finisher' }]);
  });

  it('shows an edit in the detail view', async () => {
    await openStoredWorkout();
    await press('Edit workout');
    typeInto('Rounds', '5');

    await saveForm();

    expect(screen.getByText('5 × 0:20')).toBeOnTheScreen();
  });
});

describe('leaving the editor', () => {
  async function editStoredWorkout() {
    const testApp = await openStoredWorkout();
    await press('Edit workout');
    typeInto('Rounds', '5');
    return testApp;
  }

  it('does not ask when nothing differs', async () => {
    const { getPathname } = await editStoredWorkout();
    typeInto('Rounds', '3');

    await press('Close');

    expect(getPathname()).toBe(`/workout/${WORKOUT.id}`);
  });

  it('keeps the changes on Keep editing', async () => {
    await editStoredWorkout();
    await press('Close');

    await press('Keep editing');

    expect(getField('Rounds')).toHaveDisplayValue('5');
  });

  it('drops the changes on Discard', async () => {
    await editStoredWorkout();
    await press('Close');

    await press('Discard');

    expect(screen.getByText('3 × 0:20')).toBeOnTheScreen();
  });

  it('asks on the system’s back action', async () => {
    await editStoredWorkout();

    if (Platform.OS === 'android') await pressAndroidBack();
    else act(() => router.back());

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('returns to the list after a confirmed deletion, without asking about changes', async () => {
    const { getPathname } = await editStoredWorkout();
    await press('Delete workout');

    await pressTwice('Delete');

    expect(getPathname()).toBe('/workouts');
    expect(screen.getByText('Build your own')).toBeOnTheScreen();
  });

  it('keeps the workout when its deletion is cancelled', async () => {
    const { app } = await editStoredWorkout();
    await press('Delete workout');

    await press('Cancel');

    expect(await app.workouts.listCustomWorkouts()).toHaveLength(1);
  });
});

describe('detail view', () => {
  it('disables Start and leads to Scan without a bike', async () => {
    const { getPathname } = await renderApp({ initialUrl: `/workout/${TABATA.id}` });
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();

    await press('Scan');

    expect(getPathname()).toBe('/scan');
  });

  it('shows a name with quotes, emoji and right-to-left text unchanged', async () => {
    const name = `Rob's "🔥" تمرين <b>`;

    await openStoredWorkout({ name });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('shows the best and latest scores', async () => {
    await openStoredWorkout({ caloriesPerSec: [0.25, 1, 0.5] });

    expect(screen.getByRole('button', { name: /^Best, 60 cal/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Latest, 30 cal, .*−30 cal/ })).toBeOnTheScreen();
  });

  it('duplicates a preset into a custom workout', async () => {
    const { app } = await renderApp({ initialUrl: `/workout/${TABATA.id}` });
    await press('Duplicate');

    await saveForm();

    expect(await app.workouts.listCustomWorkouts()).toMatchObject([
      { name: 'Tabata 20/10 copy', isPreset: false, rounds: 8, workSec: 20, warmupSec: 300 },
    ]);
  });

  it('offers no form for a preset that a link opens in the editor', async () => {
    await renderApp({ initialUrl: `/workout/edit?id=${TABATA.id}` });

    expect(screen.getByText('Presets can’t be edited')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

it.each(['/workout/missing', '/workout/edit?id=missing', '/workout/edit?copyOf=missing'])(
  'says that the workout of the link %s is not found',
  async (initialUrl) => {
    await renderApp({ initialUrl });

    expect(screen.getByText('Workout not found')).toBeOnTheScreen();
  },
);

it('lists a workout of two hours or more in hours and minutes', async () => {
  const longWorkout = buildWorkout({ rounds: 3, workSec: 3140, restSec: 0 });

  await renderApp({
    initialUrl: '/workouts',
    prepare: ({ app }) => app.workouts.saveWorkout(longWorkout, longWorkout.id),
  });

  expect(screen.getByText('2 h')).toBeOnTheScreen();
  expect(screen.getByText('37 min')).toBeOnTheScreen();
});
