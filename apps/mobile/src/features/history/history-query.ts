import type { Device, History, Param } from '@sdc/contracts';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import { useIsNodeOnline, useServices } from '../../services';
import { isStepped, type HistorySource, type HistoryViewProps } from './history-params';
import type { Interval } from './intervals';
import { getCalendarInterval, subtractRange, type Period } from './period';
import { buildSeries } from './series';

/** Also limits the query rate for a node that reports continuously. */
export const REPORT_REFRESH_DELAY_MS = 2000;
const IDLE_REFRESH_INTERVAL_MS = 60_000;

export interface PeriodRequest<Item extends Param | undefined = Param> {
  device: Device;
  param: Item;
  period: Period;
  /** Loads the period before `period`. */
  isShifted?: boolean;
  isEnabled?: boolean;
}

/**
 * The viewer's clock may be behind the server's, which dates the samples. A larger lead comes from
 * a time when the server's clock was wrong.
 */
function getCurrentTimeMs({ updatedAt }: Param): number {
  const updatedAtMs = new Date(updatedAt ?? 0).getTime();
  const leadMs = updatedAtMs - Date.now();
  return leadMs > 0 && leadMs <= millisecondsInDay ? updatedAtMs : Date.now();
}

export function buildHistoryQuery({ device, param }: HistorySource, { startMs, endMs }: Interval) {
  const startTime = new Date(startMs).toISOString();
  return {
    deviceName: device.name,
    param: param.name,
    startTime,
    endTime: new Date(endMs).toISOString(),
  };
}

/** Loads the data of a chart, and loads it again soon after a report if `isLive`. */
export function usePeriodQuery<Data extends object>(
  { device, param, period, isShifted = false, isEnabled = true }: PeriodRequest<Param | undefined>,
  { name, isLive, loadData }: { name: string; isLive: boolean; loadData: () => Promise<Data> },
) {
  const isOnline = useIsNodeOnline(device.nodeId);
  const followsReports = isLive && period.startMs === null && !isShifted;
  const revision = JSON.stringify(
    followsReports && [param?.updatedAt, param?.isUnconfirmed, isOnline],
  );

  return useQuery({
    // A disabled query must not share the data of an enabled one.
    queryKey: [name, device.nodeId, device.name, param?.name, period, isShifted, isEnabled],
    enabled: isEnabled,
    subscribed: useIsFocused(),
    queryFn: async () => ({ ...(await loadData()), revision }),
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data?.revision !== revision
        ? REPORT_REFRESH_DELAY_MS
        : IDLE_REFRESH_INTERVAL_MS,
  });
}

/** The current period of a line is the last 24 hours, 7 days and so on, so it is never empty. */
function getSeriesInterval({ param, period, isShifted }: PeriodRequest): Interval {
  const { range, startMs } = period;
  if (startMs !== null) {
    const interval = getCalendarInterval(range, isShifted ? startMs - 1 : startMs);
    return { ...interval, endMs: interval.endMs - 1 };
  }
  const currentMs = getCurrentTimeMs(param);
  const endMs = isShifted ? subtractRange(range, currentMs) : currentMs;
  return { startMs: subtractRange(range, endMs), endMs };
}

/** An unconfirmed value may have changed at any time since its last sample. */
function endAtLastSample(
  history: History,
  { startTime, endTime }: History['offlineIntervals'][number],
): History {
  const interval = { startTime: history.points.at(-1)?.timestamp ?? startTime, endTime };
  return { ...history, unknownIntervals: [...(history.unknownIntervals ?? []), interval] };
}

export function useHistoryQuery(request: PeriodRequest) {
  const { historyService } = useServices();
  const { device, param } = request;

  async function loadData() {
    const interval = getSeriesInterval(request);
    const query = buildHistoryQuery(request, interval);
    const history = await historyService.getHistory(device.nodeId, query);
    const isEndUnknown =
      param.isUnconfirmed && new Date(param.updatedAt ?? 0).getTime() <= interval.endMs;
    const knownHistory = isEndUnknown ? endAtLastSample(history, query) : history;
    return { query, series: buildSeries(knownHistory, query, isStepped(request)) };
  }
  return usePeriodQuery(request, { name: 'history', isLive: true, loadData });
}

/** Returns the requests for a chart's own data and for what it is compared with. */
export function buildPeriodRequests({
  source,
  comparison,
  period,
}: HistoryViewProps): [PeriodRequest, PeriodRequest] {
  const comparedFields = comparison === 'period' ? { isShifted: true } : comparison;
  return [
    { ...source, period },
    { ...source, period, ...comparedFields, isEnabled: comparison !== null },
  ];
}
