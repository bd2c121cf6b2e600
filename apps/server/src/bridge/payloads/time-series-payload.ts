import { z } from 'zod';
import type { TimeSeries } from '../../modules/history';
import type { NodeConfig } from '../../modules/nodes';
import { createLenientListSchema, InvalidPayloadError, parseFirmwareJson } from './firmware-json';

const recordSchema = z.object({ t: z.number(), v: z.union([z.number(), z.boolean()]) });
const seriesSchema = z.object({ name: z.string(), records: createLenientListSchema(recordSchema) });

/** The first form is that of `simple_tsdata`, the second that of `tsdata`. */
const payloadSchema = z.union([
  recordSchema
    .extend({ name: z.string() })
    .transform(({ name, ...record }) => [{ name, records: [record] }]),
  z.object({ ts_data: createLenientListSchema(seriesSchema) }).transform(({ ts_data }) => ts_data),
]);

/** `seriesName` is `<device>.<param>`, and both names may contain dots. */
function findSeriesParam(config: NodeConfig, seriesName: string) {
  for (const device of config.devices.values()) {
    if (!seriesName.startsWith(`${device.name}.`)) continue;
    const param = device.params.get(seriesName.slice(device.name.length + 1));
    if (param) return { device, param };
  }
  return undefined;
}

/** Omits the series of params that `config` does not declare. */
export function parseTimeSeries(text: string, config: NodeConfig): TimeSeries[] {
  const { data } = payloadSchema.safeParse(parseFirmwareJson(text));
  if (data === undefined)
    throw new InvalidPayloadError(`Time series is not a JSON object: payloadLength=${text.length}`);
  return data.flatMap((series) => {
    const target = findSeriesParam(config, series.name);
    const records = series.records.map(({ t, v }) => ({ timeMs: Math.round(t * 1000), value: v }));
    return target ? { ...target, records } : [];
  });
}
