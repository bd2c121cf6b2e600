import type { Scene } from '@sdc/contracts';
import { acquireAdvisoryLock, type TransactionScope } from '../../platform/database/transaction';
import { ServiceError } from '../../platform/errors';
import { DomainEvent } from '../../platform/events/domain-event';
import { defineChannel, type EventBus } from '../../platform/events/event-bus';
import { SceneRepository } from './scenes.repository';

const MAX_SCENE_COUNT = 500;
/** Bounds a snapshot. About 40 scenes of 1,000 actions. */
const MAX_ACTIONS_BYTE_COUNT = 4_000_000;

/** The scenes that these users see may have changed. */
export const scenesChangedChannel = defineChannel<{ userIds: string[] }>('scenes-changed');

/** Stores the changes of scenes and announces them. It checks no access. */
export class SceneStore {
  /** Not published for a deleted account: only its own rows refer to its scenes, and end with it. */
  readonly deletionEvent = new DomainEvent<[TransactionScope, Scene]>();

  constructor(private readonly eventBus: EventBus) {}

  /** `scene` must be locked, or new with version 0. */
  async saveScene(
    scope: TransactionScope,
    scene: Scene,
    changes: Partial<Pick<Scene, 'name' | 'icon' | 'actions'>>,
  ): Promise<Scene> {
    const { name = scene.name, icon = scene.icon, actions = scene.actions } = changes;
    const savedScene = { ...scene, name, icon, actions, version: scene.version + 1 };
    await new SceneRepository(scope.transaction).saveScene(savedScene);
    await this.announceChange(scope, [scene, savedScene]);
    return savedScene;
  }

  async deleteScene(scope: TransactionScope, scene: Scene): Promise<void> {
    await this.deletionEvent.runHandlers(scope, scene);
    await new SceneRepository(scope.transaction).deleteScene(scene.id);
    await this.announceChange(scope, [scene]);
  }

  /** Removes each node from the scenes that its user created. */
  async removeActions(scope: TransactionScope, accesses: { userId: string; nodeId: string }[]) {
    const accessKeys = new Set(accesses.map(({ userId, nodeId }) => `${userId}/${nodeId}`));
    const scenes = await new SceneRepository(scope.transaction).lockScenesWithNodes(
      [...new Set(accesses.map(({ userId }) => userId))],
      [...new Set(accesses.map(({ nodeId }) => nodeId))],
    );
    for (const scene of scenes) {
      const actions = scene.actions.filter(
        ({ nodeId }) => !accessKeys.has(`${scene.creatorId}/${nodeId}`),
      );
      if (actions.length < scene.actions.length) await this.saveScene(scope, scene, { actions });
    }
  }

  /** Must be the last step of a transaction that adds scenes or actions. */
  async enforceQuota({ transaction }: TransactionScope, creatorId: string): Promise<void> {
    await acquireAdvisoryLock(transaction, `scene-quota:${creatorId}`);
    const { sceneCount, byteCount } = await new SceneRepository(transaction).getUsage(creatorId);
    if (sceneCount <= MAX_SCENE_COUNT && byteCount <= MAX_ACTIONS_BYTE_COUNT) return;
    throw new ServiceError(
      'invalid_request',
      `Scene quota exceeded: sceneCount=${sceneCount}, maxSceneCount=${MAX_SCENE_COUNT}, byteCount=${byteCount}, maxByteCount=${MAX_ACTIONS_BYTE_COUNT}`,
      { userMessage: 'There is no room for more scenes. Delete one first.' },
    );
  }

  private async announceChange(scope: TransactionScope, versions: Scene[]): Promise<void> {
    const firstNodeIds = versions.flatMap(({ actions }) => actions[0]?.nodeId ?? []);
    const readers = await new SceneRepository(scope.transaction).listNodeUsers(firstNodeIds);
    const userIds = new Set([
      ...versions.map(({ creatorId }) => creatorId),
      ...readers.map(({ userId }) => userId),
    ]);
    scope.addCommitCallback(() => {
      this.eventBus.publishMessage(scenesChangedChannel, { userIds: [...userIds] });
    });
  }
}
