import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { t } from '../../i18n';
import type { DateInput } from './date-time';

const REFRESH_INTERVAL_MS = 15_000;

/** A future `date` reads "just now", since the phone's clock may be behind the server's. */
export function formatTimeAgo(date: DateInput, nowMs: number): string {
  const minutes = Math.floor((nowMs - new Date(date).getTime()) / millisecondsInMinute);
  if (minutes < 1) return t('common.time.justNow');
  if (minutes < minutesInHour) return t('common.time.minutesAgo', { count: minutes });
  return minutes < minutesInDay
    ? t('common.time.hoursAgo', { count: Math.floor(minutes / minutesInHour) })
    : t('common.time.daysAgo', { count: Math.floor(minutes / minutesInDay) });
}

export function formatTimeUntil(date: DateInput, nowMs: number): string {
  const minutes = Math.round((new Date(date).getTime() - nowMs) / millisecondsInMinute);
  if (minutes < 1) return t('common.time.inMoments');
  if (minutes < minutesInHour) return t('common.time.inMinutes', { count: minutes });
  return minutes < minutesInDay
    ? t('common.time.inHours', { count: Math.round(minutes / minutesInHour) })
    : t('common.time.inDays', { count: Math.round(minutes / minutesInDay) });
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns text such as "2 h ago", and renders again only when that text changes. */
export function useTimeAgo(date: DateInput): string {
  return useSyncExternalStore(subscribeToClock, () => formatTimeAgo(date, Date.now()));
}

/** Returns text such as "in 6 days", and renders again only when that text changes. */
export function useTimeUntil(date: DateInput): string {
  return useSyncExternalStore(subscribeToClock, () => formatTimeUntil(date, Date.now()));
}
