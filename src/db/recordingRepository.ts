import type { Checkpoint, UnfinishedRide } from '@/src/domain/checkpoint';
import type { Sample, SessionSetup } from '@/src/domain/session';

import type { SqlConnection } from './database';
import { insertRows } from './insertRows';
import type { QueryQueue } from './queryQueue';
import { insertSamples, selectSamples } from './sampleRows';
import { convertRowToSetup, convertSetupToRow, type SetupRow } from './setupRows';

interface RideProgress {
  setup: SessionSetup;
  state: 'active' | 'paused';
  /** The samples taken since the last successful write. */
  newSamples: readonly Sample[];
  checkpoint: Checkpoint;
  /** Epoch milliseconds. */
  writtenAt: number;
}

export interface StoredRide extends UnfinishedRide {
  /** Epoch milliseconds of the last write. */
  writtenAt: number;
}

/** Stores a ride while it is being recorded. */
export interface RecordingRepository {
  /** Writes in one transaction, and creates the ride's row if it has none. Safe to repeat. */
  saveProgress(progress: RideProgress): Promise<void>;
  /** The most recently started ride that is `active` or `paused`. */
  getUnfinishedRide(): Promise<StoredRide | null>;
}

/** Resolves to the row's key. */
async function upsertUnfinishedSession(
  connection: SqlConnection,
  { setup, state }: RideProgress,
): Promise<number> {
  const { changeCount } = await connection.run('UPDATE sessions SET state = ? WHERE id = ?', [
    state,
    setup.id,
  ]);
  if (changeCount === 0) await insertRows(connection, 'sessions', [{ ...convertSetupToRow(setup), state }]);

  const [row] = await connection.selectRows<{ key: number }>('SELECT key FROM sessions WHERE id = ?', [
    setup.id,
  ]);
  if (!row) throw new Error(`sessions has no row with id ${setup.id} after its insert`);
  return row.key;
}

export function createRecordingRepository(queue: QueryQueue): RecordingRepository {
  return {
    saveProgress: (progress) =>
      queue.runTransaction(async (connection) => {
        const { newSamples, checkpoint, writtenAt } = progress;
        const key = await upsertUnfinishedSession(connection, progress);
        await insertSamples(connection, key, newSamples);
        await insertRows(connection, 'checkpoints', [
          { session_key: key, content: JSON.stringify({ checkpoint, writtenAt }) },
        ]);
      }),

    getUnfinishedRide: () =>
      queue.runTask(async (connection) => {
        const [row] = await connection.selectRows<SetupRow & { key: number; content: string }>(
          `SELECT sessions.*, content FROM sessions JOIN checkpoints ON session_key = key
           WHERE state IN ('active', 'paused') ORDER BY started_at DESC LIMIT 1`,
        );
        if (!row) return null;
        const { checkpoint, writtenAt } = JSON.parse(row.content) as Pick<
          StoredRide,
          'checkpoint' | 'writtenAt'
        >;
        const samples = await selectSamples(connection, row.key);
        return { setup: convertRowToSetup(row), samples, checkpoint, writtenAt };
      }),
  };
}
