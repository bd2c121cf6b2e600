import JSON5 from 'json5';
import { z } from 'zod';
import type { ProvisioningTarget } from './device-connector';
import { parseJson } from './parse-json';

const COMPACT_PATTERN = /^NP:([^|]+)\|([^|]*)\|([bs])$/i;
const LOGGED_URL_PATTERN = /^https?:\/\/[^?]+\?(?:[^&]*&)*?data=/i;
const FLAT_OBJECT_PATTERN = /^\{[^{}]{1,1000}\}$/;
/** Next to a delimiter only, since a quotation mark elsewhere belongs to a name or PoP. */
const TYPOGRAPHIC_QUOTE_PATTERN = /([{,:]\s*)[“”„‘’]|[“”‘’](?=\s*[,:}])/g;
const CELL_BOUNDARY_PATTERN = /([^\s{,:])\t+(?=[^\s},:])/g;

const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => (text === '' || text === null ? undefined : text));

const jsonPayloadSchema = z.object({
  name: z.string().min(1),
  transport: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['ble', 'softap'])),
  pop: optionalTextSchema,
  username: optionalTextSchema,
  password: optionalTextSchema,
});

function parseJsonPayload(text: string): ProvisioningTarget | null {
  const payload = parseJson(text, jsonPayloadSchema);
  if (payload === null) return null;
  const { name, transport, pop = null, username, password } = payload;
  return { name, transport, pop, username, hotspotPassword: password };
}

function parseCompactPayload(text: string): ProvisioningTarget | null {
  const [, name, pop = '', transportCode = ''] = COMPACT_PATTERN.exec(text) ?? [];
  if (name === undefined) return null;
  const transport = transportCode.toLowerCase() === 'b' ? 'ble' : 'softap';
  return { name, transport, pop: pop === '' ? null : pop };
}

function parseBarePayload(text: string): ProvisioningTarget | null {
  return parseCompactPayload(text) ?? parseJsonPayload(text);
}

function parseEncodedPayload(text: string): ProvisioningTarget | null {
  try {
    return parseBarePayload(decodeURIComponent(text));
  } catch {
    return null;
  }
}

/** Parses the JSON form, the compact form or a logged URL; null for any other text. */
export function parseQrPayload(text: string): ProvisioningTarget | null {
  const trimmedText = text.trim();
  if (!LOGGED_URL_PATTERN.test(trimmedText)) return parseBarePayload(trimmedText);
  // Firmware logs the payload unescaped, so a query parser would corrupt `+`, `&`, `#` and `%`.
  const payloadText = trimmedText.replace(LOGGED_URL_PATTERN, '');
  return parseBarePayload(payloadText) ?? parseEncodedPayload(payloadText);
}

/** Also accepts the JSON form with the quotes and spaces that an editor or a script gives it. */
export function parsePastedPayload(text: string): ProvisioningTarget | null {
  const target = parseQrPayload(text);
  if (target !== null || !FLAT_OBJECT_PATTERN.test(text.trim())) return target;
  const json5Text = text
    .replace(CELL_BOUNDARY_PATTERN, '$1,')
    .replace(TYPOGRAPHIC_QUOTE_PATTERN, '$1"');
  try {
    return parseJsonPayload(JSON.stringify(JSON5.parse(json5Text)));
  } catch {
    return null;
  }
}
