import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_PART_COUNT = 4;
const ZONE_PATTERN = /%.*/;
/** Some proxies append the client's port in X-Forwarded-For. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/;

/**
 * Returns the key of all limits per IP address: an IPv4 address, or the /64 of an IPv6 address,
 * since one host can use every address of its network. A closed socket has no `ip`.
 */
export function getClientAddress({ ip = '' }: { ip: string | undefined }): string {
  const text = ip.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2').replace(ZONE_PATTERN, '');
  if (!ipaddr.IPv6.isValid(text)) return text;
  const address = ipaddr.IPv6.parse(text);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  const prefixParts = address.parts.slice(0, IPV6_PREFIX_PART_COUNT);
  return `${prefixParts.map((part) => part.toString(16)).join(':')}::/64`;
}
