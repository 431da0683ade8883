import ipaddr from 'ipaddr.js';

const IPV6_GROUPS_IN_64_BITS = 4;

/** What counts as one caller for limits: an IPv4 address, or the /64 that every IPv6 customer gets. */
export function networkOf(ip) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.parts.slice(0, IPV6_GROUPS_IN_64_BITS).join(':');
}
