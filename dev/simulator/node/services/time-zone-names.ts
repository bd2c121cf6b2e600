import { millisecondsInMinute } from 'date-fns/constants';

// The firmware has a fixed table of the geographic IANA zones of 2019. The simulator derives the
// same mapping from the runtime's time zone data.

const GEOGRAPHIC_ZONE =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//i;

/** Names that phones report but that were obsolete in 2019 or did not exist yet. */
const UNLISTED_ZONES = [
  /^Africa\/Asmera$/i,
  /^America\/(Buenos_Aires|Catamarca|Cordoba|Jujuy|Mendoza|Indianapolis|Louisville)$/i,
  /^America\/(Ciudad_Juarez|Coral_Harbour|Coyhaique|Nuuk)$/i,
  /^Asia\/(Calcutta|Katmandu|Qostanay|Rangoon|Saigon)$/i,
  /^Atlantic\/Faeroe$/i,
  /^Europe\/Kyiv$/i,
  /^Pacific\/(Kanton|Ponape|Truk)$/i,
];

function getZoneLabel(
  timeZone: string,
  time: number,
  locale: string,
  style: 'short' | 'longOffset',
) {
  const parts = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: style }).formatToParts(
    time,
  );
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? '';
}

function getOffsetMinutes(timeZone: string, time: number): number {
  const label = getZoneLabel(timeZone, time, 'en-US', 'longOffset');
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d+):(\d+)/.exec(label) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function formatDuration(totalMinutes: number): string {
  const minutes = Math.abs(totalMinutes) % 60;
  const hours = `${totalMinutes < 0 ? '-' : ''}${Math.floor(Math.abs(totalMinutes) / 60)}`;
  return minutes === 0 ? hours : `${hours}:${minutes}`;
}

function formatAbbreviation(timeZone: string, time: number): string {
  const labels = ['en-US', 'en-GB'].map((locale) => getZoneLabel(timeZone, time, locale, 'short'));
  const offset = getZoneLabel(timeZone, time, 'en-US', 'longOffset').replace(/GMT|:00|:/g, '');
  return labels.find((label) => /^[A-Z]{3,}$/.test(label)) ?? `<${offset}>`;
}

/** Finds the one change of offset between `startTime` and `endTime` by bisection. */
function formatTransitionRule(timeZone: string, startTime: number, endTime: number): string {
  const previousOffset = getOffsetMinutes(timeZone, startTime);
  let [lowMinute, highMinute] = [startTime / millisecondsInMinute, endTime / millisecondsInMinute];
  while (highMinute - lowMinute > 1) {
    const minute = Math.floor((lowMinute + highMinute) / 2);
    if (getOffsetMinutes(timeZone, minute * millisecondsInMinute) === previousOffset)
      lowMinute = minute;
    else highMinute = minute;
  }
  const localMinute = highMinute + previousOffset;
  const date = new Date(localMinute * millisecondsInMinute);
  const nextWeek = new Date((localMinute + 7 * 1440) * millisecondsInMinute);
  const week = nextWeek.getUTCMonth() === date.getUTCMonth() ? Math.ceil(date.getUTCDate() / 7) : 5;
  const rule = `M${date.getUTCMonth() + 1}.${week}.${date.getUTCDay()}`;
  const timeOfDay = formatDuration(localMinute % 1440);
  return timeOfDay === '2' ? rule : `${rule}/${timeOfDay}`;
}

function isListedZone(timeZone: string): boolean {
  if (!GEOGRAPHIC_ZONE.test(timeZone)) return false;
  if (UNLISTED_ZONES.some((pattern) => pattern.test(timeZone))) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the POSIX string for the rules of `year`, or undefined if the firmware lacks the name. */
export function findPosixTimeZone(timeZone: string, year: number): string | undefined {
  if (!isListedZone(timeZone)) return undefined;
  const getHalfYearTime = (index: number) => Date.UTC(year, index * 6);
  const getOffset = (index: number) => getOffsetMinutes(timeZone, getHalfYearTime(index));

  // Standard time is in January in the northern hemisphere and in July in the southern.
  const standardIndex = getOffset(0) <= getOffset(1) ? 0 : 1;
  const daylightIndex = standardIndex + 1;
  const [standardTime, daylightTime] = [
    getHalfYearTime(standardIndex),
    getHalfYearTime(daylightIndex),
  ];
  const shiftMinutes = getOffset(daylightIndex) - getOffset(standardIndex);

  const standard =
    formatAbbreviation(timeZone, standardTime) + formatDuration(-getOffset(standardIndex));
  if (shiftMinutes === 0) return standard;
  const daylightOffset = shiftMinutes === 60 ? '' : formatDuration(-getOffset(daylightIndex));
  return [
    standard + formatAbbreviation(timeZone, daylightTime) + daylightOffset,
    formatTransitionRule(timeZone, standardTime, daylightTime),
    formatTransitionRule(timeZone, daylightTime, getHalfYearTime(daylightIndex + 1)),
  ].join(',');
}
