import { screen } from '@testing-library/react-native';

import {
  buildRoundSegments,
  buildSessionDetail,
  buildStructure,
  RIDE_START_MS,
  type RideOptions,
} from '@/test/support/buildRecording';
import { renderApp } from '@/test/support/renderApp';

export const SUMMARY = '/summary/ride-1';
export const DETAIL = '/session/ride-1';

/** Rounds of 500, 450 and 400 W that score 60 × `caloriesPerSec`. */
export const buildAttempt = (caloriesPerSec = 0.5): RideOptions => ({
  structure: buildStructure(),
  segments: buildRoundSegments([500, 450, 400].map((watts) => ({ watts, caloriesPerSec, hr: 140 }))),
});
export const buildEarlierAttempt = (caloriesPerSec: number) => ({
  ...buildAttempt(caloriesPerSec),
  id: 'earlier',
  startedAt: RIDE_START_MS - 86_400_000,
});

export function renderRides(initialUrl: string, rides: RideOptions[], settings = {}) {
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

export function expectLabels(...labels: (string | RegExp)[]) {
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

export const queryIntervalRows = () => screen.queryAllByLabelText(/^(Warm-up|Work \d+|Rest \d+|Cool-down), /);
