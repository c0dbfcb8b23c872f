import ipaddr from 'ipaddr.js';

/** The address that limits are counted by. For IPv6 it is the /64 network, since one client holds all of it. */
export function getClientAddress({ ip }) {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
