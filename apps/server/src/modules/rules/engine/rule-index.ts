import {
  areParamValuesEqual,
  evaluateComparison,
  type ParamValue,
  type RuleDefinition,
  type Target,
} from '@sdc/contracts';
import type { Database } from '../../../platform/database/database';
import { defineChannel } from '../../../platform/events/event-bus';
import { computeParamKey } from '../../nodes';
import { listStopConditions, listWriteActions } from '../rule-references';
import { RuleRepository } from '../rules.repository';

/** A rule was saved, or those of `removedIds` no longer exist. */
export const rulesChangedChannel = defineChannel<{ removedIds: string[] }>('rules-changed');

interface Watch {
  ruleId: string;
  nodeId: string;
  paramKey: number;
  /** A write to the target of a revert can cancel it. */
  isRevertTarget: boolean;
  /** A report concerns the rule if it changes this result. */
  getOutcome: (value: ParamValue) => boolean | null;
}

interface IndexedRule {
  id: string;
  isEnabled: boolean;
  definition: RuleDefinition;
}

function listWatches({ id: ruleId, isEnabled, definition }: IndexedRule): Watch[] {
  const addressParam = ({ nodeId, deviceName, param }: Target) => ({
    ruleId,
    nodeId,
    paramKey: computeParamKey(deviceName, param),
  });
  // A disabled rule can still be run by hand.
  const parts = isEnabled ? [...definition.triggers, ...definition.conditions] : [];
  const comparisons = parts.filter((part) => part.type === 'param');
  const revertedWrites = listWriteActions(definition).filter(({ revert }) => revert);
  return [
    ...[...comparisons, ...listStopConditions(definition)].map((comparison): Watch => ({
      ...addressParam(comparison),
      isRevertTarget: false,
      getOutcome: (value) => evaluateComparison(comparison, value),
    })),
    ...revertedWrites.map((write): Watch => ({
      ...addressParam(write),
      isRevertTarget: true,
      getOutcome: (value) => areParamValuesEqual(write.value, value),
    })),
  ];
}

/** The params that rules use, in memory. It holds at least the rules up to `revision`. */
export class RuleIndex {
  revision = 0;
  private readonly watchesByRuleId = new Map<string, Watch[]>();
  private readonly watchesByNodeId = new Map<string, Map<number, Set<Watch>>>();

  constructor(private readonly database: Database) {}

  /** The result is keyed by param key. */
  findWatches(nodeId: string): ReadonlyMap<number, ReadonlySet<Watch>> | undefined {
    return this.watchesByNodeId.get(nodeId);
  }

  async loadChanges(): Promise<void> {
    const repository = new RuleRepository(this.database);
    const revision = await repository.getRevision();
    if (revision === this.revision) return;
    for (const rule of await repository.listRulesAfter(this.revision)) this.addRule(rule);
    this.revision = revision;
  }

  removeRule(ruleId: string): void {
    for (const watch of this.watchesByRuleId.get(ruleId) ?? []) {
      const watchesByKey = this.watchesByNodeId.get(watch.nodeId);
      const watches = watchesByKey?.get(watch.paramKey);
      watches?.delete(watch);
      if (watches?.size === 0) watchesByKey?.delete(watch.paramKey);
      if (watchesByKey?.size === 0) this.watchesByNodeId.delete(watch.nodeId);
    }
    this.watchesByRuleId.delete(ruleId);
  }

  private addRule(rule: IndexedRule): void {
    const watches = listWatches(rule);
    this.removeRule(rule.id);
    this.watchesByRuleId.set(rule.id, watches);
    for (const watch of watches) {
      const watchesByKey = this.watchesByNodeId.get(watch.nodeId) ?? new Map<number, Set<Watch>>();
      watchesByKey.set(watch.paramKey, (watchesByKey.get(watch.paramKey) ?? new Set()).add(watch));
      this.watchesByNodeId.set(watch.nodeId, watchesByKey);
    }
  }
}
