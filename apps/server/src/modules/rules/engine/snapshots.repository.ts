import type { Assignment, RuleDefinition } from '@sdc/contracts';
import type { Pool } from 'pg';
import type { EvaluatedRule, RuleInput } from '../core/evaluation';
import type { RuleState } from '../core/rule-state';
import type { NodeSnapshot, WriteSnapshot } from '../core/rule-context';
import { listReferences } from '../rule-references';

export interface ContextRow {
  nodes: (Omit<NodeSnapshot, 'config'> & { nodeId: string; configHash: string | null })[];
  scenes: [id: string, actions: Assignment[]][] | null;
  writes?: [id: string, WriteSnapshot][] | null;
}

export interface RuleSnapshot extends EvaluatedRule, ContextRow {
  id: string;
  creatorId: string;
  name: string;
  isTimedWrite: boolean;
  /** Also true once the creator's account is deleted. */
  isDeleted: boolean;
  hasCreator: boolean;
  state: RuleState;
  stateVersion: number;
  inputs: [id: number, RuleInput][];
}

interface BatchRow {
  rules:
    (Omit<RuleSnapshot, 'nodes' | 'scenes'> & { nodeIds: string[]; sceneIds: string[] })[] | null;
  contexts: (ContextRow & { creatorId: string })[] | null;
}

const SCENES_SQL = 'scenes where id = any(rules.scene_ids) and creator_id = rules.creator_id';

/** Reads `rules (creator_id, scene_ids, node_ids)`. Subqueries keep the plan on the primary keys. */
const CONTEXT_COLUMNS_SQL = `
    (select json_agg(json_build_array(id, actions)) from ${SCENES_SQL}) as scenes,
    (select coalesce(json_agg(nodes), '[]') from (
      select node_id as "nodeId", ownership_id as "ownershipId", process_id as "processId",
        is_online as "isOnline", is_server_downtime as "isServerDowntime",
        extract(epoch from online_changed_at) * 1000 as "presenceChangedAtMs",
        coalesce(extract(epoch from connected_at) * 1000, 0) as "connectedAtMs",
        (select primary_user_id from ownerships where id = ownership_id) as "primaryUserId",
        (select config_hash from node_configs where node_id = states.node_id) as "configHash",
        (select json_build_object(
            'role', role, 'accessLevel', access_level, 'accessExpiresAt', access_expires_at)
          from node_accesses
          where ownership_id = states.ownership_id and user_id = rules.creator_id limit 1
        ) as access,
        (select coalesce(json_object_agg(
            param_key, json_build_object('value', value, 'updatedAtMs', updated_at_ms)), '{}')
          from param_values where node_id = states.node_id
        ) as "readingsByKey"
      from (
        select distinct unnest(rules.node_ids || array(select unnest(node_ids) from ${SCENES_SQL})) as id
      ) ids, lateral (select * from node_states where node_id = ids.id limit 1) states
    ) nodes) as nodes`;

const RULES_SQL = `
  select rules.id, creator_id as "creatorId", name, definition, version,
    saved_at_ms as "savedAtMs", is_timed_write as "isTimedWrite", has_creator as "hasCreator",
    is_enabled and has_creator as "isEnabled", is_deleted or not has_creator as "isDeleted",
    state, state_version as "stateVersion",
    (select coalesce(json_agg(json_build_array(id, input) order by id), '[]')
      from rule_inputs where rule_id = requested_id
    ) as inputs,
    rules.node_ids || run_node_ids as "nodeIds", scene_ids as "sceneIds",
    (select json_agg(json_build_array(writes.id, json_build_object(
        'status', status, 'isDelivered', is_delivered, 'overrideStatus', (
          select status from param_writes
          where ownership_id = writes.ownership_id and sequence_number > writes.sequence_number
            and device_name = writes.device_name and param = writes.param
            and is_delivered and value::text <> writes.value::text
          order by sequence_number desc limit 1
        ))))
      from unnest(write_ids) as write_id,
        lateral (select * from param_writes where id = write_id limit 1) writes
    ) as writes
  from unnest($1::text[]) as requested_id
  cross join lateral (
    select *, exists (select from users where users.id = creator_id offset 0) as has_creator
    from rules where id = requested_id limit 1
  ) rules
  cross join lateral (select * from rule_states where rule_id = requested_id limit 1) rule_states`;

/** A node or a scene is read once per creator, since hundreds of rules may refer to a large one. */
const SNAPSHOTS_SQL = `
  with batch as materialized (${RULES_SQL})
  select (select json_agg(batch) from batch) as rules, (
    select json_agg(contexts) from (
      select creator_id as "creatorId", ${CONTEXT_COLUMNS_SQL}
      from (
        select "creatorId", array_agg(distinct scene_id), array_agg(node_id)
        from (select "creatorId", unnest("sceneIds") as scene_id, unnest("nodeIds") as node_id from batch) ids
        group by "creatorId"
      ) rules (creator_id, scene_ids, node_ids)
    ) contexts
  ) as contexts`;

const CONTEXT_SQL = `
  select ${CONTEXT_COLUMNS_SQL}
  from (values ($1::text, $2::text[], $3::text[])) rules (creator_id, scene_ids, node_ids)`;

/** Gives each rule its part of its creator's context. */
function buildSnapshots({ rules, contexts }: BatchRow): RuleSnapshot[] {
  const contextsByCreatorId = new Map(
    contexts?.map(({ creatorId, nodes, scenes }) => [
      creatorId,
      { nodesById: new Map(nodes.map((node) => [node.nodeId, node])), scenes },
    ]),
  );
  return (rules ?? []).map(({ nodeIds, sceneIds, ...rule }) => {
    const context = contextsByCreatorId.get(rule.creatorId);
    const scenes = context?.scenes?.filter(([id]) => sceneIds.includes(id)) ?? [];
    const sceneNodeIds = scenes.flatMap(([, actions]) => actions.map(({ nodeId }) => nodeId));
    const nodes = [...new Set([...nodeIds, ...sceneNodeIds])].flatMap(
      (nodeId) => context?.nodesById.get(nodeId) ?? [],
    );
    return { ...rule, nodes, scenes };
  });
}

/** Reads a rule with its inputs and its context in one statement, so that they agree. */
export class SnapshotRepository {
  constructor(private readonly pool: Pool) {}

  async listSnapshots(ruleIds: string[]): Promise<RuleSnapshot[]> {
    const query = { name: 'list-rule-snapshots', text: SNAPSHOTS_SQL, values: [ruleIds] };
    return (await this.pool.query<BatchRow>(query)).rows.flatMap(buildSnapshots);
  }

  async getContext(creatorId: string, definition: RuleDefinition): Promise<ContextRow> {
    const { nodeIds, sceneIds } = listReferences(definition);
    const { rows } = await this.pool.query<ContextRow>(CONTEXT_SQL, [creatorId, sceneIds, nodeIds]);
    return rows[0] ?? { nodes: [], scenes: null };
  }
}
