import type { UpdateEndReason } from '@sdc/contracts';
import { sql } from 'kysely';
import { MINUTE_MS } from '../../../platform/clock';
import type { Database } from '../../../platform/database/database';
import type { UpdateJob } from '../../../platform/database/tables/firmware-tables';
import type { NodeConfig, NodeConfigService } from '../../nodes';
import type { ImageRow } from '../images/images.repository';

/** Firmware subscribes to offers within seconds of connecting. */
const SUBSCRIPTION_TIMEOUT_MS = MINUTE_MS;

interface TargetNodeRow {
  nodeId: string;
  configHash: string | null;
  ownershipId: number | null;
  primaryUserId: string | null;
  isRevoked: boolean;
  isOnline: boolean;
  onlineChangedAt: Date | null;
  connectedAt: Date | null;
  /** `current`: in its latest connection. */
  subscription: 'current' | 'former' | null;
  hasPendingRevert: boolean;
  /** The image of the node's running update. */
  updatingImageId: string | null;
}

/** What decides whether, when and how a node can be updated. */
export interface TargetNode extends TargetNodeRow {
  config: NodeConfig;
  /** Null if the node's latest connection accepts no offer. */
  mode: UpdateJob['mode'] | null;
}

/** Omits the ids that have no identity. */
export async function loadTargetNodes(
  database: Database,
  nodeConfigService: NodeConfigService,
  nodeIds: string[],
): Promise<Map<string, TargetNode>> {
  const { rows } = await sql<TargetNodeRow>`
    select identities.id as node_id, config_hash, states.ownership_id, primary_user_id,
      identities.revoked_at is not null as is_revoked,
      coalesce(is_online, false) as is_online, online_changed_at, states.connected_at,
      case when subscriptions.connected_at = states.connected_at then 'current'
        when subscriptions.node_id is not null then 'former' end as subscription,
      identities.id in (select unnest(run_node_ids) from rule_states where run_node_ids <> '{}')
        as has_pending_revert,
      (select image_id from firmware_updates join rollouts on rollouts.id = rollout_id
        where node_id = identities.id and firmware_updates.status = 'updating') as updating_image_id
    from node_identities as identities
      left join node_states as states on states.node_id = identities.id
      left join node_configs on node_configs.node_id = identities.id
      left join ownerships on ownerships.id = states.ownership_id
      left join firmware_subscriptions as subscriptions on subscriptions.node_id = identities.id
    where identities.id = any(${nodeIds})
  `.execute(database);
  const nodes = new Map<string, TargetNode>();
  for (const node of await nodeConfigService.attachConfigs(rows)) {
    const paramsMode = node.config.updateUrlParam ? 'params' : null;
    const mode = node.subscription === 'current' ? 'topics' : paramsMode;
    nodes.set(node.nodeId, { ...node, mode });
  }
  return nodes;
}

function lacksUpdateSupport(node: TargetNode, currentTimeMs: number): boolean {
  if (node.mode !== null) return false;
  const connectionAgeMs = currentTimeMs - (node.connectedAt?.getTime() ?? currentTimeMs);
  return node.subscription === null || (node.isOnline && connectionAgeMs > SUBSCRIPTION_TIMEOUT_MS);
}

/** Returns why `node` cannot take `image`, or null. What its config omits, the node checks itself. */
export function findIncompatibility(
  node: TargetNode,
  image: ImageRow,
  currentTimeMs: number,
): UpdateEndReason | null {
  const { hash, chip, projectName, fwVersion } = node.config;
  if (node.isRevoked) return 'node_revoked';
  if (hash === null) return 'never_connected';
  if (lacksUpdateSupport(node, currentTimeMs)) return 'updates_unsupported';
  if (chip !== '' && chip !== image.chip) return 'chip_mismatch';
  if (projectName !== '' && projectName !== image.projectName) return 'project_mismatch';
  if (node.updatingImageId !== null) {
    return node.updatingImageId === image.id ? 'already_updating' : null;
  }
  return !image.isArduino && fwVersion === image.version ? 'same_version' : null;
}
