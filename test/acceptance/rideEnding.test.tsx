import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';

import { GET_READY_SEC } from '@/test/support/buildWorkout';
import { pressTwice } from '@/test/support/pressTwice';
import {
  advanceTime,
  LANDSCAPE,
  press,
  pressAndroidBack,
  renderApp,
  rotateTo,
} from '@/test/support/renderApp';
import { advanceSeconds, getReading, renderRideAt, startWorkout } from '@/test/support/renderRide';

const SUMMARY_PATH = /^\/summary\/.+/;
const WRITE_FAILURE = 'Can’t save to this phone';

const selectSessions = ({ platform }) => platform.database.selectRows('SELECT state FROM sessions');

async function runRouterAction(action) {
  act(action);
  await advanceTime();
}

describe('End', () => {
  it('records behind the confirmation, then opens Summary', async () => {
    await renderRideAt(60);

    await press('End');
    await advanceSeconds(7);
    await press('End and save');

    expect(getReading('Time, 1 minute 7 seconds')).toBeOnTheScreen();
  });

  it('goes on with the ride on Keep riding', async () => {
    await renderRideAt(60);

    await press('End');
    await press('Keep riding');
    await advanceSeconds(2);

    expect(getReading(/1 minute 2 seconds elapsed/)).toBeOnTheScreen();
  });

  it('returns to Train with nothing stored on Discard', async () => {
    const testApp = await startWorkout();
    await advanceSeconds(GET_READY_SEC + 3);

    await press('End');
    await press('Discard');

    expect(testApp.getPathname()).toBe('/');
    expect(await selectSessions(testApp)).toEqual([]);
  });

  it('keeps a short ride on Save', async () => {
    await renderRideAt(20);

    await press('End');
    await press('Save');

    expect(getReading('Time, 20 seconds')).toBeOnTheScreen();
  });

  it('stops offering Discard when the ride reaches one minute behind the dialog', async () => {
    await renderRideAt(59);
    await press('End');
    expect(screen.getByText('Discard?')).toBeOnTheScreen();

    await advanceSeconds(1);

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  it('keeps its dialog through a rotation', async () => {
    await renderRideAt(60);
    await press('End');

    await rotateTo(LANDSCAPE);

    expect(screen.getByText('End this ride?')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  it('on Start opens one live screen', async () => {
    await renderApp({ prepare: ({ app, bike }) => app.devices.connect(bike.device) });

    await pressTwice('Start');

    expect(screen.getAllByText('Pause', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('on Pause leaves the ride paused', async () => {
    await renderRideAt(5);

    await press('Pause');
    await press('Resume');

    expect(getReading(/^Paused/)).toBeOnTheScreen();
  });

  it('on Skip while paused skips one interval', async () => {
    await renderRideAt(2, { structure: {} });
    await press('Pause');

    await pressTwice('Skip');

    expect(getReading(/^Paused, Rest 1/)).toBeOnTheScreen();
  });

  it('on End opens one dialog', async () => {
    await renderRideAt(60);

    await pressTwice('End');
    await press('Keep riding');

    expect(screen.queryByText('End this ride?')).toBeNull();
  });

  it('on End and save stores one ride', async () => {
    const testApp = await renderRideAt(60);
    await press('End');

    await pressTwice('End and save');

    expect(await selectSessions(testApp)).toEqual([{ state: 'finished' }]);
  });
});

describe('a workout that finishes by itself', () => {
  it('leaves only Train under Summary', async () => {
    const { getPathname } = await startWorkout({ rounds: 1, workSec: 5, restSec: 0 });
    await advanceSeconds(GET_READY_SEC + 5);
    expect(getPathname()).toMatch(SUMMARY_PATH);

    await runRouterAction(router.back);

    expect(getPathname()).toBe('/');
    expect(router.canDismiss()).toBe(false);
  });

  it('replaces Scan with Summary', async () => {
    const { getPathname } = await renderRideAt(88, { structure: {} });
    await runRouterAction(() => router.navigate('/scan'));

    await advanceSeconds(2);

    expect(getPathname()).toMatch(SUMMARY_PATH);
  });

  it('closes an open End dialog', async () => {
    await renderRideAt(88, { structure: {} });
    await press('End');

    await advanceSeconds(2);

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});

describe('a write failure', () => {
  it('shows an error and keeps the live values', async () => {
    const { platform } = await renderRideAt(5);

    platform.database.writeError = new Error('database or disk is full');
    await advanceSeconds(5);

    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(getReading('Power, 200 watts')).toBeOnTheScreen();
  });

  it('at End holds the whole ride until a retry succeeds', async () => {
    const { platform } = await renderRideAt(60);
    platform.database.writeError = new Error('database or disk is full');
    await advanceSeconds(5);
    await press('End');
    await press('End and save');
    expect(getReading(/^Ended, Not saved yet/)).toBeOnTheScreen();

    platform.database.writeError = null;
    await press('Retry');

    expect(getReading('Time, 1 minute 5 seconds')).toBeOnTheScreen();
  });
});

describe('the live route', () => {
  it('leads to Train when there is no ride', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/live' });

    expect(getPathname()).toBe('/');
  });

  it('opens when the screens mount during a ride', async () => {
    const { getPathname } = await renderApp({ prepare: ({ app }) => app.rides.startRide({ mode: 'free' }) });

    expect(getPathname()).toBe('/live');
  });

  it.each(['/history', '/about'])('returns, once, after a link to %s', async (path) => {
    const { getPathname } = await renderRideAt(5);

    await runRouterAction(() => router.navigate(path));

    expect(getPathname()).toBe('/live');
    expect(screen.getAllByText('Pause', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('returns after a rendering fault, with the time in between recorded', async () => {
    await renderRideAt(-1, { structure: {} });
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockImplementationOnce(() => {
      throw new Error('injected rendering fault');
    });
    await advanceSeconds(1);
    logError.mockRestore();

    await advanceSeconds(12);
    await press('Reload screen');

    expect(getReading('Elapsed, 12 seconds')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    it('asks before it ends the ride', async () => {
      await renderRideAt(60);

      await pressAndroidBack();

      expect(screen.getByText('End this ride?')).toBeOnTheScreen();
    });

    it('closes the confirmation on a second press, and the ride goes on', async () => {
      await renderRideAt(60);

      await pressAndroidBack();
      await pressAndroidBack();
      await advanceSeconds(1);

      expect(getReading(/1 minute 1 second elapsed/)).toBeOnTheScreen();
    });

    it('closes Scan without asking to end the ride', async () => {
      await renderRideAt(5);
      await runRouterAction(() => router.navigate('/scan'));

      await pressAndroidBack();

      expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    });
  });
}
