import type { App } from '@/src/createApp';

import { buildSessionDetail, type RideOptions } from './buildRecording';

/** Stores finished rides, of 90 s at 200 W unless they have `segments`, and announces them to the screens. */
export async function storeRides(
  app: Pick<App, 'sessionRepository' | 'dataChanges'>,
  rides: readonly Partial<RideOptions>[],
) {
  for (const ride of rides) {
    const detail = buildSessionDetail({ segments: [{ durationSec: 90 }], ...ride });
    await app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
  }
  app.dataChanges.emit('sessions');
}
