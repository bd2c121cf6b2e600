import { DAY_MS } from './clock';
import { ServiceError } from './errors';

/** Keeps the year at four digits in every time zone, as ISO 8601 requires. */
const MAX_DURATION_MS = 100 * 366 * DAY_MS;

/** Throws `invalid_request` unless `timestamp`, the value of `fieldName`, is null or in the future. */
export function parseEndTime(
  fieldName: string,
  timestamp: string | null,
  currentTimeMs: number,
): Date | null {
  if (timestamp === null) return null;
  const endTime = new Date(timestamp);
  const durationMs = endTime.getTime() - currentTimeMs;
  if (durationMs <= 0) {
    throw new ServiceError(
      'invalid_request',
      `${fieldName} is not in the future: ${fieldName}=${timestamp}`,
      { userMessage: 'Choose an end time in the future' },
    );
  }
  if (durationMs > MAX_DURATION_MS) {
    throw new ServiceError(
      'invalid_request',
      `${fieldName} is over 100 years in the future: ${fieldName}=${timestamp}`,
      { userMessage: 'Choose an end time within 100 years, or no end time' },
    );
  }
  return endTime;
}
