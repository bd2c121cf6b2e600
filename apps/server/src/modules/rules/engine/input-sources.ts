import type { Platform } from '../../../platform/platform';
import type { AlertsModule } from '../../alerts';
import type { NodesModule } from '../../nodes';
import type { createScenesModule } from '../../scenes';
import type { StateModule } from '../../state';
import type { RuleStore } from '../rule-store';
import { ReportInputRecorder } from './report-input-recorder';
import type { RuleEngine } from './rule-engine';
import { RuleIndex, rulesChangedChannel } from './rule-index';

const INDEX_REFRESH_INTERVAL_MS = 10_000;

export interface SourceModules {
  nodes: NodesModule;
  state: StateModule;
  alerts: AlertsModule;
  scenes: ReturnType<typeof createScenesModule>;
}

/** Reports and deliveries are frequent, so an index in memory finds their rules. */
export function addIndexedSources(
  { database, eventBus, lifecycle }: Platform,
  state: StateModule,
  ruleEngine: RuleEngine,
): void {
  const ruleIndex = new RuleIndex(database);
  lifecycle.addComponent({ start: () => ruleIndex.loadChanges(), stop: () => undefined });
  const refreshTask = lifecycle.addPeriodicTask({
    name: 'rule index',
    intervalMs: INDEX_REFRESH_INTERVAL_MS,
    runTask: () => ruleIndex.loadChanges(),
  });
  eventBus.addListener(rulesChangedChannel, ({ removedIds }) => {
    for (const ruleId of removedIds) ruleIndex.removeRule(ruleId);
    refreshTask.requestRun();
  });

  state.reportCommitter.addPart(new ReportInputRecorder(ruleIndex, ruleEngine.prefetcher));
  state.events.writesDelivered.addHandler((writes) => {
    for (const { write, source, confirmation } of writes) {
      const watches = ruleIndex.findWatches(write.nodeId)?.get(confirmation.paramKey) ?? [];
      for (const { ruleId, isRevertTarget } of watches) {
        if (isRevertTarget) ruleEngine.deferEvaluation(ruleId);
      }
      if (source?.type === 'rule' || source?.type === 'timedWrite') {
        ruleEngine.deferEvaluation(source.id);
      }
    }
    return Promise.resolve();
  });
}

/** Stores an input in the transaction of each other event that concerns a rule. */
export function addEventSources(
  { clock }: Platform,
  { nodes, state, alerts, scenes }: SourceModules,
  ruleStore: RuleStore,
): void {
  state.events.presenceChanged.addHandler((scope, transitions) =>
    ruleStore.addNodeInputs(
      scope,
      transitions.map(({ nodeId, changedAt, isServerDowntime, isOnline }) => ({
        type: 'presence',
        nodeId,
        timeMs: changedAt.getTime(),
        isOnline: isServerDowntime ? null : isOnline,
      })),
    ),
  );
  alerts.nodeAlertService.alertEvent.addHandler((scope, alert) =>
    ruleStore.addNodeInputs(scope, [{ type: 'alert', ...alert, timeMs: clock.getTimeMs() }]),
  );
  nodes.events.nodesChanged.addHandler((scope, nodeIds) =>
    ruleStore.addNodeInputs(
      scope,
      nodeIds.map((nodeId) => ({ type: 'change', nodeId })),
    ),
  );
  scenes.events.sceneDeleted.addHandler((scope, scene) => ruleStore.addSceneChange(scope, scene));
}
