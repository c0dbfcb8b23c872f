import ipaddr from 'ipaddr.js';

// Some proxies forward "192.0.2.1:50123" or "[2001:db8::1]:50123", whose port changes with each connection.
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** The address that limits are counted by. For IPv6 it is the /64 network, since one client holds all of it. */
export function getClientAddress(request) {
  // `request.ip` is undefined once the client has disconnected.
  const ip = (request.ip ?? '').replace(ADDRESS_WITH_PORT, '$1$2');
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
