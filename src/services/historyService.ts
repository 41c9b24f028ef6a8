import type { HistoryRepository } from '@/src/db/historyRepository';
import { getWeekRange } from '@/src/domain/calendar';
import type { RideTotals } from '@/src/domain/history';

export interface HistoryService extends Pick<HistoryRepository, 'listRides' | 'listTrendRides'> {
  /** Of the local week, Monday to Sunday, that contains `timeMs`. */
  getWeekTotals(timeMs: number): Promise<RideTotals>;
}

export function createHistoryService({
  historyRepository,
}: {
  historyRepository: HistoryRepository;
}): HistoryService {
  return {
    listRides: historyRepository.listRides,
    listTrendRides: historyRepository.listTrendRides,
    getWeekTotals: (timeMs) => historyRepository.getTotals(getWeekRange(timeMs)),
  };
}
