import { getCalendars } from 'expo-localization';

/** A `Date`, epoch milliseconds or an ISO 8601 timestamp. */
export type DateInput = Date | number | string;

// Hermes ignores Android's 24-hour switch. The value is null in a browser, whose locale decides.
const [{ uses24hourClock }] = getCalendars();

export const TIME_FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  timeStyle: 'short',
  ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
};

const timeFormat = new Intl.DateTimeFormat(undefined, TIME_FORMAT_OPTIONS);
const dateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });
const dateTimeFormat = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  ...TIME_FORMAT_OPTIONS,
});

export function formatTime(date: DateInput): string {
  return timeFormat.format(new Date(date));
}

export function formatDate(date: DateInput): string {
  return dateFormat.format(new Date(date));
}

export function formatDateTime(date: DateInput): string {
  return dateTimeFormat.format(new Date(date));
}
