import type { Logger } from 'pino';
import type { CleanupStack } from './cleanup-stack';
import { HOUR_MS, type Clock } from './clock';
import type { ClockGuard } from './clock-guard';
import type { HttpApp } from './http/register-endpoint';
import { PeriodicTask, type PeriodicTaskDefinition } from './tasks/periodic-task';

type RouteRegistration = (app: HttpApp) => void | Promise<void>;
type RetentionTask = (currentTime: Date) => Promise<void>;

interface Component {
  start?(): void | Promise<void>;
  stop(): void | Promise<void>;
}

/**
 * Collects what the modules contribute to a running server. A module's factory starts no timer and
 * no I/O itself, because the CLI uses the same services without starting them.
 */
export class Lifecycle {
  private readonly routeRegistrations: RouteRegistration[] = [];
  private readonly components: Component[] = [];
  private readonly deferredTasks: PeriodicTask[] = [];
  private readonly retentionTasksByName = new Map<string, RetentionTask>();

  constructor(
    private readonly clock: Clock,
    private readonly clockGuard: ClockGuard,
    private readonly logger: Logger,
  ) {}

  addRoutes(registerRoutes: RouteRegistration): void {
    this.routeRegistrations.push(registerRoutes);
  }

  /** Components start before the ports open, and stop in reverse order after the last request. */
  addComponent(component: Component): void {
    this.components.push(component);
  }

  addPeriodicTask(task: PeriodicTaskDefinition & { requiresOpenPorts?: boolean }): PeriodicTask {
    const periodicTask = new PeriodicTask({ ...task, clock: this.clock, logger: this.logger });
    if (task.requiresOpenPorts) {
      this.deferredTasks.push(periodicTask);
      this.addComponent({ stop: () => periodicTask.stop() });
    } else {
      this.addComponent(periodicTask);
    }
    return periodicTask;
  }

  /** The tasks run hourly, one after another, so that they occupy one database connection. */
  addRetentionTask(name: string, deleteExpiredRows: RetentionTask): void {
    this.retentionTasksByName.set(name, deleteExpiredRows);
  }

  async registerRoutes(app: HttpApp): Promise<void> {
    for (const registerRoutes of this.routeRegistrations) await registerRoutes(app);
  }

  async startComponents(cleanupStack: CleanupStack): Promise<void> {
    const runTask = () => this.runRetentionTasks();
    this.addPeriodicTask({ name: 'retention', intervalMs: HOUR_MS, runTask });
    for (const component of this.components) {
      await component.start?.();
      cleanupStack.addCleanup(() => component.stop());
    }
  }

  handlePortsOpened(): void {
    for (const task of this.deferredTasks) task.start();
  }

  private async runRetentionTasks(): Promise<void> {
    this.clockGuard.logDeviation();
    for (const [name, deleteExpiredRows] of this.retentionTasksByName) {
      await deleteExpiredRows(this.clockGuard.getEarliestDate()).catch((error: unknown) => {
        this.logger.warn({ err: error, task: name }, 'Retention task failed');
      });
    }
  }
}
