import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { version } from '@/package.json';
import { buildSessionDetail } from '@/test/support/buildRecording';
import { getField, saveForm, typeInto } from '@/test/support/formActions';
import { advanceTime, press, renderApp } from '@/test/support/renderApp';

function openSettings(changes = {}) {
  return renderApp({ initialUrl: '/settings', prepare: ({ app }) => app.settings.update(changes) });
}

/** The segmented control is one native view on iOS, and a row of buttons on Android. */
function selectMiles() {
  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button', { name: 'mi' }));
  else fireEvent(screen.getByTestId('units'), 'change', { nativeEvent: { selectedSegmentIndex: 1 } });
}

describe('zone editor', () => {
  async function openZoneEditor(changes = {}) {
    const testApp = await openSettings(changes);
    await press(/^Zones/);
    return testApp;
  }

  it('shows the ranges in bpm as the rider types', async () => {
    await openZoneEditor();

    typeInto('Max heart rate', '200');

    expect(screen.getByLabelText('Zone 3, 140–160 bpm')).toBeOnTheScreen();
  });

  it('shows saved zones in Settings, with a Zone 2 range that follows them', async () => {
    await openZoneEditor();
    typeInto('Max heart rate', '200');
    typeInto('Zone 2 upper percent', '72,5');

    await saveForm();

    expect(screen.getByText('Max heart rate 200 bpm')).toBeOnTheScreen();
    expect(screen.getByText('120–145 bpm')).toBeOnTheScreen();
  });

  it('confirms the default max heart rate on a Save without changes', async () => {
    const { app } = await openZoneEditor();

    await saveForm();

    expect(app.settings.store.getState()).toMatchObject({ maxHr: 190, isMaxHrSet: true });
  });

  it('blocks Save when the bounds do not increase', async () => {
    const { app } = await openZoneEditor();
    typeInto('Zone 3 upper percent', '70');

    await saveForm();

    expect(screen.getByRole('alert')).toHaveTextContent('Enter more than zone 2’s 70%');
    expect(app.settings.store.getState().zoneUpperPct).toEqual([60, 70, 80, 90]);
  });

  it('resets the fields to the defaults', async () => {
    await openZoneEditor({ maxHr: 170, zoneUpperPct: [50, 65, 75, 85] });

    await press('Reset to defaults');

    expect(getField('Max heart rate')).toHaveDisplayValue('190');
    expect(getField('Zone 1 upper percent')).toHaveDisplayValue('60');
  });
});

describe('Zone 2 range editor', () => {
  it('stops following the zones when a bound changes', async () => {
    const { app } = await openSettings();
    await press(/^Zone 2 range/);
    typeInto('Low end', '120');

    await saveForm();

    expect(app.settings.store.getState()).toMatchObject({ zone2LowBpm: 120, zone2HighBpm: 133 });
  });

  it('follows the zones again when its switch is turned on', async () => {
    const { app } = await openSettings({ zone2LowBpm: 120, zone2HighBpm: 135 });
    await press(/^Zone 2 range/);
    await press(/^Follow my zones/, 'switch');

    await saveForm();

    expect(app.settings.store.getState()).toMatchObject({ zone2LowBpm: null, zone2HighBpm: null });
  });
});

it('shows a ride in miles after the units are switched', async () => {
  const { app } = await openSettings();
  const detail = buildSessionDetail({ segments: [{ durationSec: 161, metersPerSec: 10 }] });
  await act(() => app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 }));

  selectMiles();
  act(() => router.navigate(`/session/${detail.session.id}`));
  await advanceTime();

  expect(screen.getByLabelText('Distance, 1.00 mi')).toBeOnTheScreen();
});

describe('audio cues', () => {
  it('stores the switch', async () => {
    const { app } = await openSettings();

    await press(/^Audio cues/, 'switch');

    expect(app.settings.store.getState().audioCues).toBe(false);
  });

  it('plays a countdown into work on Test', async () => {
    const { effects } = (await openSettings()).platform;
    await press('Test audio cues');
    expect(effects.isCuePlayerPrepared).toBe(true);

    await advanceTime(5000);

    expect(effects.playedCues.map(({ kind }) => kind)).toEqual([
      'countdown',
      'countdown',
      'countdown',
      'workStart',
    ]);
    expect(effects.isCuePlayerPrepared).toBe(false);
  });

  it('stops the test and releases the player when the rider leaves Settings', async () => {
    const { effects } = (await openSettings()).platform;
    await press('Test audio cues');

    await press('Train', 'tab');

    expect(effects.isCuePlayerPrepared).toBe(false);
    await advanceTime(5000);
    expect(effects.playedCues).toEqual([]);
  });
});

it('forgets a device after a confirmation', async () => {
  await renderApp({ initialUrl: '/settings', prepare: ({ app, bike }) => app.devices.connect(bike.device) });

  await press('Forget Echo Bike 004130');
  await press('Forget');

  expect(screen.getByText('No remembered devices yet')).toBeOnTheScreen();
});

describe('About', () => {
  it('gives the version and says that the app is independent', async () => {
    await renderApp({ initialUrl: '/about' });

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
    expect(screen.getByText(/isn’t made, endorsed or supported by Rogue/)).toBeOnTheScreen();
  });

  it('leads to the privacy policy', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/about' });

    await press(/^Privacy/);

    expect(getPathname()).toBe('/privacy');
  });
});
