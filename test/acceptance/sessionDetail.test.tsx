import { screen } from '@testing-library/react-native';

import { buildRoundSegments, buildSessionDetail, buildStructure } from '@/test/support/buildRecording';
import { press, renderApp } from '@/test/support/renderApp';

import { buildAttempt, DETAIL, expectLabels, renderRides, SUMMARY } from './sessionsFixture';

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
