// The network that the per-IP limit counts a request under.
import { isIPv6 } from 'node:net';
import type { Request } from 'firebase-functions/https';

const IPV6_GROUP_COUNT = 8;

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, since one host can use every address in its prefix. */
export function getClientNetwork(request: Pick<Request, 'header' | 'ip'>): string {
  // Google's front end appends the peer address; earlier entries are supplied by the client.
  const ipAddress = request.header('x-forwarded-for')?.split(',').at(-1)?.trim() ?? String(request.ip);
  // IPv4-mapped addresses, such as ::ffff:203.0.113.7, all have one prefix.
  if (!isIPv6(ipAddress) || ipAddress.includes('.')) return ipAddress;
  const [head = [], tail = []] = ipAddress.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0'), ...tail];
  return `${groups.slice(0, IPV6_GROUP_COUNT / 2).join(':')}::/64`;
}
