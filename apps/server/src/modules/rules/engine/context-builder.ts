import { randomUUID } from 'node:crypto';
import { listRuleProblems, type Node, type RuleDefinition } from '@sdc/contracts';
import type { Platform } from '../../../platform/platform';
import type { NodeConfigService } from '../../nodes';
import type { NodeViewService } from '../../state';
import type { RuleContext } from '../core/rule-context';
import { listReferences } from '../rule-references';
import type { PublishBudget } from './publish-budget';
import { SnapshotRepository, type ContextRow } from './snapshots.repository';

export type NodeViews = ReadonlyMap<string, Node>;

interface ContextDependencies extends Pick<
  Platform,
  'bulkScheduler' | 'clock' | 'clockGuard' | 'pool'
> {
  nodeConfigService: NodeConfigService;
  nodeViewService: NodeViewService;
  publishBudget: PublishBudget;
}

export function listProblems(definition: RuleDefinition, context: RuleContext, views: NodeViews) {
  return listRuleProblems(definition, {
    findNode: (nodeId) => views.get(nodeId),
    isOwnScene: (sceneId) => context.scenesById.has(sceneId),
    currentTimeMs: context.timeMs,
  });
}

/** Completes the stored context of a rule with the state of this process. */
export class ContextBuilder {
  private readonly startTimeMs: number;

  constructor(private readonly dependencies: ContextDependencies) {
    this.startTimeMs = dependencies.clock.getMonotonicTimeMs();
  }

  async buildContext({ nodes, scenes, writes }: ContextRow): Promise<RuleContext> {
    const { clock, clockGuard, nodeConfigService, publishBudget } = this.dependencies;
    const configuredNodes = await nodeConfigService.attachConfigs(nodes);
    const latestTimeMs = clockGuard.getLatestDate().getTime();
    const timeMs = clock.getTimeMs();
    const startedAtMs = Math.round(timeMs - (clock.getMonotonicTimeMs() - this.startTimeMs));
    for (const node of configuredNodes.filter(({ isServerDowntime }) => isServerDowntime)) {
      node.presenceChangedAtMs = Math.max(node.presenceChangedAtMs, startedAtMs);
    }
    return {
      timeMs,
      isTimeOfDayKnown: latestTimeMs <= timeMs,
      nodesById: new Map(configuredNodes.map((node) => [node.nodeId, node])),
      scenesById: new Map(scenes),
      writesById: new Map(writes),
      getBudgetDelayMs: (nodeId) => publishBudget.getDelayMs(nodeId),
      createId: randomUUID,
    };
  }

  /** Views have the names and kinds, which only problems and notifications need. */
  async loadViews(userId: string, nodeIds: string[]): Promise<NodeViews> {
    const views = await this.dependencies.nodeViewService.loadNodeViews({ userId }, nodeIds);
    return new Map(views.map(({ node }) => [node.id, node]));
  }

  /** For a rule that need not be saved. */
  async inspectDefinition(userId: string, definition: RuleDefinition) {
    const views = await this.loadViewsInSteps(userId, listReferences(definition).nodeIds);
    const row = await new SnapshotRepository(this.dependencies.pool).getContext(userId, definition);
    const context = await this.buildContext(row);
    return { context, views, problems: listProblems(definition, context, views) };
  }

  private async loadViewsInSteps(userId: string, nodeIds: string[]): Promise<NodeViews> {
    const { bulkScheduler, nodeConfigService } = this.dependencies;
    const [firstBatch = [], ...batches] = await nodeConfigService.splitIntoBatches(nodeIds);
    const entries = [...(await this.loadViews(userId, firstBatch))];
    for (const batch of batches) {
      entries.push(...(await bulkScheduler.runStep(userId, () => this.loadViews(userId, batch))));
    }
    return new Map(entries);
  }
}
