import { isJsonObject, normalizeLabel, type ParamValue } from '@sdc/contracts';
import type { NodeConfig } from '../../modules/nodes';
import { InvalidPayloadError, parseFirmwareJson } from './firmware-json';
import { parseReport } from './params-payload';

const TEXT_KEY = 'esp.alert.str';
const TEXT_ALERT_PATTERN = /^\s*\{\s*"esp\.alert\.str"\s*:\s*"(.*)"\s*\}\s*$/s;
const MAX_ALERT_LENGTH = 200;

/** The firmware inserts the text without escaping it, so the payload may be invalid JSON. */
function readAlertText(payloadText: string, unescapedText: string): string {
  try {
    const json = parseFirmwareJson(payloadText);
    const text = isJsonObject(json) ? json[TEXT_KEY] : undefined;
    return typeof text === 'string' ? text : unescapedText;
  } catch {
    return unescapedText;
  }
}

function describeParam(paramName: string, value: ParamValue): string {
  if (typeof value === 'object') return `${paramName} changed`;
  if (typeof value === 'boolean') return `${paramName} is ${value ? 'on' : 'off'}`;
  return `${paramName} is ${value}`;
}

/** Leaves out services, because an alert also reaches the users who may not read them. */
function describeParams(payloadText: string, config: NodeConfig): string {
  return Object.entries(parseReport(payloadText))
    .filter(([deviceName]) => config.devices.get(deviceName)?.isService === false)
    .flatMap(([deviceName, values]) =>
      Object.entries(values).map(([name, value]) => `${deviceName}: ${describeParam(name, value)}`),
    )
    .join(', ');
}

/** Returns the text for users of an alert, which is either a string or a set of param values. */
export function parseAlert(payloadText: string, config: NodeConfig): string {
  const unescapedText = TEXT_ALERT_PATTERN.exec(payloadText)?.[1];
  const fullText =
    unescapedText === undefined
      ? describeParams(payloadText, config)
      : readAlertText(payloadText, unescapedText);
  // The firmware truncates at 100 bytes, also within a character.
  const text = normalizeLabel(fullText.replace(/\uFFFD$/, '').slice(0, MAX_ALERT_LENGTH));
  if (text === '')
    throw new InvalidPayloadError(
      `Alert has no text and no device param: payloadLength=${payloadText.length}`,
    );
  return text;
}
