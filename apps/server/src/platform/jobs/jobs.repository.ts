import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../database/database';

export type ClaimedJob = Pick<Selectable<Tables['jobs']>, 'id' | 'payload' | 'attemptCount'>;

interface NewJobs {
  type: string;
  payloads: unknown[];
  groupKeys: (string | null)[];
  maxGroupLength: number | null;
  dueAt: Date;
}

interface ClaimRequest {
  type: string;
  processId: number;
  limit: number;
  currentTime: Date;
  /** A later retry was scheduled while the clock was ahead, and is due at once. */
  maxRetryTime: Date;
}

/** Of a group, only the first job can be claimed, so two processes cannot each claim one. */
const IS_NEXT_IN_GROUP_SQL = sql<boolean>`(group_key is null or not exists (
  select from jobs as other
  where other.group_key = jobs.group_key and other.type = jobs.type
    and (other.process_id is not null or (other.due_at, other.id) < (jobs.due_at, jobs.id))
))`;

/** A claim names a process instead of holding a row lock, so a slow job occupies no connection. */
export class JobRepository {
  constructor(private readonly database: Database) {}

  async insertJobs({ type, payloads, groupKeys, maxGroupLength, dueAt }: NewJobs): Promise<void> {
    await sql`
      insert into jobs (type, payload, group_key, due_at)
      select ${type}, payload, group_key, ${dueAt}
      from rows from (json_array_elements(${JSON.stringify(payloads)}), unnest(${groupKeys}::text[]))
        as new_jobs (payload, group_key)
      where ${maxGroupLength}::integer is null
        or (select count(*) from jobs where group_key = new_jobs.group_key) < ${maxGroupLength}
    `.execute(this.database);
  }

  async claimDueJobs(claim: ClaimRequest) {
    const { rows } = await sql<ClaimedJob>`
      update jobs set process_id = ${claim.processId}, attempt_count = attempt_count + 1
      where id = any(array(
        select id from jobs
        where type = ${claim.type} and process_id is null and ${IS_NEXT_IN_GROUP_SQL}
          and (due_at <= ${claim.currentTime} or attempt_count > 0 and due_at > ${claim.maxRetryTime})
        order by due_at, id limit ${claim.limit} for update skip locked
      ))
      returning id, payload, attempt_count
    `.execute(this.database);
    return rows;
  }

  async findNextDueTime(type: string): Promise<Date | undefined> {
    const row = await this.database
      .selectFrom('jobs')
      .select('dueAt')
      .where('type', '=', type)
      .where('processId', 'is', null)
      .where(IS_NEXT_IN_GROUP_SQL)
      .orderBy('dueAt')
      .limit(1)
      .executeTakeFirst();
    return row?.dueAt;
  }

  listClaims(type: string) {
    return this.database
      .selectFrom('jobs')
      .select(['id', 'processId'])
      .where('type', '=', type)
      .where('processId', 'is not', null)
      .$narrowType<{ processId: number }>()
      .execute();
  }

  /** Has no effect if another process has claimed the job since. */
  async releaseClaim(claim: { id: number; processId: number }, dueAt?: Date): Promise<void> {
    await this.database
      .updateTable('jobs')
      .set({ processId: null, dueAt })
      .where((builder) => builder.and(claim))
      .execute();
  }

  async deleteJob(id: number): Promise<void> {
    await this.database.deleteFrom('jobs').where('id', '=', id).execute();
  }
}
