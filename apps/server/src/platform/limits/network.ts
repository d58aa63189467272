import ipaddr from 'ipaddr.js';

const NETWORK_PREFIX_BYTES = 8;

/** What a request is counted under. One IPv6 subscriber holds a whole /64, so that counts as one address. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, NETWORK_PREFIX_BYTES).join('.');
}
