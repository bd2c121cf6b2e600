import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../platform/http/register-endpoint';
import type { RuleService } from './rules.service';
import type { TimedWriteService } from './timed-writes.service';

export function registerRuleRoutes(app: HttpApp, ruleService: RuleService): void {
  registerEndpoint(app, endpoints.listRules, ({ userId }) => ruleService.listRules(userId));
  registerEndpoint(app, endpoints.createRule, ({ userId, body }) =>
    ruleService.createRule(userId, body),
  );
  registerEndpoint(app, endpoints.getRule, ({ userId, params }) =>
    ruleService.getRule(userId, params.id),
  );
  registerEndpoint(app, endpoints.updateRule, ({ userId, params, body }) =>
    ruleService.updateRule(userId, params.id, body),
  );
  registerEndpoint(app, endpoints.deleteRule, ({ userId, params }) =>
    ruleService.deleteRule(userId, params.id),
  );
  registerEndpoint(app, endpoints.testRuleDraft, ({ userId, body }) =>
    ruleService.testRule(userId, body),
  );
  registerEndpoint(app, endpoints.testRule, async ({ userId, params }) =>
    ruleService.testRule(userId, await ruleService.getRule(userId, params.id)),
  );
  registerEndpoint(app, endpoints.runRule, ({ userId, params }) =>
    ruleService.runRule(userId, params.id),
  );
  registerEndpoint(app, endpoints.listRuleRuns, ({ userId, params }) =>
    ruleService.listRuns(userId, params.id),
  );
}

export function registerTimedWriteRoutes(app: HttpApp, service: TimedWriteService): void {
  registerEndpoint(app, endpoints.createTimedWrite, ({ userId, body }) =>
    service.createTimedWrite(userId, body),
  );
  registerEndpoint(app, endpoints.listTimedWrites, async ({ userId, query }) => ({
    timedWrites: await service.listTimedWrites(userId, query.nodeId),
  }));
  registerEndpoint(app, endpoints.endTimedWrite, ({ userId, params }) =>
    service.endTimedWrite(userId, params.id),
  );
}
