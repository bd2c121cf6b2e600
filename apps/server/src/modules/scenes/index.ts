import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../platform/http/register-endpoint';
import type { Platform } from '../../platform/platform';
import type { NodesModule } from '../nodes';
import type { StateModule } from '../state';
import { addImportTriggers } from './import-triggers';
import { SceneEditingService } from './scene-editing.service';
import { SceneImportService } from './scene-import.service';
import { SceneStore } from './scene-store';
import { SceneRepository } from './scenes.repository';
import { SceneService } from './scenes.service';

export { scenesChangedChannel } from './scene-store';
export type { SceneService };

function registerSceneRoutes(
  app: HttpApp,
  { bulkScheduler }: Platform,
  sceneService: SceneService,
  editingService: SceneEditingService,
): void {
  registerEndpoint(app, endpoints.listScenes, async ({ actor }) => ({
    scenes: await bulkScheduler.runStep(actor.userId, () => sceneService.listScenes(actor)),
  }));
  registerEndpoint(app, endpoints.getScene, ({ actor, params }) =>
    sceneService.getScene(actor, params.id),
  );
  registerEndpoint(app, endpoints.runScene, async ({ actor, params, body }) => ({
    results: await sceneService.runScene(actor, params.id, body),
  }));
  registerEndpoint(app, endpoints.createScene, ({ actor, body }) =>
    editingService.createScene(actor, body),
  );
  registerEndpoint(app, endpoints.updateScene, ({ actor, params, body }) =>
    editingService.updateScene(actor, params.id, body),
  );
  registerEndpoint(app, endpoints.deleteScene, ({ actor, params }) =>
    editingService.deleteScene(actor, params.id),
  );
}

/** Scenes, and the import of those that nodes hold. */
export function createScenesModule(
  platform: Platform,
  { nodes, state: { writeService } }: { nodes: NodesModule; state: StateModule },
) {
  const { clock, database, eventBus, lifecycle, logger } = platform;
  const { nodeAccessService, nodeConfigService, nodeTransactionRunner } = nodes;
  const sceneStore = new SceneStore(eventBus);
  const sceneService = new SceneService({ database, nodeAccessService, writeService });
  const editingService = new SceneEditingService({
    clock,
    nodeAccessService,
    nodeConfigService,
    nodeTransactionRunner,
    sceneStore,
  });
  const importService = new SceneImportService({
    database,
    logger,
    nodeConfigService,
    nodeTransactionRunner,
    sceneStore,
  });

  addImportTriggers(platform, nodes, importService);
  nodes.events.sharesRemoved.addHandler((scope, shares) => sceneStore.removeActions(scope, shares));
  nodes.events.ownershipsEnding.addHandler(async (scope, ownerships) => {
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    await importService.excludeEntries(scope, nodeIds);
    const accesses = await new SceneRepository(scope.transaction).listNodeUsers(nodeIds);
    await sceneStore.removeActions(scope, accesses);
  });
  lifecycle.addRoutes((app) => registerSceneRoutes(app, platform, sceneService, editingService));
  return { sceneService, events: { sceneDeleted: sceneStore.deletionEvent } };
}
