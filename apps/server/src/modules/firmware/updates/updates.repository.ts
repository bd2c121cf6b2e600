import { sql, type Expression, type Insertable, type Selectable, type SqlBool } from 'kysely';
import type { Database, Tables } from '../../../platform/database/database';

export type UpdateColumns = Selectable<Tables['firmwareUpdates']>;
export type UpdateRow = UpdateColumns & {
  /** A later rollout has updated the node, or is going to. */
  isSuperseded: boolean;
};

/** A later rollout of the version that a node has also replaces its earlier updates. */
const IS_SUPERSEDED_SQL = sql<boolean>`exists (
  select from firmware_updates as later
  where later.node_id = firmware_updates.node_id and later.id > firmware_updates.id
    and (later.status in ('waiting', 'updating', 'succeeded') or later.reason = 'same_version'))`;

export class UpdateRepository {
  constructor(private readonly database: Database) {}

  /** The ids follow the order of `updates`, which is the order in which they start. */
  async insertUpdates(updates: Insertable<Tables['firmwareUpdates']>[]): Promise<void> {
    await this.database.insertInto('firmwareUpdates').values(updates).execute();
  }

  async saveUpdates(updates: UpdateColumns[]): Promise<void> {
    await sql`
      update firmware_updates set status = changed.status, reason = changed.reason,
        is_canary = "isCanary", is_counted_failure = "isCountedFailure",
        approved_ownership_id = "approvedOwnershipId", is_dismissed = "isDismissed",
        job = changed.job, started_at = "startedAt", changed_at = "changedAt"
      from jsonb_to_recordset(${JSON.stringify(updates)}) as changed (
        id integer, status text, reason text, "isCanary" boolean, "isCountedFailure" boolean,
        "approvedOwnershipId" integer, "isDismissed" boolean, job jsonb,
        "startedAt" timestamptz, "changedAt" timestamptz)
      where firmware_updates.id = changed.id
    `.execute(this.database);
  }

  /** Other nodes then replace the canaries that stopped the rollout. */
  async discountFailures(rolloutId: string): Promise<void> {
    await sql`
      update firmware_updates set is_counted_failure = false, is_canary = false
      from rollouts
      where rollout_id = ${rolloutId} and rollouts.id = rollout_id
        and (is_counted_failure or is_canary and stop_reason = 'canary_offline')
    `.execute(this.database);
  }

  listRolloutUpdates(rolloutId: string) {
    return this.selectUpdates(sql`rollout_id = ${rolloutId}`).execute();
  }

  listNodeUpdates(nodeIds: string[], statuses: UpdateColumns['status'][]) {
    return this.selectUpdates(
      sql`node_id = any(${nodeIds}) and status = any(${statuses})`,
    ).execute();
  }

  async listOwnedNodeIds(userId: string): Promise<string[]> {
    const { rows } = await sql<{ nodeId: string }>`
      select node_id from ownerships
      where primary_user_id = ${userId} and retained_until is null order by id
    `.execute(this.database);
    return rows.map(({ nodeId }) => nodeId);
  }

  listRunningUpdates(changedBefore: Date) {
    return this.selectUpdates(
      sql`status = 'updating' and changed_at <= ${changedBefore}`,
    ).execute();
  }

  async countRunningUpdates(): Promise<number> {
    const { rows } = await sql<{ count: number }>`
      select count(*)::integer from firmware_updates where status = 'updating'
    `.execute(this.database);
    return rows[0]?.count ?? 0;
  }

  /** Returns for each node the running update, or else the one that started last. */
  listLatestStartedUpdates(nodeIds: string[]) {
    return this.selectUpdates(
      sql`id = any(array(
        select distinct on (node_id) id from firmware_updates
        where node_id = any(${nodeIds}) and job is not null
        order by node_id, status = 'updating' desc, started_at desc, id desc))`,
    ).execute();
  }

  /** Returns the updates that decide whether a rollout stops and how many others may start. */
  listDecisiveUpdates(rolloutId: string) {
    return this.selectUpdates(
      sql`rollout_id = ${rolloutId} and (status = 'updating' or is_canary or is_counted_failure)`,
    ).execute();
  }

  /** Returns one page of the waiting updates whose nodes are online or will never be again. */
  listDecidableUpdates(rolloutId: string, page: { afterId: number; limit: number }) {
    return this.selectUpdates(
      sql`rollout_id = ${rolloutId} and status = 'waiting' and id > ${page.afterId}
        and ((select is_online from node_states where node_id = firmware_updates.node_id)
          or (select revoked_at is not null from node_identities
            where node_identities.id = firmware_updates.node_id))`,
    )
      .limit(page.limit)
      .execute();
  }

  async recordSubscriptions(nodeIds: string[]): Promise<void> {
    await sql`
      insert into firmware_subscriptions (node_id, connected_at)
      select node_id, connected_at from node_states where node_id = any(${nodeIds}) order by node_id
      on conflict (node_id) do update set connected_at = excluded.connected_at
    `.execute(this.database);
  }

  private selectUpdates(condition: Expression<SqlBool>) {
    return this.database
      .selectFrom('firmwareUpdates')
      .selectAll()
      .select(IS_SUPERSEDED_SQL.as('isSuperseded'))
      .where(condition)
      .orderBy('id');
  }
}
