import { act, screen } from '@testing-library/react-native';

import { VirtualClock } from '@/dev/VirtualClock';
import { buildRoundSegments, buildStructure } from '@/test/support/buildRecording';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { storeRides } from '@/test/support/storeRides';

export const DAY_MS = 86_400_000;
/** Noon on a Sunday, in the time zone of the test run. */
const NOW_MS = new Date(2027, 0, 10, 12).getTime();

export function buildFinisher(id: string, daysAgo: number, watts: number) {
  return {
    id,
    startedAt: NOW_MS - daysAgo * DAY_MS,
    structure: buildStructure(),
    segments: buildRoundSegments(Array(3).fill({ watts, hr: 150, caloriesPerSec: watts / 1000 })),
  };
}

export const recentFinisher = buildFinisher('recent', 1, 500);
export const olderFinisher = buildFinisher('older', 20, 250);
export const freeRide = {
  id: 'free',
  startedAt: NOW_MS - 3 * DAY_MS,
  segments: [{ durationSec: 120, watts: 180 }],
};

export const RECENT_ROW = /^Friday Finisher, Yesterday/;
export const OLDER_ROW = /^Friday Finisher, Mon 21 Dec/;
export const FREE_ROW = /^Free Ride, Thu 7 Jan/;

export function renderWithRides(rides, options = {}) {
  return renderApp({
    initialUrl: '/history',
    clock: new VirtualClock(NOW_MS),
    prepare: ({ app }) => storeRides(app, rides),
    ...options,
  });
}

/** Runs `change` outside the screens, as another screen or service would. */
export async function applyChange(change: () => unknown) {
  await act(async () => void (await change()));
  await advanceTime();
}

export const queryButton = (name) => screen.queryByRole('button', { name });
