import { createHmac, randomBytes } from 'node:crypto';

import ipaddr from 'ipaddr.js';

const PROCESS_SECRET = randomBytes(32);
const IPV6_NETWORK_BYTE_COUNT = 8;

/**
 * Returns the rate limiter's key for a client, so that not even its cache holds an IP address.
 * An IPv6 subscriber controls a whole /64 network, which therefore counts as one client.
 */
export function computeClientKey(ipAddress: string): string {
  const bytes = ipaddr.isValid(ipAddress) ? ipaddr.process(ipAddress).toByteArray() : [];
  const networkBytes = Uint8Array.from(bytes.slice(0, IPV6_NETWORK_BYTE_COUNT));
  return createHmac('sha256', PROCESS_SECRET).update(networkBytes).digest('base64');
}
