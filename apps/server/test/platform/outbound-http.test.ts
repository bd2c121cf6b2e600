import { startHttpReceiver } from '@sdc/dev/stack/http-receiver';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/platform/config/config';
import { isAddressAllowed } from '../../src/platform/outbound/address-policy';
import {
  OUTBOUND_TIMEOUT_MS,
  OutboundHttpClient,
} from '../../src/platform/outbound/outbound-http-client';
import { createManualClock } from '../support/manual-clock';
import { createTestSettings } from '../support/test-server';

// These tests call a pure function and open no connection.
describe('address policy', () => {
  it.each([
    ...['0.0.0.0', '127.0.0.1', '10.1.2.3', '172.31.0.1', '192.168.1.1', '100.64.0.1'],
    ...['169.254.1.1', '192.0.0.1', '198.18.0.1', '224.0.0.1', '240.0.0.1', '255.255.255.255'],
    ...['::', '::1', '::7f00:1', 'fe80::1%eth0', 'fec0::1', 'fd00::1', 'ff02::1'],
    ...['64:ff9b::a00:1', '2002:a00:1::', '2001::1'],
  ])('refuses %s by default', (address) => {
    expect(isAddressAllowed(address, [])).toBe(false);
  });

  it.each(['11.0.0.1', '172.32.0.1', '2a00::1'])('allows the public address %s', (address) => {
    expect(isAddressAllowed(address, [])).toBe(true);
  });

  it('allows only the networks and addresses in OUTBOUND_ALLOWED_NETWORKS', () => {
    const loadNetworks = (value) =>
      loadConfig(createTestSettings({ OUTBOUND_ALLOWED_NETWORKS: value })).outboundAllowedNetworks;
    const networks = loadNetworks('192.168.1.0/24, FD00::/8 10.0.0.5');
    const allowedAddresses = ['192.168.1.9', 'fd00::9', '10.0.0.5'];
    const addresses = [...allowedAddresses, '192.168.2.9', '::1', '10.0.0.6'];

    expect(addresses.filter((item) => isAddressAllowed(item, networks))).toEqual(allowedAddresses);
    expect(() => loadNetworks('lan')).toThrow('OUTBOUND_ALLOWED_NETWORKS');
  });

  it('treats an IPv4-mapped address as its IPv4 address', () => {
    fc.assert(
      fc.property(fc.ipV4(), fc.subarray(['10.0.0.0/8', '::/0']), (address, networks) => {
        const expectedResult = isAddressAllowed(address, networks);
        expect(isAddressAllowed(`::ffff:${address}`, networks)).toBe(expectedResult);
      }),
    );
  });
});

describe('client', () => {
  const clock = createManualClock();
  let receiver;
  beforeEach(async () => void (receiver = await startHttpReceiver()));
  afterEach(() => receiver.stop());

  function postRequest(host, allowedNetworks = ['127.0.0.1/32']) {
    const url = `${receiver.url.replace('127.0.0.1', host)}/hook`;
    const client = new OutboundHttpClient(allowedNetworks, clock);
    return client.postRequest({ url, headers: {}, body: 'text' });
  }

  it.each(['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'])(
    'sends nothing to its own listener as %s by default',
    async (host) => {
      await expect(postRequest(host, [])).rejects.toThrow('OUTBOUND_ALLOWED_NETWORKS');
      expect(receiver.requests).toEqual([]);
    },
  );

  it('reaches an allowed name with the credentials of the URL, and follows no redirect', async () => {
    receiver.responsesByPath.set('/hook', 307);

    expect(await postRequest('user:p%40ss@localhost')).toBe(307);
    expect(receiver.requests).toMatchObject([
      { path: '/hook', headers: { authorization: `Basic ${btoa('user:p@ss')}` } },
    ]);
  });

  it('fails after the timeout', async () => {
    receiver.responsesByPath.set('/hook', 'none');
    const outcome = postRequest('127.0.0.1').catch(({ code }) => code);
    await expect.poll(() => receiver.requests).toHaveLength(1);

    await clock.advanceTime(OUTBOUND_TIMEOUT_MS);

    expect(await outcome).toBe('response_timeout');
  });
});
