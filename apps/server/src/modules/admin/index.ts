import type { Platform } from '../../platform/platform';
import type { AccountsModule } from '../accounts';
import type { IdentitiesModule } from '../identities';
import type { NodesModule } from '../nodes';
import type { NotificationsModule } from '../notifications';
import type { OperationsModule } from '../operations';
import { FirstRunService } from './first-run.service';
import { copyConfig } from './fleet/fleet-configs';
import { registerFleetRoutes } from './fleet/fleet.routes';
import { FleetService } from './fleet/fleet.service';
import { ServerStatusService } from './server/server-status.service';
import { registerServerRoutes } from './server/server.routes';
import { registerAdminUserRoutes } from './users/admin-users.routes';
import { AdminUserService } from './users/admin-users.service';

export { probeEndpoint, type ProbeStep } from './server/probe-endpoint';

interface AdminModuleDependencies {
  accounts: AccountsModule;
  identities: IdentitiesModule;
  nodes: NodesModule;
  notifications: NotificationsModule;
  operations: OperationsModule;
}

/** The first run, and what administrators see of the fleet, the users and the server. */
export function createAdminModule(
  platform: Platform,
  { accounts, identities, nodes, notifications, operations }: AdminModuleDependencies,
) {
  const { database, lifecycle } = platform;
  const dependencies = { ...platform, ...accounts, ...identities };
  const firstRunService = new FirstRunService(dependencies);
  const adminUserService = new AdminUserService({ ...dependencies, ...notifications });
  const fleetService = new FleetService({ ...dependencies, ...nodes });
  const statusService = new ServerStatusService({ ...dependencies, ...operations });

  nodes.events.configReplaced.addHandler(({ transaction }, nodeId, config) =>
    copyConfig(transaction, nodeId, config),
  );
  lifecycle.addRoutes((app) => {
    registerServerRoutes(app, { ...dependencies, firstRunService, statusService });
    registerFleetRoutes(app, fleetService);
    registerAdminUserRoutes(app, database, adminUserService);
  });
  lifecycle.addComponent({ start: () => fleetService.completeUpgrade(), stop: () => undefined });
  return { adminUserService, firstRunService, fleetService };
}
