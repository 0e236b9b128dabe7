import ipaddr from 'ipaddr.js';

/** A subscriber controls a whole IPv6 /64. An IPv4 address is shorter, so it is kept whole. */
const NETWORK_PREFIX_BYTES = 8;

/**
 * Returns the rate-limit key of the client's IP address, or null without a valid
 * header. Google's front end appends the peer address to X-Forwarded-For; earlier
 * entries, and therefore `request.ip`, are set by the client.
 */
export function getClientNetwork(forwardedFor = ''): string | null {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  if (!ipaddr.isValid(address)) {
    return null;
  }
  const bytes = ipaddr.process(address).toByteArray();
  return bytes.slice(0, NETWORK_PREFIX_BYTES).join('.');
}
