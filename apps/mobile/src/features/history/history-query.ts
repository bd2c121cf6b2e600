import type { Device, Param } from '@sdc/contracts';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { sub } from 'date-fns/sub';
import { useIsFocused } from 'expo-router';
import { useIsNodeOnline, useServices } from '../../services';
import { buildSeries } from './series';

/** Calendar durations in the viewer's zone, where a day has 23 to 25 hours. */
const DURATION_BY_RANGE = {
  day: { days: 1 },
  week: { weeks: 1 },
  month: { months: 1 },
  year: { years: 1 },
};
export type HistoryRange = keyof typeof DURATION_BY_RANGE;
export const HISTORY_RANGES: HistoryRange[] = ['day', 'week', 'month', 'year'];

/** Also limits the query rate for a node that reports continuously. */
export const REPORT_REFRESH_DELAY_MS = 2000;
const IDLE_REFRESH_INTERVAL_MS = 60_000;

/** Returns the params that have a history, with the measured numbers first. */
export function listHistoryParams({ params }: Device): Param[] {
  const historyParams = params.filter(
    ({ dataType, uiType, properties }) =>
      ['bool', 'int', 'float'].includes(dataType) &&
      !['hidden', 'trigger'].includes(uiType) &&
      properties.includes('read'),
  );
  return historyParams.sort(
    (first, second) => Number(isStepped(first)) - Number(isStepped(second)),
  );
}

/** A setting or a state holds its value until the next change; a measurement varies in between. */
function isStepped({ dataType, properties }: Param): boolean {
  return dataType === 'bool' || properties.includes('write');
}

/**
 * The viewer's clock may be behind the server's, which dates the samples. A larger lead comes from
 * a time when the server's clock was wrong.
 */
function getEndTime({ updatedAt }: Param): Date {
  const updateTime = new Date(updatedAt ?? 0);
  const leadMs = updateTime.getTime() - Date.now();
  return leadMs > 0 && leadMs <= millisecondsInDay ? updateTime : new Date();
}

export function useHistoryQuery(device: Device, param: Param, range: HistoryRange) {
  const { historyService } = useServices();
  const isOnline = useIsNodeOnline(device.nodeId);
  const revision = JSON.stringify([param.updatedAt, isOnline]);

  return useQuery({
    queryKey: ['history', device.nodeId, device.name, param.name, range],
    subscribed: useIsFocused(),
    queryFn: async () => {
      const endTime = getEndTime(param);
      const query = {
        deviceName: device.name,
        param: param.name,
        startTime: sub(endTime, DURATION_BY_RANGE[range]).toISOString(),
        endTime: endTime.toISOString(),
      };
      const history = await historyService.getHistory(device.nodeId, query);
      return { query, revision, series: buildSeries(history, query, isStepped(param)) };
    },
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data?.revision !== revision
        ? REPORT_REFRESH_DELAY_MS
        : IDLE_REFRESH_INTERVAL_MS,
  });
}
