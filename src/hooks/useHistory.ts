import { useCallback } from 'react';

import { useApp } from './useApp';
import { useDataQuery } from './useDataQuery';
import { useTodayMs } from './useToday';

const TOPICS = ['sessions'] as const;
const NO_IDS: ReadonlySet<string> = new Set();

export function useWeekTotals() {
  const { history } = useApp();
  const todayMs = useTodayMs();
  const loadTotals = useCallback(() => history.getWeekTotals(todayMs), [history, todayMs]);
  return useDataQuery(loadTotals, TOPICS);
}

/** Every ride, newest first. */
export function useRideHistory() {
  return useDataQuery(useApp().history.listRides, TOPICS);
}

/** The rides that hold a record. Empty until they are known, so that the list does not wait for them. */
export function useRecordSessionIds(): ReadonlySet<string> {
  const query = useDataQuery(useApp().records.getRecordSessionIds, TOPICS);
  return query.status === 'ready' ? query.data : NO_IDS;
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
