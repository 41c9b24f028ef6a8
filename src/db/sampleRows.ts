import type { Sample } from '@/src/domain/session';

import type { SqlConnection } from './database';
import { insertRows } from './insertRows';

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

export function selectSamples(connection: SqlConnection, sessionKey: number): Promise<Sample[]> {
  return connection.selectRows<Sample>(
    `SELECT t_sec AS tSec, watts, rpm, calories, distance_m AS distanceM, hr
     FROM samples WHERE session_key = ? ORDER BY t_sec`,
    [sessionKey],
  );
}
