import { isJsonObject, nestParamValues, type ParamValues, type WriteRequest } from '@sdc/contracts';
import type { NodeConfig } from '../../modules/nodes';
import { InvalidPayloadError, parseFirmwareJson } from './firmware-json';
import { escapeRawStrings } from './raw-strings';

/** A write of no params: the node acknowledges it, runs no callback and spends no publish budget. */
export const PROBE_PAYLOAD = '{}';

export function serializeWrites(writes: WriteRequest[]): string {
  return JSON.stringify(nestParamValues(writes));
}

/** Omits the entries that are not objects of param values. */
export function parseReport(text: string): ParamValues {
  const json = parseFirmwareJson(text);
  if (!isJsonObject(json))
    throw new InvalidPayloadError(`Report is not a JSON object: payloadLength=${text.length}`);
  const values = Object.values(json).every(isJsonObject)
    ? json
    : Object.fromEntries(Object.entries(json).filter(([, value]) => isJsonObject(value)));
  // Everything below the two checked levels came from JSON.parse.
  return values as ParamValues;
}

/** As `parseReport`, but also reads the strings that firmware before 2.0.0 does not escape. */
export function parseNodeReport(text: string, config: NodeConfig): ParamValues {
  // The raw string `C:\new` is valid JSON, with another meaning.
  if (config.hasRawStrings && text.includes('\\')) {
    return parseReport(escapeRawStrings(text, config) ?? text);
  }
  try {
    return parseReport(text);
  } catch (error) {
    const escapedText = escapeRawStrings(text, config);
    if (escapedText === null) throw error;
    return parseReport(escapedText);
  }
}
