import type { LookupAddress } from 'node:dns';
import type { Resolver } from 'node:dns/promises';
import { setMaxListeners } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIP, type LookupFunction } from 'node:net';
import { urlToHttpOptions } from 'node:url';
import { PRODUCT_ID } from '@sdc/contracts';
import type { Clock } from '../clock';
import { SERVER_VERSION } from '../config/config';
import { isAddressAllowed } from './address-policy';
import { createDnsResolver, isLocalName, resolveHost } from './host-resolution';

/** Shorter than the app's request timeout, so that a user who waits learns the cause. */
export const OUTBOUND_TIMEOUT_MS = 10_000;

export class OutboundError extends Error {
  override readonly name = 'OutboundError';

  constructor(
    readonly code: 'address_not_allowed' | 'host_not_found' | 'response_timeout',
    message: string,
  ) {
    super(message);
  }
}

export interface OutboundRequest {
  url: string;
  headers: Record<string, string>;
  body: string | Buffer;
}

function createAddressError(host: string): OutboundError {
  const message = `Host has no address that is public or in OUTBOUND_ALLOWED_NETWORKS: host=${host}`;
  return new OutboundError('address_not_allowed', message);
}

/** The only client for URLs that users supply. It follows no redirect and reads no response body. */
export class OutboundHttpClient {
  constructor(
    private readonly allowedNetworks: readonly string[],
    private readonly clock: Clock,
    private readonly createResolver = createDnsResolver,
  ) {}

  /** Resolves to the response's status. Credentials in `url` are sent as Basic authentication. */
  async postRequest({ url, headers, body }: OutboundRequest, signal?: AbortSignal) {
    const target = urlToHttpOptions(new URL(url));
    const host = String(target.hostname);
    // Node calls `lookup` only for a name.
    if (isIP(host) && !isAddressAllowed(host, this.allowedNetworks)) throw createAddressError(host);
    // Any number of concurrent requests may share `signal`.
    if (signal) setMaxListeners(0, signal);
    const resolver = this.createResolver();
    // The socket connects to the addresses checked here, so a second DNS answer has no effect.
    const lookup: LookupFunction = (_host, _options, callback) => {
      this.listAllowedAddresses(host, resolver).then(
        (addresses) => callback(null, addresses),
        (error: unknown) => callback(error as Error, []),
      );
    };
    const transport = target.protocol === 'https:' ? https : http;
    const request = transport.request({
      ...target,
      method: 'POST',
      headers: { 'user-agent': `${PRODUCT_ID}/${SERVER_VERSION}`, ...headers },
      agent: new transport.Agent({ autoSelectFamily: true }),
      lookup,
      signal,
    });
    return new Promise<number>((resolve, reject) => {
      const timer = this.clock.startTimeout(OUTBOUND_TIMEOUT_MS, () => {
        const message = `No response: host=${host}, timeoutMs=${OUTBOUND_TIMEOUT_MS}`;
        reject(new OutboundError('response_timeout', message));
      });
      request.on('response', ({ statusCode = 0 }) => resolve(statusCode));
      request.on('error', reject);
      request.on('close', () => {
        timer.cancel();
        reject(new Error(`Connection closed without a response: host=${host}`));
      });
      request.end(body);
    }).finally(() => {
      request.destroy();
      resolver.cancel();
    });
  }

  private async listAllowedAddresses(host: string, resolver: Resolver): Promise<LookupAddress[]> {
    if (isLocalName(host) && this.allowedNetworks.length === 0) throw createAddressError(host);
    const addresses = await resolveHost(host, resolver);
    if (addresses.length === 0) {
      throw new OutboundError('host_not_found', `Host was not resolved: host=${host}`);
    }
    const allowedAddresses = addresses.filter((address) =>
      isAddressAllowed(address, this.allowedNetworks),
    );
    if (allowedAddresses.length === 0) throw createAddressError(host);
    return allowedAddresses.map((address) => ({ address, family: isIP(address) }));
  }
}
