import ipaddr from 'ipaddr.js';

const GLOBAL_IPV6_NETWORK = ipaddr.parseCIDR('2000::/3');

/** Whether the IP address is public or in one of the CIDR ranges `allowedNetworks`. */
export function isAddressAllowed(ipAddress: string, allowedNetworks: readonly string[]): boolean {
  // Converts an IPv4-mapped IPv6 address to the IPv4 address that a socket would reach.
  const address = ipaddr.process(ipAddress);
  const isPublic =
    address.range() === 'unicast' &&
    (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6_NETWORK));
  const allowed = allowedNetworks.map((network) => ipaddr.parseCIDR(network));
  return isPublic || ipaddr.subnetMatch(address, { allowed }) === 'allowed';
}
