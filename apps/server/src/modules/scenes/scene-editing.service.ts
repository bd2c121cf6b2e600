import { isDeepStrictEqual } from 'node:util';
import {
  getTargetKey,
  type Assignment,
  type NewScene,
  type Scene,
  type SceneChanges,
} from '@sdc/contracts';
import type { Actor } from '../../platform/actor';
import type { Clock } from '../../platform/clock';
import { ServiceError } from '../../platform/errors';
import { deriveObjectId } from '../../platform/idempotency';
import {
  createAccessError,
  type NodeAccessService,
  type NodeConfigService,
  type NodeTransaction,
  type NodeTransactionRunner,
} from '../nodes';
import { normalizeDeviceAssignment, type WriteContext } from '../state';
import type { SceneStore } from './scene-store';
import { listNodeIds, SceneRepository } from './scenes.repository';
import { createSceneAccessError, requireVersion } from './scenes.service';

interface EditingDependencies {
  clock: Clock;
  nodeAccessService: NodeAccessService;
  nodeConfigService: NodeConfigService;
  nodeTransactionRunner: NodeTransactionRunner;
  sceneStore: SceneStore;
}

function indexByTarget(actions: Assignment[]): Map<string, Assignment> {
  return new Map(actions.map((action) => [getTargetKey(action), action]));
}

/** An unchanged action stays, also if new firmware or reduced access would now refuse it. */
function normalizeActions(
  actor: Actor,
  { actions, storedActions }: { actions: Assignment[]; storedActions: Assignment[] },
  contextsByNodeId: Map<string, WriteContext>,
): Assignment[] {
  const storedActionsByTarget = indexByTarget(storedActions);
  return Array.from(indexByTarget(actions), ([targetKey, action]) => {
    if (isDeepStrictEqual(storedActionsByTarget.get(targetKey), action)) return action;
    const { nodeId } = action;
    const context = contextsByNodeId.get(nodeId);
    if (!context) throw createAccessError({ ...actor, nodeId, action: 'control' });
    return normalizeDeviceAssignment(context, action);
  });
}

/** Creates, changes and deletes scenes for their users. */
export class SceneEditingService {
  constructor(private readonly dependencies: EditingDependencies) {}

  createScene(actor: Actor, { idempotencyKey, ...fields }: NewScene) {
    const creatorId = actor.userId;
    const id = deriveObjectId(creatorId, idempotencyKey);
    const newScene = { id, creatorId, name: fields.name, icon: null, version: 0 };
    return this.saveChanges(actor, fields, async ({ transaction }) => {
      const [scene] = await new SceneRepository(transaction).lockScenes([newScene.id]);
      return scene ?? { ...newScene, actions: [] };
    });
  }

  updateScene(actor: Actor, id: string, changes: SceneChanges): Promise<Scene> {
    return this.saveChanges(actor, changes, (scope) => this.lockEditableScene(scope, actor, id));
  }

  deleteScene(actor: Actor, id: string): Promise<void> {
    const { nodeTransactionRunner, sceneStore } = this.dependencies;
    return nodeTransactionRunner.runTransaction(async (scope) => {
      await sceneStore.deleteScene(scope, await this.lockEditableScene(scope, actor, id));
    });
  }

  private async saveChanges(
    actor: Actor,
    changes: SceneChanges,
    lockScene: (scope: NodeTransaction) => Promise<Scene>,
  ): Promise<Scene> {
    const { nodeTransactionRunner, sceneStore } = this.dependencies;
    const nodeIds = listNodeIds({ actions: changes.actions ?? [] });
    const contextsByNodeId = await this.loadWriteContexts(actor, nodeIds);
    return nodeTransactionRunner.runTransaction(async (scope) => {
      // The creator's access cannot end between its check and the commit.
      await scope.lockNodes(nodeIds);
      const scene = await lockScene(scope);
      requireVersion(scene, changes.version);
      const lists = { actions: changes.actions ?? scene.actions, storedActions: scene.actions };
      const actions = normalizeActions(actor, lists, contextsByNodeId);
      await this.requireCreatorAccess(scope, scene, nodeIds);
      const savedScene = await sceneStore.saveScene(scope, scene, { ...changes, actions });
      await sceneStore.enforceQuota(scope, scene.creatorId);
      return savedScene;
    });
  }

  private async loadWriteContexts(actor: Actor, nodeIds: string[]) {
    const { clock, nodeAccessService, nodeConfigService } = this.dependencies;
    const grants = await nodeAccessService.listGrants(actor, nodeIds, 'control');
    const nodes = await nodeConfigService.attachConfigs(grants);
    const currentTimeMs = clock.getTimeMs();
    return new Map(
      nodes.map(({ nodeId, config, access }) => [nodeId, { config, access, currentTimeMs }]),
    );
  }

  private async lockEditableScene({ transaction }: NodeTransaction, actor: Actor, id: string) {
    const { nodeAccessService } = this.dependencies;
    const [scene] = await new SceneRepository(transaction).lockScenes([id]);
    if (scene === undefined) throw createSceneAccessError(actor, id);
    const isCreator = scene.creatorId === actor.userId;
    const nodeIds = listNodeIds(scene);
    const action = isCreator ? 'read' : 'manage';
    const grants = await nodeAccessService.listGrants(actor, nodeIds, action, transaction);
    if (grants.length === nodeIds.length && (isCreator || grants.length > 0)) return scene;
    throw createSceneAccessError(actor, id);
  }

  private async requireCreatorAccess(
    { transaction }: NodeTransaction,
    { id, creatorId: userId }: Scene,
    nodeIds: string[],
  ): Promise<void> {
    const { nodeAccessService } = this.dependencies;
    const grants = await nodeAccessService.listGrants({ userId }, nodeIds, 'read', transaction);
    if (grants.length === nodeIds.length) return;
    throw new ServiceError(
      'forbidden',
      `Scene creator lacks access to a node: id=${id}, creatorId=${userId}`,
      { userMessage: "The person who made this scene doesn't have access to all of these devices" },
    );
  }
}
