import type { Sample } from '@/src/domain/session';

import type { SqlConnection } from './database';
import { insertRows } from './insertRows';
import { selectManyRows } from './selectManyRows';

/** Replaces a stored sample with the same `tSec`, so that a retried write succeeds. */
export function insertSamples(
  connection: SqlConnection,
  sessionKey: number,
  samples: readonly Sample[],
): Promise<void> {
  return insertRows(
    connection,
    'samples',
    samples.map(({ tSec, watts, rpm, calories, distanceM, hr }) => ({
      session_key: sessionKey,
      t_sec: tSec,
      watts,
      rpm,
      calories,
      distance_m: distanceM,
      hr,
    })),
  );
}

export async function selectSamples(connection: SqlConnection, sessionKey: number): Promise<Sample[]> {
  const samples = await selectManyRows<Sample>(
    connection,
    { tSec: 't_sec', watts: 'watts', rpm: 'rpm', calories: 'calories', distanceM: 'distance_m', hr: 'hr' },
    'samples WHERE session_key = ?',
    [sessionKey],
  );
  return samples.sort((first, second) => first.tSec - second.tSec);
}
