import { useCallback } from 'react';

import type { NewRecords, RankedSession } from '@/src/domain/records';
import type { SessionDetail } from '@/src/domain/session';

import { useApp } from './useApp';
import { useDataQuery, type DataQuery } from './useDataQuery';

const TOPICS = ['sessions'] as const;

/** A ride, and how it stands against the rider's other rides. */
export interface SessionReport {
  detail: SessionDetail;
  newRecords: NewRecords;
  bestOtherAttempt: RankedSession | null;
}

/** The data is null when no finished ride has this id. */
export function useSessionDetail(sessionId: string): DataQuery<SessionDetail | null> {
  const { sessions } = useApp();
  return useDataQuery(
    useCallback(() => sessions.getSessionDetail(sessionId), [sessions, sessionId]),
    TOPICS,
  );
}

/** The data is null when no finished ride has this id. */
export function useSessionReport(sessionId: string): DataQuery<SessionReport | null> {
  const { sessions, records } = useApp();
  const loadReport = useCallback(async () => {
    const detail = await sessions.getSessionDetail(sessionId);
    if (!detail) return null;
    return {
      detail,
      newRecords: await records.getNewRecords(detail),
      bestOtherAttempt: await records.getBestOtherAttempt(detail.session),
    };
  }, [sessions, records, sessionId]);
  return useDataQuery(loadReport, TOPICS);
}

export function useDeleteSession(): (sessionId: string) => Promise<void> {
  return useApp().sessions.deleteSession;
}
