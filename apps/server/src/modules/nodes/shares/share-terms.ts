import type { ShareTerms } from '@sdc/contracts';
import { DAY_MS } from '../../../platform/clock';
import { ServiceError } from '../../../platform/errors';

/** Keeps the year at four digits in every time zone, as ISO 8601 requires. */
const MAX_ACCESS_DURATION_MS = 100 * 366 * DAY_MS;

/** Converts the end time to UTC. Throws `invalid_request` unless it is in the future. */
export function normalizeShareTerms(terms: ShareTerms, currentTimeMs: number): ShareTerms {
  const { accessLevel, accessExpiresAt } = terms;
  if (accessExpiresAt === null) return { accessLevel, accessExpiresAt };

  const endTime = new Date(accessExpiresAt);
  const durationMs = endTime.getTime() - currentTimeMs;
  if (durationMs <= 0) {
    throw new ServiceError(
      'invalid_request',
      `accessExpiresAt is not in the future: accessExpiresAt=${accessExpiresAt}`,
      { userMessage: 'Choose an end time in the future' },
    );
  }
  if (durationMs > MAX_ACCESS_DURATION_MS) {
    throw new ServiceError(
      'invalid_request',
      `accessExpiresAt is over 100 years in the future: accessExpiresAt=${accessExpiresAt}`,
      { userMessage: 'Choose an end time within 100 years, or no end time' },
    );
  }
  return { accessLevel, accessExpiresAt: endTime.toISOString() };
}
