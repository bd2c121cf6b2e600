import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../../platform/database/database';

const LISTED_ROLLOUT_COUNT = 20;

export type RolloutRow = Awaited<ReturnType<RolloutRepository['listRollouts']>>[number];

export class RolloutRepository {
  constructor(private readonly database: Database) {}

  async insertRollout(rollout: Insertable<Tables['rollouts']>): Promise<void> {
    await this.database.insertInto('rollouts').values(rollout).execute();
  }

  async updateRollout(rolloutId: string, fields: Updateable<Tables['rollouts']>): Promise<void> {
    await this.database.updateTable('rollouts').set(fields).where('id', '=', rolloutId).execute();
  }

  async completeIfFinished(rolloutId: string): Promise<void> {
    await sql`
      update rollouts set status = 'completed'
      where id = ${rolloutId} and not exists (
        select from firmware_updates
        where rollout_id = ${rolloutId} and status in ('waiting', 'updating'))
    `.execute(this.database);
  }

  /** The updates of a stopped rollout can still be running. */
  async hasUnfinishedWork(): Promise<boolean> {
    const { rows } = await sql`
      select from rollouts where status = 'running'
      union all select from firmware_updates where status = 'updating' limit 1
    `.execute(this.database);
    return rows.length > 0;
  }

  findByIdempotencyKey(idempotencyKey: string) {
    return this.selectRollouts().where('idempotencyKey', '=', idempotencyKey).executeTakeFirst();
  }

  listRollouts(rolloutIds: string[]) {
    return this.selectRollouts()
      .where('rollouts.id', '=', sql<string>`any(${rolloutIds})`)
      .execute();
  }

  listRunningRollouts() {
    return this.selectRollouts()
      .where('status', '=', 'running')
      .orderBy('sequenceNumber')
      .execute();
  }

  listRecentRollouts() {
    return this.selectRollouts()
      .where(
        sql<boolean>`status = 'running' or rollouts.id in (
          select id from rollouts order by sequence_number desc limit ${LISTED_ROLLOUT_COUNT})`,
      )
      .orderBy('sequenceNumber', 'desc')
      .execute();
  }

  private selectRollouts() {
    return this.database
      .selectFrom('rollouts')
      .leftJoin('users', 'users.id', 'rollouts.creatorId')
      .selectAll('rollouts')
      .select('users.email as creatorEmail');
  }
}
