import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { paramValueSchema } from './params';
import {
  ruleActionSchema,
  ruleConditionSchema,
  ruleTriggerSchema,
  writeActionSchema,
} from './rule-definition';

const ruleProblemCodeSchema = z.enum([
  /** The node was removed, or the creator's access to it has ended. */
  'node_unavailable',
  /** The creator may only view the node. */
  'control_denied',
  'device_missing',
  'param_missing',
  'scene_missing',
  /** The param's type does not fit the value or operator, or the param is read-only. */
  'invalid_value',
  'unsafe_revert',
  /** The rule was disabled for starting too many runs. */
  'loop_detected',
]);
export type RuleProblemCode = z.infer<typeof ruleProblemCodeSchema>;

export const ruleProblemSchema = z.object({
  code: ruleProblemCodeSchema,
  field: z.string().describe('Such as `actions.0.revert.value`.'),
  message: z.string().describe("Text for the app's users."),
});
export type RuleProblem = z.infer<typeof ruleProblemSchema>;

/** Why something waits, was skipped or has failed. */
export const ruleReasonSchema = z.enum([
  ...ruleProblemCodeSchema.options,
  'condition_not_met',
  'cooldown',
  'run_in_progress',
  'value_unknown',
  'node_offline',
  /** The node of `stopCondition` has been offline for 60 s, or its value is unknown. */
  'sensor_unavailable',
  'stop_condition_met',
  'publish_budget',
  /** The scenes of the run's earlier actions have too many unfinished writes. */
  'too_many_writes',
  'not_acknowledged',
  'too_late',
  /** A later write to the same param replaced this write, or cancelled this revert. */
  'superseded',
  /** The rule was edited, disabled or deleted. */
  'rule_changed',
  'new_owner',
]);
export type RuleReason = z.infer<typeof ruleReasonSchema>;

const revertCauseSchema = z.enum([
  'stop_condition_met',
  'time_reached',
  'sensor_unavailable',
  'rule_changed',
  'access_ended',
  'ended_by_user',
]);
export type RevertCause = z.infer<typeof revertCauseSchema>;

const stepSchema = z.object({
  status: z.enum(['waiting', 'running', 'succeeded', 'failed', 'skipped']),
  reason: ruleReasonSchema.nullable(),
  updatedAt: timestampSchema,
  value: paramValueSchema.optional().describe("The compared value, or an alert's text."),
  dueAt: timestampSchema.optional().describe('The end of a delay, or the time of a revert.'),
  nodeId: idSchema.optional().describe('The node to which `reason` applies.'),
  offlineSince: timestampSchema.optional().describe('For the reason `node_offline`.'),
});

/** A step holds its part of the rule as it was at the time of the run. */
const ruleStepSchema = z.discriminatedUnion('type', [
  stepSchema.extend({
    type: z.literal('trigger'),
    trigger: ruleTriggerSchema.nullable().describe('Null for a run that was started by hand.'),
  }),
  stepSchema.extend({ type: z.literal('condition'), condition: ruleConditionSchema }),
  stepSchema.extend({ type: z.literal('action'), action: ruleActionSchema }),
  stepSchema.extend({
    type: z.literal('revert'),
    action: writeActionSchema,
    cause: revertCauseSchema.nullable().describe('Null until the revert is due.'),
    hasNodeTimer: z.boolean(),
  }),
]);
export type RuleStep = z.infer<typeof ruleStepSchema>;

export const ruleRunSchema = z.object({
  id: idSchema,
  status: z.enum(['running', 'succeeded', 'failed', 'skipped']),
  reason: ruleReasonSchema
    .nullable()
    .describe('Why the run was skipped, has failed or is held up.'),
  isWaiting: z.boolean().describe('This skipped run still starts once `reason` no longer applies.'),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  steps: z.array(ruleStepSchema),
});
export type RuleRun = z.infer<typeof ruleRunSchema>;

export const revertProtectionSchema = z.enum([
  'protected',
  'schedule_denied',
  'no_schedule_service',
  'no_clock',
  'no_free_entry',
]);
export type RevertProtection = z.infer<typeof revertProtectionSchema>;

const checkSchema = z.object({
  isMet: z.boolean().describe('For an action: it could start now.'),
  reason: ruleReasonSchema.nullable(),
  value: paramValueSchema.optional().describe('The current value of a comparison.'),
  dueAt: timestampSchema
    .optional()
    .describe("A trigger's next time or the end of its duration; the time of a write's revert."),
  protection: revertProtectionSchema.optional().describe('For a write with `revert`.'),
});
export type RuleCheck = z.infer<typeof checkSchema>;

export const ruleTestResultSchema = z.object({
  wouldRun: z.boolean().describe('A trigger and all conditions are met.'),
  checkedAt: timestampSchema,
  triggers: z.array(checkSchema),
  conditions: z.array(checkSchema),
  actions: z.array(checkSchema),
});
export type RuleTestResult = z.infer<typeof ruleTestResultSchema>;
