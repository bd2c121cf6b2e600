import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { nodePathSchema, timestampSchema } from './fields';

export const MAX_HISTORY_POINT_COUNT = 500;

const historyQuerySchema = z.object({
  deviceName: z.string(),
  param: z.string(),
  startTime: timestampSchema,
  endTime: timestampSchema,
  format: z.enum(['json', 'csv']).default('json').describe('`csv` streams the raw samples.'),
  includeAggregates: z
    .enum(['true', 'false'])
    .optional()
    .describe('For `csv`: adds a marked row for each hour whose raw samples are not all stored.'),
  names: z
    .enum(['config', 'given'])
    .optional()
    .describe('For `csv`: `given` writes the display name, and the label with its unit.'),
});
export type HistoryQuery = Omit<z.infer<typeof historyQuerySchema>, 'format'>;

const historyPointSchema = z.object({
  timestamp: timestampSchema,
  value: z.number().describe('Mean of the samples; false counts as 0 and true as 1.'),
  min: z.number(),
  max: z.number(),
  last: z.number().optional().describe('Latest sample of a point that combines several.'),
});
export type HistoryPoint = z.infer<typeof historyPointSchema>;

const intervalSchema = z.object({ startTime: timestampSchema, endTime: timestampSchema });

const historySchema = z.object({
  points: z.array(historyPointSchema).describe('In ascending time order.'),
  previousValue: z.number().nullable().describe('Last value before `startTime`.'),
  offlineIntervals: z
    .array(intervalSchema)
    .describe('The 500 longest. One that has not ended lasts until `endTime`.'),
  unknownIntervals: z
    .array(intervalSchema)
    .optional()
    .describe('Likewise, from a report of an unknown value to the next sample. Absent if none.'),
});
export type History = z.infer<typeof historySchema>;

const MAX_USAGE_BOUNDARY_COUNT = 64;

/** Returns epoch milliseconds, with NaN for an item that is no timestamp. */
export function parseUsageBoundaries(boundaries: string): number[] {
  return boundaries
    .split(',', MAX_USAGE_BOUNDARY_COUNT + 1)
    .map((item) => Date.parse(timestampSchema.safeParse(item.trim()).data ?? ''));
}

function areValidBoundaries(boundaries: string): boolean {
  const timesMs = parseUsageBoundaries(boundaries);
  const isAscending = timesMs.every((timeMs, index) => timeMs > (timesMs[index - 1] ?? -Infinity));
  return isAscending && timesMs.length >= 2 && timesMs.length <= MAX_USAGE_BOUNDARY_COUNT;
}

const usageQuerySchema = z.object({
  deviceName: z.string(),
  param: z.string(),
  boundaries: z
    .string()
    .refine(areValidBoundaries, `Enter 2 to ${MAX_USAGE_BOUNDARY_COUNT} ascending timestamps`)
    .describe('Timestamps separated by commas. Each two adjacent ones delimit a period.'),
});
export type UsageQuery = z.infer<typeof usageQuerySchema>;

const usageAmountSchema = z.object({
  value: z.number().nullable().describe('Null if the readings say nothing about the period.'),
  isEstimated: z.boolean().describe('A gap between readings was divided in proportion to time.'),
  isIncomplete: z.boolean().describe('More may have been used in the elapsed part of the period.'),
});
export type UsageAmount = z.infer<typeof usageAmountSchema>;

const usageSchema = z.object({ periods: z.array(usageAmountSchema), total: usageAmountSchema });
export type Usage = z.infer<typeof usageSchema>;

export const historyEndpoints = {
  getHistory: {
    method: 'GET',
    path: '/api/nodes/:nodeId/history',
    summary: 'Get the history of a numeric or boolean device param',
    tokenScope: 'read',
    params: nodePathSchema,
    query: historyQuerySchema,
    successStatus: 200,
    response: historySchema,
  },
  getUsage: {
    method: 'GET',
    path: '/api/nodes/:nodeId/usage',
    summary: 'Get the increase of a counter, such as kWh, in each of several periods',
    tokenScope: 'read',
    params: nodePathSchema,
    query: usageQuerySchema,
    successStatus: 200,
    response: usageSchema,
  },
} as const satisfies EndpointTable;
