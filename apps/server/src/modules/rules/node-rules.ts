import type { NodeRule } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { NodeAccessService, NodeRequest } from '../nodes';
import { listWriteActions } from './rule-references';

/** Lists the rules that write to a node, directly or through a scene, for its primary user. */
export async function listNodeRules(
  { database, nodeAccessService }: { database: Database; nodeAccessService: NodeAccessService },
  request: NodeRequest,
): Promise<NodeRule[]> {
  const { nodeId } = await nodeAccessService.requireAccess({ ...request, action: 'manage' });
  const nodeUsers = database.selectFrom('nodeAccesses').where('nodeId', '=', nodeId);
  const scenes = await nodeUsers
    .innerJoin('scenes', 'creatorId', 'userId')
    .select(['id', 'actions'])
    .where(sql<boolean>`${nodeId} = any(node_ids)`)
    .execute();
  const selectNodeActions = <Action extends { nodeId: string }>(actions: Action[]) =>
    actions.filter((action) => action.nodeId === nodeId);
  const actionsBySceneId = new Map(
    scenes.map(({ id, actions }) => [id, selectNodeActions(actions)]),
  );
  const rows = await nodeUsers
    .innerJoin('rules', 'creatorId', 'userId')
    .innerJoin('users', 'users.id', 'creatorId')
    .select(['rules.id', 'rules.name', 'isEnabled', 'creatorId', 'email as creatorEmail'])
    .select(['definition', 'sceneIds', 'role', 'accessLevel', 'accessExpiresAt'])
    .where((builder) => builder.and({ isDeleted: false, isTimedWrite: false }))
    .where(
      sql<boolean>`(${nodeId} = any(node_ids) or scene_ids && ${[...actionsBySceneId.keys()]})`,
    )
    .orderBy('sequenceNumber')
    .execute();
  return nodeAccessService
    .selectPermittedRows(rows, 'control')
    .flatMap(({ definition, sceneIds, access, ...rule }) => {
      const deviceNames = [
        ...selectNodeActions(listWriteActions(definition)),
        ...[...new Set(sceneIds)].flatMap((sceneId) => actionsBySceneId.get(sceneId) ?? []),
      ].map(({ deviceName }) => deviceName);
      return deviceNames.length > 0 ? { ...rule, deviceNames: [...new Set(deviceNames)] } : [];
    });
}
