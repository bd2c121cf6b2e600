import type { Assignment, NodeRule } from '@sdc/contracts';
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
  const scenes = sql`scenes where id = any(rules.scene_ids) and ${nodeId} = any(node_ids)`;
  const rows = await database
    .selectFrom('nodeAccesses')
    .innerJoin('rules', 'creatorId', 'userId')
    .innerJoin('users', 'users.id', 'creatorId')
    .select(['rules.id', 'rules.name', 'isEnabled', 'creatorId', 'email as creatorEmail'])
    .select(['definition', 'role', 'accessLevel', 'accessExpiresAt'])
    .select(
      sql<Assignment[][] | null>`(select json_agg(actions) from ${scenes})`.as('sceneActions'),
    )
    .where((builder) => builder.and({ nodeId, isDeleted: false, isTimedWrite: false }))
    .where(sql<boolean>`(${nodeId} = any(node_ids) or exists (select from ${scenes}))`)
    .orderBy('sequenceNumber')
    .execute();
  return nodeAccessService
    .selectPermittedRows(rows, 'control')
    .flatMap(({ definition, sceneActions, access, ...rule }) => {
      const deviceNames = [...listWriteActions(definition), ...(sceneActions?.flat() ?? [])]
        .filter((assignment) => assignment.nodeId === nodeId)
        .map(({ deviceName }) => deviceName);
      return deviceNames.length > 0 ? { ...rule, deviceNames: [...new Set(deviceNames)] } : [];
    });
}
