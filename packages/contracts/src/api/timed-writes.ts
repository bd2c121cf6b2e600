import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idPathSchema, idSchema, timestampSchema } from './fields';
import { revertSchema, ruleTimeZoneSchema } from './rule-definition';
import { assignmentSchema } from './writes';

export const MAX_TIMED_WRITE_COUNT = 1000;

/** A write whose revert is pending. */
const timedWriteSchema = assignmentSchema.extend({
  id: idSchema,
  revert: revertSchema.describe('Only the user who wrote sees `stopCondition`.'),
  dueAt: timestampSchema.describe('The latest time of the revert.'),
  isReverting: z.boolean().describe('The revert is due, and the node has not acknowledged it.'),
  hasNodeTimer: z.boolean().describe('The node has reported a timer that reverts by itself.'),
  rule: z
    .object({ id: idSchema, name: z.string() })
    .nullable()
    .describe("The rule that wrote, for its creator and the node's primary user."),
});
export type TimedWrite = z.infer<typeof timedWriteSchema>;

const newTimedWriteSchema = assignmentSchema.extend({
  revert: revertSchema,
  timeZone: ruleTimeZoneSchema.optional().describe("For `endTime`. The default is the node's."),
});
export type NewTimedWrite = z.infer<typeof newTimedWriteSchema>;

export const timedWriteEndpoints = {
  createTimedWrite: {
    method: 'POST',
    path: '/api/timed-writes',
    summary: 'Send a param value to an online node, and revert it later',
    body: newTimedWriteSchema,
    successStatus: 201,
    response: timedWriteSchema,
  },
  listTimedWrites: {
    method: 'GET',
    path: '/api/timed-writes',
    summary: 'List the pending reverts on accessible nodes, also those of rules, earliest first',
    query: z.object({ nodeId: idSchema.optional() }),
    successStatus: 200,
    response: z.object({ timedWrites: z.array(timedWriteSchema) }),
  },
  endTimedWrite: {
    method: 'DELETE',
    path: '/api/timed-writes/:id',
    summary: 'Send a pending revert now, as a user who may control its node',
    params: idPathSchema,
    successStatus: 204,
  },
} as const satisfies EndpointTable;
