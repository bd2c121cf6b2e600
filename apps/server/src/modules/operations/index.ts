import { MINUTE_MS } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { listAdminIds } from '../accounts';
import type { IdentitiesModule } from '../identities';
import type { NotificationsModule } from '../notifications';
import { AcmeService } from './acme/acme.service';
import { BackupService } from './backups/backups.service';
import type { MaintenanceDependencies } from './maintenance-task';

export { TaskError } from './task-error';

export type OperationsModule = ReturnType<typeof createOperationsModule>;

/** Certificate orders and backups. `acmeService` is null without ACME_EMAIL. */
export function createOperationsModule(
  { clock, config, database, lifecycle, logger, processLock }: Platform,
  {
    identities,
    notifications,
  }: { identities: IdentitiesModule; notifications: NotificationsModule },
) {
  const notifyAdmins: MaintenanceDependencies['notifyAdmins'] = async (scope, text) =>
    notifications.notificationService.notifyUsers(scope, await listAdminIds(scope.transaction), {
      type: 'server.problem',
      nodeId: null,
      shareRequestId: null,
      ...text,
    });
  const dependencies = { clock, database, logger, notifyAdmins, processLock };
  const acmeService = config.acme && new AcmeService(config.acme, identities, dependencies);
  const backupService = new BackupService(config, dependencies);

  if (acmeService) {
    lifecycle.addPeriodicTask({
      name: 'certificate',
      intervalMs: MINUTE_MS,
      requiresOpenPorts: true,
      runTask: (stopSignal) => acmeService.task.runIfDue(stopSignal),
    });
  }
  if (config.backupDirectory !== null) {
    lifecycle.addPeriodicTask({
      name: 'backup',
      intervalMs: MINUTE_MS,
      requiresOpenPorts: true,
      runTask: (stopSignal) => backupService.task.runIfDue(stopSignal),
    });
  }
  return { acmeService, backupService };
}
