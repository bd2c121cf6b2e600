import { RULE_LIMITS } from '@sdc/contracts';
import { CompiledQuery, sql } from 'kysely';
import type { Pool } from 'pg';
import { formatArray, type Database } from '../../../platform/database/database';
import { buildWriteInsertSql, serializeWriteRows, type RequestedWrite } from '../../state';
import { CLOCK_TOLERANCE_MS } from '../core/evaluate-rule';
import type { Evaluation } from '../core/evaluation';
import { isUnfinished, type RuleState } from '../core/rule-state';
import type { RuleSnapshot } from './snapshots.repository';

export interface EvaluationResult extends Pick<Evaluation, 'state' | 'effects'> {
  snapshot: RuleSnapshot;
  requestedWrites: RequestedWrite[];
}

const MAX_DUE_RULE_COUNT = 2000;
/** A run that starts after waiting takes a second sequence number. */
const RETAINED_SEQUENCE_RANGE = 2 * RULE_LIMITS.maxLoggedRunCount;

// Only a rule whose state is still that of the snapshot is saved, with all of its effects.
// Its log is trimmed at every 16th sequence number.
// A result without a write or notice can be computed again, so its commit needs no flush.
const SAVE_RESULTS_SQL = `
  with results as (
    select results.* from (
      select * from unnest(
        $1::text[], $2::bigint[], $3::json[], $4::bigint[], $5::bigint[], $6::text[],
        $7::text[], $8::boolean[]
      ) as results (
        id, expected_version, state, evaluated_at_ms, due_at_ms, node_ids, write_ids, is_finished
      ) order by id
    ) results, lateral (select from rule_states where rule_id = id for no key update) locks
  ),
  saved as (
    update rule_states set state = results.state, state_version = state_version + 1,
      evaluated_at_ms = results.evaluated_at_ms, due_at_ms = results.due_at_ms,
      run_node_ids = results.node_ids::text[], write_ids = results.write_ids::text[]
    from results
    where rule_id = any($1) and rule_id = id and state_version = expected_version
    returning id, is_finished
  ),
  consumed_inputs as (
    delete from rule_inputs where id = any($9::bigint[]) and rule_id in (select id from saved)
  ),
  logged_runs as (
    insert into rule_runs (rule_id, id, sequence_number, run)
    select * from unnest($10::text[], $11::text[], $12::bigint[], $13::json[])
      as runs (rule_id, id, sequence_number, run)
    where rule_id in (select id from saved where not is_finished)
    on conflict (rule_id, id) do update
      set sequence_number = excluded.sequence_number, run = excluded.run
    returning rule_id, sequence_number
  ),
  expired_runs as (
    delete from rule_runs
    where rule_id = any(array(select rule_id from logged_runs where sequence_number % 16 < 2))
      and id <> all($11) and sequence_number <= (
        select max(sequence_number) - ${RETAINED_SEQUENCE_RANGE} from logged_runs
        where rule_id = rule_runs.rule_id
      )
  ),
  finished_rules as (
    delete from rules where id = any(array(select id from saved where is_finished))
  ),
  inserted_writes as (
    ${buildWriteInsertSql('$14')} where "sourceId" in (select id from saved)
  )
  select id, case when $15 then set_config('synchronous_commit', 'off', true) end from saved`;

/** A deleted rule and a timed write are kept until their last revert has ended. */
export function isRuleFinished({ snapshot, state }: EvaluationResult): boolean {
  return (snapshot.isDeleted || snapshot.isTimedWrite) && state.run === null;
}

/** Lists the nodes and the writes that the next evaluation must load for the run in progress. */
function listRunReferences({ run }: RuleState) {
  const reverts = run?.reverts.filter(isUnfinished) ?? [];
  const writes = (run?.writes ?? []).filter(
    (write) =>
      isUnfinished(write) || reverts.some(({ actionIndex }) => actionIndex === write.actionIndex),
  );
  return {
    nodeIds: formatArray([...new Set(writes.map(({ nodeId }) => nodeId))]),
    writeIds: formatArray([...writes, ...reverts].flatMap(({ writeId }) => writeId ?? [])),
  };
}

function buildParameters(results: EvaluationResult[]): string[] {
  const references = results.map(({ state }) => listRunReferences(state));
  const runs = results.flatMap(({ snapshot, effects }) =>
    Array.from(effects.runsById.values(), (entry) => ({ ruleId: snapshot.id, ...entry })),
  );
  const arrays = [
    results.map(({ snapshot }) => snapshot.id),
    results.map(({ snapshot }) => snapshot.stateVersion),
    results.map(({ state }) => JSON.stringify(state)),
    results.map(({ state }) => state.evaluatedAtMs),
    results.map(({ effects: { dueAtMs } }) => (dueAtMs === Infinity ? null : Math.ceil(dueAtMs))),
    references.map(({ nodeIds }) => nodeIds),
    references.map(({ writeIds }) => writeIds),
    results.map((result) => Number(isRuleFinished(result))),
    results.flatMap(({ snapshot }) => snapshot.inputs.map(([id]) => id)),
    runs.map(({ ruleId }) => ruleId),
    runs.map(({ run }) => run.id),
    runs.map(({ sequenceNumber }) => sequenceNumber),
    runs.map(({ run }) => JSON.stringify(run)),
  ];
  const writes = results.flatMap(({ requestedWrites }) => requestedWrites);
  const isRepeatable = results.every(
    ({ effects }) => effects.writes.length + effects.notices.length === 0,
  );
  return [...arrays.map(formatArray), serializeWriteRows(writes), String(isRepeatable)];
}

export class RuleStateRepository {
  constructor(
    private readonly database: Database,
    private readonly pool: Pool,
  ) {}

  /** Returns the results that were saved. Another process has changed the other rules. */
  async saveResults<Result extends EvaluationResult>(results: Result[], transaction?: Database) {
    const values = buildParameters(results);
    const text = SAVE_RESULTS_SQL;
    // Kysely cannot prepare a statement, and planning takes most of the time.
    const { rows } = await (transaction?.executeQuery<{ id: string }>(
      CompiledQuery.raw(text, values),
    ) ?? this.pool.query<{ id: string }>({ name: 'save-rule-results', text, values }));
    const savedIds = new Set(rows.map(({ id }) => id));
    return results.filter(({ snapshot }) => savedIds.has(snapshot.id));
  }

  /** An evaluation that lies in the future reveals that the clock was set back. */
  async findDueRules(timeMs: number) {
    const { rows } = await sql<{ ruleIds: string[]; nextDueAtMs: number | null }>`
      select
        array(
          (select rule_id from rule_inputs order by id limit ${MAX_DUE_RULE_COUNT})
          union
          (select rule_id from rule_states where due_at_ms <= ${timeMs}
            order by due_at_ms limit ${MAX_DUE_RULE_COUNT})
          union
          select rule_id from rule_states
          where due_at_ms is not null and evaluated_at_ms > ${timeMs + CLOCK_TOLERANCE_MS}
        ) as rule_ids,
        (select min(due_at_ms) from rule_states where due_at_ms > ${timeMs}) as next_due_at_ms
    `.execute(this.database);
    const { ruleIds = [], nextDueAtMs } = rows[0] ?? {};
    const hasMore = ruleIds.length >= MAX_DUE_RULE_COUNT;
    return { ruleIds, nextDueAtMs: hasMore ? timeMs : (nextDueAtMs ?? Infinity) };
  }

  async deleteInputs(ruleIds: string[]): Promise<void> {
    await this.database.deleteFrom('ruleInputs').where('ruleId', 'in', ruleIds).execute();
  }
}
