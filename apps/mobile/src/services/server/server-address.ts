import ipaddr from 'ipaddr.js';
import { ServerSelectionError } from './server-service';

const LOCAL_IP_RANGES = new Set(['private', 'loopback', 'linkLocal', 'uniqueLocal']);
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\//;

function isLocalHostname(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$|\.$/g, '');
  return ipaddr.isValid(host)
    ? LOCAL_IP_RANGES.has(ipaddr.process(host).range())
    : host === 'localhost' || host.endsWith('.local');
}

function parseHttpUrl(text: string): URL {
  const url = URL.canParse(text) && !/\s/.test(text) ? new URL(text) : null;
  // With a user name, the text is an e-mail address or hides its real host.
  if (url === null || !/^https?:$/.test(url.protocol) || url.username + url.password !== '') {
    throw new ServerSelectionError(
      'invalid_address',
      'address must be an HTTP or HTTPS URL without credentials',
    );
  }
  return url;
}

/** A local host defaults to HTTP, unless its port is 443; any other host defaults to HTTPS. */
function parseAddressWithoutScheme(text: string): URL {
  const httpUrl = parseHttpUrl(`http://${text}`);
  return isLocalHostname(httpUrl.hostname) && httpUrl.port !== '443'
    ? httpUrl
    : parseHttpUrl(`https://${text}`);
}

/** Converts a typed, pasted or scanned address to an origin. Throws `ServerSelectionError`. */
export function normalizeServerAddress(address: string): string {
  const text = address
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    // Phone keyboards insert a space after punctuation.
    .replace(/([.:/]) /g, '$1')
    .trim()
    .toLowerCase();
  const url = SCHEME_PATTERN.test(text) ? parseHttpUrl(text) : parseAddressWithoutScheme(text);
  if (url.protocol === 'http:' && !isLocalHostname(url.hostname)) {
    throw new ServerSelectionError(
      'insecure_address',
      `HTTP requires a private, loopback or .local host: origin=${url.origin}`,
    );
  }
  return url.origin;
}

/** Returns null for an address that cannot be selected. */
export function parseServerAddress(address: string): string | null {
  try {
    return normalizeServerAddress(address);
  } catch {
    return null;
  }
}
