import { act, screen } from '@testing-library/react-native';

import { ZONE_FILLS } from '@/src/theme/tokens';
import { LANDSCAPE, press, rotateTo } from '@/test/support/renderApp';
import { advanceSeconds, getReading, renderRideAt, startQuickRide } from '@/test/support/renderRide';

const RECONNECTING = 'Bike disconnected – reconnecting';
const ZONE2_SETTINGS = { zone2LowBpm: 120, zone2HighBpm: 135 };

const getGraphLabels = () => screen.getAllByRole('img').map((graph) => graph.props['aria-label']);

describe('tiles', () => {
  it('check 6: at 140 bpm the heart rate tile has the colour of zone 3', async () => {
    await startQuickRide('Free Ride');

    await advanceSeconds(2);

    expect(getReading('Heart rate, 140 beats per minute, zone 3')).toHaveStyle({
      backgroundColor: ZONE_FILLS[3],
    });
  });

  it('render again only when their own value changes', async () => {
    const { bike } = await renderRideAt(2);
    const heartRateProps = getReading(/^Heart rate/).props;

    bike.setSteadyWatts(240);
    await advanceSeconds(2);

    expect(getReading('Power, 240 watts')).toBeOnTheScreen();
    expect(getReading(/^Heart rate/).props).toBe(heartRateProps);
  });

  it('use miles when the rider does', async () => {
    await renderRideAt(5, { settings: { units: 'imperial' } });

    expect(getReading(/^Distance, 0\.0\d miles$/)).toBeOnTheScreen();
    expect(getReading(/^Pace, .* per mile$/)).toBeOnTheScreen();
  });

  it('check 10: rotation keeps both graphs and their data', async () => {
    const { bike } = await startQuickRide('Free Ride');
    await advanceSeconds(10);
    bike.setSteadyWatts(320);
    await advanceSeconds(10);

    await rotateTo(LANDSCAPE);

    expect(screen.getByTestId('landscape-layout')).toBeOnTheScreen();
    expect(getReading(/20 seconds elapsed/)).toBeOnTheScreen();
    expect(getGraphLabels()).toEqual([
      'Heart rate graph, from 140 to 140 beats per minute',
      'Power graph, from 200 to 320 watts',
    ]);
  });
});

describe('Zone 2', () => {
  it('check 7: at 140 bpm above a range of 120–135, it shows Above and time in zone stops', async () => {
    const { strap } = await startQuickRide('Zone 2', { settings: ZONE2_SETTINGS });
    strap.setSteadyBpm(128);
    await advanceSeconds(10);
    expect(getReading(/^In zone, 120–135 bpm, 10 seconds in zone/)).toBeOnTheScreen();

    strap.setSteadyBpm(140);
    await advanceSeconds(15);

    expect(getReading(/^Above, 120–135 bpm, 10 seconds in zone/)).toBeOnTheScreen();
  });

  it('shows Below under the range', async () => {
    const { strap } = await startQuickRide('Zone 2', { settings: ZONE2_SETTINGS });

    strap.setSteadyBpm(119);
    await advanceSeconds(2);

    expect(getReading(/^Below, 120–135 bpm/)).toBeOnTheScreen();
  });

  it('warns that it needs heart rate', async () => {
    await startQuickRide('Zone 2', { hasStrap: false });

    expect(screen.getByText('Needs heart rate')).toBeOnTheScreen();
  });
});

describe('heart rate source', () => {
  it('reads "No HR source" on the tile and the graph', async () => {
    await renderRideAt(1, { hasStrap: false });

    expect(screen.getAllByText('No HR source')).toHaveLength(2);
  });

  it('can be connected from the tile mid-ride', async () => {
    await renderRideAt(1, { hasStrap: false });

    for (const name of [/^Heart rate, No HR source/, /Polar H10/, 'Done']) await press(name);
    await advanceSeconds(2);

    expect(getReading(/^Heart rate, 140/)).toBeOnTheScreen();
  });

  it('opens Scan from the tile during a gap', async () => {
    const { strap, getPathname } = await renderRideAt(1);
    act(() => strap.drop());
    await advanceSeconds(2);

    await press(/^Heart rate, No signal/);

    expect(getPathname()).toBe('/scan');
  });
});

describe('bike loss', () => {
  it('check 8: after a 20 s drop the bike reconnects, the timer has run on and samples resume', async () => {
    const { app, bike } = await startQuickRide('Free Ride');
    await advanceSeconds(10);

    act(() => bike.drop(20_000));
    await advanceSeconds(15);
    expect(screen.getByText(RECONNECTING)).toBeOnTheScreen();
    expect(getReading('Power, no reading')).toBeOnTheScreen();

    await advanceSeconds(15);
    expect(screen.queryByText(RECONNECTING)).toBeNull();
    expect(getReading(/40 seconds elapsed/)).toBeOnTheScreen();
    const { graphSamples } = app.rides.store.getState();
    expect([9, 20, 39].map((tSec) => graphSamples[tSec].watts)).toEqual([200, null, 200]);
  });

  function loseBikeForOneMinute() {
    return renderRideAt(5, {
      prepare({ bike, clock }) {
        bike.drop();
        return clock.advance(60_000);
      },
    });
  }

  it('mentions the console’s CONNECT button after 60 s', async () => {
    await loseBikeForOneMinute();

    expect(screen.getByText(/hold its CONNECT button/)).toBeOnTheScreen();
  });

  it('hides the prompt for 60 s on Keep waiting', async () => {
    const { clock } = await loseBikeForOneMinute();

    await press('Keep waiting');
    clock.advanceWithoutTimers(58_000);
    await advanceSeconds(1);
    expect(screen.queryByText('Still no bike')).toBeNull();

    await advanceSeconds(1);
    expect(screen.getByText('Still no bike')).toBeOnTheScreen();
  });

  it('withdraws the prompt when the bike returns', async () => {
    const { bike } = await loseBikeForOneMinute();

    bike.restore();
    await advanceSeconds(5);

    expect(screen.queryByText('Still no bike')).toBeNull();
  });

  it('saves the ride on the prompt’s End', async () => {
    await loseBikeForOneMinute();

    await press('End');

    expect(getReading('Time, 1 minute 5 seconds')).toBeOnTheScreen();
  });

  it('continues the ride on another bike', async () => {
    const { secondBike } = await loseBikeForOneMinute();

    await press('Change bike');
    await advanceSeconds(2);
    await press(new RegExp(secondBike.device.name.slice(-6)));
    await press('Done');
    await advanceSeconds(3);

    expect(getReading('Power, 200 watts')).toBeOnTheScreen();
  });
});

describe('pause', () => {
  it('stops the timer until Resume', async () => {
    await renderRideAt(5);

    await press('Pause');
    await advanceSeconds(20);
    await press('Resume');
    await advanceSeconds(2);

    expect(getReading(/^Free Ride, .*, 7 seconds elapsed/)).toBeOnTheScreen();
  });

  it('tells an auto-paused rider to pedal', async () => {
    const { bike } = await renderRideAt(1);

    bike.setSteadyWatts(0);
    await advanceSeconds(15);

    expect(getReading(/^Paused, Pedal to resume/)).toBeOnTheScreen();
  });

  it('lets the power tile open Scan', async () => {
    const { getPathname } = await renderRideAt(1);
    await press('Pause');

    await press(/^Power, .* change bike$/);

    expect(getPathname()).toBe('/scan');
  });
});
