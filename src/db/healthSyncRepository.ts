import type { HealthSyncState } from '@/src/domain/session';

import type { QueryQueue } from './queryQueue';

/** Every method sees finished rides only. */
export interface HealthSyncRepository {
  /** Oldest first. */
  getPendingSessionIds(): Promise<string[]>;
  getSyncState(sessionId: string): Promise<HealthSyncState | null>;
  /** Leaves a saved ride as it is. */
  setSyncState(sessionId: string, state: Exclude<HealthSyncState, 'saved'>): Promise<void>;
  markSaved(sessionId: string, healthRecordId: string): Promise<void>;
}

export function createHealthSyncRepository(queue: QueryQueue): HealthSyncRepository {
  return {
    getPendingSessionIds: () =>
      queue.runTask(async (database) => {
        const rows = await database.selectRows<{ id: string }>(
          "SELECT id FROM sessions WHERE state = 'finished' AND health_sync_state = 'pending' ORDER BY started_at",
        );
        return rows.map((row) => row.id);
      }),
    getSyncState: (sessionId) =>
      queue.runTask(async (database) => {
        const [row] = await database.selectRows<{ health_sync_state: HealthSyncState }>(
          "SELECT health_sync_state FROM sessions WHERE id = ? AND state = 'finished'",
          [sessionId],
        );
        return row?.health_sync_state ?? null;
      }),
    setSyncState: (sessionId, state) =>
      queue.runTask(async (database) => {
        await database.run(
          "UPDATE sessions SET health_sync_state = ? WHERE id = ? AND state = 'finished' AND health_sync_state <> 'saved'",
          [state, sessionId],
        );
      }),
    markSaved: (sessionId, healthRecordId) =>
      queue.runTask(async (database) => {
        await database.run(
          "UPDATE sessions SET health_sync_state = 'saved', health_record_id = ? WHERE id = ? AND state = 'finished'",
          [healthRecordId, sessionId],
        );
      }),
  };
}
