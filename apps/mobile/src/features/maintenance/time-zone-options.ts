import { rawTimeZones } from '@vvo/tzdb';
import { minutesInHour } from 'date-fns/constants';
import { t } from '../../i18n';
import type { NodeTimeZone } from '../../services';
import { matchesSearchQuery } from '../../ui';

interface TimeZoneOption {
  name: string;
  description?: string;
}

export function formatZoneName(name: string): string {
  return name.replaceAll('_', ' ');
}

export function describeNodeTimeZone({ name, getUtcOffset }: NodeTimeZone): string {
  if (name !== null) return formatZoneName(name);
  const offset = getUtcOffset(Date.now());
  const digits = [Math.trunc(offset / minutesInHour), offset % minutesInHour].map((part) =>
    String(Math.abs(part)).padStart(2, '0'),
  );
  return t('maintenance.timeZone.offset', { offset: (offset < 0 ? '−' : '+') + digits.join(':') });
}

/** Matches zone names, former names, countries and large cities. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const options = rawTimeZones
    .filter(({ group, countryName, mainCities, alternativeName }) => {
      const terms = [...group, ...group.map(formatZoneName), countryName, alternativeName];
      return matchesSearchQuery([...terms, ...mainCities].join(' '), query);
    })
    .map(({ name, countryName, alternativeName }) => ({
      name,
      description: `${countryName} · ${alternativeName}`,
    }));
  return matchesSearchQuery('UTC GMT', query) ? [{ name: 'UTC' }, ...options] : options;
}
