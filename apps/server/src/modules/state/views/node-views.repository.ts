import type { AccessLevel, ParamValue } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { IS_SETUP_UNFINISHED_SQL } from '../../nodes';

type StoredValue = [
  paramKey: number,
  value: ParamValue,
  updatedAtMs: number,
  isUnconfirmed: boolean,
];
type StoredShare = [
  userId: string,
  email: string,
  level: AccessLevel,
  expiresAt: string | null,
  displayName: string | null,
];

const storedValues = sql<StoredValue[]>`(
  select coalesce(json_agg(json_build_array(param_key, value, updated_at_ms, is_unconfirmed)), '[]')
  from param_values where param_values.node_id = ownerships.node_id)`;

const storedShares = sql<StoredShare[]>`(
  select coalesce(json_agg(json_build_array(
    shares.user_id, users.email, shares.access_level, shares.access_expires_at, users.display_name
  ) order by users.email), '[]')
  from shares join users on users.id = shares.user_id
  where shares.ownership_id = ownerships.id)`;

export type OwnedNodeRow = Awaited<ReturnType<NodeViewRepository['listOwnedNodes']>>[number];
export type UserNodeRow = Awaited<ReturnType<NodeViewRepository['listUserNodes']>>[number];

/** Reads each node with one statement, so that its values match its `stateVersion`. */
export class NodeViewRepository {
  constructor(private readonly database: Database) {}

  listOwnedNodes(nodeIds?: string[]) {
    return this.selectOwnedNodes(nodeIds).execute();
  }

  listUserNodes(userId: string, nodeIds?: string[]) {
    const isOfflineAlertEnabled = sql<boolean>`exists (
      select from offline_alerts where ownership_id = ownerships.id and user_id = ${userId})`;
    return this.selectOwnedNodes(nodeIds)
      .innerJoin('nodeAccesses', (join) =>
        join.onRef('nodeAccesses.ownershipId', '=', 'ownerships.id').on('userId', '=', userId),
      )
      .select(['role', 'accessLevel', 'accessExpiresAt'])
      .select(IS_SETUP_UNFINISHED_SQL.as('isSetupUnfinished'))
      .select([storedShares.as('shares'), isOfflineAlertEnabled.as('isOfflineAlertEnabled')])
      .execute();
  }

  private selectOwnedNodes(nodeIds: string[] | undefined) {
    const query = this.database
      .selectFrom('ownerships')
      .innerJoin('nodeStates', 'nodeStates.nodeId', 'ownerships.nodeId')
      .innerJoin('users', 'users.id', 'ownerships.primaryUserId')
      .leftJoin('nodeConfigs', 'nodeConfigs.nodeId', 'ownerships.nodeId')
      .select(['ownerships.id as ownershipId', 'ownerships.nodeId', 'ownerships.createdAt'])
      .select(['name', 'room', 'deviceNames', 'isOnline', 'onlineChangedAt', 'stateVersion'])
      .select(['users.id as primaryUserId', 'users.email as primaryEmail', 'configHash'])
      .select(['deviceOverrides', storedValues.as('storedValues')])
      .where('retainedUntil', 'is', null)
      .orderBy('ownerships.id');
    return nodeIds ? query.where('ownerships.nodeId', '=', sql<string>`any(${nodeIds})`) : query;
  }
}
