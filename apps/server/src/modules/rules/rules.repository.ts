import { RULE_LIMITS, type RuleRun } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { INITIAL_RULE_STATE, type RuleState } from './core/rule-state';
import { listReferences } from './rule-references';
import type { StoredRule } from './rule-views';

export type RuleRow = Omit<StoredRule, 'state' | 'stateVersion'>;

export interface RuleUsage {
  count: number;
  byteCount: number;
}

export class RuleRepository {
  constructor(private readonly database: Database) {}

  /** Also finds a timed write, and a deleted rule whose revert is pending. */
  findRule(id: string): Promise<StoredRule | undefined> {
    return this.selectRules().where('id', '=', id).executeTakeFirst();
  }

  listRules(ids: string[]): Promise<StoredRule[]> {
    return this.selectRules()
      .where('id', '=', sql<string>`any(${ids})`)
      .execute();
  }

  listRuleSizes(creatorId: string) {
    const byteCount = sql<number>`octet_length(definition::text) + octet_length(state::text)`;
    return this.selectRules()
      .clearSelect()
      .select(['id', byteCount.as('byteCount')])
      .where((builder) => builder.and({ creatorId, isTimedWrite: false, isDeleted: false }))
      .execute();
  }

  /** Lists the rules whose run in progress uses one of the nodes. */
  listRunningRules(nodeIds: string[]): Promise<StoredRule[]> {
    const isRunning = sql<boolean>`run_node_ids <> '{}' and run_node_ids && ${nodeIds}`;
    return this.selectRules().where(isRunning).execute();
  }

  getUsage({ creatorId, isTimedWrite }: RuleRow): Promise<RuleUsage> {
    return this.database
      .selectFrom('rules')
      .select(sql<number>`count(*)`.as('count'))
      .select(sql<number>`coalesce(sum(octet_length(definition::text)), 0)`.as('byteCount'))
      .where((builder) => builder.and({ creatorId, isTimedWrite, isDeleted: false }))
      .executeTakeFirstOrThrow();
  }

  async getRevision(): Promise<number> {
    const query = this.database.selectFrom('ruleRevision').select('revision');
    return (await query.executeTakeFirstOrThrow()).revision;
  }

  /** Serializes all changes of rules, so that revisions are committed in order. */
  async incrementRevision(): Promise<number> {
    const { revision } = await this.database
      .updateTable('ruleRevision')
      .set({ revision: sql`revision + 1` })
      .returning('revision')
      .executeTakeFirstOrThrow();
    return revision;
  }

  listRulesAfter(revision: number) {
    return this.database
      .selectFrom('rules')
      .select(['id', 'isEnabled', 'definition'])
      .where('revision', '>', revision)
      .execute();
  }

  /** Invalidates an evaluation in progress. Locks the state before the rule, as that one does. */
  async incrementStateVersion(ruleId: string): Promise<void> {
    await this.database
      .updateTable('ruleStates')
      .set({ stateVersion: sql`state_version + 1` })
      .where('ruleId', '=', ruleId)
      .execute();
  }

  async saveRule(rule: RuleRow, metadata: { revision: number; savedAtMs: number }): Promise<void> {
    const { id, creatorId, name, isEnabled, isTimedWrite, isDeleted, version, definition } = rule;
    const row = {
      ...{ id, creatorId, name, isEnabled, isTimedWrite, isDeleted, version },
      ...metadata,
      ...listReferences(definition),
      definition: JSON.stringify(definition),
    };
    await this.database
      .insertInto('rules')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
    await this.database
      .insertInto('ruleStates')
      .values({ ruleId: id, state: JSON.stringify(INITIAL_RULE_STATE) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  async disableRule(id: string): Promise<void> {
    await this.database
      .updateTable('rules')
      .set({ isEnabled: false, version: sql`version + 1` })
      .where('id', '=', id)
      .execute();
  }

  /** Returns the ids of the rules. Locks their states first, as an evaluation does. */
  async disableUserRules(creatorId: string, fields: { revision: number; isDeleted?: true }) {
    const states = await this.database
      .updateTable('ruleStates')
      .set({ stateVersion: sql`state_version + 1` })
      .where('ruleId', 'in', (builder) =>
        builder
          .selectFrom('ruleStates')
          .innerJoin('rules', 'id', 'ruleId')
          .select('id')
          .where('creatorId', '=', creatorId)
          .orderBy('id')
          .forNoKeyUpdate('ruleStates'),
      )
      .returning('ruleId')
      .execute();
    await this.database
      .updateTable('rules')
      .set({ ...fields, isEnabled: false, version: sql`version + 1` })
      .where('creatorId', '=', creatorId)
      .execute();
    return states.map(({ ruleId }) => ruleId);
  }

  listRunSizes(ruleId: string) {
    return this.selectRuns(ruleId)
      .select(['id', sql<number>`octet_length(run::text)`.as('byteCount')])
      .limit(RULE_LIMITS.maxLoggedRunCount)
      .execute();
  }

  async listRuns(ruleId: string, runIds: string[]): Promise<RuleRun[]> {
    const rows = await this.selectRuns(ruleId)
      .select('run')
      .where('id', '=', sql<string>`any(${runIds})`)
      .execute();
    return rows.map(({ run }) => run);
  }

  listReaders(nodeIds: string[], currentTime: Date) {
    return this.database
      .selectFrom('nodeAccesses')
      .select(['userId', 'nodeId'])
      .where('nodeId', '=', sql<string>`any(${nodeIds})`)
      .where(sql<boolean>`coalesce(access_expires_at > ${currentTime}, true)`)
      .execute();
  }

  private selectRuns(ruleId: string) {
    return this.database
      .selectFrom('ruleRuns')
      .where('ruleId', '=', ruleId)
      .orderBy('sequenceNumber', 'desc');
  }

  private selectRules() {
    return this.database
      .selectFrom('rules')
      .innerJoin('ruleStates', 'ruleId', 'id')
      .select(['id', 'creatorId', 'name', 'isEnabled', 'isTimedWrite', 'isDeleted', 'version'])
      .select(['definition', 'stateVersion', sql<RuleState>`state`.as('state')])
      .orderBy('sequenceNumber');
  }
}
