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
} as const satisfies EndpointTable;
