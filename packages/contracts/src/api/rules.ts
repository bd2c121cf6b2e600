import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idempotencyKeySchema, idPathSchema, idSchema, nodePathSchema } from './fields';
import { ruleDefinitionSchema, ruleFieldsSchema } from './rule-definition';
import { ruleProblemSchema, ruleRunSchema, ruleTestResultSchema } from './rule-runs';

export const ruleSchema = ruleFieldsSchema.extend({
  id: idSchema,
  version: z.int().describe('Increases with each change of the fields that a request can set.'),
  problems: z.array(ruleProblemSchema),
  lastRun: ruleRunSchema.nullable().describe('The run in progress, or else the newest one.'),
  stateVersion: z.int().describe('Increases with every change; clients ignore lower versions.'),
});
export type Rule = z.infer<typeof ruleSchema>;

const ruleDraftSchema = ruleDefinitionSchema.extend({
  conditions: ruleDefinitionSchema.shape.conditions.default([]),
  cooldownSeconds: ruleDefinitionSchema.shape.cooldownSeconds.default(0),
});

const newRuleSchema = ruleDraftSchema.extend({
  name: ruleFieldsSchema.shape.name,
  isEnabled: z.boolean().default(true),
  idempotencyKey: idempotencyKeySchema,
});
export type NewRule = z.input<typeof newRuleSchema>;

const ruleChangesSchema = ruleFieldsSchema.partial().extend({
  version: z.int().optional().describe('Any version but the current one gets 409.'),
});
export type RuleChanges = z.infer<typeof ruleChangesSchema>;

const nodeRuleSchema = z.object({
  id: idSchema,
  name: z.string(),
  isEnabled: z.boolean(),
  creatorId: idSchema,
  creatorEmail: z.string(),
  deviceNames: z.array(z.string()).describe("The node's devices to which the rule writes."),
});
export type NodeRule = z.infer<typeof nodeRuleSchema>;

export const ruleEndpoints = {
  listRules: {
    method: 'GET',
    path: '/api/rules',
    summary: "List the caller's rules, oldest first",
    successStatus: 200,
    response: z.object({ rules: z.array(ruleSchema) }),
  },
  createRule: {
    method: 'POST',
    path: '/api/rules',
    summary: 'Create a rule',
    body: newRuleSchema,
    successStatus: 201,
    response: ruleSchema,
  },
  testRuleDraft: {
    method: 'POST',
    path: '/api/rules/test',
    summary: 'Check an unsaved rule against the current values, without running it',
    body: ruleDraftSchema,
    successStatus: 200,
    response: ruleTestResultSchema,
  },
  getRule: {
    method: 'GET',
    path: '/api/rules/:id',
    summary: 'Get a rule',
    params: idPathSchema,
    successStatus: 200,
    response: ruleSchema,
  },
  updateRule: {
    method: 'PATCH',
    path: '/api/rules/:id',
    summary: 'Change a rule, which ends its run in progress',
    params: idPathSchema,
    body: ruleChangesSchema,
    successStatus: 200,
    response: ruleSchema,
  },
  deleteRule: {
    method: 'DELETE',
    path: '/api/rules/:id',
    summary: 'Delete a rule, which ends its run in progress',
    params: idPathSchema,
    successStatus: 204,
  },
  testRule: {
    method: 'POST',
    path: '/api/rules/:id/test',
    summary: 'Check a rule against the current values, without running it',
    params: idPathSchema,
    successStatus: 200,
    response: ruleTestResultSchema,
  },
  runRule: {
    method: 'POST',
    path: '/api/rules/:id/run',
    summary: "Start a rule's actions, whatever its triggers, conditions and cooldown",
    params: idPathSchema,
    successStatus: 202,
    response: ruleRunSchema,
  },
  listRuleRuns: {
    method: 'GET',
    path: '/api/rules/:id/runs',
    summary: "List a rule's runs, newest first",
    params: idPathSchema,
    successStatus: 200,
    response: z.object({ runs: z.array(ruleRunSchema) }),
  },
  listNodeRules: {
    method: 'GET',
    path: '/api/nodes/:nodeId/rules',
    summary: 'List the rules of all users that write to a node, as its primary user',
    params: nodePathSchema,
    successStatus: 200,
    response: z.object({ rules: z.array(nodeRuleSchema) }),
  },
} as const satisfies EndpointTable;
