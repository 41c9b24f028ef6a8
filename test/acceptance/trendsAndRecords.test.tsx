import { screen } from '@testing-library/react-native';

import { press } from '@/test/support/renderApp';
import { storeRides } from '@/test/support/storeRides';

import {
  applyChange,
  buildFinisher,
  freeRide,
  olderFinisher,
  queryButton,
  recentFinisher,
  renderWithRides,
} from './historyFixture';

it('stays on Trends when the first rides arrive', async () => {
  const { app } = await renderWithRides([]);
  await press('Trends', 'tab');

  await applyChange(() => storeRides(app, [freeRide]));

  expect(screen.getByLabelText('Average watts chart of 1 ride')).toBeOnTheScreen();
});

describe('Trends', () => {
  const listChartLabels = () =>
    screen
      .getAllByLabelText(/chart of/)
      .map((chart) => chart.props['aria-label'] ?? chart.props.accessibilityLabel);

  it('leaves a ride out of each chart whose value it lacks', async () => {
    await renderWithRides([recentFinisher, olderFinisher, freeRide]);

    await press('Trends', 'tab');

    expect(listChartLabels()).toEqual([
      'Average watts chart of 3 rides',
      'Average heart rate chart of 2 rides',
      'Work consistency chart of 2 rides',
    ]);
  });

  it('leads with work watts and their change for an interval workout', async () => {
    await renderWithRides([recentFinisher, olderFinisher, freeRide]);

    await press('Trends', 'tab');
    await press('Friday Finisher', 'radio');

    expect(listChartLabels()[0]).toBe('Work watts chart of 2 rides');
    expect(screen.getByText('+100% since 21 Dec')).toBeOnTheScreen();
  });

  it('offers all time when every ride is older than the range', async () => {
    await renderWithRides([buildFinisher('ancient', 400, 300)]);

    await press('Trends', 'tab');
    await press('Show all time');

    expect(listChartLabels()[0]).toBe('Average watts chart of 1 ride');
  });
});

describe('Records', () => {
  it.each([
    /^Friday Finisher, best 30 cal/,
    /^1 minute, best 20 calories/,
    /^5 s power, All time, 500 watts/,
  ])('opens the ride of the record %s', async (name) => {
    const { getPathname } = await renderWithRides([recentFinisher, olderFinisher]);
    await press('Records', 'tab');
    await press('Show the rides');

    await press(name);

    expect(getPathname()).toBe('/session/recent');
  });

  it('restores the previous record when its ride is deleted', async () => {
    const { app } = await renderWithRides([recentFinisher, olderFinisher]);
    await press('Records', 'tab');

    await applyChange(() => app.sessions.deleteSession('recent'));

    expect(queryButton(/^Friday Finisher, best 15 cal/)).toBeOnTheScreen();
  });
});
