import { z } from 'zod';
import type { AcmeDnsConfig } from '../../../platform/config/acme-config';
import { TaskError } from '../task-error';
import { listParentDomains, type TxtRecord } from './dns-lookup';
import { sendRequest } from './send-request';

const CLOUDFLARE_TTL_SECONDS = 60;
const CLOUDFLARE_REMEDY =
  'Set ACME_DNS_TOKEN to a Cloudflare API token that may read this zone and edit its DNS records.';

const cloudflareResponseSchema = z.object({
  success: z.boolean().optional(),
  errors: z.array(z.object({ message: z.string() })).default([]),
  result: z.unknown().optional(),
});
const cloudflareObjectSchema = z.object({ id: z.string() });

/** Returns the function that removes the record. `signal` aborts only reads, so none is left over. */
type TxtPublisher = (
  record: TxtRecord,
  config: AcmeDnsConfig,
  signal: AbortSignal,
) => Promise<() => Promise<unknown>>;

const publishDuckDnsRecord: TxtPublisher = async ({ name, value }, { apiUrl, token }) => {
  // All names under SUBDOMAIN.duckdns.org share one TXT record.
  const subdomain = name.split('.').at(-3) ?? '';
  async function updateRecord(parameters: Record<string, string>) {
    const query = new URLSearchParams({ domains: subdomain, token, txt: value, ...parameters });
    const { status, text } = await sendRequest(new URL(`/update?${query.toString()}`, apiUrl), {});
    if (text.startsWith('OK')) return;
    throw new TaskError(`DuckDNS refused the update: subdomain=${subdomain}, status=${status}`, {
      remedy: `Set ACME_DNS_TOKEN to the token of the DuckDNS account that has ${subdomain}.duckdns.org.`,
    });
  }
  await updateRecord({});
  return () => updateRecord({ clear: 'true' });
};

async function callCloudflare({ apiUrl, token }: AcmeDnsConfig, path: string, init: RequestInit) {
  const { status, text } = await sendRequest(new URL(`/client/v4${path}`, apiUrl), {
    ...init,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  });
  // A proxy in front of the API refuses with HTML.
  const { success, errors, result } = cloudflareResponseSchema.parse(
    text.startsWith('{') ? JSON.parse(text) : {},
  );
  if (status < 300 && success !== false) return result;
  const reason = errors.map(({ message }) => message).join('; ');
  throw new TaskError(`Cloudflare refused the request: status=${status}, reason=${reason}`, {
    remedy: CLOUDFLARE_REMEDY,
  });
}

async function findCloudflareZoneId(
  recordName: string,
  config: AcmeDnsConfig,
  signal: AbortSignal,
) {
  for (const domain of listParentDomains(recordName)) {
    const result = await callCloudflare(config, `/zones?name=${domain}`, { signal });
    const [zone] = z.array(cloudflareObjectSchema).parse(result);
    if (zone) return zone.id;
  }
  throw new TaskError(`Cloudflare lists no zone for the record: name=${recordName}`, {
    remedy: CLOUDFLARE_REMEDY,
  });
}

const publishCloudflareRecord: TxtPublisher = async ({ name, value }, config, signal) => {
  const path = `/zones/${await findCloudflareZoneId(name, config, signal)}/dns_records`;
  const content = `"${value}"`;
  // After an interrupted order the CA repeats its challenge, and Cloudflare refuses a duplicate.
  const records = z
    .array(cloudflareObjectSchema.extend({ content: z.string() }))
    .parse(await callCloudflare(config, `${path}?type=TXT&name.exact=${name}`, { signal }));
  const body = JSON.stringify({ type: 'TXT', name, content, ttl: CLOUDFLARE_TTL_SECONDS });
  const { id } =
    records.find((record) => record.content === content) ??
    cloudflareObjectSchema.parse(await callCloudflare(config, path, { method: 'POST', body }));
  return () => callCloudflare(config, `${path}/${id}`, { method: 'DELETE' });
};

export const TXT_PUBLISHER_BY_PROVIDER: Record<AcmeDnsConfig['provider'], TxtPublisher> = {
  duckdns: publishDuckDnsRecord,
  cloudflare: publishCloudflareRecord,
};
