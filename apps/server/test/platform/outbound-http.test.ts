import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { startHttpReceiver } from '@sdc/dev/stack/http-receiver';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { loadConfig } from '../../src/platform/config/config';
import { isAddressAllowed } from '../../src/platform/outbound/address-policy';
import { createDnsResolver } from '../../src/platform/outbound/host-resolution';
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

/** Answers for `receiver.test` with 127.0.0.1, never for `silent.test`, and otherwise with no record. */
async function startNameServer() {
  const loopbackRecord = Buffer.from('c00c000100010000000000047f000001', 'hex');
  const socket = createSocket('udp4', (query, { address, port }) => {
    if (query.includes('silent')) return;
    const nameEndIndex = query.indexOf(0, 12);
    const hasRecord = query.includes('receiver') && query.readUInt16BE(nameEndIndex + 1) === 1;
    const header = Buffer.from(`81800001000${Number(hasRecord)}00000000`, 'hex');
    const parts = [query.subarray(0, 2), header, query.subarray(12, nameEndIndex + 5)];
    socket.send(hasRecord ? [...parts, loopbackRecord] : parts, port, address);
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void socket.close());
  return function createResolver() {
    const resolver = createDnsResolver();
    resolver.setServers([`127.0.0.1:${socket.address().port}`]);
    return resolver;
  };
}

describe('client', () => {
  const clock = createManualClock();
  let receiver;
  beforeEach(async () => void (receiver = await startHttpReceiver()));
  afterEach(() => receiver.stop());

  function postRequest(host, allowedNetworks = ['127.0.0.1/32'], createResolver?) {
    const url = `${receiver.url.replace('127.0.0.1', host)}/hook`;
    const client = new OutboundHttpClient(allowedNetworks, clock, createResolver);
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

  it('is not delayed by name servers that never answer', async () => {
    const createResolver = await startNameServer();
    const getOutcome = (host, allowedNetworks?) =>
      postRequest(host, allowedNetworks, createResolver).catch(({ code }) => code);
    const silentOutcomes = Array.from({ length: 20 }, () => getOutcome('silent.test'));

    expect(await Promise.race([...silentOutcomes, getOutcome('receiver.test')])).toBe(200);
    expect(await getOutcome('receiver.test', [])).toBe('address_not_allowed');
    expect(await getOutcome('typo.test')).toBe('host_not_found');
    await clock.advanceTime(OUTBOUND_TIMEOUT_MS);
    expect(new Set(await Promise.all(silentOutcomes))).toEqual(new Set(['response_timeout']));
  });

  it('fails after the timeout', async () => {
    receiver.responsesByPath.set('/hook', 'none');
    const outcome = postRequest('127.0.0.1').catch(({ code }) => code);
    await expect.poll(() => receiver.requests).toHaveLength(1);

    await clock.advanceTime(OUTBOUND_TIMEOUT_MS);

    expect(await outcome).toBe('response_timeout');
  });
});
