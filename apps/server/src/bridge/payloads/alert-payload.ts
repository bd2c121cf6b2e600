import { isJsonObject, normalizeLabel, type ParamValues } from '@sdc/contracts';
import type { NodeConfig } from '../../modules/nodes';
import { InvalidPayloadError, parseFirmwareJson } from './firmware-json';
import { parseReport } from './params-payload';

const TEXT_KEY = 'esp.alert.str';
const TEXT_ALERT_PATTERN = /^\s*\{\s*"esp\.alert\.str"\s*:\s*"(.*)"\s*\}\s*$/s;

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

/** Leaves out services, because an alert also reaches the users who may not read them. */
function readDeviceValues(payloadText: string, config: NodeConfig): ParamValues | null {
  const entries = Object.entries(parseReport(payloadText)).filter(
    ([deviceName, values]) =>
      config.devices.get(deviceName)?.isService === false && Object.keys(values).length > 0,
  );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Returns the content of an alert, which is either a text or a set of param values. */
export function parseAlert(payloadText: string, config: NodeConfig): string | ParamValues {
  const unescapedText = TEXT_ALERT_PATTERN.exec(payloadText)?.[1];
  // The firmware truncates a text at 100 bytes, also within a character.
  const content =
    unescapedText === undefined
      ? readDeviceValues(payloadText, config)
      : normalizeLabel(readAlertText(payloadText, unescapedText).replace(/\uFFFD$/, ''));
  if (content !== null && content !== '') return content;
  throw new InvalidPayloadError(
    `Alert has no text and no device param: payloadLength=${payloadText.length}`,
  );
}
