import type { Session } from '@/src/domain/session';

import type { QueryQueue } from './queryQueue';
import { convertRowToSession, type SessionRow } from './sessionRows';

export interface ExportRepository {
  /** Oldest first. */
  getFinishedSessions(): Promise<Session[]>;
}

export function createExportRepository(queue: QueryQueue): ExportRepository {
  return {
    getFinishedSessions: () =>
      queue.runTask(async (connection) => {
        const rows = await connection.selectRows<SessionRow>(
          "SELECT * FROM sessions WHERE state = 'finished' ORDER BY started_at",
        );
        return rows.map(convertRowToSession);
      }),
  };
}
