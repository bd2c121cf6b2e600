import type { RuleDefinition, RuleRun } from '@sdc/contracts';
import type { Generated, JSONColumnType } from 'kysely';

interface RulesTable {
  id: string;
  /** The order of creation. */
  sequenceNumber: Generated<number>;
  /** No foreign key, because a pending revert outlives its creator's account. */
  creatorId: string;
  name: string;
  isEnabled: boolean;
  isTimedWrite: boolean;
  isDeleted: boolean;
  definition: JSONColumnType<RuleDefinition>;
  nodeIds: string[];
  sceneIds: string[];
  version: number;
  /** The value of `rule_revision` at the last save. */
  revision: number;
  savedAtMs: number;
}

interface RuleStatesTable {
  ruleId: string;
  state: JSONColumnType<object>;
  stateVersion: Generated<number>;
  evaluatedAtMs: Generated<number>;
  dueAtMs: number | null;
  /** The nodes and the writes that the run in progress still uses. */
  runNodeIds: Generated<string[]>;
  writeIds: Generated<string[]>;
}

/** Events that no evaluation has consumed yet. */
interface RuleInputsTable {
  id: Generated<number>;
  /** No foreign key, so that a deleted rule cannot fail the commit of reports. */
  ruleId: string;
  input: JSONColumnType<object>;
}

interface RuleRunsTable {
  ruleId: string;
  id: string;
  sequenceNumber: number;
  run: JSONColumnType<RuleRun>;
}

export interface RuleTables {
  rules: RulesTable;
  ruleRevision: { revision: number };
  ruleStates: RuleStatesTable;
  ruleInputs: RuleInputsTable;
  ruleRuns: RuleRunsTable;
}
