import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { t } from '../../i18n';

/** Returns the two largest units of a duration, such as "1 h 30 min". */
export function formatDuration(totalSeconds: number): string {
  const parts = [
    { unit: 'days', count: Math.floor(totalSeconds / secondsInDay) },
    { unit: 'hours', count: Math.floor((totalSeconds % secondsInDay) / secondsInHour) },
    { unit: 'minutes', count: Math.floor((totalSeconds % secondsInHour) / secondsInMinute) },
    { unit: 'seconds', count: Math.floor(totalSeconds % secondsInMinute) },
  ] as const;
  // An index of -1 selects the seconds.
  return parts
    .slice(parts.findIndex(({ count }) => count > 0))
    .filter(({ count }, index) => index === 0 || (index === 1 && count > 0))
    .map(({ unit, count }) => t(`common.duration.${unit}`, { count }))
    .join(' ');
}
