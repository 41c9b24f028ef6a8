import { useCallback } from 'react';

import { useApp } from './useApp';
import { useDataQuery } from './useDataQuery';
import { useTodayMs } from './useToday';

const TOPICS = ['sessions'] as const;

export function useWeekTotals() {
  const { history } = useApp();
  const todayMs = useTodayMs();
  const loadTotals = useCallback(() => history.getWeekTotals(todayMs), [history, todayMs]);
  return useDataQuery(loadTotals, TOPICS);
}

/** Every ride, newest first, and the ids of those that hold a record. */
export function useRideHistory() {
  const { history, records } = useApp();
  const loadHistory = useCallback(
    async () => ({ rides: await history.listRides(), recordIds: await records.getRecordSessionIds() }),
    [history, records],
  );
  return useDataQuery(loadHistory, TOPICS);
}

export function useTrendRides() {
  return useDataQuery(useApp().history.listTrendRides, TOPICS);
}

export function useRecords(todayMs: number) {
  const { records } = useApp();
  const loadRecords = useCallback(() => records.getRecords(todayMs), [records, todayMs]);
  return useDataQuery(loadRecords, TOPICS);
}

/** The two rides, the later one first. The data is null when either does not exist. */
export function useComparedRides(firstId: string, secondId: string) {
  const { sessions } = useApp();
  const loadRides = useCallback(async () => {
    const first = await sessions.getSessionDetail(firstId);
    const second = await sessions.getSessionDetail(secondId);
    if (!first || !second) return null;
    return first.session.startedAt >= second.session.startedAt
      ? { later: first, earlier: second }
      : { later: second, earlier: first };
  }, [sessions, firstId, secondId]);
  return useDataQuery(loadRides, TOPICS);
}
