import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TXT_PUBLISHER_BY_PROVIDER } from '../../src/modules/operations/acme/dns-providers';
import { parseRetryDelayMs, sendRequest } from '../../src/modules/operations/acme/send-request';
import { DAY_MS, HOUR_MS } from '../../src/platform/clock';
import { loadConfig } from '../../src/platform/config/config';
import { DNS_PROVIDERS, DNS_TOKEN, startHttpServer } from '../support/dns-provider-servers';
import { createTestSettings } from '../support/test-server';

describe('settings', () => {
  const settings = createTestSettings({
    ACME_EMAIL: 'owner@example.com',
    PUBLIC_URL: 'https://Home.DuckDNS.org/',
    HTTPS_PORT: '443',
  });
  const dnsSettings = { ACME_DNS_PROVIDER: 'DuckDNS', ACME_DNS_TOKEN: ' token ' };

  it('covers both host names', () => {
    const { acme } = loadConfig({
      ...settings,
      ...dnsSettings,
      MQTT_PUBLIC_HOST: 'mqtt.home.duckdns.org',
    });
    expect(acme).toMatchObject({
      hosts: ['home.duckdns.org', 'mqtt.home.duckdns.org'],
      dns: { provider: 'duckdns', token: 'token' },
    });
  });

  it.each([
    [{ PUBLIC_URL: '' }, 'PUBLIC_URL is required'],
    [{ PUBLIC_URL: 'https://192.168.1.20' }, 'requires host names'],
    [{ HTTPS_PORT: '' }, 'HTTPS_PORT or ACME_DNS_PROVIDER is required'],
    [{ ACME_DNS_PROVIDER: 'duckdns' }, 'ACME_DNS_TOKEN is required'],
    [{ ...dnsSettings, ACME_EMAIL: '' }, 'ACME_EMAIL is required'],
    [{ ...dnsSettings, PUBLIC_URL: 'https://example.test' }, 'names under duckdns.org'],
    [{ ACME_DNS_RESOLVERS: 'router' }, 'must be a list of IP addresses'],
    [
      { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename },
      'exclude each other',
    ],
  ])('refuses %j', (overrides, expectedMessage) => {
    expect(() => loadConfig({ ...settings, ...overrides })).toThrow(expectedMessage);
  });
});

describe.each(DNS_PROVIDERS)('$provider', ({ provider, host, startProvider }) => {
  const record = { name: `_acme-challenge.mqtt.${host}`, value: 'digest' };
  const publishRecord = (apiUrl, token) =>
    TXT_PUBLISHER_BY_PROVIDER[provider](
      record,
      { provider, apiUrl, token, resolvers: null },
      new AbortController().signal,
    );

  it('publishes a record, also after an interrupted order, and removes it', async () => {
    const valuesByName = new Map();
    const apiUrl = await startProvider((name, value) => valuesByName.set(name, value));
    await publishRecord(apiUrl, DNS_TOKEN);
    const removeRecord = await publishRecord(apiUrl, DNS_TOKEN);
    expect(valuesByName.get(record.name)).toBe('digest');
    await removeRecord();
    expect(valuesByName.get(record.name)).toBeNull();
  });

  it('names the setting of a wrong token, but not its value', async () => {
    const apiUrl = await startProvider(() => undefined);
    await expect(publishRecord(apiUrl, 'hunter2')).rejects.toMatchObject({
      message: expect.not.stringContaining('hunter2'),
      remedy: expect.stringContaining('ACME_DNS_TOKEN'),
    });
  });
});

it("reports a rate limit with the CA's reason and its Retry-After", async () => {
  const origin = await startHttpServer((_request, response) => {
    response.writeHead(429, { 'content-type': 'application/problem+json', 'retry-after': '7200' });
    response.end('{"detail": "too many certificates"}');
  });
  await expect(sendRequest(new URL(origin), {})).rejects.toMatchObject({
    message: expect.stringContaining('too many certificates'),
    minRetryDelayMs: 2 * HOUR_MS,
  });
});

it('reports a lost connection without the query of the URL', async () => {
  const origin = await startHttpServer((_request, response) => response.destroy());
  await expect(sendRequest(new URL('/?token=hunter2', origin), {})).rejects.toThrow(
    /^Request failed: host=127.0.0.1:\d+, reason=other side closed$/,
  );
});

it('reads any Retry-After as a bounded delay', () => {
  const dateHeader = new Date(Date.now() + HOUR_MS).toUTCString();
  expect(parseRetryDelayMs(dateHeader)).toBeCloseTo(HOUR_MS, -4);
  const headers = fc.oneof(fc.string(), fc.bigInt().map(String), fc.date().map(String));
  fc.assert(
    fc.property(headers, (header) => {
      const delayMs = parseRetryDelayMs(header);
      return Number.isInteger(delayMs) && delayMs >= 0 && delayMs <= 7 * DAY_MS;
    }),
  );
});
