import { lookup, Resolver } from 'node:dns/promises';

/** Both tries end before the request's timeout. */
const RESOLVER_OPTIONS = { timeout: 2000, tries: 2 };
const LOCAL_NAME_PATTERN = /^[^.]+\.?$|\.(local|localhost|internal|lan|home\.arpa)\.?$/;

export function createDnsResolver(): Resolver {
  return new Resolver(RESOLVER_OPTIONS);
}

/** Such a name may need the hosts file, a search domain or multicast DNS. */
export function isLocalName(host: string): boolean {
  return LOCAL_NAME_PATTERN.test(host);
}

/**
 * Returns no address if the resolution fails. The system's resolver gets only local names, since
 * two name servers that never answer would block all of the threads that it may use.
 */
export async function resolveHost(host: string, resolver: Resolver): Promise<string[]> {
  const queries = isLocalName(host)
    ? [lookup(host, { all: true }).then((records) => records.map(({ address }) => address))]
    : [resolver.resolve4(host), resolver.resolve6(host)];
  const results = await Promise.allSettled(queries);
  return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}
