import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Config } from '../config/config';
import type { Database } from '../database/database';
import type { EventBus } from '../realtime/event-bus';
import type { Clock } from './clock';
import type { RateLimiterFactory } from './rate-limiter';

/** The process-wide resources from which the layers are constructed. */
export interface Infrastructure {
  config: Config;
  logger: Logger;
  clock: Clock;
  database: Database;
  /** The pool of `database`, for prepared statements on hot paths. */
  pool: Pool;
  eventBus: EventBus;
  createRateLimiter: RateLimiterFactory;
  metrics: Registry;
}
