import type { Scene, ServerEvent } from '@sdc/contracts';
import type { SceneService } from '../modules/scenes';
import type { Actor } from '../platform/actor';
import type { BulkScheduler } from '../platform/tasks/bulk-scheduler';

/** Keeps one client's scenes equal to those that its actor sees. Reports do not wait for it. */
export class SceneFeed {
  private readonly sentVersions = new Map<string, number>();
  private isOutdated = false;
  private isSending = false;

  constructor(
    private readonly actor: Actor,
    private readonly dependencies: { bulkScheduler: BulkScheduler; sceneService: SceneService },
    private readonly sendEvent: (event: ServerEvent) => void,
  ) {}

  async loadSnapshot(): Promise<Scene[]> {
    const scenes = await this.dependencies.sceneService.listScenes(this.actor);
    for (const { id, version } of scenes) this.sentVersions.set(id, version);
    return scenes;
  }

  /** The calls that arrive during a query share the next one. */
  async sendChanges(): Promise<void> {
    const { bulkScheduler, sceneService } = this.dependencies;
    this.isOutdated = true;
    if (this.isSending) return;
    this.isSending = true;
    while (this.takeOutdatedFlag()) {
      const changes = await bulkScheduler.runStep(this.actor.userId, () =>
        sceneService.listChanges(this.actor, this.sentVersions),
      );
      for (const sceneId of changes.removedIds) {
        this.sentVersions.delete(sceneId);
        this.sendEvent({ type: 'scene.removed', sceneId });
      }
      for (const scene of changes.updatedScenes) {
        this.sentVersions.set(scene.id, scene.version);
        this.sendEvent({ type: 'scene.updated', scene });
      }
    }
    this.isSending = false;
  }

  private takeOutdatedFlag(): boolean {
    const { isOutdated } = this;
    this.isOutdated = false;
    return isOutdated;
  }
}
