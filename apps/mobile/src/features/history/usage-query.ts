import type { Device, Param, UsageAmount } from '@sdc/contracts';
import { useServices } from '../../services';
import { usePeriodQuery, type PeriodRequest } from './history-query';
import type { Interval } from './intervals';
import { getCalendarInterval, getEarlierPeriod, splitInterval, subtractRange } from './period';
import { formatUsage } from './usage-text';

export type UsageBar = Interval & UsageAmount;

export function useUsageQuery(request: PeriodRequest<Param | undefined>) {
  const { historyService } = useServices();
  const { device, param, period, isShifted } = request;

  function getUsage(timesMs: number[]) {
    const boundaries = timesMs.map((timeMs) => new Date(timeMs).toISOString()).join();
    const query = { deviceName: device.name, param: param?.name ?? '', boundaries };
    return historyService.getUsage(device.nodeId, query);
  }

  async function loadData() {
    const { range, startMs } = isShifted ? getEarlierPeriod(period) : period;
    const interval = getCalendarInterval(range, startMs ?? Date.now());
    const parts = splitInterval(range, interval);
    const sameTimeMs = Math.max(subtractRange(range, Date.now()), interval.startMs + 1);
    const [{ periods, total }, elapsedUsage] = await Promise.all([
      getUsage([interval.startMs, ...parts.map(({ endMs }) => endMs)]),
      // A period that has not ended compares only with the same part of the one before.
      isShifted && period.startMs === null ? getUsage([interval.startMs, sameTimeMs]) : undefined,
    ]);
    const bars = parts.flatMap((part, index): UsageBar[] => {
      const amount = periods[index];
      return amount ? [{ ...part, ...amount }] : [];
    });
    return { interval, bars, total: elapsedUsage?.total ?? total };
  }
  // One report makes no visible difference to a month or a year, which cost more to load.
  const isLive = period.range === 'day' || period.range === 'week';
  return usePeriodQuery(request, { name: 'usage', isLive, loadData });
}

/** Returns what a counter has counted since midnight, such as "4.2 kWh", or null while unknown. */
export function useUsageToday(device: Device, param: Param | undefined): string | null {
  const period = { range: 'day', startMs: null } as const;
  const total = useUsageQuery({
    device,
    param,
    period,
    isEnabled: param?.isCounter === true && !param.isHidden,
  }).data?.total;
  return param && total && total.value !== null ? formatUsage(param, total) : null;
}
