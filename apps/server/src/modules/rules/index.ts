import { endpoints } from '@sdc/contracts';
import { registerEndpoint } from '../../platform/http/register-endpoint';
import type { Platform } from '../../platform/platform';
import type { AccountsModule } from '../accounts';
import type { NotificationsModule } from '../notifications';
import { writesRequestedChannel } from '../state';
import { addEventSources, addIndexedSources, type SourceModules } from './engine/input-sources';
import { PublishBudget } from './engine/publish-budget';
import { RuleAnnouncer } from './engine/rule-announcer';
import { RuleEngine } from './engine/rule-engine';
import { ContextBuilder } from './engine/context-builder';
import { listNodeRules } from './node-rules';
import { RuleStore } from './rule-store';
import { registerRuleRoutes, registerTimedWriteRoutes } from './rules.routes';
import { RuleService } from './rules.service';
import { TimedWriteService } from './timed-writes.service';

interface RulesModuleDependencies extends SourceModules {
  accounts: AccountsModule;
  notifications: NotificationsModule;
}

/** Rules, their runs and timed writes. */
export function createRulesModule(platform: Platform, modules: RulesModuleDependencies): void {
  const { bulkScheduler, clock, clockGuard, database, eventBus, lifecycle, logger, pool } =
    platform;
  const { nodeAccessService, nodeConfigService } = modules.nodes;
  const { nodeViewService, writeService } = modules.state;
  const publishBudget = new PublishBudget(clock);
  const contextBuilder = new ContextBuilder({
    bulkScheduler,
    clock,
    clockGuard,
    nodeConfigService,
    nodeViewService,
    pool,
    publishBudget,
  });
  const ruleEngine = new RuleEngine({
    clock,
    database,
    logger,
    notificationService: modules.notifications.notificationService,
    pool: platform.genericPlanPool,
    publishBudget,
    ruleAnnouncer: new RuleAnnouncer({ clock, database, eventBus }),
    contextBuilder,
    writeService,
  });
  const ruleStore = new RuleStore({ clock, database, eventBus, ruleEngine });
  const ruleService = new RuleService({ clock, database, ruleStore, contextBuilder });
  const timedWriteService = new TimedWriteService({
    clock,
    database,
    nodeAccessService,
    ruleStore,
    contextBuilder,
  });

  eventBus.addListener(writesRequestedChannel, (writes) => publishBudget.recordWrites(writes));
  addIndexedSources(platform, modules.state, ruleEngine);
  addEventSources(platform, modules, ruleStore);
  modules.accounts.userService.deletionEvent.addHandler((userId) =>
    ruleStore.deleteUserRules(userId),
  );
  modules.accounts.userService.disablingEvent.addHandler((scope, userId) =>
    ruleStore.disableUserRules(scope, userId),
  );
  lifecycle.addComponent(ruleEngine);
  lifecycle.addRoutes((app) => {
    registerRuleRoutes(app, ruleService);
    registerTimedWriteRoutes(app, timedWriteService);
    registerEndpoint(app, endpoints.listNodeRules, async ({ userId, params }) => ({
      rules: await bulkScheduler.runStep(userId, () =>
        listNodeRules({ database, nodeAccessService }, { userId, ...params }),
      ),
    }));
  });
}
