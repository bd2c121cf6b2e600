import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import { HOUR_MS, MINUTE_MS } from './clock';
import { ServiceError } from './errors';

interface RateLimit {
  name: string;
  limit: number;
  windowMs: number;
}

/** Counts uses per key in fixed windows. A refusal is a `ServiceError` with code `rate_limited`. */
export interface RateLimiter {
  /** Counts `useCount` uses, by default one, and refuses them if they exceed the limit. */
  consumeQuota(key: string, useCount?: number): Promise<void>;
  /** Refuses if the limit has been reached, without counting a use. */
  requireQuota(key: string): Promise<void>;
  resetQuota(key: string): Promise<void>;
}

export type RateLimiterFactory = (rateLimit: RateLimit) => RateLimiter;

/** Rounds up, so that an attempt after the stated time succeeds. */
function formatWaitTime(durationMs: number): string {
  if (durationMs > 2 * HOUR_MS) return `${Math.ceil(durationMs / HOUR_MS)} hours`;
  if (durationMs > MINUTE_MS) return `${Math.ceil(durationMs / MINUTE_MS)} minutes`;
  return durationMs > 1000 ? `${Math.ceil(durationMs / 1000)} seconds` : '1 second';
}

export function createRateLimitError(rateLimit: RateLimit, retryAfterMs: number): ServiceError {
  const { name, limit, windowMs } = rateLimit;
  const detail = `Rate limit exceeded: name=${name}, limit=${limit}, windowMs=${windowMs}`;
  const userMessage = `Too many attempts. Try again in ${formatWaitTime(retryAfterMs)}.`;
  return new ServiceError('rate_limited', detail, { userMessage, retryAfterMs });
}

/** With `redis`, processes share their counts, and each counts alone while Redis is unreachable. */
export function createRateLimiterFactory(
  redis: Redis | null,
  namespace: string,
): RateLimiterFactory {
  return (rateLimit) => {
    const options = {
      keyPrefix: `${namespace}:rate-limit:${rateLimit.name}`,
      points: rateLimit.limit,
      duration: rateLimit.windowMs / 1000,
    };
    const memoryLimiter = new RateLimiterMemory(options);
    const limiter = redis
      ? new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: memoryLimiter })
      : memoryLimiter;

    return {
      async consumeQuota(key, useCount = 1) {
        try {
          await limiter.consume(key, useCount);
        } catch (refusal) {
          if (!(refusal instanceof RateLimiterRes)) throw refusal;
          throw createRateLimitError(rateLimit, refusal.msBeforeNext);
        }
      },
      async requireQuota(key) {
        const usage = await limiter.get(key);
        if (usage?.remainingPoints === 0) throw createRateLimitError(rateLimit, usage.msBeforeNext);
      },
      async resetQuota(key) {
        await limiter.delete(key);
      },
    };
  };
}
