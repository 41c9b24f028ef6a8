import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/SpringPressable';
import { NodeDatabase } from '@/dev/NodeDatabase';
import { THEME_COLORS } from '@/src/theme/tokens';
import { press, renderApp } from '@/test/support/renderApp';

it('shows the four tabs', async () => {
  await renderApp();

  for (const name of ['Train', 'Workouts', 'History', 'Settings']) {
    expect(screen.getByRole(TAB_ROLE, { name })).toBeOnTheScreen();
  }
});

it('draws with the compiled native styles', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Train' })).toHaveStyle({
    fontFamily: 'Inter-Black',
    fontSize: 30,
    color: THEME_COLORS.light.foreground.toLowerCase(),
  });
});

it('leads from an unknown route to Train', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/no-such-screen' });

  await press('Go to Train');

  expect(getPathname()).toBe('/');
});

it('opens on a retry after the database failed to open', async () => {
  const database = new NodeDatabase();
  jest.spyOn(database, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({ database });

  await press('Try again');

  expect(screen.getByRole('heading', { name: 'Train' })).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer version', async () => {
  const database = new NodeDatabase();
  await database.open();
  await database.execute('PRAGMA user_version = 2');

  await renderApp({ database });

  expect(screen.getByText('Update Squall to continue')).toBeOnTheScreen();
});
