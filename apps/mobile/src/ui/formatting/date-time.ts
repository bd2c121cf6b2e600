/** A `Date`, epoch milliseconds or an ISO 8601 timestamp. */
export type DateInput = Date | number | string;

// The system's locale decides the order of the fields and the 12- or 24-hour clock.
const timeFormat = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });
const dateTimeFormat = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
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
