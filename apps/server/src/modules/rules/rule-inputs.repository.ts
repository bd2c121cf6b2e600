import type { Scene } from '@sdc/contracts';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { RuleInput } from './core/evaluation';

export type NodeInput = RuleInput & { nodeId: string };

/** Each method returns the ids of the rules that got an input. */
export class RuleInputRepository {
  constructor(private readonly database: Database) {}

  addRuleInput(ruleIds: string[], input: RuleInput): Promise<string[]> {
    return this.insertInputs(sql`select unnest(${ruleIds}::text[]), ${JSON.stringify(input)}`);
  }

  /** Adds each input to the rules that refer to its node, or whose run in progress uses it. */
  addNodeInputs(inputs: NodeInput[]): Promise<string[]> {
    const nodeIds = inputs.map(({ nodeId }) => nodeId);
    const jsonTexts = inputs.map((input) => JSON.stringify(input));
    return this.insertInputs(sql`
      select rule_id, input from (
        select id, unnest(node_ids) from rules where node_ids && ${nodeIds}
        union
        select rule_id, unnest(run_node_ids) from rule_states
        where run_node_ids <> '{}' and run_node_ids && ${nodeIds}
      ) as rule_nodes (rule_id, node_id)
      join unnest(${nodeIds}::text[], ${jsonTexts}::json[]) as inputs (node_id, input)
        using (node_id)`);
  }

  addSceneInput({ id, creatorId }: Scene, input: RuleInput): Promise<string[]> {
    return this.insertInputs(sql`
      select id, ${JSON.stringify(input)} from rules
      where creator_id = ${creatorId} and ${id} = any(scene_ids)`);
  }

  private async insertInputs(rowsSql: RawBuilder<unknown>): Promise<string[]> {
    const { rows } = await sql<{ ruleId: string }>`
      insert into rule_inputs (rule_id, input) ${rowsSql} returning rule_id
    `.execute(this.database);
    return rows.map(({ ruleId }) => ruleId);
  }
}
