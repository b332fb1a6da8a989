import ipaddr from 'ipaddr.js';

/** Returns a client's rate limit key. One IPv6 subscriber controls a whole /64 prefix. */
export function getNetworkAddress(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  // This converts an IPv4-mapped IPv6 address to IPv4.
  const address = ipaddr.process(ipAddress);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
