import type {
  Assignment,
  ParamValue,
  RevertCause,
  RuleAction,
  RuleProblem,
  RuleReason,
  RuleRun,
  RuleStep,
  RuleTrigger,
  WriteAction,
} from '@sdc/contracts';

// These types are stored as JSON, so a change to them needs a migration.

/** An occasion for one run. */
export interface Firing {
  runId: string;
  /** Null for a run that was started by hand. */
  trigger: RuleTrigger | null;
  dueAtMs: number;
  value?: ParamValue;
  /** The log entry that says why the run has not started. */
  skippedRun?: LoggedRun;
  hasRun?: boolean;
}

export interface TriggerState {
  /** The trigger as JSON, by which its state outlives an edit of the rule. */
  key: string;
  becameTrueAtMs?: number;
  isUnknown?: boolean;
  value?: ParamValue;
  activation?: Firing;
  /** Null if the trigger has no further time. */
  nextTimeMs?: number | null;
  lastTimeMs?: number;
}

export interface Progress {
  status: RuleStep['status'];
  reason: RuleReason | null;
  updatedAtMs: number;
}

interface Delivery extends Progress {
  actionIndex: number;
  /** One write of the latest message. */
  writeId?: string;
  sentAtMs?: number;
}

/** What one action sends to one node. */
export interface NodeWrite extends Delivery {
  nodeId: string;
  assignments: Assignment[];
  dueAtMs: number;
  attemptCount: number;
  /** The write has waited during its activation, and so ends with it. */
  hasWaited?: boolean;
  /** The node has reported the written values since `sentAtMs`. */
  isReported?: boolean;
}

export interface PendingRevert extends Delivery {
  action: Required<WriteAction>;
  primaryUserId: string | null;
  dueAtMs: number;
  timerId?: string;
  hasNodeTimer: boolean;
  cause: RevertCause | null;
  /** Cleared once the creator has been told. */
  overdueAtMs?: number;
  /** Only the timer remains to be removed. */
  isCancelled?: boolean;
}

export interface StartedAction extends Progress {
  action: RuleAction;
  dueAtMs?: number;
}

export interface ActiveRun {
  id: string;
  sequenceNumber: number;
  startedAtMs: number;
  /** The trigger and the conditions. */
  checks: RuleStep[];
  actions: StartedAction[];
  nextActionAtMs: number;
  isAborted?: boolean;
  writes: NodeWrite[];
  reverts: PendingRevert[];
}

export interface LoggedRun {
  /** Orders the runs of one rule. */
  sequenceNumber: number;
  run: RuleRun;
}

export interface RuleState {
  /** The version of the rule at the last evaluation. */
  ruleVersion: number;
  evaluatedAtMs: number;
  triggers: TriggerState[];
  problems: RuleProblem[];
  isLoopDetected?: boolean;
  /** The runs of the last minute, and at least the latest one. */
  recentRuns: { startedAtMs: number }[];
  lastSequenceNumber: number;
  run: ActiveRun | null;
  /** The run in progress, or else the one that was logged last. */
  lastRun: RuleRun | null;
}

export const INITIAL_RULE_STATE: RuleState = {
  ruleVersion: 0,
  evaluatedAtMs: 0,
  triggers: [],
  problems: [],
  recentRuns: [],
  lastSequenceNumber: 0,
  run: null,
  lastRun: null,
};

export function isUnfinished({ status }: Pick<Progress, 'status'>): boolean {
  return status === 'waiting' || status === 'running';
}

export function listPendingReverts({ run }: RuleState): PendingRevert[] {
  return run?.reverts.filter((revert) => isUnfinished(revert) && !revert.isCancelled) ?? [];
}

/** Moves each field that ends in `AtMs`, so that durations keep their length after a clock step. */
export function shiftState(state: RuleState, offsetMs: number): RuleState {
  return JSON.parse(JSON.stringify(state), (key, value: unknown) => {
    if (key === 'nextTimeMs') return undefined;
    return key.endsWith('AtMs') && typeof value === 'number' ? value + offsetMs : value;
  }) as RuleState;
}
