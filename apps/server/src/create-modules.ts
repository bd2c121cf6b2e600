import { createAccountsModule } from './modules/accounts';
import { createActivityModule } from './modules/activity';
import { createAdminModule } from './modules/admin';
import { createAlertsModule } from './modules/alerts';
import { createFirmwareModule } from './modules/firmware';
import { createHistoryModule } from './modules/history';
import { createIdentitiesModule } from './modules/identities';
import { createNodesModule, type ConfigParser } from './modules/nodes';
import { createNotificationsModule, type Notifier } from './modules/notifications';
import { createOperationsModule } from './modules/operations';
import { createPreferencesModule } from './modules/preferences';
import { createRulesModule } from './modules/rules';
import { createScenesModule } from './modules/scenes';
import { createSetupModule } from './modules/setup';
import { createSharingModule } from './modules/sharing';
import { createStateModule } from './modules/state';
import type { Platform } from './platform/platform';

interface ModuleAdapters {
  parseConfig: ConfigParser;
  notifier?: Notifier;
}

export type Modules = ReturnType<typeof createModules>;

/**
 * A module may import only those above it: ESLint reads the order from these lines. The result has
 * the modules that the bridge, the WebSocket and the CLI use.
 */
export function createModules(platform: Platform, { parseConfig, notifier }: ModuleAdapters) {
  const accounts = createAccountsModule(platform);
  const identities = createIdentitiesModule(platform);
  const nodes = createNodesModule(platform, { accounts, identities, parseConfig });
  const state = createStateModule(platform, { nodes });
  createSetupModule(platform, { nodes, state });
  const notifications = createNotificationsModule(platform, { accounts, nodes, notifier });
  const operations = createOperationsModule(platform, { identities, notifications });
  const sharing = createSharingModule(platform, { accounts, nodes, state, notifications });
  const history = createHistoryModule(platform, { nodes, state, notifications });
  const activity = createActivityModule(platform, { nodes, state, sharing });
  const alerts = createAlertsModule(platform, { nodes, state, notifications });
  const scenes = createScenesModule(platform, { nodes, state });
  createRulesModule(platform, { accounts, nodes, state, notifications, alerts, scenes });
  const firmware = createFirmwareModule(platform, {
    accounts,
    nodes,
    state,
    notifications,
    activity,
  });
  const preferences = createPreferencesModule(platform, { nodes });
  const admin = createAdminModule(platform, {
    accounts,
    identities,
    nodes,
    notifications,
    operations,
  });
  return {
    accounts,
    admin,
    identities,
    nodes,
    state,
    notifications,
    operations,
    sharing,
    history,
    alerts,
    scenes,
    firmware,
    preferences,
  };
}
