import { randomUUID } from 'node:crypto';
import { MAX_WRITE_GROUP_SIZE, type Scene } from '@sdc/contracts';
import { acquireAdvisoryLock, type TransactionScope } from '../../platform/database/transaction';
import { ServiceError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import type { NodeConfigService, NodeTransaction, NodeTransactionRunner } from '../nodes';
import { listNewEntries, listNewNodeScenes, selectSceneName, type NodeScene } from './node-scenes';
import { SceneImportRepository } from './scene-imports.repository';
import type { SceneStore } from './scene-store';
import { SceneRepository } from './scenes.repository';

/** The parts that have one user and one entry id. */
type PartGroup = Pick<NodeScene, 'userId' | 'entryKey'> & { parts: NodeScene[] };

interface ImportDependencies extends Pick<Platform, 'database' | 'logger'> {
  nodeConfigService: NodeConfigService;
  nodeTransactionRunner: NodeTransactionRunner;
  sceneStore: SceneStore;
}

function groupParts(parts: NodeScene[]): PartGroup[] {
  const groupsByKey = new Map<string, PartGroup>();
  for (const part of parts) {
    const { userId, entryKey } = part;
    const group = groupsByKey.get(userId + entryKey) ?? { userId, entryKey, parts: [] };
    group.parts.push(part);
    groupsByKey.set(userId + entryKey, group);
  }
  return [...groupsByKey.values()];
}

/** Assigns each part to a scene. Those beyond the size of a write group continue in a new one. */
function distributeParts(storedScenes: Scene[], parts: NodeScene[]) {
  const name = selectSceneName(parts);
  const drafts = storedScenes.map((scene) => ({
    scene,
    actions: [...scene.actions],
    nodeIds: new Array<string>(),
  }));
  for (const { nodeId, userId: creatorId, actions } of parts) {
    // The user may already have added the node in the editor.
    const editedDraft = drafts.find(({ scene }) =>
      scene.actions.some((action) => action.nodeId === nodeId),
    );
    let draft =
      editedDraft ??
      drafts.find((other) => other.actions.length + actions.length <= MAX_WRITE_GROUP_SIZE);
    if (draft === undefined) {
      const suffix = drafts.length > 0 ? ` (${drafts.length + 1})` : '';
      const fields = { id: randomUUID(), creatorId, name: name + suffix, icon: null, version: 0 };
      draft = { scene: { ...fields, actions: [] }, actions: [], nodeIds: [] };
      drafts.push(draft);
    }
    if (!editedDraft) draft.actions.push(...actions);
    draft.nodeIds.push(nodeId);
  }
  return drafts.filter(({ nodeIds }) => nodeIds.length > 0);
}

/** Copies each entry of a node's scene service, once, into a scene of the primary user. */
export class SceneImportService {
  private readonly repository: SceneImportRepository;

  constructor(private readonly dependencies: ImportDependencies) {
    this.repository = new SceneImportRepository(dependencies.database);
  }

  async importAllScenes(): Promise<void> {
    await this.importScenes(await this.repository.listNodeIdsWithLists());
  }

  async importScenes(nodeIds: string[]): Promise<void> {
    const { logger, nodeConfigService, nodeTransactionRunner } = this.dependencies;
    if (nodeIds.length === 0) return;
    const rows = await this.repository.listReportedLists(nodeIds);
    const parts = (await nodeConfigService.attachConfigs(rows)).flatMap(listNewNodeScenes);
    const refusedUserIds = new Set<string>();
    for (const group of groupParts(parts)) {
      const { userId } = group;
      if (refusedUserIds.has(userId)) continue;
      try {
        await nodeTransactionRunner.runTransaction((scope) => this.importGroup(scope, group));
      } catch (error) {
        if (!(error instanceof ServiceError)) throw error;
        refusedUserIds.add(userId);
        logger.warn({ userId, detail: error.message }, 'Scene import was postponed');
      }
    }
  }

  /** Keeps what the nodes hold, and what has not been imported yet, from their next owners. */
  async excludeEntries({ transaction }: TransactionScope, nodeIds: string[]): Promise<void> {
    const repository = new SceneImportRepository(transaction);
    const lists = await repository.listReportedLists(nodeIds);
    await repository.insertImports(
      lists.flatMap((list) =>
        listNewEntries(list).map(([entryKey]) => ({ nodeId: list.nodeId, entryKey })),
      ),
    );
  }

  /** A secondary user's direct write must not add actions to a scene that they may not edit. */
  private async importGroup(scope: NodeTransaction, { userId, entryKey, parts }: PartGroup) {
    const repository = new SceneImportRepository(scope.transaction);
    const nodeIds = parts.map(({ nodeId }) => nodeId);
    const nodes = await scope.lockNodes(nodeIds);
    await acquireAdvisoryLock(scope.transaction, `scene-import:${userId}`);
    const ownershipIds = new Set(nodes.flatMap(({ ownershipId }) => ownershipId ?? []));
    const importedNodeIds = new Set(await repository.listImportedNodeIds(nodeIds, entryKey));
    const newParts = parts.filter(
      ({ nodeId, ownershipId }) => ownershipIds.has(ownershipId) && !importedNodeIds.has(nodeId),
    );
    const authors = await repository.listSecondaryAuthors([...ownershipIds], userId, entryKey);
    const authorIdsByNodeId = new Map(authors.map((author) => [author.nodeId, author.userId]));
    // Several users may have edited a scene before an upgrade, which imports it whole.
    const isFirstOwnImport =
      newParts.some(({ nodeId }) => !authorIdsByNodeId.has(nodeId)) &&
      (await repository.listUserImports(userId, entryKey)).length === 0;
    if (isFirstOwnImport) authorIdsByNodeId.clear();

    const getAuthorId = ({ nodeId }: NodeScene) => authorIdsByNodeId.get(nodeId) ?? userId;
    for (const authorId of new Set(newParts.map(getAuthorId))) {
      const authorParts = newParts.filter((part) => getAuthorId(part) === authorId);
      await this.saveParts(scope, authorId, { userId, entryKey, parts: authorParts });
    }
    await this.dependencies.sceneStore.enforceQuota(scope, userId);
  }

  private async saveParts(scope: NodeTransaction, authorId: string, group: PartGroup) {
    const { userId, entryKey, parts } = group;
    const repository = new SceneImportRepository(scope.transaction);
    const imports = await repository.listUserImports(authorId, entryKey);
    const storedScenes = await new SceneRepository(scope.transaction).lockScenes([
      ...new Set(imports.flatMap(({ sceneId }) => sceneId ?? [])),
    ]);
    const columns = { entryKey, userId: authorId };
    const isDeleted = imports.length > 0 && storedScenes.length === 0;
    if (isDeleted) {
      await repository.insertImports(parts.map(({ nodeId }) => ({ ...columns, nodeId })));
      return;
    }
    const ownScenes = storedScenes.filter(({ creatorId }) => creatorId === userId);
    for (const { scene, actions, nodeIds } of distributeParts(ownScenes, parts)) {
      await this.dependencies.sceneStore.saveScene(scope, scene, { actions });
      await repository.insertImports(
        nodeIds.map((nodeId) => ({ ...columns, nodeId, sceneId: scene.id })),
      );
    }
  }
}
