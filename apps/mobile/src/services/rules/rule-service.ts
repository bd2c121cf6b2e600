import type {
  NewRule,
  NewTimedWrite,
  NodeRule,
  Rule,
  RuleChanges,
  RuleDefinition,
  RuleRun,
  RuleTestResult,
  ServerEvent,
  TimedWrite,
} from '@sdc/contracts';
import type { NodeApi } from '../gateway/server-gateway';
import type { Subscribe } from '../observable';

/** Requests reject with `ApiError`. */
export interface RuleService {
  listRules: () => Promise<Rule[]>;
  createRule: (rule: NewRule) => Promise<Rule>;
  updateRule: (id: string, changes: RuleChanges) => Promise<Rule>;
  deleteRule: (id: string) => Promise<void>;
  /** Writes nothing. */
  testRule: (definition: RuleDefinition) => Promise<RuleTestResult>;
  runRule: (id: string) => Promise<RuleRun>;
  listRuns: (id: string) => Promise<RuleRun[]>;
  listNodeRules: (nodeId: string) => Promise<NodeRule[]>;
  listTimedWrites: (nodeId: string) => Promise<TimedWrite[]>;
  createTimedWrite: (timedWrite: NewTimedWrite) => Promise<TimedWrite>;
  endTimedWrite: (id: string) => Promise<void>;
  /** A snapshot holds no rules, so it means that loaded rules and timed writes are stale. */
  subscribeToEvents: Subscribe<ServerEvent>;
}

export function createRuleService(
  getApi: () => NodeApi,
  subscribeToEvents: Subscribe<ServerEvent>,
): RuleService {
  return {
    listRules: async () => (await getApi().listRules()).rules,
    createRule: async (body) => getApi().createRule({ body }),
    updateRule: async (id, body) => getApi().updateRule({ params: { id }, body }),
    deleteRule: async (id) => getApi().deleteRule({ params: { id } }),
    testRule: async (body) => getApi().testRuleDraft({ body }),
    runRule: async (id) => getApi().runRule({ params: { id } }),
    listRuns: async (id) => (await getApi().listRuleRuns({ params: { id } })).runs,
    listNodeRules: async (nodeId) => (await getApi().listNodeRules({ params: { nodeId } })).rules,
    listTimedWrites: async (nodeId) =>
      (await getApi().listTimedWrites({ query: { nodeId } })).timedWrites,
    createTimedWrite: async (body) => getApi().createTimedWrite({ body }),
    endTimedWrite: async (id) => getApi().endTimedWrite({ params: { id } }),
    subscribeToEvents,
  };
}
