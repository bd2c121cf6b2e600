import type {
  Assignment,
  ParamValue,
  RuleDefinition,
  RuleProblem,
  RuleReason,
  Target,
} from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import type { LoggedRun, Progress, RuleState } from './rule-state';
import type { RuleContext } from './rule-context';

export const MAX_LATENESS_MS = MINUTE_MS;
/** The firmware may publish one more message per this interval. */
export const PUBLISH_INTERVAL_MS = 5000;
/** Covers an acknowledgement whose announcement was lost, and a rejection. */
export const DELIVERY_CHECK_INTERVAL_MS = 2000;

export interface EvaluatedRule {
  definition: RuleDefinition;
  version: number;
  isEnabled: boolean;
  savedAtMs: number;
}

/** An event that was stored for a rule in the transaction of its cause. */
export type RuleInput =
  | { type: 'value'; timeMs: number; nodeId: string; paramKey: number; value: ParamValue }
  /** `isOnline` is null for the server's own downtime. */
  | { type: 'presence'; timeMs: number; nodeId: string; isOnline: boolean | null }
  | { type: 'alert'; timeMs: number; nodeId: string; text: string }
  | { type: 'manualRun'; timeMs: number; runId: string }
  | { type: 'endRevert'; runId: string; actionIndex: number }
  /** The rule, or something that it refers to, has changed. */
  | { type: 'change'; nodeId?: string };

export interface RuleWrite extends Assignment {
  id: string;
  /** False if the write must not appear in the node's activity. */
  isActivity: boolean;
}

/** Something that the rule's creator is told. */
export type RuleNotice =
  | { type: 'message'; message: string; nodeId: string | null }
  | { type: 'problem'; problem: RuleProblem }
  | { type: 'writeFailure'; target: Target; reason: RuleReason }
  | { type: 'overdueRevert'; target: Target };

export interface RuleEffects {
  writes: RuleWrite[];
  notices: RuleNotice[];
  runsById: Map<string, LoggedRun>;
  /** The time of the next evaluation unless an input arrives. Infinite if none is needed. */
  dueAtMs: number;
}

/** The functions of the core change `state` and `effects`, and nothing else. */
export interface Evaluation {
  readonly rule: EvaluatedRule;
  readonly context: RuleContext;
  readonly state: RuleState;
  readonly effects: RuleEffects;
}

/** Returns whether `timeMs` has come, and otherwise schedules an evaluation for it. */
export function checkDueTime({ context, effects }: Evaluation, timeMs: number): boolean {
  if (timeMs <= context.timeMs) return true;
  effects.dueAtMs = Math.min(effects.dueAtMs, timeMs);
  return false;
}

export function setProgress(
  { context }: Evaluation,
  progress: Progress,
  status: Progress['status'],
  reason: RuleReason | null = null,
): void {
  if (progress.status === status && progress.reason === reason) return;
  Object.assign(progress, { status, reason, updatedAtMs: context.timeMs });
}

/** Returns the id of the write. */
export function addWrite({ context, effects }: Evaluation, write: Omit<RuleWrite, 'id'>): string {
  const id = context.createId();
  effects.writes.push({ ...write, id });
  return id;
}
