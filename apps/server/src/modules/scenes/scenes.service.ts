import type { NodeAction, Scene, SceneRunOptions, WriteResult } from '@sdc/contracts';
import type { Actor } from '../../platform/actor';
import { ServiceError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import type { NodeAccessService } from '../nodes';
import type { WriteService } from '../state';
import { listNodeIds, SceneRepository } from './scenes.repository';

interface SceneDependencies extends Pick<Platform, 'database'> {
  nodeAccessService: NodeAccessService;
  writeService: WriteService;
}

/** Names no node, since the caller may not know the scene's. */
export function createSceneAccessError({ userId }: Actor, sceneId: string): ServiceError {
  return new ServiceError('forbidden', `Scene access denied: userId=${userId}, id=${sceneId}`);
}

export function requireVersion({ id, version }: Scene, expectedVersion = version): void {
  if (version === expectedVersion) return;
  const detail = `Scene has changed: id=${id}, version=${version}, expectedVersion=${expectedVersion}`;
  throw new ServiceError('version_conflict', detail);
}

/** Reads and runs scenes with the access of an actor. */
export class SceneService {
  private readonly repository: SceneRepository;

  constructor(private readonly dependencies: SceneDependencies) {
    this.repository = new SceneRepository(dependencies.database);
  }

  /** Lists the oldest scene first. */
  async listScenes(actor: Actor): Promise<Scene[]> {
    return (await this.listChanges(actor, new Map())).updatedScenes;
  }

  /** Compares the scenes that `actor` sees with `knownVersions`, which is keyed by scene id. */
  async listChanges(actor: Actor, knownVersions: ReadonlyMap<string, number>) {
    const { nodeAccessService } = this.dependencies;
    const candidates = await this.repository.listCandidates(actor.userId);
    const readableNodeIds = new Set(
      candidates.length > 0 ? await nodeAccessService.listReadableNodeIds(actor) : [],
    );
    const areReadable = (nodeIds: string[]) => nodeIds.every((id) => readableNodeIds.has(id));
    const visibleRows = candidates.filter(({ nodeIds }) => areReadable(nodeIds));
    const visibleIds = new Set(visibleRows.map(({ id }) => id));
    const updatedIds = visibleRows.flatMap(({ id, version }) =>
      knownVersions.get(id) === version ? [] : id,
    );
    const scenes = updatedIds.length > 0 ? await this.repository.listScenes(updatedIds) : [];
    return {
      // A scene may have changed between the two queries.
      updatedScenes: scenes.filter((scene) =>
        scene.actions.length > 0
          ? areReadable(listNodeIds(scene))
          : scene.creatorId === actor.userId,
      ),
      removedIds: [...knownVersions.keys()].filter((id) => !visibleIds.has(id)),
    };
  }

  getScene(actor: Actor, id: string): Promise<Scene> {
    return this.requireScene(actor, id, 'read');
  }

  /** For a rule, which may run only the scenes of its own creator. */
  async getOwnScene(actor: Actor, id: string): Promise<Scene> {
    const scene = await this.getScene(actor, id);
    if (scene.creatorId !== actor.userId) throw createSceneAccessError(actor, id);
    return scene;
  }

  async runScene(actor: Actor, id: string, options: SceneRunOptions = {}): Promise<WriteResult[]> {
    const scene = await this.requireScene(actor, id, 'control');
    requireVersion(scene, options.version);
    const indexes = new Set(options.actionIndexes ?? scene.actions.keys());
    const actions = scene.actions.filter((_action, index) => indexes.has(index));
    if (actions.length < indexes.size) {
      const detail = `actionIndexes exceeds the scene: id=${id}, actionCount=${scene.actions.length}`;
      throw new ServiceError('invalid_request', detail);
    }
    const source = { type: 'scene', id, name: scene.name } as const;
    return this.dependencies.writeService.createWriteGroup({ ...actor, source }, actions);
  }

  private async requireScene(actor: Actor, id: string, action: NodeAction): Promise<Scene> {
    const [scene] = await this.repository.listScenes([id]);
    if (scene === undefined) throw createSceneAccessError(actor, id);
    const nodeIds = listNodeIds(scene);
    const grants = await this.dependencies.nodeAccessService.listGrants(actor, nodeIds, action);
    const isPermitted =
      nodeIds.length > 0 ? grants.length === nodeIds.length : scene.creatorId === actor.userId;
    if (!isPermitted) throw createSceneAccessError(actor, id);
    return scene;
  }
}
