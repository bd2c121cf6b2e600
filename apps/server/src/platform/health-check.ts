import { closeSync, openSync } from 'node:fs';
import { devNull } from 'node:os';
import {
  isDatabaseUnavailableError,
  isDiskFullError,
  isReadOnlyError,
} from './database/database-errors';
import { ServiceError } from './errors';
import type { Platform } from './platform';

const STORAGE_PROBE_INTERVAL_MS = 5000;
/** Needs about 70 KB of new disk space. An update would succeed on a full disk, within its page. */
const STORAGE_PROBE_SQL =
  'begin; create temporary table storage_probe as select generate_series(1, 2000); rollback';

export type HealthDependencies = Pick<Platform, 'clock' | 'eventBus' | 'pool'>;

function throwUnavailable(detail: string, cause?: unknown): never {
  throw new ServiceError('service_unavailable', detail, { cause });
}

function describeDatabaseFailure(error: unknown): string {
  if (isReadOnlyError(error)) return 'Database is read-only';
  return isDiskFullError(error) ? 'Database disk is full' : 'Database is unavailable';
}

function requireFileDescriptor(): void {
  try {
    closeSync(openSync(devNull, 'r'));
  } catch (error) {
    throwUnavailable('No file descriptor is available', error);
  }
}

/** Verifies that this process can accept a node, store its report and announce it. */
export class HealthCheck {
  private storageProbe = { startTimeMs: -Infinity, result: Promise.resolve() };

  constructor(private readonly dependencies: HealthDependencies) {}

  async requireHealth(): Promise<void> {
    const { eventBus, pool } = this.dependencies;
    requireFileDescriptor();
    if (eventBus.isInterrupted?.()) throwUnavailable('Redis is unavailable');
    try {
      // Changes nothing, but a read-only database refuses it.
      await pool.query('delete from migrations where false');
      await this.probeStorage();
    } catch (error) {
      throwUnavailable(describeDatabaseFailure(error), error);
    }
  }

  /** Requests share a result, because anybody can send them. */
  private probeStorage(): Promise<void> {
    const startTimeMs = this.dependencies.clock.getMonotonicTimeMs();
    if (startTimeMs - this.storageProbe.startTimeMs >= STORAGE_PROBE_INTERVAL_MS) {
      this.storageProbe = { startTimeMs, result: this.allocateStorage() };
    }
    return this.storageProbe.result;
  }

  private async allocateStorage(): Promise<void> {
    try {
      await this.dependencies.pool.query(STORAGE_PROBE_SQL);
    } catch (error) {
      // A role that may not create temporary tables can still run the service.
      if (isDatabaseUnavailableError(error)) throw error;
    }
  }
}
