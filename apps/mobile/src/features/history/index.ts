export { HistoryCard } from './history-card';
export { useUsageToday } from './usage-query';
