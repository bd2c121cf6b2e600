import type { HttpApp } from '../http/register-endpoint';
import type { RetentionTask } from '../infrastructure/retention';

/**
 * A group of modules that depends only on the layers constructed before it. Construction starts no
 * timer and no I/O, because the CLI uses the services of a layer without starting it.
 */
export interface Layer {
  registerRoutes(app: HttpApp): void | Promise<void>;
  retentionTasks: RetentionTask[];
  /** Runs before the ports open. */
  start?(): void | Promise<void>;
  /** Runs after the last HTTP request has ended, upper layers first. */
  stop?(): void | Promise<void>;
}
