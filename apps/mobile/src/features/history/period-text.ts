import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { t } from '../../i18n';
import { formatTime } from '../../ui';
import type { Interval } from './intervals';
import { getCalendarInterval, type HistoryRange, type Period } from './period';

function formatDay(timeMs: number, options?: Intl.DateTimeFormatOptions): string {
  const year = isThisYear(timeMs) ? undefined : 'numeric';
  return new Date(timeMs).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year,
    ...options,
  });
}

export function formatCalendarPeriod(period: Period): string {
  const { startMs, endMs } = getCalendarInterval(period.range, period.startMs ?? Date.now());
  switch (period.range) {
    case 'day':
      if (isToday(startMs)) return t('activity.today');
      return isYesterday(startMs)
        ? t('activity.yesterday')
        : formatDay(startMs, { weekday: 'short' });
    case 'week':
      return t('history.interval', {
        start: formatDay(startMs, { year: undefined }),
        end: formatDay(endMs - 1),
      });
    case 'month':
      return new Date(startMs).toLocaleDateString(undefined, { month: 'long', year: 'numeric' });
    case 'year':
      return new Date(startMs).toLocaleDateString(undefined, { year: 'numeric' });
  }
}

/** Names one result of `splitInterval`. */
export function formatPeriodPart(range: HistoryRange, { startMs, endMs }: Interval): string {
  return range === 'day'
    ? t('history.interval', { start: formatTime(startMs), end: formatTime(endMs) })
    : formatCalendarPeriod({ range: range === 'year' ? 'month' : 'day', startMs });
}
