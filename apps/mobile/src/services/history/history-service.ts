import type { History, HistoryQuery } from '@sdc/contracts';

/** Queries reject with `ApiError`. */
export interface HistoryService {
  getHistory: (nodeId: string, query: HistoryQuery) => Promise<History>;
  getHistoryCsv: (nodeId: string, query: HistoryQuery) => Promise<string>;
}
