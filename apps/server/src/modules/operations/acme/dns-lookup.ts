import { NODATA, NOTFOUND, Resolver } from 'node:dns/promises';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '../../../platform/clock';

const PROPAGATION_TIMEOUT_MS = 2 * MINUTE_MS;
const POLL_INTERVAL_MS = 2000;
const QUERY_OPTIONS = { timeout: 3000, tries: 1 };

export interface TxtRecord {
  name: string;
  value: string;
}

/** Lists the domains that can be the zone of `recordName`, longest first. */
export function listParentDomains(recordName: string): string[] {
  const labels = recordName.split('.');
  return labels.map((_label, index) => labels.slice(index).join('.')).slice(1, -1);
}

function createResolver(addresses: string[] | null): Resolver {
  const resolver = new Resolver(QUERY_OPTIONS);
  if (addresses) resolver.setServers(addresses);
  return resolver;
}

/** Prefers the zone's own servers, which the CA asks too. A resolver caches a record's absence. */
async function findNameServers(recordName: string, resolver: Resolver): Promise<string[]> {
  for (const domain of listParentDomains(recordName)) {
    const hosts = await resolver.resolveNs(domain).catch(() => []);
    const results = await Promise.all(hosts.map((host) => resolver.resolve4(host).catch(() => [])));
    const addresses = results.flat();
    if (addresses.length > 0) return addresses;
  }
  return resolver.getServers();
}

async function queryRecord({ name, value }: TxtRecord, address: string) {
  try {
    const records = await createResolver([address]).resolveTxt(name);
    return records.some((chunks) => chunks.join('') === value) ? 'present' : 'absent';
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return code === NODATA || code === NOTFOUND ? 'absent' : 'unknown';
  }
}

/** Resolves to true once every name server that answers has `record`, or to false at the timeout. */
export async function waitForTxtRecord(
  record: TxtRecord,
  resolverAddresses: string[] | null,
  signal: AbortSignal,
): Promise<boolean> {
  const deadlineMs = performance.now() + PROPAGATION_TIMEOUT_MS;
  const addresses = await findNameServers(record.name, createResolver(resolverAddresses));
  while (performance.now() < deadlineMs) {
    const results = await Promise.all(addresses.map((address) => queryRecord(record, address)));
    if (results.includes('present') && !results.includes('absent')) return true;
    await waitForTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
  return false;
}
